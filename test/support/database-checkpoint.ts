import { openClient } from '@snackbox/dev/runner/postgres';
import type { TestDatabase } from './database';

interface DatabaseCheckpoint {
  /** Replaces every table's rows with the saved ones, while the server keeps running. */
  readonly restore: () => Promise<void>;
  readonly close: () => Promise<void>;
}

export async function createCheckpoint(database: TestDatabase): Promise<DatabaseCheckpoint> {
  const tableNames = await database.listTableNames();
  const client = await openClient(database.url);
  for (const name of tableNames) {
    await client.query(`create temporary table saved_${name} as table ${name}`);
  }

  // The server locks `households` first too, so this cannot deadlock with it.
  const statements = [
    `lock table households, ${tableNames.join()} in exclusive mode`,
    ...tableNames.map((name) => `delete from ${name}`).reverse(),
    ...tableNames.map((name) => `insert into ${name} overriding system value table saved_${name}`),
  ];

  async function restore(): Promise<void> {
    await client.query(statements.join(';'));
  }

  return { restore, close: () => client.end() };
}
