import { test as baseTest, inject } from 'vitest';
import { startSystem, type TestSystem } from '../system';

export const TODAY = '2027-01-07';

/** Local time. Not near a quarter hour, where some time zone has a rate limit's window end. */
const START_TIME = new Date(`${TODAY}T07:16:00`).getTime();

export const test = baseTest.extend<{ system: TestSystem }>({
  system: async ({ onTestFailed }, provideFixture) => {
    const templateDatabaseUrl = inject('templateDatabaseUrl');
    const system = await startSystem({ startTime: START_TIME, templateDatabaseUrl });
    onTestFailed(() => console.error(system.logLines.join('')));
    await provideFixture(system);
    await system.close();
  },
});
