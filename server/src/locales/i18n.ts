import { setupI18n, type I18n } from '@lingui/core';
import type { Language } from '@snackbox/core/records/language';
import { messages as de } from './catalogs/de';
import { messages as en } from './catalogs/en';
import { messages as es } from './catalogs/es';
import { messages as fr } from './catalogs/fr';

// One instance per language, because concurrent requests cannot share an active locale.
const INSTANCES: Record<Language, I18n> = {
  de: setupI18n({ locale: 'de', messages: { de } }),
  en: setupI18n({ locale: 'en', messages: { en } }),
  es: setupI18n({ locale: 'es', messages: { es } }),
  fr: setupI18n({ locale: 'fr', messages: { fr } }),
};

/** Assign the result to a variable named `i18n`: Lingui extracts only calls to `i18n._`. */
export function getI18n(language: Language): I18n {
  return INSTANCES[language];
}

/** Lingui decodes escape sequences after interpolating, which would alter text that users typed. */
export function escapeUserText(text: string): string {
  return text.replaceAll('\\', '\\u005C');
}
