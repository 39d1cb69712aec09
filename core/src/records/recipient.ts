import * as v from 'valibot';
import { MAX_RECIPIENT_LABEL_LENGTH } from '../limits';
import { Delivery } from './delivery';
import { createNameSchema } from './name';
import { Count, FieldTimestamps, Id, Timestamp } from './primitives';

// Shape only: the full rule in rules/phone-number.ts would add 70 KB to the app's first load.
const E164Number = v.pipe(v.string(), v.regex(/^\+[1-9]\d{6,14}$/));

export const RecipientFields = v.object({
  label: createNameSchema(MAX_RECIPIENT_LABEL_LENGTH),
  phone: E164Number,
  enabled: v.boolean(),
});
export type RecipientFields = v.InferOutput<typeof RecipientFields>;

export const Recipient = v.object({
  id: Id,
  ...RecipientFields.entries,
  /** Increases when `phone` changes, so a text to the previous number does not count as received. */
  phoneRevision: Count,
  testDelivery: v.nullable(Delivery),
  createdAt: Timestamp,
  editedAt: FieldTimestamps,
});
export type Recipient = v.InferOutput<typeof Recipient>;
