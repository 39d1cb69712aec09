// Allergy data does not merge by timestamp. Adding a restriction always applies; lifting one must
// name the entry that the parent saw, so a stale device cannot lift one that it did not know of.
import * as v from 'valibot';
import { MAX_ALLERGEN_ANSWERS_PER_SNACK, MAX_ALLERGENS_PER_CHILD } from '../limits';
import { Allergen } from '../records/allergen';
import { ChosenSnack } from '../records/box';
import { CalendarDate } from '../records/calendar-date';
import { findActiveRecord } from '../records/household-state';
import { Id } from '../records/primitives';
import { findByAllergen } from '../rules/allergies';
import { isSameFood } from '../rules/contents';
import { acceptWithAllergyWarnings } from './allergy-warnings';
import {
  acceptCommand,
  ignoreCommand,
  rejectCommand,
  type CommandContext,
  type Decision,
} from './decision';

const MAX_JOINED_IDS = 10;

/**
 * Returns the id of a restriction that `commandId` adds or repeats. It includes the earlier ids, so
 * that a stale device which undoes its own addition does not also undo another device's.
 */
function getRestrictionId(previous: { id: string } | undefined, commandId: string): string {
  const previousIds = previous?.id.split(',') ?? [];
  return [...previousIds, commandId].slice(-MAX_JOINED_IDS).join(',');
}

export const AddAllergy = v.object({
  type: v.literal('addAllergy'),
  childId: Id,
  allergen: Allergen,
  today: CalendarDate,
});

export function addAllergy(
  { childId, allergen, today }: v.InferOutput<typeof AddAllergy>,
  context: CommandContext,
): Decision {
  const { state, commandId } = context;
  const child = findActiveRecord(state.children, childId);
  if (!child) return rejectCommand('child-not-found');

  const previous = findByAllergen(child.allergies, allergen);
  const otherAllergies = child.allergies.filter((allergy) => allergy !== previous);
  if (otherAllergies.length >= MAX_ALLERGENS_PER_CHILD) {
    return rejectCommand('allergen-limit-reached');
  }

  const allergies = [...otherAllergies, { id: getRestrictionId(previous, commandId), allergen }];
  return acceptWithAllergyWarnings(context, { children: [{ ...child, allergies }] }, today);
}

export const RemoveAllergy = v.object({
  type: v.literal('removeAllergy'),
  childId: Id,
  allergen: Allergen,
  /** The allergy that the parent saw. */
  allergyId: v.string(),
});

export function removeAllergy(
  { childId, allergen, allergyId }: v.InferOutput<typeof RemoveAllergy>,
  { state }: CommandContext,
): Decision {
  const child = findActiveRecord(state.children, childId);
  if (!child) return rejectCommand('child-not-found');

  const current = findByAllergen(child.allergies, allergen);
  if (!current) return ignoreCommand();
  if (current.id !== allergyId) return rejectCommand('allergen-changed');

  const allergies = child.allergies.filter((allergy) => allergy !== current);
  return acceptCommand({ children: [{ ...child, allergies }] });
}

export const AnswerAllergen = v.object({
  type: v.literal('answerAllergen'),
  /** The snack as the parent saw it. */
  snack: ChosenSnack,
  allergen: Allergen,
  contains: v.boolean(),
  /** The answer that the parent saw, if there was one. */
  previousAnswerId: v.nullable(v.string()),
  today: CalendarDate,
});

export function answerAllergen(
  command: v.InferOutput<typeof AnswerAllergen>,
  context: CommandContext,
): Decision {
  const { state, commandId } = context;
  const { allergen, contains } = command;
  // A deleted snack takes answers too, because it may be in a confirmed box.
  const snack = state.snacks.get(command.snack.id);
  if (!snack) return rejectCommand('snack-not-found');

  const previous = findByAllergen(snack.allergenAnswers, allergen);
  const overrulesUnseenAnswer = previous?.contains && previous.id !== command.previousAnswerId;
  if (!contains && (overrulesUnseenAnswer || !isSameFood(snack, command.snack))) {
    return rejectCommand('allergen-changed');
  }

  const otherAnswers = snack.allergenAnswers.filter((answer) => answer !== previous);
  if (otherAnswers.length >= MAX_ALLERGEN_ANSWERS_PER_SNACK) {
    return rejectCommand('allergen-limit-reached');
  }

  const id = contains && previous?.contains ? getRestrictionId(previous, commandId) : commandId;
  const allergenAnswers = [...otherAnswers, { id, allergen, contains, expired: false }];
  return acceptWithAllergyWarnings(
    context,
    { snacks: [{ ...snack, allergenAnswers }] },
    command.today,
  );
}
