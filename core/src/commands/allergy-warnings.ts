import type { CalendarDate } from '../records/calendar-date';
import { applyChanges, type Changes } from '../records/changes';
import { listByCreation, type HouseholdState } from '../records/household-state';
import { listAllergyWarnings, type AllergyWarning } from '../rules/allergies';
import { hasConfirmation, type ConfirmedBox } from '../rules/confirmation';
import { queueBoxTexts } from './box-texts';
import { acceptCommand, type Decision } from './decision';

function listBoxWarnings(state: HouseholdState, box: ConfirmedBox): AllergyWarning[] {
  const child = state.children.get(box.childId);
  return child ? listAllergyWarnings(box.confirmation.slots, state.snacks, child) : [];
}

/** A warning is new unless the parents already had it, or a stronger one, for that snack. */
function hasNewWarning(
  before: readonly AllergyWarning[],
  after: readonly AllergyWarning[],
): boolean {
  return after.some(({ snack, risk }) => {
    const previousRisk = before.find((warning) => warning.snack.id === snack.id)?.risk;
    return previousRisk !== risk && previousRisk !== 'contains';
  });
}

/** Accepts `changes`, and texts a warning for each box from `today` on in which they rule out a snack. */
export function acceptWithAllergyWarnings(
  state: HouseholdState,
  changes: Omit<Changes, 'boxes'>,
  today: CalendarDate,
): Decision {
  const newState = applyChanges(state, changes);
  const recipients = listByCreation(state.recipients).filter((recipient) => recipient.enabled);

  const queued = [...state.boxes.values()]
    .filter(hasConfirmation)
    .filter((box) => box.date >= today)
    .filter((box) => hasNewWarning(listBoxWarnings(state, box), listBoxWarnings(newState, box)))
    .flatMap((box) => {
      const child = newState.children.get(box.childId);
      return child ? queueBoxTexts('warning', box, child, recipients) : [];
    });

  const boxes = queued.map(({ box }) => box);
  return acceptCommand(
    { ...changes, boxes },
    queued.flatMap(({ texts }) => texts),
  );
}
