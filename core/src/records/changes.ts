import * as v from 'valibot';
import { Box } from './box';
import { Child } from './child';
import { Favorites } from './favorites';
import { Household } from './household';
import type { HouseholdState, Table } from './household-state';
import { Member } from './member';
import { Id } from './primitives';
import { Recipient } from './recipient';
import { Snack } from './snack';

/** Whole records to insert or replace, and the ids of hard-deleted ones. */
export const Changes = v.partial(
  v.object({
    household: Household,
    members: v.array(Member),
    children: v.array(Child),
    snacks: v.array(Snack),
    recipients: v.array(Recipient),
    favorites: v.array(Favorites),
    boxes: v.array(Box),
    // Hard-deleted so that no email address or phone number outlives its record.
    removedMemberIds: v.array(Id),
    removedRecipientIds: v.array(Id),
  }),
);
export type Changes = v.InferOutput<typeof Changes>;

function updateTable<Row extends { id: string }>(
  table: Table<Row>,
  changedRecords: readonly Row[] = [],
  removedIds: readonly string[] = [],
): Table<Row> {
  if (changedRecords.length === 0 && removedIds.length === 0) return table;
  const updatedTable = new Map(table);
  for (const id of removedIds) updatedTable.delete(id);
  // Inserted last: a member who left and joined again is in both lists.
  for (const record of changedRecords) updatedTable.set(record.id, record);
  return updatedTable;
}

export function applyChanges(state: HouseholdState, changes: Changes): HouseholdState {
  return {
    household: changes.household ?? state.household,
    members: updateTable(state.members, changes.members, changes.removedMemberIds),
    children: updateTable(state.children, changes.children),
    snacks: updateTable(state.snacks, changes.snacks),
    recipients: updateTable(state.recipients, changes.recipients, changes.removedRecipientIds),
    favorites: updateTable(state.favorites, changes.favorites),
    boxes: updateTable(state.boxes, changes.boxes),
  };
}
