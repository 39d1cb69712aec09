import * as v from 'valibot';
import type { KeyValueStore } from './key-value-store';
import { decodeEntry, encodeEntry } from './saved-format';

const PhotoStatus = v.object({ isUploaded: v.boolean() });

/** A household's photos on a device, stored apart from its records so that start-up reads none. */
export interface PhotoCache {
  readonly hasPhoto: (hash: string) => boolean;
  readonly listPendingUploads: () => string[];
  readonly readPhoto: (hash: string) => Promise<string | undefined>;
  readonly writePhoto: (hash: string, jpegBase64: string, isUploaded: boolean) => Promise<void>;
  readonly markUploaded: (hash: string) => Promise<void>;
  readonly deleteOtherPhotos: (hashesToKeep: ReadonlySet<string>) => Promise<void>;
}

export async function openPhotoCache(
  store: KeyValueStore,
  householdId: string,
): Promise<PhotoCache> {
  const dataKeyPrefix = `photo/${householdId}/data/`;
  const statusKeyPrefix = `photo/${householdId}/status/`;

  const isUploadedByHash = new Map<string, boolean>();
  for (const [key, text] of await store.readEntries(statusKeyPrefix)) {
    // An unreadable status counts as not uploaded, since uploading twice is harmless.
    const isUploaded = decodeEntry(PhotoStatus, text)?.isUploaded ?? false;
    isUploadedByHash.set(key.slice(statusKeyPrefix.length), isUploaded);
  }

  function listPendingUploads(): string[] {
    return [...isUploadedByHash.keys()].filter((hash) => !isUploadedByHash.get(hash));
  }

  async function readPhoto(hash: string): Promise<string | undefined> {
    const [text] = (await store.readEntries(dataKeyPrefix + hash)).values();
    return text === undefined ? undefined : decodeEntry(v.string(), text);
  }

  async function writePhoto(hash: string, jpegBase64: string, isUploaded: boolean): Promise<void> {
    await store.writeEntries(
      new Map([
        [dataKeyPrefix + hash, encodeEntry(jpegBase64)],
        [statusKeyPrefix + hash, encodeEntry({ isUploaded })],
      ]),
    );
    isUploadedByHash.set(hash, isUploaded);
  }

  async function markUploaded(hash: string): Promise<void> {
    await store.writeEntries(
      new Map([[statusKeyPrefix + hash, encodeEntry({ isUploaded: true })]]),
    );
    isUploadedByHash.set(hash, true);
  }

  async function deleteOtherPhotos(hashesToKeep: ReadonlySet<string>): Promise<void> {
    const writes = new Map<string, null>();
    for (const hash of [...isUploadedByHash.keys()]) {
      if (hashesToKeep.has(hash)) continue;
      isUploadedByHash.delete(hash);
      writes.set(dataKeyPrefix + hash, null).set(statusKeyPrefix + hash, null);
    }
    if (writes.size > 0) await store.writeEntries(writes);
  }

  return {
    hasPhoto: (hash) => isUploadedByHash.has(hash),
    listPendingUploads,
    readPhoto,
    writePhoto,
    markUploaded,
    deleteOtherPhotos,
  };
}
