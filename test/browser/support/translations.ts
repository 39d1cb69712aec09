import { readFileSync } from 'node:fs';
import path from 'node:path';
import { formatter } from '@lingui/format-po';
import { LANGUAGES, type Language } from '@snackbox/core/records/language';

const CATALOG_DIRECTORY = path.join(import.meta.dirname, '../../../app/src/locales/catalogs');

async function readTranslations(language: Language): Promise<Map<string | undefined, string>> {
  const filename = path.join(CATALOG_DIRECTORY, `${language}.po`);
  const context = { locale: language, sourceLocale: 'en', filename };
  const catalog = await formatter().parse(readFileSync(filename, 'utf8'), context);
  return new Map(Object.values(catalog).map(({ message, translation }) => [message, translation]));
}

const TRANSLATIONS = new Map<Language, Map<string | undefined, string>>();
for (const language of LANGUAGES) TRANSLATIONS.set(language, await readTranslations(language));

/** Returns the app's translation of `englishText`, or `englishText` itself if it is no message. */
export function translateText(englishText: string, language: Language): string {
  return TRANSLATIONS.get(language)?.get(englishText) || englishText;
}
