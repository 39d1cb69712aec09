import { getConfirmationKey } from '@snackbox/core/rules/confirmation';
import { findSwap } from '@snackbox/core/rules/swap';
import { expect } from 'vitest';
import { buildMarkUnavailable } from '../builders/commands';
import { buildChosenSlots } from '../builders/records';
import type { TestDevice } from '../support/device';
import { MUM } from '../support/family';
import { runBoxCommand } from '../support/household-actions';
import type { TestSystem } from '../support/system';
import { test } from '../support/vitest/fixture';

/** Mia has confirmed Apple and Water on the tablet, and a second parent's phone shows it. */
async function setUpDevices(
  system: TestSystem,
): Promise<{ tablet: TestDevice; phone: TestDevice }> {
  const { parent, tablet } = await system.createFamily();
  const phone = await system.openDevice(await system.addParent(parent));
  await tablet.confirmBox('Mia', ['Apple', 'Water']);
  await system.waitUntilSynced();
  return { tablet, phone };
}

function getSeenKey(device: TestDevice): ReturnType<typeof getConfirmationKey> {
  return getConfirmationKey(device.getConfirmedBox('Mia'));
}

function markPacked(device: TestDevice): Promise<void> {
  return runBoxCommand(device, 'markPacked', 'Mia');
}

function tickSnack(device: TestDevice, snackName: string): Promise<void> {
  const snackId = device.getSnack(snackName).id;
  return device.runCommand({ type: 'tickSnack', ...getSeenKey(device), snackId, ticked: true });
}

/** Lets the connected devices' commands arrive first, then those of `offlineDevice`. */
async function reconnectLast(system: TestSystem, offlineDevice: TestDevice): Promise<void> {
  await system.waitUntilSynced();
  offlineDevice.network.reconnect();
  await system.waitUntilSynced();
}

test("two parents see each other's ticks", async ({ system }) => {
  const { tablet, phone } = await setUpDevices(system);

  await Promise.all([tickSnack(tablet, 'Apple'), tickSnack(phone, 'Water')]);
  await system.waitUntilSynced();

  expect(tablet.getBox('Mia').packing.ticks).toMatchObject([{ ticked: true }, { ticked: true }]);
  expect(phone.getBox('Mia')).toEqual(tablet.getBox('Mia'));
});

test('an offline change that arrives after Packed is mentioned and not texted', async ({
  system,
}) => {
  const { tablet, phone } = await setUpDevices(system);
  tablet.network.disconnect();

  await tablet.confirmBox('Mia', ['Banana']);
  await markPacked(phone);
  await reconnectLast(system, tablet);

  expect(phone.getBox('Mia')).toMatchObject({ conflict: 'box-packed', packing: { packed: true } });
  expect(tablet.getBox('Mia')).toEqual(phone.getBox('Mia'));
  expect(system.listTextsTo(MUM)).toHaveLength(1);
});

test('an offline Packed that arrives after a change shows as outdated', async ({ system }) => {
  const { tablet, phone } = await setUpDevices(system);
  phone.network.disconnect();

  await markPacked(phone);
  await tablet.confirmBox('Mia', ['Banana']);
  await reconnectLast(system, phone);

  expect(tablet.getBox('Mia').packing).toMatchObject({ packed: false, outdated: true });
  expect(phone.getState().rejections).toMatchObject([{ code: 'box-changed' }]);
});

test('a swap sends one new text and does not count, even if its reply is lost', async ({
  system,
}) => {
  const { tablet, phone } = await setUpDevices(system);
  await phone.runCommand(buildMarkUnavailable(phone.getSnack('Apple')));
  await system.waitUntilSynced();
  const box = tablet.getBox('Mia');

  tablet.network.dropNextResponse();
  await tablet.runCommand({
    type: 'confirmBox',
    childId: box.childId,
    date: box.date,
    slots: buildChosenSlots(['Banana', 'Water'].map(tablet.getSnack)),
    swap: findSwap(box, tablet.getState().view.snacks, tablet.getChild('Mia')),
  });
  await system.waitUntilSynced();

  expect(system.listTextsTo(MUM)).toEqual([
    "Mia's lunchbox for 2027-01-07: Apple, Water.",
    "Mia's lunchbox for 2027-01-07: Banana, Water.",
  ]);
  expect(phone.getBox('Mia').confirmCount).toBe(1);
});
