import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useAccount } from '../../../state/use-services';
import { Button } from '../../../ui/button';
import { PageBody, PageHeader, Section } from '../../../ui/page';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import type { PageProps } from '../parent-links';

export function AboutScreen({ onClose }: PageProps<'About'>): ReactNode {
  const { t } = useLingui();
  const { serverUrl } = useAccount().session;
  return (
    <Screen>
      <PageHeader title={t`Privacy and credits`} onBack={onClose} />
      <PageBody>
        <Section title={t`What is stored`}>
          <Text>{t`Your email address, your devices' names, and what you enter: children, snacks, photos, boxes and recipients' numbers. It is kept on your devices and on the server ${serverUrl}.`}</Text>
          <Text>{t`It stays until the last member leaves or deletes their account. Whoever runs the server may keep past boxes for a shorter time.`}</Text>
        </Section>
        <Section title={t`Who receives it`}>
          <Text>{t`Your household's members see all of it. The SMS service gets each text and its number, and the email service gets each email. There are no adverts and no tracking.`}</Text>
        </Section>
        <Section title={t`Credits`}>
          <Text>{t`Animals and many foods: Noto Emoji by Google (Apache License 2.0).`}</Text>
          <Text>{t`Symbols: Lucide (ISC License).`}</Text>
          <Text>{t`Typeface: Lexend (SIL Open Font License 1.1).`}</Text>
        </Section>
        <Button label={t`Close`} onPress={onClose} />
      </PageBody>
    </Screen>
  );
}
