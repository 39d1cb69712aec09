import { createHash } from 'node:crypto';
import { ApiError } from '@snackbox/core/api/errors';
import { PHOTO_BYTE_LIMIT } from '@snackbox/core/limits';
import readExif from 'exif-reader';
import type { Metadata, Sharp } from 'sharp';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

/** A small file can declare dimensions whose decoding exhausts a server's or a phone's memory. */
const MAX_PIXEL_COUNT = 2048 * 2048;

/** iOS adds an EXIF block with the dimensions to every JPEG, so EXIF as such is allowed. */
function hasLocation({ exif, xmp }: Metadata): boolean {
  const gpsTags = exif && readExif(exif).GPSInfo;
  return Object.keys(gpsTags ?? {}).length > 0 || xmp?.includes('GPS') === true;
}

/** Returns what is wrong with the image, or null. Rejects if it cannot be decoded. */
async function findImageProblem(image: Sharp): Promise<string | null> {
  const metadata = await image.metadata();
  if (metadata.width !== metadata.height) return 'is not square';
  if ((metadata.orientation ?? 1) !== 1) return 'has an EXIF orientation';
  if (hasLocation(metadata)) return 'has location data';
  // The header of a truncated file is valid, so the pixels must be decoded too.
  await image.resize(1).raw().toBuffer();
  return null;
}

async function findPhotoProblem(jpeg: Buffer, hash: string): Promise<string | null> {
  if (createHash('sha256').update(jpeg).digest('hex') !== hash) return 'does not match params.hash';
  // Checked first, so that no other format's decoder sees untrusted input.
  if (!jpeg.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) return 'is not a JPEG';

  // Loaded on first use, because libvips adds tens of megabytes to the process.
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  const image = sharp(jpeg, { limitInputPixels: MAX_PIXEL_COUNT });
  return findImageProblem(image).catch(() => `is corrupt or exceeds ${MAX_PIXEL_COUNT} pixels`);
}

/** Rejects with `payload-too-large` or `photo-invalid`. */
export async function validatePhoto(jpeg: Buffer, hash: string): Promise<void> {
  if (jpeg.length >= PHOTO_BYTE_LIMIT) {
    throw new ApiError('payload-too-large', `A photo must be under ${PHOTO_BYTE_LIMIT} bytes`);
  }
  const problem = await findPhotoProblem(jpeg, hash);
  if (problem) throw new ApiError('photo-invalid', `The photo ${problem}`);
}
