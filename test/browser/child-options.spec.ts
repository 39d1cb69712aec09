import { expect, type Page } from '@playwright/test';
import { buildAddSnack } from '@snackbox/dev/runner/seeding';
import { confirmPastBoxes, editChild } from '../support/household-actions';
import { test } from './support/fixtures';
import { getAnimatedElements, MID_ANIMATION_MS } from './support/motion';

/** Returns a function that lists what the page has spoken since, each as "language: text". */
async function recordSpeech(page: Page): Promise<() => Promise<string[]>> {
  const recording = await page.evaluateHandle(() => {
    const utterances: string[] = [];
    speechSynthesis.speak = ({ lang, text }) => utterances.push(`${lang}: ${text}`);
    return utterances;
  });
  return () => recording.jsonValue();
}

test('house rules disable a category while the box has enough of it', async ({
  otherDevice,
  openBuilder,
}) => {
  await editChild(otherDevice, 'Mia', { categoryLimits: { fruit: 1 } });
  const app = await openBuilder();

  await app.pickSnacks(['Apple']);
  await app.expectPalette([
    'Apple, fruit, enough for this box',
    'Banana, fruit, enough for this box',
    'Water, drink',
  ]);
  await expect(app.getButton('Banana')).toBeDisabled();

  await app.pressButton('Slot 1, Apple');
  await expect(app.getButton('Banana')).toBeEnabled();
});

test.describe('speech', () => {
  test.beforeEach(({ otherDevice }) => editChild(otherDevice, 'Mia', { speech: true }));

  test('says the name, each snack, the box and the Done message', async ({ openPicker }) => {
    const app = await openPicker();
    const listUtterances = await recordSpeech(app.page);

    await app.pressButton('Mia');
    await app.pickSnacks(['Apple', 'Water']);
    await app.confirmBoxAndPauseClock();
    await expect(app.getText('Sent to your grown-ups')).toBeVisible();
    await app.page.clock.fastForward(4000);

    await expect
      .poll(listUtterances)
      .toEqual([
        'en: Mia',
        'en: Apple',
        'en: Water',
        'en: Apple, Water',
        'en: Your box is ready, Mia!',
        'en: Sent to your grown-ups',
      ]);
  });

  test("uses the device's language", async ({ openPicker }) => {
    const app = await openPicker({ locale: 'de-DE' });
    const listUtterances = await recordSpeech(app.page);

    await app.pressButton('Mia');

    await expect.poll(listUtterances).toEqual(['de: Mia']);
  });

  test('is silent for a sibling', async ({ openPicker }) => {
    const app = await openPicker();
    const listUtterances = await recordSpeech(app.page);

    await app.pressButton('Leo');
    await app.pickSnacks(['Apple']);
    await app.pressButton('Home');
    await app.pressButton('Mia');

    await expect.poll(listUtterances).toEqual(['en: Mia']);
  });
});

test('a fixed layout keeps favorites in position and puts new snacks last', async ({
  otherDevice,
  openBuilder,
}) => {
  await editChild(otherDevice, 'Mia', { fixedLayout: true });
  const app = await openBuilder();
  await expect.poll(() => otherDevice.getChild('Mia').layoutSnackIds).toHaveLength(3);
  await app.page.close();

  await confirmPastBoxes(otherDevice, 'Mia', [['Water'], ['Water'], ['Water']]);
  await otherDevice.runCommand(buildAddSnack('pretzel'));
  const secondApp = await openBuilder();

  await secondApp.expectPalette([
    'Apple, fruit',
    'Banana, fruit',
    'Water, drink, favorite',
    'Pretzel, grain',
  ]);
});

test.describe('calm', () => {
  test.beforeEach(({ otherDevice }) => editChild(otherDevice, 'Mia', { calm: true }));

  test('does not shake the box for a nudge', async ({ openBuilder }) => {
    const app = await openBuilder();
    await app.pauseClock();

    await app.pickSnacks(['Apple', 'Apple', 'Apple', 'Apple']);
    await app.page.clock.runFor(MID_ANIMATION_MS);

    await expect(getAnimatedElements(app.page)).toHaveCount(0);
  });

  test('shows a motionless Done until it is tapped', async ({ openBuilder }) => {
    const app = await openBuilder();
    await app.pickSnacks(['Apple']);

    await app.confirmBoxAndPauseClock();
    await expect(getAnimatedElements(app.page)).toHaveCount(0);
    await app.page.clock.fastForward('10:00');
    await app.pressButton('Home');

    await expect(app.getPickerHeading()).toBeVisible();
  });
});

test.describe('steady taps', () => {
  test.beforeEach(({ otherDevice }) => editChild(otherDevice, 'Mia', { steadyTaps: true }));

  test('ignore a repeat on the same snack within half a second', async ({ openBuilder }) => {
    const app = await openBuilder();
    await app.pauseClock();
    await app.page.clock.runFor(500);

    await app.pickSnacks(['Water', 'Apple']);
    await app.page.clock.runFor(499);
    await app.pickSnacks(['Apple']);
    await app.expectDraft(['Water', 'Apple']);

    await app.page.clock.runFor(501);
    await app.pickSnacks(['Apple']);
    await app.expectDraft(['Water', 'Apple', 'Apple']);
  });

  test("keep a repeat on the child's tile from picking a snack", async ({ openPicker }) => {
    const app = await openPicker();
    await app.pauseClock();

    await app.pressButton('Mia');
    await app.pickSnacks(['Apple']);

    await app.expectDraft([]);
  });
});
