import * as v from 'valibot';
import { describe, expect, test } from 'vitest';
import {
  buildEditDraft,
  buildMarkUnavailable,
  buildRenameSnack,
} from '../../../test/builders/commands';
import {
  APPLE,
  buildChild,
  buildRecipient,
  buildRecords,
  buildSnack,
  MIA,
  MUM,
  TODAY,
} from '../../../test/builders/records';
import { TestHousehold } from '../../../test/builders/test-household';
import { Command } from './command';

describe.each([
  {
    subject: 'Child',
    table: 'children',
    record: MIA,
    idField: 'childId',
    buildRecord: buildChild,
    limit: 12,
    limitCode: 'child-limit-reached',
    missingCode: 'child-not-found',
  },
  {
    subject: 'Snack',
    table: 'snacks',
    record: APPLE,
    idField: 'snackId',
    buildRecord: buildSnack,
    limit: 1000,
    limitCode: 'snack-limit-reached',
    missingCode: 'snack-not-found',
  },
  {
    subject: 'Recipient',
    table: 'recipients',
    record: MUM,
    idField: 'recipientId',
    buildRecord: buildRecipient,
    limit: 10,
    limitCode: 'recipient-limit-reached',
    missingCode: 'recipient-not-found',
  },
] as const)(
  '$table',
  ({ subject, table, record, idField, buildRecord, limit, limitCode, missingCode }) => {
    function buildCommand(action: 'add' | 'edit' | 'delete', id = record.id): Command {
      return v.parse(Command, {
        type: action + subject,
        [idField]: id,
        fields: record,
        today: TODAY,
      });
    }

    function createFullHousehold(): TestHousehold {
      return new TestHousehold({ [table]: buildRecords<unknown>(limit, buildRecord) });
    }

    test('an added record holds the fields of its command', () => {
      const household = new TestHousehold({ [table]: [] });
      household.runCommand(buildCommand('add'), 50);
      expect(household.state[table].get(record.id)).toEqual({ ...record, createdAt: 50 });
    });

    test('adding an existing id changes nothing', () => {
      expect(new TestHousehold().runCommand(buildCommand('add'))).toEqual({
        rejection: null,
        changes: {},
        texts: [],
      });
    });

    test(`the limit is ${limit}`, () => {
      expect(createFullHousehold().runCommand(buildCommand('add')).rejection).toBe(limitCode);
    });

    test('a deleted record does not count toward the limit', () => {
      const household = createFullHousehold();
      const [firstId] = household.state[table].keys();
      household.runCommand(buildCommand('delete', firstId));
      expect(household.runCommand(buildCommand('add')).rejection).toBeNull();
    });

    test('a later edit does not restore a deleted record', () => {
      const household = new TestHousehold();
      household.runCommand(buildCommand('delete'));
      expect(household.runCommand(buildCommand('edit')).rejection).toBe(missingCode);
    });

    test('deleting twice is not an error', () => {
      const household = new TestHousehold();
      household.runCommand(buildCommand('delete'));
      expect(household.runCommand(buildCommand('delete')).rejection).toBeNull();
    });
  },
);

test('an earlier rename that arrives after a stock change keeps both', () => {
  const household = new TestHousehold();
  household.runCommand(buildMarkUnavailable(APPLE), 20);
  household.runCommand(buildRenameSnack(APPLE, 'Pear'), 10);
  expect(household.state.snacks.get(APPLE.id)).toMatchObject({ name: 'Pear', available: false });
});

test('the later choice of household language wins', () => {
  const household = new TestHousehold();
  household.runCommand({ type: 'editHousehold', fields: { language: 'fr' } }, 20);
  household.runCommand({ type: 'editHousehold', fields: { language: 'de' } }, 10);
  expect(household.state.household?.language).toBe('fr');
});

test.each([
  ['eight slots', { ...buildEditDraft([]), slots: Array(8).fill(null) }],
  ['ten slots', { ...buildEditDraft([]), slots: Array(10).fill(null) }],
  ['a daily limit of 6', { type: 'editChild', childId: MIA.id, fields: { dailyConfirmLimit: 6 } }],
  [
    'a national number',
    { type: 'editRecipient', recipientId: MUM.id, fields: { phone: '01713920045' } },
  ],
  ['an unknown type', { type: 'eatBox' }],
])('a command with %s is malformed', (_, input) => {
  expect(v.is(Command, input)).toBe(false);
});

test('an edit cannot set fields that are not editable', () => {
  const command = v.parse(Command, {
    type: 'editChild',
    childId: MIA.id,
    fields: { deleted: false },
  });
  expect(command).toHaveProperty('fields', {});
});
