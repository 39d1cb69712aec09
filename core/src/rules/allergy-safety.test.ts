import fc from 'fast-check';
import { expect, test } from 'vitest';
import { AllergyOracle } from '../../../test/builders/allergy-oracle';
import { anyArrivalOrder, PROPERTY_OPTIONS } from '../../../test/builders/arbitraries';
import { buildState } from '../../../test/builders/records';
import { decideCommand } from '../commands/command';
import type { Box } from '../records/box';
import { applyChanges } from '../records/changes';
import type { Child } from '../records/child';
import { listActiveRecords, type HouseholdState } from '../records/household-state';
import { listAllergyWarnings } from './allergies';
import { hasConfirmation } from './confirmation';
import { getFoodKey } from './contents';
import { isSnackOffered, resolveDraftSlots } from './offer';
import { findSwap } from './swap';
import { findUsualSlots } from './usual-box';

interface ChildView {
  readonly state: HouseholdState;
  readonly child: Child;
  readonly boxes: readonly Box[];
  readonly oracle: AllergyOracle;
}

/** A device shows the result of some sequence of commands, so each step is one device's view. */
function assertForEachView(assertView: (view: ChildView) => void): void {
  const property = fc.property(anyArrivalOrder, (queue) => {
    const oracle = new AllergyOracle();
    let state = buildState();
    for (const envelope of queue) {
      const { changes, rejection } = decideCommand(state, envelope);
      state = applyChanges(state, changes);
      if (!rejection) oracle.recordAcceptedCommand(envelope.command, state.snacks.values());
      for (const child of state.children.values()) {
        const boxes = [...state.boxes.values()].filter((box) => box.childId === child.id);
        assertView({ state, child, boxes, oracle });
      }
    }
  });
  fc.assert(property, PROPERTY_OPTIONS);
}

test('in any order of commands, the palette hides exactly the snacks that are ruled out', () => {
  assertForEachView(({ state, child, oracle }) => {
    const snacks = listActiveRecords(state.snacks);
    const hiddenSnacks = snacks.filter((snack) => !isSnackOffered(snack, child));
    expect(hiddenSnacks).toEqual(oracle.listRuledOut(child.id, snacks));
  });
});

test('in any order of commands, no draft or usual box holds a snack that is ruled out', () => {
  assertForEachView(({ state, child, boxes, oracle }) => {
    const recentBoxes = state.favorites.get(child.id)?.recentBoxes ?? [];
    // Doubled, because only repeated contents are usual.
    const usualSlots = findUsualSlots([...recentBoxes, ...recentBoxes]) ?? [];
    const snacks = [usualSlots, ...boxes.map((box) => box.draftSlots)].flatMap((slots) =>
      resolveDraftSlots(slots, state.snacks, child),
    );
    expect(oracle.listRuledOut(child.id, snacks)).toEqual([]);
  });
});

test('in any order of commands, a box warns of exactly its snacks that are ruled out', () => {
  assertForEachView(({ state, child, boxes, oracle }) => {
    for (const { confirmation } of boxes.filter(hasConfirmation)) {
      const warnings = listAllergyWarnings(confirmation.slots, state.snacks, child);
      const expectedKeys = oracle.listRuledOut(child.id, confirmation.slots).map(getFoodKey);
      expect(new Set(warnings.map(({ snack }) => getFoodKey(snack)))).toEqual(
        new Set(expectedKeys),
      );
    }
  });
});

test('in any order of commands, a locked box offers to swap each snack that is ruled out', () => {
  assertForEachView(({ state, child, boxes, oracle }) => {
    for (const box of boxes.filter(hasConfirmation).filter(({ unlocked }) => !unlocked)) {
      for (const { id } of oracle.listRuledOut(child.id, box.confirmation.slots)) {
        expect(findSwap(box, state.snacks, child)?.snackIds).toContain(id);
      }
    }
  });
});
