import type { Delivery } from '@snackbox/core/records/delivery';
import type { HouseholdState } from '@snackbox/core/records/household-state';
import { isWarningText } from '../text-matching';
import type { CompletedTrace, GatewayCall, ServerStep } from '../trace';
import { listBusyPeriods, listCallsTo } from './busy-periods';

/** Returns the deliveries by a key that identifies the attempt. */
function indexDeliveries({ boxes, recipients }: HouseholdState): Map<string, Delivery> {
  const deliveries = new Map<string, Delivery>();
  for (const box of boxes.values()) {
    for (const delivery of box.deliveries) {
      deliveries.set(`text ${delivery.attempt} of ${box.id} to ${delivery.recipientId}`, delivery);
    }
  }
  for (const { id, testDelivery } of recipients.values()) {
    if (testDelivery) deliveries.set(`test text ${testDelivery.attempt} to ${id}`, testDelivery);
  }
  return deliveries;
}

function listChangedDeliveries({ before, after }: ServerStep): [string, Delivery][] {
  const previous = indexDeliveries(before);
  return [...indexDeliveries(after)].filter(
    ([key, { status }]) => status !== previous.get(key)?.status,
  );
}

function showsResult({ status, failure }: Delivery, { result }: GatewayCall): boolean {
  const failureCode = result.status === 'failed' ? result.failure.code : undefined;
  return status === result.status && failure?.code === failureCode;
}

function* findFalseAcceptedStatuses({ steps }: CompletedTrace): Generator<string> {
  for (const step of steps) {
    const { input } = step;
    if (input.type === 'gateway-response' && input.call.result.status === 'accepted') continue;
    for (const [key, { status }] of listChangedDeliveries(step)) {
      if (status === 'accepted') {
        yield `${key} shows as accepted, but the gateway did not accept it`;
      }
    }
  }
}

/** Checks each recipient's last call, because a later text replaces an earlier one's delivery. */
function* findUnrecordedResults(trace: CompletedTrace): Generator<string> {
  for (const period of listBusyPeriods(trace)) {
    for (const { phone } of period.reachableRecipients) {
      const call = listCallsTo(period, phone).at(-1);
      // A warning's delivery may have been replaced by a later warning that was then cancelled.
      if (!call || isWarningText(call.content)) continue;
      const isRecorded = period.steps
        .filter(({ input }) => input.type === 'gateway-response' && input.call === call)
        .flatMap(listChangedDeliveries)
        .some(([, delivery]) => showsResult(delivery, call));
      if (!isRecorded) {
        yield `No delivery shows "${call.content}" to ${phone} as ${call.result.status}`;
      }
    }
  }
}

export function* findWrongDeliveryStatuses(trace: CompletedTrace): Generator<string> {
  yield* findFalseAcceptedStatuses(trace);
  yield* findUnrecordedResults(trace);
  for (const [key, { status }] of indexDeliveries(trace.finalState)) {
    if (status === 'pending') yield `${key} is still pending`;
  }
}
