import { FOODS, type FoodKey } from '@snackbox/core/foods/foods';
import type { Language } from '@snackbox/core/records/language';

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

export function getFoodName(foodKey: FoodKey, language: Language): string {
  return FOODS.find(({ key }) => key === foodKey)?.names[language] ?? foodKey;
}
