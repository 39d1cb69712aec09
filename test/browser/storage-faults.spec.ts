import { expect } from '@playwright/test';
import { TODAY } from '../builders/records';
import { MUM } from '../support/family';
import { test } from './support/fixtures';
import { corruptEntries, fillStorage, listStoredKeys } from './support/stored-data';

test('a full store is reported instead of Done, and the draft stays', async ({
  system,
  openBuilder,
}) => {
  const app = await openBuilder();
  await app.pickSnacks(['Apple']);
  await expect.poll(() => system.database.countRows('boxes')).toBe(1);
  const freeStorage = await fillStorage(app.page);

  await app.confirmBox();

  await expect(
    app.getText("This device couldn't save that. Free up some storage and try again."),
  ).toBeVisible();
  await app.expectDraft(['Apple']);
  expect(system.listTextsTo(MUM)).toEqual([]);

  await freeStorage();
  await app.confirmBoxAndPauseClock();
  await expect(app.getText('Sent to your grown-ups')).toBeVisible();
});

test('damaged records are fetched again, and the queue is still sent', async ({
  system,
  openBuilder,
}) => {
  const app = await openBuilder();
  await app.page.route('**/sync', (route) => route.abort());
  await app.pickSnacks(['Apple']);
  await app.confirmBox();
  const keys = await listStoredKeys(app.page);

  await corruptEntries(
    app.page,
    keys.filter((key) => /\/(children|snacks|cursor)\//.test(key)),
  );
  await app.page.reload();
  await expect(app.getText('Waiting for a connection')).toBeVisible();
  await app.page.unrouteAll({ behavior: 'wait' });
  await app.skipRetryDelay();

  await expect(app.getButton('Mia, box ready')).toBeVisible();
  await expect.poll(() => system.listTextsTo(MUM)).toEqual([`Mia's lunchbox for ${TODAY}: Apple.`]);
});

test('a damaged queue is quarantined and reported', async ({ openBuilder }) => {
  const app = await openBuilder();
  await app.page.route('**/sync', (route) => route.abort());
  await app.pickSnacks(['Apple']);
  await app.confirmBox();
  const queueKeys = (await listStoredKeys(app.page)).filter((key) => key.includes('/queue/'));

  await corruptEntries(app.page, queueKeys);
  await app.page.reload();

  await app.openParentArea();
  await expect(app.page.getByRole('tabpanel')).toContainText('damaged and has been set aside');
  const keys = await listStoredKeys(app.page);
  expect(keys.filter((key) => key.startsWith('quarantine/'))).toHaveLength(queueKeys.length);
});
