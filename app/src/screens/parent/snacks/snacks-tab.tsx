import { useLingui } from '@lingui/react/macro';
import { isOnShoppingList } from '@snackbox/core/rules/shopping';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { useState, type ReactNode } from 'react';
import { useRecords } from '../../../state/use-household';
import { Button } from '../../../ui/button';
import { PageFooter } from '../../../ui/page';
import { ShoppingList } from './shopping-list';
import { SnackCatalog } from './snack-catalog';

export function SnacksTab(): ReactNode {
  const { t } = useLingui();
  const [showsShoppingList, setShowsShoppingList] = useState(false);
  const neededCount = [...useRecords('snacks').values()].filter(
    (snack) => !snack.deleted && isOnShoppingList(snack),
  ).length;

  if (showsShoppingList) {
    return (
      <>
        <ShoppingList />
        <PageFooter>
          <Button
            label={t`All snacks`}
            icon={ArrowLeft}
            onPress={() => setShowsShoppingList(false)}
          />
        </PageFooter>
      </>
    );
  }
  // The button is below the list, so that its appearing moves no switch from under a finger.
  return (
    <>
      <SnackCatalog />
      {neededCount > 0 && (
        <PageFooter>
          <Button
            label={t`Shopping list`}
            badge={String(neededCount)}
            icon={ShoppingCart}
            onPress={() => setShowsShoppingList(true)}
          />
        </PageFooter>
      )}
    </>
  );
}
