import type { Language } from '@snackbox/core/records/language';
import de from 'i18n-iso-countries/langs/de.json';
import en from 'i18n-iso-countries/langs/en.json';
import es from 'i18n-iso-countries/langs/es.json';
import fr from 'i18n-iso-countries/langs/fr.json';

interface CountryList {
  /** A country with several names lists its official one first. */
  readonly countries: Partial<Record<string, string | string[]>>;
}

// Bundled because Hermes has no `Intl.DisplayNames`.
const COUNTRY_LISTS: Record<Language, CountryList> = { de, en, es, fr };

export function getCountryName(region: string, language: Language): string {
  const names = COUNTRY_LISTS[language].countries[region];
  return (Array.isArray(names) ? names[0] : names) ?? region;
}
