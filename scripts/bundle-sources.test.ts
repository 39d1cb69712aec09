import { expect, test } from 'vitest';
import { findUnshippedSources } from './bundle-sources';

test('finds modules from dev/ and test/', () => {
  const sources = ['core/src/json.ts', 'dev/mailbox.ts', 'test/clock.ts'];

  expect(findUnshippedSources(sources)).toEqual(['dev/mailbox.ts', 'test/clock.ts']);
});

test("ignores a dependency's own dev directory", () => {
  expect(findUnshippedSources(['core/src/json.ts', 'node_modules/a/dev/b.js'])).toEqual([]);
});

test('throws if the paths are not relative to the repository', () => {
  expect(() => findUnshippedSources(['../core/src/json.ts'])).toThrow('core/src/');
});
