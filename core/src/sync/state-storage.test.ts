import fc from 'fast-check';
import { beforeEach, expect, test, vi } from 'vitest';
import { anyQueue, PROPERTY_OPTIONS } from '../../../test/builders/arbitraries';
import {
  APPLE,
  buildId,
  buildState,
  CHEESE,
  HOUSEHOLD,
  WATER,
} from '../../../test/builders/records';
import { MemoryStore } from '../../../test/fakes/memory-store';
import { TEST_RUNTIME } from '../../../test/fakes/runtime';
import { buildSnapshot } from '../../../test/fakes/scripted-transport';
import { EMPTY_STATE } from '../records/household-state';
import { applyUpdate, replayCommands } from './replica';
import type { SavedState } from './saved-state';
import { openStateStorage, type StateStorage } from './state-storage';

const SAVED_STATE: SavedState = {
  cursor: { version: 3, serverTime: 1000, clockOffsetMs: -20 },
  replica: buildState(),
  queue: [],
  rejections: [{ id: buildId(99), code: 'box-changed' }],
};

let store: MemoryStore;
let storage: StateStorage;

function openStorage(householdId = HOUSEHOLD.id): Promise<StateStorage> {
  return openStateStorage(store, householdId, TEST_RUNTIME);
}

beforeEach(async () => {
  store = new MemoryStore();
  storage = await openStorage();
  await storage.saveState(SAVED_STATE);
});

test('a saved state reads back equal, whatever was saved before', async () => {
  const property = fc.asyncProperty(anyQueue, async (queue) => {
    const state = { ...SAVED_STATE, queue, replica: replayCommands(SAVED_STATE.replica, queue) };
    await storage.saveState(state);
    expect((await openStorage()).initialState).toEqual(state);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('a snapshot writes only the records that differ', async () => {
  const writeEntries = vi.spyOn(store, 'writeEntries');
  const snapshot = buildSnapshot(3, { snacks: [{ ...APPLE, name: 'Pear' }, CHEESE, WATER] });
  await storage.saveState({ ...SAVED_STATE, replica: applyUpdate(SAVED_STATE.replica, snapshot) });
  const writtenKeys = writeEntries.mock.calls.flatMap(([writes]) => [...writes.keys()]);
  expect(writtenKeys).toEqual([`household/${HOUSEHOLD.id}/snacks/${APPLE.id}`]);
});

test('another household sees none of the saved records', async () => {
  expect((await openStorage(buildId(50))).initialState.replica).toEqual(EMPTY_STATE);
});

test('a save includes what a failed save did not write', async () => {
  const state = { ...SAVED_STATE, rejections: [] };
  store.failingWriteCount = 1;
  expect(await storage.saveState(state)).toBe(false);
  await storage.saveState(state);
  expect((await openStorage()).initialState).toEqual(state);
});

test('a corrupt entry is reported once and costs no other entry', async () => {
  store.entries.set(`household/${HOUSEHOLD.id}/queue/1`, '{"trunc');
  expect(await openStorage()).toMatchObject({ wasCorrupt: true, initialState: SAVED_STATE });
  expect((await openStorage()).wasCorrupt).toBe(false);
});

test('a quarantined entry is not overwritten by a later one with the same key', async () => {
  for (const text of ['first', 'second']) {
    store.entries.set(`household/${HOUSEHOLD.id}/cursor/current`, text);
    await openStorage();
  }
  expect([...(await store.readEntries('quarantine/')).values()]).toEqual(['first', 'second']);
});
