import { buildAddChild, buildAddRecipient } from '@snackbox/dev/runner/seeding';
import { expect } from 'vitest';
import { countParallelResults, getResultCode } from '../support/api-results';
import { blockWritesTo, lockHousehold, waitUntilWriteIsBlocked } from '../support/database-faults';
import { DAD, MUM } from '../support/family';
import type { Parent } from '../support/parent';
import { createRange } from '../support/range';
import { test } from '../support/vitest/fixture';

async function addChildrenInParallel(parents: readonly Parent[]): Promise<void> {
  const requests = parents.flatMap(({ sendCommands }) =>
    createRange(20).map(() => sendCommands([buildAddChild('Ada')])),
  );
  await Promise.all(requests);
}

test('a command is decided again if another process writes before it is saved', async ({
  system,
}) => {
  const { parent, tablet } = await system.createFamily({ recipients: [MUM] });
  const parentOnOtherServer = parent.connectTo((await system.addServer()).url);
  const releaseWrites = await blockWritesTo(system.database, 'favorites');
  await tablet.confirmBox('Mia', ['Apple']);
  await waitUntilWriteIsBlocked(system.database);

  await parentOnOtherServer.sendCommands([buildAddRecipient(DAD)]);
  await releaseWrites();
  await system.waitUntilSynced();

  const expectedTexts = ["Mia's lunchbox for 2027-01-07: Apple."];
  expect(system.listTextsTo(MUM)).toEqual(expectedTexts);
  expect(system.listTextsTo(DAD)).toEqual(expectedTexts);
});

test('S9: a write is not saved if its session is revoked after it was decided', async ({
  system,
}) => {
  const parent = await system.seedFamily({ childNames: [] });
  const secondParent = await system.addParent(parent);
  const { devices } = await parent.callApi('listDevices', {});
  const secondDevice = devices.find((device) => device.userId === secondParent.userId);
  const releaseWrites = await blockWritesTo(system.database, 'children');
  const resultCode = getResultCode(secondParent.sendCommands([buildAddChild('Eve')]));
  await waitUntilWriteIsBlocked(system.database);

  await parent.callApi('revokeSession', { params: { id: secondDevice?.sessionId ?? '' } });
  await releaseWrites();

  expect(await resultCode).toBe('session-revoked');
  expect(await system.database.countRows('children')).toBe(0);
});

test('a limit holds when two members write through one process at once', async ({ system }) => {
  const parent = await system.seedFamily({ childNames: [] });
  const secondParent = await system.addParent(parent);

  await addChildrenInParallel([parent, secondParent]);

  expect(await system.database.countRows('children')).toBe(12);
});

test("S9: a non-member's writes fail although they share batches with a member's", async ({
  system,
}) => {
  const parent = await system.seedFamily();
  const nonMember = await system.seedFamily();
  const { householdId } = parent;

  const [nonMemberResults] = await Promise.all([
    countParallelResults(20, () =>
      nonMember.sendSync({
        householdId,
        commands: [nonMember.buildEnvelope(buildAddChild('Eve'))],
      }),
    ),
    addChildrenInParallel([parent]),
  ]);

  expect(nonMemberResults).toEqual({ 'not-a-member': 20 });
});

test('a limit holds when two processes write to one household at once', async ({ system }) => {
  const parent = await system.seedFamily({ childNames: [] });
  const parentOnOtherServer = parent.connectTo((await system.addServer()).url);

  await addChildrenInParallel([parent, parentOnOtherServer]);

  expect(await system.database.countRows('children')).toBe(12);
});

test("many writes to a locked household leave connections for another's write", async ({
  system,
}) => {
  const blockedParent = await system.seedFamily();
  const parent = await system.seedFamily();
  const releaseLock = await lockHousehold(system.database, blockedParent.householdId);
  const blockedResults = countParallelResults(30, () =>
    blockedParent.sendCommands([buildAddChild('Ada')]),
  );
  await waitUntilWriteIsBlocked(system.database);

  await parent.sendCommands([buildAddChild('Ben')]);
  await releaseLock();

  // Had the last write waited for a connection, the first ones would have hit their lock timeout.
  expect(await blockedResults).toEqual({ ok: 30 });
});
