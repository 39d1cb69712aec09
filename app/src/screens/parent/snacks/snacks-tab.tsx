import { useLingui } from '@lingui/react/macro';
import {
  useIsFocused,
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import { isOnShoppingList } from '@snackbox/core/rules/shopping';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import type { ReactNode } from 'react';
import { useActiveSnacks } from '../../../state/use-household';
import { Button } from '../../../ui/button';
import { PageFooter } from '../../../ui/page';
import { useAndroidBack } from '../../../ui/use-android-back';
import type { ParentRoutes } from '../parent-links';
import { ShoppingList } from './shopping-list';
import { SnackCatalog } from './snack-catalog';

function ShoppingListFooter({ onClose }: { readonly onClose: () => void }): ReactNode {
  const { t } = useLingui();
  useAndroidBack(useIsFocused(), onClose);
  return (
    <PageFooter>
      <Button label={t`All snacks`} icon={ArrowLeft} onPress={onClose} />
    </PageFooter>
  );
}

export function SnacksTab(): ReactNode {
  const { t } = useLingui();
  const navigation = useNavigation<NavigationProp<ParentRoutes, 'ParentArea'>>();
  const { showsShoppingList } = useRoute<RouteProp<ParentRoutes, 'ParentArea'>>().params;
  const neededCount = useActiveSnacks().filter(isOnShoppingList).length;

  if (showsShoppingList) {
    return (
      <>
        <ShoppingList />
        <ShoppingListFooter onClose={() => navigation.setParams({ showsShoppingList: false })} />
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
            onPress={() => navigation.setParams({ showsShoppingList: true })}
          />
        </PageFooter>
      )}
    </>
  );
}
