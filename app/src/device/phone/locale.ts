import { getLocales } from 'expo-localization';
import type { Device } from '../device';

export function getPhoneLocale(): Pick<Device, 'languageTags' | 'region'> {
  const locales = getLocales();
  return {
    languageTags: locales.map((locale) => locale.languageTag),
    region: locales.map((locale) => locale.regionCode).find((region) => region !== null),
  };
}
