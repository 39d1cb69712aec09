import { LOOPBACK_HOST } from '@snackbox/dev/fakes/loopback';
import { startFakeSmtpServer } from '@snackbox/dev/fakes/smtp-server';
import { LOCAL_CONFIG } from '@snackbox/dev/runner/local-server';
import { getDatabaseName, openClient } from '@snackbox/dev/runner/postgres';
import { createResourceStack } from '@snackbox/dev/runner/resource-stack';
import { signIn } from '@snackbox/dev/runner/sign-in';
import { createLogger } from '@snackbox/server/logger';
import { createSmtpMailer } from '@snackbox/server/mail/smtp-mailer';
import type { Clock } from '@snackbox/server/scheduling/clock';
import { createServer } from '@snackbox/server/server';
import { createFailedResult, type Sender } from '@snackbox/server/texts/sender';
import { createTestDatabase } from '../../support/database';
import { createParent, type Parent } from '../../support/parent';

/** Local time, so that a seed gives the same dates in every time zone. */
export const START_TIME = new Date('2027-01-07T07:00:00').getTime();

const EMAIL = 'parent@example.com';

type DayServices = Pick<Clock, 'getTime'> & Sender;

interface HouseholdProgress {
  readonly version: number;
  /** The number of recipients with a text that is queued or being sent. */
  readonly waitingRecipientCount: number;
}

/** The real server on a database of its own. It has one clock, so it runs one day at a time. */
export interface SimulationServer {
  /** Creates an empty household, and uses `services` until the next call. */
  readonly startDay: (services: DayServices) => Promise<Parent>;
  readonly readProgress: (householdId: string) => Promise<HouseholdProgress>;
  readonly close: () => Promise<void>;
}

export async function startSimulationServer(): Promise<SimulationServer> {
  const resources = createResourceStack();
  const smtpServer = resources.add(await startFakeSmtpServer());
  const smtpMailer = createSmtpMailer(smtpServer.url, EMAIL);
  const database = resources.add(await createTestDatabase());
  const client = await openClient(database.url);
  resources.add({ close: () => client.end() });
  // PostgreSQL never crashes here, so a commit need not wait for the disk.
  await client.query(
    `alter database ${getDatabaseName(database.url)} set synchronous_commit = off`,
  );

  let day: DayServices | undefined;
  // Timers never fire: a periodic job would run concurrently with the day's next event.
  const clock: Clock = {
    getTime: () => day?.getTime() ?? START_TIME,
    startTimer: () => () => undefined,
  };
  const server = resources.add(
    await createServer({
      // With one connection, the order of statements does not depend on the operating system.
      database: { url: database.url, poolSize: 1 },
      // Only sign-in needs its mail. Those about failed texts are discarded, since SMTP is slow.
      mailer: { sendMail: async (...mail) => (day ? undefined : smtpMailer.sendMail(...mail)) },
      sender: {
        sendText: async (text) => day?.sendText(text) ?? createFailedResult('gateway-unreachable'),
      },
      clock,
      logger: createLogger('error'),
      config: LOCAL_CONFIG,
    }),
  );
  const serverUrl = await server.listen({ host: LOOPBACK_HOST, port: 0 });
  const account = await signIn(serverUrl, smtpServer, EMAIL);

  async function startDay(services: DayServices): Promise<Parent> {
    day = services;
    // Days share their date, account and phone numbers, but must not affect each other.
    await client.query('delete from members; delete from rate_limits');
    const { householdId } = await account.callApi('createHousehold', {
      body: { name: 'Home', language: 'en' },
    });
    return createParent(account, householdId, serverUrl, clock);
  }

  async function readProgress(householdId: string): Promise<HouseholdProgress> {
    const { rows } = await client.query<HouseholdProgress>({
      name: 'read-progress',
      text: `
        select
          version::int,
          (select count(distinct recipient_id)::int from texts where household_id = $1)
            as "waitingRecipientCount"
        from households where id = $1`,
      values: [householdId],
    });
    if (!rows[0]) throw new Error(`Household ${householdId} does not exist`);
    return rows[0];
  }

  return { startDay, readProgress, close: resources.close };
}
