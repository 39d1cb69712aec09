import { expect, test } from 'vitest';
import { findUnshippedSources, listEsbuildSources } from './bundle-sources';

test('lists the modules that esbuild names in comments', () => {
  const bundleCode = '// core/src/json.ts\nvar a = 1;\n\n// dev/mailbox.ts\nvar b = 2;\n';

  expect(listEsbuildSources(bundleCode)).toEqual(['core/src/json.ts', 'dev/mailbox.ts']);
});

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
