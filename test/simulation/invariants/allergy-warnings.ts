import { isDeepStrictEqual } from 'node:util';
import type { Allergen } from '@snackbox/core/records/allergen';
import type { Box, ChosenSnack } from '@snackbox/core/records/box';
import type { HouseholdState } from '@snackbox/core/records/household-state';
import { getLocalDate } from '@snackbox/core/rules/box-date';
import type { DecidedCommand } from '../decisions';
import { isTextAboutBox, isWarningText } from '../text-matching';
import type { ServerStep, Trace } from '../trace';
import { listBusyPeriods, listCallsTo, type BusyPeriod } from './busy-periods';
import { isSameChoice } from './contents';

function isKnownFreeOf(state: HouseholdState, chosen: ChosenSnack, allergen: Allergen): boolean {
  const snack = state.snacks.get(chosen.id);
  if (!snack || !isSameChoice(chosen, snack)) return false;
  return snack.allergenAnswers.some(
    (answer) => isDeepStrictEqual(answer.allergen, allergen) && !answer.contains && !answer.expired,
  );
}

export function isSafeToPack(state: HouseholdState, { childId, confirmation }: Box): boolean {
  const allergies = state.children.get(childId)?.allergies ?? [];
  const snacks = confirmation?.slots.filter((snack) => snack !== null) ?? [];
  return allergies.every(({ allergen }) =>
    snacks.every((snack) => isKnownFreeOf(state, snack, allergen)),
  );
}

/** A clock that is far behind does not make the boxes of past days upcoming. */
function isUpcoming({ date }: Box, { today, time }: DecidedCommand): boolean {
  return date === today || (date > today && date >= getLocalDate(time));
}

/** Returns the current and future boxes that are unsafe from `step` to the end of `period`. */
function listNewlyUnsafeBoxes(period: BusyPeriod, step: ServerStep): Box[] {
  const remainingSteps = period.steps.filter(({ index }) => index >= step.index);
  const commands = period.acceptedCommands.filter((accepted) => accepted.step === step);

  return [...step.before.boxes.values()].filter(
    (box) =>
      commands.every((command) => isUpcoming(box, command)) &&
      isSafeToPack(step.before, box) &&
      remainingSteps.every(
        ({ after }) =>
          after.boxes.get(box.id)?.confirmation?.id === box.confirmation?.id &&
          !isSafeToPack(after, box),
      ),
  );
}

export function* findMissingWarnings(trace: Trace): Generator<string> {
  for (const period of listBusyPeriods(trace)) {
    for (const box of period.steps.flatMap((step) => listNewlyUnsafeBoxes(period, step))) {
      for (const { phone } of period.reachableRecipients) {
        const isWarned = listCallsTo(period, phone).some(
          ({ content }) => isWarningText(content) && isTextAboutBox(content, box),
        );
        if (!isWarned) yield `${phone} got no allergy warning for ${box.id}`;
      }
    }
  }
}
