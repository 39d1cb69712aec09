import { expect, test } from 'vitest';
import { APPLE, buildSnack, CHEESE, WATER } from '../../../test/builders/records';
import { sortSnacks } from './snack-order';

test('favorites come first, then categories, then names', () => {
  const pear = buildSnack(20, { name: 'Pear' });
  expect(sortSnacks([CHEESE, pear, APPLE, WATER], 'en', new Set([WATER.id]))).toEqual([
    WATER,
    APPLE,
    pear,
    CHEESE,
  ]);
});

test.each([
  ['de', ['Ananas', 'Äpfel', 'birne', 'Zwetschge']],
  ['es', ['Nuez', 'Ñame', 'Oliva']],
  ['fr', ['Éclair', 'Fraise', 'Œuf', 'Olive']],
  ['en', ['Bar 2', 'Bar 10']],
] as const)('names sort in the order of %s', (language, names) => {
  const snacks = names.map((name, index) => buildSnack(index, { name })).reverse();
  expect(sortSnacks(snacks, language).map((snack) => snack.name)).toEqual(names);
});
