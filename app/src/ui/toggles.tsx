import Check from 'lucide-react-native/icons/check';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { layoutStyles, Stack } from './layout';
import { Text } from './text';
import { createStyleHook, RADIUS, SPACING } from './theme';
import { Touchable, type TouchableProps } from './touchable';

interface ToggleProps {
  readonly label: string;
  readonly value: boolean;
  readonly onChange: (value: boolean) => void;
}

function Toggle({
  value,
  onChange,
  ...props
}: ToggleProps & Pick<TouchableProps, 'role' | 'style' | 'children'>): ReactNode {
  return <Touchable {...props} aria-checked={value} onPress={() => onChange(!value)} />;
}

/** Not React Native's `Switch`, because the whole row, `children` included, is one control. */
export function Switch({ children, ...props }: PropsWithChildren<ToggleProps>): ReactNode {
  const styles = useStyles();
  return (
    <Toggle role="switch" {...props} style={styles.row}>
      {children}
      <View style={[styles.track, props.value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Toggle>
  );
}

export function SwitchField({
  description,
  ...props
}: ToggleProps & { readonly description: string }): ReactNode {
  return (
    <View>
      <Switch {...props}>
        <Text variant="label" style={layoutStyles.fill}>
          {props.label}
        </Text>
      </Switch>
      <Text variant="caption" color="quietText">
        {description}
      </Text>
    </View>
  );
}

export function CheckMark({ isChecked }: { readonly isChecked: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <Stack isCentered style={[styles.box, isChecked && styles.boxChecked]}>
      {isChecked && <Icon glyph={Check} size={16} strokeWidth={3.5} color="onAction" />}
    </Stack>
  );
}

/** Shows `children`, or else `label`, beside the check mark. */
export function Checkbox({ children, ...props }: PropsWithChildren<ToggleProps>): ReactNode {
  const styles = useStyles();
  return (
    <Toggle role="checkbox" {...props} style={styles.row}>
      <CheckMark isChecked={props.value} />
      {children ?? <Text>{props.label}</Text>}
    </Toggle>
  );
}

/** A checkbox that is drawn as a round icon, filled when it is on. */
export function IconToggle({ icon, ...props }: ToggleProps & { readonly icon: Glyph }): ReactNode {
  const styles = useStyles();
  return (
    <Toggle
      role="checkbox"
      {...props}
      style={[layoutStyles.centered, props.value && styles.iconToggleOn]}
    >
      <Icon glyph={icon} color={props.value ? 'warning' : 'controlLine'} />
    </Toggle>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  track: { width: 52, padding: 3, borderRadius: RADIUS.full, backgroundColor: colors.controlLine },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.action },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.full, backgroundColor: colors.onAction },
  box: {
    width: 26,
    height: 26,
    borderRadius: 8,
    borderWidth: 2,
    borderColor: colors.controlLine,
    backgroundColor: colors.card,
  },
  iconToggleOn: {
    borderRadius: RADIUS.full,
    borderWidth: 2,
    borderColor: colors.warning,
    backgroundColor: colors.warningBackground,
  },
  boxChecked: { borderColor: colors.action, backgroundColor: colors.action },
}));
