import { randomUUID } from 'node:crypto';
import type { CallApi } from '@snackbox/core/api/client';
import { listByCreation } from '@snackbox/core/records/household-state';
import type { Recipient } from '@snackbox/core/records/recipient';
import { startFakeSmsGateway, type FakeSmsGateway } from '@snackbox/dev/fakes/sms-gateway';
import {
  startFakeSmtpServer,
  type FakeSmtpServer,
  type ReceivedMail,
} from '@snackbox/dev/fakes/smtp-server';
import type { LocalServerOptions } from '@snackbox/dev/runner/local-server';
import { createResourceStack } from '@snackbox/dev/runner/resource-stack';
import { connectApi, signIn, type Account } from '@snackbox/dev/runner/sign-in';
import type { ServerConfig } from '@snackbox/server/config';
import { createLogger } from '@snackbox/server/logger';
import type { MemoryStore } from '../fakes/memory-store';
import { createTestClock, type TestClock } from './clock';
import { createTestDatabase, type TestDatabase } from './database';
import { openDevice, type TestDevice } from './device';
import { seedHousehold, type FamilyOptions } from './family';
import { createParent, type Parent } from './parent';
import { startTestServer, type TestServer } from './server';
import {
  startServerProcess,
  type ServerProcess,
  type ServerProcessOptions,
} from './server-process';
import { waitUntil } from './wait-until';

export interface SystemOptions {
  /** By default, the real time. */
  readonly startTime?: number;
  /** A migrated database to copy. Without one, the server migrates an empty database. */
  readonly templateDatabaseUrl?: string;
}

type AnyServer = Pick<TestServer, 'url' | 'close'>;

interface ServerDependencies extends Omit<LocalServerOptions, 'logger' | 'config'> {
  readonly logLines: string[];
}

export interface Family {
  readonly parent: Parent;
  readonly tablet: TestDevice;
  /** The first recipient. */
  readonly recipient: Recipient;
}

/** The real server on a database of its own, with fake mail and SMS services. */
export interface TestSystem<Server extends AnyServer = TestServer> {
  readonly server: Server;
  readonly database: TestDatabase;
  readonly smtpServer: FakeSmtpServer;
  readonly gateway: FakeSmsGateway;
  readonly clock: TestClock;
  readonly logLines: readonly string[];
  /** Calls the API without a token. */
  readonly callApi: CallApi;
  /** Starts another server on the same database. */
  readonly addServer: () => Promise<Server>;
  /** By default, with a new address. */
  readonly signIn: (email?: string, deviceName?: string) => Promise<Account>;
  /** Creates a household through the API, and returns its first parent. */
  readonly seedFamily: (options?: FamilyOptions) => Promise<Parent>;
  /** Like `seedFamily`, and opens a device. The family needs at least one recipient. */
  readonly createFamily: (options?: FamilyOptions) => Promise<Family>;
  /** Signs in a new parent, who joins the household of `inviter`. */
  readonly addParent: (inviter: Parent, email?: string) => Promise<Parent>;
  /** Starts another session for `parent`. */
  readonly addSession: (parent: Parent, deviceName?: string) => Promise<Parent>;
  readonly openDevice: (parent: Parent, storage?: MemoryStore) => Promise<TestDevice>;
  readonly listTextsTo: (recipient: { phone: string }) => string[];
  readonly listMailsTo: (account: { email: string }) => ReceivedMail[];
  /** Waits until no text is queued and each connected device is at the server's version. */
  readonly waitUntilSynced: () => Promise<void>;
  readonly close: () => Promise<void>;
}

async function isSynced(database: TestDatabase, devices: readonly TestDevice[]): Promise<boolean> {
  // The devices are read first: a command that has left a queue is already in the database.
  const deviceStates = devices
    .filter(({ network }) => network.isConnected())
    .map((device) => ({ householdId: device.parent.householdId, ...device.getState() }));
  const households = await database.runQuery<{ id: string; version: number; hasTexts: boolean }>(`
    select id, version::int, exists (select from texts where household_id = households.id) as "hasTexts"
    from households`);

  if (households.some((household) => household.hasTexts)) return false;
  return deviceStates.every(({ householdId, queue, connection, cursor }) => {
    const household = households.find(({ id }) => id === householdId);
    return queue.length === 0 && connection === 'online' && cursor.version === household?.version;
  });
}

async function assembleSystem<Server extends AnyServer>(
  options: SystemOptions,
  startServer: (dependencies: ServerDependencies) => Promise<Server>,
): Promise<TestSystem<Server>> {
  const resources = createResourceStack();
  const database = resources.add(await createTestDatabase(options.templateDatabaseUrl));
  const smtpServer = resources.add(await startFakeSmtpServer());
  const gateway = resources.add(await startFakeSmsGateway());
  const clock = createTestClock(options.startTime);
  const logLines: string[] = [];
  const devicesByStorage = new Map<MemoryStore, TestDevice>();

  async function addServer(): Promise<Server> {
    const dependencies = { databaseUrl: database.url, smtpServer, gateway, clock, logLines };
    return resources.add(await startServer(dependencies));
  }

  const server = await addServer().catch(async (error: unknown) => {
    await resources.close();
    throw error;
  });

  const system: TestSystem<Server> = {
    server,
    database,
    smtpServer,
    gateway,
    clock,
    logLines,
    callApi: connectApi(server.url),
    addServer,
    signIn: (email = `${randomUUID()}@example.com`, deviceName) =>
      signIn(server.url, smtpServer, email, deviceName),

    seedFamily: async (familyOptions = {}) => {
      const account = await system.signIn(familyOptions.email);
      const householdId = await seedHousehold(account, familyOptions, clock.getTime());
      return createParent(account, householdId, server.url, clock);
    },

    createFamily: async (familyOptions) => {
      const parent = await system.seedFamily(familyOptions);
      const tablet = await system.openDevice(parent);
      const [recipient] = listByCreation(tablet.getState().view.recipients);
      if (!recipient) throw new Error('createFamily needs a recipient; use seedFamily for none');
      return { parent, tablet, recipient };
    },

    addParent: async (inviter, email) => {
      const { inviteCode } = await inviter.callApi('getInvite', {});
      const account = await system.signIn(email);
      const { householdId } = await account.callApi('joinHousehold', { body: { inviteCode } });
      return createParent(account, householdId, server.url, clock);
    },

    addSession: async ({ email, householdId }, deviceName) => {
      const account = await system.signIn(email, deviceName);
      return createParent(account, householdId, server.url, clock);
    },

    openDevice: async (parent, storage) => {
      const device = resources.add(await openDevice(parent, clock, storage));
      devicesByStorage.set(device.storage, device);
      return device;
    },

    listTextsTo: ({ phone }) => gateway.listTextsTo(phone),
    listMailsTo: ({ email }) => smtpServer.listMailsTo(email),
    waitUntilSynced: () =>
      waitUntil('all devices are synced', () => isSynced(database, [...devicesByStorage.values()])),
    close: resources.close,
  };
  return system;
}

export function startSystem(
  options: SystemOptions & { config?: Partial<ServerConfig> } = {},
): Promise<TestSystem> {
  return assembleSystem(options, ({ logLines, ...dependencies }) => {
    const logger = createLogger('debug', { write: (line) => logLines.push(line) });
    return startTestServer({ ...dependencies, logger, config: options.config });
  });
}

/** Its servers are child processes. Each starts at the clock's time, and ignores later jumps. */
export type ProcessSystem = TestSystem<ServerProcess>;

export function startProcessSystem(
  options: SystemOptions & Pick<ServerProcessOptions, 'builtEntryFile' | 'environment'> = {},
): Promise<ProcessSystem> {
  return assembleSystem(options, ({ logLines, clock, ...dependencies }) =>
    startServerProcess({
      ...options,
      ...dependencies,
      clockOffsetMs: options.startTime && clock.getTime() - Date.now(),
      onOutputLine: (line) => logLines.push(`${line}\n`),
    }),
  );
}
