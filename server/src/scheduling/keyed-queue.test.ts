import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { createKeyedQueue } from './keyed-queue';

/** Runs one task per key, and returns the order in which they started and ended. */
async function traceTasks(keys: readonly string[]): Promise<string[]> {
  const runInOrder = createKeyedQueue();
  const events: string[] = [];

  async function runTask(index: number): Promise<void> {
    events.push(`start ${index}`);
    await yieldToEventLoop();
    events.push(`end ${index}`);
  }

  await Promise.all(keys.map((key, index) => runInOrder(key, () => runTask(index))));
  return events;
}

test('tasks with the same key run one after another', async () => {
  expect(await traceTasks(['a', 'a', 'a'])).toEqual([
    'start 0',
    'end 0',
    'start 1',
    'end 1',
    'start 2',
    'end 2',
  ]);
});

test('tasks with different keys run concurrently', async () => {
  expect(await traceTasks(['a', 'b'])).toEqual(['start 0', 'start 1', 'end 0', 'end 1']);
});

test('a failed task does not block the next', async () => {
  const runInOrder = createKeyedQueue();

  const results = await Promise.allSettled([
    runInOrder('a', () => Promise.reject(new Error('Task failed'))),
    runInOrder('a', () => Promise.resolve('result')),
  ]);

  expect(results).toMatchObject([{ status: 'rejected' }, { value: 'result' }]);
});
