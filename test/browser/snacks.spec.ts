import { expect } from '@playwright/test';
import { editSnack } from '../support/household-actions';
import { test } from './support/fixtures';
import { deleteRecord, saveEditor } from './support/parent-actions';

test('search ignores case and accents', async ({ otherDevice, openParentArea }) => {
  await editSnack(otherDevice, 'Banana', { name: 'Crème brûlée' });
  const app = await openParentArea('Snacks');

  await app.getField('Search').fill('BRULEE');

  await expect(app.getButton('Apple')).toBeHidden();
  await expect(app.getButton('Crème brûlée')).toBeVisible();
});

test('common foods from several searches are added with one Save', async ({ openParentArea }) => {
  const app = await openParentArea('Snacks');
  await app.pressButton('Pick from common foods');
  await expect(app.getByRole('checkbox', 'Apple')).toBeDisabled();

  await app.getByRole('checkbox', 'Pear').click();
  await app.getField('Search').fill('pretz');
  await app.getByRole('checkbox', 'Pretzel').click();
  await saveEditor(app);

  await expect(app.getButton('Pear, Fruit')).toBeVisible();
  await expect(app.getButton('Pretzel, Grain')).toBeVisible();
});

test('a deleted snack leaves the list on every device', async ({ otherDevice, openParentArea }) => {
  const app = await openParentArea('Snacks');

  await deleteRecord(app, 'Apple');

  await expect(app.getButton('Apple')).toBeHidden();
  await expect.poll(() => otherDevice.getSnack('Apple').deleted).toBe(true);
});

test('a queued edit to a snack deleted elsewhere is refused with a toast', async ({
  otherDevice,
  system,
  openParentArea,
}) => {
  const app = await openParentArea('Snacks');
  await app.pressButton('Apple');
  await app.getField('Name').fill('Pink Lady');
  await app.page.route('**/sync', (route) => route.abort());
  await saveEditor(app);
  await expect(app.getButton('Pink Lady')).toBeVisible();
  await otherDevice.runCommand({ type: 'deleteSnack', snackId: otherDevice.getSnack('Apple').id });
  await system.waitUntilSynced();

  await app.page.unroute('**/sync');

  await expect(
    app.getText('That snack has been deleted, so the change was not saved.'),
  ).toBeVisible();
  await expect(app.getButton('Pink Lady')).toBeHidden();
});

test('a snack renamed on another device moves to its new position', async ({
  otherDevice,
  openParentArea,
}) => {
  const app = await openParentArea('Snacks');
  await expect(app.page.getByRole('switch').first()).toHaveAccessibleName('Apple available');

  await editSnack(otherDevice, 'Apple', { name: 'Red apple' });

  await expect(app.page.getByRole('switch').nth(1)).toHaveAccessibleName('Red apple available');
});
