import { expect } from '@playwright/test';
import { TODAY } from '../builders/records';
import { test } from './support/fixtures';
import { CLIPBOARD_ACCESS, downloadFile, readCopiedText } from './support/parent-actions';

const EMPTY_PICKER_TEXT = 'No children yet — ask a grown-up';

test('the copied invite code admits a parent, and is then replaced', async ({
  system,
  otherDevice,
  openParentArea,
}) => {
  const app = await openParentArea('Settings', CLIPBOARD_ACCESS);
  await app.pressButton('Copy');
  const inviteCode = await readCopiedText(app);

  const secondParent = await system.signIn();
  await secondParent.callApi('joinHousehold', { body: { inviteCode } });

  const newInvite = await otherDevice.parent.callApi('getInvite', {});
  expect(newInvite.inviteCode).not.toBe(inviteCode);
  await expect(app.getByRole('group', 'Invite code')).toContainText(newInvite.inviteCode);
});

test("the export is a JSON file with the household's records", async ({ openParentArea }) => {
  const app = await openParentArea('Settings');

  const { fileName, content } = await downloadFile(app, 'Export all data');

  expect(fileName).toBe(`snackbox-${TODAY}.json`);
  expect(JSON.parse(content).children).toContainEqual(expect.objectContaining({ name: 'Mia' }));
});

test('the welcome screen returns to Settings', async ({ openParentArea }) => {
  const app = await openParentArea('Settings');

  await app.pressButton('Show the welcome again');
  await app.pressButton('Get started');

  await expect(app.getByRole('tabpanel', 'Settings')).toBeVisible();
});

test('unticking the last visible child shows no child, not all', async ({ openParentArea }) => {
  const app = await openParentArea('Settings');

  await app.getByRole('checkbox', 'Mia').click();
  await app.getByRole('checkbox', 'Leo').click();

  await expect(app.getText('No child is selected.')).toBeVisible();
  await app.pressButton('Lock');
  await expect(app.getText(EMPTY_PICKER_TEXT)).toBeVisible();
});

test('deleting the last visible child shows no child, not all', async ({
  otherDevice,
  openParentArea,
}) => {
  const app = await openParentArea('Settings');
  await app.getByRole('checkbox', 'Mia').click();
  await app.pressButton('Lock');

  await otherDevice.runCommand({ type: 'deleteChild', childId: otherDevice.getChild('Leo').id });

  await expect(app.getText(EMPTY_PICKER_TEXT)).toBeVisible();
});

test.describe('on a Thursday evening', () => {
  test.use({ startTime: `${TODAY}T19:00:00` });

  test('an evening household packs for its next school day', async ({ openParentArea }) => {
    const app = await openParentArea('Settings');

    await app.getByRole('radio', 'The evening before').click();
    await app.getByRole('checkbox', 'Friday').click();
    await app.selectTab('Today');

    await expect(
      app.page.getByRole('heading', { name: /To pack for Monday,? 11 January/ }),
    ).toBeVisible();
  });
});

test('a new switch hour is announced to screen readers', async ({ openParentArea }) => {
  const app = await openParentArea('Settings');
  await app.getByRole('radio', 'The evening before').click();

  await app.pressButton('An hour later');

  await expect(app.getAnnouncement()).toHaveText('14:00');
});
