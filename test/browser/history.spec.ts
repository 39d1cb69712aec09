import { expect } from '@playwright/test';
import { addCalendarDays } from '@snackbox/core/rules/box-date';
import { buildConfirmBox } from '@snackbox/dev/runner/seeding';
import type { TestDevice } from '../support/device';
import { confirmPastBoxes, editSnack } from '../support/household-actions';
import { createRange } from '../support/range';
import type { AppDriver } from './support/app-driver';
import { test } from './support/fixtures';
import { deleteRecord } from './support/parent-actions';

test.use({ familyOptions: { recipients: [] } });

/** Confirms a box a day from 1 October 2026 on, which is older than a device's working set. */
async function confirmOctoberBoxes(device: TestDevice, dayCount: number): Promise<void> {
  const childId = device.getChild('Mia').id;
  for (const dayIndex of createRange(dayCount)) {
    const date = addCalendarDays('2026-10-01', dayIndex);
    await device.runCommand(buildConfirmBox([device.getSnack('Apple')], { childId, date }));
  }
}

function getOctoberHeading(app: AppDriver, day: number) {
  return app.page.getByRole('heading', { name: new RegExp(` ${day} October 2026`) });
}

test('a past box keeps its deleted child and the old name of a snack', async ({
  otherDevice,
  openParentArea,
}) => {
  await confirmPastBoxes(otherDevice, 'Leo', [['Apple', 'Water']]);
  await editSnack(otherDevice, 'Apple', { name: 'Pink Lady' });
  const app = await openParentArea('Children');
  await deleteRecord(app, 'Leo');

  await app.selectTab('Today');
  await app.pressButton('Leo, Confirmed');

  await expect(app.page.getByRole('heading', { name: /Wednesday,? 6 January/ })).toBeVisible();
  await expect(app.page.getByRole('listitem')).toHaveText(['Apple', 'Water']);
});

test('older days are paged in until there are no more', async ({ otherDevice, openParentArea }) => {
  await confirmOctoberBoxes(otherDevice, 15);
  await confirmPastBoxes(otherDevice, 'Mia', [['Water']]);
  const app = await openParentArea('Today');

  await app.pressButton('Show older days');
  await expect(getOctoberHeading(app, 15)).toBeVisible();
  await getOctoberHeading(app, 8).scrollIntoViewIfNeeded();
  await expect(getOctoberHeading(app, 2)).toBeVisible();
  await expect(getOctoberHeading(app, 1)).toBeHidden();

  await app.pressButton('Show older days');
  await expect(getOctoberHeading(app, 1)).toBeVisible();
  await expect(app.getText('There are no older boxes.')).toBeVisible();
});

test('without recent boxes, older ones load unasked', async ({ otherDevice, openParentArea }) => {
  await confirmOctoberBoxes(otherDevice, 1);

  const app = await openParentArea('Today');

  await expect(getOctoberHeading(app, 1)).toBeVisible();
});
