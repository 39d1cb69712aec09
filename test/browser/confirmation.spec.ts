import { expect } from '@playwright/test';
import { MUM } from '../support/family';
import { pauseTextsTo, rejectTextsTo } from '../support/gateway-faults';
import { markStock } from '../support/household-actions';
import { test } from './support/fixtures';
import { getAnimatedElements, MID_ANIMATION_MS } from './support/motion';

test.describe('the summary', () => {
  test('shows the box, and Back returns to the draft', async ({ openBuilder }) => {
    const app = await openBuilder();
    await app.pickSnacks(['Apple', 'Water']);

    await app.pressButton('Confirm');
    await app.expectReadOnlyBox(['Apple', 'Water']);
    await app.pressButton('Back');

    await app.expectDraft(['Apple', 'Water']);
  });

  test('ignores the second tap of a double tap on Confirm', async ({ openBuilder }) => {
    const app = await openBuilder();
    await app.pickSnacks(['Apple']);
    await app.pauseClock();

    await app.pressButton('Confirm');
    await app.page.clock.runFor(500);

    await expect(app.getButton('Yes')).toBeDisabled();
    await expect(app.getButton('Back')).toBeDisabled();
  });

  test('closes when one of its snacks runs out', async ({ otherDevice, openBuilder }) => {
    const app = await openBuilder();
    await app.pickSnacks(['Apple', 'Water']);
    await app.pressButton('Confirm');

    await markStock(otherDevice, 'Apple', 'out');

    await app.expectDraft([null, 'Water']);
    await expect(app.getButton('Yes')).toBeHidden();
  });
});

test.describe('the cooldown of "Yes"', () => {
  test('lasts 10 s', async ({ openBuilder }) => {
    const app = await openBuilder();
    await app.pickSnacks(['Apple']);
    await app.confirmBoxAndPauseClock();
    await app.page.clock.fastForward(8000);
    await app.pressButton('Mia');
    await app.pressButton('Change');
    await app.pressButton('Confirm');

    await app.page.clock.runFor(1900);
    await expect(app.getButton('Back')).toBeEnabled();
    await expect(app.getButton('Yes')).toBeDisabled();
    await app.page.clock.runFor(200);
    await expect(app.getButton('Yes')).toBeEnabled();
  });

  test('does not apply to a sibling', async ({ openBuilder }) => {
    const app = await openBuilder();
    await app.pickSnacks(['Apple']);
    await app.confirmBoxAndPauseClock();
    await app.skipDone();

    await app.pressButton('Leo');
    await app.pickSnacks(['Apple']);
    await app.pressButton('Confirm');
    await app.page.clock.runFor(1000);

    await expect(app.getButton('Yes')).toBeEnabled();
  });
});

test.describe('Done', () => {
  test('celebrates the box for 5 s', async ({ openBuilder }) => {
    const app = await openBuilder();
    await app.pickSnacks(['Apple']);
    await app.confirmBoxAndPauseClock();

    await app.page.clock.runFor(MID_ANIMATION_MS);
    await expect(getAnimatedElements(app.page)).toHaveCount(1);
    await app.page.clock.fastForward(4900 - MID_ANIMATION_MS);
    await app.expectReadOnlyBox(['Apple']);
    await app.page.clock.fastForward(200);
    await expect(app.getPickerHeading()).toBeVisible();
  });

  test('closes on a tap, but not within its first 1.5 s', async ({ openBuilder }) => {
    const app = await openBuilder();
    await app.pickSnacks(['Apple']);
    await app.confirmBoxAndPauseClock();

    await app.page.clock.fastForward(1400);
    await app.getButton('Home').click({ force: true });
    await expect(app.getDoneHeading()).toBeVisible();
    await app.page.clock.fastForward(200);
    await app.pressButton('Home');
    await expect(app.getPickerHeading()).toBeVisible();
  });

  test('says "Sending…" until the gateway accepts the text', async ({ system, openBuilder }) => {
    const resumeTexts = pauseTextsTo(system.gateway, MUM);
    const app = await openBuilder();
    await app.pickSnacks(['Apple']);

    await app.confirmBoxAndPauseClock();
    await expect.poll(() => system.listTextsTo(MUM)).toHaveLength(1);
    await expect(app.getText('Sending…')).toBeVisible();
    resumeTexts();

    await expect(app.getText('Sent to your grown-ups')).toBeVisible();
    await expect(app.getAnnouncement()).toHaveText(
      'Your box is ready, Mia! Sent to your grown-ups',
    );
  });

  test('does not claim that a failed text was sent', async ({ system, openBuilder }) => {
    rejectTextsTo(system.gateway, MUM);
    const app = await openBuilder();
    await app.pickSnacks(['Apple']);

    await app.confirmBoxAndPauseClock();

    await expect(app.getText('Your grown-ups can see your box')).toBeVisible();
  });

  test('does not claim a text when there is no recipient', async ({ system, openApp }) => {
    const app = await openApp(await system.seedFamily({ recipients: [] }));
    await app.pressButton('Mia');
    await app.pickSnacks(['Apple']);

    await app.confirmBoxAndPauseClock();

    await expect(app.getText('Your grown-ups can see your box')).toBeVisible();
  });
});

test('the picker marks a box as waiting until the server has it', async ({ openBuilder }) => {
  const app = await openBuilder();
  await app.disconnectNetwork();
  await app.pickSnacks(['Apple']);

  await app.finishBox();
  await expect(app.getButton('Mia')).toHaveAccessibleName('Mia, box waiting to be sent');
  await app.reconnectNetwork();

  await expect(app.getButton('Mia')).toHaveAccessibleName('Mia, box ready');
  await expect(app.getButton('Leo')).toHaveAccessibleName('Leo');
});
