import type { KeyValueStore, StoreWrites } from '@snackbox/core/sync/key-value-store';
import { Mutex } from 'async-mutex';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

const SETUP_SQL = `
  PRAGMA journal_mode = WAL;

  -- A commit must survive a power loss. iOS flushes the drive's cache only with fullfsync.
  PRAGMA synchronous = FULL;
  PRAGMA fullfsync = ON;

  CREATE TABLE IF NOT EXISTS entries (key TEXT PRIMARY KEY NOT NULL, value TEXT);

  -- Lets one statement both write and delete, so a batch of any size is a single atomic call.
  CREATE TRIGGER IF NOT EXISTS delete_null_entry AFTER INSERT ON entries WHEN NEW.value IS NULL
  BEGIN
    DELETE FROM entries WHERE key = NEW.key;
  END;
`;

const WRITE_SQL = 'INSERT OR REPLACE INTO entries (key, value) SELECT key, value FROM json_each(?)';

// Unlike LIKE, a range uses the index and has no wildcards. U+10FFFF is the highest code point.
const READ_SQL = 'SELECT key, value FROM entries WHERE key >= ?1 AND key < ?1 || char(0x10FFFF)';

interface EntryRow {
  readonly key: string;
  readonly value: string;
}

async function openDatabase(databaseName: string): Promise<SQLiteDatabase> {
  const database = await openDatabaseAsync(databaseName);
  await database.execAsync(SETUP_SQL);
  return database;
}

/** Opens the database on first use. If that fails, the next call tries again. */
export function createSqliteStore(databaseName: string): KeyValueStore {
  // expo-sqlite runs concurrent calls on a thread pool, in no guaranteed order.
  const mutex = new Mutex();
  let connection: SQLiteDatabase | undefined;

  function runQuery<Result>(query: (database: SQLiteDatabase) => Promise<Result>): Promise<Result> {
    return mutex.runExclusive(async () => {
      connection ??= await openDatabase(databaseName);
      return query(connection);
    });
  }

  async function readEntries(keyPrefix: string): Promise<Map<string, string>> {
    const rows = await runQuery((database) => database.getAllAsync<EntryRow>(READ_SQL, keyPrefix));
    return new Map(rows.map(({ key, value }) => [key, value]));
  }

  async function writeEntries(writes: StoreWrites): Promise<void> {
    const writesJson = JSON.stringify(Object.fromEntries(writes));
    await runQuery((database) => database.runAsync(WRITE_SQL, writesJson));
  }

  async function deleteAllEntries(): Promise<void> {
    await runQuery((database) => database.execAsync('DELETE FROM entries'));
  }

  return { readEntries, writeEntries, deleteAllEntries };
}
