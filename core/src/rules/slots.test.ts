import { expect, test } from 'vitest';
import { APPLE, buildRecords, buildSlots, buildSnack, WATER } from '../../../test/builders/records';
import { clearSlot, fillSlot } from './slots';

test('a snack fills an empty slot, up to three of a kind', () => {
  expect(fillSlot(buildSlots([APPLE, null, APPLE]), APPLE, 1)).toEqual({
    ok: true,
    value: buildSlots([APPLE, APPLE, APPLE]),
  });
});

test.each([
  ['snack-unavailable', [], { ...APPLE, available: false }],
  ['too-many-of-snack', [APPLE, APPLE, APPLE], APPLE],
  ['box-full', buildRecords(9, buildSnack), APPLE],
])('a tap that cannot add fails as %s', (code, snacks, snack) => {
  const slots = buildSlots(snacks);
  expect(fillSlot(slots, snack, slots.indexOf(null))).toEqual({ ok: false, code });
});

test('clearing a slot does not move the others', () => {
  expect(clearSlot(buildSlots([APPLE, APPLE, WATER]), 1)).toEqual(buildSlots([APPLE, null, WATER]));
});

test('a swap fills its own slot, not an earlier gap', () => {
  expect(fillSlot(buildSlots([null, WATER]), APPLE, 2)).toEqual({
    ok: true,
    value: buildSlots([null, WATER, APPLE]),
  });
});
