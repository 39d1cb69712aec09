import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyQueue, PROPERTY_OPTIONS } from '../../../test/builders/arbitraries';
import { APPLE, buildState } from '../../../test/builders/records';
import { getBoxId } from '../records/box';
import { applyChanges } from '../records/changes';
import { TABLE_NAMES, type HouseholdState } from '../records/household-state';
import { replayCommands } from '../sync/replica';
import { decideCommand, type Command } from './command';
import { getReadSet, type ReadSet } from './read-set';

function restrictState(state: HouseholdState, readSet: ReadSet): HouseholdState {
  const boxIds = readSet.boxKeys.map(getBoxId);
  const { boxesFrom } = readSet;
  const boxes = [...state.boxes].filter(
    ([id, box]) => boxIds.includes(id) || (boxesFrom !== undefined && box.date >= boxesFrom),
  );
  const confirmedSnacks = boxes.flatMap(([, box]) => box.confirmation?.slots ?? []);
  const snackIds = [...readSet.snackIds, ...confirmedSnacks.map((snack) => snack?.id)];
  const snacks = [...state.snacks].filter(
    ([id, snack]) => snackIds.includes(id) || (readSet.readsAllActiveSnacks && !snack.deleted),
  );
  const unreadTables = TABLE_NAMES.filter((name) => !readSet.tableNames.includes(name));
  const emptyTables = Object.fromEntries(unreadTables.map((name) => [name, new Map()]));
  return { ...state, boxes: new Map(boxes), snacks: new Map(snacks), ...emptyTables };
}

test('the read set gives the same decision as the full state', () => {
  const property = fc.property(anyQueue, (queue) => {
    let state = buildState();
    for (const envelope of queue) {
      const expected = decideCommand(state, envelope);
      const restrictedState = restrictState(
        state,
        getReadSet([envelope.command], envelope.timestamp),
      );
      expect(decideCommand(restrictedState, envelope)).toEqual(expected);
      state = applyChanges(state, expected.changes);
    }
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test("a batch's read set gives the same decisions as the full state", () => {
  const property = fc.property(anyQueue, fc.nat(30), (queue, batchStart) => {
    const batch = queue.slice(batchStart, batchStart + 4);
    let state = replayCommands(buildState(), queue.slice(0, batchStart));
    let restrictedState = restrictState(
      state,
      getReadSet(
        batch.map(({ command }) => command),
        0,
      ),
    );
    for (const envelope of batch) {
      const expected = decideCommand(state, envelope);
      expect(decideCommand(restrictedState, envelope)).toEqual(expected);
      state = applyChanges(state, expected.changes);
      restrictedState = applyChanges(restrictedState, expected.changes);
    }
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('a batch reads the boxes from the earliest date that its commands call today', () => {
  const commands = ['2027-01-08', '2027-01-06'].map((today): Command => ({
    type: 'editSnack',
    snackId: APPLE.id,
    fields: {},
    today,
  }));
  expect(getReadSet(commands, Date.parse('2027-01-07T18:00Z')).boxesFrom).toBe('2027-01-06');
});

test('adding a snack reads all active snacks, to check their limit', () => {
  expect(
    getReadSet([{ type: 'addSnack', snackId: APPLE.id, fields: APPLE }], 0).readsAllActiveSnacks,
  ).toBe(true);
});
