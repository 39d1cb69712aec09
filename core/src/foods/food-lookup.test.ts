import { expect, test } from 'vitest';
import { searchFoods, suggestFoods } from './food-lookup';
import { FOODS } from './foods';

test.each([
  ['apple green', 'en', ['apple_green']],
  ['GRUNER APFEL', 'de', ['apple_green']],
  ['oeuf', 'fr', ['egg']],
  ['Apfel', 'en', []],
] as const)('a search for "%s" in %s finds %j', (query, language, expectedKeys) => {
  expect(searchFoods(query, language).map((food) => food.key)).toEqual(expectedKeys);
});

test('an empty search lists every food', () => {
  expect(searchFoods('', 'en')).toEqual(FOODS);
});

test.each([
  ['ba', []],
  ['bana', ['banana']],
  ['Bananas', ['banana']],
  ['Small banana', ['banana']],
  ['Apple', ['apple', 'compote', 'apple_slices']],
])('the typed name "%s" suggests %j', (name, expectedKeys) => {
  expect(suggestFoods(name, 'en').map((food) => food.key)).toEqual(expectedKeys);
});
