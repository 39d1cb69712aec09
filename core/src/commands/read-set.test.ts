import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyQueue, PROPERTY_OPTIONS } from '../../../test/builders/arbitraries';
import { APPLE, buildState } from '../../../test/builders/records';
import { getBoxId } from '../records/box';
import { applyChanges } from '../records/changes';
import type { HouseholdState } from '../records/household-state';
import { decideCommand } from './command';
import { getReadSet, type ReadSet } from './read-set';

function restrictState(state: HouseholdState, readSet: ReadSet): HouseholdState {
  const boxIds = readSet.boxKeys.map(getBoxId);
  const boxes = [...state.boxes].filter(([id]) => boxIds.includes(id));
  const snacks = [...state.snacks].filter(
    ([id, snack]) =>
      readSet.snackIds.includes(id) || (readSet.readsAllActiveSnacks && !snack.deleted),
  );
  return { ...state, boxes: new Map(boxes), snacks: new Map(snacks) };
}

test('the read set gives the same decision as the full state', () => {
  const property = fc.property(anyQueue, (queue) => {
    let state = buildState();
    for (const envelope of queue) {
      const expected = decideCommand(state, envelope);
      const restrictedState = restrictState(state, getReadSet([envelope.command]));
      expect(decideCommand(restrictedState, envelope)).toEqual(expected);
      state = applyChanges(state, expected.changes);
    }
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('adding a snack reads all active snacks, to check their limit', () => {
  expect(
    getReadSet([{ type: 'addSnack', snackId: APPLE.id, fields: APPLE }]).readsAllActiveSnacks,
  ).toBe(true);
});
