import type { SocketMessage } from '@snackbox/core/sync/protocol';
import type { CloseSocket, SocketHandlers } from '@snackbox/core/sync/transport';
import type { DayContext } from '../day-context';
import type { ChangeFeed } from './change-feed';

/** Relays `changeFeed` to one device, in order, until the socket drops or stalls. */
export function openSocket(
  { scheduler, faults }: DayContext,
  changeFeed: ChangeFeed,
  isOffline: () => boolean,
  { onMessage, onFailure }: SocketHandlers,
): CloseSocket {
  let latestArrivalTime = 0;
  let isClosed = false;

  function deliverInOrder(callHandler: () => void): void {
    const now = scheduler.getTime();
    latestArrivalTime = Math.max(latestArrivalTime, now + faults.drawLatencyMs('message-late'));
    scheduler.startTimer(latestArrivalTime - now, () => {
      if (!isClosed) callHandler();
    });
  }

  function relayMessage(message: SocketMessage): void {
    if (isOffline() || faults.drawFault('socket-dropped')) {
      changeFeed.subscribers.delete(relayMessage);
      deliverInOrder(onFailure);
    } else if (faults.drawFault('socket-stalled')) {
      changeFeed.subscribers.delete(relayMessage);
    } else {
      deliverInOrder(() => onMessage(message));
      if (faults.drawFault('message-repeated')) relayMessage(message);
    }
  }

  changeFeed.subscribers.add(relayMessage);
  relayMessage({ type: 'heartbeat', version: changeFeed.getVersion() });
  return () => {
    isClosed = true;
    changeFeed.subscribers.delete(relayMessage);
  };
}
