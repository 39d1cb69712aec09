import type { CommandEnvelope } from '../commands/command';
import type { BoxKey } from '../records/box';
import { getBox } from '../records/household-state';
import { getBoxStatus, listCurrentDeliveries } from '../rules/deliveries';
import type { SyncState } from './local-state';

/** `stored`: the server has the box, but has no recipient to text or a text has failed. */
export type SendProgress = 'waiting-for-network' | 'sending' | 'sent' | 'stored';

/** Whether the server has yet to answer this device's confirmation of the box. */
export function hasQueuedConfirmation(
  queue: readonly CommandEnvelope[],
  { childId, date }: BoxKey,
): boolean {
  return queue.some(
    ({ command }) =>
      command.type === 'confirmBox' && command.childId === childId && command.date === date,
  );
}

/**
 * Returns how far a confirmed box has got, as far as this device knows. With `isResponseOverdue`,
 * a server that has not answered counts as unreachable, although no request has timed out yet.
 */
export function getSendProgress(
  { queue, view, connection }: SyncState,
  boxKey: BoxKey,
  { isResponseOverdue = false }: { isResponseOverdue?: boolean } = {},
): SendProgress {
  if (hasQueuedConfirmation(queue, boxKey)) {
    const isUnreachable = connection === 'offline' || connection === 'update-needed';
    return isUnreachable || isResponseOverdue ? 'waiting-for-network' : 'sending';
  }
  const box = getBox(view.boxes, boxKey);
  const status = getBoxStatus(box, view);
  if (status === 'sent') return 'sent';
  const recipients = [...view.recipients.values()];
  const isTextPending = listCurrentDeliveries(box, recipients).some(
    (delivery) => delivery.status === 'pending',
  );
  return status === 'confirmed' && isTextPending ? 'sending' : 'stored';
}
