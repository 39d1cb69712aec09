import { expect, type Locator } from '@playwright/test';
import { MUM } from '../support/family';
import { test } from './support/fixtures';

const MAX_TAB_PRESSES = 60;

async function focusWithTabKey(control: Locator): Promise<void> {
  await expect(control).toBeEnabled();
  for (let pressCount = 0; pressCount < MAX_TAB_PRESSES; pressCount += 1) {
    if (await control.evaluate((element) => element === document.activeElement)) return;
    await control.page().keyboard.press('Tab');
  }
  throw new Error(`${MAX_TAB_PRESSES} presses of Tab did not reach ${control.toString()}`);
}

async function activateByKeyboard(control: Locator): Promise<void> {
  await focusWithTabKey(control);
  await control.page().keyboard.press('Space');
}

test('a child sends a box with the keyboard alone', async ({ system, openPicker }) => {
  const app = await openPicker();
  for (const name of ['Mia', 'Apple', 'Banana', 'Slot 1', 'Confirm', 'Yes']) {
    await activateByKeyboard(app.getButton(name));
  }
  await expect
    .poll(() => system.listTextsTo(MUM))
    .toEqual(["Mia's lunchbox for 2027-01-07: Banana."]);
});

test('Space toggles a switch', async ({ openParentArea }) => {
  const app = await openParentArea('Snacks');
  await activateByKeyboard(app.getByRole('switch', 'Apple available'));
  await expect(app.getByRole('switch', 'Apple available')).not.toBeChecked();
});

test('the arrow keys move between tabs', async ({ openParentArea }) => {
  const app = await openParentArea('Today');
  await app.getByRole('tab', 'Today').press('ArrowLeft');
  await expect(app.getByRole('tab', 'Settings')).toBeFocused();
});

test('a dialog traps the focus', async ({ openParentArea }) => {
  const app = await openParentArea('Settings');
  await activateByKeyboard(app.getButton('Sign out'));
  const cancelButton = app.getButton('Cancel', app.page.getByRole('dialog'));
  await expect(cancelButton).toBeFocused();

  await app.page.keyboard.press('Tab');
  await app.page.keyboard.press('Tab');
  await expect(cancelButton).toBeFocused();
});

test('Escape returns the focus to the button that opened a dialog', async ({ openParentArea }) => {
  const app = await openParentArea('Settings');
  await activateByKeyboard(app.getButton('Sign out'));
  await expect(app.getButton('Cancel', app.page.getByRole('dialog'))).toBeFocused();

  await app.page.keyboard.press('Escape');
  await expect(app.getButton('Sign out')).toBeFocused();
});

for (const durationMs of [450, 1500]) {
  test(`a touch that is held for ${durationMs} ms picks a snack once`, async ({ openBuilder }) => {
    const app = await openBuilder({ hasTouch: true, isMobile: true });
    const { x, y } = await app
      .getButton('Apple')
      .evaluate((tile) => tile.getBoundingClientRect().toJSON());

    const session = await app.page.context().newCDPSession(app.page);
    await session.send('Input.synthesizeTapGesture', {
      x: x + 40,
      y: y + 40,
      duration: durationMs,
      gestureSourceType: 'touch',
    });
    await app.pressButton('Water');

    await expect(app.getButton('Slot 1, Apple')).toBeVisible();
    await expect(app.getButton('Slot 2, Water')).toBeVisible();
  });
}

test('opening the builder is announced with the name of its child', async ({ openPicker }) => {
  const app = await openPicker();

  await app.pressButton('Mia');

  await expect(app.getAnnouncement()).toHaveText('Mia');
});

test("a finger's tap picks a snack without moving the focus", async ({ openBuilder }) => {
  const app = await openBuilder({ hasTouch: true, isMobile: true });
  await app.getButton('Home').focus();

  await app.getButton('Apple').tap();

  await app.expectDraft(['Apple']);
  await expect(app.getButton('Home')).toBeFocused();
});

test("a mouse click after a finger's tap moves the focus", async ({ openBuilder }) => {
  const app = await openBuilder({ hasTouch: true });
  await app.getButton('Apple').tap();

  await app.getButton('Water').click();

  await expect(app.getButton('Water')).toBeFocused();
});
