import { expect } from '@playwright/test';
import { TODAY } from '../builders/records';
import { MUM } from '../support/family';
import { confirmPastBoxes, markStock } from '../support/household-actions';
import { test } from './support/fixtures';
import { getAnimatedElements, MID_ANIMATION_MS } from './support/motion';

const USUAL_BOX = ['Apple', 'Water'];

test('"My usual" leads from the picker to Done in four taps', async ({
  system,
  otherDevice,
  openPicker,
}) => {
  await confirmPastBoxes(otherDevice, 'Mia', [USUAL_BOX, USUAL_BOX, ['Banana']]);
  const app = await openPicker();

  for (const buttonName of ['Mia', 'My usual', 'Confirm', 'Yes']) await app.pressButton(buttonName);

  await expect(app.getAnnouncement()).toContainText('Your box is ready');
  await expect
    .poll(() => system.listTextsTo(MUM))
    .toContain(`Mia's lunchbox for ${TODAY}: Apple, Water.`);
});

test('"My usual" is absent until a box has repeated', async ({ otherDevice, openBuilder }) => {
  await confirmPastBoxes(otherDevice, 'Mia', [USUAL_BOX, ['Banana']]);

  const app = await openBuilder();

  await app.expectDraft([]);
  await expect(app.getButton('My usual')).toBeHidden();
});

test('a usual snack that ran out leaves an empty slot, which shakes', async ({
  otherDevice,
  openBuilder,
}) => {
  await confirmPastBoxes(otherDevice, 'Mia', [USUAL_BOX, USUAL_BOX]);
  await markStock(otherDevice, 'Apple', 'out');
  const app = await openBuilder();
  await app.pauseClock();

  await app.pressButton('My usual');

  await app.expectDraft([null, 'Water']);
  await app.page.clock.runFor(MID_ANIMATION_MS);
  await expect(getAnimatedElements(app.page).getByRole('button')).toHaveAccessibleName(
    'Slot 1, empty',
  );
});
