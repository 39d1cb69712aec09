import { isDeepStrictEqual } from 'node:util';
import type { Box } from '@snackbox/core/records/box';
import type { CalendarDate } from '@snackbox/core/records/calendar-date';
import { TABLE_NAMES, type HouseholdState } from '@snackbox/core/records/household-state';
import { DAY_MS } from '@snackbox/server/scheduling/clock';
import type { CompletedTrace, Trace } from '../trace';

const WORKING_SET_MS = 30 * DAY_MS;

type BoxFilter = (box: Box) => boolean;

function isInWorkingSet(box: Box, today: CalendarDate): boolean {
  return Date.parse(box.date) >= Date.parse(today) - WORKING_SET_MS;
}

/** Returns the records that a device must hold. A deleted snack matters only inside a box. */
function indexRecords(state: HouseholdState, includesBox: BoxFilter): Map<string, unknown> {
  const boxes = [...state.boxes.values()].filter(includesBox);
  const chosenSnacks = boxes.flatMap((box) => box.confirmation?.slots ?? []);
  const snacks = [...state.snacks.values()].filter(
    ({ id, deleted }) => !deleted || chosenSnacks.some((snack) => snack?.id === id),
  );
  const tables = { ...state, boxes, snacks };

  const records = new Map<string, unknown>([['household', state.household]]);
  for (const tableName of TABLE_NAMES) {
    for (const record of tables[tableName].values()) {
      records.set(`${tableName}/${record.id}`, record);
    }
  }
  return records;
}

function findDifference(
  deviceState: HouseholdState,
  serverState: HouseholdState,
  includesBox: BoxFilter,
): string | undefined {
  const actual = indexRecords(deviceState, includesBox);
  const expected = indexRecords(serverState, includesBox);
  const keys = [...new Set([...actual.keys(), ...expected.keys()])];
  const key = keys.find(
    (candidate) => !isDeepStrictEqual(actual.get(candidate), expected.get(candidate)),
  );
  return (
    key &&
    `${key} is ${JSON.stringify(actual.get(key))}, expected ${JSON.stringify(expected.get(key))}`
  );
}

export function* findDivergedDevices(trace: CompletedTrace): Generator<string> {
  for (const { deviceName, today, state } of trace.finalObservations) {
    if (state.connection !== 'online') yield `${deviceName} is still ${state.connection}`;
    if (state.queue.length > 0) yield `${deviceName} still has ${state.queue.length} commands`;
    const difference = findDifference(state.view, trace.finalState, (box) =>
      isInWorkingSet(box, today),
    );
    if (difference) yield `On ${deviceName}, ${difference}`;
  }
}

/** Checks the whole day, because the next snapshot would hide a wrong delta from a final check. */
export function* findInconsistentReplicas(trace: Trace): Generator<string> {
  for (const { deviceName, today, isClockSteady, state } of trace.observations) {
    const { replica, cursor } = state;
    if (!replica.household) continue;

    // After a change of its clock, a device needs a sync to get the boxes of its new date.
    const includesBox: BoxFilter = (box) => isClockSteady && isInWorkingSet(box, today);
    const serverState = trace.statesByVersion.get(cursor.version);
    const difference = serverState
      ? findDifference(replica, serverState, includesBox)
      : 'the server never had that version';
    if (difference) yield `On ${deviceName} at version ${cursor.version}, ${difference}`;
  }
}
