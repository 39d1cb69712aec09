import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { test } from './support/fixtures';
import { findLayoutFaults } from './support/layout-faults';
import { tourScreens, TOUR_TIMEOUT_MS } from './support/screen-tour';
import { VIEWPORTS } from './support/viewports';

const AXE_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa', 'best-practice'];

test.describe.configure({ timeout: TOUR_TIMEOUT_MS });

async function findAxeViolations(page: Page): Promise<string[]> {
  // Legacy mode runs in the page itself instead of opening a second one for each screen.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(AXE_TAGS)
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

for (const colorScheme of ['light', 'dark'] as const) {
  test(`axe finds nothing on any screen in the ${colorScheme} theme`, async ({
    system,
    launchApp,
  }) => {
    const app = await launchApp({ colorScheme });
    await tourScreens({
      system,
      app,
      inspectScreen: async (screenName) => {
        expect.soft(await findAxeViolations(app.page), screenName).toEqual([]);
      },
    });
  });
}

for (const locale of ['de-DE', 'fr-FR']) {
  test(`no text is clipped or overlaps at 200% on a 320 dp screen in ${locale}`, async ({
    system,
    launchApp,
  }) => {
    const app = await launchApp({ locale, viewport: VIEWPORTS.smallPhone, textScale: 2 });
    await expect(app.getText('Get started')).toHaveCSS('font-size', '30px');
    await tourScreens({
      system,
      app,
      inspectScreen: async (screenName) => {
        expect.soft(await findLayoutFaults(app.page), screenName).toEqual([]);
      },
    });
  });
}

test('the layout check reports a text that is cut off', async ({ launchApp }) => {
  const app = await launchApp();
  await app.getText('Skip').evaluate((text) => (text.style.height = '5px'));
  expect(await findLayoutFaults(app.page)).toEqual(['"Skip" is clipped']);
});

test('the page declares the language that it is shown in', async ({ launchApp }) => {
  const app = await launchApp({ locale: 'es-ES' });
  await expect(app.page.locator('html')).toHaveAttribute('lang', 'es');
});
