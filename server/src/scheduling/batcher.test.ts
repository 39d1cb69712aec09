import { expect, test, vi } from 'vitest';
import { createBatcher } from './batcher';

function doubleNumbers(numbers: number[]): Promise<number[]> {
  return Promise.resolve(numbers.map((number) => 2 * number));
}

test('each call gets the output at its own index', async () => {
  const doubleNumber = createBatcher(doubleNumbers);

  expect(await Promise.all([1, 2, 3].map(doubleNumber))).toEqual([2, 4, 6]);
});

test('concurrent calls share one batch', async () => {
  const runBatch = vi.fn(doubleNumbers);

  await Promise.all([1, 2, 3].map(createBatcher(runBatch)));

  expect(runBatch.mock.calls).toEqual([[[1, 2, 3]]]);
});

test('a failed batch does not affect the next', async () => {
  const runBatch = vi.fn(doubleNumbers).mockRejectedValueOnce(new Error('Batch failed'));
  const doubleNumber = createBatcher(runBatch);
  await expect(doubleNumber(1)).rejects.toThrow('Batch failed');

  expect(await doubleNumber(2)).toBe(4);
});
