import { useLingui } from '@lingui/react/macro';
import { STANDARD_ALLERGENS, type Allergen, type Allergy } from '@snackbox/core/records/allergen';
import type { Child } from '@snackbox/core/records/child';
import { findByAllergen, getAllergenKey, listAllergens } from '@snackbox/core/rules/allergies';
import { useState, type ReactNode } from 'react';
import { useChildren, useSubmitCommand } from '../../../state/use-household';
import { useToday } from '../../../state/use-services';
import { ConfirmDialog } from '../../../ui/dialog';
import { Card, Columns } from '../../../ui/layout';
import { Checkbox } from '../../../ui/toggles';
import { useParentLinks } from '../parent-links';
import { useAllergenNames } from './allergen-names';
import { CustomAllergenForm } from './custom-allergen-form';

const MIN_COLUMN_WIDTH = 160;

export function AllergyChecklist({ child }: { readonly child: Child }): ReactNode {
  const { t } = useLingui();
  const { openPage } = useParentLinks();
  const submitCommand = useSubmitCommand();
  const getAllergenNames = useAllergenNames();
  const today = useToday();
  const [allergyToRemove, setAllergyToRemove] = useState<Allergy>();
  const customAllergens = listAllergens(useChildren()).filter(({ kind }) => kind === 'custom');
  const allergens = [
    ...STANDARD_ALLERGENS.map((key): Allergen => ({ kind: 'standard', key })),
    ...customAllergens,
  ];
  const { id: childId, name: childName } = child;

  async function addAllergy(allergen: Allergen): Promise<boolean> {
    const isSaved = await submitCommand({ type: 'addAllergy', childId, allergen, today });
    if (isSaved) openPage('AllergenCheck', { allergen });
    return isSaved;
  }

  async function removeAllergy({ id: allergyId, allergen }: Allergy): Promise<void> {
    await submitCommand({ type: 'removeAllergy', childId, allergen, allergyId });
    setAllergyToRemove(undefined);
  }

  function renderCheckbox(allergen: Allergen): ReactNode {
    const allergy = findByAllergen(child.allergies, allergen);
    return (
      <Checkbox
        key={getAllergenKey(allergen)}
        label={getAllergenNames(allergen)}
        value={allergy !== undefined}
        onChange={() => (allergy ? setAllergyToRemove(allergy) : void addAllergy(allergen))}
      />
    );
  }

  const allergenName = allergyToRemove ? getAllergenNames(allergyToRemove.allergen) : '';
  return (
    <Card>
      <Columns minWidth={MIN_COLUMN_WIDTH}>{allergens.map(renderCheckbox)}</Columns>
      <CustomAllergenForm knownAllergens={allergens} onAdd={addAllergy} />
      {allergyToRemove && (
        <ConfirmDialog
          title={t`Remove the allergy?`}
          message={t`${childName} will be offered snacks that contain this allergen: ${allergenName}.`}
          confirmLabel={t`Remove allergy`}
          onConfirm={() => removeAllergy(allergyToRemove)}
          onCancel={() => setAllergyToRemove(undefined)}
        />
      )}
    </Card>
  );
}
