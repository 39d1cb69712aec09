import {
  Kysely,
  Migrator,
  PostgresDialect,
  sql,
  type Migration,
  type MigrationProvider,
} from 'kysely';
import pg from 'pg';
import { getConnectionConfig } from './connection';
import * as accounts from './migrations/0001-accounts';
import * as households from './migrations/0002-households';
import * as restore from './migrations/0003-restore';

/** Applied in the order of their names. A released migration is never edited. */
const MIGRATIONS: Record<string, Migration> = {
  '0001-accounts': accounts,
  '0002-households': households,
  '0003-restore': restore,
};

/** In another encoding some valid names cannot be stored, which would block a device's queue. */
async function checkEncoding(database: Kysely<unknown>): Promise<void> {
  const { rows } = await sql`select where getdatabaseencoding() = 'UTF8'`.execute(database);
  if (rows.length === 0) throw new Error('The database must have the encoding UTF8');
}

/** Processes may call this concurrently: the migrator takes a lock. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  // A pool of its own, without the lock timeout that requests run under.
  const pool = new pg.Pool(getConnectionConfig(databaseUrl));
  const database = new Kysely<unknown>({ dialect: new PostgresDialect({ pool }) });
  const provider: MigrationProvider = { getMigrations: () => Promise.resolve(MIGRATIONS) };

  try {
    await checkEncoding(database);
    const { error } = await new Migrator({ db: database, provider }).migrateToLatest();
    if (error) throw new Error('A migration failed', { cause: error });
  } catch (cause) {
    throw new Error('Cannot migrate the database at DATABASE_URL', { cause });
  } finally {
    await database.destroy();
  }
}
