// expo-localization. By default the phone is set to English in Germany.
import { beforeEach, jest } from '@jest/globals';
import type { Locale } from 'expo-localization';

const getLocales = jest.fn<() => Pick<Locale, 'languageTag' | 'regionCode'>[]>();

export const localizationModule = { getLocales };

beforeEach(() => {
  getLocales.mockReturnValue([{ languageTag: 'en-DE', regionCode: 'DE' }]);
});
