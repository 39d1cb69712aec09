import { decideCommand, type CommandEnvelope } from '../commands/command';
import { applyChanges } from '../records/changes';
import { EMPTY_STATE, type HouseholdState, type Table } from '../records/household-state';
import type { SyncUpdate } from './protocol';

/** Records are schema output, so equal records have the same key order. */
function reuseIfEqual<Value>(previous: Value | undefined, next: Value): Value {
  const isEqual = previous !== undefined && JSON.stringify(previous) === JSON.stringify(next);
  return isEqual ? previous : next;
}

function reuseEqualRecords<Row>(previous: Table<Row>, next: Table<Row>): Table<Row> {
  const table = new Map<string, Row>();
  for (const [id, record] of next) table.set(id, reuseIfEqual(previous.get(id), record));
  const isUnchanged =
    table.size === previous.size && [...table].every(([id, record]) => previous.get(id) === record);
  return isUnchanged ? previous : table;
}

/** Unchanged records keep their identity, so a snapshot causes no needless renders or disk writes. */
export function applyUpdate(replica: HouseholdState, update: SyncUpdate): HouseholdState {
  if (update.type === 'delta') return applyChanges(replica, update.changes);
  const snapshot = applyChanges(EMPTY_STATE, update.changes);
  return {
    household: reuseIfEqual(replica.household, snapshot.household),
    members: reuseEqualRecords(replica.members, snapshot.members),
    children: reuseEqualRecords(replica.children, snapshot.children),
    snacks: reuseEqualRecords(replica.snacks, snapshot.snacks),
    recipients: reuseEqualRecords(replica.recipients, snapshot.recipients),
    favorites: reuseEqualRecords(replica.favorites, snapshot.favorites),
    boxes: reuseEqualRecords(replica.boxes, snapshot.boxes),
  };
}

/** Returns the state that the server will have once it has decided `queue`. */
export function replayCommands(
  replica: HouseholdState,
  queue: readonly CommandEnvelope[],
): HouseholdState {
  let state = replica;
  for (const envelope of queue) state = applyChanges(state, decideCommand(state, envelope).changes);
  return state;
}
