import { useLingui } from '@lingui/react/macro';
import type { Box, ChosenSlots } from '@snackbox/core/records/box';
import type { Child } from '@snackbox/core/records/child';
import type { Swap } from '@snackbox/core/rules/swap';
import { findUsualSlots } from '@snackbox/core/rules/usual-box';
import Check from 'lucide-react-native/icons/check';
import Heart from 'lucide-react-native/icons/heart';
import { useMemo, type ReactNode } from 'react';
import { Animated } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { Lunchbox } from '../pictures/lunchbox';
import { useRecentBoxes } from '../state/use-household';
import { useShake } from '../ui/motion';
import { RoundButton } from '../ui/round-button';
import { useScreenSize } from '../ui/screen';
import { useTheme } from '../ui/theme';
import { getBuilderLayout } from './builder-layout';
import { EditorPanes } from './editor-panes';
import { Palette } from './palette';
import { Slot } from './slot';
import { useBoxTaps } from './use-box-taps';
import { useDraft } from './use-draft';

/** What the child asks to confirm. */
export interface Choice {
  readonly slots: ChosenSlots;
  /** The snacks that the child put in, as opposed to those that a swap keeps. */
  readonly pickedSnackIds: readonly string[];
  readonly swap: Swap | undefined;
}

interface BoxEditorProps {
  readonly child: Child;
  readonly box: Box;
  readonly swap: Swap | undefined;
  readonly onConfirm: (choice: Choice) => void;
}

export function BoxEditor({ child, box, swap, onConfirm }: BoxEditorProps): ReactNode {
  const { t } = useLingui();
  const { textScale } = useTheme();
  const { width, height } = useScreenSize();
  const layout = useMemo(
    () => getBuilderLayout({ width, height }, textScale),
    [width, height, textScale],
  );
  const { shakeStyle, startShake } = useShake();
  const draft = useDraft(box, child, swap);
  const { pickSnack, emptySlot } = useBoxTaps(child, draft, startShake);
  const recentBoxes = useRecentBoxes(child.id);
  const isEmpty = draft.chosenSlots.every((snack) => snack === null);
  const usualSlots = isEmpty && !swap ? findUsualSlots(recentBoxes) : undefined;

  const confirmDraft = useLatestCallback((): void => {
    const pickedSnackIds = draft.editableIndexes.flatMap(
      (index) => draft.chosenSlots[index]?.id ?? [],
    );
    onConfirm({ slots: draft.chosenSlots, pickedSnackIds, swap });
  });

  function renderSlot(slotIndex: number, slotSize: number): ReactNode {
    const isSwapSlot = swap !== undefined && draft.editableIndexes.includes(slotIndex);
    return (
      <Slot
        index={slotIndex}
        snack={draft.chosenSlots[slotIndex] ?? null}
        replacedSnack={isSwapSlot ? box.confirmation?.slots[slotIndex] : undefined}
        color={child.color}
        size={slotSize}
        isNext={slotIndex === draft.nextIndex}
        wasCleared={draft.clearedIndexes.includes(slotIndex)}
        onPress={emptySlot}
      />
    );
  }

  const buttonProps = { size: layout.actionSize, caption: layout.actionCaption };
  return (
    <EditorPanes
      layout={layout}
      box={
        <Animated.View style={shakeStyle}>
          <Lunchbox color={child.color} width={layout.boxWidth} renderSlot={renderSlot} />
        </Animated.View>
      }
      actions={
        <>
          <RoundButton
            {...buttonProps}
            label={t`Confirm`}
            icon={Check}
            isPrimary={!isEmpty}
            isDisabled={isEmpty}
            onPress={confirmDraft}
          />
          {usualSlots && (
            <RoundButton
              {...buttonProps}
              label={t`My usual`}
              // Two captions beside their buttons do not fit on one line.
              caption={layout.actionCaption === 'beside' ? 'none' : 'below'}
              icon={Heart}
              onPress={() => draft.setSlots(usualSlots)}
            />
          )}
        </>
      }
      palette={
        <Palette
          child={child}
          layout={layout.palette}
          fullCategories={draft.fullCategories}
          onPick={pickSnack}
        />
      }
    />
  );
}
