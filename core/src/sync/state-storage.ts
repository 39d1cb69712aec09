import type { CommandEnvelope } from '../commands/command';
import type { Runtime } from '../runtime';
import type { KeyValueStore } from './key-value-store';
import { quarantineEntries } from './saved-format';
import type { SavedState } from './saved-state';
import { decodeState, buildStoreWrites, getHouseholdKeyPrefix } from './state-entries';

export interface StateStorage {
  readonly initialState: SavedState;
  /** Whether any entry was unreadable and has been quarantined. */
  readonly wasCorrupt: boolean;
  /** Saves `state` atomically, after all earlier saves. Resolves to false if the write failed. */
  readonly saveState: (state: SavedState) => Promise<boolean>;
  /** Waits for the saves in progress and makes all later ones fail. */
  readonly close: () => Promise<void>;
}

export async function openStateStorage(
  store: KeyValueStore,
  householdId: string,
  runtime: Runtime,
): Promise<StateStorage> {
  const entries = await store.readEntries(getHouseholdKeyPrefix(householdId));
  const { state: initialState, corruptEntries } = decodeState(householdId, entries);
  const wasCorrupt = corruptEntries.size > 0;
  if (wasCorrupt) await quarantineEntries(store, corruptEntries, runtime.createId());

  const failedCommands = new WeakSet<CommandEnvelope>();
  let stateOnDisk = initialState;
  let latestSave = Promise.resolve(true);
  let isClosed = false;

  // Diffing against `stateOnDisk` makes a save include whatever an earlier, failed save did not write.
  async function writeState(requestedState: SavedState): Promise<boolean> {
    // Except for commands: the user is told that they failed, so a restart must not send them.
    const queue = requestedState.queue.filter((envelope) => !failedCommands.has(envelope));
    const state = { ...requestedState, queue };
    try {
      const writes = buildStoreWrites(householdId, stateOnDisk, state);
      if (writes.size > 0) await store.writeEntries(writes);
      stateOnDisk = state;
      return true;
    } catch {
      for (const envelope of queue) {
        if (!stateOnDisk.queue.includes(envelope)) failedCommands.add(envelope);
      }
      return false;
    }
  }

  async function saveState(state: SavedState): Promise<boolean> {
    if (isClosed) return false;
    latestSave = latestSave.then(() => writeState(state));
    return latestSave;
  }

  async function close(): Promise<void> {
    isClosed = true;
    await latestSave;
  }

  return { initialState, wasCorrupt, saveState, close };
}
