import { once } from 'node:events';
import { createServer } from 'node:net';
import { getFavoriteIds } from '@snackbox/core/rules/favorites';
import { listenOnLoopback, LOOPBACK_HOST } from '@snackbox/dev/fakes/loopback';
import { DEMO_EMAIL, seedDemoFamily } from '@snackbox/dev/runner/demo-family';
import { ensureDatabase, resolvePort } from '@snackbox/dev/runner/preflight';
import { assert, expect, onTestFinished } from 'vitest';
import type { TestDevice } from '../support/device';
import { createParent } from '../support/parent';
import type { TestSystem } from '../support/system';
import { test } from '../support/vitest/fixture';

/** Returns the address of a server that answers as PostgreSQL does when it refuses a connection. */
async function startRefusingDatabase(sqlState: string): Promise<string> {
  const fields = Buffer.from(`SFATAL\0C${sqlState}\0Mrefused\0\0`);
  const header = Buffer.from(['E'.charCodeAt(0), 0, 0, 0, fields.length + 4]);
  const server = createServer((socket) => {
    socket.once('data', () => socket.end(Buffer.concat([header, fields])));
  });
  onTestFinished(() => void server.close());
  return listenOnLoopback(server);
}

function seedDemo({ database, server, smtpServer, clock }: TestSystem): Promise<void> {
  return seedDemoFamily(database.url, server.url, smtpServer, clock.getTime());
}

async function openDemoDevice(system: TestSystem): Promise<TestDevice> {
  await seedDemo(system);
  const account = await system.signIn(DEMO_EMAIL);
  assert(account.householdId);
  return system.openDevice(
    createParent(account, account.householdId, system.server.url, system.clock),
  );
}

test('a missing database is created', async ({ system }) => {
  await system.server.close();
  await system.database.close();

  await ensureDatabase(system.database.url);

  expect(await system.database.runQuery('select 1')).toHaveLength(1);
});

test('a missing database server is reported with how to start it', async () => {
  const server = createServer();
  const address = await listenOnLoopback(server);
  await once(server.close(), 'close');

  await expect(ensureDatabase(`postgres://${address}/snackbox`)).rejects.toThrow(
    `No PostgreSQL server answers at ${address}. Start it`,
  );
});

test.for([
  { fault: 'a missing role', sqlState: '28000', fix: 'createuser --createdb --pwprompt anna' },
  { fault: 'a wrong password', sqlState: '28P01', fix: 'DATABASE_URL=postgres://anna:PASSWORD@' },
  { fault: 'a missing privilege', sqlState: '42501', fix: 'createdb --owner anna snackbox' },
])('$fault is reported with its fix', async ({ sqlState, fix }) => {
  const address = await startRefusingDatabase(sqlState);

  await expect(ensureDatabase(`postgres://anna@${address}/snackbox`)).rejects.toThrow(fix);
});

test('a busy port is reported with the variable that changes it', async ({ system }) => {
  const port = Number(new URL(system.server.url).port);

  await expect(resolvePort('EXAMPLE_PORT', port, LOOPBACK_HOST)).rejects.toThrow(
    `Port ${port} is not available. Stop the program that uses it, or set EXAMPLE_PORT=${port + 1}`,
  );
});

test('the demo family is seeded once', async ({ system }) => {
  await seedDemo(system);
  await seedDemo(system);

  expect(await system.database.countRows('children')).toBe(2);
});

test('the demo family has favorites', async ({ system }) => {
  const tablet = await openDemoDevice(system);

  const favorites = tablet.getState().view.favorites.get(tablet.getChild('Mia').id);
  expect(getFavoriteIds(favorites?.recentBoxes ?? [])).toContain(tablet.getSnack('Apple').id);
});

test("the demo family's box for today is a draft", async ({ system }) => {
  const tablet = await openDemoDevice(system);

  expect(tablet.getBoxStatus('Mia')).toBe('draft');
});
