import { expect } from '@playwright/test';
import { buildAddRecipient } from '@snackbox/dev/runner/seeding';
import { DAD, MUM } from '../support/family';
import { rejectTextsTo } from '../support/gateway-faults';
import { test } from './support/fixtures';
import { deleteRecord, saveEditor } from './support/parent-actions';

const INVALID_NUMBERS = [
  { input: '12345', expectedError: "That isn't a valid phone number." },
  { input: '020 7946 0123', expectedError: "That number can't receive texts." },
  { input: '+49 171 3920012', expectedError: 'Another recipient already has that number.' },
];

test('a number that cannot be used blocks Save with an inline error', async ({
  openParentArea,
}) => {
  const app = await openParentArea('Recipients');
  await app.pressButton('Add recipient');
  await app.getField('Label').fill('Grandma');

  for (const { input, expectedError } of INVALID_NUMBERS) {
    await app.getField('Phone number').fill(input);
    await app.pressButton('Save');
    await expect(app.page.getByRole('alert')).toContainText(expectedError);
  }
});

test("a national number takes the device's country, shown before saving", async ({
  openParentArea,
}) => {
  const app = await openParentArea('Recipients', { locale: 'en-US' });
  await app.pressButton('Add recipient');
  await app.getField('Label').fill('Dad');

  await app.getField('Phone number').fill('(202) 555-0123');

  await expect(app.getText('United States of America · +1 202 555 0123')).toBeVisible();
  await saveEditor(app);
  await expect(app.getButton('Dad, +1 202 555 0123')).toBeVisible();
});

test('a number that another device added first is explained and reverted', async ({
  system,
  otherDevice,
  openParentArea,
}) => {
  const app = await openParentArea('Recipients');
  await app.page.route('**/sync', (route) => route.abort());
  await app.pressButton('Mum');
  await app.getField('Phone number').fill(DAD.phone);
  await saveEditor(app);
  await expect(app.getButton('Mum, +1 202 555 0123')).toBeVisible();
  await otherDevice.runCommand(buildAddRecipient(DAD));
  await system.waitUntilSynced();

  await app.page.unroute('**/sync');

  await expect(app.getText('Another recipient already has that number.')).toBeVisible();
  await expect(app.getButton('Mum, +49 171 3920012')).toBeVisible();
});

test('a double tap sends one test text', async ({ system, openParentArea }) => {
  const app = await openParentArea('Recipients');

  await app.getButton('Send test text to Mum').dblclick();

  await expect(app.getText('Test text: sent')).toBeVisible();
  await system.waitUntilSynced();
  expect(system.listTextsTo(MUM)).toEqual([expect.stringContaining('Snackbox test')]);
});

test('a failed test text says why', async ({ system, openParentArea }) => {
  rejectTextsTo(system.gateway, MUM);
  const app = await openParentArea('Recipients');

  await app.pressButton('Send test text to Mum');

  await expect(
    app.getText('Test text: The SMS service refused the text. (No route to ***)'),
  ).toBeVisible();
});

test('switching off the only recipient shows the badge', async ({ openParentArea }) => {
  const app = await openParentArea('Recipients');

  await app.getByRole('switch', 'Send texts to Mum').click();

  await expect(app.getByRole('tab', 'Recipients, nobody gets texts')).toBeVisible();
});

test('deleting the only recipient shows the empty state', async ({ openParentArea }) => {
  const app = await openParentArea('Recipients');

  await deleteRecord(app, 'Mum');

  await expect(app.getByRole('heading', 'No recipients yet')).toBeVisible();
});
