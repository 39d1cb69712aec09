import { fromByteArray, toByteArray } from 'base64-js';
import { decode, encode, toRGBA8 } from 'upng-js';

const BYTES_PER_PIXEL = 4;
const ALPHA_OFFSET = 3;
const OPAQUE = 255;
const WHITE = 255;

/** UPNG's value for lossless encoding. */
const UNLIMITED_COLOR_COUNT = 0;

/** Blends RGBA `pixels` onto white in place. Returns whether any pixel was transparent. */
function blendOntoWhite(pixels: DataView): boolean {
  let hadTransparency = false;
  for (let offset = 0; offset < pixels.byteLength; offset += BYTES_PER_PIXEL) {
    const opacity = pixels.getUint8(offset + ALPHA_OFFSET) / OPAQUE;
    if (opacity === 1) continue;

    hadTransparency = true;
    for (let channel = 0; channel < ALPHA_OFFSET; channel += 1) {
      const value = pixels.getUint8(offset + channel);
      pixels.setUint8(offset + channel, Math.round(value * opacity + WHITE * (1 - opacity)));
    }
    pixels.setUint8(offset + ALPHA_OFFSET, OPAQUE);
  }
  return hadTransparency;
}

/**
 * Returns the PNG on a white background, in base64. This runs in JavaScript because
 * expo-image-manipulator can fill a background only in a browser.
 */
export function flattenPng(pngBase64: string): string {
  const png = decode(new Uint8Array(toByteArray(pngBase64)).buffer);
  const [pixels] = toRGBA8(png);
  if (!pixels) throw new Error('The PNG has no frame');

  const hadTransparency = blendOntoWhite(new DataView(pixels));
  if (!hadTransparency) return pngBase64;
  const opaquePng = encode([pixels], png.width, png.height, UNLIMITED_COLOR_COUNT);
  return fromByteArray(new Uint8Array(opaquePng));
}
