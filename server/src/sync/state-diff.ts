import type { Changes } from '@snackbox/core/records/changes';
import type { HouseholdState, Table } from '@snackbox/core/records/household-state';

function listChangedRecords<Row extends { id: string }>(
  before: Table<Row>,
  after: Table<Row>,
): Row[] {
  return [...after.values()].filter((record) => record !== before.get(record.id));
}

function listRemovedIds(before: Table<unknown>, after: Table<unknown>): string[] {
  return [...before.keys()].filter((id) => !after.has(id));
}

/** The inverse of `applyChanges`. Relies on unchanged records keeping their identity. */
export function diffStates(before: HouseholdState, after: HouseholdState): Changes {
  const lists = {
    members: listChangedRecords(before.members, after.members),
    children: listChangedRecords(before.children, after.children),
    snacks: listChangedRecords(before.snacks, after.snacks),
    recipients: listChangedRecords(before.recipients, after.recipients),
    favorites: listChangedRecords(before.favorites, after.favorites),
    boxes: listChangedRecords(before.boxes, after.boxes),
    removedMemberIds: listRemovedIds(before.members, after.members),
    removedRecipientIds: listRemovedIds(before.recipients, after.recipients),
  } satisfies Required<Omit<Changes, 'household'>>;

  const nonEmptyLists = Object.entries(lists).filter(([, list]) => list.length > 0);
  const changes: Changes = Object.fromEntries(nonEmptyLists);
  if (after.household && after.household !== before.household) changes.household = after.household;
  return changes;
}
