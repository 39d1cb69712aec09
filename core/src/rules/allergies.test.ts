import { beforeEach, expect, test } from 'vitest';
import { buildRenameSnack } from '../../../test/builders/commands';
import { APPLE, buildSnack, LEO, WATER } from '../../../test/builders/records';
import { createCheckedHousehold, type TestHousehold } from '../../../test/builders/test-household';
import type { ChosenSlots } from '../records/box';
import { listAllergyWarnings } from './allergies';

const PEAR = { ...APPLE, name: 'Pear' };

let household: TestHousehold;

beforeEach(() => {
  household = createCheckedHousehold();
});

function describeWarnings(slots: ChosenSlots, child = household.mia): string[] {
  const warnings = listAllergyWarnings(slots, household.state.snacks, child);
  return warnings.map(({ snack, risk }) => `${snack.name}: ${risk}`);
}

test('a snack in two slots has one warning', () => {
  household.answerAllergen(APPLE, 'contains');
  expect(describeWarnings([APPLE, WATER, APPLE])).toEqual(['Apple: contains']);
});

test('a snack without a record is unchecked', () => {
  expect(describeWarnings([buildSnack(99)])).toEqual(['Snack 99: unchecked']);
});

test('a child without allergies has no warning, even of a renamed snack', () => {
  expect(describeWarnings([PEAR], LEO)).toEqual([]);
});

test('a rename does not weaken "contains" for the food in the box', () => {
  household.answerAllergen(APPLE, 'contains');
  household.runCommand(buildRenameSnack(APPLE, 'Pear'));
  expect(describeWarnings([APPLE])).toEqual(['Apple: contains']);
});

test('an answer after a rename does not clear the slot that holds the earlier food', () => {
  household.runCommand(buildRenameSnack(APPLE, 'Pear'));
  household.answerAllergen(PEAR, 'free');
  expect(describeWarnings([APPLE, PEAR])).toEqual(['Apple: unchecked']);
});

test('two foods under one snack id each have a warning', () => {
  household.runCommand(buildRenameSnack(APPLE, 'Pear'));
  expect(describeWarnings([APPLE, PEAR])).toEqual(['Apple: unchecked', 'Pear: unchecked']);
});
