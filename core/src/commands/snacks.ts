import * as v from 'valibot';
import { MAX_SNACKS } from '../limits';
import { countActiveRecords, findActiveRecord } from '../records/household-state';
import { Id } from '../records/primitives';
import { SnackFields, type Snack } from '../records/snack';
import { mergeFields } from '../rules/field-merge';
import {
  acceptCommand,
  ignoreCommand,
  rejectCommand,
  type CommandContext,
  type Decision,
} from './decision';

function updateSnack(
  snackId: string,
  fields: Partial<SnackFields>,
  { state, timestamp }: CommandContext,
): Decision {
  const snack = findActiveRecord(state.snacks, snackId);
  if (!snack) return rejectCommand('snack-not-found');
  return acceptCommand({ snacks: [mergeFields(snack, fields, timestamp)] });
}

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
});

export function editSnack(
  { snackId, fields }: v.InferOutput<typeof EditSnack>,
  context: CommandContext,
): Decision {
  return updateSnack(snackId, fields, context);
}

export const MarkStock = v.object({
  type: v.literal('markStock'),
  snackId: Id,
  available: v.boolean(),
});

export function markStock(
  { snackId, available }: v.InferOutput<typeof MarkStock>,
  context: CommandContext,
): Decision {
  return updateSnack(snackId, { available }, context);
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
