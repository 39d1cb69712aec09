import { useLingui } from '@lingui/react/macro';
import { useIsFocused } from '@react-navigation/native';
import Apple from 'lucide-react-native/icons/apple';
import Calendar from 'lucide-react-native/icons/calendar';
import Lock from 'lucide-react-native/icons/lock';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import { useState, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasEnabledRecipient } from '../../state/use-household';
import { Button } from '../../ui/button';
import { layoutStyles, Row, Stack } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Tabs, useHasRoomForLabels, type Tab } from '../../ui/tabs';
import { TapGuard } from '../../ui/tap-guard';
import { Heading } from '../../ui/text';
import { SPACING, useTheme } from '../../ui/theme';
import { ChildrenTab } from './children/children-tab';
import { useParentLinks, type ParentTabKey } from './parent-links';
import { RecipientsTab } from './recipients/recipients-tab';
import { SettingsTab } from './settings/settings-tab';
import { SnacksTab } from './snacks/snacks-tab';
import { TodayTab } from './today/today-tab';

const TAB_COMPONENTS: Record<ParentTabKey, ComponentType> = {
  today: TodayTab,
  snacks: SnacksTab,
  children: ChildrenTab,
  recipients: RecipientsTab,
  settings: SettingsTab,
};

/** Guards the screen when it is in front again. A leaf, so that focus changes render no tab. */
function RefocusTapGuard(): ReactNode {
  const isFocused = useIsFocused();
  const [wasCovered, setWasCovered] = useState(false);
  if (!isFocused && !wasCovered) setWasCovered(true);
  return isFocused && wasCovered && <TapGuard />;
}

function useTabs(): Tab<ParentTabKey>[] {
  const { t } = useLingui();
  const hasEnabledRecipient = useHasEnabledRecipient();
  const alert = hasEnabledRecipient ? undefined : t`nobody gets texts`;
  return [
    { key: 'today', label: t`Today`, icon: Calendar },
    { key: 'snacks', label: t`Snacks`, icon: Apple },
    { key: 'children', label: t`Children`, icon: Users },
    { key: 'recipients', label: t`Recipients`, icon: MessageSquare, alert },
    { key: 'settings', label: t`Settings`, icon: Settings },
  ];
}

interface ParentAreaScreenProps {
  readonly tabKey: ParentTabKey;
  readonly onSelectTab: (tabKey: ParentTabKey) => void;
}

export function ParentAreaScreen({ tabKey, onSelectTab }: ParentAreaScreenProps): ReactNode {
  const { t } = useLingui();
  const { isNarrow } = useTheme();
  const { leaveParentArea } = useParentLinks();
  const hasRoomForLabels = useHasRoomForLabels();
  const tabs = useTabs();
  const title = tabs.find(({ key }) => key === tabKey)?.label;
  const TabComponent = TAB_COMPONENTS[tabKey];

  return (
    <Screen>
      <Stack style={[layoutStyles.page, styles.header]}>
        <Row>
          <Heading variant={isNarrow ? 'label' : 'title'} style={[layoutStyles.fill, styles.title]}>
            {title}
          </Heading>
          <Button
            label={t`Lock`}
            icon={Lock}
            isLabelHidden={!hasRoomForLabels}
            onPress={leaveParentArea}
          />
        </Row>
        <Tabs tabs={tabs} selectedKey={tabKey} onSelect={onSelectTab} />
      </Stack>
      <View role="tabpanel" aria-label={title} style={layoutStyles.fill}>
        <TabComponent />
      </View>
      <RefocusTapGuard />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.xs },
  title: { paddingLeft: SPACING.xs },
});
