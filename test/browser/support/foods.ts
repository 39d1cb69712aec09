import { FOODS, type Food, type FoodKey } from '@snackbox/core/foods/foods';
import type { Language } from '@snackbox/core/records/language';
import { CATEGORIES } from '@snackbox/core/records/snack';

/** Twelve foods of a typical household. */
export const STOCKED_FOODS: FoodKey[] = [
  'apple',
  'banana',
  'blueberries',
  'strawberries',
  'carrot',
  'sandwich_cheese',
  'cheese',
  'yoghurt',
  'crackers',
  'pretzel',
  'cookie',
  'water',
];

/** Sorts by category and then by `compareFoods`, or else as the food grid does. */
export function sortFoodKeys(
  foodKeys: readonly FoodKey[],
  compareFoods: (first: Food, second: Food) => number = () => 0,
): FoodKey[] {
  const foods = FOODS.filter(({ key }) => foodKeys.includes(key)).sort(compareFoods);
  return CATEGORIES.flatMap((category) =>
    foods.filter((food) => food.category === category).map(({ key }) => key),
  );
}

export function getFoodName(foodKey: FoodKey, language: Language): string {
  return FOODS.find(({ key }) => key === foodKey)?.names[language] ?? foodKey;
}
