import fc from 'fast-check';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { PROPERTY_OPTIONS } from '../../../test/builders/arbitraries';
import { createNameSchema, normalizeLine } from './name';

test.each([
  ['extra spaces', '  Anna \u00A0 Lena ', 'Anna Lena'],
  ['line breaks', 'a\r\nb\u2028c\u0085d', 'a b c d'],
  ['a combining mark', 'Zoe\u0308', 'Zo\u00EB'],
  ['NUL', 'Mi\0a', 'Mia'],
  ['lone surrogates', '\uDE00Mia\uD83D', 'Mia'],
  ['a direction override', '\u202EMia', 'Mia'],
])('a name with %s is normalized', (_, input, expected) => {
  expect(normalizeLine(input)).toBe(expected);
});

test.each(['👨\u200D👩\u200D👧', '❤\uFE0F', 'נועה', 'علی\u200Cرضا', 'O’Neil', '美咲'])(
  '%s is kept as typed',
  (name) => {
    expect(v.parse(createNameSchema(30), name)).toBe(name);
  },
);

test.each(['', ' \n', '\u200D', '\u0301', '\u3164', '\0'])('%j is an empty name', (input) => {
  expect(() => v.parse(createNameSchema(30), input)).toThrow('name-empty');
});

test('the length limit counts code points after normalization', () => {
  expect(v.parse(createNameSchema(3), ' 🍎🍎e\u0301 ')).toBe('🍎🍎é');
  expect(() => v.parse(createNameSchema(3), '🍎🍎🍎🍎')).toThrow('name-too-long');
});

test('normalizing twice equals normalizing once', () => {
  const unit = fc.oneof(
    fc.constantFrom(' ', '\n', '\0', 'e', '\u0301', '\u200B', '\u200D', '\uD83D', '\uDE00'),
    fc.string({ unit: 'binary', maxLength: 1 }),
  );
  const property = fc.property(fc.string({ unit }).map(normalizeLine), (name) => {
    expect(normalizeLine(name)).toBe(name);
  });
  fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 1000 });
});
