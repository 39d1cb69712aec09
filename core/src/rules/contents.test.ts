import { expect, test } from 'vitest';
import { APPLE, buildChosenSlots } from '../../../test/builders/records';
import { listPackingItems } from './contents';

test('a snack that a swap added under a new name is listed apart from its old name', () => {
  const slots = buildChosenSlots([APPLE, { ...APPLE, name: 'Pear' }]);
  expect(listPackingItems(slots).map(({ snack }) => snack.name)).toEqual(['Apple', 'Pear']);
});
