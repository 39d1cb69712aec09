import { beforeEach, describe, expect, test } from 'vitest';
import {
  APPLE,
  buildChosenSlots,
  buildId,
  buildSlots,
  CHEESE,
  WATER,
} from '../../../test/builders/records';
import { TestHousehold } from '../../../test/builders/test-household';
import type { Snack } from '../records/snack';
import { getConfirmationKey, type ConfirmedBox } from '../rules/confirmation';
import type { Decision } from './decision';

let household: TestHousehold;
/** The box as the packing parent's phone shows it. */
let seenBox: ConfirmedBox;

beforeEach(() => {
  household = new TestHousehold();
  household.confirmBox([APPLE, WATER]);
  seenBox = household.confirmedBox;
});

function tickSnack({ id: snackId }: Snack, ticked = true, timestamp?: number): Decision {
  const key = getConfirmationKey(seenBox);
  return household.runCommand({ type: 'tickSnack', ...key, snackId, ticked }, timestamp);
}

function listTickedIds(): string[] {
  return household.box.packing.ticks.filter((tick) => tick.ticked).map((tick) => tick.snackId);
}

/** Returns the box of an offline phone on which a parent has confirmed `snacks`. */
function buildOfflineBox(snacks: readonly Snack[]): ConfirmedBox {
  return {
    ...seenBox,
    confirmation: { id: buildId(99), slots: buildChosenSlots(snacks), confirmedAt: 1 },
  };
}

describe('ticks', () => {
  test('of two parents add up', () => {
    tickSnack(APPLE, true, 20);
    tickSnack(WATER, true, 10);
    expect(listTickedIds()).toEqual([APPLE.id, WATER.id]);
  });

  test('of one snack keep the later edit', () => {
    tickSnack(APPLE, false, 20);
    tickSnack(APPLE, true, 10);
    expect(listTickedIds()).toEqual([]);
  });

  test('are cleared by new contents', () => {
    tickSnack(APPLE);
    household.confirmBox([APPLE, APPLE]);
    expect(listTickedIds()).toEqual([]);
  });

  test('are rejected for contents that have changed', () => {
    household.confirmBox([APPLE, APPLE]);
    expect(tickSnack(APPLE).rejection).toBe('box-changed');
  });

  test('are rejected for a snack that is not in the box', () => {
    expect(tickSnack(CHEESE).rejection).toBe('box-changed');
  });

  test('continue when the box is unlocked and confirmed with the same contents', () => {
    tickSnack(APPLE);
    household.unlockBox();
    household.confirmBox([WATER, APPLE]);
    tickSnack(WATER);
    expect(listTickedIds()).toEqual([APPLE.id, WATER.id]);
  });
});

describe('a packed box', () => {
  beforeEach(() => {
    household.markPacked(seenBox, 20);
  });

  test.each([10, 30])('rejects and mentions other contents confirmed at time %i', (timestamp) => {
    const packedBox = household.box;
    expect(household.confirmBox([CHEESE], timestamp).rejection).toBe('box-packed');
    expect(household.box).toEqual({ ...packedBox, conflict: 'box-packed' });
  });

  test('stays packed when the same contents are confirmed', () => {
    household.confirmBox([WATER, APPLE], 30);
    expect(household.box).toMatchObject({ conflict: null, packing: { packed: true } });
  });

  test('can be changed after Unlock', () => {
    household.unlockBox(undefined, 30);
    expect(household.confirmBox([CHEESE], 40).rejection).toBeNull();
  });

  test('rejects an earlier Unlock that arrives late', () => {
    expect(household.unlockBox(undefined, 10).rejection).toBe('box-changed');
  });
});

describe('Packed', () => {
  test('ends the change that an earlier Unlock began', () => {
    household.unlockBox();
    household.editDraft([CHEESE]);
    household.markPacked(seenBox);
    expect(household.box).toMatchObject({
      unlocked: false,
      draftSlots: buildSlots([APPLE, WATER]),
    });
  });

  test('does not undo a later Unlock', () => {
    household.unlockBox(undefined, 20);
    household.markPacked(seenBox, 10);
    expect(household.box).toMatchObject({ unlocked: true, packing: { packed: false } });
  });

  test.each([
    ['confirmed again', [[WATER, APPLE]]],
    ['changed and changed back', [[CHEESE], [APPLE, WATER]]],
  ])('applies to a box that was unlocked and %s', (_, confirmations) => {
    household.unlockBox();
    for (const snacks of confirmations) household.confirmBox(snacks);
    expect(household.markPacked(seenBox).rejection).toBeNull();
    expect(household.box.packing).toMatchObject({ packed: true, outdated: false });
  });

  test('applies when an offline phone confirmed the same contents itself', () => {
    expect(household.markPacked(buildOfflineBox([WATER, APPLE])).rejection).toBeNull();
  });

  test('is outdated if the parent saw a snack under another name', () => {
    household.markPacked(buildOfflineBox([{ ...APPLE, name: 'Pear' }, WATER]));
    expect(household.box.packing.outdated).toBe(true);
  });
});

describe('Packed that crosses a change', () => {
  beforeEach(() => {
    household.confirmBox([CHEESE]);
  });

  test('is rejected, and the box says that what was packed is outdated', () => {
    expect(household.markPacked(seenBox).rejection).toBe('box-changed');
    expect(household.box.packing).toMatchObject({ packed: false, outdated: true });
  });

  test('is settled by packing the new contents', () => {
    household.markPacked(seenBox);
    household.markPacked();
    expect(household.box.packing).toMatchObject({ packed: true, outdated: false });
  });

  test('is ignored if it arrives after the new contents were packed', () => {
    household.markPacked(undefined, 20);
    expect(household.markPacked(seenBox, 10)).toEqual({ rejection: null, changes: {}, texts: [] });
  });
});
