import type { KeyValueStore, StoreWrites } from '@snackbox/core/sync/key-value-store';
import { openDB, type DBSchema, type IDBPDatabase, type IDBPTransaction } from 'idb';
import type { TabOwnership } from '../tab-ownership';

const DATABASE_NAME = 'snackbox';
const DATABASE_VERSION = 1;

/** Sorts after every other UTF-16 code unit. */
const MAX_CODE_UNIT = '\uFFFF';

type StoreName = 'entries' | 'secrets';

interface Schema extends DBSchema {
  entries: { key: string; value: string };
  secrets: { key: string; value: string };
}

type Connection = IDBPDatabase<Schema>;
type WriteTransaction = IDBPTransaction<Schema, [StoreName], 'readwrite'>;

function createObjectStores(database: Connection): void {
  database.createObjectStore('entries');
  database.createObjectStore('secrets');
}

/** Writes reject while this tab is not the owner. */
export function createIndexedDbStore(storeName: StoreName, ownership: TabOwnership): KeyValueStore {
  let connection: Promise<Connection> | undefined;

  function discardConnection(): void {
    connection = undefined;
  }

  /** Reconnects if opening failed, or if the browser has closed the connection since. */
  async function getConnection(): Promise<Connection> {
    connection ??= openDB<Schema>(DATABASE_NAME, DATABASE_VERSION, {
      upgrade: createObjectStores,
      terminated: discardConnection,
    });
    try {
      return await connection;
    } catch (error) {
      discardConnection();
      throw error;
    }
  }

  async function beginWrite(): Promise<WriteTransaction> {
    const database = await getConnection();
    if (ownership.store.getState() !== 'owner') {
      throw new Error(`Cannot write to "${storeName}": this tab does not own the database`);
    }
    // With the default durability, a transaction completes before its data is on disk.
    return database.transaction(storeName, 'readwrite', { durability: 'strict' });
  }

  async function readEntries(keyPrefix: string): Promise<Map<string, string>> {
    const database = await getConnection();
    const { store, done } = database.transaction(storeName);
    const range = IDBKeyRange.bound(keyPrefix, keyPrefix + MAX_CODE_UNIT);
    // Two requests in all, where a cursor needs one per entry. Both results are in key order.
    const [keys, values] = await Promise.all([store.getAllKeys(range), store.getAll(range), done]);
    return new Map(keys.map((key, index) => [key, values[index] as string]));
  }

  async function writeEntries(writes: StoreWrites): Promise<void> {
    const { store, done } = await beginWrite();
    const requests = Array.from(writes, ([key, value]) =>
      value === null ? store.delete(key) : store.put(value, key),
    );
    await Promise.all([...requests, done]);
  }

  async function deleteAllEntries(): Promise<void> {
    const { store, done } = await beginWrite();
    await Promise.all([store.clear(), done]);
  }

  // Connects during the first render. After a failure, the first read tries again and reports it.
  void Promise.allSettled([getConnection()]);
  return { readEntries, writeEntries, deleteAllEntries };
}
