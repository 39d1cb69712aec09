import type { Child, ChildColor } from '@snackbox/core/records/child';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../ui/theme';
import { AVATAR_DRAWINGS } from './avatar-drawings';
import { useChildShades } from './child-colors';
import { Drawing } from './drawing';

interface AvatarProps {
  readonly child: Pick<Child, 'avatar' | 'color'>;
  readonly size: number;
}

export function Avatar({ child, size }: AvatarProps): ReactNode {
  const { main } = useChildShades(child.color);
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, borderWidth: size < 50 ? 2 : 3, borderColor: main },
      ]}
    >
      <Drawing data={AVATAR_DRAWINGS[child.avatar]} size={size * 0.68} />
    </View>
  );
}

export function ColorSwatch({
  color,
  size,
}: {
  readonly color: ChildColor;
  readonly size: number;
}): ReactNode {
  const { main } = useChildShades(color);
  return <View style={[styles.circle, { width: size, height: size, backgroundColor: main }]} />;
}

const styles = StyleSheet.create({
  // Light in both schemes, because several animals are black or dark grey.
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: '#FFF9F0',
  },
});
