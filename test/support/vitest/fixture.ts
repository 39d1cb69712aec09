import { test as baseTest, inject, type TestAPI } from 'vitest';
import { START_TIME } from '../clock';
import {
  startProcessSystem,
  startSystem,
  type ProcessSystem,
  type SystemOptions,
  type TestSystem,
} from '../system';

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
