import * as v from 'valibot';
import { CalendarDate } from './calendar-date';
import { BoxDelivery } from './delivery';
import { NOT_PACKED, Packing } from './packing';
import { Count, Id, Timestamp } from './primitives';
import { Snack } from './snack';

export const SLOT_COUNT = 9;

/** The snack id in each slot, or null where the slot is empty. */
export const Slots = v.pipe(v.array(v.nullable(Id)), v.length(SLOT_COUNT), v.readonly());
export type Slots = v.InferOutput<typeof Slots>;

export const EMPTY_SLOTS: Slots = Array.from({ length: SLOT_COUNT }, () => null);

/** A copy of a snack as the child saw it, which later edits to the snack do not change. */
export const ChosenSnack = v.pick(Snack, ['id', 'name', 'picture']);
export type ChosenSnack = v.InferOutput<typeof ChosenSnack>;

export const ChosenSlots = v.pipe(
  v.array(v.nullable(ChosenSnack)),
  v.length(SLOT_COUNT),
  v.readonly(),
);
export type ChosenSlots = v.InferOutput<typeof ChosenSlots>;

export const Confirmation = v.object({
  /** The id of the `confirmBox` command. */
  id: Id,
  slots: ChosenSlots,
  confirmedAt: Timestamp,
});
export type Confirmation = v.InferOutput<typeof Confirmation>;

export const ConfirmationConflict = v.picklist([
  'confirmation-outdated',
  'daily-limit-reached',
  'box-packed',
]);
export type ConfirmationConflict = v.InferOutput<typeof ConfirmationConflict>;

/** Identifies a box: a child has at most one per date. */
export const BoxKey = v.object({ childId: Id, date: CalendarDate });
export type BoxKey = v.InferOutput<typeof BoxKey>;

/** Names the confirmation that a parent saw, so that their command cannot affect a newer one. */
export const ConfirmationKey = v.object({ ...BoxKey.entries, confirmationId: Id });
export type ConfirmationKey = v.InferOutput<typeof ConfirmationKey>;

/** Names the contents that a parent saw. Several confirmations can have the same contents. */
export const PackingKey = v.object({ ...BoxKey.entries, foodsKey: v.string() });
export type PackingKey = v.InferOutput<typeof PackingKey>;

export const Box = v.object({
  id: v.string(),
  ...BoxKey.entries,
  draftSlots: Slots,
  draftEditedAt: Timestamp,
  /** The latest confirmation. It is kept while the box is unlocked. */
  confirmation: v.nullable(Confirmation),
  confirmCount: Count,
  /** True from a parent's Unlock until the next confirmation. */
  unlocked: v.boolean(),
  /** Why a confirmation that arrived after `confirmation` was rejected. */
  conflict: v.nullable(ConfirmationConflict),
  /** The latest attempt of each kind for each recipient. */
  deliveries: v.array(BoxDelivery),
  packing: Packing,
});
export type Box = v.InferOutput<typeof Box>;

export function getBoxId({ childId, date }: BoxKey): string {
  return `${childId}_${date}`;
}

/** The inverse of `getBoxId`. */
export const BoxKeyFromId = v.pipe(
  v.string(),
  v.transform((boxId) => boxId.split('_')),
  v.strictTuple([Id, CalendarDate]),
  v.transform(([childId, date]): BoxKey => ({ childId, date })),
);

export function createEmptyBox({ childId, date }: BoxKey): Box {
  return {
    id: getBoxId({ childId, date }),
    childId,
    date,
    draftSlots: EMPTY_SLOTS,
    draftEditedAt: 0,
    confirmation: null,
    confirmCount: 0,
    unlocked: false,
    conflict: null,
    deliveries: [],
    packing: NOT_PACKED,
  };
}
