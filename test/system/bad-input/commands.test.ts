import { Command } from '@snackbox/core/commands/command';
import fc from 'fast-check';
import * as v from 'valibot';
import { expect } from 'vitest';
import { PROPERTY_OPTIONS } from '../../builders/arbitraries';
import { getResultCode } from '../../support/api-results';
import { buildExampleCommands } from '../../support/example-commands';
import { anyMutationOf, listEdgeMutations } from '../../support/json-mutations';
import { testWithExamples as test } from '../../support/vitest/example-fixture';

// A request that fails is repeated for ever, and blocks the commands behind it.
test('PostgreSQL takes every edge value that the command schemas accept', async ({
  family,
  saveDatabase,
}) => {
  const commands = buildExampleCommands(family)
    .flatMap(listEdgeMutations)
    .filter((mutation) => v.is(Command, mutation));
  const resetDatabase = await saveDatabase();

  for (const command of commands) {
    const resultCode = await getResultCode(family.parent.sendCommands([command]));
    expect(resultCode, JSON.stringify(command)).toBe('ok');
    await resetDatabase();
  }
});

test('each command of any queue gets an outcome', async ({ family, saveDatabase }) => {
  const examples = buildExampleCommands(family);
  const anyEnvelope = fc.record({
    id: fc.uuid(),
    timestamp: fc.oneof(fc.maxSafeNat(), fc.integer()),
    command: fc.oneof(fc.constantFrom(...examples), fc.oneof(...examples.map(anyMutationOf))),
  });
  const anyQueue = fc.array(anyEnvelope, { maxLength: 40, size: 'max' });
  const resetDatabase = await saveDatabase();

  const property = fc.asyncProperty(anyQueue, async (commands) => {
    const { outcomes } = await family.parent.sendSync({ commands });

    expect(outcomes.map(({ commandId }) => commandId)).toEqual(commands.map(({ id }) => id));
  });
  await fc.assert(property.afterEach(resetDatabase), PROPERTY_OPTIONS);
});
