import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { layoutStyles } from './layout';
import { Text } from './text';
import { createStyleHook, RADIUS, SPACING, TOUCH_TARGET } from './theme';
import { Touchable } from './touchable';

const LARGE_CAPTION_MIN_SIZE = 88;

interface RoundButtonProps {
  readonly label: string;
  readonly icon: Glyph;
  readonly size?: number;
  readonly caption?: 'none' | 'below' | 'beside';
  readonly isPrimary?: boolean;
  readonly isDisabled?: boolean;
  readonly onPress: () => void;
}

/** A picture button that works without reading its caption. */
export const RoundButton = memo(function RoundButton({
  label,
  icon,
  size = TOUCH_TARGET.child,
  caption = 'none',
  isPrimary = false,
  isDisabled = false,
  onPress,
}: RoundButtonProps): ReactNode {
  const styles = useStyles();
  const secondaryColor = isDisabled ? 'controlLine' : 'text';
  return (
    <Touchable
      label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, caption === 'beside' && styles.horizontal]}
    >
      <View
        style={[
          layoutStyles.centered,
          styles.circle,
          isDisabled && styles.disabled,
          isPrimary && styles.primary,
          { width: size, height: size },
        ]}
      >
        <Icon
          glyph={icon}
          size={size * 0.48}
          strokeWidth={isPrimary ? 3 : 2.2}
          color={isPrimary ? 'onAction' : secondaryColor}
        />
      </View>
      {caption !== 'none' && (
        <Text variant={size >= LARGE_CAPTION_MIN_SIZE ? 'subtitle' : 'label'} isCentered>
          {label}
        </Text>
      )}
    </Touchable>
  );
});

const useStyles = createStyleHook((colors) => ({
  button: { alignItems: 'center', gap: SPACING.xs, maxWidth: '100%', borderRadius: RADIUS.lg },
  horizontal: { flexDirection: 'row', gap: SPACING.sm },
  circle: {
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  disabled: { borderColor: colors.shelf, backgroundColor: colors.shelf },
  primary: { borderColor: colors.action, backgroundColor: colors.action },
}));
