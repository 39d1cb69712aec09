import type { Language } from '@snackbox/core/records/language';
import type { Snack } from '@snackbox/core/records/snack';
import { sortSnacks } from '@snackbox/core/rules/snack-order';
import { useMemo, useState } from 'react';
import { useSetting } from '../../state/use-services';

interface SnackOrder {
  readonly language: Language;
  readonly snacks: readonly Snack[];
}

function createOrder(snacks: readonly Snack[], language: Language): SnackOrder {
  return { language, snacks: sortSnacks(snacks, language) };
}

/** Omits the snacks that `order` lacks, or has under another name or category. */
function applyOrder(order: SnackOrder, snacks: readonly Snack[]): Snack[] {
  const snacksById = new Map(snacks.map((snack) => [snack.id, snack]));
  return order.snacks.flatMap(({ id, name, category }) => {
    const snack = snacksById.get(id);
    return snack?.name === name && snack.category === category ? snack : [];
  });
}

/** Sorts again only if the order can have changed, which a stock mark or an answer cannot cause. */
export function useSortedSnacks(snacks: readonly Snack[]): readonly Snack[] {
  const language = useSetting('language');
  const [order, setOrder] = useState(() => createOrder(snacks, language));
  const sortedSnacks = useMemo(() => applyOrder(order, snacks), [order, snacks]);
  if (sortedSnacks.length < snacks.length || order.language !== language) {
    setOrder(createOrder(snacks, language));
  }
  return sortedSnacks;
}
