import type { Device } from '@snackbox/app/src/device/device';
import { checkPin } from '@snackbox/app/src/state/pin';
import { loadSession } from '@snackbox/app/src/state/saved-session';
import { openSettings } from '@snackbox/app/src/state/settings';
import { applyChanges, Changes } from '@snackbox/core/records/changes';
import {
  EMPTY_STATE,
  TABLE_NAMES,
  type HouseholdState,
} from '@snackbox/core/records/household-state';
import { openPhotoCache } from '@snackbox/core/sync/photo-cache';
import { runQuery } from '@snackbox/dev/runner/postgres';
import { connectApi } from '@snackbox/dev/runner/sign-in';
import { MINUTE_MS } from '@snackbox/server/scheduling/clock';
import * as v from 'valibot';
import { assert, beforeAll, describe, expect } from 'vitest';
import { MemoryStore } from '../fakes/memory-store';
import {
  getCurrentFormatName,
  listFormatNames,
  readStoredData,
  type StoredDevice,
} from '../fixtures/stored-data';
import { createAppDevice } from '../support/app-device';
import { createTestDatabase } from '../support/database';
import { createParent, type Parent } from '../support/parent';
import { startSystem, type TestSystem } from '../support/system';
import { createSystemTest, test as testWithEmptySystem } from '../support/vitest/fixture';

function loadStorage(storedDevice: StoredDevice): MemoryStore {
  const storage = new MemoryStore();
  for (const [key, text] of Object.entries(storedDevice.storage)) storage.entries.set(key, text);
  return storage;
}

function loadAppDevice(storedDevice: StoredDevice): Device {
  return createAppDevice(loadStorage(storedDevice), new Map(Object.entries(storedDevice.secrets)));
}

async function loadParent(
  { server, clock }: TestSystem,
  storedDevice: StoredDevice,
): Promise<Parent> {
  const session = await loadSession(loadAppDevice(storedDevice).secrets);
  assert(session?.householdId);
  const account = { ...session, callApi: connectApi(server.url, session.token) };
  return createParent(account, session.householdId, server.url, clock);
}

/** A later format may add fields, but must keep each stored one. */
function expectRecords(state: HouseholdState, expected: Changes): void {
  expect(state).toMatchObject({ household: expected.household });
  for (const tableName of TABLE_NAMES) {
    for (const record of expected[tableName] ?? []) {
      expect(state[tableName].get(record.id)).toMatchObject(record);
    }
  }
}

testWithEmptySystem('the current format has fixtures', async ({ system }) => {
  const formatName = await getCurrentFormatName(system.database);

  expect(listFormatNames(), 'Run `npm run generate:fixtures`').toContain(formatName);
});

describe.for(listFormatNames())('%s', (formatName) => {
  const { savedAt, sessionSecret, databaseSql, devices } = readStoredData(formatName);
  let templateDatabaseUrl: string;

  beforeAll(async () => {
    const template = await createTestDatabase();
    await runQuery(template.url, databaseSql);
    templateDatabaseUrl = template.url;
    return template.close;
  });

  // Earlier than `savedAt`, so that no stored deadline passes unless a test advances the clock.
  const startTime = savedAt - 10 * MINUTE_MS;
  const test = createSystemTest(() =>
    startSystem({ startTime, templateDatabaseUrl, config: { sessionSecret } }),
  );

  test('the server sends the queued text and the waiting mail', async ({ system }) => {
    const subjects = new Set<string>();
    system.smtpServer.events.on('mail', ({ subject }) => subjects.add(subject));

    system.clock.advanceTime(20 * MINUTE_MS);
    await system.waitUntilSynced();

    expect(system.gateway.texts).toMatchObject([{ content: expect.stringContaining('Mia') }]);
    await expect.poll(() => [...subjects]).toEqual([expect.stringContaining('Zoë')]);
  });

  describe.for(devices)('a device with $name', (storedDevice) => {
    const { expected } = storedDevice;

    test("the server has its household's records and photos", async ({ system }) => {
      const { callApi } = await loadParent(system, storedDevice);

      const exported = await callApi('exportHousehold', {});

      expectRecords(applyChanges(EMPTY_STATE, v.parse(Changes, exported)), expected.records);
      expect(exported.photos).toEqual(expected.records.photos);
    });

    test('its records and queue open without a server', async ({ system }) => {
      await system.server.close();

      const device = await system.openDevice(
        await loadParent(system, storedDevice),
        loadStorage(storedDevice),
      );

      const { queue, rejections } = expected;
      expect(device.getState()).toMatchObject({ wasStorageCorrupt: false, queue, rejections });
      expectRecords(device.getState().replica, expected.replica);
    });

    test('the server accepts its queue', async ({ system }) => {
      const device = await system.openDevice(
        await loadParent(system, storedDevice),
        loadStorage(storedDevice),
      );

      expect(device.getState()).toMatchObject({ queue: [], rejections: expected.rejections });
    });

    test('its unsent photo still awaits upload', async () => {
      assert(expected.records.household);
      const { hash, jpegBase64 } = expected.unsentPhoto;

      const photoCache = await openPhotoCache(
        loadStorage(storedDevice),
        expected.records.household.id,
      );

      expect(photoCache.listPendingUploads()).toEqual([hash]);
      expect(await photoCache.readPhoto(hash)).toBe(jpegBase64);
    });

    test('its settings are read', async () => {
      const settings = await openSettings(loadAppDevice(storedDevice));

      expect(settings.store.getState()).toMatchObject(expected.settings);
    });

    test('its session is read', async () => {
      const { secrets } = loadAppDevice(storedDevice);

      expect(await loadSession(secrets)).toMatchObject(expected.session);
    });

    test('its PIN is accepted', async () => {
      const { secrets } = loadAppDevice(storedDevice);

      expect(await checkPin(secrets, expected.pin, Date.now())).toMatchObject({ isCorrect: true });
    });
  });
});
