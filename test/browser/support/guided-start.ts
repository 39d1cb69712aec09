import { expect } from '@playwright/test';
import type { FoodKey } from '@snackbox/core/foods/foods';
import { MUM } from '../../support/family';
import type { AppDriver } from './app-driver';
import { getFoodName, sortFoodKeys, STOCKED_FOODS } from './foods';
import { scrollUntilRendered } from './parent-actions';

export const MAX_TAP_COUNT = 35;

const EMAIL = 'new.parent@example.com';
const FIRST_BOX: FoodKey[] = ['apple', 'apple', 'water'];

/** Unlike `fill`, this spends a tap on a field that lacks the focus. */
async function typeText(app: AppDriver, label: string, text: string): Promise<void> {
  const field = app.getField(label);
  const isFocused = await field.evaluate((element) => element === document.activeElement);
  if (!isFocused) await field.click();
  await app.page.keyboard.insertText(text);
}

async function createHousehold(app: AppDriver, pin: string | undefined): Promise<void> {
  await app.pressButton('Get started');
  await typeText(app, 'Email', EMAIL);
  await app.pressButton('Send code');
  await expect(app.getField('Code')).toBeFocused();
  await app.enterMailedCode(EMAIL);
  await app.pressButton('Sign in');
  if (pin !== undefined) {
    await typeText(app, 'PIN', pin);
    await typeText(app, 'Repeat PIN', pin);
    await app.pressButton('Save');
  }
  await typeText(app, 'Household name', 'Home');
  await app.pressButton('Create household');
}

async function followSetupGuide(app: AppDriver): Promise<void> {
  await app.pressButton('Add a child');
  await typeText(app, 'Name', 'Mia');
  await app.pressButton('Save');

  await app.pressButton('Choose snacks');
  for (const foodKey of sortFoodKeys(STOCKED_FOODS)) {
    const tile = app.getByRole('checkbox', getFoodName(foodKey, app.language));
    await scrollUntilRendered(app.page.getByRole('checkbox'), tile);
    await tile.click();
  }
  await app.pressButton('Save');

  await app.pressButton('Add a recipient');
  await typeText(app, 'Label', MUM.label);
  await typeText(app, 'Phone number', MUM.phone);
  await app.pressButton('Save');

  await app.getByRole('radio', 'In the morning').click();
  await app.pressButton('Hand the device over');
}

/** Goes from the first launch to Mia's box of two apples and water. Returns the number of taps. */
export async function runGuidedStart(app: AppDriver, pin?: string): Promise<number> {
  const taps = await app.page.evaluateHandle(() => {
    const events: PointerEvent[] = [];
    addEventListener('pointerdown', (event) => events.push(event), { capture: true });
    return events;
  });
  await createHousehold(app, pin);
  await followSetupGuide(app);
  await app.sendBox(
    'Mia',
    FIRST_BOX.map((foodKey) => getFoodName(foodKey, app.language)),
  );
  return taps.evaluate((events) => events.length);
}
