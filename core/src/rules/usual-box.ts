import { EMPTY_SLOTS, type Slots } from '../records/box';
import type { RecentBox } from '../records/favorites';
import { getSnackIdsKey } from './contents';

const MIN_REPEAT_COUNT = 2;

/** Returns the contents that repeat most often in `recentBoxes`, the latest on a tie. */
export function findUsualSlots(recentBoxes: readonly RecentBox[]): Slots | undefined {
  const keys = recentBoxes.map((box) => getSnackIdsKey(box.snackIds));
  const repeatCounts = keys.map((key) => keys.filter((otherKey) => otherKey === key).length);
  const highestCount = Math.max(MIN_REPEAT_COUNT, ...repeatCounts);
  const usualBox = recentBoxes.find((_, index) => repeatCounts[index] === highestCount);
  return usualBox && EMPTY_SLOTS.map((_, index) => usualBox.snackIds[index] ?? null);
}
