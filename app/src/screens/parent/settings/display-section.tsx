import { useLingui } from '@lingui/react/macro';
import { LANGUAGES, type Language } from '@snackbox/core/records/language';
import type { ReactNode } from 'react';
import { useRecords, useSubmitCommand } from '../../../state/use-household';
import { useSetting, useUpdateSettings } from '../../../state/use-services';
import { Section } from '../../../ui/page';
import { RadioGroup } from '../../../ui/radio-group';

/** Each language in its own words, so that it can be found from any other. */
const LANGUAGE_NAMES: Record<Language, string> = {
  de: 'Deutsch',
  en: 'English',
  es: 'Español',
  fr: 'Français',
};

export function DisplaySection(): ReactNode {
  const { t } = useLingui();
  const updateSettings = useUpdateSettings();
  const submitCommand = useSubmitCommand();
  const deviceLanguage = useSetting('language');
  const textLanguage = LANGUAGE_NAMES[useRecords('household')?.language ?? deviceLanguage];

  function setLanguage(language: Language): void {
    updateSettings({ language });
    void submitCommand({ type: 'editHousehold', fields: { language } });
  }

  return (
    <Section title={t`Language and appearance`}>
      <RadioGroup
        label={t`Language`}
        hint={t`Sets the language of this device and of your household's texts. Texts are now in: ${textLanguage}.`}
        options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
        value={deviceLanguage}
        onChange={setLanguage}
      />
      <RadioGroup
        label={t`Appearance`}
        options={[
          { value: 'system', label: t`System` },
          { value: 'light', label: t`Light` },
          { value: 'dark', label: t`Dark` },
        ]}
        value={useSetting('appearance')}
        onChange={(appearance) => updateSettings({ appearance })}
      />
    </Section>
  );
}
