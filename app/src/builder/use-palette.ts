import type { Child } from '@snackbox/core/records/child';
import type { Snack } from '@snackbox/core/records/snack';
import { getFavoriteIds } from '@snackbox/core/rules/favorites';
import { isSnackOffered } from '@snackbox/core/rules/offer';
import { sortSnacks } from '@snackbox/core/rules/snack-order';
import { useEffect, useEffectEvent, useState } from 'react';
import { useRecentBoxes, useRecords, useSubmitCommand } from '../state/use-household';
import { useSetting } from '../state/use-services';

export interface PaletteCell {
  readonly id: string;
  /** Undefined for a gap, which keeps the later tiles where they are. */
  readonly snack: Snack | undefined;
}

interface PaletteContents {
  readonly cells: readonly PaletteCell[];
  readonly favoriteIds: ReadonlySet<string>;
}

/** No tile moves while the builder is open. With a fixed layout, none moves between days either. */
export function usePalette(child: Child): PaletteContents {
  const language = useSetting('language');
  const submitCommand = useSubmitCommand();
  const snacks = useRecords('snacks');
  const recentBoxes = useRecentBoxes(child.id);
  const [favoriteIds] = useState(() => getFavoriteIds(recentBoxes));

  function listUnindexedIds(indexedIds: readonly string[]): string[] {
    const indexedIdSet = new Set(indexedIds);
    const unindexedSnacks = [...snacks.values()].filter(
      (snack) => !indexedIdSet.has(snack.id) && isSnackOffered(snack, child),
    );
    return sortSnacks(unindexedSnacks, language, child.fixedLayout ? undefined : favoriteIds).map(
      ({ id }) => id,
    );
  }

  const [snackIds, setSnackIds] = useState(() => [
    ...child.layoutSnackIds,
    ...listUnindexedIds(child.layoutSnackIds),
  ]);
  const newIds = listUnindexedIds(snackIds);
  if (newIds.length > 0) setSnackIds([...snackIds, ...newIds]);

  const storeLayout = useEffectEvent(() => {
    if (!child.fixedLayout) return;
    const storedIds = new Set(child.layoutSnackIds);
    const unstoredIds = snackIds.filter((id) => !storedIds.has(id));
    if (unstoredIds.length > 0) {
      void submitCommand({ type: 'extendLayout', childId: child.id, snackIds: unstoredIds });
    }
  });
  useEffect(() => storeLayout(), [snackIds]);

  const cells = snackIds.map((id): PaletteCell => {
    const snack = snacks.get(id);
    return { id, snack: snack && isSnackOffered(snack, child) ? snack : undefined };
  });
  return { cells: cells.some(({ snack }) => snack) ? cells : [], favoriteIds };
}
