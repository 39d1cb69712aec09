import * as v from 'valibot';
import { expect, test } from 'vitest';
import { decodeEntry, encodeEntry } from './saved-format';

test('an entry carries its format version', () => {
  expect(encodeEntry('Mia')).toBe('{"formatVersion":1,"data":"Mia"}');
});

test.each([
  '',
  'null',
  '{"formatVersion":1,"da',
  '{"formatVersion":2,"data":"Mia"}',
  '{"formatVersion":1,"data":7}',
])('%j is unreadable', (text) => {
  expect(decodeEntry(v.string(), text)).toBeUndefined();
});
