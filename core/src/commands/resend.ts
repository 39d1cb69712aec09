import * as v from 'valibot';
import { MAX_RECIPIENTS } from '../limits';
import type { BoxKey } from '../records/box';
import { getBox, type HouseholdState } from '../records/household-state';
import { Count, Id } from '../records/primitives';
import { hasConfirmation, type ConfirmedBox } from '../rules/confirmation';
import { countAttempts, listResendRecipients } from '../rules/deliveries';
import { queueBoxTexts } from './box-texts';
import { acceptCommand, ignoreCommand, rejectCommand, type Decision } from './decision';

/** Names the confirmation and the attempts that the parent saw, which makes a resend idempotent. */
export const ResendRequest = v.object({
  confirmationId: Id,
  recipients: v.pipe(
    v.array(v.object({ recipientId: Id, attemptCount: Count })),
    v.maxLength(MAX_RECIPIENTS),
  ),
});
export type ResendRequest = v.InferOutput<typeof ResendRequest>;

export function createResendRequest(box: ConfirmedBox, state: HouseholdState): ResendRequest {
  return {
    confirmationId: box.confirmation.id,
    recipients: listResendRecipients(box, state).map(({ id }) => ({
      recipientId: id,
      attemptCount: countAttempts(box, id),
    })),
  };
}

/** Runs on the server only: a resend is never queued on a device. */
export function resendBox(state: HouseholdState, boxKey: BoxKey, request: ResendRequest): Decision {
  const child = state.children.get(boxKey.childId);
  if (!child) return rejectCommand('child-not-found');
  const previousBox = getBox(state.boxes, boxKey);
  if (!hasConfirmation(previousBox) || previousBox.confirmation.id !== request.confirmationId) {
    return rejectCommand('box-changed');
  }

  const recipients = listResendRecipients(previousBox, state).filter((recipient) => {
    const requested = request.recipients.find(({ recipientId }) => recipientId === recipient.id);
    return requested?.attemptCount === countAttempts(previousBox, recipient.id);
  });
  if (recipients.length === 0) return ignoreCommand();

  const { box, texts } = queueBoxTexts('box', previousBox, child, recipients);
  return acceptCommand({ boxes: [box] }, texts);
}
