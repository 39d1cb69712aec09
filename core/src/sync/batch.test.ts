import { expect, test } from 'vitest';
import { buildConfirmBox, buildQueue } from '../../../test/builders/commands';
import { buildRecords, buildSnack } from '../../../test/builders/records';
import { takeBatch } from './batch';

test('a batch of large commands ends just below 256 KB of UTF-8', () => {
  const snacks = buildRecords(9, (index) => buildSnack(index, { name: '🍎'.repeat(40) }));
  const batch = takeBatch(buildQueue(Array(200).fill(buildConfirmBox(snacks))));
  const byteCount = new TextEncoder().encode(JSON.stringify(batch)).length;
  expect(byteCount).toBeGreaterThan(250 * 1024);
  expect(byteCount).toBeLessThan(256 * 1024);
});
