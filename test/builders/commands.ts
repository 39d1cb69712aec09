import type { Command, CommandEnvelope } from '@snackbox/core/commands/command';
import type { BoxKey } from '@snackbox/core/records/box';
import type { Snack } from '@snackbox/core/records/snack';
import { buildChosenSlots, buildId, buildSlots, MIA_BOX_KEY, TODAY } from './records';

export function buildEditDraft(snacks: readonly Snack[], boxKey: BoxKey = MIA_BOX_KEY): Command {
  return { type: 'editDraft', ...boxKey, slots: buildSlots(snacks) };
}

export function buildConfirmBox(snacks: readonly Snack[], boxKey: BoxKey = MIA_BOX_KEY): Command {
  return { type: 'confirmBox', ...boxKey, slots: buildChosenSlots(snacks) };
}

export function buildMarkUnavailable(snack: Snack): Command {
  return { type: 'markStock', snackId: snack.id, stock: 'out' };
}

export function buildRenameSnack(snack: Snack, name: string): Command {
  return { type: 'editSnack', snackId: snack.id, fields: { name }, today: TODAY };
}

/** Gives each command the id and the timestamp of its index. */
export function buildQueue(commands: readonly Command[]): CommandEnvelope[] {
  return commands.map((command, index) => ({ id: buildId(index), timestamp: index, command }));
}
