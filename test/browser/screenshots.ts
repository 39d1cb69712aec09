// `npm run screenshots`: captures the screen tour in each variant below into .cache/screenshots.
import path from 'node:path';
import { test, type AppOptions } from './support/fixtures';
import { TOUR_TIMEOUT_MS, tourScreens } from './support/screen-tour';
import { VIEWPORTS } from './support/viewports';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../.cache/screenshots');

const VARIANTS: Record<string, AppOptions> = {
  'phone-light': { viewport: VIEWPORTS.phone, deviceScaleFactor: 2 },
  'phone-dark-de': {
    viewport: VIEWPORTS.phone,
    deviceScaleFactor: 2,
    colorScheme: 'dark',
    locale: 'de-DE',
  },
  'phone-landscape-es': { viewport: VIEWPORTS.landscapePhone, locale: 'es-ES' },
  'small-phone-fr': { viewport: VIEWPORTS.smallPhone, locale: 'fr-FR' },
  'large-text-de': { viewport: VIEWPORTS.smallPhone, locale: 'de-DE', textScale: 2 },
  'tablet-light': { viewport: VIEWPORTS.landscapeTablet },
  desktop: { viewport: VIEWPORTS.desktop },
  'tablet-dark-de': { viewport: VIEWPORTS.portraitTablet, colorScheme: 'dark', locale: 'de-DE' },
};

test.describe.configure({ timeout: TOUR_TIMEOUT_MS });

for (const [variantName, options] of Object.entries(VARIANTS)) {
  test(variantName, async ({ system, launchApp }) => {
    // Reduced motion keeps a capture from landing in the middle of an animation.
    const app = await launchApp({ ...options, reducedMotion: 'reduce' });
    async function inspectScreen(screenName: string): Promise<void> {
      await app.page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, variantName, `${screenName}.png`),
      });
    }
    await tourScreens({ system, app, inspectScreen });
  });
}
