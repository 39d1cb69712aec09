import type { Allergen } from '../records/allergen';
import type { Box, ChosenSlots, ChosenSnack } from '../records/box';
import type { Child } from '../records/child';
import type { HouseholdState, Table } from '../records/household-state';
import type { Snack } from '../records/snack';
import { getFoodKey, isSameFood } from './contents';
import { getSearchKey } from './search';

export type AllergenRisk = 'contains' | 'unchecked';

export interface AllergyWarning {
  readonly snack: ChosenSnack;
  readonly risk: AllergenRisk;
}

/** Custom allergens that differ only in case, accents or spacing have the same key. */
export function getAllergenKey(allergen: Allergen): string {
  return allergen.kind === 'standard' ? allergen.key : `custom:${getSearchKey(allergen.name)}`;
}

/** Finds the allergy or answer that concerns `allergen`. */
export function findByAllergen<Entry extends { allergen: Allergen }>(
  entries: readonly Entry[],
  allergen: Allergen,
): Entry | undefined {
  const allergenKey = getAllergenKey(allergen);
  return entries.find((entry) => getAllergenKey(entry.allergen) === allergenKey);
}

/** Returns each allergen of any of `children` once. */
export function listAllergens(children: readonly Child[]): Allergen[] {
  const allergens = children.flatMap((child) => child.allergies).map(({ allergen }) => allergen);
  return [...new Map(allergens.map((allergen) => [getAllergenKey(allergen), allergen])).values()];
}

/** Returns null only if a parent has answered that `snack`, as it is now, is free of `allergen`. */
export function getAllergenRisk(snack: Snack, allergen: Allergen): AllergenRisk | null {
  const answer = findByAllergen(snack.allergenAnswers, allergen);
  if (!answer || answer.expired) return 'unchecked';
  return answer.contains ? 'contains' : null;
}

export function isUnchecked(snack: Snack, allergens: readonly Allergen[]): boolean {
  return allergens.some((allergen) => getAllergenRisk(snack, allergen) === 'unchecked');
}

/** Returns the worst risk of `snack` over all of the child's allergies. */
export function getWorstRiskForChild(snack: Snack, child: Child): AllergenRisk | null {
  const risks = child.allergies.map(({ allergen }) => getAllergenRisk(snack, allergen));
  if (risks.includes('contains')) return 'contains';
  return risks.includes('unchecked') ? 'unchecked' : null;
}

function getChosenSnackRisk(
  chosen: ChosenSnack,
  snacks: Table<Snack>,
  child: Child,
): AllergenRisk | null {
  if (child.allergies.length === 0) return null;
  const snack = snacks.get(chosen.id);
  if (!snack) return 'unchecked';
  if (isSameFood(snack, chosen)) return getWorstRiskForChild(snack, child);

  // The box holds the food from before a rename: no later answer clears it, and a `contains` that
  // the rename expired still describes it.
  const containsAllergen = child.allergies.some(
    ({ allergen }) => findByAllergen(snack.allergenAnswers, allergen)?.contains,
  );
  return containsAllergen ? 'contains' : 'unchecked';
}

/** Returns the foods of a box that the child's allergies rule out. */
export function listAllergyWarnings(
  slots: ChosenSlots,
  snacks: Table<Snack>,
  child: Child,
): AllergyWarning[] {
  // Not by snack id, because after a swap two slots can hold one snack under different names.
  const warningsByFoodKey = new Map<string, AllergyWarning>();
  for (const snack of slots) {
    const risk = snack && getChosenSnackRisk(snack, snacks, child);
    if (risk) warningsByFoodKey.set(getFoodKey(snack), { snack, risk });
  }
  return [...warningsByFoodKey.values()];
}

/** Returns the warnings for the box's latest confirmation. */
export function listBoxWarnings(
  state: HouseholdState,
  { childId, confirmation }: Box,
): AllergyWarning[] {
  const child = state.children.get(childId);
  return child && confirmation ? listAllergyWarnings(confirmation.slots, state.snacks, child) : [];
}
