import { expect } from '@playwright/test';
import { TODAY } from '../builders/records';
import { MUM } from '../support/family';
import { editChild } from '../support/household-actions';
import { test } from './support/fixtures';

const BANANA_TEXT = `Mia's lunchbox for ${TODAY}: Banana.`;

test('a confirmation older than the latest is reverted and explained', async ({
  system,
  otherDevice,
  openBuilder,
}) => {
  const app = await openBuilder();
  await app.disconnectNetwork();
  await app.pickSnacks(['Apple']);
  await app.finishBox();
  await app.pressButton('Mia');
  system.clock.advanceTime(10_000);
  await otherDevice.confirmBox('Mia', ['Banana']);
  await system.waitUntilSynced();

  await app.reconnectNetwork();

  await expect(
    app.getText('A newer box was chosen on another device, so that one stays.'),
  ).toBeVisible();
  await app.expectReadOnlyBox(['Banana']);
  await app.page.reload();
  await app.openParentArea();
  await expect(app.getByRole('group', 'Mia')).toContainText('An earlier choice arrived late');
  expect(system.listTextsTo(MUM)).toEqual([BANANA_TEXT]);
});

test('a confirmation past the daily limit ends Done and is explained', async ({
  system,
  otherDevice,
  openBuilder,
}) => {
  // Calm keeps Done open until the rejection arrives.
  await editChild(otherDevice, 'Mia', { dailyConfirmLimit: 1, calm: true });
  const app = await openBuilder();
  await app.disconnectNetwork();
  await otherDevice.confirmBox('Mia', ['Banana']);
  await system.waitUntilSynced();
  await app.page.clock.fastForward(10_000);
  await app.pickSnacks(['Apple']);
  await app.confirmBox();

  await app.reconnectNetwork();

  await expect(
    app.getText("That box can't be changed any more, so the earlier one stays."),
  ).toBeVisible();
  await expect(app.getDoneHeading()).toBeHidden();
  await app.expectReadOnlyBox(['Banana']);
  await app.page.reload();
  await app.openParentArea();
  await expect(app.getByRole('group', 'Mia')).toContainText('after the daily limit');
  expect(system.listTextsTo(MUM)).toEqual([BANANA_TEXT]);
});
