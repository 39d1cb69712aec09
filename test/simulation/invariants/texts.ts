import type { Trace } from '../trace';
import { listBusyPeriods, listCallsTo } from './busy-periods';
import { listTextCauses } from './text-causes';

/** Pairs `items` with distinct `candidates` in order, and returns the first item left without one. */
function findUnmatchedItem<Item, Candidate>(
  items: readonly Item[],
  candidates: readonly Candidate[],
  isMatch: (item: Item, candidate: Candidate) => boolean,
): Item | undefined {
  let remaining = candidates;
  for (const item of items) {
    const index = remaining.findIndex((candidate) => isMatch(item, candidate));
    if (index === -1) return item;
    remaining = remaining.slice(index + 1);
  }
  return undefined;
}

export function* findMissingTexts(trace: Trace): Generator<string> {
  for (const period of listBusyPeriods(trace)) {
    const causes = listTextCauses(period);
    for (const recipient of period.reachableRecipients) {
      const unmatchedCause = findUnmatchedItem(
        causes.filter((cause) => cause.getObligation(recipient) === 'due'),
        listCallsTo(period, recipient.phone),
        (cause, call) => cause.matchesText(call.content),
      );
      if (unmatchedCause) yield `${recipient.phone} got no text for ${unmatchedCause.description}`;
    }
  }
}

export function* findUnexpectedTexts(trace: Trace): Generator<string> {
  for (const { after, startedCalls } of trace.steps) {
    const enabledRecipients = [...after.recipients.values()].filter(({ enabled }) => enabled);
    for (const call of startedCalls) {
      if (!enabledRecipients.some(({ phone }) => phone === call.recipient)) {
        yield `${call.recipient} is not an enabled recipient, but got "${call.content}"`;
      }
    }
  }

  for (const period of listBusyPeriods(trace)) {
    const causes = listTextCauses(period);
    for (const phone of new Set(period.calls.map((call) => call.recipient))) {
      const recipient = period.reachableRecipients.find((candidate) => candidate.phone === phone);
      const unmatchedCall = findUnmatchedItem(
        listCallsTo(period, phone),
        causes.filter((cause) => !recipient || cause.getObligation(recipient) !== 'forbidden'),
        (call, cause) => cause.matchesText(call.content),
      );
      if (unmatchedCall) {
        yield `${phone} got "${unmatchedCall.content}" twice, out of order or without a cause`;
      }
    }
  }
}

/** A gateway may deliver concurrent calls in any order. */
export function* findOverlappingTexts(trace: Trace): Generator<string> {
  for (const { steps, reachableRecipients } of listBusyPeriods(trace)) {
    for (const { phone } of reachableRecipients) {
      let openCallCount = 0;
      for (const { input, startedCalls } of steps) {
        if (input.type === 'gateway-response' && input.call.recipient === phone) openCallCount -= 1;
        openCallCount += startedCalls.filter((call) => call.recipient === phone).length;
        if (openCallCount > 1) yield `${phone} had ${openCallCount} gateway calls open at once`;
      }
    }
  }
}
