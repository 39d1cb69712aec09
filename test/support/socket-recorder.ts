import type { Delta, SocketMessage } from '@snackbox/core/sync/protocol';
import type { Parent } from './parent';
import { waitUntil } from './wait-until';

interface SocketRecorder {
  readonly messages: readonly SocketMessage[];
  readonly listDeltas: () => Delta[];
  readonly isClosed: () => boolean;
}

/** Opens a live socket that never reconnects. Resolves once the server accepted or refused it. */
export async function recordSocket({ transport }: Parent): Promise<SocketRecorder> {
  const messages: SocketMessage[] = [];
  let isClosed = false;
  transport.openSocket({
    onMessage: (message) => messages.push(message),
    onFailure: () => {
      isClosed = true;
    },
  });
  await waitUntil('the server answers the handshake', () => isClosed || messages.length > 0);

  return {
    messages,
    listDeltas: () => messages.filter((message) => message.type === 'delta'),
    isClosed: () => isClosed,
  };
}
