import { expect, test } from 'vitest';
import { APPLE, buildSlots, buildState, LEO, MIA, WATER } from '../../../test/builders/records';
import type { Snack } from '../records/snack';
import { isSnackOffered, resolveDraftSlots } from './offer';

test.each<[string, boolean, Partial<Snack>]>([
  ['unavailable', true, { available: false }],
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
