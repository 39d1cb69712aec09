import { expect } from '@playwright/test';
import type { FoodKey } from '@snackbox/core/foods/foods';
import { PIN } from '../../support/credentials';
import type { TestDevice } from '../../support/device';
import { DAD, MUM } from '../../support/family';
import { rejectTextsTo } from '../../support/gateway-faults';
import { confirmPastBoxes, editChild, markStock } from '../../support/household-actions';
import type { AppDriver } from './app-driver';
import type { BrowserSystem } from './fixtures';
import { getFoodName, sortFoodKeys, STOCKED_FOODS } from './foods';
import { scrollUntilRendered } from './parent-actions';

export const TOUR_TIMEOUT_MS = 400_000;

const EMAIL = 'second.parent@example.com';

const DAIRY_FOODS: FoodKey[] = ['sandwich_cheese', 'cheese', 'yoghurt'];
const PAST_BOXES: FoodKey[][] = [
  ['pretzel', 'crackers', 'carrot', 'water'],
  ['sandwich_cheese', 'crackers', 'blueberries', 'water'],
  ['sandwich_cheese', 'crackers', 'blueberries', 'water'],
];

interface Tour {
  readonly system: BrowserSystem;
  readonly app: AppDriver;
  /** Called once each screen is shown. */
  readonly inspectScreen: (screenName: string) => Promise<void>;
}

/** Returns a second device of a family with twelve foods and three days of history. */
async function seedFamily({ system, app: { language } }: Tour): Promise<TestDevice> {
  const { tablet } = await system.createFamily({
    email: 'first.parent@example.com',
    language,
    foods: STOCKED_FOODS,
    recipients: [MUM, DAD],
  });
  const pastBoxes = PAST_BOXES.map((foodKeys) =>
    foodKeys.map((foodKey) => getFoodName(foodKey, language)),
  );
  await confirmPastBoxes(tablet, 'Mia', pastBoxes);
  await markStock(tablet, getFoodName('strawberries', language), 'out');
  // Keeps Done on screen for as long as its inspection takes.
  await editChild(tablet, 'Mia', { calm: true });
  await system.waitUntilSynced();
  return tablet;
}

async function tourOnboarding(
  { app, inspectScreen }: Tour,
  otherDevice: TestDevice,
): Promise<void> {
  await expect(app.getButton('Get started')).toBeVisible();
  await inspectScreen('welcome');
  await app.pressButton('Get started');
  await app.getField('Email').fill(EMAIL);
  await inspectScreen('sign-in');
  await app.pressButton('Send code');
  await app.enterMailedCode(EMAIL);
  await inspectScreen('sign-in-code');
  await app.pressButton('Sign in');

  const { inviteCode } = await otherDevice.parent.callApi('getInvite', {});
  await app.getField('Invite code').fill(inviteCode);
  await inspectScreen('household-setup');
  await app.pressButton('Join household');
  await app.pressButton('Lock');
}

async function tourChildScreens({ app, inspectScreen }: Tour): Promise<void> {
  const foodKeys: FoodKey[] = ['apple', 'apple', 'water', 'crackers', 'banana'];
  await app.pressButton('Mia');
  await expect(app.getButton('My usual')).toBeVisible();
  await inspectScreen('builder-empty');
  await app.pickSnacks(foodKeys.map((foodKey) => getFoodName(foodKey, app.language)));
  await inspectScreen('builder');
  await app.pressButton('Confirm');
  await expect(app.getButton('Yes')).toBeEnabled();
  await inspectScreen('summary');

  await app.pressButton('Yes');
  await expect(app.getText('Sent to your grown-ups')).toBeVisible();
  await inspectScreen('done');
  await app.pressButton('Home');

  await expect(app.getButton('Leo')).toBeVisible();
  await inspectScreen('picker');
  await app.pressButton('Mia');
  await expect(app.getButton('Change')).toBeVisible();
  await inspectScreen('read-only-box');
  await app.pressButton('Home');
}

async function tourToday(
  { system, app, inspectScreen }: Tour,
  otherDevice: TestDevice,
): Promise<void> {
  const foodKeys: FoodKey[] = ['sandwich_cheese', 'banana', 'yoghurt'];
  rejectTextsTo(system.gateway, DAD);
  await otherDevice.confirmBox(
    'Leo',
    foodKeys.map((foodKey) => getFoodName(foodKey, app.language)),
  );

  await app.pressButton('Parent area');
  await app.answerDeviceCheck('No passcode');
  await expect(app.getButton('Try again')).toBeVisible();
  await inspectScreen('gate-no-passcode');
  await app.pressButton('Back');
  await app.openParentArea();
  await expect(app.getButton('Resend')).toBeVisible();
  await inspectScreen('today');
}

/** Opens a screen from a tab, inspects it and goes back. */
async function visitPage(
  { app, inspectScreen }: Tour,
  buttonName: string,
  screenName: string,
): Promise<void> {
  await app.pressButton(buttonName);
  await expect(app.getButton('Back')).toBeVisible();
  await inspectScreen(screenName);
  await app.pressButton('Back');
}

async function tourRecordTabs(tour: Tour): Promise<void> {
  const { app, inspectScreen } = tour;
  await app.selectTab('Snacks');
  await inspectScreen('snacks');
  await visitPage(tour, getFoodName('banana', app.language), 'snack-editor');
  await visitPage(tour, 'Pick from common foods', 'common-foods');
  await app.pressButton('Shopping list');
  await inspectScreen('shopping-list');
  await app.selectTab('Children');
  await inspectScreen('children');
  await visitPage(tour, 'Mia', 'child-editor');
  await app.selectTab('Recipients');
  await inspectScreen('recipients');
  await visitPage(tour, 'Mum', 'recipient-editor');
}

async function tourAllergies(tour: Tour): Promise<void> {
  const { app, inspectScreen } = tour;
  await app.selectTab('Children');
  await app.pressButton('Allergies', app.getByRole('group', 'Leo'));
  await app.getByRole('checkbox', 'Milk').click();
  const foodKeys = sortFoodKeys(STOCKED_FOODS, (first, second) =>
    first.names[app.language].localeCompare(second.names[app.language], app.language),
  );
  for (const foodKey of foodKeys.filter((key) => key !== 'cookie')) {
    const question = app.page.getByRole('radiogroup', {
      name: new RegExp(`^${getFoodName(foodKey, app.language)}\\s?:`),
    });
    await scrollUntilRendered(app.page.getByRole('radiogroup'), question);
    await app
      .getByRole('radio', DAIRY_FOODS.includes(foodKey) ? 'Contains it' : 'Free of it', question)
      .click();
  }
  await inspectScreen('allergen-check');
  await app.pressButton('Back');
  await expect(app.getButton('Check now')).toBeVisible();
  await inspectScreen('allergies');
  await app.pressButton('Back');
  await app.pressButton('Food card', app.getByRole('group', 'Leo'));
  await expect(app.getButton('Print')).toBeVisible();
  await inspectScreen('food-card');
  await app.pressButton('Back');
}

async function tourPackingAndSwap({ app, inspectScreen }: Tour): Promise<void> {
  await app.selectTab('Today');
  await app.pressButton('Packed');
  await app.getButton('Unlock', app.getByRole('group', 'Leo')).scrollIntoViewIfNeeded();
  await inspectScreen('today-allergy-warning');
  await app.pressButton('Lock');
  await expect(app.getButton('Leo')).toBeVisible();
  await inspectScreen('picker-marks');
  await app.pressButton('Mia');
  await expect(app.getText('Your box is packed')).toBeVisible();
  await inspectScreen('packed-box');
  await app.pressButton('Home');
  await app.pressButton('Leo');
  await expect(app.getButton('Confirm')).toBeVisible();
  await inspectScreen('swap');
  await app.pressButton('Home');
}

async function tourParentBuilder({ app, inspectScreen }: Tour): Promise<void> {
  await app.openParentArea();
  await app.pressButton(app.translate('Choose for {childName}').replace('{childName}', 'Leo'));
  await expect(app.getButton('Confirm')).toBeVisible();
  await inspectScreen('parent-builder');
  await app.pressButton('Home');
}

async function tourSettings(tour: Tour): Promise<void> {
  const { app, inspectScreen } = tour;
  await app.selectTab('Settings');
  await expect(app.getButton('Copy')).toBeVisible();
  await app.getByRole('radio', 'The evening before').click();
  await inspectScreen('settings');
  await visitPage(tour, 'Members and devices', 'members');
  await visitPage(tour, 'Privacy and credits', 'about');
  await app.pressButton('Leave household');
  await expect(app.page.getByRole('dialog')).toBeVisible();
  await inspectScreen('leave-dialog');
  await app.pressDialogButton('Cancel');

  await app.pressButton('Use a PIN instead');
  await expect(app.getField('PIN')).toBeVisible();
  await inspectScreen('pin-editor');
  await app.choosePin(PIN);
  await app.pressButton('Lock');
  await app.pressButton('Parent area');
  await expect(app.getField('PIN')).toBeVisible();
  await inspectScreen('gate-pin');
}

async function tourEmailCheck({ app, inspectScreen }: Tour): Promise<void> {
  await app.pressButton('Forgot your PIN?');
  await expect(app.getButton('Send code')).toBeVisible();
  await inspectScreen('gate-email');
  await app.pressButton('Send code');
  await app.enterMailedCode(EMAIL);
  await inspectScreen('gate-email-code');
}

/** Walks a fresh install through the screens. docs/development.md lists the exceptions. */
export async function tourScreens(tour: Tour): Promise<void> {
  const otherDevice = await seedFamily(tour);
  await tourOnboarding(tour, otherDevice);
  await tourChildScreens(tour);
  await tourToday(tour, otherDevice);
  await tourRecordTabs(tour);
  await tourAllergies(tour);
  await tourPackingAndSwap(tour);
  await tourParentBuilder(tour);
  await tourSettings(tour);
  await tourEmailCheck(tour);
}
