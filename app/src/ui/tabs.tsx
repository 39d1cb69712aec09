import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { useScreenSize } from './screen';
import { Text } from './text';
import { createStyleHook, RADIUS, SPACING, useTheme } from './theme';
import { Touchable } from './touchable';

/** The width that five French labels need at a text scale of 1. */
const MIN_WIDTH_FOR_LABELS = 356;

// iOS has no trait for a tab, so VoiceOver would not say that it can be activated.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function useHasRoomForLabels(): boolean {
  const { textScale } = useTheme();
  return useScreenSize().width / textScale >= MIN_WIDTH_FOR_LABELS;
}

export interface Tab<Key> {
  readonly key: Key;
  readonly label: string;
  readonly icon: Glyph;
  /** Marks the tab with a badge, and is read out after `label`. */
  readonly alert?: string;
}

interface TabsProps<Key> {
  readonly tabs: readonly Tab<Key>[];
  readonly selectedKey: Key;
  readonly onSelect: (key: Key) => void;
}

/** A segmented control. Where the labels do not fit, the screen's title names the selected tab. */
export function Tabs<Key extends string>({
  tabs,
  selectedKey,
  onSelect,
}: TabsProps<Key>): ReactNode {
  const styles = useStyles();
  const showsLabels = useHasRoomForLabels();

  function renderTab({ key, label, icon, alert }: Tab<Key>): ReactNode {
    const isSelected = key === selectedKey;
    const color = isSelected ? 'text' : 'quietText';
    return (
      <Touchable
        key={key}
        role={TAB_ROLE}
        label={alert === undefined ? label : `${label}, ${alert}`}
        aria-selected={isSelected}
        onPress={() => onSelect(key)}
        style={[styles.tab, isSelected && styles.selectedTab]}
      >
        <View>
          <Icon glyph={icon} color={color} strokeWidth={isSelected ? 2.4 : 1.8} />
          {alert !== undefined && <View style={styles.badge} />}
        </View>
        {showsLabels && (
          <Text variant="tab" color={color}>
            {label}
          </Text>
        )}
      </Touchable>
    );
  }

  return (
    <View role="tablist" style={styles.tabs}>
      {tabs.map(renderTab)}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  tabs: {
    flexDirection: 'row',
    padding: SPACING.xs,
    borderRadius: 16,
    backgroundColor: colors.shelf,
  },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.sm,
  },
  selectedTab: { backgroundColor: colors.card, boxShadow: `0 1px 2px ${colors.shadow}` },
  badge: {
    position: 'absolute',
    top: -3,
    right: -8,
    width: 10,
    height: 10,
    borderRadius: RADIUS.full,
    backgroundColor: colors.danger,
  },
}));
