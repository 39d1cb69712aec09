import { expect } from '@playwright/test';
import { TODAY } from '../builders/records';
import { DAD, MUM } from '../support/family';
import { confirmPastBoxes, markStock } from '../support/household-actions';
import type { AppDriver } from './support/app-driver';
import { test } from './support/fixtures';

const DARK_BACKGROUND = 'rgb(28, 26, 25)';

async function addSnack(app: AppDriver, name: string, category: string): Promise<void> {
  await app.pressButton('Add snack');
  await app.getField('Name').fill(name);
  // The picture that the editor suggests for the name.
  await app.getButton(name).first().click();
  await app.getByRole('radio', category).click();
  await app.pressButton('Save');
}

async function addRecipient(app: AppDriver, { label, phone }: typeof MUM): Promise<void> {
  await app.pressButton('Add recipient');
  await app.getField('Label').fill(label);
  await app.getField('Phone number').fill(phone);
  await app.pressButton('Save');
}

test('1. Empty device shows the first steps', async ({ launchApp }) => {
  const app = await launchApp();
  await expect(app.page.getByRole('heading')).toHaveText([
    'Welcome to Snackbox',
    '1. Add snacks',
    '2. Add children',
    '3. Let them pick',
  ]);

  await app.pressButton('Get started');
  await app.signIn('parent@example.com');
  await app.getField('Household name').fill('Miller');
  await app.pressButton('Create household');
  await app.pressButton('Lock');

  await expect(app.getText('No children yet — ask a grown-up')).toBeVisible();
  await expect(app.page.getByRole('button')).toHaveAccessibleName('Parent area');
});

test('2. Snack and child setup', async ({ system, openApp }) => {
  const app = await openApp(await system.seedFamily({ childNames: [], foods: [], recipients: [] }));

  await app.openParentArea('Children');
  await app.pressButton('Add child');
  await app.getField('Name').fill('Mia');
  await app.pressButton('Save');
  await app.selectTab('Snacks');
  await addSnack(app, 'Apple', 'Fruit');
  await addSnack(app, 'Water', 'Drink');
  await app.pressButton('Lock');
  await app.pressButton('Mia');

  await app.expectPalette(['Apple, fruit', 'Water, drink']);
});

test('3. Confirmed box sends texts', async ({ system, openApp }) => {
  const app = await openApp(await system.seedFamily({ recipients: [] }));
  await app.openParentArea('Recipients');
  await addRecipient(app, MUM);
  await addRecipient(app, DAD);
  await app.pressButton('Lock');

  await app.pressButton('Mia');
  await app.pickSnacks(['Apple', 'Apple', 'Water']);
  await app.finishBox();

  await app.openParentArea();
  await expect(app.getByRole('group', 'Mia')).toContainText(/Sent \d\d:\d\d/);
  const expectedText = `Mia's lunchbox for ${TODAY}: Apple ×2, Water.`;
  expect(system.listTextsTo(MUM)).toEqual([expectedText]);
  expect(system.listTextsTo(DAD)).toEqual([expectedText]);
});

test('4. Unavailable snack cannot be picked', async ({ otherDevice, openBuilder }) => {
  await markStock(otherDevice, 'Apple', 'out');
  const app = await openBuilder();

  await app.getButton('Apple, fruit, unavailable').click({ force: true });

  await expect(app.getButton('Apple')).toBeDisabled();
  await app.expectDraft([]);
  await app.pressButton('Home');
  await app.openParentArea('Snacks');
  await expect(app.getButton('Apple, Fruit, Unavailable')).toBeVisible();
});

test('5. Double confirm is guarded', async ({ system, otherDevice, openBuilder }) => {
  const app = await openBuilder();
  await app.pickSnacks(['Apple']);
  await app.pressButton('Confirm');
  await expect(app.getButton('Yes')).toBeEnabled();
  await app.pauseClock();

  await app.getButton('Yes').click({ clickCount: 5 });

  await expect(app.getText('Sent to your grown-ups')).toBeVisible();
  await system.waitUntilSynced();
  expect(system.listTextsTo(MUM)).toHaveLength(1);
  expect(otherDevice.getBox('Mia').confirmCount).toBe(1);
});

test('6. Daily limit is enforced', async ({ otherDevice, openBuilder }) => {
  await otherDevice.confirmBox('Mia', ['Apple']);
  await otherDevice.confirmBox('Mia', ['Banana']);

  const app = await openBuilder();

  await expect(app.getText('Ask a grown-up to change it')).toBeVisible();
  await app.expectReadOnlyBox(['Banana']);
  await expect(app.page.getByRole('button')).toHaveAccessibleName('Home');
});

test('7. Favorites form from repeated picks', async ({ otherDevice, openBuilder }) => {
  await confirmPastBoxes(otherDevice, 'Mia', [['Water'], ['Water', 'Apple'], ['Apple', 'Water']]);

  const app = await openBuilder();

  await app.expectPalette(['Water, drink, favorite', 'Apple, fruit', 'Banana, fruit']);
});

test('8. Parent gate protects the parent area', async ({ openPicker }) => {
  const app = await openPicker();

  await app.pressButton('Parent area');
  await app.answerDeviceCheck('Cancel');

  await expect(app.getPickerHeading()).toBeVisible();
  await expect(app.page.getByRole('tab', { includeHidden: true })).toHaveCount(0);
});

test('9. Household syncs to the second parent', async ({ otherDevice, openPicker, launchApp }) => {
  const firstApp = await openPicker();
  const { inviteCode } = await otherDevice.parent.callApi('getInvite', {});
  const secondApp = await launchApp();
  await secondApp.pressButton('Skip');
  await secondApp.signIn('second.parent@example.com');
  await secondApp.getField('Invite code').fill(inviteCode);
  await secondApp.pressButton('Join household');
  await secondApp.pressButton('Lock');
  await secondApp.pressButton('Mia');
  await firstApp.openParentArea('Snacks');
  // With its timers stopped, the second device gets the change by push or not at all.
  await secondApp.pauseClock();

  await firstApp.getByRole('switch', 'Water available').click();

  await expect(secondApp.getButton('Water, drink, unavailable')).toBeDisabled();
});

test('10. Device shows only chosen children', async ({ openPicker }) => {
  const firstApp = await openPicker();
  const secondApp = await openPicker();

  await secondApp.openParentArea('Settings');
  await secondApp.getByRole('checkbox', 'Mia').click();
  await secondApp.pressButton('Lock');

  await expect(secondApp.getButton('Leo')).toBeVisible();
  await expect(secondApp.getButton('Mia')).toBeHidden();
  await firstApp.page.reload();
  await expect(firstApp.getButton('Leo')).toBeVisible();
  await expect(firstApp.getButton('Mia')).toBeVisible();
});

test('11. Offline confirmation sends later', async ({ system, openBuilder }) => {
  const app = await openBuilder();
  await app.disconnectNetwork();
  await app.pickSnacks(['Apple']);
  await app.confirmBoxAndPauseClock();
  await expect(app.getText('Will send when online')).toBeVisible();
  expect(system.listTextsTo(MUM)).toEqual([]);

  await app.page.clock.resume();
  await app.reconnectNetwork();

  await expect(app.getButton('Mia, box ready')).toBeVisible();
  await system.waitUntilSynced();
  expect(system.listTextsTo(MUM)).toEqual([`Mia's lunchbox for ${TODAY}: Apple.`]);
});

test('12. Language and appearance settings apply', async ({ system, openPicker }) => {
  const app = await openPicker({ colorScheme: 'light' });

  await app.openParentArea('Settings');
  await app.getByRole('radio', 'Dark').click();
  await app.getByRole('radio', 'Français').click();
  app.language = 'fr';
  await app.pressButton('Lock');

  await expect(app.getPickerHeading()).toContainText('Qui');
  await expect(app.page.getByRole('main')).toHaveCSS('background-color', DARK_BACKGROUND);
  await app.sendBox('Mia', ['Apple']);
  await expect
    .poll(() => system.listTextsTo(MUM))
    .toEqual([
      expect.stringMatching(/^Mia a rempli sa boîte à goûter du 07\/01\/2027\s: Apple\.$/),
    ]);
});
