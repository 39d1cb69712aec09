import type { Child } from '../records/child';
import type { BoxDelivery } from '../records/delivery';
import type { Recipient } from '../records/recipient';
import type { ConfirmedBox } from '../rules/confirmation';
import { getContentsKey, listPackingItems } from '../rules/contents';
import { countAttempts, createPendingDelivery } from '../rules/deliveries';
import type { BoxTextRequest } from './decision';

interface QueuedBoxTexts {
  /** The box with a pending delivery for each text. */
  readonly box: ConfirmedBox;
  readonly texts: readonly BoxTextRequest[];
}

export function queueBoxTexts(
  kind: BoxDelivery['kind'],
  box: ConfirmedBox,
  child: Child,
  recipients: readonly Recipient[],
): QueuedBoxTexts {
  const contentsKey = getContentsKey(box.confirmation.slots);
  const items = listPackingItems(box.confirmation.slots);

  const newDeliveries = recipients.map((recipient): BoxDelivery => ({
    kind,
    recipientId: recipient.id,
    contentsKey,
    ...createPendingDelivery(recipient, countAttempts(box, recipient.id)),
  }));
  const unchangedDeliveries = box.deliveries.filter(
    (delivery) =>
      delivery.kind !== kind || recipients.every(({ id }) => id !== delivery.recipientId),
  );
  const texts = newDeliveries.map((delivery): BoxTextRequest => ({
    kind,
    recipientId: delivery.recipientId,
    delivery,
    childId: child.id,
    childName: child.name,
    date: box.date,
    items,
  }));
  return { box: { ...box, deliveries: [...unchangedDeliveries, ...newDeliveries] }, texts };
}
