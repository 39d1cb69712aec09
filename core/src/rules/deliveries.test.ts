import { beforeEach, describe, expect, test } from 'vitest';
import { APPLE, buildRecipient, DAD, MUM, WATER } from '../../../test/builders/records';
import { TestHousehold } from '../../../test/builders/test-household';

test('a box without a confirmation is a draft', () => {
  expect(new TestHousehold().boxStatus).toBe('draft');
});

test('a box without recipients stays confirmed', () => {
  const household = new TestHousehold({ recipients: [] });
  household.confirmBox([APPLE]);
  expect(household.boxStatus).toBe('confirmed');
});

describe('with one of two texts accepted', () => {
  let household: TestHousehold;

  beforeEach(() => {
    household = new TestHousehold();
    household.confirmBox([APPLE]);
    household.completeText(MUM, 'accepted');
  });

  test.each([
    ['pending', 'confirmed'],
    ['accepted', 'sent'],
    ['failed', 'failed'],
    ['cancelled', 'confirmed'],
  ] as const)('and the other %s, the box is %s', (textStatus, expected) => {
    household.completeText(DAD, textStatus);
    expect(household.boxStatus).toBe(expected);
  });

  test('the failure of a disabled recipient does not count', () => {
    household.completeText(DAD, 'failed');
    household.editRecipient(DAD, { enabled: false });
    expect(household.boxStatus).toBe('sent');
  });

  test('a recipient added later does not count', () => {
    household.completeText(DAD, 'accepted');
    household.addRecipient(buildRecipient(20));
    expect(household.boxStatus).toBe('sent');
  });

  test('a text to a number that was since corrected does not make the box sent', () => {
    household.completeText(DAD, 'accepted');
    household.editRecipient(DAD, { phone: '+491713920099' });
    expect(household.boxStatus).toBe('confirmed');
  });

  test('a new confirmation replaces a failure', () => {
    household.completeText(DAD, 'failed');
    household.confirmBox([WATER]);
    expect(household.boxStatus).toBe('confirmed');
  });
});

test("a Resend that arrives after a failed warning's cause is gone sends nothing", () => {
  const household = new TestHousehold({ recipients: [MUM] });
  household.confirmBox([APPLE]);
  household.completeText(MUM, 'accepted');
  household.addAllergy();
  household.completeText(MUM, 'failed', 'gateway-rejected');
  const request = household.createResendRequest();

  household.answerAllergen(APPLE, 'free');

  expect(household.resendBox(request).texts).toEqual([]);
});

describe('a failed warning whose cause is gone', () => {
  let household: TestHousehold;

  beforeEach(() => {
    household = new TestHousehold({ recipients: [MUM] });
    household.confirmBox([APPLE]);
    household.completeText(MUM, 'accepted');
    household.addAllergy();
    household.completeText(MUM, 'failed', 'gateway-rejected');
    household.answerAllergen(APPLE, 'free');
  });

  test('leaves the box sent', () => {
    expect(household.boxStatus).toBe('sent');
  });

  test('offers no Resend', () => {
    expect(household.createResendRequest().recipients).toEqual([]);
  });
});
