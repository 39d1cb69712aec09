import type { CallApi } from '../api/client';
import { parseJson } from '../json';
import {
  LIVE_SOCKET_PATH,
  PROTOCOL_VERSION,
  SocketMessage,
  type SocketHandshake,
  type SyncRequest,
  type SyncUpdate,
} from './protocol';

export interface SocketHandlers {
  readonly onMessage: (message: SocketMessage) => void;
  /** Called when the socket fails to open, closes or receives an invalid message. */
  readonly onFailure: () => void;
}

/** Closes the socket. No handler is called afterwards. */
export type CloseSocket = () => void;

export interface SyncTransport {
  /** Rejects with an `ApiError`, after a timeout at the latest. */
  readonly sendRequest: (request: SyncRequest) => Promise<SyncUpdate>;
  readonly openSocket: (handlers: SocketHandlers) => CloseSocket;
}

interface HttpTransportOptions {
  readonly serverUrl: string;
  readonly token: string;
  readonly householdId: string;
  readonly callApi: CallApi;
  readonly createWebSocket: (url: string) => WebSocket;
}

export function createHttpTransport({
  serverUrl,
  token,
  householdId,
  callApi,
  createWebSocket,
}: HttpTransportOptions): SyncTransport {
  const socketUrl = serverUrl.replace(/^http/, 'ws') + LIVE_SOCKET_PATH;
  const handshake: SocketHandshake = { protocol: PROTOCOL_VERSION, token, householdId };

  function openSocket({ onMessage, onFailure }: SocketHandlers): CloseSocket {
    const socket = createWebSocket(socketUrl);
    let isClosed = false;

    function handleFailure(): void {
      if (!isClosed) onFailure();
    }

    socket.onopen = (): void => socket.send(JSON.stringify(handshake));
    socket.onerror = handleFailure;
    socket.onclose = handleFailure;
    socket.onmessage = (event): void => {
      const message = parseJson(SocketMessage, event.data);
      if (!message) handleFailure();
      else if (!isClosed) onMessage(message);
    };

    return () => {
      isClosed = true;
      socket.close();
    };
  }

  return { sendRequest: (body) => callApi('sync', { body }), openSocket };
}
