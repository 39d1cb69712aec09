import { applyChanges } from '@snackbox/core/records/changes';
import type { HouseholdState } from '@snackbox/core/records/household-state';
import { HEARTBEAT_INTERVAL_MS, type SocketMessage } from '@snackbox/core/sync/protocol';
import type { CloseSocket } from '@snackbox/core/sync/transport';
import type { Parent } from '../../support/parent';
import type { DayContext } from '../day-context';

type Subscriber = (message: SocketMessage) => void;

/** The household's one real WebSocket, whose messages all simulated sockets relay. */
export interface ChangeFeed {
  readonly subscribers: Set<Subscriber>;
  readonly getVersion: () => number;
  readonly getState: () => HouseholdState;
  /** Passes on the messages that have arrived since the last call. */
  readonly publishMessages: () => void;
  readonly close: CloseSocket;
}

export async function openChangeFeed(
  { scheduler, trace }: DayContext,
  parent: Parent,
): Promise<ChangeFeed> {
  const subscribers = new Set<Subscriber>();
  const newMessages: SocketMessage[] = [];
  let state = await parent.fetchState();
  // Below every real version until the server has answered the handshake.
  let version = -1;

  function receiveMessage(message: SocketMessage): void {
    if (message.type === 'delta') state = applyChanges(state, message.changes);
    version = message.version;
    trace.statesByVersion.set(version, state);
    newMessages.push(message);
  }

  function publishMessages(): void {
    for (const message of newMessages.splice(0)) {
      for (const subscriber of subscribers) subscriber(message);
    }
  }

  // Takes the place of the server's heartbeat job, whose timer never fires.
  function publishHeartbeat(): void {
    newMessages.push({ type: 'heartbeat', version });
    publishMessages();
    scheduler.startTimer(HEARTBEAT_INTERVAL_MS, publishHeartbeat);
  }

  scheduler.startTimer(HEARTBEAT_INTERVAL_MS, publishHeartbeat);
  const close = parent.transport.openSocket({
    onMessage: receiveMessage,
    onFailure: () => console.error(`The socket of household ${parent.householdId} failed`),
  });
  return { subscribers, getVersion: () => version, getState: () => state, publishMessages, close };
}
