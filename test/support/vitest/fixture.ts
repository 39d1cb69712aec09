import { test as baseTest, inject, type TestAPI } from 'vitest';
import { TODAY } from '../../builders/records';
import {
  startProcessSystem,
  startSystem,
  type ProcessSystem,
  type SystemOptions,
  type TestSystem,
} from '../system';

/** Local time. Not near a quarter hour, where some time zone has a rate limit's window end. */
export const START_TIME = new Date(`${TODAY}T07:16:00`).getTime();

export function createSystemTest<System extends TestSystem | ProcessSystem>(
  start: (options: SystemOptions) => Promise<System>,
): TestAPI<{ system: System }> {
  return baseTest.extend<{ system: System }>({
    system: async ({ onTestFailed }, provideFixture) => {
      const templateDatabaseUrl = inject('templateDatabaseUrl');
      const system = await start({ startTime: START_TIME, templateDatabaseUrl });
      onTestFailed(() => console.error(system.logLines.join('')));
      await provideFixture(system);
      await system.close();
    },
  });
}

export const test = createSystemTest(startSystem);
export const testWithProcesses = createSystemTest(startProcessSystem);
