import { useLingui } from '@lingui/react/macro';
import { isTypicalAllergen } from '@snackbox/core/foods/allergen-hints';
import type { Allergen } from '@snackbox/core/records/allergen';
import type { Snack } from '@snackbox/core/records/snack';
import { findByAllergen, getAllergenRisk } from '@snackbox/core/rules/allergies';
import Info from 'lucide-react-native/icons/info';
import { memo, type ReactNode } from 'react';
import { SnackPicture } from '../../../pictures/snack-picture';
import { useSubmitCommand } from '../../../state/use-household';
import { useToday } from '../../../state/use-services';
import { layoutStyles, Stack } from '../../../ui/layout';
import { RadioGroup } from '../../../ui/radio-group';
import { StatusLine } from '../../../ui/status';
import { useTheme } from '../../../ui/theme';
import { useAllergenNames } from './allergen-names';

interface AllergenQuestionProps {
  readonly snack: Snack;
  readonly allergen: Allergen;
}

export const AllergenQuestion = memo(function AllergenQuestion({
  snack,
  allergen,
}: AllergenQuestionProps): ReactNode {
  const { t } = useLingui();
  const { isNarrow } = useTheme();
  const submitCommand = useSubmitCommand();
  const today = useToday();
  const getAllergenNames = useAllergenNames();
  const allergenName = getAllergenNames(allergen);
  const snackName = snack.name;

  function submitAnswer(contains: boolean): void {
    const previousAnswerId = findByAllergen(snack.allergenAnswers, allergen)?.id ?? null;
    void submitCommand({
      type: 'answerAllergen',
      snack,
      allergen,
      contains,
      previousAnswerId,
      today,
    });
  }

  return (
    <Stack style={!isNarrow && layoutStyles.row}>
      <SnackPicture picture={snack.picture} size={56} />
      <Stack gap="xs" style={!isNarrow && layoutStyles.fill}>
        <RadioGroup
          label={t`${snackName}: ${allergenName}?`}
          options={[
            { value: 'contains', label: t`Contains it`, isNegative: true },
            { value: 'free', label: t`Free of it` },
          ]}
          value={getAllergenRisk(snack, allergen) ?? 'free'}
          onChange={(answer) => submitAnswer(answer === 'contains')}
        />
        {isTypicalAllergen(snack.picture, allergen) && (
          <StatusLine tone="warning" icon={Info} text={t`Often contains: ${allergenName}`} />
        )}
      </Stack>
    </Stack>
  );
});
