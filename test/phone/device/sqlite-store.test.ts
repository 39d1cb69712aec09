import { setImmediate } from 'node:timers/promises';
import { expect, test } from '@jest/globals';
import { createSqliteStore } from '@snackbox/app/src/device/phone/sqlite-store';
import type { KeyValueStore, StoreWrites } from '@snackbox/core/sync/key-value-store';
import { beforeSqliteCall, sqliteModule } from '../fakes/sqlite';

const DATABASE_NAME = 'test.db';

function createWrites(values: Record<string, string | null>): StoreWrites {
  return new Map(Object.entries(values));
}

async function createStore(values: Record<string, string> = {}): Promise<KeyValueStore> {
  const store = createSqliteStore(DATABASE_NAME);
  await store.writeEntries(createWrites(values));
  return store;
}

async function readValues(store: KeyValueStore, keyPrefix = ''): Promise<Record<string, string>> {
  return Object.fromEntries(await store.readEntries(keyPrefix));
}

test('entries survive a restart', async () => {
  await createStore({ a: '1' });

  expect(await readValues(createSqliteStore(DATABASE_NAME))).toEqual({ a: '1' });
});

test('one batch inserts, replaces and deletes', async () => {
  const store = await createStore({ kept: '1', replaced: '2', deleted: '3' });

  await store.writeEntries(
    createWrites({ added: '4', replaced: '5', deleted: null, absent: null }),
  );

  expect(await readValues(store)).toEqual({ kept: '1', added: '4', replaced: '5' });
});

test.each(['', 'null', '007', '{"a": [1, "\\n"]}', 'Käse 🧀 \'"\\\n'])(
  'stores %j unchanged',
  async (value) => {
    const store = await createStore({ key: value });

    expect(await readValues(store)).toEqual({ key: value });
  },
);

test('a key prefix matches literally and case-sensitively', async () => {
  const store = await createStore({
    'a_/1': '1',
    'a_/🍎': '2',
    'ab/1': '3',
    'A_/1': '4',
    a_0: '5',
  });

  expect(await readValues(store, 'a_/')).toEqual({ 'a_/1': '1', 'a_/🍎': '2' });
});

test('a batch that exceeds the free space changes nothing', async () => {
  const store = await createStore({ replaced: '1', deleted: '2' });
  const database = await sqliteModule.openDatabaseAsync(DATABASE_NAME);
  await database.execAsync('PRAGMA max_page_count = 10');
  const writes = createWrites({ replaced: '3', deleted: null, photo: 'x'.repeat(200_000) });

  await expect(store.writeEntries(writes)).rejects.toThrow('disk is full');

  expect(await readValues(store)).toEqual({ replaced: '1', deleted: '2' });
});

test('a later write does not overtake a slow one', async () => {
  const store = await createStore();
  beforeSqliteCall.mockImplementationOnce(() => setImmediate());

  await Promise.all([
    store.writeEntries(createWrites({ key: 'first' })),
    store.writeEntries(createWrites({ key: 'second' })),
  ]);

  expect(await readValues(store)).toEqual({ key: 'second' });
});

test('a batch of 2,000 entries is one statement', async () => {
  const store = await createStore();
  const writes = new Map(Array.from({ length: 2000 }, (_, index) => [`key/${index}`, 'value']));
  beforeSqliteCall.mockClear();

  await store.writeEntries(writes);

  expect(beforeSqliteCall).toHaveBeenCalledTimes(1);
  expect((await store.readEntries('key/')).size).toBe(2000);
});

test('opening is retried after it failed', async () => {
  const store = createSqliteStore(DATABASE_NAME);
  beforeSqliteCall.mockRejectedValueOnce(new Error('disk I/O error'));
  await expect(store.readEntries('')).rejects.toThrow('disk I/O error');

  expect(await readValues(store)).toEqual({});
});

test('the store is empty and usable after deleteAllEntries', async () => {
  const store = await createStore({ before: '1' });

  await store.deleteAllEntries();
  await store.writeEntries(createWrites({ after: '2' }));

  expect(await readValues(store)).toEqual({ after: '2' });
});
