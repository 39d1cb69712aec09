import { expect, test, vi } from 'vitest';
import type { CommandEnvelope } from '../commands/command';
import { MAX_SYNC_COMMANDS } from '../limits';
import { EMPTY_STATE } from '../records/household-state';
import { sendSavedQueue } from './saved-queue';
import { INITIAL_CURSOR, type SavedState } from './saved-state';
import { buildStoreWrites, getHouseholdKeyPrefix } from './state-entries';
import type { SyncTransport } from './transport';

const HOUSEHOLD_ID = crypto.randomUUID();
const SAVED_VERSION = 7;
const SERVER_VERSION = 8;

function createQueue(length: number): CommandEnvelope[] {
  return Array.from({ length }, (_, index) => ({
    id: crypto.randomUUID(),
    timestamp: index + 1,
    command: { type: 'editHousehold', fields: { name: `Name ${index}` } },
  }));
}

function encodeQueue(queue: CommandEnvelope[], householdId = HOUSEHOLD_ID): Map<string, string> {
  const emptyState: SavedState = {
    cursor: INITIAL_CURSOR,
    replica: EMPTY_STATE,
    queue: [],
    rejections: [],
  };
  const cursor = { ...INITIAL_CURSOR, version: SAVED_VERSION };
  const entries = new Map<string, string>();
  for (const [key, text] of buildStoreWrites(householdId, emptyState, {
    ...emptyState,
    cursor,
    queue,
  })) {
    if (text !== null) entries.set(key, text);
  }
  return entries;
}

function createOptions(entries: Map<string, string>) {
  return {
    householdId: HOUSEHOLD_ID,
    getTime: () => new Date(2027, 0, 7, 8).getTime(),
    readEntries: async () => entries,
    sendRequest: vi.fn<SyncTransport['sendRequest']>().mockResolvedValue({
      type: 'snapshot',
      version: SERVER_VERSION,
      serverTime: 0,
      changes: {},
      outcomes: [],
    }),
  };
}

test('sends the saved commands in the order in which they were made', async () => {
  const queue = createQueue(3);
  const options = createOptions(encodeQueue([...queue].reverse()));

  await sendSavedQueue(options);

  expect(options.sendRequest).toHaveBeenCalledExactlyOnceWith(
    expect.objectContaining({ householdId: HOUSEHOLD_ID, today: '2027-01-07', commands: queue }),
  );
});

test('sends no request for an empty queue', async () => {
  const options = createOptions(encodeQueue([]));

  await sendSavedQueue(options);

  expect(options.sendRequest).not.toHaveBeenCalled();
});

test("does not send another household's commands", async () => {
  const options = createOptions(encodeQueue(createQueue(1), crypto.randomUUID()));

  await sendSavedQueue(options);

  expect(options.sendRequest).not.toHaveBeenCalled();
});

test('splits a long queue into consecutive requests', async () => {
  const queue = createQueue(MAX_SYNC_COMMANDS + 1);
  const options = createOptions(encodeQueue(queue));

  await sendSavedQueue(options);

  expect(options.sendRequest.mock.calls.flat()).toMatchObject([
    { version: SAVED_VERSION, commands: queue.slice(0, MAX_SYNC_COMMANDS) },
    { version: SERVER_VERSION, commands: queue.slice(MAX_SYNC_COMMANDS) },
  ]);
});

test('S3: sends no later batch after a request fails', async () => {
  const options = createOptions(encodeQueue(createQueue(MAX_SYNC_COMMANDS + 1)));
  options.sendRequest.mockRejectedValueOnce(new Error('No response'));

  await expect(sendSavedQueue(options)).rejects.toThrow('No response');

  expect(options.sendRequest).toHaveBeenCalledOnce();
});

test('skips a corrupt entry and sends the rest', async () => {
  const queue = createQueue(2);
  const entries = encodeQueue(queue).set(`${getHouseholdKeyPrefix(HOUSEHOLD_ID)}queue/x`, '{');
  const options = createOptions(entries);

  await sendSavedQueue(options);

  expect(options.sendRequest).toHaveBeenCalledWith(expect.objectContaining({ commands: queue }));
});
