import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import { createApiClient, REQUEST_TIMEOUT_MS } from '@snackbox/core/api/client';
import type { ApiError } from '@snackbox/core/api/errors';
import { getSendProgress } from '@snackbox/core/sync/send-progress';
import { LOOPBACK_HOST } from '@snackbox/dev/fakes/loopback';
import { DAY_MS } from '@snackbox/server/scheduling/clock';
import { expect } from 'vitest';
import { buildSlots } from '../builders/records';
import type { TestDevice } from '../support/device';
import { DAD, MUM } from '../support/family';
import { pauseTextsTo } from '../support/gateway-faults';
import { createRange } from '../support/range';
import type { TestSystem } from '../support/system';
import { test } from '../support/vitest/fixture';
import { waitUntil } from '../support/wait-until';

/** Its requests time out by `system.clock`. `serverErrors` are what could sign the app out. */
async function openTablet(
  system: TestSystem,
): Promise<{ tablet: TestDevice; serverErrors: ApiError[] }> {
  const parent = await system.seedFamily();
  const serverErrors: ApiError[] = [];
  const callApi = createApiClient({
    serverUrl: system.server.url,
    token: parent.token,
    fetch,
    startTimer: system.clock.startTimer,
    onServerError: (error) => serverErrors.push(error),
  });
  const tablet = await system.openDevice({
    ...parent,
    transport: { ...parent.transport, sendRequest: (body) => callApi('sync', { body }) },
  });
  return { tablet, serverErrors };
}

async function replaceServer({ server }: TestSystem, listener?: RequestListener): Promise<Server> {
  await server.close();
  const substitute = createServer(listener).listen(Number(new URL(server.url).port), LOOPBACK_HOST);
  await once(substitute, 'listening');
  return substitute;
}

async function restoreServer(system: TestSystem, substitute: Server): Promise<void> {
  substitute.close().closeAllConnections();
  await once(substitute, 'close');
  await system.server.restart();
  await system.waitUntilSynced();
}

function getMiasProgress(tablet: TestDevice): string {
  return getSendProgress(tablet.getState(), tablet.getBox('Mia'));
}

test('a box waits while the server hangs, and is then sent once', async ({ system }) => {
  const { tablet } = await openTablet(system);
  const hangingServer = await replaceServer(system, (request) => {
    if (request.method === 'POST') system.clock.advanceTime(REQUEST_TIMEOUT_MS);
  });

  await tablet.confirmBox('Mia', ['Apple']);
  await tablet.requestSnapshot();
  expect(getMiasProgress(tablet)).toBe('waiting-for-network');

  await restoreServer(system, hangingServer);
  expect(getMiasProgress(tablet)).toBe('sent');
  expect(system.listTextsTo(MUM)).toHaveLength(1);
});

test.for([
  { responder: 'a captive portal', status: 200, body: '<h1>Accept the terms</h1>' },
  { responder: 'a redirect loop', status: 307, body: '' },
  { responder: 'a proxy that wants a password', status: 401, body: '{"error":"Unauthorized"}' },
  { responder: 'another JSON API', status: 200, body: '{"ok":true}' },
  { responder: 'a failing proxy', status: 502, body: '{"error":"session-revoked","message":""}' },
])('a box waits, signed in, while $responder answers', async ({ status, body }, { system }) => {
  const { tablet, serverErrors } = await openTablet(system);
  const substitute = await replaceServer(system, (_request, response) => {
    response.writeHead(status, { location: '/' }).end(body);
  });

  await tablet.confirmBox('Mia', ['Apple']);
  await tablet.requestSnapshot();
  expect(getMiasProgress(tablet)).toBe('waiting-for-network');
  expect(serverErrors).toEqual([]);

  await restoreServer(system, substitute);
  expect(system.listTextsTo(MUM)).toHaveLength(1);
});

test("a slow gateway for many households does not delay another's text", async ({ system }) => {
  // More than the server has database connections.
  const slowFamilies = await Promise.all(createRange(12).map(() => system.createFamily()));
  const { tablet } = await system.createFamily({ recipients: [DAD] });
  const resumeTexts = pauseTextsTo(system.gateway, MUM);
  for (const family of slowFamilies) await family.tablet.confirmBox('Mia', ['Apple']);
  await waitUntil(
    'the gateway has their texts',
    () => system.gateway.texts.length === slowFamilies.length,
  );

  await tablet.confirmBox('Mia', ['Apple']);

  await expect.poll(() => getMiasProgress(tablet)).toBe('sent');
  for (const family of slowFamilies) expect(getMiasProgress(family.tablet)).toBe('sending');
  resumeTexts();
});

test("a week's offline queue drains, with one text per box in order", async ({ system }) => {
  const { parent, tablet } = await system.createFamily();
  const slots = buildSlots([tablet.getSnack('Water')]);
  const expectedTexts: string[] = [];
  tablet.network.disconnect();
  for (let dayIndex = 0; dayIndex < 7; dayIndex += 1) {
    for (const childName of ['Mia', 'Leo']) {
      const { childId, date } = tablet.getBox(childName);
      for (let tapIndex = 0; tapIndex < 40; tapIndex += 1) {
        await tablet.runCommand({ type: 'editDraft', childId, date, slots });
      }
      await tablet.confirmBox(childName, ['Apple']);
      expectedTexts.push(`${childName}'s lunchbox for ${date}: Apple.`);
    }
    system.clock.advanceTime(DAY_MS);
  }

  tablet.network.dropNextResponse();
  tablet.network.reconnect();
  await system.waitUntilSynced();

  expect(system.listTextsTo(MUM)).toEqual(expectedTexts);
  expect(tablet.getState().view).toEqual(await parent.fetchState());
});
