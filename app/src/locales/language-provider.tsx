import { setupI18n, type Messages } from '@lingui/core';
import { I18nProvider } from '@lingui/react';
import type { Language } from '@snackbox/core/records/language';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { messages as de } from './catalogs/de';
import { messages as en } from './catalogs/en';
import { messages as es } from './catalogs/es';
import { messages as fr } from './catalogs/fr';

/** Functions, so that only the catalog in use is evaluated. */
const CATALOGS: Record<Language, () => Messages> = {
  de: () => de,
  en: () => en,
  es: () => es,
  fr: () => fr,
};

interface LanguageProviderProps {
  readonly language: Language;
  readonly children: ReactNode;
}

export function LanguageProvider({ language, children }: LanguageProviderProps): ReactNode {
  const [i18n] = useState(() =>
    setupI18n({ locale: language, messages: { [language]: CATALOGS[language]() } }),
  );
  // A layout effect, so that no frame shows the previous language.
  useLayoutEffect(() => {
    if (i18n.locale === language) return;
    i18n.loadAndActivate({ locale: language, messages: CATALOGS[language]() });
  }, [i18n, language]);
  return <I18nProvider i18n={i18n}>{children}</I18nProvider>;
}
