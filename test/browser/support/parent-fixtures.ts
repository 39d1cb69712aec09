import type { FamilyOptions } from '../../support/family';
import type { AppDriver, TabName } from './app-driver';
import { test as baseTest, type AppOptions } from './fixtures';

interface ParentFixtures {
  /** Replaces parts of the default household of `otherDevice`. */
  familyOptions: FamilyOptions;
  /** Like `openPicker`, and passes the gate. */
  openParentArea: (tabName: TabName, options?: AppOptions) => Promise<AppDriver>;
}

export const test = baseTest.extend<ParentFixtures>({
  familyOptions: [{}, { option: true }],

  otherDevice: async ({ system, familyOptions }, provideFixture) => {
    await provideFixture(await system.openDevice(await system.seedFamily(familyOptions)));
  },

  openParentArea: async ({ openPicker }, provideFixture) => {
    await provideFixture(async (tabName, options) => {
      const app = await openPicker(options);
      await app.openParentArea(tabName);
      return app;
    });
  },
});
