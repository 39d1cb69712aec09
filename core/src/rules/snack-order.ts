import type { Language } from '../records/language';
import { CATEGORIES, type Snack } from '../records/snack';

/** Sorts favorites first, then by category, then by name in the collation of `language`. */
export function sortSnacks(
  snacks: readonly Snack[],
  language: Language,
  favoriteIds: ReadonlySet<string> = new Set(),
): Snack[] {
  const collator = new Intl.Collator(language, { numeric: true });
  return [...snacks].sort(
    (first, second) =>
      Number(favoriteIds.has(second.id)) - Number(favoriteIds.has(first.id)) ||
      CATEGORIES.indexOf(first.category) - CATEGORIES.indexOf(second.category) ||
      collator.compare(first.name, second.name) ||
      first.createdAt - second.createdAt,
  );
}
