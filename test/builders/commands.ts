import type { Command, CommandEnvelope } from '@snackbox/core/commands/command';
import type { Allergen } from '@snackbox/core/records/allergen';
import type { BoxKey } from '@snackbox/core/records/box';
import type { Snack } from '@snackbox/core/records/snack';
import { findByAllergen } from '@snackbox/core/rules/allergies';
import * as seeding from '@snackbox/dev/runner/seeding';
import { buildId, buildSlots, MIA_BOX_KEY, PEANUTS, TODAY } from './records';

export function buildEditDraft(snacks: readonly Snack[], boxKey: BoxKey = MIA_BOX_KEY): Command {
  return { type: 'editDraft', ...boxKey, slots: buildSlots(snacks) };
}

export function buildConfirmBox(snacks: readonly Snack[], boxKey: BoxKey = MIA_BOX_KEY): Command {
  const chosenSnacks = snacks.map(({ id, name, picture }) => ({ id, name, picture }));
  return seeding.buildConfirmBox(chosenSnacks, boxKey);
}

export function buildMarkUnavailable(snack: Snack): Command {
  return { type: 'markStock', snackId: snack.id, stock: 'out' };
}

export function buildRenameSnack(snack: Snack, name: string): Command {
  return { type: 'editSnack', snackId: snack.id, fields: { name }, today: TODAY };
}

export function buildAddAllergy(childId: string, allergen: Allergen = PEANUTS): Command {
  return { type: 'addAllergy', childId, allergen, today: TODAY };
}

/** Answers for `snack` as given, so an outdated record stands for a stale device. */
export function buildAnswerAllergen(
  snack: Snack,
  answer: 'contains' | 'free',
  allergen: Allergen = PEANUTS,
): Command {
  const { id, name, picture } = snack;
  return {
    type: 'answerAllergen',
    snack: { id, name, picture },
    allergen,
    contains: answer === 'contains',
    previousAnswerId: findByAllergen(snack.allergenAnswers, allergen)?.id ?? null,
    today: TODAY,
  };
}

/** Gives each command the id and the timestamp of its index. */
export function buildQueue(commands: readonly Command[]): CommandEnvelope[] {
  return commands.map((command, index) => ({ id: buildId(index), timestamp: index, command }));
}
