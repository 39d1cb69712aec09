import * as v from 'valibot';
import { expect, test } from 'vitest';
import { LANGUAGES } from '../records/language';
import { SnackFields } from '../records/snack';
import { createSnackFields } from './food-lookup';
import { FOODS } from './foods';

function listDuplicates(values: readonly string[]): string[] {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

test('no two foods share a key', () => {
  expect(listDuplicates(FOODS.map((food) => food.key))).toEqual([]);
});

test.each(LANGUAGES)('no two foods share a name in %s', (language) => {
  expect(listDuplicates(FOODS.map((food) => food.names[language]))).toEqual([]);
});

test.each(LANGUAGES)('every food is a valid snack as it stands in %s', (language) => {
  const snacks = FOODS.map((food) => createSnackFields(food, language));
  expect(v.parse(v.array(SnackFields), snacks)).toEqual(snacks);
});
