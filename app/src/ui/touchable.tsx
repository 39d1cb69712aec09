import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TOUCH_TARGET } from './theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** The translated accessible name. */
  readonly label: string;
  readonly style?: StyleProp<ViewStyle>;
  readonly children?: ReactNode;
}

/** The base of every control: named, large enough for a thumb, and visibly pressed. */
export function Touchable({ label, style, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...props}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  // Without `userSelect`, a slow press selects the label in a browser and cancels the tap.
  target: { minWidth: TOUCH_TARGET.adult, minHeight: TOUCH_TARGET.adult, userSelect: 'none' },
  pressed: { opacity: 0.7 },
});
