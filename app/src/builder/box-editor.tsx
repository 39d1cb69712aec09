import { useLingui } from '@lingui/react/macro';
import type { Box, ChosenSlots } from '@snackbox/core/records/box';
import type { Child } from '@snackbox/core/records/child';
import type { Snack } from '@snackbox/core/records/snack';
import { clearSlot, fillNextSlot, isBoxEmpty } from '@snackbox/core/rules/slots';
import Check from 'lucide-react-native/icons/check';
import { useMemo, type ReactNode } from 'react';
import { Animated } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { Lunchbox } from '../pictures/lunchbox';
import { useDevice } from '../state/use-services';
import { useShake } from '../ui/motion';
import { RoundButton } from '../ui/round-button';
import { useScreenSize } from '../ui/screen';
import { useTheme } from '../ui/theme';
import { getBuilderLayout } from './builder-layout';
import { EditorPanes } from './editor-panes';
import { Palette } from './palette';
import { Slot } from './slot';
import { useDraft } from './use-draft';
import { useSlotLabel } from './use-slot-label';

interface BoxEditorProps {
  readonly child: Child;
  readonly box: Box;
  readonly onConfirm: (slots: ChosenSlots) => void;
}

export function BoxEditor({ child, box, onConfirm }: BoxEditorProps): ReactNode {
  const { t } = useLingui();
  const { announceToScreenReader, playLightHaptic } = useDevice();
  const getSlotLabel = useSlotLabel();
  const { shakeStyle, startShake } = useShake();
  const { textScale } = useTheme();
  const { width, height } = useScreenSize();
  const layout = useMemo(
    () => getBuilderLayout({ width, height }, textScale),
    [width, height, textScale],
  );
  const draft = useDraft(box);
  const nextSlotIndex = draft.slots.indexOf(null);
  const canConfirm = !isBoxEmpty(draft.slots);

  // These callbacks are stable, so that the memoized palette and slots skip rendering.
  const pickSnack = useLatestCallback((snack: Snack): void => {
    const result = fillNextSlot(draft.slots, snack);
    if (!result.ok) {
      startShake();
      announceToScreenReader(
        result.code === 'box-full' ? t`Your box is full.` : t`You have enough of that one.`,
      );
      return;
    }
    draft.setSlots(result.value);
    playLightHaptic();
    announceToScreenReader(getSlotLabel(nextSlotIndex, snack));
  });

  const emptySlot = useLatestCallback((slotIndex: number): void => {
    if (draft.slots[slotIndex] === null) return;
    draft.setSlots(clearSlot(draft.slots, slotIndex));
    announceToScreenReader(getSlotLabel(slotIndex, null));
  });

  const confirmDraft = useLatestCallback((): void => onConfirm(draft.snacks));

  function renderSlot(slotIndex: number, slotSize: number): ReactNode {
    return (
      <Slot
        index={slotIndex}
        snack={draft.snacks[slotIndex] ?? null}
        color={child.color}
        size={slotSize}
        isNext={slotIndex === nextSlotIndex}
        wasCleared={draft.clearedSlotIndexes.includes(slotIndex)}
        onPress={emptySlot}
      />
    );
  }

  return (
    <EditorPanes
      layout={layout}
      box={
        <Animated.View style={shakeStyle}>
          <Lunchbox color={child.color} width={layout.boxWidth} renderSlot={renderSlot} />
        </Animated.View>
      }
      actions={
        <RoundButton
          label={t`Confirm`}
          icon={Check}
          size={layout.actionSize}
          caption={layout.actionCaption}
          isPrimary={canConfirm}
          isDisabled={!canConfirm}
          onPress={confirmDraft}
        />
      }
      palette={<Palette childId={child.id} layout={layout.palette} onPick={pickSnack} />}
    />
  );
}
