import { randomBytes } from 'node:crypto';
import {
  createDatabase,
  dropDatabase,
  getDatabaseUrl,
  replaceDatabaseName,
} from '@snackbox/dev/runner/postgres';
import { getConnectionConfig } from '@snackbox/server/database/connection';
import pg, { type QueryResultRow } from 'pg';

export interface TestDatabase {
  readonly url: string;
  readonly runQuery: <Row extends QueryResultRow>(
    statement: string,
    values?: unknown[],
  ) => Promise<Row[]>;
  readonly countRows: (tableName: string) => Promise<number>;
  /** Returns the app's tables in order of creation, so each follows those that it references. */
  readonly listTableNames: () => Promise<string[]>;
  /** Drops the database. */
  readonly close: () => Promise<void>;
}

/** Creates a database on the server of `DATABASE_URL`, optionally as a copy of another. */
export async function createTestDatabase(templateUrl?: string): Promise<TestDatabase> {
  const name = `snackbox_test_${randomBytes(8).toString('hex')}`;
  const url = replaceDatabaseName(getDatabaseUrl(), name);
  await createDatabase(url, templateUrl);
  // Spares polling a connection per query. It closes by itself, so that the database can be copied.
  const pool = new pg.Pool({ ...getConnectionConfig(url), max: 3, idleTimeoutMillis: 500 });
  // Tests cut connections on purpose, and the pool replaces them.
  pool.on('error', () => undefined);

  async function runQuery<Row extends QueryResultRow>(
    statement: string,
    values?: unknown[],
  ): Promise<Row[]> {
    const { rows } = await pool.query<Row>(statement, values);
    return rows;
  }

  async function countRows(tableName: string): Promise<number> {
    const rows = await runQuery(`select from ${tableName}`);
    return rows.length;
  }

  async function listTableNames(): Promise<string[]> {
    const tables = await runQuery<{ name: string }>(
      `select relname as name from pg_stat_user_tables
      where schemaname = 'public' and relname !~ '^kysely_' order by relid`,
    );
    return tables.map((table) => table.name);
  }

  return {
    url,
    runQuery,
    countRows,
    listTableNames,
    close: () => dropDatabase(url),
  };
}
