import { createLogger } from '@snackbox/server/logger';
import { systemClock } from '@snackbox/server/scheduling/clock';
import { waitForShutdownSignal } from '@snackbox/server/scheduling/shutdown-signal';
import { LOOPBACK_HOST } from '../fakes/loopback';
import { startFakeSmsGateway } from '../fakes/sms-gateway';
import { startFakeSmtpServer } from '../fakes/smtp-server';
import { DEMO_EMAIL, seedDemoFamily } from './demo-family';
import { startExpo, type ExpoProject } from './expo';
import { startInbox, type InboxMessage } from './inbox';
import { createLocalServer } from './local-server';
import { getDatabaseUrl } from './postgres';
import { ensureDatabase, resolvePort, StartupError } from './preflight';
import { createResourceStack, type ResourceStack } from './resource-stack';

/** What differs between running the app in a browser and on a phone. */
interface AppTarget {
  readonly expoProject: ExpoProject;
  readonly listenHost: string;
  /** Returns the host under which the app reaches this computer. */
  readonly getPublicHost: () => string;
  readonly waitUntilServed: (appPort: number, signal: AbortSignal) => Promise<void>;
  readonly printInstructions: (appPort: number, serverUrl: string) => void;
}

function printMessage({ kind, to, text }: InboxMessage): void {
  console.log(`${kind} to ${to}: ${text.replace(/\n+/g, ' | ')}`);
}

async function runUntilShutdown(
  target: AppTarget,
  resources: ResourceStack,
  signal: AbortSignal,
): Promise<void> {
  const serverPort = await resolvePort('PORT', 3000, target.listenHost);
  const appPort = await resolvePort('APP_PORT', 8081, target.listenHost);
  const inboxPort = await resolvePort('INBOX_PORT', 8025, LOOPBACK_HOST);
  const serverUrl = `http://${target.getPublicHost()}:${serverPort}`;
  const databaseUrl = getDatabaseUrl();
  await ensureDatabase(databaseUrl);

  console.log('Starting. The first bundle can take a minute.');
  const shutdownSignal = waitForShutdownSignal();
  const expo = resources.add(startExpo(target.expoProject, appPort, serverUrl));
  const smtpServer = resources.add(await startFakeSmtpServer());
  const gateway = resources.add(await startFakeSmsGateway());
  const server = await createLocalServer({
    databaseUrl,
    smtpServer,
    gateway,
    clock: systemClock,
    logger: createLogger('error'),
    config: {
      allowedOrigins: [`http://localhost:${appPort}`, `http://${LOOPBACK_HOST}:${appPort}`],
    },
  });
  resources.add(server);
  await server.listen({ host: target.listenHost, port: serverPort });
  // Before the inbox starts, so that it does not show the texts of the demo's history.
  await seedDemoFamily(
    databaseUrl,
    `http://${LOOPBACK_HOST}:${serverPort}`,
    smtpServer,
    Date.now(),
  );
  const inbox = await startInbox({ port: inboxPort, smtpServer, gateway, onMessage: printMessage });
  resources.add(inbox);

  const stopCause = Promise.race([shutdownSignal, expo.exitCode]);
  const served = target.waitUntilServed(appPort, signal).then(() => 'served' as const);
  if ((await Promise.race([served, stopCause])) === 'served') {
    target.printInstructions(appPort, serverUrl);
    console.log(`Inbox: ${inbox.url}`);
    console.log(`Demo: sign in as ${DEMO_EMAIL}. Its code appears here and in the inbox.`);
  }

  const cause = await stopCause;
  if (typeof cause === 'number' && cause !== 0) {
    throw new StartupError(`Expo exited with code ${cause}. Its error is printed above.`);
  }
}

/** Runs the server, the fakes, the inbox and Expo until Ctrl-C. */
export async function runEnvironment(target: AppTarget): Promise<void> {
  const resources = createResourceStack();
  const abortController = new AbortController();
  try {
    await runUntilShutdown(target, resources, abortController.signal);
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exitCode = 1;
  } finally {
    abortController.abort();
    await resources.close();
  }
}
