import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { isUnchecked, listAllergens } from '@snackbox/core/rules/allergies';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { memo, type ReactNode } from 'react';
import { useActiveSnacks, useChildren } from '../../../state/use-household';
import { Button } from '../../../ui/button';
import { Banner } from '../../../ui/status';
import { useParentLinks } from '../parent-links';

export const UncheckedBanner = memo(function UncheckedBanner(): ReactNode {
  const { t } = useLingui();
  const { openPage } = useParentLinks();
  const allergens = listAllergens(useChildren());
  const snackCount = useActiveSnacks().filter((snack) => isUnchecked(snack, allergens)).length;
  if (snackCount === 0) return null;

  const text = t`${plural(snackCount, {
    one: "# snack hasn't been checked for allergens. Children with that allergy don't see it.",
    other:
      "# snacks haven't been checked for allergens. Children with that allergy don't see them.",
  })}`;
  return (
    <Banner tone="warning" icon={CircleQuestionMark} text={text}>
      <Button label={t`Check now`} onPress={() => openPage('AllergenCheck', {})} />
    </Banner>
  );
});
