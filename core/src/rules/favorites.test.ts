import { expect, test } from 'vitest';
import { buildConfirmBox } from '../../../test/builders/commands';
import { APPLE, MIA, WATER } from '../../../test/builders/records';
import { TestHousehold } from '../../../test/builders/test-household';
import type { Snack } from '../records/snack';
import { addCalendarDays } from './box-date';
import { getFavoriteIds } from './favorites';

/** Confirms each step's `snacks` on each of its `days`, in order. */
function listFavoritesAfter(...steps: { days: number[]; snacks: Snack[] }[]): string[] {
  const household = new TestHousehold();
  for (const { days, snacks } of steps) {
    for (const day of days) {
      const date = addCalendarDays('2027-01-01', day);
      household.runCommand(buildConfirmBox(snacks, { childId: MIA.id, date }));
    }
  }
  return [...getFavoriteIds(household.state.favorites.get(MIA.id)?.recentBoxes ?? [])];
}

const THREE_WATER_BOXES = { days: [1, 2, 3], snacks: [WATER] };
const SEVEN_APPLE_BOXES = { days: [4, 5, 6, 7, 8, 9, 10], snacks: [APPLE] };

test('a snack in three of the last ten boxes is a favorite', () => {
  expect(listFavoritesAfter(THREE_WATER_BOXES, SEVEN_APPLE_BOXES)).toEqual([APPLE.id, WATER.id]);
});

test('an eleventh box displaces the oldest', () => {
  expect(
    listFavoritesAfter(THREE_WATER_BOXES, SEVEN_APPLE_BOXES, { days: [11], snacks: [APPLE] }),
  ).toEqual([APPLE.id]);
});

test('several slots in one box count once', () => {
  expect(listFavoritesAfter({ days: [1, 2], snacks: [WATER, WATER, WATER] })).toEqual([]);
});

test('a box that is confirmed repeatedly counts once', () => {
  expect(listFavoritesAfter({ days: [1, 1, 1], snacks: [WATER] })).toEqual([]);
});

test('a changed box counts by its latest confirmation', () => {
  expect(listFavoritesAfter(THREE_WATER_BOXES, { days: [3], snacks: [APPLE] })).toEqual([]);
});
