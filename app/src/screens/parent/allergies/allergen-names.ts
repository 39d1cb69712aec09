import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Allergen, StandardAllergenKey } from '@snackbox/core/records/allergen';

const STANDARD_ALLERGEN_NAMES: Record<StandardAllergenKey, MessageDescriptor> = {
  gluten: msg`Gluten`,
  milk: msg`Milk`,
  eggs: msg`Eggs`,
  peanuts: msg`Peanuts`,
  nuts: msg`Tree nuts`,
  soybeans: msg`Soya`,
  sesame: msg`Sesame`,
  fish: msg`Fish`,
  crustaceans: msg`Crustaceans`,
  molluscs: msg`Molluscs`,
  celery: msg`Celery`,
  mustard: msg`Mustard`,
  lupin: msg`Lupin`,
  sulphites: msg`Sulphites`,
};

/** The returned function names one allergen, or several separated by commas. */
export function useAllergenNames(): (...allergens: readonly Allergen[]) => string {
  const { t } = useLingui();
  return (...allergens) =>
    allergens
      .map((allergen) =>
        allergen.kind === 'custom' ? allergen.name : t(STANDARD_ALLERGEN_NAMES[allergen.key]),
      )
      .join(', ');
}
