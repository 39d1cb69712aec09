import { describe, expect, test } from 'vitest';
import {
  APPLE,
  buildSlots,
  buildState,
  KIWI,
  LEO,
  MIA,
  WATER,
} from '../../../test/builders/records';
import { createCheckedHousehold } from '../../../test/builders/test-household';
import type { Child } from '../records/child';
import type { Snack } from '../records/snack';
import { isCategoryFull, isSnackOffered, resolveDraftSlots } from './offer';

test.each<[string, boolean, Partial<Snack>]>([
  ['unavailable', true, { available: false }],
  ['running low', true, { runningLow: true }],
  ['only for this child', true, { offeredTo: { kind: 'only', childIds: [MIA.id] } }],
  ['for an emptied list of children', false, { offeredTo: { kind: 'only', childIds: [] } }],
  ['deleted', false, { deleted: true }],
])('a snack that is %s is in the palette: %s', (_, expected, overrides) => {
  expect(isSnackOffered({ ...APPLE, ...overrides }, MIA)).toBe(expected);
});

test.each<[string, Partial<Snack>]>([
  ['unavailable', { available: false }],
  ['deleted', { deleted: true }],
  ['only for a sibling', { offeredTo: { kind: 'only', childIds: [LEO.id] } }],
])('a snack that is now %s leaves the draft', (_, overrides) => {
  const { snacks } = buildState({ snacks: [{ ...APPLE, ...overrides }, WATER] });
  expect(resolveDraftSlots(buildSlots([APPLE, WATER]), snacks, MIA).slice(0, 2)).toEqual([
    null,
    WATER,
  ]);
});

test("a snack that is free of the child's allergens is offered", () => {
  const household = createCheckedHousehold();
  expect(isSnackOffered(household.getSnack(APPLE), household.mia)).toBe(true);
});

test('a snack that was checked for only one of two allergens is not offered', () => {
  const household = createCheckedHousehold();
  household.addAllergy(KIWI);
  expect(isSnackOffered(household.getSnack(APPLE), household.mia)).toBe(false);
});

test('a snack with an allergen is offered only to the sibling without the allergy', () => {
  const household = createCheckedHousehold();
  household.answerAllergen(APPLE, 'contains');
  const apple = household.getSnack(APPLE);
  expect([household.mia, LEO].filter((child) => isSnackOffered(apple, child))).toEqual([LEO]);
});

describe('with a house rule of one drink', () => {
  const child: Child = { ...MIA, categoryLimits: { drink: 1 } };

  test.each([
    ['drink', [APPLE], false],
    ['drink', [APPLE, WATER], true],
    ['fruit', [APPLE, APPLE, WATER], false],
  ] as const)('only a second drink is held back (%s, case %#)', (category, snacks, expected) => {
    expect(isCategoryFull(snacks, category, child)).toBe(expected);
  });

  test('a draft from before the rule keeps its first drink', () => {
    const slots = buildSlots([WATER, APPLE, WATER]);
    expect(resolveDraftSlots(slots, buildState().snacks, child).slice(0, 3)).toEqual([
      WATER,
      APPLE,
      null,
    ]);
  });
});
