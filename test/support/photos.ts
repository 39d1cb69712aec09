import { createHash } from 'node:crypto';
import sharp, { type Sharp } from 'sharp';
import type { Parent } from './parent';

export interface EncodedPhoto {
  readonly hash: string;
  readonly jpegBase64: string;
}

export function createImage(width = 64, height = 64): Sharp {
  return sharp({ create: { width, height, channels: 3, background: 'orange' } }).jpeg();
}

export async function encodePhoto(image: Sharp | Buffer): Promise<EncodedPhoto> {
  const bytes = Buffer.isBuffer(image) ? image : await image.toBuffer();
  return {
    hash: createHash('sha256').update(bytes).digest('hex'),
    jpegBase64: bytes.toString('base64'),
  };
}

/** Returns the photo's hash. */
export async function uploadPhoto(
  { callApi }: Pick<Parent, 'callApi'>,
  image: Sharp | Buffer,
): Promise<string> {
  const { hash, jpegBase64 } = await encodePhoto(image);
  await callApi('uploadPhoto', { params: { hash }, body: { jpegBase64 } });
  return hash;
}
