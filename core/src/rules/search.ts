/** Removes the differences that a search ignores: case, accents, ligatures, spaces and punctuation. */
export function getSearchKey(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replaceAll('ß', 'ss')
    .replaceAll('œ', 'oe')
    .replace(/[\p{M}\p{P}\p{Cf}\s]/gu, '');
}

/** Returns a predicate for names that contain every word of `query`, in any order. */
export function createNameMatcher(query: string): (name: string) => boolean {
  const queryKeys = query.split(/\s+/).map(getSearchKey);
  return (name) => {
    const nameKey = getSearchKey(name);
    return queryKeys.every((queryKey) => nameKey.includes(queryKey));
  };
}
