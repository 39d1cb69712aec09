import type { Child } from '@snackbox/core/records/child';
import { memo, type ReactNode } from 'react';
import { Animated, ScrollView, StyleSheet, View } from 'react-native';
import { Lunchbox } from '../pictures/lunchbox';
import type { AnimatedStyle } from '../ui/motion';
import { SPACING } from '../ui/theme';
import { BUILDER_PADDING, getBoxPaneWidth, type BuilderLayout } from './builder-layout';
import { EditorButtons } from './editor-buttons';
import { Slot } from './slot';

interface BoxPaneProps {
  readonly child: Child;
  readonly layout: BuilderLayout;
  readonly shakeStyle: AnimatedStyle;
  readonly onPressSlot: (slotIndex: number) => void;
  readonly onConfirm: () => void;
}

/** The box that is being filled, and its buttons. A tap does not render this component. */
export const BoxPane = memo(function BoxPane({
  child,
  layout,
  shakeStyle,
  onPressSlot,
  onConfirm,
}: BoxPaneProps): ReactNode {
  const areActionsBesideBox = layout.actionPosition === 'beside-box';
  const width = layout.isLandscape || areActionsBesideBox ? getBoxPaneWidth(layout) : '100%';

  function renderSlot(slotIndex: number, slotSize: number): ReactNode {
    return <Slot index={slotIndex} color={child.color} size={slotSize} onPress={onPressSlot} />;
  }

  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.pane}
      contentContainerStyle={styles.content}
    >
      <View style={[styles.boxAndActions, areActionsBesideBox && styles.horizontal, { width }]}>
        <Animated.View style={shakeStyle}>
          <Lunchbox color={child.color} width={layout.boxWidth} renderSlot={renderSlot} />
        </Animated.View>
        <View style={areActionsBesideBox ? styles.sideActions : styles.bottomActions}>
          <EditorButtons childId={child.id} layout={layout} onConfirm={onConfirm} />
        </View>
      </View>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  pane: { flexGrow: 0 },
  content: { alignItems: 'center', paddingHorizontal: BUILDER_PADDING, paddingBottom: SPACING.sm },
  horizontal: { flexDirection: 'row' },
  boxAndActions: { alignItems: 'center', gap: SPACING.sm, maxWidth: '100%' },
  // Reversed, so that Confirm stays at the bottom whether or not a second button is shown.
  sideActions: {
    flex: 1,
    flexDirection: 'column-reverse',
    alignSelf: 'flex-end',
    alignItems: 'center',
    gap: SPACING.md,
  },
  bottomActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.xl,
    rowGap: SPACING.sm,
    maxWidth: '100%',
  },
});
