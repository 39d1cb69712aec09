import { getLocalDate } from '@snackbox/core/rules/box-date';
import { DAY_MS } from '@snackbox/server/scheduling/clock';
import { assert, expect } from 'vitest';
import { getResultCode } from '../support/api-results';
import { createImage, uploadPhoto } from '../support/photos';
import { recordSocket } from '../support/socket-recorder';
import { test } from '../support/vitest/fixture';

test('a token signed with another secret is expired, not revoked', async ({ system }) => {
  const parent = await system.seedFamily();

  await system.server.restart({ sessionSecret: 'another-secret-of-at-least-32-characters' });

  expect(await getResultCode(parent.sendSync())).toBe('session-expired');
});

test('a session that the database does not know is expired, not revoked', async ({ system }) => {
  const parent = await system.seedFamily();

  await system.database.runQuery('delete from sessions');

  expect(await getResultCode(parent.sendSync())).toBe('session-expired');
});

test('a session lasts while it is used', async ({ system }) => {
  const usedSession = await system.seedFamily();
  const idleSession = await system.addSession(usedSession);

  system.clock.advanceTime(300 * DAY_MS);
  await usedSession.sendSync();
  system.clock.advanceTime(300 * DAY_MS);

  expect(await getResultCode(usedSession.sendSync())).toBe('ok');
  expect(await getResultCode(idleSession.sendSync())).toBe('session-expired');
});

test('signing out revokes only that session', async ({ system }) => {
  const parent = await system.seedFamily();
  const otherSession = await system.addSession(parent);

  await parent.callApi('signOut', {});

  expect(await getResultCode(parent.sendSync())).toBe('session-revoked');
  expect(await getResultCode(otherSession.sendSync())).toBe('ok');
});

test('devices are listed with their last contact', async ({ system }) => {
  const parent = await system.seedFamily();
  await system.addSession(parent, 'Kitchen tablet');
  system.clock.advanceTime(DAY_MS);

  const { devices } = await parent.callApi('listDevices', {});

  expect(devices).toMatchObject([
    { isCurrent: true },
    { isCurrent: false, deviceName: 'Kitchen tablet' },
  ]);
  expect(devices.map(({ lastSeenAt }) => getLocalDate(lastSeenAt))).toEqual([
    '2027-01-08',
    '2027-01-07',
  ]);
});

test("a parent can sign out another member's device, with its socket", async ({ system }) => {
  const parent = await system.seedFamily();
  const secondParent = await system.addParent(parent);
  const socket = await recordSocket(secondParent);
  const { devices } = await parent.callApi('listDevices', {});
  const device = devices.find(({ userId }) => userId === secondParent.userId);
  assert(device);

  await parent.callApi('revokeSession', { params: { id: device.sessionId } });

  expect(await getResultCode(secondParent.sendSync())).toBe('session-revoked');
  await expect.poll(socket.isClosed).toBe(true);
});

test('deleting an account leaves the household to the other parent', async ({ system }) => {
  const parent = await system.seedFamily();
  const secondParent = await system.addParent(parent);

  await parent.callApi('deleteAccount', { body: {} });

  const { members } = await secondParent.fetchState();
  expect([...members.keys()]).toEqual([secondParent.userId]);
  expect(await system.database.countRows('users')).toBe(1);
});

test('an account without a household can be deleted', async ({ system }) => {
  const { callApi } = await system.signIn();

  await callApi('deleteAccount', { body: {} });

  expect(await system.database.countRows('users')).toBe(0);
  expect(await getResultCode(callApi('signOut', {}))).toBe('session-revoked');
});

test('deleting the last account leaves only anonymous counters and tombstones', async ({
  system,
}) => {
  const { parent, tablet } = await system.createFamily();
  await tablet.confirmBox('Mia', ['Apple']);
  await uploadPhoto(parent, createImage());
  await parent.callApi('getInvite', {});
  await parent.callApi('requestGateCode', { body: {} });

  await parent.callApi('deleteAccount', { body: { allowHouseholdDeletion: true } });

  for (const name of await system.database.listTableNames()) {
    if (name === 'rate_limits' || name === 'revoked_sessions') continue;
    expect(await system.database.countRows(name), name).toBe(0);
  }
});
