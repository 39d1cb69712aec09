import { isDeepStrictEqual } from 'node:util';
import type { ResendRequest } from '@snackbox/core/commands/resend';
import { getBoxId, type BoxKey, type ChosenSlots } from '@snackbox/core/records/box';
import type { BoxDelivery } from '@snackbox/core/records/delivery';
import type { Recipient } from '@snackbox/core/records/recipient';
import { describeSubmission, type DecidedCommand } from '../decisions';
import { isBoxText, isTestText, isWarningText } from '../text-matching';
import type { ServerStep } from '../trace';
import { isSafeToPack } from './allergy-warnings';
import type { BusyPeriod } from './busy-periods';
import { describeContents, isSameChoice } from './contents';

/** A text is optional where it depends on a state between two commands of one request. */
type Obligation = 'due' | 'optional' | 'forbidden';

type ChosenBox = BoxKey & { readonly slots: ChosenSlots };

/** An event that justifies at most one text to each recipient. */
export interface TextCause {
  readonly description: string;
  readonly matchesText: (content: string) => boolean;
  readonly getObligation: (recipient: Recipient) => Obligation;
}

function listDeliveries(step: ServerStep, boxKey: BoxKey, recipient: Recipient): BoxDelivery[] {
  const deliveries = step.before.boxes.get(getBoxId(boxKey))?.deliveries ?? [];
  return deliveries.filter(({ recipientId }) => recipientId === recipient.id);
}

/** Returns the recipient's latest box text before `step`, if it listed `slots` to their number. */
function findDelivery(
  step: ServerStep,
  box: ChosenBox,
  recipient: Recipient,
): BoxDelivery | undefined {
  return listDeliveries(step, box, recipient).find(
    ({ kind, contentsKey, phoneRevision }) =>
      kind === 'box' &&
      contentsKey === describeContents(box.slots) &&
      phoneRevision === recipient.phoneRevision,
  );
}

function isAcceptedOrPending(delivery: BoxDelivery | undefined): boolean {
  return delivery?.status === 'accepted' || delivery?.status === 'pending';
}

/** For a child with allergies, the same snack under a new name or picture is another food. */
function mayReplaceWarnedFood(
  { before, after }: ServerStep,
  { childId, slots }: ChosenBox,
  previousSlots: ChosenSlots,
): boolean {
  const hasAllergies = [before, after].some(
    ({ children }) => children.get(childId)?.allergies.length,
  );
  const hasOtherFood = previousSlots.some(
    (previous) => previous && !slots.some((snack) => isSameChoice(previous, snack)),
  );
  return hasAllergies && hasOtherFood;
}

function listConfirmationCauses(
  accepted: DecidedCommand,
  earlierCommands: readonly DecidedCommand[],
): TextCause[] {
  const { command, step } = accepted;
  if (command.type !== 'confirmBox') return [];

  const boxId = getBoxId(command);
  const earlierSlotsInStep = earlierCommands
    .filter((earlier) => earlier.step === step)
    .flatMap(({ command: other }) =>
      other.type === 'confirmBox' && getBoxId(other) === boxId ? [other.slots] : [],
    );
  const previousSlots =
    earlierSlotsInStep.at(-1) ?? step.before.boxes.get(boxId)?.confirmation?.slots ?? [];
  const isRepeat = describeContents(previousSlots) === describeContents(command.slots);
  const mayBeSwap =
    command.swap !== undefined || mayReplaceWarnedFood(step, command, previousSlots);
  const canSendAgain = mayBeSwap || earlierSlotsInStep.length > 0;

  const getObligation: TextCause['getObligation'] = (recipient) => {
    const delivery = findDelivery(step, command, recipient);
    if (isAcceptedOrPending(delivery) || delivery?.failure?.code === 'may-have-arrived') {
      return canSendAgain ? 'optional' : 'forbidden';
    }
    // The server accepts an outdated repeat without any effect.
    return isRepeat ? 'optional' : 'due';
  };
  return [
    {
      description: describeSubmission(accepted),
      matchesText: (content) => isBoxText(content, command, command.slots),
      getObligation,
    },
  ];
}

function listTestTextCauses(
  accepted: DecidedCommand,
  earlierCommands: readonly DecidedCommand[],
  steps: readonly ServerStep[],
): TextCause[] {
  const { command } = accepted;
  if (command.type !== 'sendTestText') return [];

  const mayBePending = earlierCommands.some((earlier) =>
    isDeepStrictEqual(earlier.command, command),
  );
  const showsLimitFailure = steps.some(
    ({ after }) =>
      after.recipients.get(command.recipientId)?.testDelivery?.failure?.code ===
      'test-limit-reached',
  );
  const getObligation: TextCause['getObligation'] = (recipient) => {
    if (recipient.id !== command.recipientId) return 'forbidden';
    return mayBePending || showsLimitFailure ? 'optional' : 'due';
  };
  return [{ description: describeSubmission(accepted), matchesText: isTestText, getObligation }];
}

/** A disabled recipient's warning is cancelled without being queued, so it is never completed. */
function wasWarningQueued({ kind, status, completedAt }: BoxDelivery): boolean {
  return kind === 'warning' && (status === 'pending' || completedAt !== null);
}

/** Allows one warning for each box that has one. `findMissingWarnings` checks which are due. */
function listWarningCauses(accepted: DecidedCommand): TextCause[] {
  if (!['addAllergy', 'answerAllergen', 'editSnack'].includes(accepted.command.type)) return [];
  return [...accepted.step.after.boxes.values()]
    .filter(({ deliveries }) => deliveries.some(wasWarningQueued))
    .map(() => ({
      description: describeSubmission(accepted),
      matchesText: isWarningText,
      getObligation: () => 'optional',
    }));
}

function listResendCauses(step: ServerStep, boxId: string, request: ResendRequest): TextCause[] {
  const box = step.before.boxes.get(boxId);
  if (box?.confirmation?.id !== request.confirmationId) return [];
  const { slots } = box.confirmation;

  const getObligation: TextCause['getObligation'] = (recipient) => {
    const deliveries = listDeliveries(step, box, recipient);
    const latestAttempt = Math.max(0, ...deliveries.map(({ attempt }) => attempt));
    const requested = request.recipients.find(({ recipientId }) => recipientId === recipient.id);
    const isLatestUnsentWarning = deliveries.some(
      ({ attempt, kind, status, contentsKey }) =>
        attempt === latestAttempt &&
        kind === 'warning' &&
        (status === 'failed' || status === 'cancelled') &&
        contentsKey === describeContents(slots),
    );
    const lacksWarning = isLatestUnsentWarning && !isSafeToPack(step.before, box);
    const lacksText =
      lacksWarning || !isAcceptedOrPending(findDelivery(step, { ...box, slots }, recipient));
    return requested?.attemptCount === latestAttempt && lacksText ? 'due' : 'forbidden';
  };
  return [
    {
      description: `Resend of ${boxId}`,
      matchesText: (content) => isBoxText(content, box, slots),
      getObligation,
    },
  ];
}

/** Returns the causes in the order in which the server received them. */
export function listTextCauses({ steps, acceptedCommands }: BusyPeriod): TextCause[] {
  return steps.flatMap((step) => {
    const { input } = step;
    if (input.type === 'resend') return listResendCauses(step, input.boxId, input.request);

    return acceptedCommands.flatMap((accepted, index) => {
      if (accepted.step !== step) return [];
      const earlierCommands = acceptedCommands.slice(0, index);
      return [
        ...listConfirmationCauses(accepted, earlierCommands),
        ...listTestTextCauses(accepted, earlierCommands, steps),
        ...listWarningCauses(accepted),
      ];
    });
  });
}
