// Reads and corrupts the app's IndexedDB database from outside the app.
import type { Page } from '@playwright/test';

export async function listStoredKeys(page: Page): Promise<string[]> {
  const database = await openDatabase(page);
  return database.evaluate(async (connection) => {
    const storeNames = [...connection.objectStoreNames];
    const transaction = connection.transaction(storeNames);
    const requests = storeNames.map((name) => transaction.objectStore(name).getAllKeys());
    await new Promise((resolve) => (transaction.oncomplete = resolve));
    return requests.flatMap((request) => request.result.map(String));
  });
}

export async function corruptEntries(page: Page, keys: readonly string[]): Promise<void> {
  const database = await openDatabase(page);
  await database.evaluate(async (connection, entryKeys) => {
    const transaction = connection.transaction('entries', 'readwrite');
    for (const key of entryKeys) transaction.objectStore('entries').put('{"formatVer', key);
    await new Promise((resolve) => (transaction.oncomplete = resolve));
  }, keys);
}

/** Aborts every write, as a full disk does, until the returned function is called. */
export async function fillStorage(page: Page): Promise<() => Promise<void>> {
  const originalPut = await page.evaluateHandle(() => IDBObjectStore.prototype.put);
  await originalPut.evaluate((put) => {
    IDBObjectStore.prototype.put = function (value, key) {
      const request = put.call(this, value, key);
      request.addEventListener('success', () => this.transaction.abort());
      return request;
    };
  });
  return () => originalPut.evaluate((put) => void (IDBObjectStore.prototype.put = put));
}

function openDatabase(page: Page) {
  return page.evaluateHandle(async () => {
    const request = indexedDB.open('snackbox');
    await new Promise((resolve) => (request.onsuccess = resolve));
    return request.result;
  });
}
