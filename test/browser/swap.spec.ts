import { expect } from '@playwright/test';
import { TODAY } from '../builders/records';
import { MUM } from '../support/family';
import { editChild, markStock, runBoxCommand } from '../support/household-actions';
import { test } from './support/fixtures';

test.describe('when a snack runs out in a box at its daily limit', () => {
  test.beforeEach(async ({ otherDevice }) => {
    await editChild(otherDevice, 'Mia', { dailyConfirmLimit: 1 });
    await otherDevice.confirmBox('Mia', ['Apple', 'Water']);
    await markStock(otherDevice, 'Apple', 'out');
  });

  test('the child picks another, which does not count', async ({
    system,
    otherDevice,
    openPicker,
  }) => {
    const app = await openPicker();
    await app.pressButton('Mia, something to swap');
    await app.expectDraft(['Apple, unavailable', 'Water']);

    await app.pickSnacks(['Banana']);
    await app.confirmBox();

    await expect
      .poll(() => system.listTextsTo(MUM))
      .toContain(`Mia's lunchbox for ${TODAY}: Banana, Water.`);
    await system.waitUntilSynced();
    expect(otherDevice.getBox('Mia').confirmCount).toBe(1);
  });

  test('the child may leave the gap', async ({ system, openBuilder }) => {
    const app = await openBuilder();

    await app.confirmBox();

    await expect
      .poll(() => system.listTextsTo(MUM))
      .toContain(`Mia's lunchbox for ${TODAY}: Water.`);
  });

  test('the other slots cannot change', async ({ openBuilder }) => {
    const app = await openBuilder();

    await app.pressButton('Slot 2, Water');
    await expect(app.getAnnouncement()).toHaveText('That one stays in your box.');
    await app.pickSnacks(['Banana', 'Banana']);

    await app.expectDraft(['Banana', 'Water']);
  });

  test('a packed box stays closed', async ({ otherDevice, openPicker }) => {
    await runBoxCommand(otherDevice, 'markPacked', 'Mia');
    const app = await openPicker();

    await app.pressButton('Mia, box packed');

    await expect(app.getText('Your box is packed')).toBeVisible();
    await expect(app.page.getByRole('button')).toHaveAccessibleName('Home');
  });
});

test('a snack that ran out does not undo a waiting confirmation', async ({
  system,
  otherDevice,
  openBuilder,
}) => {
  const app = await openBuilder();
  await app.disconnectNetwork();
  await app.pickSnacks(['Apple']);
  await app.finishBox();
  await markStock(otherDevice, 'Apple', 'out');
  await system.waitUntilSynced();

  await app.reconnectNetwork();

  await expect.poll(() => system.listTextsTo(MUM)).toEqual([`Mia's lunchbox for ${TODAY}: Apple.`]);
  await app.openParentArea();
  await expect(app.getByRole('checkbox', 'Apple, Ran out')).toBeVisible();
});
