import { beforeAll, expect, test } from '@jest/globals';
import { LANGUAGES } from '@snackbox/core/records/language';

beforeAll(async () => {
  // Hermes has neither of these.
  Reflect.deleteProperty(Intl, 'PluralRules');
  Reflect.deleteProperty(Intl, 'Locale');
  await import('@snackbox/app/src/device/phone/plural-rules');
});

test.each([...LANGUAGES])('the polyfill has the rules of "%s"', (language) => {
  const pluralRules = new Intl.PluralRules(language);

  expect(pluralRules.resolvedOptions().locale).toBe(language);
  expect([pluralRules.select(1), pluralRules.select(2)]).toEqual(['one', 'other']);
});
