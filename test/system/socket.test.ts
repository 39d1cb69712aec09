import { once } from 'node:events';
import { FOODS } from '@snackbox/core/foods/foods';
import {
  HEARTBEAT_INTERVAL_MS,
  LIVE_SOCKET_PATH,
  PROTOCOL_VERSION,
} from '@snackbox/core/sync/protocol';
import { buildAddSnack } from '@snackbox/dev/runner/seeding';
import { MINUTE_MS } from '@snackbox/server/scheduling/clock';
import { expect } from 'vitest';
import { WebSocket } from 'ws';
import { terminateConnections } from '../support/database-faults';
import { recordSocket } from '../support/socket-recorder';
import { test } from '../support/vitest/fixture';
import { waitUntil } from '../support/wait-until';

test('a delta reaches a socket on another server', async ({ system }) => {
  const parent = await system.seedFamily();
  const socket = await recordSocket(parent.connectTo((await system.addServer()).url));

  await parent.sendCommands([buildAddSnack('pear')]);

  await expect.poll(socket.listDeltas).toMatchObject([{ changes: { snacks: [{ name: 'Pear' }] } }]);
});

test('a delta too large to notify reaches another server as a new version', async ({ system }) => {
  const parent = await system.seedFamily();
  const socket = await recordSocket(parent.connectTo((await system.addServer()).url));

  const { version } = await parent.sendCommands(FOODS.map(({ key }) => buildAddSnack(key)));

  await expect.poll(() => socket.messages).toContainEqual({ type: 'heartbeat', version });
});

test("a heartbeat carries the database's version", async ({ system }) => {
  const socket = await recordSocket(await system.seedFamily());
  await system.database.runQuery('update households set version = 42');

  system.clock.advanceTime(HEARTBEAT_INTERVAL_MS);

  await expect.poll(() => socket.messages).toContainEqual({ type: 'heartbeat', version: 42 });
});

test('a heartbeat closes a socket whose session has ended', async ({ system }) => {
  const socket = await recordSocket(await system.seedFamily());
  await system.database.runQuery('delete from sessions');

  system.clock.advanceTime(HEARTBEAT_INTERVAL_MS);

  await expect.poll(socket.isClosed).toBe(true);
});

test('a socket that does not answer a ping is dropped', async ({ system }) => {
  const { token, householdId } = await system.seedFamily();
  const socket = new WebSocket(system.server.url + LIVE_SOCKET_PATH, { autoPong: false });
  await once(socket, 'open');
  socket.send(JSON.stringify({ protocol: PROTOCOL_VERSION, token, householdId }));
  await once(socket, 'message');

  system.clock.advanceTime(HEARTBEAT_INTERVAL_MS);
  await once(socket, 'ping');
  system.clock.advanceTime(HEARTBEAT_INTERVAL_MS);

  await expect.poll(() => socket.readyState).toBe(WebSocket.CLOSED);
});

test('a socket that sends no handshake is dropped', async ({ system }) => {
  const socket = new WebSocket(system.server.url + LIVE_SOCKET_PATH);
  await once(socket, 'open');

  system.clock.advanceTime(MINUTE_MS);

  await expect.poll(() => socket.readyState).toBe(WebSocket.CLOSED);
});

test('sockets close when the LISTEN connection is lost', async ({ system }) => {
  const socket = await recordSocket(await system.seedFamily());

  await terminateConnections(system.database);

  await expect.poll(socket.isClosed).toBe(true);
});

test('deltas cross servers again after the LISTEN connection is back', async ({ system }) => {
  const parent = await system.seedFamily();
  const parentOnOtherServer = parent.connectTo((await system.addServer()).url);
  let socket = await recordSocket(parentOnOtherServer);
  await terminateConnections(system.database);
  await waitUntil('the socket closes', socket.isClosed);
  await waitUntil('a socket is accepted', async () => {
    socket = await recordSocket(parentOnOtherServer);
    return !socket.isClosed();
  });

  await parent.sendCommands([buildAddSnack('pear')]);

  await expect.poll(socket.listDeltas).toHaveLength(1);
});
