import { HOUR_MS, MINUTE_MS } from '@snackbox/server/scheduling/clock';
import { expect } from 'vitest';
import { lockTable, waitUntilWriteIsBlocked } from '../support/database-faults';
import type { TestDevice } from '../support/device';
import { DAD, MUM } from '../support/family';
import { pauseTextsTo, rejectTextsTo } from '../support/gateway-faults';
import type { TestSystem } from '../support/system';
import { test } from '../support/vitest/fixture';
import { waitUntil } from '../support/wait-until';

/** Leaves Leo's text at a paused gateway, and Mia's in the queue behind it. */
async function queueBehindPausedText(system: TestSystem, tablet: TestDevice): Promise<() => void> {
  const resumeTexts = pauseTextsTo(system.gateway, MUM);
  await tablet.confirmBox('Leo', ['Water']);
  await tablet.confirmBox('Mia', ['Apple']);
  await tablet.requestSnapshot();
  await waitUntil('the gateway has a text', () => system.gateway.texts.length > 0);
  return resumeTexts;
}

/** Has the gateway accept Mia's text while the constraint `reject_writes` fails each write of a box. */
async function acceptTextWhileWritesFail(system: TestSystem, tablet: TestDevice): Promise<void> {
  const resumeTexts = pauseTextsTo(system.gateway, MUM);
  await tablet.confirmBox('Mia', ['Apple']);
  await waitUntil('the gateway has a text', () => system.gateway.texts.length > 0);
  await system.database.runQuery(
    'alter table boxes add constraint reject_writes check (false) not valid',
  );
  resumeTexts();
  await waitUntil('storing the result fails', () =>
    system.logLines.join().includes('Text result was not stored'),
  );
}

test('each enabled recipient gets the text and the box becomes sent', async ({ system }) => {
  const { tablet } = await system.createFamily({ recipients: [MUM, DAD] });

  await tablet.confirmBox('Mia', ['Apple', 'Apple', 'Water']);
  await system.waitUntilSynced();

  const expectedTexts = ["Mia's lunchbox for 2027-01-07: Apple ×2, Water."];
  expect(system.listTextsTo(MUM)).toEqual(expectedTexts);
  expect(system.listTextsTo(DAD)).toEqual(expectedTexts);
  expect(tablet.getBoxStatus('Mia')).toBe('sent');
});

test("a text is in the household's current language", async ({ system }) => {
  const { tablet } = await system.createFamily();

  await tablet.runCommand({ type: 'editHousehold', fields: { language: 'de' } });
  await tablet.confirmBox('Mia', ['Apple']);
  await system.waitUntilSynced();

  expect(system.listTextsTo(MUM)).toEqual(['Brotdose von Mia für den 07.01.2027: Apple.']);
});

test("a test text's result reaches the device", async ({ system }) => {
  const { tablet, recipient } = await system.createFamily();

  await tablet.runCommand({ type: 'sendTestText', recipientId: recipient.id });
  await system.waitUntilSynced();

  expect(system.listTextsTo(recipient)).toEqual([expect.stringContaining('Snackbox test')]);
  expect(tablet.getState().view.recipients.get(recipient.id)?.testDelivery?.status).toBe(
    'accepted',
  );
});

test('a slow gateway request delays no other recipient', async ({ system }) => {
  const { tablet } = await system.createFamily({ recipients: [MUM, DAD] });

  const resumeTexts = await queueBehindPausedText(system, tablet);

  await expect.poll(() => system.listTextsTo(DAD)).toHaveLength(2);
  expect(tablet.getBox('Leo').deliveries[0]?.status).toBe('pending');
  resumeTexts();
});

test.for([
  { change: 'deleted', command: { type: 'deleteRecipient' } },
  { change: 'disabled', command: { type: 'editRecipient', fields: { enabled: false } } },
  { change: 'renumbered', command: { type: 'editRecipient', fields: { phone: DAD.phone } } },
] as const)(
  'a queued text is cancelled if its recipient is $change',
  async ({ command }, { system }) => {
    const { parent, tablet, recipient } = await system.createFamily();
    const resumeTexts = await queueBehindPausedText(system, tablet);

    await parent.sendCommands([{ ...command, recipientId: recipient.id }]);
    resumeTexts();
    await system.waitUntilSynced();

    expect(system.gateway.texts).toHaveLength(1);
    expect(tablet.getBox('Mia').deliveries).toMatchObject([{ status: 'cancelled' }]);
  },
);

test('a text that was queued for over an hour expires unsent', async ({ system }) => {
  const { tablet } = await system.createFamily();
  await queueBehindPausedText(system, tablet);

  system.clock.advanceTime(HOUR_MS + 1);
  await system.waitUntilSynced();

  expect(system.gateway.texts).toHaveLength(1);
  expect(tablet.getBox('Mia').deliveries).toMatchObject([{ failure: { code: 'expired' } }]);
});

test("an earlier text's result is not shown as the result of a later one", async ({ system }) => {
  const { tablet } = await system.createFamily();
  const resumeTexts = await queueBehindPausedText(system, tablet);
  await tablet.confirmBox('Leo', ['Banana']);
  await tablet.requestSnapshot();

  rejectTextsTo(system.gateway, MUM);
  resumeTexts();
  await system.waitUntilSynced();

  expect(tablet.getBox('Leo').deliveries).toMatchObject([{ attempt: 2, status: 'failed' }]);
});

test('a text whose checks outlast its deadline is not sent', async ({ system }) => {
  const { tablet } = await system.createFamily();
  const releaseLock = await lockTable(system.database, 'rate_limits');
  await tablet.confirmBox('Mia', ['Apple']);
  await waitUntilWriteIsBlocked(system.database);
  system.clock.advanceTime(MINUTE_MS);
  await waitUntil('the text shows as failed', () => tablet.getBoxStatus('Mia') === 'failed');

  await releaseLock();
  // Waits for the attempt that was blocked.
  await system.server.close();

  expect(system.gateway.texts).toEqual([]);
});

test('a text whose checks leave no time for the gateway fails as not sent', async ({ system }) => {
  const { tablet } = await system.createFamily();
  const releaseLock = await lockTable(system.database, 'rate_limits');
  await tablet.confirmBox('Mia', ['Apple']);
  await expect
    .poll(() => system.database.runQuery("select from texts where status = 'sending'"))
    .toHaveLength(1);

  system.clock.advanceTime(21_000);
  await releaseLock();
  await system.waitUntilSynced();

  expect(tablet.getBox('Mia').deliveries).toMatchObject([
    { failure: { code: 'gateway-unreachable' } },
  ]);
});

test('a text whose checks throw fails as not sent', async ({ system }) => {
  const { tablet } = await system.createFamily();
  await system.database.runQuery('alter table rate_limits add check (false) not valid');

  await tablet.confirmBox('Mia', ['Apple']);
  await system.waitUntilSynced();

  expect(tablet.getBox('Mia').deliveries).toMatchObject([
    { failure: { code: 'gateway-unreachable' } },
  ]);
});

test('an acceptance is stored once the database takes writes again', async ({ system }) => {
  const { tablet } = await system.createFamily();
  await acceptTextWhileWritesFail(system, tablet);

  await system.database.runQuery('alter table boxes drop constraint reject_writes');
  await system.waitUntilSynced();

  expect(tablet.getBoxStatus('Mia')).toBe('sent');
});

test('a result that cannot be stored delays shutdown only until its deadline', async ({
  system,
}) => {
  const { tablet } = await system.createFamily();
  await acceptTextWhileWritesFail(system, tablet);

  const shutdown = system.server.close();
  system.clock.advanceTime(30_000);

  await expect(shutdown).resolves.toBeUndefined();
});
