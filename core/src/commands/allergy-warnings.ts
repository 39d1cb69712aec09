import type { CalendarDate } from '../records/calendar-date';
import { applyChanges, type Changes } from '../records/changes';
import type { Child } from '../records/child';
import { listByCreation } from '../records/household-state';
import type { Recipient } from '../records/recipient';
import { listBoxWarnings, type AllergyWarning } from '../rules/allergies';
import { countDaysBetween, getPossibleDates } from '../rules/box-date';
import { hasConfirmation, type ConfirmedBox } from '../rules/confirmation';
import { isSameFood } from '../rules/contents';
import { hasBoxText } from '../rules/deliveries';
import { queueBoxTexts, recordCancelledWarnings, type QueuedBoxTexts } from './box-texts';
import { acceptCommand, type CommandContext, type Decision } from './decision';

/** A warning is new unless the parents already had it, or a stronger one, for that food. */
function hasNewWarning(
  before: readonly AllergyWarning[],
  after: readonly AllergyWarning[],
): boolean {
  return after.some(({ snack, risk }) => {
    const previousRisk = before.find((warning) => isSameFood(warning.snack, snack))?.risk;
    return previousRisk !== risk && previousRisk !== 'contains';
  });
}

/** An evening household with one school day chooses this far ahead. */
const MAX_DAYS_AHEAD = 7;

/** With a wrong clock, both the device's own boxes and those of the real day are upcoming. */
function isUpcoming(date: CalendarDate, deviceDate: CalendarDate, timestamp: number): boolean {
  const { earliest, latest } = getPossibleDates(timestamp);
  const isClockPlausible = earliest <= deviceDate && deviceDate <= latest;
  if (isClockPlausible) return date >= deviceDate;
  const daysAhead = countDaysBetween(deviceDate, date);
  return date >= earliest || (daysAhead >= 0 && daysAhead <= MAX_DAYS_AHEAD);
}

/** A disabled recipient's warning is recorded as cancelled, so that enabling them offers Resend. */
function queueWarnings(
  box: ConfirmedBox,
  child: Child,
  recipients: readonly Recipient[],
): QueuedBoxTexts {
  const enabledRecipients = recipients.filter((recipient) => recipient.enabled);
  const skippedRecipients = recipients.filter(
    (recipient) => !recipient.enabled && hasBoxText(box, recipient),
  );
  const updatedBox = recordCancelledWarnings(box, skippedRecipients);
  return queueBoxTexts('warning', updatedBox, child, enabledRecipients);
}

/** Accepts `changes`, and texts a warning for each upcoming box in which they rule out a snack. */
export function acceptWithAllergyWarnings(
  { state, timestamp }: CommandContext,
  changes: Omit<Changes, 'boxes'>,
  today: CalendarDate,
): Decision {
  const newState = applyChanges(state, changes);
  const recipients = listByCreation(state.recipients);

  const queued = [...state.boxes.values()]
    .filter(hasConfirmation)
    .filter((box) => isUpcoming(box.date, today, timestamp))
    .filter((box) => hasNewWarning(listBoxWarnings(state, box), listBoxWarnings(newState, box)))
    .flatMap((box) => {
      const child = newState.children.get(box.childId);
      return child ? queueWarnings(box, child, recipients) : [];
    });

  const boxes = queued.map(({ box }) => box);
  return acceptCommand(
    { ...changes, boxes },
    queued.flatMap(({ texts }) => texts),
  );
}
