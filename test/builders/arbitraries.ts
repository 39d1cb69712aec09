import type { Command, CommandEnvelope } from '@snackbox/core/commands/command';
import type { HouseholdState } from '@snackbox/core/records/household-state';
import { replayCommands } from '@snackbox/core/sync/replica';
import fc from 'fast-check';
import { buildId, buildState, KIWI, LEO, MIA_BOX_KEY, PEANUTS } from './records';
import { buildActionCommand, COMMAND_TYPES, SNACK_POOL, type UserAction } from './user-actions';

export const PROPERTY_OPTIONS = { seed: 20270107, numRuns: 100 };

/** These interact the most, so they make up most of a queue. */
const FREQUENT_TYPES: Command['type'][] = [
  'confirmBox',
  'answerAllergen',
  'addAllergy',
  'editSnack',
];

const anySnack = fc.constantFrom(...SNACK_POOL);

const anyAction = fc.record<UserAction>({
  type: fc.oneof(
    { arbitrary: fc.constantFrom(...COMMAND_TYPES), weight: 2 },
    { arbitrary: fc.constantFrom(...FREQUENT_TYPES), weight: 2 },
    { arbitrary: fc.constant('answerAllergen' as const), weight: 1 },
  ),
  boxKey: fc.constantFrom(MIA_BOX_KEY, { childId: LEO.id, date: '2027-01-08' }),
  snack: anySnack,
  boxSnacks: fc.array(anySnack, { maxLength: 4 }),
  allergen: fc.constantFrom(PEANUTS, PEANUTS, PEANUTS, PEANUTS, KIWI),
  isAlternative: fc.constantFrom(false, false, true),
});

/** `missedCount` is how many of the latest commands the acting device has not received. */
const anyStep = fc.record({ action: anyAction, missedCount: fc.constantFrom(0, 0, 1, 3, 8) });

/** Commands of every type for the household of `buildState`. Some are stale and some rejected. */
export const anyQueue = fc.array(anyStep, { maxLength: 40, size: 'max' }).map((steps) => {
  const queue: CommandEnvelope[] = [];
  const pastStates: HouseholdState[] = [];
  let state = buildState();
  for (const [index, { action, missedCount }] of steps.entries()) {
    pastStates.push(state);
    const command = buildActionCommand(action, pastStates[index - missedCount] ?? state);
    const envelope = { id: buildId(index), timestamp: index, command };
    queue.push(envelope);
    state = replayCommands(state, [envelope]);
  }
  return queue;
});

/** Like `anyQueue`, but half of them arrive in a random order. */
export const anyArrivalOrder = anyQueue.chain((queue) =>
  fc.oneof(fc.constant(queue), fc.shuffledSubarray(queue, { minLength: queue.length })),
);
