import { expect } from '@playwright/test';
import { TODAY } from '../builders/records';
import { MUM } from '../support/family';
import { editSnack, markStock, runBoxCommand } from '../support/household-actions';
import { test } from './support/fixtures';

const FIRST_TEXT = `Mia's lunchbox for ${TODAY}: Apple, Water.`;

test.beforeEach(({ otherDevice }) => otherDevice.confirmBox('Mia', ['Apple', 'Water']));

test('a confirmed box opens read-only, with the names that the child saw', async ({
  otherDevice,
  openBuilder,
}) => {
  await editSnack(otherDevice, 'Apple', { name: 'Pear' });

  const app = await openBuilder();

  await app.expectReadOnlyBox(['Apple', 'Water']);
  await app.expectPalette([]);
});

test.describe('a change', () => {
  test('counts and sends a new text at "Yes"', async ({ system, otherDevice, openBuilder }) => {
    const app = await openBuilder();

    await app.pressButton('Change');
    await app.pickSnacks(['Banana']);
    await app.confirmBox();

    await expect.poll(() => otherDevice.getBox('Mia').confirmCount).toBe(2);
    await system.waitUntilSynced();
    expect(system.listTextsTo(MUM)).toEqual([
      FIRST_TEXT,
      `Mia's lunchbox for ${TODAY}: Apple, Water, Banana.`,
    ]);
  });

  test('leaves the box as it was when it is abandoned', async ({ openBuilder }) => {
    const app = await openBuilder();
    await app.pressButton('Change');
    await app.pressButton('Slot 1, Apple');

    await app.pressButton('Home');

    await app.pressButton('Mia, box ready');
    await app.expectReadOnlyBox(['Apple', 'Water']);
    await app.pressButton('Change');
    await app.expectDraft(['Apple', 'Water']);
  });

  test('to the same contents shows Done without counting or texting', async ({
    system,
    otherDevice,
    openBuilder,
  }) => {
    const app = await openBuilder();
    await app.pressButton('Change');
    await app.pressButton('Slot 1');
    await app.pressButton('Slot 2');

    await app.pickSnacks(['Water', 'Apple']);
    await app.confirmBoxAndPauseClock();

    await expect(app.getText('Sent to your grown-ups')).toBeVisible();
    await system.waitUntilSynced();
    expect(otherDevice.getBox('Mia').confirmCount).toBe(1);
    expect(system.listTextsTo(MUM)).toEqual([FIRST_TEXT]);
  });

  test('does not get a snack back that ran out and was restocked', async ({
    otherDevice,
    openBuilder,
  }) => {
    const app = await openBuilder();
    await app.pressButton('Change');
    await app.pickSnacks(['Banana']);
    await markStock(otherDevice, 'Banana', 'out');
    await expect(app.getButton('Banana')).toBeDisabled();

    await markStock(otherDevice, 'Banana', 'full');

    await expect(app.getButton('Banana')).toBeEnabled();
    await app.expectDraft(['Apple', 'Water']);
  });

  test('ends with the closed box when a parent packs it', async ({ otherDevice, openBuilder }) => {
    const app = await openBuilder();
    await app.pressButton('Change');
    await app.pickSnacks(['Banana']);

    await runBoxCommand(otherDevice, 'markPacked', 'Mia');

    await expect(app.getText('Your box is packed')).toBeVisible();
    await app.expectReadOnlyBox(['Apple', 'Water']);
    await expect(app.getButton('Change')).toBeHidden();
  });
});

test.describe('Unlock', () => {
  test('makes a box at its daily limit a draft of what was confirmed', async ({
    otherDevice,
    openPicker,
  }) => {
    await otherDevice.confirmBox('Mia', ['Banana']);
    const app = await openPicker();

    await app.openParentArea();
    await app.pressButton('Unlock');
    await app.pressButton('Lock');
    await app.pressButton('Mia');

    await app.expectDraft(['Banana']);
    await expect.poll(() => otherDevice.getBox('Mia').confirmCount).toBe(0);
  });

  test('opens a packed box again', async ({ otherDevice, openPicker }) => {
    await runBoxCommand(otherDevice, 'markPacked', 'Mia');
    const app = await openPicker();
    await app.pressButton('Mia, box packed');

    await runBoxCommand(otherDevice, 'unlockBox', 'Mia');

    await app.expectDraft(['Apple', 'Water']);
  });

  test('keeps the last confirmation in Today until the next "Yes"', async ({
    otherDevice,
    openBuilder,
  }) => {
    await runBoxCommand(otherDevice, 'unlockBox', 'Mia');
    const app = await openBuilder();

    await app.pickSnacks(['Banana']);
    await app.pressButton('Home');
    await app.openParentArea();

    const card = app.getByRole('group', 'Mia');
    await expect(app.getText('Being changed', card)).toBeVisible();
    await expect(card.getByRole('listitem')).toHaveText(['Apple', 'Water']);
  });

  test('lets the same contents be confirmed again without a text', async ({
    system,
    otherDevice,
    openBuilder,
  }) => {
    await runBoxCommand(otherDevice, 'unlockBox', 'Mia');
    const app = await openBuilder();

    await app.finishBox();

    await expect.poll(() => otherDevice.getBoxStatus('Mia')).toBe('sent');
    expect(system.listTextsTo(MUM)).toEqual([FIRST_TEXT]);
  });
});
