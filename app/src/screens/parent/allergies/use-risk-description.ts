import { useLingui } from '@lingui/react/macro';
import type { Child } from '@snackbox/core/records/child';
import type { Snack } from '@snackbox/core/records/snack';
import {
  getAllergenRisk,
  getWorstRiskForChild,
  listAllergens,
} from '@snackbox/core/rules/allergies';
import { useAllergenNames } from './allergen-names';

/** The returned function says why a child's allergies rule out a snack, if they do. */
export function useRiskDescription(): (snack: Snack, child: Child) => string | undefined {
  const { t } = useLingui();
  const getAllergenNames = useAllergenNames();
  return (snack, child) => {
    const risk = getWorstRiskForChild(snack, child);
    if (risk === null) return undefined;
    const causes = listAllergens([child]).filter(
      (allergen) => getAllergenRisk(snack, allergen) === risk,
    );
    const allergenNames = getAllergenNames(...causes);
    return risk === 'contains'
      ? t`Contains: ${allergenNames}`
      : t`Not checked for: ${allergenNames}`;
  };
}
