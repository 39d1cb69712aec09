import { beforeEach, expect, test } from 'vitest';
import { buildRecipient, DAD, MUM } from '../../../test/builders/records';
import { TestHousehold } from '../../../test/builders/test-household';
import type { Command } from './command';

const SEND_TEST_TEXT: Command = { type: 'sendTestText', recipientId: MUM.id };

let household: TestHousehold;

beforeEach(() => {
  household = new TestHousehold();
});

test('a number cannot be added twice', () => {
  expect(household.addRecipient(buildRecipient(20, { phone: MUM.phone })).rejection).toBe(
    'phone-duplicate',
  );
});

test('a number cannot be changed to that of another recipient', () => {
  expect(household.editRecipient(DAD, { phone: MUM.phone }).rejection).toBe('phone-duplicate');
});

test('the number of a deleted recipient can be used again', () => {
  household.runCommand({ type: 'deleteRecipient', recipientId: MUM.id });
  expect(household.editRecipient(DAD, { phone: MUM.phone }).rejection).toBeNull();
});

test('a double tap sends one test text', () => {
  expect(household.runCommand(SEND_TEST_TEXT).texts).toMatchObject([
    { kind: 'test', recipientId: MUM.id },
  ]);
  expect(household.runCommand(SEND_TEST_TEXT).texts).toEqual([]);
});

test('a disabled recipient gets no test text', () => {
  household.editRecipient(MUM, { enabled: false });
  expect(household.runCommand(SEND_TEST_TEXT).rejection).toBe('recipient-disabled');
});
