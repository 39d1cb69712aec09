import { valibotResolver } from '@hookform/resolvers/valibot';
import { useLingui } from '@lingui/react/macro';
import { MAX_ALLERGEN_NAME_LENGTH } from '@snackbox/core/limits';
import { AllergenName, type Allergen } from '@snackbox/core/records/allergen';
import { getSearchKey } from '@snackbox/core/rules/search';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { NameField } from '../../../forms/name-field';
import { Button } from '../../../ui/button';
import { Stack } from '../../../ui/layout';
import { useSingleAction } from '../../../ui/use-single-action';
import { useAllergenNames } from './allergen-names';

const CustomAllergenFields = v.object({ name: AllergenName });

interface CustomAllergenFormProps {
  /** A typed name that matches one of these means that allergen. */
  readonly knownAllergens: readonly Allergen[];
  /** Resolves to whether the allergen was added. */
  readonly onAdd: (allergen: Allergen) => Promise<boolean>;
}

export function CustomAllergenForm({ knownAllergens, onAdd }: CustomAllergenFormProps): ReactNode {
  const { t } = useLingui();
  const getAllergenNames = useAllergenNames();
  const form = useForm({
    resolver: valibotResolver(CustomAllergenFields),
    defaultValues: { name: '' },
  });

  async function addAllergen({ name }: v.InferOutput<typeof CustomAllergenFields>): Promise<void> {
    const knownAllergen = knownAllergens.find(
      (allergen) => getSearchKey(getAllergenNames(allergen)) === getSearchKey(name),
    );
    if (await onAdd(knownAllergen ?? { kind: 'custom', name })) form.reset();
  }
  const submission = useSingleAction(form.handleSubmit(addAllergen));

  return (
    <Stack gap="sm">
      <NameField
        control={form.control}
        name="name"
        label={t`Another allergen`}
        lengthLimit={MAX_ALLERGEN_NAME_LENGTH}
        onSubmitEditing={submission.runAction}
      />
      <Button label={t`Add allergen`} icon={Plus} onPress={submission.runAction} />
    </Stack>
  );
}
