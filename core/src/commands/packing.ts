import * as v from 'valibot';
import { ConfirmationKey, PackingKey, type Box } from '../records/box';
import { getBox } from '../records/household-state';
import { Id } from '../records/primitives';
import { getBoxFoodsKey, getSlotIds } from '../rules/contents';
import {
  acceptCommand,
  ignoreCommand,
  rejectCommand,
  type CommandContext,
  type Decision,
} from './decision';

function wasPackedAfter({ packing }: Box, timestamp: number): boolean {
  return packing.packed && timestamp < packing.editedAt;
}

export const TickSnack = v.object({
  type: v.literal('tickSnack'),
  ...PackingKey.entries,
  snackId: Id,
  ticked: v.boolean(),
});

export function tickSnack(
  command: v.InferOutput<typeof TickSnack>,
  { state, timestamp }: CommandContext,
): Decision {
  const { snackId, ticked } = command;
  const box = getBox(state.boxes, command);
  const slots = box.confirmation?.slots ?? [];
  if (getBoxFoodsKey(slots) !== command.foodsKey) return rejectCommand('box-changed');
  if (!getSlotIds(slots).includes(snackId)) return rejectCommand('box-changed');

  const previous = box.packing.ticks.find((tick) => tick.snackId === snackId);
  if (previous && timestamp < previous.editedAt) return ignoreCommand();

  const otherTicks = box.packing.ticks.filter((tick) => tick !== previous);
  const ticks = [...otherTicks, { snackId, ticked, editedAt: timestamp }];
  return acceptCommand({ boxes: [{ ...box, packing: { ...box.packing, ticks } }] });
}

export const MarkPacked = v.object({ type: v.literal('markPacked'), ...PackingKey.entries });

export function markPacked(
  command: v.InferOutput<typeof MarkPacked>,
  { state, timestamp }: CommandContext,
): Decision {
  const box = getBox(state.boxes, command);
  if (!box.confirmation) return rejectCommand('box-changed');
  if (wasPackedAfter(box, timestamp)) return ignoreCommand();
  if (getBoxFoodsKey(box.confirmation.slots) !== command.foodsKey) {
    return rejectCommand('box-changed', {
      boxes: [{ ...box, packing: { ...box.packing, outdated: true } }],
    });
  }
  if (timestamp < box.packing.editedAt) return ignoreCommand();

  const packedBox: Box = {
    ...box,
    unlocked: false,
    draftSlots: getSlotIds(box.confirmation.slots),
    packing: { ...box.packing, packed: true, outdated: false, editedAt: timestamp },
  };
  return acceptCommand({ boxes: [packedBox] });
}

export const UnlockBox = v.object({ type: v.literal('unlockBox'), ...ConfirmationKey.entries });

export function unlockBox(
  command: v.InferOutput<typeof UnlockBox>,
  { state, timestamp }: CommandContext,
): Decision {
  const box = getBox(state.boxes, command);
  if (box.confirmation?.id !== command.confirmationId || wasPackedAfter(box, timestamp)) {
    return rejectCommand('box-changed');
  }
  const editedAt = Math.max(box.packing.editedAt, timestamp);
  const packing = { ...box.packing, packed: false, editedAt };
  // A second parent's Unlock must not discard the changes that the child has begun.
  if (box.unlocked) return acceptCommand({ boxes: [{ ...box, packing }] });

  const unlockedBox: Box = {
    ...box,
    unlocked: true,
    confirmCount: 0,
    conflict: null,
    draftEditedAt: Math.max(box.draftEditedAt, timestamp),
    packing,
  };
  return acceptCommand({ boxes: [unlockedBox] });
}
