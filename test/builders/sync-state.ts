import type { SyncState } from '@snackbox/core/sync/local-state';
import { INITIAL_CURSOR } from '@snackbox/core/sync/saved-state';
import { buildState } from './records';

export function buildSyncState(overrides: Partial<SyncState> = {}): SyncState {
  const replica = buildState();
  return {
    cursor: INITIAL_CURSOR,
    replica,
    view: replica,
    queue: [],
    rejections: [],
    connection: 'online',
    isStorageFailing: false,
    wasStorageCorrupt: false,
    ...overrides,
  };
}
