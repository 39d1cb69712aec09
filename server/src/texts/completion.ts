import type {
  BoxTextRequest,
  TestTextRequest,
  TextRequest,
} from '@snackbox/core/commands/decision';
import { getBoxId } from '@snackbox/core/records/box';
import type { Changes } from '@snackbox/core/records/changes';
import type { Delivery } from '@snackbox/core/records/delivery';
import { getBox, type HouseholdState } from '@snackbox/core/records/household-state';
import type { Tables } from '../database/tables';
import { NotAMemberError } from '../households/not-a-member-error';
import type { Services } from '../services';
import type { TextResult } from './attempt';
import type { QueuedText } from './queue';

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

function completeDelivery(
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

/** A failed test text needs no mail: the parent who sent it is looking at its result. */
function createFailedTextRow(
  { householdId, id, request }: QueuedText,
  now: number,
): Tables['failedTexts'] | undefined {
  if (request.kind === 'test') return undefined;
  return { householdId, id, boxId: getBoxId(request), request, failedAt: now, mailDueAt: now };
}

/** Removes `text` from the queue and stores `result` in its delivery, in one transaction. */
export async function completeText(
  { writer, clock, logger }: Pick<Services, 'writer' | 'clock' | 'logger'>,
  text: QueuedText,
  result: TextResult,
): Promise<void> {
  const { householdId, request } = text;
  const { status } = result;
  const failure = status === 'failed' ? result.failure : null;
  // Not `failure.detail`: a gateway's message can quote the phone number.
  const logFields = { householdId, textId: text.id, status, failureCode: failure?.code };
  logger[failure ? 'warn' : 'info'](logFields, 'Text completed');

  const readSet = { boxKeys: request.kind === 'test' ? [] : [request] };
  try {
    await writer.commitBatched({ householdId, sessionId: null, readSet }, (household) => {
      const completion = { status, failure, completedAt: household.serverTime };
      return {
        changes: completeDelivery(household.state, request, completion),
        completedText: text,
        failedText: failure ? createFailedTextRow(text, clock.getTime()) : undefined,
      };
    });
  } catch (error) {
    const isHouseholdDeleted = error instanceof NotAMemberError;
    if (!isHouseholdDeleted) throw error;
  }
}
