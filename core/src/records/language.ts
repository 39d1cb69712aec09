import * as v from 'valibot';

export const LANGUAGES = ['de', 'en', 'es', 'fr'] as const;

export const Language = v.picklist(LANGUAGES);
export type Language = v.InferOutput<typeof Language>;

export const DEFAULT_LANGUAGE: Language = 'en';

/** Returns the first supported language among BCP 47 `languageTags`, such as `de-AT`. */
export function selectLanguage(languageTags: readonly string[]): Language {
  const languageCodes = languageTags.map((tag) => tag.toLowerCase().split('-')[0]);
  return languageCodes.find((code) => v.is(Language, code)) ?? DEFAULT_LANGUAGE;
}
