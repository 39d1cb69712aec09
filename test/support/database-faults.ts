import { openClient } from '@snackbox/dev/runner/postgres';
import type { TestDatabase } from './database';
import { waitUntil } from './wait-until';

/** Holds the household's row lock, as another process's write would. Returns the release function. */
export async function lockHousehold(
  database: TestDatabase,
  householdId: string,
): Promise<() => Promise<void>> {
  const client = await openClient(database.url);
  await client.query('begin');
  await client.query('select from households where id = $1 for no key update', [householdId]);
  return () => client.end();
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
