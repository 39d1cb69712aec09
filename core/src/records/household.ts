import * as v from 'valibot';
import { MAX_HOUSEHOLD_NAME_LENGTH } from '../limits';
import { Language } from './language';
import { createNameSchema } from './name';
import { FieldTimestamps, Id, Timestamp } from './primitives';
import { Schedule } from './schedule';

export const HouseholdFields = v.object({
  name: createNameSchema(MAX_HOUSEHOLD_NAME_LENGTH),
  /** The language of the household's texts. Each device has its own display language. */
  language: Language,
});

export const Household = v.object({
  id: Id,
  ...HouseholdFields.entries,
  ...Schedule.entries,
  createdAt: Timestamp,
  editedAt: FieldTimestamps,
});
export type Household = v.InferOutput<typeof Household>;
