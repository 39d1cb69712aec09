// Never reads a command's timestamp: the order comes from the true time and from what devices saw.
import { isDeepStrictEqual } from 'node:util';
import { describeSubmission, listAcceptedCommands, type DecidedCommand } from '../decisions';
import { MAX_NORMAL_LATENCY_MS } from '../faults';
import type { Trace } from '../trace';
import { listFieldWrites, type FieldWrite } from './field-writes';

/** Each of two devices knows the server's time only to within the latency of a normal request. */
const CLOCK_TOLERANCE_MS = 2 * MAX_NORMAL_LATENCY_MS;

type Edit = DecidedCommand & FieldWrite;
type Precedence = (edit: Edit, other: Edit) => boolean;

function hasSeen({ state }: Edit, other: Edit): boolean {
  const wasInQueue = state.queue.some(({ id }) => id === other.commandId);
  // An edit that changed nothing has no version of its own by which a device could see it.
  const hasOwnVersion = other.step.after !== other.step.before;
  return wasInQueue || (hasOwnVersion && state.cursor.version >= other.step.version);
}

function isLaterOnSteadyClocks(edit: Edit, other: Edit): boolean {
  return edit.isClockSteady && other.isClockSteady && edit.time > other.time + CLOCK_TOLERANCE_MS;
}

/** After each edit, its field must hold the value of an edit that no other one so far must beat. */
function* findWrongWinners(trace: Trace, mustBeat: Precedence): Generator<string> {
  const edits = listAcceptedCommands(trace).flatMap((accepted) =>
    listFieldWrites(accepted).map((write): Edit => ({ ...accepted, ...write })),
  );
  for (const { path, step, readValue } of edits) {
    const fieldEdits = edits.filter((edit) => edit.path === path && edit.step.index <= step.index);
    if (fieldEdits.some((edit) => edit.readValue(step.after) === undefined)) continue;

    const actual = readValue(step.after);
    const winners = fieldEdits.filter((edit) => !fieldEdits.some((other) => mustBeat(other, edit)));
    if (!winners.some(({ value }) => isDeepStrictEqual(value, actual))) {
      const expected = winners.map(describeSubmission).join(' or ');
      yield `${path} is ${JSON.stringify(actual)} at version ${step.version}, expected the value of ${expected}`;
    }
  }
}

export function findSeenEditsThatWon(trace: Trace): Generator<string> {
  return findWrongWinners(trace, hasSeen);
}

export function findEarlierEditsThatWon(trace: Trace): Generator<string> {
  return findWrongWinners(trace, isLaterOnSteadyClocks);
}
