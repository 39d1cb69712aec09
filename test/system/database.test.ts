import { getDatabaseName, replaceDatabaseName, runQuery } from '@snackbox/dev/runner/postgres';
import { openDatabase } from '@snackbox/server/database/database';
import { migrateDatabase } from '@snackbox/server/database/migrate';
import { createLogger } from '@snackbox/server/logger';
import { MINUTE_MS } from '@snackbox/server/scheduling/clock';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { createTestDatabase, type TestDatabase } from '../support/database';

let database: TestDatabase;

beforeEach(async () => {
  database = await createTestDatabase();
  return database.close;
});

test('servers that start at the same time both migrate an empty database', async () => {
  await Promise.all([migrateDatabase(database.url), migrateDatabase(database.url)]);

  expect(await database.listTableNames()).toContain('households');
});

test('a database that is not UTF-8 is refused', async () => {
  await database.close();
  await runQuery(
    replaceDatabaseName(database.url, 'postgres'),
    `create database ${getDatabaseName(database.url)} template template0 encoding 'LATIN1' locale 'C'`,
  );

  await expect(migrateDatabase(database.url)).rejects.toMatchObject({
    cause: { message: 'The database must have the encoding UTF8' },
  });
});

test('a connection that does not answer for a minute is replaced', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const pool = openDatabase({ url: database.url, poolSize: 1 }, createLogger('silent'));
  onTestFinished(async () => {
    await pool.destroy();
    vi.useRealTimers();
  });

  const unansweredQuery = pool.connection().execute(async (connection) => {
    const query = connection.selectNoFrom(({ fn, val }) => fn('pg_sleep', [val(3600)]).as('sleep'));
    await Promise.all([query.execute(), vi.advanceTimersByTimeAsync(MINUTE_MS)]);
  });

  await expect(unansweredQuery).rejects.toThrow('Connection terminated');
  expect(await pool.selectNoFrom(({ lit }) => lit(1).as('one')).execute()).toEqual([{ one: 1 }]);
});
