import { createAccountHandlers } from './accounts/account-handlers';
import { createSignInHandlers } from './accounts/sign-in-handlers';
import { migrateDatabase } from './database/migrate';
import { createExportHandlers } from './households/export-handlers';
import { createHistoryHandlers } from './households/history-handlers';
import { createMembershipHandlers } from './households/membership-handlers';
import { createHttpApp } from './http/app';
import { createPhotoHandlers } from './photos/handlers';
import { startRetentionJob } from './retention';
import { closeServices, openServices, type ServerOptions } from './services';
import { createSyncHandlers } from './sync/handlers';
import { startTextDispatcher } from './texts/dispatcher';
import { createTextHandlers } from './texts/handlers';

export interface Server {
  /** Returns the server's URL. */
  readonly listen: (address: { host: string; port: number }) => Promise<string>;
  /** Resolves once the requests and the texts in flight have finished. */
  readonly close: () => Promise<void>;
}

/** Migrates the database and starts the background jobs. */
export async function createServer(options: ServerOptions): Promise<Server> {
  await migrateDatabase(options.database.url);
  const services = await openServices(options);
  const app = await createHttpApp(services, {
    ...createSignInHandlers(services),
    ...createAccountHandlers(services),
    ...createMembershipHandlers(services),
    ...createSyncHandlers(services),
    ...createTextHandlers(services),
    ...createPhotoHandlers(services),
    ...createHistoryHandlers(services),
    ...createExportHandlers(services),
  }).catch(async (error: unknown) => {
    // Open connections would keep a process alive that serves nothing.
    await closeServices(services);
    throw error;
  });
  const textDispatcher = startTextDispatcher(services);
  const retentionJob = startRetentionJob(services);

  async function close(): Promise<void> {
    // Requests finish first, because they may queue texts.
    await app.close();
    await Promise.all([textDispatcher.stop(), retentionJob.stop()]);
    await closeServices(services);
  }

  return { listen: (address) => app.listen(address), close };
}
