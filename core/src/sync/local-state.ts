import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { Command, decideCommand, type CommandEnvelope } from '../commands/command';
import type { RejectionCode } from '../commands/decision';
import { applyChanges } from '../records/changes';
import type { HouseholdState } from '../records/household-state';
import { createFailure, createSuccess, type Result } from '../result';
import type { Runtime } from '../runtime';
import type { SyncUpdate } from './protocol';
import { applyUpdate, replayCommands } from './replica';
import type { Rejection, SavedState } from './saved-state';
import type { StateStorage } from './state-storage';

/** Derived from the server's responses, not from the operating system's network flag. */
type ConnectionStatus = 'connecting' | 'online' | 'offline' | 'update-needed';

export interface SyncState extends SavedState {
  /** What the screens show: `replica` with `queue` replayed over it. */
  readonly view: HouseholdState;
  readonly connection: ConnectionStatus;
  /** Whether the latest write to the device's storage failed. */
  readonly isStorageFailing: boolean;
  readonly wasStorageCorrupt: boolean;
}

export type SubmitError = RejectionCode | 'storage-failed';
export type SubmitResult = Result<CommandEnvelope, SubmitError>;

/** A device's copy of one household and its command queue. Does no networking. */
export interface LocalState {
  readonly store: StoreApi<SyncState>;
  /** Updates the view synchronously, and resolves once the command is on disk. */
  readonly enqueueCommand: (command: Command) => Promise<SubmitResult>;
  /** Returns the queue up to the first command that is not on disk yet. */
  readonly listSendableCommands: () => readonly CommandEnvelope[];
  readonly receiveUpdate: (update: SyncUpdate, clockOffsetMs: number) => Promise<void>;
  readonly dismissRejections: (rejections: readonly Rejection[]) => Promise<void>;
}

/** Exceeds every timestamp that the device has seen, however wrong its clock is. */
function getNextTimestamp({ cursor, queue }: SavedState, deviceTime: number): number {
  const latestSeen = Math.max(cursor.serverTime, queue.at(-1)?.timestamp ?? 0);
  return Math.max(Math.round(deviceTime + cursor.clockOffsetMs), latestSeen + 1);
}

export function createLocalState(storage: StateStorage, runtime: Runtime): LocalState {
  const { initialState } = storage;
  const store = createStore<SyncState>(() => ({
    ...initialState,
    view: replayCommands(initialState.replica, initialState.queue),
    connection: 'connecting',
    isStorageFailing: false,
    wasStorageCorrupt: storage.wasCorrupt,
  }));
  const unsavedCommandIds = new Set<string>();

  async function commitState(changes: Partial<SyncState>): Promise<boolean> {
    store.setState(changes);
    const isSaved = await storage.saveState(store.getState());
    store.setState({ isStorageFailing: !isSaved });
    return isSaved;
  }

  async function discardCommand(commandId: string): Promise<void> {
    const state = store.getState();
    const queue = state.queue.filter((envelope) => envelope.id !== commandId);
    await commitState({ queue, view: replayCommands(state.replica, queue) });
  }

  async function enqueueCommand(input: Command): Promise<SubmitResult> {
    // Parsing normalizes names, so the device decides on the same values as the server.
    const parsed = v.safeParse(Command, input);
    if (!parsed.success) return createFailure('malformed-command');

    const state = store.getState();
    const envelope: CommandEnvelope = {
      id: runtime.createId(),
      timestamp: getNextTimestamp(state, runtime.getTime()),
      command: parsed.output,
    };
    const { rejection, changes } = decideCommand(state.view, envelope);
    if (rejection) return createFailure(rejection);

    unsavedCommandIds.add(envelope.id);
    const isSaved = await commitState({
      queue: [...state.queue, envelope],
      view: applyChanges(state.view, changes),
    });
    unsavedCommandIds.delete(envelope.id);
    if (isSaved) return createSuccess(envelope);

    await discardCommand(envelope.id);
    return createFailure('storage-failed');
  }

  function listSendableCommands(): readonly CommandEnvelope[] {
    const { queue } = store.getState();
    const firstUnsavedIndex = queue.findIndex((envelope) => unsavedCommandIds.has(envelope.id));
    return firstUnsavedIndex === -1 ? queue : queue.slice(0, firstUnsavedIndex);
  }

  async function receiveUpdate(update: SyncUpdate, clockOffsetMs: number): Promise<void> {
    const state = store.getState();
    const outcomes = new Map(update.outcomes.map((outcome) => [outcome.commandId, outcome]));
    const newRejections = state.queue.flatMap(({ id }): Rejection[] => {
      const code = outcomes.get(id)?.rejection;
      return code ? [{ id, code }] : [];
    });
    const queue = state.queue.filter((envelope) => !outcomes.has(envelope.id));
    const replica = applyUpdate(state.replica, update);

    await commitState({
      cursor: { version: update.version, serverTime: update.serverTime, clockOffsetMs },
      replica,
      queue,
      rejections: [...state.rejections, ...newRejections],
      view: replayCommands(replica, queue),
    });
  }

  async function dismissRejections(dismissed: readonly Rejection[]): Promise<void> {
    const rejections = store.getState().rejections.filter((entry) => !dismissed.includes(entry));
    await commitState({ rejections });
  }

  return { store, enqueueCommand, listSendableCommands, receiveUpdate, dismissRejections };
}
