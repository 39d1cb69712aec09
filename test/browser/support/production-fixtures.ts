import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PIN } from '../../support/credentials';
import { startProcessSystem } from '../../support/system';
import type { AppDriver, TabName } from './app-driver';
import { test as baseTest } from './fixtures';

const BUILD_DIRECTORY = path.join(import.meta.dirname, '../../../dist');

interface ProductionFixtures {
  /** A copy of the build outside the checkout, where no `node_modules` can be resolved. */
  deployDirectory: string;
}

/** Resolves once the app can start without a network. */
export async function waitForServiceWorker({ page }: AppDriver): Promise<void> {
  await page.evaluate(async () => {
    const { serviceWorker } = navigator;
    if (serviceWorker.controller) return;
    await new Promise((resolve) => serviceWorker.addEventListener('controllerchange', resolve));
  });
}

/** From the child picker. */
export async function openParentAreaWithPin(app: AppDriver, tabName: TabName): Promise<void> {
  await app.pressButton('Parent area');
  await app.getField('PIN').fill(PIN);
  await app.pressButton('Open');
  await app.selectTab(tabName);
}

/** Runs the output of `npm run build` in place of the in-process server and the dev entry. */
export const test = baseTest.extend<ProductionFixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern here.
  deployDirectory: async ({}, provideFixture) => {
    const directory = await mkdtemp(path.join(tmpdir(), 'snackbox-deploy-'));
    await cp(BUILD_DIRECTORY, directory, { recursive: true });
    await provideFixture(directory);
    await rm(directory, { recursive: true });
  },

  system: async ({ deployDirectory, startTime }, provideFixture) => {
    const system = await startProcessSystem({
      startTime: new Date(startTime).getTime(),
      builtEntryFile: path.join(deployDirectory, 'server/main.mjs'),
    });
    await provideFixture(system);
    await system.close();
  },

  openApp: async ({ openApp }, provideFixture) => {
    await provideFixture(async (account, options) => {
      const app = await openApp(account, options);
      await app.choosePin(PIN);
      await waitForServiceWorker(app);
      return app;
    });
  },
});
