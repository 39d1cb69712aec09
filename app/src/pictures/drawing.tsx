import { memo, useId, type ReactNode } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

/** Below 1, so that a pale food stays recognizable once it is grey and faded. */
const GREY_BRIGHTNESS = 0.8;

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
    const grey = Math.round(luma * GREY_BRIGHTNESS);
    return `"rgb(${grey},${grey},${grey})"`;
  });
}

interface DrawingProps {
  readonly data: DrawingData;
  readonly size: number;
  readonly isGreyscale?: boolean;
}

export const Drawing = memo(function Drawing({
  data,
  size,
  isGreyscale = false,
}: DrawingProps): ReactNode {
  const body = prefixIds(isGreyscale ? convertToGreyscale(data.body) : data.body, useId());
  return (
    <View aria-hidden>
      <SvgXml
        xml={`<svg viewBox="0 0 128 128">${body}</svg>`}
        override={{ width: size, height: size }}
      />
    </View>
  );
});
