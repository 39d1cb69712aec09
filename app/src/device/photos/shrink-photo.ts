import { PHOTO_BYTE_LIMIT } from '@snackbox/core/limits';
import { byteLength } from 'base64-js';
import {
  ImageManipulator,
  SaveFormat,
  type ImageRef,
  type SaveOptions,
} from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';
import { flattenPng } from './flatten-png';

const PHOTO_SIZE_PX = 512;

/** Tried in order. An ordinary photo fits at the first, and even pure noise fits at the last. */
const JPEG_QUALITIES = [0.8, 0.6, 0.4, 0.2];

/**
 * Scales the shorter side to `PHOTO_SIZE_PX`. Loading applies the EXIF orientation, so the sides
 * are measured on the rendered image. The picker's own `width` and `height` can be 0.
 */
async function scaleImage(uri: string): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  const image = await context.resize({ width: PHOTO_SIZE_PX }).renderAsync();
  if (image.height >= PHOTO_SIZE_PX) return image;
  return ImageManipulator.manipulate(uri).resize({ height: PHOTO_SIZE_PX }).renderAsync();
}

function cropCenterSquare(image: ImageRef): Promise<ImageRef> {
  const square = {
    originX: Math.floor((image.width - PHOTO_SIZE_PX) / 2),
    originY: Math.floor((image.height - PHOTO_SIZE_PX) / 2),
    width: PHOTO_SIZE_PX,
    height: PHOTO_SIZE_PX,
  };
  return ImageManipulator.manipulate(image).crop(square).renderAsync();
}

async function encodeImage(image: ImageRef, options: SaveOptions): Promise<string> {
  const { base64 } = await image.saveAsync({ ...options, base64: true });
  if (!base64) throw new Error('saveAsync returned no base64 data');
  return base64;
}

/** JPEG has no alpha channel, and encoders turn transparent pixels black. */
async function removeTransparency(image: ImageRef): Promise<ImageRef> {
  const pngBase64 = await encodeImage(image, { format: SaveFormat.PNG });
  const opaqueUri = `data:image/png;base64,${flattenPng(pngBase64)}`;
  return ImageManipulator.manipulate(opaqueUri).renderAsync();
}

async function compressImage(image: ImageRef): Promise<string> {
  for (const quality of JPEG_QUALITIES) {
    const jpegBase64 = await encodeImage(image, { format: SaveFormat.JPEG, compress: quality });
    if (byteLength(jpegBase64) < PHOTO_BYTE_LIMIT) return jpegBase64;
  }
  throw new Error(`The photo exceeds ${PHOTO_BYTE_LIMIT} bytes at every JPEG quality`);
}

/**
 * Returns an upright, square JPEG below `PHOTO_BYTE_LIMIT` in base64. It is encoded from pixels,
 * so none of the original's metadata, such as its location, remains.
 */
export async function shrinkPhoto({ uri, mimeType }: ImagePickerAsset): Promise<string> {
  const squareImage = await cropCenterSquare(await scaleImage(uri));
  if (mimeType === 'image/jpeg') return compressImage(squareImage);
  return compressImage(await removeTransparency(squareImage));
}
