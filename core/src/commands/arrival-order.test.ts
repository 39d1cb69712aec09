import { beforeEach, expect, test } from 'vitest';
import { APPLE, WATER } from '../../../test/builders/records';
import { TestHousehold } from '../../../test/builders/test-household';
import type { ConfirmationKey } from '../records/box';
import { getConfirmationKey } from '../rules/confirmation';

let household: TestHousehold;
let confirmationKey: ConfirmationKey;

beforeEach(() => {
  household = new TestHousehold();
  household.confirmBox([APPLE]);
  confirmationKey = getConfirmationKey(household.confirmedBox);
});

test('an Unlock of an unlocked box beats an earlier Packed that arrives later', () => {
  household.runCommand({ type: 'unlockBox', ...confirmationKey }, 10);
  household.runCommand({ type: 'unlockBox', ...confirmationKey }, 30);
  household.runCommand({ type: 'markPacked', ...confirmationKey }, 20);
  expect(household.box).toMatchObject({ unlocked: true, packing: { packed: false } });
});

test('a repeat from before an Unlock beats an earlier confirmation that arrives later', () => {
  household.runCommand({ type: 'unlockBox', ...confirmationKey }, 30);
  household.confirmBox([APPLE], 20);
  expect(household.confirmBox([WATER], 10).rejection).toBe('confirmation-outdated');
});
