import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from './colors';
import { useTheme } from './theme';

export type Glyph = LucideIcon;

interface IconProps {
  readonly glyph: Glyph;
  readonly size?: number;
  readonly color?: ColorName;
  readonly strokeWidth?: number;
}

/** Decorative: the surrounding control or text carries the accessible name. */
export const Icon = memo(function Icon({
  glyph: GlyphComponent,
  size = 20,
  color = 'text',
  strokeWidth = 2,
}: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <GlyphComponent size={size} color={colors[color]} strokeWidth={strokeWidth} />
    </View>
  );
});
