import * as v from 'valibot';
import { MAX_RECIPIENTS } from '../limits';
import type { Table } from '../records/household-state';
import { Id } from '../records/primitives';
import { RecipientFields, type Recipient } from '../records/recipient';
import { createPendingDelivery } from '../rules/deliveries';
import { mergeFields } from '../rules/field-merge';
import {
  acceptCommand,
  ignoreCommand,
  rejectCommand,
  type CommandContext,
  type Decision,
} from './decision';

function hasDuplicatePhone(recipients: Table<Recipient>, { id, phone }: Recipient): boolean {
  return [...recipients.values()].some((other) => other.id !== id && other.phone === phone);
}

export const AddRecipient = v.object({
  type: v.literal('addRecipient'),
  recipientId: Id,
  fields: RecipientFields,
});

export function addRecipient(
  { recipientId, fields }: v.InferOutput<typeof AddRecipient>,
  { state, timestamp }: CommandContext,
): Decision {
  if (state.recipients.has(recipientId)) return ignoreCommand();
  if (state.recipients.size >= MAX_RECIPIENTS) return rejectCommand('recipient-limit-reached');
  const recipient: Recipient = {
    id: recipientId,
    ...fields,
    phoneRevision: 0,
    testDelivery: null,
    createdAt: timestamp,
    editedAt: {},
  };
  if (hasDuplicatePhone(state.recipients, recipient)) return rejectCommand('phone-duplicate');
  return acceptCommand({ recipients: [recipient] });
}

export const EditRecipient = v.object({
  type: v.literal('editRecipient'),
  recipientId: Id,
  fields: v.partial(RecipientFields),
});

export function editRecipient(
  { recipientId, fields }: v.InferOutput<typeof EditRecipient>,
  { state, timestamp }: CommandContext,
): Decision {
  const recipient = state.recipients.get(recipientId);
  if (!recipient) return rejectCommand('recipient-not-found');
  const edited = mergeFields(recipient, fields, timestamp);
  if (edited.phone === recipient.phone) return acceptCommand({ recipients: [edited] });
  if (hasDuplicatePhone(state.recipients, edited)) return rejectCommand('phone-duplicate');
  return acceptCommand({ recipients: [{ ...edited, phoneRevision: recipient.phoneRevision + 1 }] });
}

export const DeleteRecipient = v.object({ type: v.literal('deleteRecipient'), recipientId: Id });

export function deleteRecipient(
  { recipientId }: v.InferOutput<typeof DeleteRecipient>,
  { state }: CommandContext,
): Decision {
  if (!state.recipients.has(recipientId)) return ignoreCommand();
  return acceptCommand({ removedRecipientIds: [recipientId] });
}

export const SendTestText = v.object({ type: v.literal('sendTestText'), recipientId: Id });

export function sendTestText(
  { recipientId }: v.InferOutput<typeof SendTestText>,
  { state }: CommandContext,
): Decision {
  const recipient = state.recipients.get(recipientId);
  if (!recipient) return rejectCommand('recipient-not-found');
  if (!recipient.enabled) return rejectCommand('recipient-disabled');

  const previous = recipient.testDelivery;
  if (previous?.status === 'pending' && previous.phoneRevision === recipient.phoneRevision) {
    return ignoreCommand();
  }
  const delivery = createPendingDelivery(recipient, previous?.attempt ?? 0);
  const changes = { recipients: [{ ...recipient, testDelivery: delivery }] };
  return acceptCommand(changes, [{ kind: 'test', recipientId, delivery }]);
}
