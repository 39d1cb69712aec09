import { createHash } from 'node:crypto';
import sharp, { type Sharp } from 'sharp';
import type { Parent } from './parent';

export function createImage(width = 64, height = 64): Sharp {
  return sharp({ create: { width, height, channels: 3, background: 'orange' } }).jpeg();
}

/** Returns the photo's hash. */
export async function uploadPhoto({ callApi }: Parent, image: Sharp | Buffer): Promise<string> {
  const bytes = Buffer.isBuffer(image) ? image : await image.toBuffer();
  const hash = createHash('sha256').update(bytes).digest('hex');
  await callApi('uploadPhoto', {
    params: { hash },
    body: { jpegBase64: bytes.toString('base64') },
  });
  return hash;
}
