import type { CancelTimer, Runtime } from '../runtime';
import { getRetryDelayMs } from './backoff';
import { HEARTBEAT_INTERVAL_MS, type SocketMessage } from './protocol';
import type { CloseSocket, SyncTransport } from './transport';

const HANDSHAKE_TIMEOUT_MS = 10_000;
const HEARTBEAT_TIMEOUT_MS = HEARTBEAT_INTERVAL_MS + 10_000;

interface LiveConnectionOptions {
  readonly openSocket: SyncTransport['openSocket'];
  readonly runtime: Runtime;
  /** Called before a socket's first message, which shows that the server accepted the handshake. */
  readonly onConnect: () => void;
  /** Called only for a socket that had connected. */
  readonly onDisconnect: () => void;
  readonly onMessage: (message: SocketMessage) => void;
}

/** Keeps a socket open, reconnecting after a failure or a missed heartbeat, until it is closed. */
export function openLiveConnection({
  openSocket,
  runtime,
  onConnect,
  onDisconnect,
  onMessage,
}: LiveConnectionOptions): CloseSocket {
  let closeSocket: CloseSocket | undefined;
  let cancelTimer: CancelTimer | undefined;
  let isConnected = false;
  let failureCount = 0;

  function restartTimer(delayMs: number, callback: () => void): void {
    cancelTimer?.();
    cancelTimer = runtime.startTimer(delayMs, callback);
  }

  function handleMessage(message: SocketMessage): void {
    restartTimer(HEARTBEAT_TIMEOUT_MS, handleFailure);
    if (!isConnected) {
      isConnected = true;
      failureCount = 0;
      onConnect();
    }
    onMessage(message);
  }

  function handleFailure(): void {
    closeSocket?.();
    failureCount += 1;
    restartTimer(getRetryDelayMs(failureCount, runtime.getRandomFraction()), connectSocket);
    if (isConnected) {
      isConnected = false;
      onDisconnect();
    }
  }

  function connectSocket(): void {
    restartTimer(HANDSHAKE_TIMEOUT_MS, handleFailure);
    closeSocket = openSocket({ onMessage: handleMessage, onFailure: handleFailure });
  }

  connectSocket();
  return () => {
    cancelTimer?.();
    closeSocket?.();
  };
}
