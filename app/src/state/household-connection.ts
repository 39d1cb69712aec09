import type { CallApi } from '@snackbox/core/api/client';
import { openSyncClient, type SyncClient } from '@snackbox/core/sync/client';
import { openPhotoCache } from '@snackbox/core/sync/photo-cache';
import { startPhotoSync, type PhotoSync } from '@snackbox/core/sync/photo-sync';
import { createHttpTransport } from '@snackbox/core/sync/transport';
import { AppState } from 'react-native';
import type { Device } from '../device/device';

interface ConnectionOptions {
  readonly serverUrl: string;
  readonly token: string;
  readonly householdId: string;
  readonly callApi: CallApi;
}

export interface HouseholdConnection {
  readonly syncClient: SyncClient;
  readonly photoSync: PhotoSync;
  readonly close: () => Promise<void>;
}

/** Opens the household's local copy and keeps it in sync. Does not wait for the network. */
export async function openHouseholdConnection(
  device: Device,
  options: ConnectionOptions,
): Promise<HouseholdConnection> {
  const { storage, runtime, createWebSocket } = device;
  const { householdId, callApi } = options;
  const transport = createHttpTransport({ ...options, createWebSocket });
  const [syncClient, cache] = await Promise.all([
    openSyncClient({ householdId, keyValueStore: storage, transport, runtime }),
    openPhotoCache(storage, householdId),
  ]);
  const photoSync = startPhotoSync({ cache, syncStore: syncClient.store, callApi, runtime });
  syncClient.start();

  // iOS is also briefly 'inactive' behind a Face ID prompt, during which the socket stays open.
  let wasInBackground = AppState.currentState === 'background';
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'background') wasInBackground = true;
    if (appState !== 'active') {
      device.setBackgroundSyncEnabled(syncClient.store.getState().queue.length > 0);
    } else if (wasInBackground) {
      wasInBackground = false;
      void syncClient.requestSnapshot();
    }
  });

  async function close(): Promise<void> {
    appStateSubscription.remove();
    photoSync.stop();
    await syncClient.close();
  }

  return { syncClient, photoSync, close };
}
