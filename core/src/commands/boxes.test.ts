import { beforeEach, describe, expect, test } from 'vitest';
import {
  buildConfirmBox,
  buildMarkUnavailable,
  buildRenameSnack,
} from '../../../test/builders/commands';
import {
  APPLE,
  buildChosenSlots,
  buildSlots,
  buildSnack,
  CHEESE,
  LEO,
  MIA,
  MIA_BOX_KEY,
  WATER,
} from '../../../test/builders/records';
import { TestHousehold } from '../../../test/builders/test-household';
import type { Command } from './command';

let household: TestHousehold;

beforeEach(() => {
  household = new TestHousehold();
});

describe('a draft', () => {
  test('keeps the later of two edits that arrive out of order', () => {
    household.editDraft([WATER], 20);
    household.editDraft([APPLE], 10);
    expect(household.box.draftSlots).toEqual(buildSlots([WATER]));
  });

  test('rejects a fourth of one snack', () => {
    expect(household.editDraft([APPLE, APPLE, APPLE, APPLE]).rejection).toBe('too-many-of-snack');
  });

  test('never alters a confirmed box', () => {
    household.confirmBox([APPLE]);
    expect(household.editDraft([WATER])).toEqual({ rejection: null, changes: {}, texts: [] });
  });
});

describe('a confirmation', () => {
  test('stores the slots that the child saw, whatever the draft holds', () => {
    household.editDraft([CHEESE]);
    household.confirmBox([APPLE, WATER]);
    expect(household.box).toMatchObject({
      confirmCount: 1,
      confirmation: { slots: buildChosenSlots([APPLE, WATER]) },
    });
  });

  test.each([
    ['box-empty', []],
    ['too-many-of-snack', [APPLE, APPLE, APPLE, APPLE]],
    ['snack-not-found', [buildSnack(99)]],
  ])('is rejected as %s with no effect', (rejection, snacks) => {
    expect(household.confirmBox(snacks)).toEqual({ rejection, changes: {}, texts: [] });
  });

  test('is rejected for a deleted child', () => {
    household.runCommand({ type: 'deleteChild', childId: MIA.id });
    expect(household.confirmBox([APPLE]).rejection).toBe('child-not-found');
  });

  test.each<[string, Command]>([
    ['ran out', buildMarkUnavailable(APPLE)],
    ['was deleted', { type: 'deleteSnack', snackId: APPLE.id }],
    ['was renamed', buildRenameSnack(APPLE, 'Pear')],
  ])('lists a snack as chosen although it %s meanwhile', (_, command) => {
    household.runCommand(command, 20);
    expect(household.confirmBox([APPLE], 10).texts[0]).toMatchObject({
      items: [{ snack: { name: 'Apple' } }],
    });
  });
});

describe('the same contents', () => {
  beforeEach(() => {
    household.confirmBox([APPLE, APPLE, WATER]);
  });

  test('in another order neither count nor send a text', () => {
    expect(household.confirmBox([WATER, APPLE, APPLE])).toMatchObject({
      rejection: null,
      texts: [],
    });
    expect(household.box.confirmCount).toBe(1);
  });

  test('require the same quantities', () => {
    household.confirmBox([APPLE, WATER, WATER]);
    expect(household.box.confirmCount).toBe(2);
  });

  test('keep the names that were texted', () => {
    household.confirmBox([{ ...WATER, name: 'Still water' }, APPLE, APPLE]);
    expect(household.box.confirmation?.slots[0]?.name).toBe('Water');
  });

  test('are no conflict when they arrive late', () => {
    expect(household.confirmBox([APPLE, APPLE, WATER], 0)).toEqual({
      rejection: null,
      changes: {},
      texts: [],
    });
  });
});

describe('at the daily limit', () => {
  beforeEach(() => {
    household.confirmBox([APPLE]);
    household.confirmBox([WATER]);
  });

  test('a change is rejected, and the box records only the conflict', () => {
    const previousBox = household.box;
    expect(household.confirmBox([CHEESE]).rejection).toBe('daily-limit-reached');
    expect(household.box).toEqual({ ...previousBox, conflict: 'daily-limit-reached' });
  });

  test.each([
    ['the same contents', buildConfirmBox([WATER])],
    ['the next day', buildConfirmBox([CHEESE], { ...MIA_BOX_KEY, date: '2027-01-08' })],
    ['a sibling', buildConfirmBox([CHEESE], { ...MIA_BOX_KEY, childId: LEO.id })],
  ])('a confirmation for %s is accepted', (_, command) => {
    expect(household.runCommand(command).rejection).toBeNull();
  });

  test('raising the limit allows a change', () => {
    household.runCommand({ type: 'editChild', childId: MIA.id, fields: { dailyConfirmLimit: 3 } });
    expect(household.confirmBox([CHEESE]).rejection).toBeNull();
  });

  test('unlocking allows a change', () => {
    household.unlockBox();
    expect(household.confirmBox([CHEESE]).rejection).toBeNull();
  });
});

describe('a confirmation older than the latest', () => {
  beforeEach(() => {
    household.confirmBox([APPLE], 20);
  });

  test('is rejected, and the box records only the conflict', () => {
    const previousBox = household.box;
    expect(household.confirmBox([WATER], 10).rejection).toBe('confirmation-outdated');
    expect(household.box).toEqual({ ...previousBox, conflict: 'confirmation-outdated' });
  });

  test('is no longer mentioned after the next confirmation', () => {
    household.confirmBox([WATER], 10);
    household.confirmBox([CHEESE], 30);
    expect(household.box.conflict).toBeNull();
  });
});

describe('Unlock', () => {
  let confirmationId: string;

  beforeEach(() => {
    household.confirmBox([APPLE]);
    confirmationId = household.confirmedBox.confirmation.id;
  });

  test('resets the count and makes a draft of the confirmation, which it keeps', () => {
    household.unlockBox();
    expect(household.boxStatus).toBe('draft');
    expect(household.box).toMatchObject({
      confirmCount: 0,
      draftSlots: buildSlots([APPLE]),
      confirmation: { id: confirmationId },
    });
  });

  test('ends without a text when the same contents are confirmed', () => {
    household.unlockBox();
    expect(household.confirmBox([APPLE]).texts).toEqual([]);
    expect(household.box).toMatchObject({ unlocked: false, confirmCount: 0 });
  });

  test('does nothing if the box changed since the parent saw it', () => {
    household.confirmBox([WATER]);
    expect(household.unlockBox(confirmationId)).toEqual({
      rejection: 'box-changed',
      changes: {},
      texts: [],
    });
  });

  test('by a second parent keeps the edits that the child has begun', () => {
    household.unlockBox();
    household.editDraft([WATER]);
    household.unlockBox();
    expect(household.box.draftSlots).toEqual(buildSlots([WATER]));
  });

  test('by a second parent does not reopen a box that was confirmed again', () => {
    household.unlockBox();
    household.confirmBox([APPLE]);
    expect(household.unlockBox(confirmationId).rejection).toBe('box-changed');
  });

  test('is not overwritten by an earlier draft edit that arrives late', () => {
    household.unlockBox(confirmationId, 20);
    household.editDraft([WATER], 10);
    expect(household.box.draftSlots).toEqual(buildSlots([APPLE]));
  });
});
