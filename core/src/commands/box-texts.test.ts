import { beforeEach, describe, expect, test } from 'vitest';
import { APPLE, DAD, MUM, WATER } from '../../../test/builders/records';
import { listTextedIds, TestHousehold } from '../../../test/builders/test-household';

let household: TestHousehold;

beforeEach(() => {
  household = new TestHousehold();
});

test('a text counts the snacks in the order of their first slot', () => {
  expect(household.confirmBox([WATER, APPLE, WATER]).texts[0]).toMatchObject({
    childName: 'Mia',
    date: '2027-01-07',
    items: [
      { snack: { name: 'Water' }, count: 2 },
      { snack: { name: 'Apple' }, count: 1 },
    ],
  });
});

test('a disabled recipient is not texted', () => {
  household.editRecipient(MUM, { enabled: false });
  expect(listTextedIds(household.confirmBox([APPLE]))).toEqual([DAD.id]);
});

describe('a second confirmation', () => {
  beforeEach(() => {
    household.confirmBox([APPLE]);
  });

  test('of other contents texts everyone', () => {
    expect(listTextedIds(household.confirmBox([WATER]))).toEqual([MUM.id, DAD.id]);
  });

  test.each([
    ['pending', undefined, 0],
    ['accepted', undefined, 0],
    ['failed', 'may-have-arrived', 0],
    ['failed', 'gateway-rejected', 1],
    ['cancelled', undefined, 1],
  ] as const)(
    'of the same contents after a text that is %s (%s) sends %i',
    (status, code, textCount) => {
      household.completeText(MUM, status, code);
      expect(household.confirmBox([APPLE]).texts).toHaveLength(textCount);
    },
  );

  test('of the same contents texts a corrected number', () => {
    household.editRecipient(MUM, { phone: '+491713920099' });
    expect(listTextedIds(household.confirmBox([APPLE]))).toEqual([MUM.id]);
  });
});

test('a repeated confirmation keeps both texted foods of a renamed snack', () => {
  const pear = { ...APPLE, name: 'Pear' };
  household.confirmBox([APPLE, pear, WATER]);
  household.confirmBox([WATER, pear, pear]);
  const names = household.confirmedBox.confirmation.slots.flatMap((snack) => snack?.name ?? []);
  expect(names).toEqual(['Water', 'Apple', 'Pear']);
});
