import type { ReactNode } from 'react';
import type { ColorName } from './colors';
import { Icon, type Glyph } from './icon';
import { Text } from './text';
import { createStyleHook, RADIUS, SPACING } from './theme';
import { Touchable } from './touchable';
import { useSingleAction, type Action } from './use-single-action';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'plain';

const FOREGROUND_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onAction',
  secondary: 'text',
  danger: 'danger',
  plain: 'action',
};

interface ButtonProps {
  readonly label: string;
  /** Tells apart buttons that show the same `label`. It must contain `label`. */
  readonly spokenLabel?: string;
  /** A short value after the label, such as a count. */
  readonly badge?: string;
  readonly icon?: Glyph;
  readonly variant?: ButtonVariant;
  readonly isLabelHidden?: boolean;
  readonly isDisabled?: boolean;
  readonly isBusy?: boolean;
  /** If this returns a promise, the button ignores taps until it settles. */
  readonly onPress: Action;
}

export function Button({
  label,
  spokenLabel = label,
  badge,
  icon,
  variant = 'secondary',
  isLabelHidden = false,
  isDisabled = false,
  isBusy = false,
  onPress,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { runAction, isRunning } = useSingleAction(onPress);
  const isWorking = isBusy || isRunning;
  const isInactive = isDisabled || isWorking;
  const color = isInactive ? 'quietText' : FOREGROUND_COLORS[variant];

  return (
    <Touchable
      label={badge === undefined ? spokenLabel : `${spokenLabel}, ${badge}`}
      disabled={isDisabled}
      aria-busy={isWorking}
      onPress={runAction}
      style={[
        styles.button,
        styles[variant],
        isInactive && styles.inactive,
        isLabelHidden && styles.iconOnly,
      ]}
    >
      {icon && <Icon glyph={icon} color={color} />}
      {!isLabelHidden && (
        <Text variant="label" color={color} isCentered>
          {badge === undefined ? label : `${label} (${badge})`}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: 48,
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  primary: { backgroundColor: colors.action },
  secondary: { backgroundColor: colors.card, borderColor: colors.buttonLine },
  danger: { backgroundColor: colors.dangerBackground },
  plain: {},
  inactive: { backgroundColor: colors.shelf },
  iconOnly: { width: 48, paddingHorizontal: 0 },
}));
