import { randomUUID } from 'node:crypto';
import { parseJson } from '@snackbox/core/json';
import { sql, type RawBuilder } from 'kysely';
import * as v from 'valibot';
import type { Database } from '../database/database';
import { openListener, type Listener, type ListenerDependencies } from '../database/listener';

const CHANNEL = 'server_events';

/** Exclusive, and fixed by PostgreSQL. */
const PAYLOAD_BYTE_LIMIT = 8000;

const ServerEvent = v.variant('type', [
  v.object({
    type: v.literal('household-changed'),
    householdId: v.string(),
    version: v.number(),
    /** Other processes do not receive a delta that exceeds `PAYLOAD_BYTE_LIMIT`. */
    delta: v.optional(v.unknown()),
  }),
  v.object({ type: v.literal('session-revoked'), sessionId: v.string() }),
  v.object({ type: v.literal('texts-queued') }),
  /** Local: events from other processes are lost until `isListening` is true again. */
  v.object({ type: v.literal('listener-disconnected') }),
]);
export type ServerEvent = v.InferOutput<typeof ServerEvent>;

/** Carries events to all server processes that share the database. */
export interface EventBus extends Listener {
  /** Returns the payload of `event`, for `buildNotifyStatement`. */
  readonly serializeEvent: (event: ServerEvent) => string;
  /** The other processes receive `events` when `transaction` commits. */
  readonly notifyOtherProcesses: (
    transaction: Database,
    events: readonly ServerEvent[],
  ) => Promise<void>;
  /** Delivers committed `events` in this process, without a round trip to the database. */
  readonly emitLocally: (events: readonly ServerEvent[]) => void;
  readonly subscribe: (handleEvent: (event: ServerEvent) => void) => void;
}

/** Returns the statement that sends `payloads` to the other processes when it commits. */
export function buildNotifyStatement(payloads: RawBuilder<string[]>): RawBuilder<unknown> {
  return sql`select count(pg_notify(${CHANNEL}, payload)) from unnest(${payloads}::text[]) as payload`;
}

export async function openEventBus(dependencies: ListenerDependencies): Promise<EventBus> {
  // Prefixes each payload, so that a process can skip its own notifications without parsing them.
  const originId = randomUUID();
  const subscribers: ((event: ServerEvent) => void)[] = [];

  function serializeEvent(event: ServerEvent): string {
    const payload = originId + JSON.stringify(event);
    if (Buffer.byteLength(payload) < PAYLOAD_BYTE_LIMIT) return payload;
    return originId + JSON.stringify({ ...event, delta: undefined });
  }

  async function notifyOtherProcesses(
    transaction: Database,
    events: readonly ServerEvent[],
  ): Promise<void> {
    if (events.length === 0) return;
    await buildNotifyStatement(sql.val(events.map(serializeEvent))).execute(transaction);
  }

  function emitLocally(events: readonly ServerEvent[]): void {
    for (const event of events) {
      for (const handleEvent of subscribers) handleEvent(event);
    }
  }

  const listener = await openListener(dependencies, {
    channel: CHANNEL,
    onNotification: (payload = '') => {
      if (payload.startsWith(originId)) return;
      const event = parseJson(ServerEvent, payload.slice(originId.length));
      if (event) emitLocally([event]);
    },
    onDisconnect: () => emitLocally([{ type: 'listener-disconnected' }]),
  });

  return {
    ...listener,
    serializeEvent,
    notifyOtherProcesses,
    emitLocally,
    subscribe: (handleEvent) => subscribers.push(handleEvent),
  };
}
