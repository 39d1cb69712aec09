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

function isAcceptedOrPending({ status }: Delivery): boolean {
  return status === 'accepted' || status === 'pending';
}

/**
 * Returns the allergy warning's delivery, unless a later box text has carried the warning too. One
 * that failed or was cancelled counts only while the box has a warning.
 */
export function findWarningDelivery(
  box: Box,
  recipient: Recipient,
  state: HouseholdState,
): BoxDelivery | undefined {
  const delivery = findCurrentDelivery(box, recipient.id, 'warning');
  if (delivery?.attempt !== countAttempts(box, recipient.id)) return undefined;
  return isAcceptedOrPending(delivery) || listBoxWarnings(state, box).length > 0
    ? delivery
    : undefined;
}

/** Whether a text with the confirmed contents was accepted for `recipient`, or is under way. */
export function hasBoxText(box: Box, recipient: Recipient): boolean {
  const delivery = findDeliveryToCurrentNumber(box, recipient);
  return delivery !== undefined && isAcceptedOrPending(delivery);
}

function isBoxTextMissing(box: Box, recipient: Recipient): boolean {
  return recipient.enabled && hasConfirmation(box) && !hasBoxText(box, recipient);
}

/** Returns an enabled recipient's warning if it failed or was cancelled. */
function findUnsentWarning(
  box: Box,
  recipient: Recipient,
  state: HouseholdState,
): BoxDelivery | undefined {
  const delivery = findWarningDelivery(box, recipient, state);
  return recipient.enabled && delivery && !isAcceptedOrPending(delivery) ? delivery : undefined;
}

/** Returns the recipients whom Resend would text. */
export function listResendRecipients(box: Box, state: HouseholdState): Recipient[] {
  return listByCreation(state.recipients).filter(
    (recipient) => isBoxTextMissing(box, recipient) || findUnsentWarning(box, recipient, state),
  );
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
  const deliveries = [
    ...listCurrentDeliveries(box, recipients),
    ...recipients.flatMap((recipient) => findUnsentWarning(box, recipient, state) ?? []),
  ];
  if (deliveries.some(({ status }) => status === 'failed')) return 'failed';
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
