import path from 'node:path';
import {
  test as baseTest,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { selectLanguage } from '@snackbox/core/records/language';
import { TODAY } from '../../builders/records';
import type { TestDevice } from '../../support/device';
import type { FamilyOptions } from '../../support/family';
import { startSystem, type ProcessSystem, type TestSystem } from '../../support/system';
import { AppDriver, type TabName } from './app-driver';

const DEV_APP_DIRECTORY = path.join(import.meta.dirname, '../../../.cache/dev-app');
const DEFAULT_FONT_SIZE_PX = 16;

/** The server runs in this process, except in the tests of the production build. */
export type BrowserSystem = TestSystem | ProcessSystem;

export interface AppOptions extends BrowserContextOptions {
  /** Sets the browser's default font size, as a user does in its settings. */
  readonly textScale?: number;
}

interface Fixtures {
  /** The local time at which the server's and the browsers' clocks start. */
  startTime: string;
  /** Replaces parts of the default household of `otherDevice`. */
  familyOptions: FamilyOptions;
  system: BrowserSystem;
  /** Opens a fresh install of the dev entry in a browser context of its own. */
  launchApp: (options?: AppOptions) => Promise<AppDriver>;
  /** Like `launchApp`, and signs in. */
  openApp: (account: { email: string }, options?: AppOptions) => Promise<AppDriver>;
  /** A device without screens. Its household has Mia and Leo; Apple, Banana and Water; and Mum. */
  otherDevice: TestDevice;
  /** Opens the child picker of that household, with all that `otherDevice` has done so far. */
  openPicker: (options?: AppOptions) => Promise<AppDriver>;
  /** Like `openPicker`, and taps Mia. */
  openBuilder: (options?: AppOptions) => Promise<AppDriver>;
  /** Like `openPicker`, and passes the gate. */
  openParentArea: (tabName: TabName, options?: AppOptions) => Promise<AppDriver>;
}

async function setTextScale(page: Page, textScale: number): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.setFontSizes', {
    fontSizes: { standard: DEFAULT_FONT_SIZE_PX * textScale },
  });
}

export const test = baseTest.extend<Fixtures>({
  startTime: [`${TODAY}T07:16:00`, { option: true }],
  familyOptions: [{}, { option: true }],

  system: async ({ startTime }, provideFixture) => {
    const config = { webDirectory: DEV_APP_DIRECTORY };
    const system = await startSystem({ startTime: new Date(startTime).getTime(), config });
    await provideFixture(system);
    await system.close();
  },

  launchApp: async ({ browser, system }, provideFixture) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];

    await provideFixture(async ({ textScale, ...contextOptions } = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      context.on('weberror', (webError) => uncaughtErrors.push(webError.error()));
      await context.clock.install({ time: system.clock.getTime() });

      const page = await context.newPage();
      if (textScale) await setTextScale(page, textScale);
      await page.goto(system.server.url);
      return new AppDriver(
        page,
        system.smtpServer,
        selectLanguage([contextOptions.locale ?? 'en']),
      );
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },

  openApp: async ({ launchApp }, provideFixture) => {
    await provideFixture(async ({ email }, options) => {
      const app = await launchApp(options);
      await app.pressButton('Skip');
      await app.signIn(email);
      return app;
    });
  },

  otherDevice: async ({ system, familyOptions }, provideFixture) => {
    await provideFixture(await system.openDevice(await system.seedFamily(familyOptions)));
  },

  openPicker: async ({ system, otherDevice, openApp }, provideFixture) => {
    await provideFixture(async (options) => {
      await system.waitUntilSynced();
      const app = await openApp(otherDevice.parent, options);
      await expect(app.getPickerHeading()).toBeVisible();
      return app;
    });
  },

  openBuilder: async ({ openPicker }, provideFixture) => {
    await provideFixture(async (options) => {
      const app = await openPicker(options);
      await app.pressButton('Mia');
      return app;
    });
  },

  openParentArea: async ({ openPicker }, provideFixture) => {
    await provideFixture(async (tabName, options) => {
      const app = await openPicker(options);
      await app.openParentArea(tabName);
      return app;
    });
  },
});
