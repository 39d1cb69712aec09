import { expect } from '@playwright/test';
import { confirmPastBoxes, editSnack, markStock } from '../support/household-actions';
import { test } from './support/fixtures';
import { CLIPBOARD_ACCESS, leaveAppAndReturn, readCopiedText } from './support/parent-actions';

test('low and unavailable snacks are listed, favorites first', async ({
  otherDevice,
  openParentArea,
}) => {
  await confirmPastBoxes(otherDevice, 'Mia', [['Water'], ['Water'], ['Water']]);
  const app = await openParentArea('Snacks');

  await app.getByRole('switch', 'Apple available').click();
  await app.getByRole('checkbox', 'Water running low').click();
  await app.pressButton('Shopping list, 2');

  await expect(app.page.getByRole('tabpanel')).toMatchAriaSnapshot(`
    - checkbox "Water, Running low, favorite"
    - checkbox "Apple, Ran out"
  `);
});

test('a tick made offline restocks the snack for everyone later', async ({
  otherDevice,
  openParentArea,
}) => {
  await markStock(otherDevice, 'Apple', 'out');
  const app = await openParentArea('Snacks');
  await app.disconnectNetwork();

  await app.pressButton('Shopping list');
  await app.getByRole('checkbox', 'Apple').click();
  await expect(app.getByRole('checkbox', 'Apple, Restocked')).toBeChecked();
  await app.reconnectNetwork();

  await expect.poll(() => otherDevice.getSnack('Apple').available).toBe(true);
});

test('a wrong tick can be undone', async ({ otherDevice, openParentArea }) => {
  await markStock(otherDevice, 'Apple', 'low');
  const app = await openParentArea('Snacks');
  await app.pressButton('Shopping list');

  await app.getByRole('checkbox', 'Apple, Running low').click();
  await app.getByRole('checkbox', 'Apple, Restocked').click();

  await expect(app.getByRole('checkbox', 'Apple, Running low')).not.toBeChecked();
});

test('the list is still open after the phone was put away', async ({
  otherDevice,
  openParentArea,
}) => {
  await markStock(otherDevice, 'Apple', 'out');
  const app = await openParentArea('Snacks');
  await app.pressButton('Shopping list');

  await leaveAppAndReturn(app);

  await expect(app.getByRole('checkbox', 'Apple, Ran out')).toBeVisible();
});

test('the list is shared as text, with its notes', async ({ otherDevice, openParentArea }) => {
  await markStock(otherDevice, 'Apple', 'out');
  await markStock(otherDevice, 'Water', 'low');
  await editSnack(otherDevice, 'Water', { note: 'still' });
  const app = await openParentArea('Snacks', CLIPBOARD_ACCESS);
  // Chromium has a share sheet on some systems only. Without one, the app copies the text.
  await app.page.evaluate(() => Reflect.deleteProperty(Navigator.prototype, 'share'));

  await app.pressButton('Shopping list');
  await app.pressButton('Share list');

  expect(await readCopiedText(app)).toBe('Shopping list\n• Apple\n• Water (still)');
});
