import * as v from 'valibot';
import { MAX_SNACKS } from '../limits';
import { CalendarDate } from '../records/calendar-date';
import { countActiveRecords, findActiveRecord } from '../records/household-state';
import { Id } from '../records/primitives';
import { SnackFields, type Snack } from '../records/snack';
import { isSameFood } from '../rules/contents';
import { mergeFields } from '../rules/field-merge';
import { acceptWithAllergyWarnings } from './allergy-warnings';
import {
  acceptCommand,
  ignoreCommand,
  rejectCommand,
  type CommandContext,
  type Decision,
} from './decision';

export const AddSnack = v.object({
  type: v.literal('addSnack'),
  snackId: Id,
  fields: SnackFields,
});

export function addSnack(
  { snackId, fields }: v.InferOutput<typeof AddSnack>,
  { state, timestamp }: CommandContext,
): Decision {
  if (state.snacks.has(snackId)) return ignoreCommand();
  if (countActiveRecords(state.snacks) >= MAX_SNACKS) return rejectCommand('snack-limit-reached');
  const snack: Snack = {
    id: snackId,
    ...fields,
    runningLow: false,
    allergenAnswers: [],
    deleted: false,
    createdAt: timestamp,
    editedAt: {},
  };
  return acceptCommand({ snacks: [snack] });
}

export const EditSnack = v.object({
  type: v.literal('editSnack'),
  snackId: Id,
  fields: v.partial(v.omit(SnackFields, ['available'])),
  today: CalendarDate,
});

export function editSnack(
  { snackId, fields, today }: v.InferOutput<typeof EditSnack>,
  context: CommandContext,
): Decision {
  const { state, timestamp } = context;
  const snack = findActiveRecord(state.snacks, snackId);
  if (!snack) return rejectCommand('snack-not-found');
  const edited = mergeFields(snack, fields, timestamp);
  if (isSameFood(edited, snack)) return acceptCommand({ snacks: [edited] });

  const allergenAnswers = snack.allergenAnswers.map((answer) => ({ ...answer, expired: true }));
  return acceptWithAllergyWarnings(context, { snacks: [{ ...edited, allergenAnswers }] }, today);
}

const Stock = v.picklist(['full', 'low', 'out']);
export type Stock = v.InferOutput<typeof Stock>;

export const MarkStock = v.object({
  type: v.literal('markStock'),
  snackId: Id,
  stock: Stock,
});

export function markStock(
  { snackId, stock }: v.InferOutput<typeof MarkStock>,
  { state, timestamp }: CommandContext,
): Decision {
  const snack = findActiveRecord(state.snacks, snackId);
  if (!snack) return rejectCommand('snack-not-found');
  const fields = { available: stock !== 'out', runningLow: stock === 'low' };
  return acceptCommand({ snacks: [mergeFields(snack, fields, timestamp)] });
}

export const DeleteSnack = v.object({ type: v.literal('deleteSnack'), snackId: Id });

export function deleteSnack(
  { snackId }: v.InferOutput<typeof DeleteSnack>,
  { state }: CommandContext,
): Decision {
  const snack = findActiveRecord(state.snacks, snackId);
  if (!snack) return ignoreCommand();
  return acceptCommand({ snacks: [{ ...snack, deleted: true }] });
}
