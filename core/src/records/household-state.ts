import { createEmptyBox, getBoxId, type Box, type BoxKey } from './box';
import type { Child } from './child';
import type { Favorites } from './favorites';
import type { Household } from './household';
import type { Member } from './member';
import type { Recipient } from './recipient';
import type { Snack } from './snack';

/** Records by id. */
export type Table<Row> = ReadonlyMap<string, Row>;

/** The records of one household. Immutable: an unchanged table or record keeps its identity. */
export interface HouseholdState {
  /** Null on a device until its first sync. */
  readonly household: Household | null;
  readonly members: Table<Member>;
  readonly children: Table<Child>;
  readonly snacks: Table<Snack>;
  readonly recipients: Table<Recipient>;
  readonly favorites: Table<Favorites>;
  readonly boxes: Table<Box>;
}

export const TABLE_NAMES = [
  'members',
  'children',
  'snacks',
  'recipients',
  'favorites',
  'boxes',
] as const;
export type TableName = (typeof TABLE_NAMES)[number];

export const EMPTY_STATE: HouseholdState = {
  household: null,
  members: new Map(),
  children: new Map(),
  snacks: new Map(),
  recipients: new Map(),
  favorites: new Map(),
  boxes: new Map(),
};

/** Returns the stored box, or an empty one: a box is stored only after its first edit. */
export function getBox(boxes: Table<Box>, key: BoxKey): Box {
  return boxes.get(getBoxId(key)) ?? createEmptyBox(key);
}

export function listByCreation<Row extends { id: string; createdAt: number }>(
  table: Table<Row>,
): Row[] {
  return [...table.values()].sort(
    (first, second) => first.createdAt - second.createdAt || (first.id < second.id ? -1 : 1),
  );
}

/** Returns the records that are not soft-deleted, oldest first. */
export function listActiveRecords<Row extends Child | Snack>(table: Table<Row>): Row[] {
  return listByCreation(table).filter((record) => !record.deleted);
}

export function countActiveRecords(table: Table<Child | Snack>): number {
  return [...table.values()].filter((record) => !record.deleted).length;
}

export function findActiveRecord<Row extends Child | Snack>(
  table: Table<Row>,
  id: string,
): Row | undefined {
  const record = table.get(id);
  return record?.deleted ? undefined : record;
}
