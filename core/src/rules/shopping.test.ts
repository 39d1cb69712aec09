import { expect, test } from 'vitest';
import { buildMarkUnavailable } from '../../../test/builders/commands';
import { APPLE } from '../../../test/builders/records';
import { TestHousehold } from '../../../test/builders/test-household';
import type { Stock } from '../commands/snacks';
import type { Snack } from '../records/snack';
import { isOnShoppingList } from './shopping';

/** The snack runs out at time 20. */
function markStockAfterRunningOut(stock: Stock, timestamp: number): Snack {
  const household = new TestHousehold();
  household.runCommand(buildMarkUnavailable(APPLE), 20);
  household.runCommand({ type: 'markStock', snackId: APPLE.id, stock }, timestamp);
  return household.getSnack(APPLE);
}

test.each([
  ['full', true, false],
  ['low', true, true],
  ['out', false, true],
] as const)('a snack whose stock is %s is available: %s, and to buy: %s', (stock, ...expected) => {
  const snack = markStockAfterRunningOut(stock, 30);
  expect([snack.available, isOnShoppingList(snack)]).toEqual(expected);
});

test('an earlier stock change that arrives late changes nothing', () => {
  expect(markStockAfterRunningOut('low', 10)).toMatchObject({
    available: false,
    runningLow: false,
  });
});
