import { memo, useId, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { getDecorationProps } from '../ui/decoration-props';

/** Mid-tones only, so that a greyed food stays recognizable on light and dark tiles. */
const DARKEST_GREY = 70;
const GREY_CONTRAST = 0.52;

/** The contents of an SVG with a 128 × 128 view box. */
export interface DrawingData {
  readonly body: string;
}

/** In a browser all SVGs share one id space, and a gradient in a hidden screen renders blank. */
function prefixIds(body: string, prefix: string): string {
  return body.replace(/( id="|url\(#|href="#)/g, `$1${prefix}`);
}

// Rewrites the colors because iOS does not support the `grayscale` style filter.
function convertToGreyscale(body: string): string {
  return body.replace(/"#(\w\w)(\w\w)(\w\w)"/g, (_, red: string, green: string, blue: string) => {
    const luma = 0.3 * parseInt(red, 16) + 0.59 * parseInt(green, 16) + 0.11 * parseInt(blue, 16);
    const grey = Math.round(DARKEST_GREY + luma * GREY_CONTRAST);
    return `"rgb(${grey},${grey},${grey})"`;
  });
}

interface DrawingProps {
  /** Undefined until a lazy drawing has loaded. Its space is reserved meanwhile. */
  readonly data: DrawingData | undefined;
  readonly size: number;
  readonly isGreyscale?: boolean;
  readonly style?: ViewStyle;
}

export const Drawing = memo(function Drawing({
  data,
  size,
  isGreyscale = false,
  style,
}: DrawingProps): ReactNode {
  const idPrefix = useId();
  if (!data) return <View style={[{ width: size, height: size }, style]} />;

  const body = prefixIds(isGreyscale ? convertToGreyscale(data.body) : data.body, idPrefix);
  return (
    <SvgXml
      xml={`<svg viewBox="0 0 128 128">${body}</svg>`}
      override={getDecorationProps(size, style)}
    />
  );
});
