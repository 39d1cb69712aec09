import { buildAddSnack } from '@snackbox/dev/runner/seeding';
import { DAY_MS } from '@snackbox/server/scheduling/clock';
import { expect } from 'vitest';
import { getResultCode } from '../support/api-results';
import { DAD, MUM } from '../support/family';
import { createRange } from '../support/range';
import { test } from '../support/vitest/fixture';

test('a number is texted only if its own country is allowed', async ({ system }) => {
  await system.server.restart({ smsCountries: ['US'] });
  const canadian = { label: 'Gran', phone: '+14165550123' };
  const { tablet } = await system.createFamily({ recipients: [DAD, canadian] });

  await tablet.confirmBox('Mia', ['Apple']);
  await system.waitUntilSynced();

  expect(system.listTextsTo(canadian)).toEqual([]);
  expect(tablet.getBox('Mia').deliveries).toMatchObject([
    { status: 'accepted' },
    { failure: { code: 'country-not-allowed' } },
  ]);
});

test('a number gets at most 5 test texts a day, even in a new household', async ({ system }) => {
  const { parent, tablet, recipient } = await system.createFamily();
  for (let index = 0; index < 5; index += 1) {
    await tablet.runCommand({ type: 'sendTestText', recipientId: recipient.id });
    await system.waitUntilSynced();
  }
  tablet.network.disconnect();
  await parent.callApi('deleteAccount', { body: { allowHouseholdDeletion: true } });
  const newFamily = await system.createFamily();

  await newFamily.tablet.runCommand({ type: 'sendTestText', recipientId: newFamily.recipient.id });
  await system.waitUntilSynced();

  const { changes } = await newFamily.parent.sendSync();
  expect(changes.recipients?.[0]?.testDelivery?.failure?.code).toBe('test-limit-reached');
  expect(system.listTextsTo(recipient)).toHaveLength(5);
});

test("the server's daily limit is exact for concurrent texts", async ({ system }) => {
  await system.server.restart({ smsDailyLimit: 3 });
  const firstFamily = await system.createFamily({ recipients: [MUM, DAD] });
  const secondFamily = await system.createFamily({ recipients: [MUM, DAD] });

  await firstFamily.tablet.confirmBox('Mia', ['Apple']);
  await secondFamily.tablet.confirmBox('Mia', ['Apple']);
  await system.waitUntilSynced();

  expect(system.gateway.texts).toHaveLength(3);
});

test("the server's daily limit resets the next day", async ({ system }) => {
  await system.server.restart({ smsDailyLimit: 1 });
  const { tablet } = await system.createFamily();
  await tablet.confirmBox('Leo', ['Apple']);
  await tablet.confirmBox('Mia', ['Apple']);
  await system.waitUntilSynced();
  expect(tablet.getBox('Mia').deliveries[0]?.failure?.code).toBe('server-limit-reached');

  system.clock.advanceTime(DAY_MS);
  await tablet.confirmBox('Mia', ['Apple']);
  await system.waitUntilSynced();

  expect(tablet.getBoxStatus('Mia')).toBe('sent');
});

test('a sync request with 201 commands is refused', async ({ system }) => {
  const parent = await system.seedFamily();
  const commands = createRange(201).map(() => buildAddSnack('apple'));

  expect(await getResultCode(parent.sendCommands(commands))).toBe('invalid-request');
});
