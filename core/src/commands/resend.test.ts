import { beforeEach, expect, test } from 'vitest';
import { APPLE, buildRecipient, DAD, MUM, WATER } from '../../../test/builders/records';
import { listTextedIds, TestHousehold } from '../../../test/builders/test-household';
import type { ResendRequest } from './resend';

let household: TestHousehold;
let request: ResendRequest;

beforeEach(() => {
  household = new TestHousehold();
  household.confirmBox([APPLE]);
  household.completeText(MUM, 'accepted');
  household.completeText(DAD, 'failed', 'may-have-arrived');
  request = household.createResendRequest();
});

test('Resend reaches only the recipient whose text failed', () => {
  expect(household.resendBox(request).texts).toMatchObject([
    { recipientId: DAD.id, delivery: { attempt: 2 } },
  ]);
});

test('Resend also reaches a recipient added since', () => {
  const grandma = buildRecipient(20);
  household.addRecipient(grandma);
  expect(listTextedIds(household.resendBox())).toEqual([DAD.id, grandma.id]);
});

test('a repeated request sends nothing, even after the second attempt failed', () => {
  household.resendBox(request);
  household.completeText(DAD, 'failed', 'gateway-rejected');
  expect(household.resendBox(request).texts).toEqual([]);
});

test('a request skips a recipient who was disabled since', () => {
  household.editRecipient(DAD, { enabled: false });
  expect(household.resendBox(request).texts).toEqual([]);
});

test('a request for a replaced confirmation is rejected', () => {
  household.confirmBox([WATER]);
  expect(household.resendBox(request).rejection).toBe('box-changed');
});
