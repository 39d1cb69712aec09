import type { WebSocket } from '@fastify/websocket';
import { HEARTBEAT_INTERVAL_MS, type SocketMessage } from '@snackbox/core/sync/protocol';
import { isMemberOf } from '../accounts/authenticator';
import { startJob } from '../scheduling/job';
import type { Services } from '../services';
import type { ServerEvent } from './event-bus';

/** A device that reads more slowly than its household writes is dropped, and then resnapshots. */
const MAX_BUFFERED_BYTES = 1024 * 1024;

interface Subscriber {
  readonly socket: WebSocket;
  readonly sessionId: string;
  readonly householdId: string;
  isAuthorized: boolean;
  isPongOutstanding: boolean;
}

/** Sends each household's changes and heartbeats to its sockets on this process. */
interface SocketHub {
  /** Closes `socket` unless the session belongs to a member of the household. */
  readonly subscribeSocket: (
    socket: WebSocket,
    sessionId: string,
    householdId: string,
  ) => Promise<void>;
  readonly stop: () => Promise<void>;
}

function serializeHeartbeat(version: number): string {
  return JSON.stringify({ type: 'heartbeat', version } satisfies SocketMessage);
}

function sendMessage({ socket, isAuthorized }: Subscriber, message: string): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else if (isAuthorized) socket.send(message);
}

/** Drops a socket that did not answer the previous ping. */
function pingSubscriber(subscriber: Subscriber): void {
  if (subscriber.isPongOutstanding) subscriber.socket.terminate();
  else subscriber.socket.ping();
  subscriber.isPongOutstanding = true;
}

export function startSocketHub(services: Services): SocketHub {
  const { eventBus, authenticator } = services;
  const subscribersByHouseholdId = new Map<string, Set<Subscriber>>();

  function listSubscribers(): Subscriber[] {
    return [...subscribersByHouseholdId.values()].flatMap((subscribers) => [...subscribers]);
  }

  function addSubscriber(subscriber: Subscriber): void {
    const { socket, householdId } = subscriber;
    const subscribers = subscribersByHouseholdId.get(householdId) ?? new Set();
    subscribersByHouseholdId.set(householdId, subscribers.add(subscriber));
    socket.on('pong', () => {
      subscriber.isPongOutstanding = false;
    });
    socket.on('close', () => {
      subscribers.delete(subscriber);
      if (subscribers.size === 0) subscribersByHouseholdId.delete(householdId);
    });
  }

  /** Returns the household's version, or closes the socket if its session is not a member's. */
  async function authorizeSubscriber(subscriber: Subscriber): Promise<number | null> {
    const caller = await authenticator.findCaller(subscriber.sessionId);
    if (!isMemberOf(caller, subscriber.householdId)) {
      subscriber.socket.close();
      return null;
    }
    subscriber.isAuthorized = true;
    return caller.householdVersion;
  }

  async function sendHeartbeat(subscriber: Subscriber): Promise<void> {
    const version = await authorizeSubscriber(subscriber);
    if (version !== null) sendMessage(subscriber, serializeHeartbeat(version));
  }

  async function subscribeSocket(
    socket: WebSocket,
    sessionId: string,
    householdId: string,
  ): Promise<void> {
    if (socket.readyState !== socket.OPEN || !eventBus.isListening()) {
      socket.close();
      return;
    }
    // In this order, the socket misses neither a revocation nor a change after its first version.
    const subscriber = {
      socket,
      sessionId,
      householdId,
      isAuthorized: false,
      isPongOutstanding: false,
    };
    addSubscriber(subscriber);
    await authorizeSubscriber(subscriber);
    await sendHeartbeat(subscriber);
  }

  function handleEvent(event: ServerEvent): void {
    if (event.type === 'household-changed') {
      const subscribers = subscribersByHouseholdId.get(event.householdId);
      if (!subscribers) return;
      // Without the delta, a heartbeat with the new version makes each device request it.
      const message = event.delta ? JSON.stringify(event.delta) : serializeHeartbeat(event.version);
      for (const subscriber of subscribers) sendMessage(subscriber, message);
    } else if (event.type === 'session-revoked') {
      for (const { socket, sessionId } of listSubscribers()) {
        if (sessionId === event.sessionId) socket.close();
      }
    } else if (event.type === 'listener-disconnected') {
      // Devices poll until a socket is accepted again, and then request a snapshot.
      for (const { socket } of listSubscribers()) socket.close();
    }
  }

  eventBus.subscribe(handleEvent);
  const heartbeatJob = startJob(services, {
    name: 'heartbeat',
    intervalMs: HEARTBEAT_INTERVAL_MS,
    run: async () => {
      const subscribers = listSubscribers();
      subscribers.forEach(pingSubscriber);
      await Promise.all(subscribers.map(sendHeartbeat));
    },
  });
  return { subscribeSocket, stop: heartbeatJob.stop };
}
