import { randomBytes } from 'node:crypto';
import {
  createDatabase,
  dropDatabase,
  getDatabaseUrl,
  replaceDatabaseName,
  runQuery,
} from '@snackbox/dev/runner/postgres';
import type { QueryResultRow } from 'pg';

export interface TestDatabase {
  readonly url: string;
  readonly runQuery: <Row extends QueryResultRow>(
    statement: string,
    values?: unknown[],
  ) => Promise<Row[]>;
  readonly countRows: (tableName: string) => Promise<number>;
  /** Drops the database. */
  readonly close: () => Promise<void>;
}

/** Creates a database on the server of `DATABASE_URL`, optionally as a copy of another. */
export async function createTestDatabase(templateUrl?: string): Promise<TestDatabase> {
  const name = `snackbox_test_${randomBytes(8).toString('hex')}`;
  const url = replaceDatabaseName(getDatabaseUrl(), name);
  await createDatabase(url, templateUrl);

  async function countRows(tableName: string): Promise<number> {
    const rows = await runQuery(url, `select from ${tableName}`);
    return rows.length;
  }

  return {
    url,
    runQuery: (statement, values) => runQuery(url, statement, values),
    countRows,
    close: () => dropDatabase(url),
  };
}
