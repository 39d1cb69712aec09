import * as v from 'valibot';
import type { CommandEnvelope } from '../commands/command';
import { RejectionCode } from '../commands/decision';
import type { HouseholdState } from '../records/household-state';
import { Count, Id, Timestamp } from '../records/primitives';

/** What a device knows of the server as of its latest update. */
export const SyncCursor = v.object({
  version: Count,
  serverTime: Timestamp,
  /** Server time minus device time. */
  clockOffsetMs: v.number(),
});
export type SyncCursor = v.InferOutput<typeof SyncCursor>;

export const INITIAL_CURSOR: SyncCursor = { version: 0, serverTime: 0, clockOffsetMs: 0 };

export const Rejection = v.object({
  /** The id of the rejected command. */
  id: Id,
  code: RejectionCode,
});
export type Rejection = v.InferOutput<typeof Rejection>;

/** Everything that a device persists for one household. */
export interface SavedState {
  readonly cursor: SyncCursor;
  /** The server's records at `cursor.version`. */
  readonly replica: HouseholdState;
  /** Commands that have no outcome yet. Their timestamps strictly increase. */
  readonly queue: readonly CommandEnvelope[];
  /** Rejections that the user has not been shown yet. */
  readonly rejections: readonly Rejection[];
}
