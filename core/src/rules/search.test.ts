import { expect, test } from 'vitest';
import { createNameMatcher } from './search';

test.each([
  ['', 'Apple'],
  ['  APP ', 'Apple'],
  ['platano', 'Plátano'],
  ['oeuf', 'Œuf dur'],
  ['weissbrot', 'Weißbrot'],
  ["d'orange", 'Jus d’orange'],
  ['minisaucisses', 'Mini-saucisses'],
  ['juice orange', 'Orange juice'],
  ['🍎', 'Apple 🍎'],
  ['تفاح', 'تُفَّاح'],
])('%j finds %j', (query, name) => {
  expect(createNameMatcher(query)(name)).toBe(true);
});

test.each(['apple juice', 'a.*e', '🍌'])('%j does not find "Apple"', (query) => {
  expect(createNameMatcher(query)('Apple')).toBe(false);
});
