// expo-sqlite on sql.js, which is SQLite compiled to WebAssembly, so the app's SQL really runs.
import { beforeEach, jest } from '@jest/globals';
import initSqlJs, { type Database, type ParamsObject, type SqlValue } from 'sql.js';

const databases = new Map<string, Database>();

async function openDatabaseAsync(databaseName: string) {
  const sqlJs = await initSqlJs();
  const database = databases.get(databaseName) ?? new sqlJs.Database();
  databases.set(databaseName, database);

  async function execAsync(sql: string): Promise<void> {
    await beforeSqliteCall();
    database.exec(sql);
  }

  async function getAllAsync(sql: string, ...params: SqlValue[]): Promise<ParamsObject[]> {
    await beforeSqliteCall();
    const statement = database.prepare(sql, params);
    const rows: ParamsObject[] = [];
    try {
      while (statement.step()) rows.push(statement.getAsObject());
    } finally {
      statement.free();
    }
    return rows;
  }

  return { execAsync, getAllAsync, runAsync: getAllAsync };
}

/** Runs before each statement. Tests use it to count, delay or fail native calls. */
export const beforeSqliteCall = jest.fn<() => Promise<void>>();

/** What uninstalling the app does to its files. */
export function deleteDatabaseFiles(): void {
  for (const database of databases.values()) database.close();
  databases.clear();
}

export const sqliteModule = { openDatabaseAsync };

beforeEach(() => {
  beforeSqliteCall.mockReset();
  deleteDatabaseFiles();
});
