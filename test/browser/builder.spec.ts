import { expect } from '@playwright/test';
import { buildAddSnack } from '@snackbox/dev/runner/seeding';
import { TODAY } from '../builders/records';
import { confirmPastBoxes, editSnack, markStock } from '../support/household-actions';
import type { AppDriver } from './support/app-driver';
import { test } from './support/fixtures';
import { getAnimatedElements, MID_ANIMATION_MS } from './support/motion';

const SLOW_PRESS_MS = 3000;

/** Taps a snack that cannot be added, and expects the whole box to shake. */
async function expectNudge(app: AppDriver, snackName: string): Promise<void> {
  await app.pauseClock();
  await app.pickSnacks([snackName]);
  await app.page.clock.runFor(MID_ANIMATION_MS);
  await expect(
    getAnimatedElements(app.page).filter({ has: app.getButton('Slot 1') }),
  ).toBeVisible();
}

test.describe('filling the box', () => {
  test('a snack goes into the first empty slot', async ({ openBuilder }) => {
    const app = await openBuilder();
    await app.pickSnacks(['Apple', 'Water']);

    await app.pressButton('Slot 1, Apple');
    await app.pickSnacks(['Banana']);

    await app.expectDraft(['Banana', 'Water']);
  });

  test('filling and emptying a slot is announced', async ({ openBuilder }) => {
    const app = await openBuilder();

    await app.pickSnacks(['Banana']);
    await expect(app.getAnnouncement()).toHaveText('Slot 1, Banana');
    await app.pressButton('Slot 1');
    await expect(app.getAnnouncement()).toHaveText('Slot 1, empty');
  });

  test('Confirm needs a snack', async ({ openBuilder }) => {
    const app = await openBuilder();
    await expect(app.getButton('Confirm')).toBeDisabled();

    await app.pickSnacks(['Apple']);

    await expect(app.getButton('Confirm')).toBeEnabled();
  });

  test('a fourth of one snack only nudges the box', async ({ openBuilder }) => {
    const app = await openBuilder();
    await app.pickSnacks(['Apple', 'Apple', 'Apple']);
    const textBeforeTap = await app.page.locator('#root').innerText();

    await expectNudge(app, 'Apple');

    await app.expectDraft(['Apple', 'Apple', 'Apple']);
    await expect(app.getAnnouncement()).toHaveText('You have enough of that one.');
    expect(await app.page.locator('#root').innerText()).toBe(textBeforeTap);
  });

  test('a tenth snack only nudges the box', async ({ openBuilder }) => {
    const snackNames = ['Apple', 'Banana', 'Water'].flatMap((name) => [name, name, name]);
    const app = await openBuilder();
    await app.pickSnacks(snackNames);

    await expectNudge(app, 'Water');

    await app.expectDraft(snackNames);
    await expect(app.getAnnouncement()).toHaveText('Your box is full.');
  });

  test('a slow press counts as a tap', async ({ openBuilder }) => {
    const app = await openBuilder();

    await app.getButton('Apple').hover();
    await app.page.mouse.down();
    await app.page.clock.runFor(SLOW_PRESS_MS);
    await app.page.mouse.up();

    await app.expectDraft(['Apple']);
  });

  test('opening the builder stores no box', async ({ system, otherDevice, openBuilder }) => {
    const app = await openBuilder();
    await app.pressButton('Home');

    // Commands arrive in order, so one for Mia would be stored before this one.
    await app.pressButton('Leo');
    await app.pickSnacks(['Apple']);
    await expect.poll(() => otherDevice.getBox('Leo').draftSlots[0]).not.toBeNull();

    expect(await system.database.countRows('boxes')).toBe(1);
  });

  test('the builder closes when its child is deleted', async ({ otherDevice, openBuilder }) => {
    const app = await openBuilder();

    await otherDevice.runCommand({ type: 'deleteChild', childId: otherDevice.getChild('Mia').id });

    await expect(app.getButton('Leo')).toBeVisible();
    await expect(app.getButton('Mia')).toBeHidden();
  });
});

test.describe('a snack in a draft', () => {
  test('that ran out leaves an empty slot, which shakes', async ({ otherDevice, openPicker }) => {
    const { childId, date, draftSlots } = otherDevice.getBox('Mia');
    const snackIds = ['Apple', 'Water'].map((name) => otherDevice.getSnack(name).id);
    const slots = draftSlots.map((_, index) => snackIds[index] ?? null);
    await otherDevice.runCommand({ type: 'editDraft', childId, date, slots });
    await markStock(otherDevice, 'Apple', 'out');
    const app = await openPicker();
    await app.pauseClock();

    await app.pressButton('Mia');

    await app.expectDraft([null, 'Water']);
    await expect(app.getAnnouncement()).toHaveText(
      'A snack is not available, so its slot is empty.',
    );
    await app.page.clock.runFor(MID_ANIMATION_MS);
    await expect(getAnimatedElements(app.page)).toHaveCount(1);
    await expect(getAnimatedElements(app.page).getByRole('button')).toHaveAccessibleName(
      'Slot 1, empty',
    );
  });

  test('does not come back when it is restocked', async ({ otherDevice, openBuilder }) => {
    const app = await openBuilder();
    await app.pickSnacks(['Apple', 'Water']);
    await markStock(otherDevice, 'Apple', 'out');
    await expect(app.getButton('Apple')).toBeDisabled();

    await markStock(otherDevice, 'Apple', 'full');

    await expect(app.getButton('Apple')).toBeEnabled();
    await app.expectDraft([null, 'Water']);
  });

  test('leaves when it is deleted or no longer offered', async ({ otherDevice, openBuilder }) => {
    const app = await openBuilder();
    await app.pickSnacks(['Apple', 'Banana', 'Water']);

    await otherDevice.runCommand({
      type: 'deleteSnack',
      snackId: otherDevice.getSnack('Apple').id,
    });
    await editSnack(otherDevice, 'Banana', {
      offeredTo: { kind: 'only', childIds: [otherDevice.getChild('Leo').id] },
    });

    await app.expectDraft([null, null, 'Water']);
    await app.expectPalette(['Water, drink']);
  });
});

test.describe('the palette', () => {
  test('is sorted anew only when the builder opens', async ({ otherDevice, openBuilder }) => {
    const app = await openBuilder();

    await confirmPastBoxes(otherDevice, 'Mia', [['Banana'], ['Banana'], ['Banana']]);
    await otherDevice.runCommand(buildAddSnack('pretzel'));
    await app.expectPalette(['Apple, fruit', 'Banana, fruit', 'Water, drink', 'Pretzel, grain']);

    await app.pressButton('Home');
    await app.pressButton('Mia');
    await app.expectPalette([
      'Banana, fruit, favorite',
      'Apple, fruit',
      'Pretzel, grain',
      'Water, drink',
    ]);
  });

  test('keeps its tiles in position when a snack is deleted', async ({
    otherDevice,
    openBuilder,
  }) => {
    const app = await openBuilder();
    const initialBounds = await app.getButton('Water').boundingBox();

    await otherDevice.runCommand({
      type: 'deleteSnack',
      snackId: otherDevice.getSnack('Apple').id,
    });

    await expect(app.getButton('Apple')).toBeHidden();
    expect(await app.getButton('Water').boundingBox()).toEqual(initialBounds);
  });
});

test.describe('a new day starts an empty draft', () => {
  test.use({ startTime: `${TODAY}T23:40:00` });

  test('at midnight, even on the summary', async ({ openBuilder }) => {
    const app = await openBuilder();
    await app.pickSnacks(['Apple']);
    await app.pressButton('Confirm');

    await app.page.clock.fastForward('20:00');

    await expect(app.getText('Today, Friday')).toBeVisible();
    await expect(app.getButton('Yes')).toBeHidden();
    await app.expectDraft([]);
  });

  test('on waking, when no timer has fired', async ({ otherDevice, openBuilder }) => {
    await otherDevice.confirmBox('Mia', ['Apple']);
    const app = await openBuilder();
    await app.setVisibility('hidden');
    await app.pauseClock();

    await app.page.clock.setSystemTime(new Date('2027-01-08T07:00:00'));
    await app.setVisibility('visible');

    await expect(app.getText('Today, Friday')).toBeVisible();
    await app.expectDraft([]);
  });
});
