import { buildAddChild } from '@snackbox/dev/runner/seeding';
import { expect } from 'vitest';
import { getResultCode } from '../support/api-results';
import { lockHousehold, waitUntilWriteIsBlocked } from '../support/database-faults';
import { recordSocket } from '../support/socket-recorder';
import { test } from '../support/vitest/fixture';

test("S9: reusing another household's record id does not touch its record", async ({ system }) => {
  const { parent, tablet } = await system.createFamily();
  const otherParent = await system.seedFamily();
  const stateBefore = await parent.fetchState();

  await otherParent.sendCommands([{ ...buildAddChild('Eve'), childId: tablet.getChild('Mia').id }]);

  expect(await parent.fetchState()).toEqual(stateBefore);
});

test('S9: a write fails if the membership ends while it waits for the lock', async ({ system }) => {
  const parent = await system.seedFamily({ childNames: [] });
  const releaseLock = await lockHousehold(system.database, parent.householdId);
  const resultCode = getResultCode(parent.sendCommands([buildAddChild('Eve')]));
  await waitUntilWriteIsBlocked(system.database);

  await system.database.runQuery('delete from members');
  await releaseLock();

  expect(await resultCode).toBe('not-a-member');
  expect(await system.database.countRows('children')).toBe(0);
});

test("S9: a removed member's socket on another server closes before any change", async ({
  system,
}) => {
  const parent = await system.seedFamily();
  const secondParent = await system.addParent(parent);
  const socket = await recordSocket(secondParent.connectTo((await system.addServer()).url));

  await parent.callApi('removeMember', { params: { id: secondParent.userId } });

  await expect.poll(socket.isClosed).toBe(true);
  expect(socket.listDeltas()).toEqual([]);
});

test('S9: an export stops when its member is removed', async ({ system }) => {
  const parent = await system.seedFamily();
  const secondParent = await system.addParent(parent);
  // More than the socket buffers hold, so the server must wait for the client to read.
  await system.database.runQuery(`
    insert into photos (household_id, hash, jpeg)
    select id, lpad(index::text, 64, '0'), repeat('a', 199999)::bytea
    from households, generate_series(1, 300) as index`);
  const response = await fetch(`${system.server.url}/household/export`, {
    headers: { authorization: `Bearer ${secondParent.token}` },
  });

  await parent.callApi('removeMember', { params: { id: secondParent.userId } });

  await expect(response.blob()).rejects.toThrow('terminated');
});
