import type { Child } from '../records/child';
import type { BoxDelivery } from '../records/delivery';
import type { Recipient } from '../records/recipient';
import type { ConfirmedBox } from '../rules/confirmation';
import { getContentsKey, listPackingItems } from '../rules/contents';
import { countAttempts, createPendingDelivery } from '../rules/deliveries';
import type { BoxTextRequest } from './decision';

export interface QueuedBoxTexts {
  /** The box with a pending delivery for each text. */
  readonly box: ConfirmedBox;
  readonly texts: readonly BoxTextRequest[];
}

function createBoxDelivery(
  kind: BoxDelivery['kind'],
  box: ConfirmedBox,
  recipient: Recipient,
): BoxDelivery {
  return {
    kind,
    recipientId: recipient.id,
    contentsKey: getContentsKey(box.confirmation.slots),
    ...createPendingDelivery(recipient, countAttempts(box, recipient.id)),
  };
}

/** A box keeps one delivery of each kind for each recipient. */
function replaceDeliveries(box: ConfirmedBox, newDeliveries: readonly BoxDelivery[]): ConfirmedBox {
  const unchangedDeliveries = box.deliveries.filter(({ kind, recipientId }) =>
    newDeliveries.every(
      (delivery) => delivery.kind !== kind || delivery.recipientId !== recipientId,
    ),
  );
  return { ...box, deliveries: [...unchangedDeliveries, ...newDeliveries] };
}

export function queueBoxTexts(
  kind: BoxDelivery['kind'],
  box: ConfirmedBox,
  child: Child,
  recipients: readonly Recipient[],
): QueuedBoxTexts {
  const items = listPackingItems(box.confirmation.slots);
  const newDeliveries = recipients.map((recipient) => createBoxDelivery(kind, box, recipient));
  const texts = newDeliveries.map((delivery): BoxTextRequest => ({
    kind,
    recipientId: delivery.recipientId,
    delivery,
    childId: child.id,
    childName: child.name,
    date: box.date,
    items,
  }));
  return { box: replaceDeliveries(box, newDeliveries), texts };
}

/** Records that `recipients` were not sent a warning, without queueing a text. */
export function recordCancelledWarnings(
  box: ConfirmedBox,
  recipients: readonly Recipient[],
): ConfirmedBox {
  const newDeliveries = recipients.map((recipient): BoxDelivery => ({
    ...createBoxDelivery('warning', box, recipient),
    status: 'cancelled',
  }));
  return replaceDeliveries(box, newDeliveries);
}
