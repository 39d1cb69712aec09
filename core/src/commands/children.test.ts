import { beforeEach, expect, test } from 'vitest';
import { APPLE, CHEESE, MIA, WATER } from '../../../test/builders/records';
import { TestHousehold } from '../../../test/builders/test-household';
import type { ChildFields } from '../records/child';

let household: TestHousehold;

function editChild(fields: Partial<ChildFields>, timestamp: number): void {
  household.runCommand({ type: 'editChild', childId: MIA.id, fields }, timestamp);
}

function extendLayout(snackIds: string[]): void {
  household.runCommand({ type: 'extendLayout', childId: MIA.id, snackIds });
}

beforeEach(() => {
  household = new TestHousehold();
  editChild({ fixedLayout: true }, 20);
  extendLayout([WATER.id, APPLE.id]);
});

test('a second device moves no snack of a fixed layout, and its new snacks go last', () => {
  extendLayout([CHEESE.id, APPLE.id, WATER.id]);
  expect(household.mia.layoutSnackIds).toEqual([WATER.id, APPLE.id, CHEESE.id]);
});

test.each([
  ['an edit of another option', { speech: true }, 30],
  ['an earlier switch-off that arrives late', { fixedLayout: false }, 10],
])('a fixed layout survives %s', (_, fields, timestamp) => {
  editChild(fields, timestamp);
  expect(household.mia.layoutSnackIds).toEqual([WATER.id, APPLE.id]);
});

test('a layout that is switched off is empty, even if a stale device extends it', () => {
  editChild({ fixedLayout: false }, 30);
  extendLayout([CHEESE.id]);
  expect(household.mia.layoutSnackIds).toEqual([]);
});
