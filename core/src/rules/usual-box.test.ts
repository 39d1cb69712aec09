import { expect, test } from 'vitest';
import { APPLE, buildSlots, CHEESE, TODAY, WATER } from '../../../test/builders/records';
import type { Slots } from '../records/box';
import type { Snack } from '../records/snack';
import { findUsualSlots } from './usual-box';

/** `boxes` are given latest first. */
function findUsualAmong(...boxes: Snack[][]): Slots | undefined {
  return findUsualSlots(
    boxes.map((snacks) => ({ date: TODAY, confirmedAt: 0, snackIds: snacks.map(({ id }) => id) })),
  );
}

test('a child with no boxes has no usual one', () => {
  expect(findUsualAmong()).toBeUndefined();
});

test('the same snacks in other quantities are no repeat', () => {
  expect(findUsualAmong([APPLE], [APPLE, APPLE])).toBeUndefined();
});

test('the most frequent contents win over later ones', () => {
  expect(findUsualAmong([WATER], [WATER], [APPLE], [APPLE], [APPLE])).toEqual(buildSlots([APPLE]));
});

test('a tie goes to the latest contents', () => {
  expect(findUsualAmong([CHEESE], [WATER], [APPLE], [APPLE], [WATER])).toEqual(buildSlots([WATER]));
});

test('a repeat in another order counts, and the latest order is used', () => {
  expect(findUsualAmong([WATER, APPLE], [APPLE, WATER])).toEqual(buildSlots([WATER, APPLE]));
});
