import type { Account } from '@snackbox/dev/runner/sign-in';
import { HOUR_MS } from '@snackbox/server/scheduling/clock';
import { expect } from 'vitest';
import { getResultCode } from '../support/api-results';
import { DAD, MUM } from '../support/family';
import { test } from '../support/vitest/fixture';

async function getInviteCode({ callApi }: Account): Promise<string> {
  const { inviteCode } = await callApi('getInvite', {});
  return inviteCode;
}

function joinHousehold({ callApi }: Account, inviteCode: string): Promise<{ householdId: string }> {
  return callApi('joinHousehold', { body: { inviteCode } });
}

test('parallel creates answer with the same household', async ({ system }) => {
  const { callApi } = await system.signIn();
  const body = { name: 'Home', language: 'en' } as const;

  const [first, second] = await Promise.all([
    callApi('createHousehold', { body }),
    callApi('createHousehold', { body }),
  ]);

  expect(second.householdId).toBe(first.householdId);
  expect(await system.database.countRows('households')).toBe(1);
});

test("a parent who joins appears on the first parent's device", async ({ system }) => {
  const { parent, tablet } = await system.createFamily();
  const inviteCode = await getInviteCode(parent);
  const account = await system.signIn('ben@example.com');

  await joinHousehold(account, inviteCode.toLowerCase());
  await system.waitUntilSynced();

  expect(tablet.getState().view.members.get(account.userId)?.email).toBe('ben@example.com');
});

test('a repeated join answers with the household', async ({ system }) => {
  const parent = await system.seedFamily();
  const inviteCode = await getInviteCode(parent);
  const account = await system.signIn();
  await joinHousehold(account, inviteCode);

  expect(await joinHousehold(account, inviteCode)).toEqual({
    householdId: parent.householdId,
    isNewMember: false,
  });
});

test('a member cannot join a second household', async ({ system }) => {
  const inviteCode = await getInviteCode(await system.seedFamily());
  const otherParent = await system.seedFamily();

  expect(await getResultCode(joinHousehold(otherParent, inviteCode))).toBe('already-in-household');
});

test('an invite code admits one of two parents who use it in parallel', async ({ system }) => {
  const inviteCode = await getInviteCode(await system.seedFamily());
  const accounts = [await system.signIn(), await system.signIn()];

  const joins = accounts.map((account) => getResultCode(joinHousehold(account, inviteCode)));

  expect((await Promise.all(joins)).sort()).toEqual(['invite-invalid', 'ok']);
});

test('an invite code lasts 48 hours and is then replaced', async ({ system }) => {
  const parent = await system.seedFamily();
  const account = await system.signIn();
  const inviteCode = await getInviteCode(parent);

  system.clock.advanceTime(47 * HOUR_MS);
  expect(await getInviteCode(parent)).toBe(inviteCode);

  system.clock.advanceTime(HOUR_MS);
  expect(await getResultCode(joinHousehold(account, inviteCode))).toBe('invite-invalid');
  expect(await getInviteCode(parent)).not.toBe(inviteCode);
});

test("removing a member revokes all of that member's sessions", async ({ system }) => {
  const parent = await system.seedFamily();
  const secondParent = await system.addParent(parent);
  const otherSession = await system.addSession(secondParent);

  await parent.callApi('removeMember', { params: { id: secondParent.userId } });

  expect(await getResultCode(secondParent.sendSync())).toBe('session-revoked');
  expect(await getResultCode(otherSession.sendSync())).toBe('session-revoked');
});

test('a removed member cannot return with the invite code that they saw', async ({ system }) => {
  const parent = await system.seedFamily();
  const secondParent = await system.addParent(parent);
  const inviteCode = await getInviteCode(secondParent);

  await parent.callApi('removeMember', { params: { id: secondParent.userId } });

  const account = await system.signIn(secondParent.email);
  expect(await getResultCode(joinHousehold(account, inviteCode))).toBe('invite-invalid');
});

test('two members who remove each other in parallel leave one member', async ({ system }) => {
  const parent = await system.seedFamily();
  const secondParent = await system.addParent(parent);

  await Promise.allSettled([
    parent.callApi('removeMember', { params: { id: secondParent.userId } }),
    secondParent.callApi('removeMember', { params: { id: parent.userId } }),
  ]);

  expect(await system.database.countRows('members')).toBe(1);
});

test('leaving removes the member and the chosen recipients from other devices', async ({
  system,
}) => {
  const { parent, tablet, recipient } = await system.createFamily({ recipients: [MUM, DAD] });
  const secondParent = await system.addParent(parent);

  await secondParent.callApi('leaveHousehold', { body: { recipientIds: [recipient.id] } });
  await system.waitUntilSynced();

  const { members, recipients } = tablet.getState().view;
  expect([...members.keys()]).toEqual([parent.userId]);
  expect([...recipients.values()]).toMatchObject([DAD]);
});

test('the last member deletes the household only after agreeing to it', async ({ system }) => {
  const { callApi } = await system.seedFamily();

  expect(await getResultCode(callApi('leaveHousehold', { body: {} }))).toBe('last-member');

  await callApi('leaveHousehold', { body: { allowHouseholdDeletion: true } });
  expect(await system.database.countRows('households')).toBe(0);
});
