import { expect, test } from 'vitest';
import { selectLanguage } from './language';

test('the first supported language of the device is selected', () => {
  expect(selectLanguage(['it-IT', 'DE-at', 'fr'])).toBe('de');
});

test('English is the fallback', () => {
  expect(selectLanguage(['ja'])).toBe('en');
});
