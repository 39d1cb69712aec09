import { expect } from '@playwright/test';
import { TODAY } from '../builders/records';
import { MUM } from '../support/family';
import { test } from './support/fixtures';
import { MAX_TAP_COUNT, runGuidedStart } from './support/guided-start';

test(`the first text takes at most ${MAX_TAP_COUNT} taps`, async ({ system, launchApp }) => {
  const tapCount = await runGuidedStart(await launchApp());

  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
  await expect
    .poll(() => system.listTextsTo(MUM))
    .toEqual([`Mia's lunchbox for ${TODAY}: Apple ×2, Water.`]);
});

test.describe('the setup guide', () => {
  test.use({ familyOptions: { recipients: [] } });

  test('shows what is left to do until the first box', async ({ otherDevice, openParentArea }) => {
    const app = await openParentArea('Today');
    await expect(app.getButton('Add a child, done')).toBeVisible();
    await expect(app.getButton('Choose snacks, done')).toBeVisible();
    await expect(app.getButton('Add a recipient')).toHaveAccessibleName('Add a recipient');

    await otherDevice.confirmBox('Mia', ['Apple']);

    await expect(app.getByRole('heading', 'Ready in two minutes')).toBeHidden();
  });

  test("gives screen readers a step's hint", async ({ openParentArea }) => {
    const app = await openParentArea('Today');

    await expect(app.getButton('Add a recipient')).toHaveAccessibleDescription(
      'The number of whoever packs the box.',
    );
  });
});
