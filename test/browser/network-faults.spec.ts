import { expect, type Route } from '@playwright/test';
import { REQUEST_TIMEOUT_MS } from '@snackbox/core/api/client';
import { TODAY } from '../builders/records';
import { MUM } from '../support/family';
import { test } from './support/fixtures';

const EXPECTED_TEXT = `Mia's lunchbox for ${TODAY}: Apple.`;

const FOREIGN_RESPONSES: Record<string, Parameters<Route['fulfill']>[0]> = {
  'a captive portal': { status: 200, contentType: 'text/html', body: '<h1>Hotel Wi-Fi</h1>' },
  'a proxy that requires a login': { status: 401, json: { error: 'Unauthorized' } },
};

test('a hanging server leaves the app usable and truthful', async ({ system, openBuilder }) => {
  const app = await openBuilder();
  let isHanging = true;
  await app.page.route('**/sync', (route) => (isHanging ? undefined : route.continue()));

  await app.pickSnacks(['Apple']);
  await app.confirmBoxAndPauseClock();
  await app.page.clock.fastForward(3000);
  await expect(app.getText('Will send when online')).toBeVisible();
  await app.skipDone();
  await expect(app.getButton('Mia, box waiting to be sent')).toBeVisible();

  isHanging = false;
  await app.page.clock.fastForward(REQUEST_TIMEOUT_MS);
  await app.page.clock.resume();

  await expect.poll(() => system.listTextsTo(MUM)).toEqual([EXPECTED_TEXT]);
});

test('the app starts without waiting for a hanging server', async ({ openPicker }) => {
  const app = await openPicker();
  await app.page.route('**/sync', () => undefined);

  await app.page.reload();

  await app.pressButton('Mia');
  await app.expectPalette(['Apple, fruit', 'Banana, fruit', 'Water, drink']);
});

for (const [sender, response] of Object.entries(FOREIGN_RESPONSES)) {
  test(`the response of ${sender} counts as being offline`, async ({ system, openBuilder }) => {
    const app = await openBuilder();
    await app.page.route('**/sync', (route) => route.fulfill(response));

    await app.pickSnacks(['Apple']);
    await app.confirmBoxAndPauseClock();
    await expect(app.getText('Will send when online')).toBeVisible();

    await app.page.unrouteAll({ behavior: 'wait' });
    await app.page.clock.resume();
    await app.skipRetryDelay();
    await expect.poll(() => system.listTextsTo(MUM)).toEqual([EXPECTED_TEXT]);
  });
}

test('the parent area opens although the first download of its script failed', async ({
  openPicker,
}) => {
  const app = await openPicker();
  await app.page.route('**/adult-screens-*.js', (route) => route.abort(), { times: 1 });
  const failedRequest = app.page.waitForEvent('requestfailed', (request) =>
    request.url().includes('adult-screens'),
  );
  await app.page.reload();
  await failedRequest;

  await app.openParentArea();

  await expect(app.getButton('Lock')).toBeVisible();
});
