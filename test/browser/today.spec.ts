import { expect } from '@playwright/test';
import { MAX_CHILD_NAME_LENGTH } from '@snackbox/core/limits';
import { buildAddRecipient } from '@snackbox/dev/runner/seeding';
import { TODAY } from '../builders/records';
import { DAD, MUM } from '../support/family';
import { acceptTexts, rejectTextsTo } from '../support/gateway-faults';
import { editChild } from '../support/household-actions';
import { test } from './support/fixtures';
import { findLayoutFaults } from './support/layout-faults';
import { getChildCard } from './support/parent-actions';

const APPLE_TEXT = `Mia's lunchbox for ${TODAY}: Apple.`;

test('Today follows a box from unchosen to sent', async ({ otherDevice, openParentArea }) => {
  const app = await openParentArea('Today');
  const card = getChildCard(app, 'Mia');
  await expect(card).toContainText('Not chosen yet');

  await otherDevice.confirmBox('Mia', ['Apple', 'Water', 'Apple']);

  await expect(card).toContainText(/Sent 07:\d\d/);
  await expect(card.getByRole('listitem')).toHaveText(['Apple ×2', 'Water']);
  await expect(app.getText('Still to choose: Leo')).toBeVisible();
});

test('the longest name fits its card', async ({ otherDevice, openParentArea }) => {
  const name = 'M'.repeat(MAX_CHILD_NAME_LENGTH);
  await editChild(otherDevice, 'Mia', { name });

  const app = await openParentArea('Today');

  await expect(getChildCard(app, name)).toBeVisible();
  expect(await findLayoutFaults(app.page)).toEqual([]);
});

test.describe('a text that failed for one recipient', () => {
  test.use({ familyOptions: { recipients: [MUM, DAD] } });
  test.beforeEach(async ({ system, otherDevice }) => {
    rejectTextsTo(system.gateway, DAD);
    await otherDevice.confirmBox('Mia', ['Apple']);
  });

  test("is shown per recipient, with the gateway's detail", async ({ openParentArea }) => {
    const card = getChildCard(await openParentArea('Today'), 'Mia');

    await expect(card).toContainText('Failed');
    await expect(card).toContainText('Mum: sent');
    await expect(card).toContainText('Dad: The SMS service refused the text. (No route to ***)');
  });

  test('is resent once, to that recipient only', async ({ system, openParentArea }) => {
    const app = await openParentArea('Today');
    const earlierTextCount = system.gateway.texts.length;
    acceptTexts(system.gateway);

    await app.getButton('Resend').dblclick();

    await expect(app.getText('Dad: sent')).toBeVisible();
    await expect(app.getButton('Resend')).toBeHidden();
    await system.waitUntilSynced();
    expect(system.gateway.texts.slice(earlierTextCount)).toMatchObject([
      { recipient: DAD.phone, content: APPLE_TEXT },
    ]);
  });

  test('cannot be resent offline, and Today says why', async ({ openParentArea }) => {
    const app = await openParentArea('Today');
    await app.disconnectNetwork();

    await app.pressButton('Resend');

    await expect(getChildCard(app, 'Mia').getByRole('alert')).toContainText(
      "Can't reach the server",
    );
  });
});

test.describe('without a recipient', () => {
  test.use({ familyOptions: { recipients: [] } });
  test.beforeEach(({ otherDevice }) => otherDevice.confirmBox('Mia', ['Apple']));

  test('a box stays confirmed, and the Recipients tab has a badge', async ({ openParentArea }) => {
    const app = await openParentArea('Today');

    await expect(getChildCard(app, 'Mia')).toContainText('Confirmed');
    await expect(app.getText('Nobody gets texts. Add or switch on a recipient.')).toBeVisible();
    await expect(app.getByRole('tab', 'Recipients, nobody gets texts')).toBeVisible();
  });

  test('Resend reaches a recipient who was added later', async ({
    system,
    otherDevice,
    openParentArea,
  }) => {
    await otherDevice.runCommand(buildAddRecipient(MUM));
    const app = await openParentArea('Today');
    await expect(app.getText('Mum: not sent')).toBeVisible();

    await app.pressButton('Resend');

    await expect.poll(() => system.listTextsTo(MUM)).toEqual([APPLE_TEXT]);
  });
});

test('an offline device counts what waits until it reconnects', async ({
  otherDevice,
  openParentArea,
}) => {
  await otherDevice.confirmBox('Mia', ['Apple', 'Water']);
  const app = await openParentArea('Today');
  await app.disconnectNetwork();

  await app.getByRole('checkbox', 'Apple').click();
  await app.getByRole('checkbox', 'Water').click();
  await expect(
    app.getText('This device is offline. 2 changes are waiting to be sent.'),
  ).toBeVisible();

  await app.reconnectNetwork();
  await expect(app.page.getByRole('tabpanel')).not.toContainText('offline');
});

test("Today warns when the device's date is wrong", async ({ openPicker }) => {
  const app = await openPicker();
  await app.page.clock.setSystemTime('2027-01-09T07:16:00');
  await app.page.reload();

  await app.openParentArea();

  await expect(app.page.getByRole('tabpanel')).toContainText("This device's date is wrong");
});
