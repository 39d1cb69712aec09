import { beforeEach, expect, test } from 'vitest';
import { buildId, HOUSEHOLD } from '../../../test/builders/records';
import { MemoryStore } from '../../../test/fakes/memory-store';
import { openPhotoCache, type PhotoCache } from './photo-cache';

const UNSENT_HASH = 'a'.repeat(64);
const UPLOADED_HASH = 'b'.repeat(64);

let storage: MemoryStore;
let cache: PhotoCache;

async function reopenCache(householdId = HOUSEHOLD.id): Promise<void> {
  cache = await openPhotoCache(storage, householdId);
}

beforeEach(async () => {
  storage = new MemoryStore();
  await reopenCache();
  await cache.writePhoto(UNSENT_HASH, 'unsent bytes', false);
  await cache.writePhoto(UPLOADED_HASH, 'uploaded bytes', true);
});

test('an unsent photo survives a restart', async () => {
  await reopenCache();
  expect(cache.listPendingUploads()).toEqual([UNSENT_HASH]);
  expect(await cache.readPhoto(UNSENT_HASH)).toBe('unsent bytes');
});

test('an upload is remembered after a restart', async () => {
  await cache.markUploaded(UNSENT_HASH);
  await reopenCache();
  expect(cache.listPendingUploads()).toEqual([]);
});

test('a photo with an unreadable status is uploaded again', async () => {
  storage.entries.set(`photo/${HOUSEHOLD.id}/status/${UPLOADED_HASH}`, '{');
  await reopenCache();
  expect(cache.listPendingUploads()).toEqual([UNSENT_HASH, UPLOADED_HASH]);
});

test('another household does not see the photos', async () => {
  await reopenCache(buildId(99));
  expect(cache.hasPhoto(UNSENT_HASH)).toBe(false);
});

test('deleting other photos leaves only the entries of the kept one', async () => {
  await cache.deleteOtherPhotos(new Set([UNSENT_HASH]));
  expect([...storage.entries.keys()].map((key) => key.slice(-64))).toEqual([
    UNSENT_HASH,
    UNSENT_HASH,
  ]);
});
