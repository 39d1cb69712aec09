import { EMPTY_SLOTS } from '@snackbox/core/records/box';
import { addCalendarDays } from '@snackbox/core/rules/box-date';
import { assert, expect } from 'vitest';
import { TODAY } from '../builders/records';
import { createRange } from '../support/range';
import { test } from '../support/vitest/fixture';

test('history pages hold whole days, latest first, until none is left', async ({ system }) => {
  const { parent, tablet } = await system.createFamily();
  const childIds = [...tablet.getState().view.children.keys()];
  const dates = createRange(20).map((index) => addCalendarDays(TODAY, -7 * (index + 1)));
  const boxKeys = dates.flatMap((date) => childIds.map((childId) => ({ childId, date })));
  await parent.sendCommands(
    boxKeys.map((key) => ({ type: 'editDraft', ...key, slots: EMPTY_SLOTS })),
  );

  const firstPage = await parent.callApi('listHistory', { query: { before: TODAY } });
  assert(firstPage.nextBefore);
  const lastPage = await parent.callApi('listHistory', { query: { before: firstPage.nextBefore } });

  const boxes = [...firstPage.boxes, ...lastPage.boxes];
  expect(boxes).toMatchObject(boxKeys.map(({ date }) => ({ date })));
  expect(lastPage.nextBefore).toBeNull();
});
