import * as v from 'valibot';
import { beforeEach, describe, expect, test } from 'vitest';
import { buildAnswerAllergen, buildRenameSnack } from '../../../test/builders/commands';
import { APPLE, buildId, KIWI, MIA, PEANUTS, TODAY } from '../../../test/builders/records';
import { TestHousehold } from '../../../test/builders/test-household';
import type { SnackFields } from '../records/snack';
import { getAllergenRisk, listAllergens, type AllergenRisk } from '../rules/allergies';
import { Command } from './command';
import type { Decision } from './decision';

// A device that adds a restriction knows it by the id of its own command.
const FIRST_COMMAND_ID = buildId(1);
const SECOND_COMMAND_ID = buildId(2);

let household: TestHousehold;

beforeEach(() => {
  household = new TestHousehold();
});

describe('an allergy', () => {
  function removeAllergy(allergyId: string): Decision {
    return household.runCommand({
      type: 'removeAllergy',
      childId: MIA.id,
      allergen: PEANUTS,
      allergyId,
    });
  }

  beforeEach(() => {
    household.addAllergy(PEANUTS);
  });

  test('is removed by a parent who saw it', () => {
    removeAllergy(FIRST_COMMAND_ID);
    expect(household.mia.allergies).toEqual([]);
  });

  test('can be removed twice', () => {
    removeAllergy(FIRST_COMMAND_ID);
    expect(removeAllergy(FIRST_COMMAND_ID).rejection).toBeNull();
  });

  test('survives a later edit of the whole child from a stale device', () => {
    household.runCommand(v.parse(Command, { type: 'editChild', childId: MIA.id, fields: MIA }));
    expect(listAllergens([household.mia])).toEqual([PEANUTS]);
  });

  test.each([
    ['first', FIRST_COMMAND_ID],
    ['second', SECOND_COMMAND_ID],
  ])('that two devices added stays when the %s undoes its own addition', (_, allergyId) => {
    household.addAllergy(PEANUTS);
    expect(removeAllergy(allergyId).rejection).toBe('allergen-changed');
  });

  test('that two devices added is removed by one that has synced', () => {
    household.addAllergy(PEANUTS);
    for (const { id } of household.mia.allergies) removeAllergy(id);
    expect(household.mia.allergies).toEqual([]);
  });

  test('to a custom allergen is stored once, however it is spelled', () => {
    household.addAllergy({ kind: 'custom', name: 'KÍWI' });
    household.addAllergy(KIWI);
    expect(household.mia.allergies).toMatchObject([{ allergen: PEANUTS }, { allergen: KIWI }]);
  });

  test('is rejected past the limit of 30', () => {
    for (let index = 1; index < 30; index += 1) {
      household.addAllergy({ kind: 'custom', name: `Allergen ${index}` });
    }
    expect(household.addAllergy(KIWI).rejection).toBe('allergen-limit-reached');
  });
});

describe('an answer', () => {
  function getAppleRisk(): AllergenRisk | null {
    return getAllergenRisk(household.getSnack(APPLE), PEANUTS);
  }

  test('is never given in advance', () => {
    expect(getAppleRisk()).toBe('unchecked');
  });

  test('of "contains" is corrected by a parent who saw it', () => {
    household.answerAllergen(APPLE, 'contains');
    household.answerAllergen(APPLE, 'free');
    expect(getAppleRisk()).toBeNull();
  });

  test.each([
    ['contains', 'free'],
    ['free', 'contains'],
  ] as const)('of "%s" that crosses one of "%s" leaves the snack ruled out', (...answers) => {
    for (const answer of answers) household.runCommand(buildAnswerAllergen(APPLE, answer));
    expect(getAppleRisk()).toBe('contains');
  });

  test('of "contains" from two devices stays when one corrects its own', () => {
    household.runCommand(buildAnswerAllergen(APPLE, 'contains'));
    household.runCommand(buildAnswerAllergen(APPLE, 'contains'));
    const ownAnswer = { id: SECOND_COMMAND_ID, allergen: PEANUTS, contains: true, expired: false };
    const correction = buildAnswerAllergen({ ...APPLE, allergenAnswers: [ownAnswer] }, 'free');
    expect(household.runCommand(correction).rejection).toBe('allergen-changed');
  });

  test('of "free" is rejected if the snack was renamed meanwhile', () => {
    household.runCommand(buildRenameSnack(APPLE, 'Nut bar'));
    expect(household.runCommand(buildAnswerAllergen(APPLE, 'free')).rejection).toBe(
      'allergen-changed',
    );
  });

  test.each<[Partial<SnackFields>, AllergenRisk | null]>([
    [{ name: 'Nut bar' }, 'unchecked'],
    [{ picture: { kind: 'icon', iconKey: 'nuts' } }, 'unchecked'],
    [{ name: 'Apple', note: 'Peeled', category: 'treat' }, null],
  ])('of "free" followed by the edit %j gives the risk %s', (fields, expected) => {
    household.answerAllergen(APPLE, 'free');
    household.runCommand({ type: 'editSnack', snackId: APPLE.id, fields, today: TODAY });
    expect(getAppleRisk()).toBe(expected);
  });
});
