import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { createDatabase, dropDatabase } from '@snackbox/dev/runner/postgres';
import { buildAddSnack } from '@snackbox/dev/runner/seeding';
import { MINUTE_MS } from '@snackbox/server/scheduling/clock';
import { assert, expect } from 'vitest';
import { getResultCode } from '../../support/api-results';
import { MUM } from '../../support/family';
import { pauseTextsTo } from '../../support/gateway-faults';
import { startProcessSystem, type Family, type ProcessSystem } from '../../support/system';
import { createSystemTest } from '../../support/vitest/fixture';

const HOSTING_GUIDE = path.join(import.meta.dirname, '../../../docs/hosting.md');

/** In the past, because the restore also reads PostgreSQL's own clock. */
const START_TIME = new Date('2025-03-04T07:16:00').getTime();

const MAY_HAVE_ARRIVED = [{ failure: { code: 'may-have-arrived' } }];

interface Operator {
  readonly backUpDatabase: () => Promise<void>;
  /** Stops the server and replaces its database with the backup. */
  readonly restoreDatabase: () => Promise<void>;
}

function createOperator({ database, server, clock }: ProcessSystem, directory: string): Operator {
  /** Runs the hosting guide's code block that contains `commandName`. */
  async function runDocumentedCommands(commandName: string): Promise<void> {
    const codeBlocks = (await readFile(HOSTING_GUIDE, 'utf8')).match(/(?<=```sh\n)[^`]+/g);
    const script = codeBlocks?.find((codeBlock) => codeBlock.includes(commandName));
    assert(script, `The hosting guide has no code block with ${commandName}`);
    const STOPPED_AT = new Date(clock.getTime()).toISOString();
    const env = { ...process.env, DATABASE_URL: database.url, STOPPED_AT };
    await promisify(execFile)('sh', ['-euc', script], { cwd: directory, env });
  }

  async function restoreDatabase(): Promise<void> {
    await server.stopWithSignal('SIGTERM');
    await dropDatabase(database.url);
    await createDatabase(database.url);
    await runDocumentedCommands('pg_restore');
    clock.advanceTime(MINUTE_MS);
  }

  return { backUpDatabase: () => runDocumentedCommands('pg_dump'), restoreDatabase };
}

/** Its tablet has a snack named Pear, which the backup lacks. */
async function createFamilyAheadOfBackup(
  system: ProcessSystem,
  operator: Operator,
): Promise<Family> {
  const family = await system.createFamily();
  await operator.backUpDatabase();
  await family.tablet.runCommand(buildAddSnack('pear'));
  await system.waitUntilSynced();
  return family;
}

const testInThePast = createSystemTest((options) =>
  startProcessSystem({ ...options, startTime: START_TIME }),
);

const test = testInThePast.extend<{ operator: Operator }>({
  operator: async ({ system }, provideFixture) => {
    const directory = await mkdtemp(path.join(tmpdir(), 'snackbox-backup-'));
    await provideFixture(createOperator(system, directory));
    await rm(directory, { recursive: true });
  },
});

test('a device that is ahead returns to the backup and keeps its queue', async ({
  system,
  operator,
}) => {
  const { parent, tablet } = await createFamilyAheadOfBackup(system, operator);

  await operator.restoreDatabase();
  await tablet.confirmBox('Mia', ['Apple']);
  await system.server.restart();
  await system.waitUntilSynced();

  expect(tablet.getState().view).toEqual(await parent.fetchState());
  expect(() => tablet.getSnack('Pear')).toThrow();
  expect(system.listTextsTo(MUM)).toEqual(["Mia's lunchbox for 2025-03-04: Apple."]);
});

test('a device converges although the restored household reached its version again', async ({
  system,
  operator,
}) => {
  const { parent, tablet } = await createFamilyAheadOfBackup(system, operator);
  tablet.network.disconnect();
  await operator.restoreDatabase();
  await system.server.restart();
  const { version } = await parent.sendCommands([buildAddSnack('plum')]);
  expect(version).toBe(tablet.getState().cursor.version);

  tablet.network.reconnect();
  await system.waitUntilSynced();

  expect(tablet.getState().view).toEqual(await parent.fetchState());
});

test('texts that were queued during the backup are not sent again', async ({
  system,
  operator,
}) => {
  const { tablet } = await system.createFamily();
  const resumeTexts = pauseTextsTo(system.gateway, MUM);
  await tablet.confirmBox('Leo', ['Water']);
  await tablet.confirmBox('Mia', ['Apple']);
  await tablet.requestSnapshot();
  await operator.backUpDatabase();
  resumeTexts();
  await system.waitUntilSynced();

  await operator.restoreDatabase();
  await system.server.restart();
  await system.waitUntilSynced();

  expect(system.listTextsTo(MUM)).toHaveLength(2);
  expect(tablet.getBox('Mia').deliveries).toMatchObject(MAY_HAVE_ARRIVED);
});

test('a confirmation whose outcome was lost in the restore is not texted again', async ({
  system,
  operator,
}) => {
  const { parent, tablet } = await system.createFamily();
  await operator.backUpDatabase();
  tablet.network.disconnect();
  await tablet.confirmBox('Mia', ['Apple']);
  // As the background task does, which leaves the commands in the queue.
  await parent.sendSync({ commands: [...tablet.getState().queue] });
  await system.waitUntilSynced();

  await operator.restoreDatabase();
  await system.server.restart();
  tablet.network.reconnect();
  await system.waitUntilSynced();

  expect(system.listTextsTo(MUM)).toHaveLength(1);
  expect(tablet.getBox('Mia').deliveries).toMatchObject(MAY_HAVE_ARRIVED);
});

test('codes that were used after the backup do not work again', async ({ system, operator }) => {
  const { email, callApi } = await system.seedFamily();
  const [invitee, unauthorizedCaller] = await Promise.all([system.signIn(), system.signIn()]);
  const joinRequest = { body: await callApi('getInvite', {}) };
  await callApi('requestSignInCode', { body: { email } });
  const signInRequest = { body: { email, code: system.smtpServer.getLatestCode(email) } };
  await operator.backUpDatabase();
  await invitee.callApi('joinHousehold', joinRequest);
  await callApi('verifySignInCode', signInRequest);

  await operator.restoreDatabase();
  await system.server.restart();

  expect(await getResultCode(unauthorizedCaller.callApi('joinHousehold', joinRequest))).toBe(
    'invite-invalid',
  );
  expect(await getResultCode(unauthorizedCaller.callApi('verifySignInCode', signInRequest))).toBe(
    'code-invalid',
  );
});
