import { beforeEach, describe, expect, test, vi } from 'vitest';
import { buildConfirmBox, buildMarkUnavailable } from '../../../test/builders/commands';
import { APPLE, CHEESE, HOUSEHOLD, WATER } from '../../../test/builders/records';
import { MemoryStore } from '../../../test/fakes/memory-store';
import { flushPromises, TEST_RUNTIME } from '../../../test/fakes/runtime';
import {
  buildDelta,
  buildSnapshot,
  ScriptedTransport,
} from '../../../test/fakes/scripted-transport';
import type { Snack } from '../records/snack';
import { openSyncClient, type SyncClient } from './client';
import type { SubmitResult } from './local-state';

const START_TIME = Date.parse('2027-01-07T12:00');
const RENAMED_APPLE = { snacks: [{ ...APPLE, name: 'Pear' }] };

let keyValueStore: MemoryStore;
let transport: ScriptedTransport;
let client: SyncClient;

async function startClient(): Promise<void> {
  transport = new ScriptedTransport();
  client = await openSyncClient({
    householdId: HOUSEHOLD.id,
    keyValueStore,
    transport,
    runtime: TEST_RUNTIME,
  });
  client.start();
}

async function restartClient(): Promise<void> {
  await client.close();
  await startClient();
}

function markUnavailable(snack: Snack): Promise<SubmitResult> {
  return client.submitCommand(buildMarkUnavailable(snack));
}

function getVisibleApple(): Snack | undefined {
  return client.store.getState().view.snacks.get(APPLE.id);
}

function expectLatestRequestToMark(snacks: Snack[]): void {
  expect(transport.latestRequest.commands.map(({ command }) => command)).toEqual(
    snacks.map(buildMarkUnavailable),
  );
}

// Each test starts online at version 1, with a connected socket and an empty request log.
beforeEach(async () => {
  vi.useFakeTimers({ now: START_TIME });
  keyValueStore = new MemoryStore();
  await startClient();
  await transport.answerRequest(buildSnapshot(1));
  await transport.pushMessage({ type: 'heartbeat', version: 1 });
  // This sync cancels the poll that was scheduled before the socket connected.
  void client.requestSnapshot();
  await transport.answerRequest(buildSnapshot(1));
  transport.requests.length = 0;
  return () => vi.useRealTimers();
});

describe('a launch', () => {
  test('shows the saved records and unsent commands before the server answers', async () => {
    await markUnavailable(APPLE);
    await restartClient();
    expect(getVisibleApple()?.available).toBe(false);
  });

  test('sends unsent commands with their original ids, timestamps and order', async () => {
    await Promise.all([WATER, APPLE, CHEESE].map(markUnavailable));
    const { queue } = client.store.getState();
    await restartClient();
    expect(transport.latestRequest).toEqual({
      protocol: 1,
      householdId: HOUSEHOLD.id,
      version: null,
      today: '2027-01-07',
      commands: queue,
    });
  });

  test('replaces the local copy, even with an older version from a backup', async () => {
    await restartClient();
    await transport.answerRequest(buildSnapshot(0, { snacks: [WATER] }));
    expect(getVisibleApple()).toBeUndefined();
  });

  test('sends a long queue in batches of 200', async () => {
    await Promise.all(Array(201).fill(APPLE).map(markUnavailable));
    await restartClient();
    await transport.answerRequest(buildSnapshot(2));
    expect(transport.requests.map(({ commands }) => commands.length)).toEqual([200, 1]);
  });
});

describe('a command', () => {
  test('is visible synchronously', async () => {
    const submission = markUnavailable(APPLE);
    expect(getVisibleApple()?.available).toBe(false);
    await submission;
  });

  test('is not sent before it is on disk', async () => {
    const resumeWrites = keyValueStore.pauseWrites();
    void markUnavailable(APPLE);
    void client.requestSnapshot();
    expectLatestRequestToMark([]);
    resumeWrites();
    await transport.answerRequest(buildSnapshot(1));
    expectLatestRequestToMark([APPLE]);
  });

  test('waits for the request in flight and keeps its order', async () => {
    for (const snack of [APPLE, WATER, CHEESE]) await markUnavailable(snack);
    expect(transport.requests).toHaveLength(1);
    await transport.answerRequest(buildDelta(1, 2));
    expectLatestRequestToMark([WATER, CHEESE]);
  });

  test('is replayed over changes from other devices', async () => {
    await markUnavailable(WATER);
    await markUnavailable(APPLE);
    await transport.answerRequest(buildDelta(1, 2, RENAMED_APPLE));
    expect(getVisibleApple()).toMatchObject({ name: 'Pear', available: false });
  });

  test.each([
    ['box-empty', buildConfirmBox([])],
    ['malformed-command', buildConfirmBox([{ ...APPLE, name: ' ' }])],
  ])('that the device rejects as %s is not queued', async (code, command) => {
    expect(await client.submitCommand(command)).toEqual({ ok: false, code });
    expect(client.store.getState().queue).toEqual([]);
  });

  test('that cannot be saved is reverted and reported', async () => {
    keyValueStore.failingWriteCount = 1;
    expect(await markUnavailable(APPLE)).toEqual({ ok: false, code: 'storage-failed' });
    expect(getVisibleApple()?.available).toBe(true);
  });

  test('that cannot be saved is not restored by the save of the next one', async () => {
    keyValueStore.failingWriteCount = 1;
    await Promise.all([APPLE, WATER].map(markUnavailable));
    await restartClient();
    expectLatestRequestToMark([WATER]);
  });

  test('that cannot be saved is in no later write, where a restart could find it', async () => {
    keyValueStore.failingWriteCount = 1;
    const writeEntries = vi.spyOn(keyValueStore, 'writeEntries');
    await Promise.all([APPLE, WATER].map(markUnavailable));
    const laterValues = writeEntries.mock.calls
      .slice(1)
      .flatMap(([writes]) => [...writes.values()]);
    expect(laterValues).toEqual([expect.stringContaining(WATER.id)]);
  });

  test('is timestamped correctly after a response that took an hour to arrive', async () => {
    void client.requestSnapshot();
    const snapshot = buildSnapshot(1);
    const arrivalTime = START_TIME + 3_600_000;
    vi.setSystemTime(arrivalTime);
    await transport.answerRequest(snapshot);
    expect(await markUnavailable(APPLE)).toMatchObject({ value: { timestamp: arrivalTime } });
  });

  test('is timestamped on the clock of the server', async () => {
    void client.requestSnapshot();
    await transport.answerRequest({ ...buildSnapshot(1), serverTime: 5000 });
    vi.advanceTimersByTime(100);
    expect(await markUnavailable(APPLE)).toMatchObject({ value: { timestamp: 5100 } });
  });

  test('is timestamped after all earlier ones when the clock is set back', async () => {
    vi.setSystemTime(START_TIME - 60_000);
    await markUnavailable(APPLE);
    expect(await markUnavailable(WATER)).toMatchObject({ value: { timestamp: START_TIME + 2 } });
  });
});

describe('a rejection by the server', () => {
  beforeEach(async () => {
    await markUnavailable(APPLE);
    await markUnavailable(WATER);
    await transport.answerRequest(buildDelta(1, 1), 'snack-not-found');
  });

  test('reverts the command', () => {
    expect(getVisibleApple()?.available).toBe(true);
  });

  test('does not block the queue', () => {
    expectLatestRequestToMark([WATER]);
  });

  test('survives restarts until it is dismissed', async () => {
    await restartClient();
    expect(client.store.getState().rejections).toMatchObject([{ code: 'snack-not-found' }]);
    await client.dismissRejections(client.store.getState().rejections);
    await restartClient();
    expect(client.store.getState().rejections).toEqual([]);
  });
});

describe('a failed request', () => {
  beforeEach(async () => {
    await markUnavailable(APPLE);
  });

  test.each([
    ['unreachable', 'offline'],
    ['server-error', 'offline'],
    ['session-expired', 'offline'],
    ['update-needed', 'update-needed'],
  ] as const)('with %s keeps the queue and shows %s', async (code, connection) => {
    await transport.failRequest(code);
    expect(client.store.getState()).toMatchObject({
      connection,
      queue: [{ command: { snackId: APPLE.id } }],
    });
  });

  test('is retried with exponential backoff', async () => {
    for (const expectedDelayMs of [250, 500, 1000, 2000, 4000, 4000]) {
      await transport.failRequest();
      const failedAt = Date.now();
      await vi.advanceTimersToNextTimerAsync();
      expect(Date.now() - failedAt).toBe(expectedDelayMs);
    }
    expect(transport.requests).toHaveLength(7);
  });

  test('is followed by a snapshot request', async () => {
    await transport.failRequest();
    await vi.advanceTimersByTimeAsync(250);
    expect(transport.requests).toMatchObject([{ version: 1 }, { version: null }]);
  });

  test('is completed by an outcome that arrives on the socket', async () => {
    const outcomes = transport.latestRequest.commands.map(({ id }) => ({
      commandId: id,
      rejection: null,
    }));
    await transport.pushMessage({ ...buildDelta(1, 2), outcomes });
    await transport.failRequest();
    expect(client.store.getState().queue).toEqual([]);
  });
});

describe('a socket message', () => {
  test('that follows the local version is applied without a request', async () => {
    await transport.pushMessage(buildDelta(1, 2, RENAMED_APPLE));
    expect(getVisibleApple()?.name).toBe('Pear');
    expect(transport.requests).toEqual([]);
  });

  test.each([
    buildDelta(2, 3),
    { type: 'heartbeat', version: 2 },
    { type: 'heartbeat', version: 0 },
  ] as const)('of type $type at the unexpected version $version causes a sync', async (message) => {
    await transport.pushMessage(message);
    expect(transport.requests).toMatchObject([{ version: 1 }]);
  });

  test('causes a snapshot request once the date has been set back', async () => {
    vi.setSystemTime(Date.parse('2026-01-07T12:00'));
    await transport.pushMessage({ type: 'heartbeat', version: 1 });
    expect(transport.requests).toMatchObject([{ version: null, today: '2026-01-07' }]);
  });

  test('is buffered while a request is in flight', async () => {
    await markUnavailable(WATER);
    await transport.pushMessage(buildDelta(2, 3, RENAMED_APPLE));
    expect(getVisibleApple()?.name).toBe('Apple');
    await transport.answerRequest(buildDelta(1, 2));
    expect(getVisibleApple()?.name).toBe('Pear');
  });

  test('is dropped if the response is newer', async () => {
    await markUnavailable(WATER);
    await transport.pushMessage(buildDelta(1, 2, RENAMED_APPLE));
    await transport.answerRequest(buildDelta(1, 3, { snacks: [APPLE] }));
    expect(getVisibleApple()?.name).toBe('Apple');
  });

  test('that cannot be saved shows a storage failure until a save succeeds', async () => {
    keyValueStore.failingWriteCount = 1;
    await transport.pushMessage(buildDelta(1, 2));
    expect(client.store.getState().isStorageFailing).toBe(true);
    await transport.pushMessage(buildDelta(2, 3));
    expect(client.store.getState().isStorageFailing).toBe(false);
  });
});

describe('the socket', () => {
  test('makes polling unnecessary', async () => {
    await vi.advanceTimersByTimeAsync(20_000);
    expect(transport.requests).toEqual([]);
  });

  test('is replaced by polling every 3 s while it is down', async () => {
    transport.failSocket();
    await transport.answerRequest(buildDelta(1, 1));
    await vi.advanceTimersByTimeAsync(2999);
    expect(transport.requests).toHaveLength(1);
    await vi.advanceTimersByTimeAsync(1);
    expect(transport.requests).toHaveLength(2);
  });

  test('is reopened after 30 s without a heartbeat', async () => {
    await vi.advanceTimersByTimeAsync(30_000);
    expect(transport.openSockets.size).toBe(0);
    await vi.advanceTimersByTimeAsync(250);
    expect(transport.openSockets.size).toBe(1);
  });

  test('causes a snapshot request when it reconnects', async () => {
    transport.failSocket();
    await transport.answerRequest(buildDelta(1, 1));
    await vi.advanceTimersByTimeAsync(250);
    await transport.pushMessage({ type: 'heartbeat', version: 1 });
    expect(transport.latestRequest.version).toBeNull();
  });
});

describe('closing', () => {
  test('leaves no socket or timer, even if a request fails afterwards', async () => {
    await markUnavailable(APPLE);
    await client.close();
    await transport.failRequest();
    expect(transport.openSockets.size).toBe(0);
    expect(vi.getTimerCount()).toBe(0);
  });

  test('waits for the write in progress', async () => {
    const resumeWrites = keyValueStore.pauseWrites();
    const onClosed = vi.fn();
    void markUnavailable(APPLE);
    void client.close().then(onClosed);
    await flushPromises();
    expect(onClosed).not.toHaveBeenCalled();
    resumeWrites();
    await flushPromises();
    expect(onClosed).toHaveBeenCalledOnce();
  });

  test('ignores a late response: it is neither written nor reported as a storage failure', async () => {
    await markUnavailable(APPLE);
    await client.close();
    await keyValueStore.deleteAllEntries();
    await transport.answerRequest(buildDelta(1, 2, RENAMED_APPLE));
    expect(keyValueStore.entries.size).toBe(0);
    expect(client.store.getState().isStorageFailing).toBe(false);
  });
});
