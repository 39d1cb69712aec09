import { Kysely, Migrator, PostgresDialect, type Migration, type MigrationProvider } from 'kysely';
import pg from 'pg';
import { getConnectionConfig } from './connection';
import * as accounts from './migrations/0001-accounts';
import * as households from './migrations/0002-households';

/** Applied in the order of their names. A released migration is never edited. */
const MIGRATIONS: Record<string, Migration> = {
  '0001-accounts': accounts,
  '0002-households': households,
};

/** Processes may call this concurrently: the migrator takes a lock. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  // A pool of its own, without the lock timeout that requests run under.
  const pool = new pg.Pool(getConnectionConfig(databaseUrl));
  const database = new Kysely<unknown>({ dialect: new PostgresDialect({ pool }) });
  const provider: MigrationProvider = { getMigrations: () => Promise.resolve(MIGRATIONS) };

  const { error } = await new Migrator({ db: database, provider }).migrateToLatest();
  await database.destroy();
  if (error) throw new Error('Cannot migrate the database at DATABASE_URL', { cause: error });
}
