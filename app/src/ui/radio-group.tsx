import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Icon } from './icon';
import { Row, Stack } from './layout';
import { Text } from './text';
import { createStyleHook, RADIUS, SPACING } from './theme';
import { Touchable } from './touchable';

interface RadioOption<Value> {
  readonly value: Value;
  readonly label: string;
  readonly picture?: ReactNode;
  /** Red instead of green when selected, so that it does not read as "fine". */
  readonly isNegative?: boolean;
}

interface RadioGroupProps<Value> {
  readonly label: string;
  readonly hint?: string;
  readonly options: readonly RadioOption<Value>[];
  readonly value: Value | undefined;
  readonly onChange: (value: Value) => void;
  /** Shows each option as its picture alone, with a ring around the selected one. */
  readonly showsPicturesOnly?: boolean;
}

export function RadioGroup<Value extends string | number | null>({
  label,
  hint,
  options,
  value,
  onChange,
  showsPicturesOnly = false,
}: RadioGroupProps<Value>): ReactNode {
  const styles = useStyles();

  function renderOption(option: RadioOption<Value>): ReactNode {
    const isSelected = option.value === value;
    const selectedStyle = option.isNegative ? styles.selectedNegative : styles.selected;
    return (
      <Touchable
        key={option.label}
        role="radio"
        label={option.label}
        aria-checked={isSelected}
        onPress={() => onChange(option.value)}
        style={[showsPicturesOnly ? styles.ring : styles.chip, isSelected && selectedStyle]}
      >
        {option.picture}
        {!showsPicturesOnly && <Text>{option.label}</Text>}
        {isSelected && (
          <Stack isCentered style={[styles.tick, option.isNegative && styles.negativeTick]}>
            <Icon glyph={Check} size={12} strokeWidth={4} color="onAction" />
          </Stack>
        )}
      </Touchable>
    );
  }

  return (
    <Stack gap="sm">
      <Text variant="label">{label}</Text>
      <Row role="radiogroup" aria-label={label} gap={showsPicturesOnly ? 'xs' : 'sm'} wraps>
        {options.map(renderOption)}
      </Row>
      {hint !== undefined && (
        <Text variant="caption" color="quietText">
          {hint}
        </Text>
      )}
    </Stack>
  );
}

const useStyles = createStyleHook((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.lg,
    borderWidth: 2,
    borderColor: colors.buttonLine,
    backgroundColor: colors.card,
  },
  ring: { padding: 2, borderRadius: RADIUS.full, borderWidth: 2, borderColor: 'transparent' },
  selected: { borderColor: colors.action, backgroundColor: colors.successBackground },
  selectedNegative: { borderColor: colors.danger, backgroundColor: colors.dangerBackground },
  negativeTick: { backgroundColor: colors.danger },
  tick: {
    position: 'absolute',
    top: -5,
    right: -3,
    width: 18,
    height: 18,
    borderRadius: RADIUS.full,
    backgroundColor: colors.action,
  },
}));
