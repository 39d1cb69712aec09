import { useLingui } from '@lingui/react/macro';
import Hand from 'lucide-react-native/icons/hand';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import type { ReactNode } from 'react';
import { useRecords, useSchedule } from '../../../state/use-household';
import { ListIcon, ListRow } from '../../../ui/list-row';
import { PageBody, Section } from '../../../ui/page';
import { useParentLinks } from '../parent-links';
import { ChoosingTimeField, SchoolDaysField, SwitchHourField } from '../schedule-fields';
import { SyncBanners } from '../sync-banners';
import { AccountSection } from './account-section';
import { DeviceSection } from './device-section';
import { DisplaySection } from './display-section';
import { InviteCodeSection } from './invite-code-section';

export function SettingsTab(): ReactNode {
  const { t } = useLingui();
  const links = useParentLinks();
  const { choosingTime } = useSchedule();
  const householdName = useRecords('household')?.name ?? '';
  return (
    <PageBody>
      <SyncBanners />
      <DisplaySection />
      <Section title={t`School week`}>
        <ChoosingTimeField value={choosingTime ?? 'morning'} />
        {choosingTime === 'evening' && (
          <>
            <SwitchHourField />
            <SchoolDaysField />
          </>
        )}
      </Section>
      <DeviceSection />
      <Section title={t`Household: ${householdName}`}>
        <InviteCodeSection />
        <ListRow
          title={t`Members and devices`}
          picture={<ListIcon glyph={TabletSmartphone} />}
          onPress={() => links.openPage('Members', {})}
        />
      </Section>
      <Section title={t`About Snackbox`}>
        <ListRow
          title={t`Show the welcome again`}
          picture={<ListIcon glyph={Hand} />}
          onPress={() => links.openPage('Welcome', {})}
        />
        <ListRow
          title={t`Privacy and credits`}
          picture={<ListIcon glyph={ShieldCheck} />}
          onPress={() => links.openPage('About', {})}
        />
      </Section>
      <AccountSection />
    </PageBody>
  );
}
