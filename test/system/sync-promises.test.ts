import { randomUUID } from 'node:crypto';
import { buildAddChild, buildAddRecipient, buildAddSnack } from '@snackbox/dev/runner/seeding';
import { expect } from 'vitest';
import { TODAY } from '../builders/records';
import { countParallelResults } from '../support/api-results';
import { rejectTextsTo } from '../support/gateway-faults';
import { editSnack, markStock } from '../support/household-actions';
import { recordSocket } from '../support/socket-recorder';
import { test } from '../support/vitest/fixture';
import { waitUntil } from '../support/wait-until';

test('S1: a command that cannot be saved is reported and never sent', async ({ system }) => {
  const { tablet, recipient } = await system.createFamily();
  tablet.storage.failingWriteCount = 1;

  await expect(tablet.confirmBox('Mia', ['Apple'])).rejects.toThrow('storage-failed');
  await tablet.requestSnapshot();
  await system.waitUntilSynced();

  expect(system.listTextsTo(recipient)).toEqual([]);
});

test('S1: a box confirmed offline is sent after the device restarts', async ({ system }) => {
  const { parent, tablet, recipient } = await system.createFamily();
  tablet.network.disconnect();
  await tablet.confirmBox('Mia', ['Apple']);

  await tablet.close();
  await system.openDevice(parent, tablet.storage);
  await system.waitUntilSynced();

  expect(system.listTextsTo(recipient)).toEqual(["Mia's lunchbox for 2027-01-07: Apple."]);
});

test('S2: a pending edit shows at once and disappears when it is rejected', async ({ system }) => {
  const { parent, tablet } = await system.createFamily();
  const childId = tablet.getChild('Leo').id;
  tablet.network.disconnect();
  await parent.sendCommands([{ type: 'deleteChild', childId }]);

  await tablet.runCommand({ type: 'editChild', childId, fields: { name: 'Leon' } });
  expect(tablet.getChild('Leon').deleted).toBe(false);

  tablet.network.reconnect();
  await system.waitUntilSynced();
  expect(tablet.getChild('Leo').deleted).toBe(true);
});

test('S3: a queue longer than one request is applied in order', async ({ system }) => {
  const { parent, tablet } = await system.createFamily();
  const addPear = buildAddSnack('pear');
  const { snackId } = addPear;
  tablet.network.disconnect();
  await tablet.runCommand(addPear);
  for (let index = 1; index <= 250; index += 1) {
    await tablet.runCommand({
      type: 'editSnack',
      snackId,
      fields: { name: `Pear ${index}` },
      today: TODAY,
    });
  }
  const queuedIds = tablet.getState().queue.map(({ id }) => id);
  const socket = await recordSocket(parent);

  tablet.network.reconnect();
  await system.waitUntilSynced();

  await expect
    .poll(() => socket.listDeltas().flatMap(({ outcomes }) => outcomes))
    .toEqual(queuedIds.map((commandId) => ({ commandId, rejection: null })));
  const { snacks } = await parent.fetchState();
  expect(snacks.get(snackId)?.name).toBe('Pear 250');
  expect(tablet.getState().rejections).toEqual([]);
});

test('S3: a command sent to two servers in parallel is applied once', async ({ system }) => {
  const parent = await system.seedFamily();
  const parentOnOtherServer = parent.connectTo((await system.addServer()).url);
  const { version } = await parent.sendSync();
  const commands = [parent.buildEnvelope({ type: 'editHousehold', fields: { name: 'Nest' } })];

  const results = await countParallelResults(6, (index) =>
    (index % 2 === 0 ? parent : parentOnOtherServer).sendSync({ commands }),
  );

  expect(results).toEqual({ ok: 6 });
  expect(await parent.sendSync()).toMatchObject({ version: version + 1 });
});

test('S3: an id repeated in one request gets its first outcome twice', async ({ system }) => {
  const parent = await system.seedFamily({ childNames: [] });
  const envelope = parent.buildEnvelope(buildAddChild('Mia'));

  const { outcomes, changes } = await parent.sendSync({
    commands: [envelope, { ...envelope, command: buildAddChild('Leo') }],
  });

  const outcome = { commandId: envelope.id, rejection: null };
  expect(outcomes).toEqual([outcome, outcome]);
  expect(changes.children).toMatchObject([{ name: 'Mia' }]);
});

test('S4: nothing of a confirmation commits if its text cannot be queued', async ({ system }) => {
  const { parent, tablet } = await system.createFamily();
  const { version } = await parent.sendSync();
  const outcomeCount = await system.database.countRows('command_outcomes');
  await system.database.runQuery('alter table texts add check (false)');

  await tablet.confirmBox('Mia', ['Apple']);
  await waitUntil('the request fails', () => tablet.getState().connection === 'offline');

  expect(await parent.sendSync()).toMatchObject({ version, changes: { boxes: [], favorites: [] } });
  expect(await system.database.countRows('command_outcomes')).toBe(outcomeCount);
});

test('S4: a socket gets a change and its outcome in one message', async ({ system }) => {
  const parent = await system.seedFamily();
  const socket = await recordSocket(parent);

  const { version, outcomes } = await parent.sendCommands([buildAddChild('Ada')]);

  await expect
    .poll(socket.listDeltas)
    .toMatchObject([{ version, outcomes, changes: { children: [{ name: 'Ada' }] } }]);
});

test('S5: a malformed command does not block the next one', async ({ system }) => {
  const parent = await system.seedFamily();

  const { outcomes } = await parent.sendSync({
    commands: [{ id: randomUUID(), command: 42 }, parent.buildEnvelope(buildAddChild('Ada'))],
  });

  expect(outcomes).toMatchObject([{ rejection: 'malformed-command' }, { rejection: null }]);
});

test('S5: a rejection is reported although its response was lost', async ({ system }) => {
  const { tablet } = await system.createFamily();
  tablet.network.dropNextResponse();

  await tablet.runCommand(buildAddRecipient({ label: 'Landline', phone: '+493023125123' }));
  await system.waitUntilSynced();

  expect(tablet.getState().rejections).toMatchObject([{ code: 'phone-not-textable' }]);
});

test('S6: a command survives a server outage', async ({ system }) => {
  const { tablet, recipient } = await system.createFamily();
  await system.server.close();
  await tablet.confirmBox('Mia', ['Apple']);
  await tablet.requestSnapshot();
  expect(tablet.getState().connection).toBe('offline');

  await system.server.restart();
  await system.waitUntilSynced();

  expect(system.listTextsTo(recipient)).toHaveLength(1);
});

test('S6: a command survives a server error', async ({ system }) => {
  const { tablet, recipient } = await system.createFamily();
  await system.database.runQuery('alter table boxes add constraint fault check (false)');
  await tablet.confirmBox('Mia', ['Apple']);
  await waitUntil('the request fails', () => tablet.getState().connection === 'offline');

  await system.database.runQuery('alter table boxes drop constraint fault');
  await system.waitUntilSynced();

  expect(system.listTextsTo(recipient)).toHaveLength(1);
});

test('S6: a command survives an expired session', async ({ system }) => {
  const { parent, tablet, recipient } = await system.createFamily();
  await system.database.runQuery('delete from sessions');
  await tablet.confirmBox('Mia', ['Apple']);
  await tablet.requestSnapshot();

  await tablet.close();
  await system.openDevice(await system.addSession(parent), tablet.storage);
  await system.waitUntilSynced();

  expect(system.listTextsTo(recipient)).toHaveLength(1);
});

test('S7: a lost response does not send the text twice', async ({ system }) => {
  const { tablet, recipient } = await system.createFamily();
  tablet.network.dropNextResponse();

  await tablet.confirmBox('Mia', ['Apple', 'Apple', 'Water']);
  await system.waitUntilSynced();

  expect(system.listTextsTo(recipient)).toEqual([
    "Mia's lunchbox for 2027-01-07: Apple ×2, Water.",
  ]);
});

test("S7: two servers send a recipient's texts once each, in order", async ({ system }) => {
  await system.addServer();
  const { tablet, recipient } = await system.createFamily();
  tablet.network.disconnect();
  await tablet.confirmBox('Mia', ['Apple']);
  await tablet.confirmBox('Leo', ['Water']);
  await tablet.confirmBox('Mia', ['Banana']);

  tablet.network.reconnect();
  await system.waitUntilSynced();

  expect(system.listTextsTo(recipient)).toEqual([
    "Mia's lunchbox for 2027-01-07: Apple.",
    "Leo's lunchbox for 2027-01-07: Water.",
    "Mia's lunchbox for 2027-01-07: Banana.",
  ]);
});

test('S7: a rejected text is tried once and shows as failed', async ({ system }) => {
  const { tablet, recipient } = await system.createFamily();
  rejectTextsTo(system.gateway, recipient);

  await tablet.confirmBox('Mia', ['Apple']);
  await system.waitUntilSynced();

  expect(system.listTextsTo(recipient)).toHaveLength(1);
  expect(tablet.getBox('Mia').deliveries).toMatchObject([
    {
      status: 'failed',
      failure: { code: 'gateway-rejected', detail: 'No route to ***' },
    },
  ]);
});

test('S8: devices on two servers match the database when edits stop', async ({ system }) => {
  const { parent, tablet, recipient } = await system.createFamily();
  const otherServer = await system.addServer();
  const phone = await system.openDevice(
    (await system.addParent(parent)).connectTo(otherServer.url),
  );

  await tablet.confirmBox('Mia', ['Apple']);
  await markStock(phone, 'Apple', 'out');
  await editSnack(tablet, 'Apple', { name: 'Red apple' });
  await phone.runCommand({ type: 'deleteRecipient', recipientId: recipient.id });
  await system.waitUntilSynced();

  const serverState = await parent.fetchState();
  expect(tablet.getState().view).toEqual(serverState);
  expect(phone.getState().view).toEqual(serverState);
});
