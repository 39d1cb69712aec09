import * as v from 'valibot';
import { Id, Timestamp } from './primitives';

/** How far the parents are with packing a box's confirmation. */
export const Packing = v.object({
  ticks: v.array(v.object({ snackId: Id, ticked: v.boolean(), editedAt: Timestamp })),
  packed: v.boolean(),
  /** The timestamp of the latest Packed or Unlock. */
  editedAt: Timestamp,
  /** True if what a parent packed is not the latest confirmation, until that one is packed. */
  outdated: v.boolean(),
});
export type Packing = v.InferOutput<typeof Packing>;

export const NOT_PACKED: Packing = { ticks: [], packed: false, editedAt: 0, outdated: false };
