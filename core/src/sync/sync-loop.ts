import { getApiErrorCode } from '../api/errors';
import { getLocalDate } from '../rules/box-date';
import type { CancelTimer, Runtime } from '../runtime';
import { getRetryDelayMs } from './backoff';
import { takeBatch } from './batch';
import type { LocalState } from './local-state';
import { PROTOCOL_VERSION, type SocketMessage } from './protocol';
import type { SyncTransport } from './transport';

/** Keeps another device's change visible within 5 s on networks that block WebSockets. */
const POLL_INTERVAL_MS = 3000;

interface SyncLoopOptions {
  readonly householdId: string;
  readonly localState: LocalState;
  readonly sendRequest: SyncTransport['sendRequest'];
  readonly isSocketConnected: () => boolean;
  readonly runtime: Runtime;
}

/** Orders a device's requests and socket messages. One request is in flight at a time. */
interface SyncLoop {
  /** Resolves once the queue has been sent or a request has failed. Never rejects. */
  readonly requestSync: () => Promise<void>;
  readonly requestSnapshot: () => Promise<void>;
  readonly handleSocketMessage: (message: SocketMessage) => void;
  readonly stop: () => void;
}

/**
 * The server read its clock between `sentAt` and `receivedAt`. Moving the offset no further than
 * that requires keeps a late response, as after a suspension, from backdating later commands.
 */
function correctClockOffset(
  offsetMs: number,
  serverTime: number,
  sentAt: number,
  receivedAt: number,
): number {
  return Math.max(serverTime - receivedAt, Math.min(offsetMs, serverTime - sentAt));
}

export function createSyncLoop({
  householdId,
  localState,
  sendRequest,
  isSocketConnected,
  runtime,
}: SyncLoopOptions): SyncLoop {
  const { store } = localState;
  const bufferedMessages: SocketMessage[] = [];
  let activeRun: Promise<void> | undefined;
  let cancelScheduledSync: CancelTimer | undefined;
  let isSyncRequested = false;
  let isSnapshotRequested = true;
  let isStopped = false;
  let failureCount = 0;
  let snapshotDate = getLocalDate(runtime.getTime());

  /** The working set of an earlier date has boxes that no delta would bring. */
  function wasDateSetBack(): boolean {
    return getLocalDate(runtime.getTime()) < snapshotDate;
  }

  async function sendBatch(): Promise<void> {
    const sendableCommands = localState.listSendableCommands();
    const commands = takeBatch(sendableCommands);
    const { cursor } = store.getState();
    const version = isSnapshotRequested || wasDateSetBack() ? null : cursor.version;
    const sentAt = runtime.getTime();
    const today = getLocalDate(sentAt);
    isSyncRequested = false;
    isSnapshotRequested = false;

    try {
      const update = await sendRequest({
        protocol: PROTOCOL_VERSION,
        householdId,
        version,
        today,
        commands,
      });
      if (isStopped) return;
      failureCount = 0;
      store.setState({ connection: 'online' });
      if (update.type === 'snapshot') snapshotDate = today;
      await localState.receiveUpdate(
        update,
        correctClockOffset(cursor.clockOffsetMs, update.serverTime, sentAt, runtime.getTime()),
      );
      if (commands.length < sendableCommands.length) isSyncRequested = true;
    } catch (error) {
      failureCount += 1;
      // The server may come back from a backup, in which case versions no longer compare.
      isSnapshotRequested = true;
      const isOutdated = getApiErrorCode(error) === 'update-needed';
      store.setState({ connection: isOutdated ? 'update-needed' : 'offline' });
    }
  }

  function scheduleSync(delayMs: number): void {
    cancelScheduledSync = runtime.startTimer(delayMs, () => void requestSync());
  }

  async function runRequestedSyncs(): Promise<void> {
    cancelScheduledSync?.();
    while (isSyncRequested && !isStopped) await sendBatch();
    activeRun = undefined;
    if (isStopped) return;

    if (failureCount > 0) scheduleSync(getRetryDelayMs(failureCount, runtime.getRandomFraction()));
    else if (!isSocketConnected()) scheduleSync(POLL_INTERVAL_MS);
    bufferedMessages.splice(0).forEach(handleSocketMessage);
  }

  async function requestSync(): Promise<void> {
    if (isStopped) return;
    isSyncRequested = true;
    activeRun ??= runRequestedSyncs();
    await activeRun;
  }

  function requestSnapshot(): Promise<void> {
    isSnapshotRequested = true;
    return requestSync();
  }

  function handleSocketMessage(message: SocketMessage): void {
    if (activeRun) {
      // The response in flight is relative to the current version, so that must not move.
      bufferedMessages.push(message);
      return;
    }
    const { cursor } = store.getState();
    if (message.type === 'heartbeat') {
      if (message.version !== cursor.version || wasDateSetBack()) void requestSync();
    } else if (message.baseVersion === cursor.version) {
      // A message may have been buffered, so it gives no measurement of the clock offset.
      void localState.receiveUpdate(message, cursor.clockOffsetMs);
    } else if (message.version > cursor.version) {
      void requestSync();
    }
  }

  function stop(): void {
    isStopped = true;
    cancelScheduledSync?.();
  }

  return { requestSync, requestSnapshot, handleSocketMessage, stop };
}
