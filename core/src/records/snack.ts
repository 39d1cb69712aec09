import * as v from 'valibot';
import { MAX_NOTE_LENGTH, MAX_SNACK_NAME_LENGTH } from '../limits';
import { AllergenAnswer } from './allergen';
import { ChildSelection } from './child-selection';
import { createLineSchema, createNameSchema } from './name';
import { FieldTimestamps, Id, Timestamp } from './primitives';

/** In palette order. */
export const CATEGORIES = [
  'fruit',
  'vegetable',
  'sandwich',
  'dairy',
  'grain',
  'treat',
  'drink',
  'other',
] as const;
export type Category = (typeof CATEGORIES)[number];

/** The SHA-256 of a photo's JPEG bytes, in lower-case hex. */
export const PhotoHash = v.pipe(v.string(), v.regex(/^[0-9a-f]{64}$/));

// Not a picklist: an app must be able to parse the key of a food added in a later release.
// The excluded values would find `Object.prototype` members in a lookup table.
const IconKey = v.pipe(
  v.string(),
  v.regex(/^[a-z_]{1,40}$/),
  v.notValues(['constructor', '__proto__']),
);

export const Picture = v.variant('kind', [
  v.object({ kind: v.literal('icon'), iconKey: IconKey }),
  v.object({ kind: v.literal('photo'), hash: PhotoHash }),
]);
export type Picture = v.InferOutput<typeof Picture>;

export const SnackFields = v.object({
  name: createNameSchema(MAX_SNACK_NAME_LENGTH),
  picture: Picture,
  category: v.picklist(CATEGORIES),
  available: v.boolean(),
  offeredTo: ChildSelection,
  /** For whoever packs the box. */
  note: createLineSchema(MAX_NOTE_LENGTH),
});
export type SnackFields = v.InferOutput<typeof SnackFields>;

export const Snack = v.object({
  id: Id,
  ...SnackFields.entries,
  runningLow: v.boolean(),
  allergenAnswers: v.array(AllergenAnswer),
  /** Soft deletion: a confirmation that was queued offline may still contain the snack. */
  deleted: v.boolean(),
  createdAt: Timestamp,
  editedAt: FieldTimestamps,
});
export type Snack = v.InferOutput<typeof Snack>;

/** Returns a key that is equal for equal pictures. */
export function getPictureKey(picture: Picture): string {
  return picture.kind === 'icon' ? picture.iconKey : picture.hash;
}
