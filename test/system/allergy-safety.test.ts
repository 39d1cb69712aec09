import type { Command, CommandEnvelope } from '@snackbox/core/commands/command';
import type { ChosenSnack } from '@snackbox/core/records/box';
import { hasConfirmation } from '@snackbox/core/rules/confirmation';
import fc from 'fast-check';
import { expect } from 'vitest';
import { AllergyOracle } from '../builders/allergy-oracle';
import { anyArrivalOrder, PROPERTY_OPTIONS } from '../builders/arbitraries';
import { APPLE, CHEESE, LEO, MIA, MUM, WATER } from '../builders/records';
import type { Parent } from '../support/parent';
import type { TestSystem } from '../support/system';
import { test } from '../support/vitest/fixture';

/** A box after one command, with the latest text that Mum has about it. */
interface Observation {
  readonly ruledOutSnacks: readonly ChosenSnack[];
  readonly latestText: string;
}

/** Creates the household that the generated commands refer to. */
async function seedHousehold(system: TestSystem): Promise<Parent> {
  const parent = await system.seedFamily({ childNames: [], foods: [], recipients: [] });
  await parent.sendCommands([
    ...[MIA, LEO].map((fields): Command => ({ type: 'addChild', childId: fields.id, fields })),
    ...[APPLE, CHEESE, WATER].map((fields): Command => ({
      type: 'addSnack',
      snackId: fields.id,
      fields,
    })),
    { type: 'addRecipient', recipientId: MUM.id, fields: MUM },
  ]);
  return parent;
}

/** A command sends Mum at most one text per box, so every text is some observation's latest. */
async function observeBoxes(
  system: TestSystem,
  queue: readonly CommandEnvelope[],
): Promise<Observation[]> {
  const parent = await seedHousehold(system);
  const earlierTextCount = system.listTextsTo(MUM).length;
  const oracle = new AllergyOracle();
  const observations: Observation[] = [];

  for (const envelope of queue) {
    const { outcomes, changes } = await parent.sendSync({ commands: [envelope] });
    const { snacks = [], boxes = [] } = changes;
    if (outcomes[0]?.rejection === null) oracle.recordAcceptedCommand(envelope.command, snacks);
    await system.waitUntilSynced();

    const texts = system.listTextsTo(MUM).slice(earlierTextCount);
    for (const { childId, date, confirmation } of boxes.filter(hasConfirmation)) {
      observations.push({
        ruledOutSnacks: oracle.listRuledOut(childId, confirmation.slots),
        // Each generated box has a date of its own.
        latestText: texts.filter((text) => text.includes(date)).at(-1) ?? '',
      });
    }
  }
  return observations;
}

function listWarnedNames(text: string): string[] {
  const warnings = text.matchAll(/(?:Do not pack|Not checked for allergens): ([^.]+)\./g);
  return [...warnings].flatMap(([, names = '']) => names.split(', '));
}

test('in any order of commands, the latest text warns of each snack that is ruled out', async ({
  system,
}) => {
  const checkedTexts = new Set<string>();
  const anyLongQueue = anyArrivalOrder.filter((queue) => queue.length >= 30);
  const property = fc.asyncProperty(anyLongQueue, async (queue) => {
    for (const { ruledOutSnacks, latestText } of await observeBoxes(system, queue)) {
      for (const { name } of ruledOutSnacks) {
        expect(listWarnedNames(latestText), latestText).toContain(name);
        checkedTexts.add(latestText);
      }
    }
  });

  // No shrinking: each run signs in, and shrinking would exceed the limit on sign-ins.
  await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 10, endOnFailure: true });

  expect(checkedTexts.size).toBeGreaterThan(10);
});
