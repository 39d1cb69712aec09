import { expect } from '@playwright/test';
import { TODAY } from '../builders/records';
import { MUM } from '../support/family';
import { markStock, runBoxCommand } from '../support/household-actions';
import { test } from './support/fixtures';
import { getChildCard, saveEditor } from './support/parent-actions';

test.beforeEach(({ otherDevice }) => otherDevice.confirmBox('Mia', ['Apple', 'Water']));

test("the packing list shows a snack's note", async ({ openParentArea }) => {
  const app = await openParentArea('Snacks');
  await app.pressButton('Apple');
  await app.getField('Note for packing').fill('peeled');
  await saveEditor(app);

  await app.selectTab('Today');

  await expect(app.getByRole('checkbox', 'Apple, peeled')).toBeVisible();
});

test("each parent sees the other's ticks", async ({ openParentArea }) => {
  const firstPhone = await openParentArea('Today');
  const secondPhone = await openParentArea('Today');

  await firstPhone.getByRole('checkbox', 'Apple').click();
  await secondPhone.getByRole('checkbox', 'Water').click();

  for (const { page } of [firstPhone, secondPhone]) {
    await expect(page.getByRole('checkbox', { checked: true })).toHaveText(['Apple', 'Water']);
  }
});

test('Packed shows the child a closed box', async ({ openParentArea }) => {
  const app = await openParentArea('Today');

  await app.pressButton('Packed');
  await app.pressButton('Lock');
  await app.pressButton('Mia, box packed');

  await expect(app.getText('Your box is packed')).toBeVisible();
  await expect(app.getButton('Change')).toBeHidden();
});

test('Today reports a choice that arrives after Packed', async ({
  otherDevice,
  openParentArea,
}) => {
  const app = await openParentArea('Today');
  otherDevice.network.disconnect();
  await otherDevice.confirmBox('Mia', ['Banana']);
  await app.pressButton('Packed');
  await expect
    .poll(async () => [...(await otherDevice.parent.fetchState()).boxes.values()])
    .toMatchObject([{ packing: { packed: true } }]);

  otherDevice.network.reconnect();
  await otherDevice.requestSnapshot();

  const card = getChildCard(app, 'Mia');
  await expect(card).toContainText(
    'Mia chose something else on another device after this box was packed.',
  );
  await expect(card.getByRole('listitem')).toHaveText(['Apple', 'Water']);
});

test('Today asks to repack when Packed arrives after a new choice', async ({
  system,
  otherDevice,
  openParentArea,
}) => {
  const app = await openParentArea('Today');
  const offlinePhone = await system.openDevice(otherDevice.parent);
  offlinePhone.network.disconnect();
  await runBoxCommand(offlinePhone, 'markPacked', 'Mia');
  await otherDevice.confirmBox('Mia', ['Banana']);
  await system.waitUntilSynced();

  offlinePhone.network.reconnect();
  await offlinePhone.requestSnapshot();

  const card = getChildCard(app, 'Mia');
  await expect(card).toContainText('What was packed is not what Mia chose last.');
  await expect(card.getByRole('listitem')).toHaveText(['Banana']);
  await app.pressButton('Packed');
  await expect(card).not.toContainText('What was packed');
});

test('Today marks a snack that ran out', async ({ otherDevice, openParentArea }) => {
  const app = await openParentArea('Today');

  await markStock(otherDevice, 'Apple', 'out');

  await expect(app.getByRole('checkbox', 'Apple, Ran out')).toBeVisible();
  await expect(getChildCard(app, 'Mia')).toContainText('Mia can swap it or leave a gap.');
});

test('a parent chooses for a child and returns to Today', async ({ system, openParentArea }) => {
  const app = await openParentArea('Today');

  await app.pressButton('Choose for Leo');
  await app.pickSnacks(['Banana']);
  await app.confirmBox();

  await expect(getChildCard(app, 'Leo')).toContainText('Mum: sent');
  expect(system.listTextsTo(MUM).at(-1)).toBe(`Leo's lunchbox for ${TODAY}: Banana.`);
});
