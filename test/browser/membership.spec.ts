import { expect } from '@playwright/test';
import { DAD, MUM } from '../support/family';
import { test } from './support/fixtures';
import { tapPosition } from './support/parent-actions';
import { listStoredKeys } from './support/stored-data';

const SECOND_EMAIL = 'second.parent@example.com';

test.use({ familyOptions: { recipients: [MUM, DAD] } });

test('a parent signs out a lost device', async ({ system, otherDevice, openParentArea }) => {
  const lostSession = await system.addSession(otherDevice.parent, 'Old tablet');
  const app = await openParentArea('Settings');
  await app.pressButton('Members and devices');
  const deviceRow = app.getByRole('group', 'Old tablet');
  await expect(deviceRow).toContainText('Last contact: 7 Jan 2027');

  await app.pressButton('Sign out', deviceRow);
  await app.pressDialogButton('Sign out');

  await expect(app.page.getByRole('dialog')).toBeHidden();
  await expect(deviceRow).toBeHidden();
  await expect(lostSession.sendSync()).rejects.toMatchObject({ code: 'session-revoked' });
});

test("a removed member's open app returns to sign-in", async ({
  system,
  otherDevice,
  openApp,
  openParentArea,
}) => {
  const memberApp = await openApp(await system.addParent(otherDevice.parent, SECOND_EMAIL));
  const app = await openParentArea('Settings');

  await app.pressButton('Members and devices');
  await app.pressButton('Remove member');
  await app.pressDialogButton('Remove member');

  await expect(memberApp.getButton('Send code')).toBeVisible();
  await expect(app.getByRole('heading', SECOND_EMAIL)).toBeHidden();
});

test('signing out warns of unsent work, then clears the device', async ({
  otherDevice,
  openParentArea,
}) => {
  const householdKey = expect.stringContaining(otherDevice.parent.householdId);
  const app = await openParentArea('Snacks');
  await app.disconnectNetwork();
  await app.getByRole('switch', 'Apple available').click();
  expect(await listStoredKeys(app.page)).toContainEqual(householdKey);

  await app.selectTab('Settings');
  await app.pressButton('Sign out');
  await expect(app.getText('1 change has not been sent yet and will be lost.')).toBeVisible();
  await app.pressDialogButton('Sign out');

  await expect(app.getButton('Send code')).toBeVisible();
  expect(await listStoredKeys(app.page)).not.toContainEqual(householdKey);
});

test('a parent who leaves can take a recipient along', async ({ system, otherDevice, openApp }) => {
  const app = await openApp(await system.addParent(otherDevice.parent));
  await app.openParentArea('Settings');

  await app.pressButton('Leave household');
  await app.getByRole('checkbox', 'Dad').click();
  await app.pressDialogButton('Leave household');

  await expect(app.getButton('Send code')).toBeVisible();
  const { members, recipients } = await otherDevice.parent.fetchState();
  expect(members.size).toBe(1);
  expect([...recipients.values()]).toMatchObject([MUM]);
});

test("deleting the last member's account deletes the household, after a warning", async ({
  system,
  openParentArea,
}) => {
  const app = await openParentArea('Settings');

  await app.pressButton('Delete account');
  await expect(app.page.getByRole('dialog')).toContainText('You are the last member.');
  await app.pressDialogButton('Delete account');

  await expect(app.getButton('Send code')).toBeVisible();
  expect(await system.database.countRows('users')).toBe(0);
  expect(await system.database.countRows('households')).toBe(0);
});

test('the second tap of a double tap cannot answer a dialog', async ({ openParentArea }) => {
  const app = await openParentArea('Settings');
  await app.pauseClock();

  await app.pressButton('Delete account');
  await tapPosition(app.getButton('Cancel'));

  await expect(app.getByRole('dialog', 'Delete your account?')).toBeVisible();
});
