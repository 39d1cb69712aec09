import { beforeEach, describe, expect, test } from 'vitest';
import { buildMarkUnavailable, buildRenameSnack } from '../../../test/builders/commands';
import { APPLE, CHEESE, DAD, MUM, TODAY, WATER } from '../../../test/builders/records';
import {
  createCheckedHousehold,
  listTextedIds,
  type TestHousehold,
} from '../../../test/builders/test-household';
import type { Command } from '../commands/command';
import type { Swap } from './swap';

let household: TestHousehold;

// The box is at its daily limit of 2, so only a swap can change it.
beforeEach(() => {
  household = createCheckedHousehold();
  household.confirmBox([WATER]);
  household.confirmBox([APPLE, WATER]);
});

test.each<[string, string[] | undefined, Command]>([
  ['ran out', [APPLE.id], buildMarkUnavailable(APPLE)],
  ['was deleted', [APPLE.id], { type: 'deleteSnack', snackId: APPLE.id }],
  [
    'is no longer offered',
    [APPLE.id],
    {
      type: 'editSnack',
      snackId: APPLE.id,
      fields: { offeredTo: { kind: 'only', childIds: [] } },
      today: TODAY,
    },
  ],
  ['is running low', undefined, { type: 'markStock', snackId: APPLE.id, stock: 'low' }],
])('when a snack %s, the snacks to swap are %j', (_, expectedIds, command) => {
  household.runCommand(command);
  expect(household.swap?.snackIds).toEqual(expectedIds);
});

describe('after a snack ran out', () => {
  let seenSwap: Swap | undefined;

  beforeEach(() => {
    household.runCommand(buildMarkUnavailable(APPLE));
    seenSwap = household.swap;
  });

  test.each([
    ['another snack', CHEESE],
    ['a gap', null],
  ])('a swap for %s is texted and does not count', (_, replacement) => {
    expect(listTextedIds(household.swapSnacks([replacement, WATER]))).toEqual([MUM.id, DAD.id]);
    expect(household.box.confirmCount).toBe(2);
  });

  test('a change to any other slot counts', () => {
    expect(household.swapSnacks([CHEESE, CHEESE]).rejection).toBe('daily-limit-reached');
  });

  test('a swap stands although the snack was restocked meanwhile', () => {
    household.runCommand({ type: 'markStock', snackId: APPLE.id, stock: 'full' });
    expect(household.swapSnacks([CHEESE, WATER], seenSwap).rejection).toBeNull();
  });

  test('the same swap from a second device sends no text', () => {
    household.swapSnacks([CHEESE, WATER]);
    expect(household.swapSnacks([CHEESE, WATER], seenSwap)).toMatchObject({
      rejection: null,
      texts: [],
    });
  });

  test('an earlier swap that arrives late does not replace a later one', () => {
    household.swapSnacks([CHEESE, WATER], seenSwap, 30);
    expect(household.swapSnacks([null, WATER], seenSwap, 20).rejection).toBe(
      'confirmation-outdated',
    );
  });

  test('a packed box needs no swap', () => {
    household.markPacked();
    expect(household.swap).toBeUndefined();
  });

  test('a swap that crosses Packed is rejected', () => {
    household.markPacked();
    expect(household.swapSnacks([CHEESE, WATER], seenSwap).rejection).toBe('box-packed');
  });

  test("another snack's allergy warning does not let the swap reopen a packed box", () => {
    household.markPacked();
    household.answerAllergen(WATER, 'contains');
    expect(household.swapSnacks([CHEESE, WATER], seenSwap).rejection).toBe('box-packed');
  });
});

test('a snack that is ruled out is swapped out of a packed box, which must be repacked', () => {
  household.markPacked();
  household.answerAllergen(APPLE, 'contains');
  household.swapSnacks([CHEESE, WATER]);
  expect(household.box.packing).toMatchObject({ packed: false, outdated: true });
});

describe('a snack that was renamed and checked again', () => {
  const PEAR = { ...APPLE, name: 'Pear' };

  beforeEach(() => {
    household.runCommand(buildRenameSnack(APPLE, 'Pear'));
    household.answerAllergen(PEAR, 'free');
  });

  test('can be swapped for itself, and is texted under its new name', () => {
    expect(household.swapSnacks([PEAR, WATER]).texts[0]).toHaveProperty(
      'items.0.snack.name',
      'Pear',
    );
  });

  test('needs no swap once the box is unlocked and confirmed with it', () => {
    household.unlockBox();
    household.confirmBox([PEAR, WATER]);
    expect(household.swap).toBeUndefined();
  });
});
