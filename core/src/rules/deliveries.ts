import type { Box } from '../records/box';
import type { BoxDelivery, Delivery } from '../records/delivery';
import type { Recipient } from '../records/recipient';
import { hasConfirmation, isDraft } from './confirmation';
import { getContentsKey } from './contents';

export type BoxStatus = 'draft' | 'confirmed' | 'sent' | 'failed';

function findLatestDelivery(box: Box, recipientId: string): BoxDelivery | undefined {
  return box.deliveries.find((delivery) => delivery.recipientId === recipientId);
}

/** Returns the number of texts queued so far for this box and recipient. */
export function countAttempts(box: Box, recipientId: string): number {
  return findLatestDelivery(box, recipientId)?.attempt ?? 0;
}

/** Returns the recipient's latest attempt if it lists the contents that are confirmed now. */
export function findCurrentDelivery(box: Box, recipientId: string): BoxDelivery | undefined {
  if (!hasConfirmation(box)) return undefined;
  const delivery = findLatestDelivery(box, recipientId);
  return delivery?.contentsKey === getContentsKey(box.confirmation.slots) ? delivery : undefined;
}

export function findDeliveryToCurrentNumber(
  box: Box,
  recipient: Recipient,
): BoxDelivery | undefined {
  const delivery = findCurrentDelivery(box, recipient.id);
  return delivery?.phoneRevision === recipient.phoneRevision ? delivery : undefined;
}

/** Whether Resend would text `recipient`. */
export function isTextMissing(box: Box, recipient: Recipient): boolean {
  if (!recipient.enabled || !hasConfirmation(box)) return false;
  const status = findDeliveryToCurrentNumber(box, recipient)?.status;
  return status !== 'accepted' && status !== 'pending';
}

/** Whether a confirmation texts `recipient`. Only a parent repeats a text that may have arrived. */
export function isTextDue(box: Box, recipient: Recipient): boolean {
  const failure = findDeliveryToCurrentNumber(box, recipient)?.failure;
  return isTextMissing(box, recipient) && failure?.code !== 'may-have-arrived';
}

/** Returns the current delivery of each enabled recipient that has one. */
export function listCurrentDeliveries(box: Box, recipients: readonly Recipient[]): BoxDelivery[] {
  return recipients
    .filter((recipient) => recipient.enabled)
    .flatMap((recipient) => findCurrentDelivery(box, recipient.id) ?? []);
}

export function getBoxStatus(box: Box, recipients: readonly Recipient[]): BoxStatus {
  if (isDraft(box)) return 'draft';
  const statuses = listCurrentDeliveries(box, recipients).map((delivery) => delivery.status);
  if (statuses.includes('failed')) return 'failed';
  if (statuses.length > 0 && statuses.every((status) => status === 'accepted')) return 'sent';
  return 'confirmed';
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
