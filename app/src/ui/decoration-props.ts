import type { ViewStyle } from 'react-native';
import type { SvgProps } from 'react-native-svg';

/**
 * Makes a square SVG decorative and fixed in size, which saves wrapping it in a view. Only browsers
 * need `aria-hidden`: a phone's screen reader skips an SVG that has no label.
 */
export function getDecorationProps(size: number, style?: ViewStyle): SvgProps {
  return { 'aria-hidden': true, width: size, height: size, style: { flexShrink: 0, ...style } };
}
