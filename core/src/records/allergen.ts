import * as v from 'valibot';
import { MAX_ALLERGEN_NAME_LENGTH } from '../limits';
import { createNameSchema } from './name';

/** The 14 allergens that food labels in the EU must declare. */
export const STANDARD_ALLERGENS = [
  'gluten',
  'milk',
  'eggs',
  'peanuts',
  'nuts',
  'soybeans',
  'sesame',
  'fish',
  'crustaceans',
  'molluscs',
  'celery',
  'mustard',
  'lupin',
  'sulphites',
] as const;
export type StandardAllergenKey = (typeof STANDARD_ALLERGENS)[number];

export const AllergenName = createNameSchema(MAX_ALLERGEN_NAME_LENGTH);

/** A custom allergen has no id, so two devices that add the same name mean the same allergen. */
export const Allergen = v.variant('kind', [
  v.object({ kind: v.literal('standard'), key: v.picklist(STANDARD_ALLERGENS) }),
  v.object({ kind: v.literal('custom'), name: AllergenName }),
]);
export type Allergen = v.InferOutput<typeof Allergen>;

export const Allergy = v.object({
  /** The joined ids of the commands that added it. A removal must name it. */
  id: v.string(),
  allergen: Allergen,
});
export type Allergy = v.InferOutput<typeof Allergy>;

/** A parent's answer to whether a snack contains an allergen. */
export const AllergenAnswer = v.object({
  /** The joined ids of the commands that gave it. It must be named to overrule a `contains`. */
  id: v.string(),
  allergen: Allergen,
  /** Includes "may contain". */
  contains: v.boolean(),
  /** True once the snack's name or picture has changed. The snack then counts as unchecked. */
  expired: v.boolean(),
});
export type AllergenAnswer = v.InferOutput<typeof AllergenAnswer>;
