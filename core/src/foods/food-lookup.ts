import { ALL_CHILDREN } from '../records/child-selection';
import type { Language } from '../records/language';
import type { SnackFields } from '../records/snack';
import { createNameMatcher, getSearchKey } from '../rules/search';
import { FOODS, type Food } from './foods';

const MIN_SUGGESTION_QUERY_LENGTH = 3;
const MAX_SUGGESTIONS = 3;

export function searchFoods(query: string, language: Language): Food[] {
  const matchesQuery = createNameMatcher(query);
  return FOODS.filter((food) => matchesQuery(food.names[language]));
}

/** Returns the foods that a typed snack name may mean, closest first. */
export function suggestFoods(name: string, language: Language): Food[] {
  const nameKey = getSearchKey(name);
  if (nameKey.length < MIN_SUGGESTION_QUERY_LENGTH) return [];
  const wordKeys = name.split(/\s+/).map(getSearchKey);

  return FOODS.map((food) => ({ food, foodKey: getSearchKey(food.names[language]) }))
    .filter(
      ({ foodKey }) =>
        foodKey.startsWith(nameKey) || nameKey.startsWith(foodKey) || wordKeys.includes(foodKey),
    )
    .map(({ food, foodKey }) => ({ food, distance: Math.abs(foodKey.length - nameKey.length) }))
    .sort((first, second) => first.distance - second.distance)
    .slice(0, MAX_SUGGESTIONS)
    .map(({ food }) => food);
}

export function createSnackFields(food: Food, language: Language): SnackFields {
  return {
    name: food.names[language],
    picture: { kind: 'icon', iconKey: food.key },
    category: food.category,
    available: true,
    offeredTo: ALL_CHILDREN,
    note: '',
  };
}
