import { createResourceStack } from '@snackbox/dev/runner/resource-stack';
import { createCheckpoint } from '../database-checkpoint';
import { createExampleFamily, type ExampleFamily } from '../example-family';
import { test } from './fixture';

interface ExampleFixtures {
  /** Its tablet is offline, so that it keeps the initial records. */
  readonly family: ExampleFamily;
  /** Saves the database, and returns the function that resets it to that state. */
  readonly saveDatabase: () => Promise<() => Promise<void>>;
}

export const testWithExamples = test.extend<ExampleFixtures>({
  family: async ({ system }, provideFixture) => {
    const family = await createExampleFamily(system);
    family.tablet.network.disconnect();
    await provideFixture(family);
  },
  saveDatabase: async ({ system }, provideFixture) => {
    const checkpoints = createResourceStack();
    await provideFixture(
      async () => checkpoints.add(await createCheckpoint(system.database)).restore,
    );
    await checkpoints.close();
  },
});
