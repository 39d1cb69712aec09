import { openClient } from '@snackbox/dev/runner/postgres';
import type { TestDatabase } from './database';
import { waitUntil } from './wait-until';

type ReleaseLock = () => Promise<void>;

/** Runs `statements` on a connection that stays open, and so keeps their locks. */
async function holdLock(database: TestDatabase, statements: string): Promise<ReleaseLock> {
  const client = await openClient(database.url);
  // Emitted after `terminateConnections`. Without a listener it would end the process.
  client.on('error', () => void client.end());
  await client.query(statements);
  return () => client.end();
}

/** Holds the household's row lock, as another process's write would. */
export function lockHousehold(database: TestDatabase, householdId: string): Promise<ReleaseLock> {
  return holdLock(
    database,
    `begin; select from households where id = '${householdId}' for no key update`,
  );
}

export function lockTable(database: TestDatabase, tableName: string): Promise<ReleaseLock> {
  return holdLock(database, `begin; lock table ${tableName}`);
}

/** Reads go on, so a write that changes `tableName` stops between its load and its save. */
export function blockWritesTo(database: TestDatabase, tableName: string): Promise<ReleaseLock> {
  return holdLock(database, `begin; lock table ${tableName} in share mode`);
}

/**
 * Blocks each transaction that stores a command, after its writes: `immediate` before its commit
 * starts, and `deferred` while its commit runs.
 */
export function blockCommits(
  database: TestDatabase,
  timing: 'immediate' | 'deferred',
): Promise<ReleaseLock> {
  return holdLock(
    database,
    `select pg_advisory_lock(1);
    create function wait_for_release() returns trigger language plpgsql as
      'begin perform pg_advisory_xact_lock_shared(1); return null; end';
    create constraint trigger block_commit after insert on command_outcomes
      initially ${timing} for each row execute function wait_for_release()`,
  );
}

export function waitUntilWriteIsBlocked(database: TestDatabase): Promise<void> {
  return waitUntil('a statement waits for a lock', async () => {
    const rows = await database.runQuery(`
      select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`);
    return rows.length > 0;
  });
}

/** Ends every server connection to the database, including the LISTEN connections. */
export async function terminateConnections(database: TestDatabase): Promise<void> {
  await database.runQuery(`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`);
}
