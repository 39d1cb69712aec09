import { expect, test } from 'vitest';
import { KIWI, PEANUTS } from '../../../test/builders/records';
import { isTypicalAllergen } from './allergen-hints';

test.each([
  ['sandwich_peanut', true],
  ['cheese', false],
  ['food_of_a_later_release', false],
])('%s often contains peanuts: %s', (iconKey, expected) => {
  expect(isTypicalAllergen({ kind: 'icon', iconKey }, PEANUTS)).toBe(expected);
});

test('a photo has no hint', () => {
  expect(isTypicalAllergen({ kind: 'photo', hash: 'a'.repeat(64) }, PEANUTS)).toBe(false);
});

test('a custom allergen has no hint', () => {
  expect(isTypicalAllergen({ kind: 'icon', iconKey: 'kiwi' }, KIWI)).toBe(false);
});
