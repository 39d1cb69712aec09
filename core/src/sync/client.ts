import type { StoreApi } from 'zustand/vanilla';
import type { Command } from '../commands/command';
import type { Runtime } from '../runtime';
import type { KeyValueStore } from './key-value-store';
import { openLiveConnection } from './live-connection';
import {
  createLocalState,
  type LocalState,
  type SubmitResult,
  type SyncState,
} from './local-state';
import { openStateStorage } from './state-storage';
import { createSyncLoop } from './sync-loop';
import type { CloseSocket, SyncTransport } from './transport';

interface SyncClientOptions {
  readonly householdId: string;
  readonly keyValueStore: KeyValueStore;
  readonly transport: SyncTransport;
  readonly runtime: Runtime;
}

export interface SyncClient {
  readonly store: Omit<StoreApi<SyncState>, 'setState'>;
  /** Shows the command's effect synchronously, and resolves once the command is on disk. */
  readonly submitCommand: (command: Command) => Promise<SubmitResult>;
  readonly dismissRejections: LocalState['dismissRejections'];
  /** Sends the queue and replaces the local copy. Resolves on failure too: see `connection`. */
  readonly requestSnapshot: () => Promise<void>;
  /** Requests a snapshot and opens the socket. */
  readonly start: () => void;
  /** Ends all networking, and resolves once the client no longer writes to `keyValueStore`. */
  readonly close: () => Promise<void>;
}

/** Loads the household's saved state. Rejects if `keyValueStore` cannot be read. */
export async function openSyncClient({
  householdId,
  keyValueStore,
  transport,
  runtime,
}: SyncClientOptions): Promise<SyncClient> {
  const storage = await openStateStorage(keyValueStore, householdId, runtime);
  const localState = createLocalState(storage, runtime);
  let socketStatus: 'never-connected' | 'connected' | 'disconnected' = 'never-connected';
  let closeLiveConnection: CloseSocket | undefined;

  const syncLoop = createSyncLoop({
    householdId,
    localState,
    runtime,
    sendRequest: transport.sendRequest,
    isSocketConnected: () => socketStatus === 'connected',
  });

  function handleConnect(): void {
    const isReconnect =
      socketStatus === 'disconnected' || localState.store.getState().connection === 'offline';
    socketStatus = 'connected';
    if (isReconnect) void syncLoop.requestSnapshot();
  }

  function handleDisconnect(): void {
    socketStatus = 'disconnected';
    // Finds out whether the server is reachable at all, and starts polling if it is.
    void syncLoop.requestSync();
  }

  async function submitCommand(command: Command): Promise<SubmitResult> {
    const result = await localState.enqueueCommand(command);
    if (result.ok) void syncLoop.requestSync();
    return result;
  }

  function start(): void {
    void syncLoop.requestSnapshot();
    closeLiveConnection ??= openLiveConnection({
      openSocket: transport.openSocket,
      runtime,
      onConnect: handleConnect,
      onDisconnect: handleDisconnect,
      onMessage: syncLoop.handleSocketMessage,
    });
  }

  async function close(): Promise<void> {
    syncLoop.stop();
    closeLiveConnection?.();
    await storage.close();
  }

  return {
    store: localState.store,
    submitCommand,
    dismissRejections: localState.dismissRejections,
    requestSnapshot: syncLoop.requestSnapshot,
    start,
    close,
  };
}
