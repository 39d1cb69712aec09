import { listByCreation } from '@snackbox/core/records/household-state';
import type { Snack } from '@snackbox/core/records/snack';
import { getFavoriteIds } from '@snackbox/core/rules/favorites';
import { isSnackOffered } from '@snackbox/core/rules/offer';
import { sortSnacks } from '@snackbox/core/rules/snack-order';
import { useMemo, useState } from 'react';
import { useRecords } from '../state/use-household';
import { useSetting } from '../state/use-services';

interface PaletteContents {
  readonly snacks: readonly Snack[];
  readonly favoriteIds: ReadonlySet<string>;
}

/** Fixes the order at mount. A snack that is added while the builder is open goes last. */
export function usePalette(childId: string): PaletteContents {
  const language = useSetting('language');
  const allSnacks = useRecords('snacks');
  const favorites = useRecords('favorites');
  const offeredSnacks = useMemo(
    () => listByCreation(allSnacks).filter((snack) => isSnackOffered(snack, childId)),
    [allSnacks, childId],
  );

  const [favoriteIds] = useState(() => getFavoriteIds(favorites.get(childId)?.recentBoxes ?? []));
  const [initialIndexes] = useState(() => {
    const sortedSnacks = sortSnacks(offeredSnacks, language, favoriteIds);
    return new Map(sortedSnacks.map((snack, index) => [snack.id, index]));
  });

  const snacks = useMemo(() => {
    const getIndex = (snack: Snack): number => initialIndexes.get(snack.id) ?? initialIndexes.size;
    return [...offeredSnacks].sort((first, second) => getIndex(first) - getIndex(second));
  }, [offeredSnacks, initialIndexes]);

  return { snacks, favoriteIds };
}
