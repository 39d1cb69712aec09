import { expect } from '@playwright/test';
import type { AppDriver } from './support/app-driver';
import { test } from './support/fixtures';

const EMAIL = 'parent@example.com';

/** From the welcome screen. */
async function requestCode(app: AppDriver, email: string): Promise<void> {
  await app.pressButton('Skip');
  await app.getField('Email').fill(email);
  await app.pressButton('Send code');
}

test('an invalid address gets an inline error', async ({ launchApp }) => {
  const app = await launchApp();

  await requestCode(app, 'parent@');

  await expect(app.page.getByRole('alert')).toContainText('Enter an email address');
});

test('an unreachable server is reported, and the address stays', async ({ launchApp }) => {
  const app = await launchApp();
  await app.page.route('**/auth/otp', (route) => route.abort());

  await requestCode(app, EMAIL);

  await expect(app.page.getByRole('alert')).toHaveText("Can't sign in right now");
  await expect(app.getField('Email')).toHaveValue(EMAIL);
});

test('a mail that cannot be sent is reported', async ({ system, launchApp }) => {
  system.smtpServer.setFailing(true);
  const app = await launchApp();

  await requestCode(app, EMAIL);

  await expect(app.page.getByRole('alert')).toContainText("The email couldn't be sent");
});

test('a wrong code is reported and can be corrected', async ({ launchApp }) => {
  const app = await launchApp();
  await requestCode(app, EMAIL);

  await app.enterWrongCode(EMAIL);
  await app.pressButton('Sign in');
  await expect(app.page.getByRole('alert')).toContainText('That code is wrong or has expired');
  await app.enterMailedCode(EMAIL);
  await app.pressButton('Sign in');

  await expect(app.getButton('Create household')).toBeVisible();
});

test('case and spaces matter in neither address nor code', async ({ system, launchApp }) => {
  await system.seedFamily({ email: EMAIL });
  const app = await launchApp();

  await requestCode(app, ' Parent@Example.com ');
  await expect(app.getField('Code')).toBeVisible();
  await app.getField('Code').fill([...system.smtpServer.getLatestCode(EMAIL)].join(' '));
  await app.pressButton('Sign in');

  await expect(app.getButton('Mia')).toBeVisible();
});
