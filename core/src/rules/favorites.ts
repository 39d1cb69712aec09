import type { RecentBox } from '../records/favorites';

const RECENT_BOX_COUNT = 10;
const MIN_BOXES_FOR_FAVORITE = 3;

/** Adds `box`, replacing an earlier confirmation of the same date, and keeps the latest ten. */
export function addRecentBox(recentBoxes: readonly RecentBox[], box: RecentBox): RecentBox[] {
  const otherBoxes = recentBoxes.filter((recentBox) => recentBox.date !== box.date);
  return [box, ...otherBoxes]
    .sort((first, second) => second.confirmedAt - first.confirmedAt)
    .slice(0, RECENT_BOX_COUNT);
}

export function getFavoriteIds(recentBoxes: readonly RecentBox[]): Set<string> {
  function isFavorite(snackId: string): boolean {
    const boxesWithSnack = recentBoxes.filter((box) => box.snackIds.includes(snackId));
    return boxesWithSnack.length >= MIN_BOXES_FOR_FAVORITE;
  }
  return new Set(recentBoxes.flatMap((box) => box.snackIds).filter(isFavorite));
}
