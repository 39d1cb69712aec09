import * as v from 'valibot';
import { HouseholdFields } from '../records/household';
import { Schedule } from '../records/schedule';
import { mergeFields } from '../rules/field-merge';
import { acceptCommand, rejectCommand, type CommandContext, type Decision } from './decision';

export const EditHousehold = v.object({
  type: v.literal('editHousehold'),
  fields: v.partial(v.object({ ...HouseholdFields.entries, ...Schedule.entries })),
});

export function editHousehold(
  { fields }: v.InferOutput<typeof EditHousehold>,
  { state, timestamp }: CommandContext,
): Decision {
  if (!state.household) return rejectCommand('household-not-found');
  return acceptCommand({ household: mergeFields(state.household, fields, timestamp) });
}
