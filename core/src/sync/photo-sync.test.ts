import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { buildSnack, buildState, HOUSEHOLD } from '../../../test/builders/records';
import { buildSyncState } from '../../../test/builders/sync-state';
import { TestHousehold } from '../../../test/builders/test-household';
import { MemoryStore } from '../../../test/fakes/memory-store';
import { flushPromises, TEST_RUNTIME } from '../../../test/fakes/runtime';
import type { CallApi } from '../api/client';
import { ApiError } from '../api/errors';
import type { HouseholdState } from '../records/household-state';
import type { Snack } from '../records/snack';
import { MAX_RETRY_DELAY_MS } from './backoff';
import type { SyncState } from './local-state';
import { openPhotoCache, type PhotoCache } from './photo-cache';
import { startPhotoSync, type PhotoSync } from './photo-sync';
import { INITIAL_CURSOR } from './saved-state';

const CAKE_HASH = 'a'.repeat(64);
const SOUP_HASH = 'b'.repeat(64);
const CAKE = buildSnack(20, { picture: { kind: 'photo', hash: CAKE_HASH } });
const SOUP = buildSnack(21, { picture: { kind: 'photo', hash: SOUP_HASH } });

interface PhotoRequest {
  readonly params: { hash: string };
  readonly body?: { jpegBase64: string };
}

let storage: MemoryStore;
let serverPhotos: Record<string, string>;
let requestedHashes: string[];
let failingHash: string | undefined;
let invalidHash: string | undefined;
let cache: PhotoCache;
let syncStore: StoreApi<SyncState>;
let photoSync: PhotoSync;

async function handleRequest(
  _: string,
  { params: { hash }, body }: PhotoRequest,
): Promise<unknown> {
  requestedHashes.push(hash);
  if (hash === invalidHash) throw new ApiError('photo-invalid', 'Simulated rejection');
  const jpegBase64 = body?.jpegBase64 ?? serverPhotos[hash];
  if (hash === failingHash || jpegBase64 === undefined) {
    throw new Error('Simulated request failure');
  }
  serverPhotos[hash] = jpegBase64;
  return { jpegBase64 };
}

async function startOffline(savedSnacks: Snack[] = []): Promise<void> {
  const view = buildState({ snacks: savedSnacks });
  cache = await openPhotoCache(storage, HOUSEHOLD.id);
  syncStore = createStore(() => buildSyncState({ view, connection: 'offline' }));
  photoSync = startPhotoSync({
    cache,
    syncStore,
    callApi: handleRequest as CallApi,
    runtime: TEST_RUNTIME,
  });
  await flushPromises();
}

async function restartOffline(savedSnacks: Snack[] = []): Promise<void> {
  photoSync.stop();
  await startOffline(savedSnacks);
}

async function receiveSnapshot(view: HouseholdState): Promise<void> {
  // In this order, as the sync loop does.
  syncStore.setState({ connection: 'online' });
  syncStore.setState({ view, cursor: { ...INITIAL_CURSOR } });
  await flushPromises();
}

function receiveSnacks(...snacks: Snack[]): Promise<void> {
  return receiveSnapshot(buildState({ snacks }));
}

beforeEach(async () => {
  vi.useFakeTimers();
  storage = new MemoryStore();
  serverPhotos = {};
  requestedHashes = [];
  failingHash = undefined;
  invalidHash = undefined;
  await startOffline();
});

afterEach(() => {
  photoSync.stop();
  vi.useRealTimers();
});

describe('a photo taken offline', () => {
  beforeEach(async () => {
    await photoSync.addPhoto(CAKE_HASH, 'cake bytes');
  });

  test('is shown and counted as unsent, without a request', async () => {
    await restartOffline([CAKE]);
    expect(await photoSync.loadPhoto(CAKE_HASH)).toBe('cake bytes');
    expect(photoSync.store.getState().pendingUploadCount).toBe(1);
    expect(requestedHashes).toEqual([]);
  });

  test('is uploaded once when the device is online', async () => {
    await receiveSnacks(CAKE);
    await vi.runAllTimersAsync();
    expect(requestedHashes).toEqual([CAKE_HASH]);
    expect(photoSync.store.getState().pendingUploadCount).toBe(0);
  });

  test('is not uploaded while no snack has it', async () => {
    await receiveSnacks();
    expect(requestedHashes).toEqual([]);
  });

  test('is retried until the server has it', async () => {
    failingHash = CAKE_HASH;
    await receiveSnacks(CAKE);
    await vi.advanceTimersByTimeAsync(5 * MAX_RETRY_DELAY_MS);
    failingHash = undefined;
    await vi.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);
    expect(serverPhotos).toEqual({ [CAKE_HASH]: 'cake bytes' });
  });

  test('blocks no other upload when its own fails', async () => {
    await photoSync.addPhoto(SOUP_HASH, 'soup bytes');
    failingHash = CAKE_HASH;
    await receiveSnacks(CAKE, SOUP);
    expect(serverPhotos).toEqual({ [SOUP_HASH]: 'soup bytes' });
  });

  test('is not pruned while the editor that took it may be open', async () => {
    await receiveSnacks();
    expect(cache.hasPhoto(CAKE_HASH)).toBe(true);
  });

  test("is not pruned by a restart that has lost its snack's saved record", async () => {
    await restartOffline([]);
    await receiveSnacks(CAKE);
    expect(serverPhotos).toEqual({ [CAKE_HASH]: 'cake bytes' });
  });

  test('is pruned after a restart if no snack was saved with it', async () => {
    await restartOffline([]);
    await receiveSnacks();
    expect(storage.entries.size).toBe(0);
  });
});

describe("another device's photo", () => {
  beforeEach(() => {
    serverPhotos[SOUP_HASH] = 'soup bytes';
  });

  test('is downloaded ahead of need, even behind one that the server lacks', async () => {
    await receiveSnacks(CAKE, SOUP);
    expect(await cache.readPhoto(SOUP_HASH)).toBe('soup bytes');
  });

  test('is downloaded for a box whose snack was deleted', async () => {
    const household = new TestHousehold({ snacks: [{ ...SOUP, deleted: true }] });
    household.confirmBox([SOUP]);
    await receiveSnapshot(household.state);
    expect(cache.hasPhoto(SOUP_HASH)).toBe(true);
  });

  test('is requested once for two tiles', async () => {
    await Promise.all([photoSync.loadPhoto(SOUP_HASH), photoSync.loadPhoto(SOUP_HASH)]);
    expect(requestedHashes).toEqual([SOUP_HASH]);
  });

  test('is shown although the device cannot save it', async () => {
    storage.failingWriteCount = 1;
    expect(await photoSync.loadPhoto(SOUP_HASH)).toBe('soup bytes');
  });

  test('is not saved if it arrives after sign-out', async () => {
    const download = photoSync.loadPhoto(SOUP_HASH);
    photoSync.stop();
    await download;
    expect(storage.entries.size).toBe(0);
  });
});

test('a photo that the server rejects is reported and not retried', async () => {
  invalidHash = CAKE_HASH;
  await photoSync.addPhoto(CAKE_HASH, 'cake');
  await receiveSnacks(CAKE);

  await vi.advanceTimersByTimeAsync(3 * MAX_RETRY_DELAY_MS);

  expect(requestedHashes).toEqual([CAKE_HASH]);
  expect(photoSync.store.getState().hasRejectedUpload).toBe(true);
});

describe('after an hour with a photo that the server lacks', () => {
  beforeEach(async () => {
    await receiveSnacks(CAKE);
    await vi.advanceTimersByTimeAsync(millisecondsInHour);
    requestedHashes = [];
  });

  test('that photo is requested once or twice in five minutes', async () => {
    await vi.advanceTimersByTimeAsync(5 * millisecondsInMinute);
    expect([1, 2]).toContain(requestedHashes.length);
  });

  test("another device's new photo arrives within a second of its upload", async () => {
    await receiveSnacks(CAKE, SOUP);
    serverPhotos[SOUP_HASH] = 'soup bytes';
    await vi.advanceTimersByTimeAsync(1000);
    expect(cache.hasPhoto(SOUP_HASH)).toBe(true);
  });

  test('an uploaded photo stops counting as unsent at once', async () => {
    await photoSync.addPhoto(SOUP_HASH, 'soup bytes');
    await receiveSnacks(CAKE, SOUP);
    await vi.advanceTimersByTimeAsync(1000);
    expect(photoSync.store.getState().pendingUploadCount).toBe(0);
  });
});
