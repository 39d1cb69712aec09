import { completeDelivery } from '@snackbox/core/commands/delivery-completion';
import { getBoxId } from '@snackbox/core/records/box';
import type { Tables } from '../database/tables';
import { NotAMemberError } from '../households/not-a-member-error';
import type { Services } from '../services';
import type { TextResult } from './attempt';
import type { QueuedText } from './queue';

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
