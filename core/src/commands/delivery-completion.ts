import type { Changes } from '../records/changes';
import type { Delivery } from '../records/delivery';
import { getBox, type HouseholdState } from '../records/household-state';
import type { BoxTextRequest, TestTextRequest, TextRequest } from './decision';

type Completion = Pick<Delivery, 'status' | 'failure' | 'completedAt'>;

/** False once a later text to the same recipient has replaced the delivery. */
function isAwaitingResult(delivery: Delivery, request: TextRequest): boolean {
  return delivery.status === 'pending' && delivery.attempt === request.delivery.attempt;
}

function completeBoxDelivery(
  state: HouseholdState,
  request: BoxTextRequest,
  completion: Completion,
): Changes {
  const box = getBox(state.boxes, request);
  const pending = box.deliveries.find(
    (delivery) =>
      delivery.recipientId === request.recipientId && isAwaitingResult(delivery, request),
  );
  if (!pending) return {};
  const deliveries = box.deliveries.map((delivery) =>
    delivery === pending ? { ...delivery, ...completion } : delivery,
  );
  return { boxes: [{ ...box, deliveries }] };
}

function completeTestDelivery(
  state: HouseholdState,
  request: TestTextRequest,
  completion: Completion,
): Changes {
  const recipient = state.recipients.get(request.recipientId);
  const pending = recipient?.testDelivery;
  if (!pending || !isAwaitingResult(pending, request)) return {};
  return { recipients: [{ ...recipient, testDelivery: { ...pending, ...completion } }] };
}

/** Stores the result of `request` in its delivery. Changes nothing unless that still awaits it. */
export function completeDelivery(
  state: HouseholdState,
  request: TextRequest,
  completion: Completion,
): Changes {
  switch (request.kind) {
    case 'box':
    case 'warning':
      return completeBoxDelivery(state, request, completion);
    case 'test':
      return completeTestDelivery(state, request, completion);
  }
}
