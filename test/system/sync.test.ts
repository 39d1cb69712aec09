import { addCalendarDays } from '@snackbox/core/rules/box-date';
import type { SyncRequest } from '@snackbox/core/sync/protocol';
import {
  buildAddChild,
  buildAddRecipient,
  buildAddSnack,
  buildConfirmBox,
} from '@snackbox/dev/runner/seeding';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@snackbox/server/scheduling/clock';
import { expect } from 'vitest';
import { TODAY } from '../builders/records';
import { countParallelResults, getResultCode } from '../support/api-results';
import { lockHousehold, waitUntilWriteIsBlocked } from '../support/database-faults';
import { test } from '../support/vitest/fixture';

test('a snapshot has deleted children but no deleted snacks', async ({ system }) => {
  const { parent, tablet } = await system.createFamily({ childNames: ['Mia'], foods: ['apple'] });

  const { changes } = await parent.sendCommands([
    { type: 'deleteChild', childId: tablet.getChild('Mia').id },
    { type: 'deleteSnack', snackId: tablet.getSnack('Apple').id },
  ]);

  expect(changes).toMatchObject({ children: [{ name: 'Mia', deleted: true }], snacks: [] });
});

test('a delta has the deleted snacks of a new confirmation', async ({ system }) => {
  const { parent, tablet } = await system.createFamily();
  const apple = tablet.getSnack('Apple');
  const { version } = await parent.sendCommands([{ type: 'deleteSnack', snackId: apple.id }]);
  const boxKey = { childId: tablet.getChild('Mia').id, date: TODAY };
  await parent.sendCommands([buildConfirmBox([apple], boxKey)]);

  const { changes } = await parent.sendSync({ version });

  expect(changes.snacks).toMatchObject([{ name: 'Apple', deleted: true }]);
});

test("a snapshot has the boxes from 30 days before the device's date", async ({ system }) => {
  const { parent, tablet } = await system.createFamily();
  await tablet.confirmBox('Mia', ['Apple']);
  await system.waitUntilSynced();

  const onLastDay = await parent.sendSync({ today: addCalendarDays(TODAY, 30) });
  const oneDayLater = await parent.sendSync({ today: addCalendarDays(TODAY, 31) });

  expect(onLastDay.changes.boxes).toEqual([tablet.getBox('Mia')]);
  expect(oneDayLater.changes.boxes).toEqual([]);
});

test('a device that is behind gets what it missed with its own change', async ({ system }) => {
  const { parent, recipient } = await system.createFamily();
  const { version } = await parent.sendSync();
  await parent.sendCommands([{ type: 'deleteRecipient', recipientId: recipient.id }]);

  const update = await parent.sendSync({
    version,
    commands: [parent.buildEnvelope(buildAddChild('Ada'))],
  });

  expect(update).toMatchObject({
    type: 'delta',
    baseVersion: version,
    version: version + 2,
    changes: { children: [{ name: 'Ada' }], snacks: [], removedRecipientIds: [recipient.id] },
    outcomes: [{ rejection: null }],
  });
});

test('a device that is ahead of the server gets a snapshot', async ({ system }) => {
  const parent = await system.seedFamily();
  const { version } = await parent.sendSync();

  const update = await parent.sendSync({
    version: version + 1,
    commands: [parent.buildEnvelope(buildAddChild('Ada'))],
  });

  expect(update.type).toBe('snapshot');
});

test('an edit from a device whose clock is ahead does not beat later edits', async ({ system }) => {
  const parent = await system.seedFamily();
  const envelope = parent.buildEnvelope({ type: 'editHousehold', fields: { name: 'Earlier' } });
  await parent.sendSync({ commands: [{ ...envelope, timestamp: envelope.timestamp + DAY_MS }] });

  const { changes } = await parent.sendCommands([
    { type: 'editHousehold', fields: { name: 'Later' } },
  ]);

  expect(changes.household?.name).toBe('Later');
});

test("serverTime does not decrease when the server's clock is set back", async ({ system }) => {
  const parent = await system.seedFamily();
  const envelope = parent.buildEnvelope(buildAddChild('Ada'));
  await parent.sendSync({ commands: [envelope] });

  system.clock.advanceTime(-HOUR_MS);
  const { serverTime } = await parent.sendSync();

  expect(serverTime).toBeGreaterThanOrEqual(envelope.timestamp);
});

test('a rejected late confirmation is recorded on the box for every device', async ({ system }) => {
  const { parent, tablet } = await system.createFamily();
  const phone = await system.openDevice(parent);
  tablet.network.disconnect();
  await tablet.confirmBox('Mia', ['Apple']);
  system.clock.advanceTime(MINUTE_MS);
  await phone.confirmBox('Mia', ['Water']);
  await system.waitUntilSynced();

  tablet.network.reconnect();
  await system.waitUntilSynced();

  expect(tablet.getState().rejections).toMatchObject([{ code: 'confirmation-outdated' }]);
  expect(phone.getBox('Mia').conflict).toBe('confirmation-outdated');
});

test.for([
  { phone: '+49171392001', rejection: 'phone-invalid' },
  { phone: '+4901713920012', rejection: 'phone-invalid' },
  { phone: '+493023125123', rejection: 'phone-not-textable' },
])('the number $phone is rejected as $rejection', async ({ phone, rejection }, { system }) => {
  const { parent, recipient } = await system.createFamily();

  const { outcomes } = await parent.sendCommands([
    buildAddRecipient({ label: 'Gran', phone }),
    { type: 'editRecipient', recipientId: recipient.id, fields: { phone } },
  ]);

  expect(outcomes).toMatchObject([{ rejection }, { rejection }]);
});

test('one request can move a number to a new recipient', async ({ system }) => {
  const { parent, recipient } = await system.createFamily();

  const { changes } = await parent.sendCommands([
    { type: 'deleteRecipient', recipientId: recipient.id },
    buildAddRecipient({ label: 'Gran', phone: recipient.phone }),
  ]);

  expect(changes.recipients).toMatchObject([{ label: 'Gran', phone: recipient.phone }]);
});

test('an unsupported protocol is reported before any other issue', async ({ system }) => {
  const parent = await system.seedFamily();
  const futureRequest = { protocol: 2, commands: 'a new format' } as unknown as SyncRequest;

  expect(await getResultCode(parent.callApi('sync', { body: futureRequest }))).toBe(
    'update-needed',
  );
});

test("a locked household does not delay another household's write", async ({ system }) => {
  const blockedParent = await system.seedFamily();
  const parent = await system.seedFamily();
  const releaseLock = await lockHousehold(system.database, blockedParent.householdId);
  const blockedResultCode = getResultCode(blockedParent.sendCommands([buildAddChild('Ada')]));
  await waitUntilWriteIsBlocked(system.database);

  await parent.sendCommands([buildAddChild('Ben')]);
  await releaseLock();

  // Had the second write waited for the first, the first would have hit its lock timeout.
  expect(await blockedResultCode).toBe('ok');
});

test("a failing write does not fail other households' concurrent writes", async ({ system }) => {
  const failingParent = await system.seedFamily();
  const parent = await system.seedFamily();
  await system.database.runQuery(`alter table snacks add check (name <> 'Pear')`);

  const [failingResults, results] = await Promise.all([
    countParallelResults(10, () => failingParent.sendCommands([buildAddSnack('pear')])),
    countParallelResults(10, () => parent.sendCommands([buildAddSnack('plum')])),
  ]);

  expect(failingResults).toEqual({ 'server-error': 10 });
  expect(results).toEqual({ ok: 10 });
});
