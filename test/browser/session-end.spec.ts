import { expect } from '@playwright/test';
import { ENDPOINTS } from '@snackbox/core/api/endpoints';
import { TODAY } from '../builders/records';
import { MUM } from '../support/family';
import type { AppDriver } from './support/app-driver';
import { test, type BrowserSystem } from './support/fixtures';
import { listStoredKeys } from './support/stored-data';

/** From the child picker to the sign-in screen, with a box in the queue. */
async function expireSessionWithUnsentBox(system: BrowserSystem, app: AppDriver): Promise<void> {
  await app.pressButton('Mia');
  await app.disconnectNetwork();
  await app.pickSnacks(['Apple']);
  await app.confirmBox();
  await system.database.runQuery('update sessions set last_seen_at = 0');
  await app.reconnectNetwork();
  await expect(
    app.getText('Please sign in again. Anything not yet sent is safe on this device.'),
  ).toBeVisible();
}

test('an unsent box is sent after the same parent signs in again', async ({ system, openApp }) => {
  const parent = await system.seedFamily();
  const app = await openApp(parent);
  await expireSessionWithUnsentBox(system, app);

  await app.page.reload();
  await expect(app.getField('Email')).toHaveValue(parent.email);
  await app.signIn(parent.email);

  await expect.poll(() => system.listTextsTo(MUM)).toEqual([`Mia's lunchbox for ${TODAY}: Apple.`]);
});

test('an unsent box never reaches another household', async ({ system, openApp }) => {
  const app = await openApp(await system.seedFamily());
  await expireSessionWithUnsentBox(system, app);
  const otherParent = await system.seedFamily({ childNames: ['Noah'] });

  const syncRequest = app.page.waitForRequest('**/sync');
  await app.signIn(otherParent.email);

  expect((await syncRequest).postDataJSON()).toMatchObject({ commands: [] });
  await expect(app.getButton('Noah')).toBeVisible();
  await expect(app.getButton('Mia')).toBeHidden();
});

test('a revoked session erases the device', async ({ otherDevice: { parent }, openBuilder }) => {
  const app = await openBuilder();
  const { devices } = await parent.callApi('listDevices', {});

  for (const { sessionId } of devices.filter(({ isCurrent }) => !isCurrent)) {
    await parent.callApi('revokeSession', { params: { id: sessionId } });
  }

  await expect(app.getField('Email')).toHaveValue('');
  await expect.poll(() => listStoredKeys(app.page)).toEqual(['device/settings']);
});

test.describe('a sign-out that cannot delete the data', () => {
  const EXPECTED_MESSAGE =
    "Your family's data couldn't be deleted from this device. Sign in and out to try again.";

  function failDeletion(app: AppDriver): Promise<void> {
    return app.page.evaluate(() => {
      IDBObjectStore.prototype.clear = () => {
        throw new DOMException('Simulated I/O error', 'UnknownError');
      };
    });
  }

  test('closes the household and says so', async ({ openPicker }) => {
    const app = await openPicker();
    await app.openParentArea('Settings');
    await failDeletion(app);

    await app.pressButton('Sign out');
    await app.pressDialogButton('Sign out');

    await expect(app.getText(EXPECTED_MESSAGE)).toBeVisible();
    await expect(app.getField('Email')).toBeVisible();
  });

  test('lasts past a reload although the server was not told', async ({ openPicker }) => {
    const app = await openPicker();
    await app.openParentArea('Settings');
    await failDeletion(app);
    await app.page.route(`**${ENDPOINTS.signOut.path}`, (route) => route.abort());
    await app.pressButton('Sign out');
    await app.pressDialogButton('Sign out');
    await expect(app.getText(EXPECTED_MESSAGE)).toBeVisible();

    await app.page.reload();

    await expect(app.getField('Email')).toBeVisible();
  });

  test('is reported before a household exists', async ({ openApp }) => {
    const app = await openApp({ email: 'parent@example.com' });
    await failDeletion(app);

    await app.pressButton('Sign out');

    await expect(app.getText(EXPECTED_MESSAGE)).toBeVisible();
  });
});
