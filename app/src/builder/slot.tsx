import { useEffect, type ReactNode } from 'react';
import { Animated } from 'react-native';
import { useShake } from '../ui/motion';
import { useCurrentDraft } from './draft-context';
import { SlotButton, type SlotButtonProps } from './slot-button';

type SlotProps = Pick<SlotButtonProps, 'index' | 'color' | 'size' | 'onPress'>;

/** Separate from `Slot`, so that a tap does not render the animated view. */
function SlotContent({
  onCleared,
  ...props
}: SlotProps & { readonly onCleared: () => void }): ReactNode {
  const draft = useCurrentDraft();
  const { index } = props;

  const wasCleared = draft.clearedIndexes.includes(index);
  useEffect(() => {
    if (wasCleared) onCleared();
  }, [wasCleared, onCleared]);

  return (
    <SlotButton
      {...props}
      snack={draft.chosenSlots[index] ?? null}
      replacedSnack={draft.replacedSlots?.[index]}
      isNext={index === draft.nextIndex}
    />
  );
}

/** One slot of the current draft. It shakes when its snack can no longer be picked. */
export function Slot(props: SlotProps): ReactNode {
  const { shakeStyle, startShake } = useShake();
  return (
    <Animated.View style={shakeStyle}>
      <SlotContent {...props} onCleared={startShake} />
    </Animated.View>
  );
}
