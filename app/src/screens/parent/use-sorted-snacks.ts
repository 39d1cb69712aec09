import type { Snack } from '@snackbox/core/records/snack';
import { sortSnacks } from '@snackbox/core/rules/snack-order';
import { useMemo } from 'react';
import { useActiveSnacks } from '../../state/use-household';
import { useSetting } from '../../state/use-services';

/** Returns the snacks that are not deleted, by category and name. */
export function useSortedSnacks(): readonly Snack[] {
  const language = useSetting('language');
  const snacks = useActiveSnacks();
  return useMemo(() => sortSnacks(snacks, language), [snacks, language]);
}
