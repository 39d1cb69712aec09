import { millisecondsInMinute } from 'date-fns/constants';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CallApi } from '../api/client';
import { getApiErrorCode, type ApiErrorCode } from '../api/errors';
import type { HouseholdState } from '../records/household-state';
import type { CancelTimer, Runtime } from '../runtime';
import { getRetryDelayMs } from './backoff';
import type { SyncClient } from './client';
import type { PhotoCache } from './photo-cache';

const FINAL_UPLOAD_ERRORS: readonly ApiErrorCode[] = [
  'photo-invalid',
  'photo-limit-reached',
  'payload-too-large',
];

/** High, because the server never gets a photo whose device was lost before the upload. */
const MAX_DOWNLOAD_RETRY_DELAY_MS = 5 * millisecondsInMinute;

/** Photo hashes by direction. */
interface Transfers {
  readonly uploads: readonly string[];
  readonly downloads: readonly string[];
}

interface PhotoSyncOptions {
  readonly cache: PhotoCache;
  readonly syncStore: SyncClient['store'];
  readonly callApi: CallApi;
  readonly runtime: Runtime;
}

/** Uploads this device's photos and downloads the others ahead of need, outside the command queue. */
export interface PhotoSync {
  readonly store: Omit<
    StoreApi<{ pendingUploadCount: number; hasRejectedUpload: boolean }>,
    'setState'
  >;
  /** Saves a photo on the device. It is uploaded once a record refers to `hash`. */
  readonly addPhoto: (hash: string, jpegBase64: string) => Promise<void>;
  /** Rejects if neither the device nor the server can supply the photo. */
  readonly loadPhoto: (hash: string) => Promise<string>;
  readonly stop: () => void;
}

function getReferencedHashes({ snacks, boxes }: HouseholdState): Set<string> {
  const activeSnacks = [...snacks.values()].filter((snack) => !snack.deleted);
  const chosenSnacks = [...boxes.values()].flatMap((box) => box.confirmation?.slots ?? []);
  const hashes = new Set<string>();
  for (const snack of [...activeSnacks, ...chosenSnacks]) {
    if (snack?.picture.kind === 'photo') hashes.add(snack.picture.hash);
  }
  return hashes;
}

export function startPhotoSync({
  cache,
  syncStore,
  callApi,
  runtime,
}: PhotoSyncOptions): PhotoSync {
  const store = createStore(() => ({ pendingUploadCount: 0, hasRejectedUpload: false }));
  const activeDownloads = new Map<string, Promise<string>>();
  // An open editor may hold one of these before any record refers to it.
  const addedHashes = new Set<string>();
  // Retrying these cannot succeed, so they wait for the next launch.
  const rejectedHashes = new Set<string>();
  const attemptCounts = new Map<string, number>();
  let cancelRetry: CancelTimer | undefined;
  let isTransferring = false;
  let isStopped = false;
  let hasPruned = false;

  /** Returns the transfers that are due, and publishes the state of the uploads in `store`. */
  function refreshTransfers(): Transfers {
    const hashes = getReferencedHashes(syncStore.getState().view);
    const pendingUploads = cache.listPendingUploads().filter((hash) => hashes.has(hash));
    const uploads = pendingUploads.filter((hash) => !rejectedHashes.has(hash));
    store.setState({
      pendingUploadCount: pendingUploads.length,
      hasRejectedUpload: uploads.length < pendingUploads.length,
    });
    return { uploads, downloads: [...hashes].filter((hash) => !cache.hasPhoto(hash)) };
  }

  async function uploadPhoto(hash: string): Promise<void> {
    const jpegBase64 = await loadPhoto(hash);
    try {
      await callApi('uploadPhoto', { params: { hash }, body: { jpegBase64 } });
    } catch (error) {
      if (FINAL_UPLOAD_ERRORS.includes(getApiErrorCode(error))) rejectedHashes.add(hash);
      throw error;
    }
    if (!isStopped) await cache.markUploaded(hash);
  }

  async function downloadPhoto(hash: string): Promise<string> {
    const { jpegBase64 } = await callApi('downloadPhoto', { params: { hash } });
    // A photo that cannot be saved is still shown, and a later pass downloads it again.
    if (!isStopped) await Promise.allSettled([cache.writePhoto(hash, jpegBase64, true)]);
    return jpegBase64;
  }

  async function loadPhoto(hash: string): Promise<string> {
    const savedPhoto = await cache.readPhoto(hash);
    if (savedPhoto !== undefined) return savedPhoto;
    const download =
      activeDownloads.get(hash) ?? downloadPhoto(hash).finally(() => activeDownloads.delete(hash));
    activeDownloads.set(hash, download);
    return download;
  }

  function canTransfer(): boolean {
    return !isStopped && syncStore.getState().connection === 'online';
  }

  async function transferEach(
    hashes: readonly string[],
    transferPhoto: (hash: string) => Promise<unknown>,
  ): Promise<void> {
    for (const hash of hashes) {
      if (!canTransfer()) return;
      attemptCounts.set(hash, (attemptCounts.get(hash) ?? 0) + 1);
      // A failed transfer stays due, and must not block the others.
      await Promise.allSettled([transferPhoto(hash)]);
    }
  }

  /** The newest photo sets the delay, so that one that the server lacks delays no other. */
  function scheduleNextPass({ uploads, downloads }: Transfers): void {
    const counts = [...uploads, ...downloads].map((hash) => attemptCounts.get(hash) ?? 1);
    if (counts.length === 0) {
      attemptCounts.clear();
      return;
    }
    const maxDelayMs = uploads.length === 0 ? MAX_DOWNLOAD_RETRY_DELAY_MS : undefined;
    const delayMs = getRetryDelayMs(Math.min(...counts), runtime.getRandomFraction(), maxDelayMs);
    cancelRetry = runtime.startTimer(delayMs, () => void transferPhotos());
  }

  async function transferPhotos(): Promise<void> {
    const { uploads, downloads } = refreshTransfers();
    if (isTransferring || !canTransfer() || uploads.length + downloads.length === 0) return;
    cancelRetry?.();

    isTransferring = true;
    await transferEach(uploads, uploadPhoto);
    await transferEach(downloads, loadPhoto);
    isTransferring = false;

    // These are the failed transfers and those that became due during this pass.
    const remainingTransfers = refreshTransfers();
    if (canTransfer()) scheduleNextPass(remainingTransfers);
  }

  function addPhoto(hash: string, jpegBase64: string): Promise<void> {
    addedHashes.add(hash);
    return cache.writePhoto(hash, jpegBase64, false);
  }

  function prunePhotos(view: HouseholdState): void {
    hasPruned = true;
    const hashesToKeep = new Set([...getReferencedHashes(view), ...addedHashes]);
    void Promise.allSettled([cache.deleteOtherPhotos(hashesToKeep)]);
  }

  const unsubscribe = syncStore.subscribe((state, previous) => {
    // Not before the first snapshot: the saved record of an unsent photo may have been corrupt.
    const hasSynced = state.connection === 'online' && state.cursor !== previous.cursor;
    if (hasSynced && !hasPruned) prunePhotos(state.view);
    if (state.view.snacks !== previous.view.snacks || state.connection !== previous.connection) {
      void transferPhotos();
    }
  });

  function stop(): void {
    isStopped = true;
    cancelRetry?.();
    unsubscribe();
  }

  void transferPhotos();

  return { store, addPhoto, loadPhoto, stop };
}
