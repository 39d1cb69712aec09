import { ApiError } from '@snackbox/core/api/errors';
import type { SyncRequest, SyncUpdate } from '@snackbox/core/sync/protocol';
import type { CloseSocket, SocketHandlers, SyncTransport } from '@snackbox/core/sync/transport';

/** One device's connection to the server. */
export interface FaultableNetwork extends SyncTransport {
  readonly isConnected: () => boolean;
  readonly disconnect: () => void;
  readonly reconnect: () => void;
  /** The server processes the next request, but the device learns nothing, by socket either. */
  readonly dropNextResponse: () => void;
}

export function createFaultableNetwork(transport: SyncTransport): FaultableNetwork {
  let socketHandlers: SocketHandlers | undefined;
  let isConnected = true;
  let shouldDropResponse = false;

  async function sendRequest(request: SyncRequest): Promise<SyncUpdate> {
    if (!isConnected) throw new ApiError('unreachable', 'The test network is disconnected');
    if (!shouldDropResponse) return transport.sendRequest(request);

    await transport.sendRequest(request);
    socketHandlers?.onFailure();
    shouldDropResponse = false;
    throw new ApiError('unreachable', 'The test network dropped the response');
  }

  function openSocket(handlers: SocketHandlers): CloseSocket {
    socketHandlers = handlers;
    const closeSocket = transport.openSocket({
      onFailure: handlers.onFailure,
      onMessage: (message) => {
        if (isConnected && !shouldDropResponse) handlers.onMessage(message);
        else handlers.onFailure();
      },
    });
    return () => {
      socketHandlers = undefined;
      closeSocket();
    };
  }

  return {
    sendRequest,
    openSocket,
    disconnect: () => {
      isConnected = false;
      socketHandlers?.onFailure();
    },
    reconnect: () => {
      isConnected = true;
    },
    dropNextResponse: () => {
      shouldDropResponse = true;
    },
    isConnected: () => isConnected,
  };
}
