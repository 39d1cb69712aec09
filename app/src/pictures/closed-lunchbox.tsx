import type { Child } from '@snackbox/core/records/child';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { layoutStyles } from '../ui/layout';
import { useTheme } from '../ui/theme';
import { Avatar } from './avatar';
import { useChildShades } from './child-colors';
import { LunchboxFrame } from './lunchbox';

interface ClosedLunchboxProps {
  readonly child: Pick<Child, 'avatar' | 'color'>;
  readonly width: number;
}

/** A packed box: its lid is on and latched, with the child's animal on it. */
export function ClosedLunchbox({ child, width }: ClosedLunchboxProps): ReactNode {
  const { colors } = useTheme();
  const { emptySlot } = useChildShades(child.color);
  const lidStyle: ViewStyle = {
    flex: 1,
    margin: width * 0.06,
    borderRadius: width * 0.06,
    borderWidth: width * 0.015,
    borderColor: emptySlot,
  };
  const latchStyle: ViewStyle = {
    position: 'absolute',
    top: '38%',
    width: '11%',
    height: '24%',
    borderRadius: width * 0.03,
    backgroundColor: colors.controlLine,
  };
  return (
    <LunchboxFrame color={child.color} width={width}>
      <View style={[layoutStyles.centered, lidStyle]}>
        <Avatar child={child} size={width * 0.52} />
      </View>
      <View style={[latchStyle, { left: '-2%' }]} />
      <View style={[latchStyle, { right: '-2%' }]} />
    </LunchboxFrame>
  );
}
