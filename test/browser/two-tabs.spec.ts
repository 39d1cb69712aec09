import { expect } from '@playwright/test';
import { TODAY } from '../builders/records';
import { MUM } from '../support/family';
import { test } from './support/fixtures';

const BLOCKED_TITLE = 'Snackbox is open in another tab';

test('a second tab waits while the first keeps working', async ({ openBuilder }) => {
  const firstTab = await openBuilder();

  const secondTab = await firstTab.openNewTab();

  await expect(secondTab.getText(BLOCKED_TITLE)).toBeVisible();
  await firstTab.pickSnacks(['Apple']);
  await firstTab.expectDraft(['Apple']);
});

test('boxes queued in two tabs are each sent once', async ({ system, openPicker }) => {
  const firstTab = await openPicker();
  const context = firstTab.page.context();
  await context.route('**/sync', (route) => route.abort());
  await firstTab.sendBox('Mia', ['Apple']);
  const secondTab = await firstTab.openNewTab();
  await secondTab.pressButton('Use here');
  await secondTab.sendBox('Leo', ['Water']);

  await firstTab.pressButton('Use here');
  await expect(secondTab.getText(BLOCKED_TITLE)).toBeVisible();
  await context.unrouteAll({ behavior: 'wait' });
  await firstTab.skipRetryDelay();

  await expect(firstTab.getButton('Leo, box ready')).toBeVisible();
  await system.waitUntilSynced();
  expect(system.listTextsTo(MUM)).toEqual([
    `Mia's lunchbox for ${TODAY}: Apple.`,
    `Leo's lunchbox for ${TODAY}: Water.`,
  ]);
});
