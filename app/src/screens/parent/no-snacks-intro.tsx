import { useLingui } from '@lingui/react/macro';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactNode } from 'react';
import { Intro } from '../../ui/intro';

/** The empty state of the lists of snacks outside the Snacks tab. */
export function NoSnacksIntro(): ReactNode {
  const { t } = useLingui();
  return (
    <Intro
      level={2}
      icon={ShoppingBasket}
      title={t`No snacks yet`}
      message={t`Add some under Snacks, and they appear here.`}
    />
  );
}
