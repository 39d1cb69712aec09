import { completeDelivery } from '@snackbox/core/commands/delivery-completion';
import { getBoxId } from '@snackbox/core/records/box';
import type { Delivery } from '@snackbox/core/records/delivery';
import { getRetryDelayMs } from '@snackbox/core/sync/backoff';
import type { Tables } from '../database/tables';
import { NotAMemberError } from '../households/not-a-member-error';
import type { Services } from '../services';
import type { TextResult } from './attempt';
import type { QueuedText } from './queue';

/** Low, so that the last retry is close to the deadline. */
const MAX_RETRY_DELAY_MS = 2000;

type CompletionServices = Pick<Services, 'writer' | 'clock' | 'logger'>;

/** A failed test text needs no mail: the parent who sent it is looking at its result. */
function createFailedTextRow(
  { householdId, id, request }: QueuedText,
  now: number,
): Tables['failedTexts'] | undefined {
  if (request.kind === 'test') return undefined;
  return { householdId, id, boxId: getBoxId(request), request, failedAt: now, mailDueAt: now };
}

/** Removes `text` from the queue and completes its delivery, in one transaction. Idempotent. */
async function storeResult(
  { writer, clock }: CompletionServices,
  text: QueuedText,
  result: Pick<Delivery, 'status' | 'failure'>,
): Promise<void> {
  const { householdId, request } = text;
  const readSet = { boxKeys: request.kind === 'test' ? [] : [request] };
  await writer.commitBatched({ householdId, sessionId: null, readSet }, ({ state, serverTime }) => {
    const changes = completeDelivery(state, request, { ...result, completedAt: serverTime });
    const isNewFailure = result.failure !== null && changes.boxes !== undefined;
    return {
      changes,
      completedText: text,
      failedText: isNewFailure ? createFailedTextRow(text, clock.getTime()) : undefined,
    };
  });
}

/**
 * Stores `result`, with retries until `retryDeadline`: without its result an accepted text would
 * show as failed, and a parent would resend it. Never rejects.
 */
export async function completeText(
  services: CompletionServices,
  text: QueuedText,
  result: TextResult,
  retryDeadline: number,
): Promise<void> {
  const { clock, logger } = services;
  const { status } = result;
  const failure = status === 'failed' ? result.failure : null;
  // Not `failure.detail`: a gateway's message can quote personal data.
  const logFields = {
    householdId: text.householdId,
    textId: text.id,
    status,
    failureCode: failure?.code,
  };
  logger[failure ? 'warn' : 'info'](logFields, 'Text completed');

  for (let attempt = 1; ; attempt += 1) {
    try {
      await storeResult(services, text, { status, failure });
      return;
    } catch (error) {
      const isHouseholdDeleted = error instanceof NotAMemberError;
      if (isHouseholdDeleted) return;
      logger.error({ error, textId: text.id, attempt }, 'Text result was not stored');
    }
    const delayMs = getRetryDelayMs(attempt, Math.random(), MAX_RETRY_DELAY_MS);
    if (clock.getTime() + delayMs >= retryDeadline) return;
    await new Promise<void>((resolve) => clock.startTimer(delayMs, resolve));
  }
}
