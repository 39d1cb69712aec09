import { expect, test } from 'vitest';
import { buildConfirmBox, buildEditDraft, buildQueue } from '../../../test/builders/commands';
import { APPLE, DAD, LEO, MIA_BOX_KEY, MUM } from '../../../test/builders/records';
import { buildSyncState } from '../../../test/builders/sync-state';
import { TestHousehold } from '../../../test/builders/test-household';
import { getSendProgress, hasQueuedConfirmation } from './send-progress';

test.each([
  ['connecting', 'sending'],
  ['online', 'sending'],
  ['offline', 'waiting-for-network'],
  ['update-needed', 'waiting-for-network'],
] as const)('a queued confirmation on a device that is %s is %s', (connection, expected) => {
  const state = buildSyncState({ connection, queue: buildQueue([buildConfirmBox([APPLE])]) });
  expect(getSendProgress(state, MIA_BOX_KEY)).toBe(expected);
});

test('a queued confirmation whose response is overdue is waiting-for-network', () => {
  const queue = buildQueue([buildConfirmBox([APPLE])]);
  const state = buildSyncState({ connection: 'online', queue });
  expect(getSendProgress(state, MIA_BOX_KEY, { isResponseOverdue: true })).toBe(
    'waiting-for-network',
  );
});

test.each([
  ['a draft edit', buildEditDraft([APPLE])],
  ["a sibling's box", buildConfirmBox([APPLE], { ...MIA_BOX_KEY, childId: LEO.id })],
  ["another day's box", buildConfirmBox([APPLE], { ...MIA_BOX_KEY, date: '2027-01-08' })],
])("%s in the queue is not this box's confirmation", (_, command) => {
  expect(hasQueuedConfirmation(buildQueue([command]), MIA_BOX_KEY)).toBe(false);
});

test.each([
  ['accepted', 'pending', 'sending'],
  ['accepted', 'accepted', 'sent'],
  ['accepted', 'cancelled', 'stored'],
  ['failed', 'pending', 'stored'],
] as const)('a box whose texts are %s and %s is %s', (mumStatus, dadStatus, expected) => {
  const household = new TestHousehold();
  household.confirmBox([APPLE]);
  household.completeText(MUM, mumStatus);
  household.completeText(DAD, dadStatus);
  expect(getSendProgress(buildSyncState({ view: household.state }), MIA_BOX_KEY)).toBe(expected);
});

test('a box without recipients is stored', () => {
  const household = new TestHousehold({ recipients: [] });
  household.confirmBox([APPLE]);
  expect(getSendProgress(buildSyncState({ view: household.state }), MIA_BOX_KEY)).toBe('stored');
});
