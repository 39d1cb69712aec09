import { expect } from '@playwright/test';
import { PIN } from '../support/credentials';
import type { AppDriver } from './support/app-driver';
import { test } from './support/fixtures';
import { leaveAppAndReturn, tapPosition } from './support/parent-actions';

const WRONG_PIN = '1357';
const DAY_MS = 24 * 60 * 60 * 1000;

async function expectUnlocked(app: AppDriver): Promise<void> {
  await expect(app.getButton('Lock')).toBeVisible();
}

/** The parent area must not exist at all, not even as a hidden screen. */
async function expectLocked(app: AppDriver): Promise<void> {
  await expect(app.page.getByRole('tab', { includeHidden: true })).toHaveCount(0);
}

/** From the child picker to the gate's PIN form. */
async function setUpPin(app: AppDriver): Promise<void> {
  await app.openParentArea('Settings');
  await app.pressButton('Use a PIN instead');
  await app.choosePin(PIN);
  await app.pressButton('Lock');
  await app.pressButton('Parent area');
}

async function submitPin(app: AppDriver, pin: string): Promise<void> {
  await app.getField('PIN').fill(pin);
  await app.pressButton('Open');
}

async function expectPinRejected(app: AppDriver, pin: string, message: string): Promise<void> {
  await submitPin(app, pin);
  await expect(app.getField('PIN')).toHaveValue('');
  await expect(app.page.getByRole('alert')).toHaveText(message);
}

test.describe('without a device passcode', () => {
  test('the gate says so and stays locked', async ({ openPicker }) => {
    const app = await openPicker();

    await app.pressButton('Parent area');
    await app.answerDeviceCheck('No passcode');

    await expect(app.getText('Set a device passcode to protect the parent area')).toBeVisible();
    await expectLocked(app);
  });

  test('only the emailed code unlocks it', async ({ otherDevice, openPicker }) => {
    const { email } = otherDevice.parent;
    const app = await openPicker();
    await app.pressButton('Parent area');
    await app.answerDeviceCheck('No passcode');
    await app.pressButton('Use an email code instead');
    await app.pressButton('Send code');

    await app.enterWrongCode(email);
    await app.pressButton('Open');
    await expect(app.page.getByRole('alert')).toContainText('That code is wrong');
    await app.enterMailedCode(email);
    await app.pressButton('Open');

    await expectUnlocked(app);
  });

  test('a code accepted after Back does not unlock it', async ({ otherDevice, openPicker }) => {
    const app = await openPicker();
    await app.pressButton('Parent area');
    await app.answerDeviceCheck('No passcode');
    await app.pressButton('Use an email code instead');
    await app.pressButton('Send code');
    await app.enterMailedCode(otherDevice.parent.email);
    await app.page.route('**/auth/gate/verify', async (route) => {
      await app.pressButton('Back');
      await route.continue();
    });

    const response = app.page.waitForResponse('**/auth/gate/verify');
    await app.pressButton('Open');
    await (await response).finished();

    await app.pressButton('Mia');
    await expectLocked(app);
  });
});

test.describe('a PIN', () => {
  test('replaces the device check', async ({ openPicker }) => {
    const app = await openPicker();
    await setUpPin(app);
    await expect(app.page.getByRole('dialog')).toBeHidden();

    await submitPin(app, PIN);

    await expectUnlocked(app);
  });

  test('has a growing lockout that survives a reload', async ({ openPicker }) => {
    const app = await openPicker();
    await setUpPin(app);
    const startTime = await app.page.evaluate(() => Date.now());
    await app.page.clock.setFixedTime(startTime);
    await expectPinRejected(app, WRONG_PIN, 'That PIN is wrong.');
    await expectPinRejected(app, WRONG_PIN, 'That PIN is wrong.');
    await expectPinRejected(app, WRONG_PIN, 'Too many wrong tries. Wait 30 seconds.');

    await app.page.clock.setFixedTime(startTime + 29_000);
    await app.page.reload();
    await app.pressButton('Parent area');
    await expectPinRejected(app, PIN, 'Too many wrong tries. Wait 1 second.');

    await app.page.clock.setFixedTime(startTime + 30_000);
    await expectPinRejected(app, WRONG_PIN, 'Too many wrong tries. Wait 1 minute.');
  });

  test('that is forgotten gives way to an emailed code', async ({ otherDevice, openPicker }) => {
    const app = await openPicker();
    await setUpPin(app);

    await app.pressButton('Forgot your PIN?');
    await app.pressButton('Send code');
    await app.enterMailedCode(otherDevice.parent.email);
    await app.pressButton('Open');

    await expectUnlocked(app);
  });
});

test.describe('the gate locks', () => {
  test('on leaving the parent area', async ({ openPicker }) => {
    const app = await openPicker();
    await app.openParentArea();

    await app.pressButton('Lock');
    await app.pressButton('Parent area');

    await expect(app.getByRole('dialog', 'Simulated device check')).toBeVisible();
    await expectLocked(app);
  });

  test('on a reload', async ({ openPicker }) => {
    const app = await openPicker();
    await app.openParentArea();

    await app.page.reload();

    await expect(app.getPickerHeading()).toBeVisible();
    await expectLocked(app);
  });

  test('when the app goes to the background', async ({ openPicker }) => {
    const app = await openPicker();
    await app.openParentArea();

    await app.setVisibility('hidden');

    await expectLocked(app);
  });

  test('five minutes after the latest tap', async ({ openPicker }) => {
    const app = await openPicker();
    await app.openParentArea();
    await app.pauseClock();
    await app.page.clock.fastForward('04:00');
    await app.selectTab('Snacks');

    await app.page.clock.fastForward('04:59');
    await expectUnlocked(app);
    await app.page.clock.fastForward('00:02');
    await expectLocked(app);
  });
});

test('an editor keeps its text when the gate locks itself', async ({ openPicker }) => {
  const app = await openPicker();
  await app.openParentArea('Recipients');
  await app.pressButton('Add recipient');
  await app.getField('Label').fill('Grandma');

  await leaveAppAndReturn(app);

  await expect(app.getField('Label')).toHaveValue('Grandma');
});

test('a setup screen that was left open does not lead past the gate', async ({
  system,
  openApp,
}) => {
  const email = 'parent@example.com';
  const app = await openApp({ email });
  await system.seedFamily({ email });
  await app.page.reload();

  await app.getField('Household name').fill('x');
  await expect(app.getButton('Delete account')).toBeHidden();
  await app.pressButton('Create household');

  await expect(app.getPickerHeading()).toBeVisible();
});

test("a parent's builder is not restored on the next day", async ({ system, openPicker }) => {
  const app = await openPicker();
  await app.openParentArea();
  await app.pressButton('Choose for Mia');
  await app.pickSnacks(['Apple']);

  system.clock.advanceTime(DAY_MS);
  await app.page.clock.fastForward(DAY_MS);
  await leaveAppAndReturn(app);

  await expect(app.getButton('Choose for Mia')).toBeVisible();
  await expect(app.getButton('Confirm')).toBeHidden();
});

test('the second tap of a double tap on Lock does not open the gate', async ({
  openParentArea,
}) => {
  const app = await openParentArea('Today');
  await app.pauseClock();

  await app.pressButton('Lock');
  await tapPosition(app.getButton('Parent area'));

  await expect(app.getPickerHeading()).toBeVisible();
});
