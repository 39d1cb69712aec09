import type { Box } from '../records/box';
import type { BoxDelivery, Delivery } from '../records/delivery';
import { listByCreation, type HouseholdState } from '../records/household-state';
import type { Recipient } from '../records/recipient';
import { listBoxWarnings } from './allergies';
import { hasConfirmation, isDraft } from './confirmation';
import { getContentsKey } from './contents';

export type BoxStatus = 'draft' | 'confirmed' | 'sent' | 'failed';

/** Returns the number of texts of any kind queued so far for this box and recipient. */
export function countAttempts(box: Box, recipientId: string): number {
  const deliveries = box.deliveries.filter((delivery) => delivery.recipientId === recipientId);
  return Math.max(0, ...deliveries.map((delivery) => delivery.attempt));
}

/** Returns the recipient's latest attempt if it concerns the contents that are confirmed now. */
export function findCurrentDelivery(
  box: Box,
  recipientId: string,
  kind: BoxDelivery['kind'] = 'box',
): BoxDelivery | undefined {
  if (!hasConfirmation(box)) return undefined;
  const delivery = box.deliveries.find(
    (entry) => entry.recipientId === recipientId && entry.kind === kind,
  );
  return delivery?.contentsKey === getContentsKey(box.confirmation.slots) ? delivery : undefined;
}

export function findDeliveryToCurrentNumber(
  box: Box,
  recipient: Recipient,
): BoxDelivery | undefined {
  const delivery = findCurrentDelivery(box, recipient.id);
  return delivery?.phoneRevision === recipient.phoneRevision ? delivery : undefined;
}

/** Returns the allergy warning's delivery, unless a later box text has carried the warning too. */
export function findWarningDelivery(box: Box, recipientId: string): BoxDelivery | undefined {
  const delivery = findCurrentDelivery(box, recipientId, 'warning');
  return delivery?.attempt === countAttempts(box, recipientId) ? delivery : undefined;
}

/** Whether a text with the confirmed contents was accepted for `recipient`, or is under way. */
export function hasBoxText(box: Box, recipient: Recipient): boolean {
  const status = findDeliveryToCurrentNumber(box, recipient)?.status;
  return status === 'accepted' || status === 'pending';
}

function isBoxTextMissing(box: Box, recipient: Recipient): boolean {
  return recipient.enabled && hasConfirmation(box) && !hasBoxText(box, recipient);
}

function hasWarningFailed(box: Box, recipient: Recipient): boolean {
  return recipient.enabled && findWarningDelivery(box, recipient.id)?.status === 'failed';
}

/** A failed or cancelled warning text matters only while this is true. */
export function hasCurrentWarning(box: Box, state: HouseholdState): boolean {
  return listBoxWarnings(state, box).length > 0;
}

/**
 * Whether the recipient's warning was cancelled although the box needs one. A warning that was
 * cancelled because its cause was lifted is replaced as soon as an upcoming box has another.
 */
function hasMissedWarning(box: Box, recipient: Recipient, state: HouseholdState): boolean {
  const isCancelled = findWarningDelivery(box, recipient.id)?.status === 'cancelled';
  return recipient.enabled && isCancelled && hasCurrentWarning(box, state);
}

/** Whether a Resend that names `recipient` texts them. */
export function isTextMissing(box: Box, recipient: Recipient, state: HouseholdState): boolean {
  return (
    isBoxTextMissing(box, recipient) ||
    hasWarningFailed(box, recipient) ||
    hasMissedWarning(box, recipient, state)
  );
}

/** Returns the recipients for whom Resend is offered. */
export function listResendRecipients(box: Box, state: HouseholdState): Recipient[] {
  const isMissing = hasCurrentWarning(box, state) ? isTextMissing : isBoxTextMissing;
  return listByCreation(state.recipients).filter((recipient) => isMissing(box, recipient, state));
}

/** Whether a confirmation texts `recipient`. Only a parent repeats a text that may have arrived. */
export function isTextDue(box: Box, recipient: Recipient): boolean {
  const mayHaveArrived =
    findDeliveryToCurrentNumber(box, recipient)?.failure?.code === 'may-have-arrived';
  return isBoxTextMissing(box, recipient) && !mayHaveArrived;
}

/** Returns the current delivery of each enabled recipient that has one. */
export function listCurrentDeliveries(box: Box, recipients: readonly Recipient[]): BoxDelivery[] {
  return recipients
    .filter((recipient) => recipient.enabled)
    .flatMap((recipient) => findCurrentDelivery(box, recipient.id) ?? []);
}

export function getBoxStatus(box: Box, state: HouseholdState): BoxStatus {
  if (isDraft(box)) return 'draft';
  const recipients = [...state.recipients.values()];
  const hasFailedWarning = recipients.some((recipient) => hasWarningFailed(box, recipient));
  if (hasFailedWarning && hasCurrentWarning(box, state)) return 'failed';

  const deliveries = listCurrentDeliveries(box, recipients);
  if (deliveries.some(({ status }) => status === 'failed')) return 'failed';
  if (recipients.some((recipient) => hasMissedWarning(box, recipient, state))) return 'confirmed';
  const areAllAccepted = deliveries.every(
    ({ status, recipientId, phoneRevision }) =>
      status === 'accepted' && phoneRevision === state.recipients.get(recipientId)?.phoneRevision,
  );
  return deliveries.length > 0 && areAllAccepted ? 'sent' : 'confirmed';
}

export function createPendingDelivery(
  recipient: Recipient,
  previousAttemptCount: number,
): Delivery {
  return {
    attempt: previousAttemptCount + 1,
    phoneRevision: recipient.phoneRevision,
    status: 'pending',
    failure: null,
    completedAt: null,
  };
}
