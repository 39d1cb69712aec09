import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from '../support/chromium';
import { VIEWPORTS } from './support/viewports';

export default defineConfig({
  outputDir: '../../test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: getChromiumLaunchOptions(),
    actionTimeout: 20_000,
    locale: 'en-GB',
    viewport: VIEWPORTS.phone,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'tests', testMatch: '**/*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts' },
  ],
});
