// Maps a `SavedState` to store entries, one per record, so that a tap writes only what it changed.
// Keys have the form `household/<householdId>/<collection>/<recordId>`.
import type * as v from 'valibot';
import { CommandEnvelope } from '../commands/command';
import { Box } from '../records/box';
import { applyChanges } from '../records/changes';
import { Child } from '../records/child';
import { Favorites } from '../records/favorites';
import { Household } from '../records/household';
import { EMPTY_STATE, TABLE_NAMES, type Table, type TableName } from '../records/household-state';
import { Member } from '../records/member';
import { Recipient } from '../records/recipient';
import { Snack } from '../records/snack';
import type { StoreWrites } from './key-value-store';
import { decodeEntry, encodeEntry } from './saved-format';
import { INITIAL_CURSOR, Rejection, SyncCursor, type SavedState } from './saved-state';

type Collection = TableName | 'cursor' | 'household' | 'queue' | 'rejections';

const SINGLETON_ID = 'current';

interface DecodedState {
  readonly state: SavedState;
  readonly corruptEntries: ReadonlyMap<string, string>;
}

export function getHouseholdKeyPrefix(householdId: string): string {
  return `household/${householdId}/`;
}

function getCollectionKeyPrefix(householdId: string, collection: Collection): string {
  return `${getHouseholdKeyPrefix(householdId)}${collection}/`;
}

export function decodeState(
  householdId: string,
  entries: ReadonlyMap<string, string>,
): DecodedState {
  // Each entry that decodes is removed, which leaves corrupt values and corrupt keys alike.
  const remainingEntries = new Map(entries);

  function decodeCollection<Data>(
    collection: Collection,
    schema: v.GenericSchema<unknown, Data>,
  ): Data[] {
    const keyPrefix = getCollectionKeyPrefix(householdId, collection);
    const records: Data[] = [];
    for (const [key, text] of remainingEntries) {
      const record = key.startsWith(keyPrefix) ? decodeEntry(schema, text) : undefined;
      if (record === undefined) continue;
      records.push(record);
      remainingEntries.delete(key);
    }
    return records;
  }

  const state: SavedState = {
    cursor: decodeCollection('cursor', SyncCursor)[0] ?? INITIAL_CURSOR,
    replica: applyChanges(EMPTY_STATE, {
      household: decodeCollection('household', Household)[0],
      members: decodeCollection('members', Member),
      children: decodeCollection('children', Child),
      snacks: decodeCollection('snacks', Snack),
      recipients: decodeCollection('recipients', Recipient),
      favorites: decodeCollection('favorites', Favorites),
      boxes: decodeCollection('boxes', Box),
    }),
    queue: decodeCollection('queue', CommandEnvelope).sort(
      (first, second) => first.timestamp - second.timestamp,
    ),
    rejections: decodeCollection('rejections', Rejection),
  };
  return { state, corruptEntries: remainingEntries };
}

function indexById(records: readonly { id: string }[]): Table<unknown> {
  return new Map(records.map((record) => [record.id, record]));
}

function createSingletonTable(record: object | null): Table<unknown> {
  return new Map(record ? [[SINGLETON_ID, record]] : []);
}

/** Returns the writes that turn `previous` into `next`. Records are compared by identity. */
export function buildStoreWrites(
  householdId: string,
  previous: SavedState,
  next: SavedState,
): StoreWrites {
  const writes = new Map<string, string | null>();

  function diffCollection(
    collection: Collection,
    getTable: (state: SavedState) => Table<unknown>,
  ): void {
    const previousTable = getTable(previous);
    const nextTable = getTable(next);
    if (previousTable === nextTable) return;

    const keyPrefix = getCollectionKeyPrefix(householdId, collection);
    for (const id of previousTable.keys()) {
      if (!nextTable.has(id)) writes.set(keyPrefix + id, null);
    }
    for (const [id, record] of nextTable) {
      if (previousTable.get(id) !== record) writes.set(keyPrefix + id, encodeEntry(record));
    }
  }

  diffCollection('cursor', (state) => createSingletonTable(state.cursor));
  diffCollection('household', (state) => createSingletonTable(state.replica.household));
  diffCollection('queue', (state) => indexById(state.queue));
  diffCollection('rejections', (state) => indexById(state.rejections));
  for (const tableName of TABLE_NAMES) {
    diffCollection(tableName, (state) => state.replica[tableName]);
  }
  return writes;
}
