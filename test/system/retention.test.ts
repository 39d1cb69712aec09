import { DAY_MS } from '@snackbox/server/scheduling/clock';
import { expect } from 'vitest';
import type { TestDevice } from '../support/device';
import { editSnack } from '../support/household-actions';
import { createImage, uploadPhoto } from '../support/photos';
import type { TestSystem } from '../support/system';
import { test } from '../support/vitest/fixture';
import { waitUntil } from '../support/wait-until';

/** Advances the clock and waits for the retention run that this starts. */
async function advanceDays({ clock, logLines }: TestSystem, dayCount: number): Promise<void> {
  const targetTime = clock.getTime() + dayCount * DAY_MS;
  clock.advanceTime(dayCount * DAY_MS);
  await waitUntil('expired data is deleted', () =>
    logLines.some((line) => JSON.parse(line).expiredBefore >= targetTime),
  );
}

async function addPhotoToApple(tablet: TestDevice): Promise<void> {
  const hash = await uploadPhoto(tablet.parent, createImage());
  await editSnack(tablet, 'Apple', { picture: { kind: 'photo', hash } });
}

/** The first run marks an unused photo, and the second deletes it. */
async function countPhotosAfterRetention(system: TestSystem): Promise<number> {
  await system.waitUntilSynced();
  await advanceDays(system, 1);
  await advanceDays(system, 31);
  return system.database.countRows('photos');
}

test.for(['one_time_codes', 'invites', 'rate_limits'])(
  'expired rows of %s are deleted',
  async (tableName, { system }) => {
    const { callApi } = await system.seedFamily();
    await callApi('getInvite', {});
    await callApi('requestGateCode', { body: {} });

    await advanceDays(system, 3);

    expect(await system.database.countRows(tableName)).toBe(0);
  },
);

test('command outcomes are kept for 90 days', async ({ system }) => {
  await system.seedFamily();

  await advanceDays(system, 89);
  expect(await system.database.countRows('command_outcomes')).toBeGreaterThan(0);

  await advanceDays(system, 2);
  expect(await system.database.countRows('command_outcomes')).toBe(0);
});

test("a deleted snack's photo is deleted", async ({ system }) => {
  const { tablet } = await system.createFamily();
  await addPhotoToApple(tablet);

  await tablet.runCommand({ type: 'deleteSnack', snackId: tablet.getSnack('Apple').id });

  expect(await countPhotosAfterRetention(system)).toBe(0);
});

test('a photo that history shows outlives its snack', async ({ system }) => {
  const { tablet } = await system.createFamily();
  await addPhotoToApple(tablet);
  await tablet.confirmBox('Mia', ['Apple']);

  await tablet.runCommand({ type: 'deleteSnack', snackId: tablet.getSnack('Apple').id });

  expect(await countPhotosAfterRetention(system)).toBe(1);
});

test('a photo is kept when its command arrives weeks after the upload', async ({ system }) => {
  const { tablet } = await system.createFamily();
  tablet.network.disconnect();
  await addPhotoToApple(tablet);
  await advanceDays(system, 1);
  await advanceDays(system, 28);

  tablet.network.reconnect();

  expect(await countPhotosAfterRetention(system)).toBe(1);
});

test('history is kept by default', async ({ system }) => {
  const { tablet } = await system.createFamily();
  await tablet.confirmBox('Mia', ['Apple']);
  await system.waitUntilSynced();

  await advanceDays(system, 3650);

  expect(await system.database.countRows('boxes')).toBe(1);
});

test("history is deleted after the operator's period", async ({ system }) => {
  await system.server.restart({ historyDays: 60 });
  const { tablet } = await system.createFamily();
  await tablet.confirmBox('Mia', ['Apple']);
  await system.waitUntilSynced();

  await advanceDays(system, 60);
  expect(await system.database.countRows('boxes')).toBe(1);

  await advanceDays(system, 1);
  expect(await system.database.countRows('boxes')).toBe(0);
});
