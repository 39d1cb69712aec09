import { createApiClient, type Fetch } from '@snackbox/core/api/client';
import { createHttpTransport } from '@snackbox/core/sync/transport';
import fc from 'fast-check';
import { expect } from 'vitest';
import NodeWebSocket from 'ws';
import { PROPERTY_OPTIONS } from '../../builders/arbitraries';
import { MemoryStore } from '../../fakes/memory-store';
import type { TestDevice } from '../../support/device';
import { buildExampleCommands } from '../../support/example-commands';
import { anyCorruptJsonOf } from '../../support/json-mutations';
import type { Parent } from '../../support/parent';
import type { TestSystem } from '../../support/system';
import { testWithExamples as test } from '../../support/vitest/example-fixture';

interface InterceptedDevice extends TestDevice {
  readonly replaceNextResponse: (body: string) => void;
  readonly injectSocketMessage: (message: string) => void;
}

async function openInterceptedDevice(
  system: TestSystem,
  parent: Parent,
): Promise<InterceptedDevice> {
  const responses: Response[] = [];
  let socket: NodeWebSocket | undefined;
  const connection = { ...parent, serverUrl: system.server.url };
  const interceptFetch: Fetch = async (url, init) => responses.shift() ?? fetch(url, init);
  const transport = createHttpTransport({
    ...connection,
    callApi: createApiClient({
      ...connection,
      fetch: interceptFetch,
      startTimer: system.clock.startTimer,
    }),
    createWebSocket: (url) => {
      socket = new NodeWebSocket(url);
      return socket as unknown as WebSocket;
    },
  });
  return {
    ...(await system.openDevice({ ...parent, transport })),
    replaceNextResponse: (body) => responses.push(new Response(body)),
    injectSocketMessage: (message) => socket?.emit('message', Buffer.from(message), false),
  };
}

async function expectRecovery(device: TestDevice): Promise<void> {
  await device.requestSnapshot();

  expect(device.getState()).toMatchObject({ connection: 'online', queue: [] });
  expect(device.getState().view.children).toEqual((await device.parent.fetchState()).children);
}

async function listDecidedCommandIds({ database }: TestSystem): Promise<string[]> {
  const rows = await database.runQuery<{ id: string }>(
    'select command_id as id from command_outcomes',
  );
  return rows.map(({ id }) => id);
}

test('a device with any corrupt entry opens and sends its queue', async ({
  system,
  family,
  saveDatabase,
}) => {
  const { parent, tablet } = family;
  for (const command of buildExampleCommands(family)) await tablet.runCommand(command);
  const queuedIds = tablet.getState().queue.map(({ id }) => id);
  const entries = [...tablet.storage.entries];
  const anyCorruptEntry = fc
    .constantFrom(...entries)
    .chain(([key, text]) => fc.tuple(fc.constant(key), anyCorruptJsonOf(JSON.parse(text))));
  const resetDatabase = await saveDatabase();

  const property = fc.asyncProperty(anyCorruptEntry, async (corruptEntry) => {
    const [corruptKey] = corruptEntry;
    const intactIds = queuedIds.filter((id) => !corruptKey.endsWith(id));
    const storage = new MemoryStore();
    await storage.writeEntries(new Map([...entries, corruptEntry]));

    const device = await system.openDevice(parent, storage);

    await expectRecovery(device);
    expect(await listDecidedCommandIds(system)).toEqual(expect.arrayContaining(intactIds));
    await device.close();
  });
  await fc.assert(property.afterEach(resetDatabase), PROPERTY_OPTIONS);
});

test('a device sends its queue after any corrupt response', async ({ system, family }) => {
  const device = await openInterceptedDevice(system, family.parent);
  const anyResponse = anyCorruptJsonOf(await family.parent.sendSync());
  let runCount = 0;

  const property = fc.asyncProperty(anyResponse, async (body) => {
    runCount += 1;
    const name = `Nest ${runCount}`;
    device.replaceNextResponse(body);

    await device.runCommand({ type: 'editHousehold', fields: { name } });

    await expectRecovery(device);
    expect((await family.parent.fetchState()).household).toMatchObject({ name });
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('a device recovers from any corrupt socket message', async ({ system, family }) => {
  const snapshot = await family.parent.sendSync();
  const anyMessage = anyCorruptJsonOf({
    ...snapshot,
    type: 'delta',
    baseVersion: snapshot.version,
  });

  const property = fc.asyncProperty(anyMessage, async (message) => {
    const device = await openInterceptedDevice(system, family.parent);

    device.injectSocketMessage(message);

    await expectRecovery(device);
    await device.close();
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});
