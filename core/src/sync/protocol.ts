import * as v from 'valibot';
import { RejectionCode } from '../commands/decision';
import { MAX_SYNC_COMMANDS } from '../limits';
import { CalendarDate } from '../records/calendar-date';
import { Changes } from '../records/changes';
import { Count, Id, Timestamp } from '../records/primitives';

export const PROTOCOL_VERSION = 1;

export const LIVE_SOCKET_PATH = '/live';
export const HEARTBEAT_INTERVAL_MS = 20_000;

export const SyncRequest = v.object({
  protocol: v.literal(PROTOCOL_VERSION),
  /** The household that the commands were made in. They must never apply to another. */
  householdId: Id,
  /** The version that the device has, or null to request a snapshot. */
  version: v.nullable(Count),
  /** The device's date, which bounds the boxes in a snapshot. */
  today: CalendarDate,
  // Only `id` is validated here, so that a malformed command fails alone and not its request.
  commands: v.pipe(v.array(v.looseObject({ id: Id })), v.maxLength(MAX_SYNC_COMMANDS)),
});
export type SyncRequest = v.InferOutput<typeof SyncRequest>;

export const CommandOutcome = v.object({
  commandId: Id,
  /** Null when the command was accepted. */
  rejection: v.nullable(RejectionCode),
});
export type CommandOutcome = v.InferOutput<typeof CommandOutcome>;

const updateEntries = {
  version: Count,
  /** The server's clock. Never less than a timestamp stored in the household's records. */
  serverTime: Timestamp,
  changes: Changes,
  outcomes: v.array(CommandOutcome),
};

/** The whole working set, which replaces the device's copy. */
const Snapshot = v.object({ type: v.literal('snapshot'), ...updateEntries });

/** Everything that changed after `baseVersion`, up to and including `version`. */
export const Delta = v.object({ type: v.literal('delta'), baseVersion: Count, ...updateEntries });
export type Delta = v.InferOutput<typeof Delta>;

export const SyncUpdate = v.variant('type', [Snapshot, Delta]);
export type SyncUpdate = v.InferOutput<typeof SyncUpdate>;

/** A device's only socket message. The token is not in the URL, where proxies would log it. */
export const SocketHandshake = v.object({
  protocol: v.literal(PROTOCOL_VERSION),
  token: v.string(),
  householdId: Id,
});
export type SocketHandshake = v.InferOutput<typeof SocketHandshake>;

/** Sent in reply to the handshake, then every `HEARTBEAT_INTERVAL_MS`. */
const Heartbeat = v.object({ type: v.literal('heartbeat'), version: Count });

export const SocketMessage = v.variant('type', [Delta, Heartbeat]);
export type SocketMessage = v.InferOutput<typeof SocketMessage>;
