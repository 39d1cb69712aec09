import type { ViewStyle } from 'react-native';
import type { SvgProps } from 'react-native-svg';

/** Makes a square SVG decorative and fixed in size, which saves wrapping it in a view. */
export function getDecorationProps(size: number, style?: ViewStyle): SvgProps {
  return { 'aria-hidden': true, width: size, height: size, style: { flexShrink: 0, ...style } };
}
