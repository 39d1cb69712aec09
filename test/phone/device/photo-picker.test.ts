import { randomBytes } from 'node:crypto';
import { describe, expect, test } from '@jest/globals';
import { photoPicker } from '@snackbox/app/src/device/photos/photo-picker';
import { PHOTO_BYTE_LIMIT } from '@snackbox/core/limits';
import type { ImagePickerResult } from 'expo-image-picker';
import sharp, { type Color, type Sharp } from 'sharp';
import { imagePickerModule } from '../fakes/image-picker';

const {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} = imagePickerModule;

const BLACK = 0;
const WHITE = 255;

function createImage(width: number, height: number, background: Color = 'white'): Sharp {
  return sharp({ create: { width, height, background, channels: 4 } });
}

function createPickerResult(content: Buffer, mimeType: string): ImagePickerResult {
  const uri = `data:${mimeType};base64,${content.toString('base64')}`;
  return { canceled: false, assets: [{ uri, mimeType, width: 0, height: 0 }] };
}

async function createCameraResult(): Promise<ImagePickerResult> {
  return createPickerResult(await createImage(800, 600).jpeg().toBuffer(), 'image/jpeg');
}

/** Picks `image` from the library and returns the JPEG that the app would store. */
async function pickImage(image: Sharp): Promise<Buffer> {
  const { data, info } = await image.toBuffer({ resolveWithObject: true });
  launchImageLibraryAsync.mockResolvedValue(createPickerResult(data, `image/${info.format}`));
  const result = await photoPicker.pickPhoto('library');
  if (result.status !== 'picked') throw new Error(`Unexpected status "${result.status}"`);
  return Buffer.from(result.jpegBase64, 'base64');
}

async function getBrightness(jpeg: Buffer, left: number, top: number): Promise<number> {
  const pixel = sharp(jpeg).extract({ left, top, width: 1, height: 1 });
  return (await pixel.greyscale().raw().toBuffer()).readUInt8();
}

describe('the stored photo', () => {
  test.each([
    [4032, 3024],
    [3024, 4032],
    [8000, 900],
    [513, 512],
    [1, 1],
  ])('is a square JPEG for an original of %i × %i', async (width, height) => {
    const jpeg = await pickImage(createImage(width, height).jpeg());

    expect(await sharp(jpeg).metadata()).toMatchObject({ format: 'jpeg', width: 512, height: 512 });
  });

  test('shows the center of the original', async () => {
    const image = createImage(700, 600).extend({ left: 500, right: 500, background: 'black' });

    const jpeg = await pickImage(image.jpeg());

    expect(await getBrightness(jpeg, 0, 256)).toBe(WHITE);
    expect(await getBrightness(jpeg, 511, 256)).toBe(WHITE);
  });

  test('is upright when the original has an EXIF rotation', async () => {
    const blackOnLeft = createImage(400, 600).extend({ left: 400, background: 'black' });

    // Orientation 6 means that the left side is the top.
    const jpeg = await pickImage(blackOnLeft.withMetadata({ orientation: 6 }).jpeg());

    expect(await getBrightness(jpeg, 511, 0)).toBe(BLACK);
    expect(await getBrightness(jpeg, 0, 511)).toBe(WHITE);
  });

  test('has no location data', async () => {
    const image = createImage(512, 512).withExif({ IFD3: { GPSLatitude: '52/1 31/1 0/1' } });

    const jpeg = await pickImage(image.jpeg());

    expect((await sharp(jpeg).metadata()).exif).toBeUndefined();
  });

  test('is below the size limit even for full-contrast noise', async () => {
    const noise = randomBytes(512 * 512 * 3).map((value) => (value < 128 ? BLACK : WHITE));
    const image = sharp(Buffer.from(noise), { raw: { width: 512, height: 512, channels: 3 } });

    const jpeg = await pickImage(image.png());

    expect(jpeg.length).toBeLessThan(PHOTO_BYTE_LIMIT);
  });

  test('is white where a PNG was transparent', async () => {
    const image = createImage(300, 600, 'black').extend({ left: 300, background: 'transparent' });

    const jpeg = await pickImage(image.png());

    expect(await getBrightness(jpeg, 0, 0)).toBe(WHITE);
    expect(await getBrightness(jpeg, 511, 0)).toBe(BLACK);
  });

  test('blends a translucent color with white', async () => {
    const jpeg = await pickImage(createImage(600, 600, 'rgba(0, 0, 0, 0.2)').png());

    expect(await getBrightness(jpeg, 0, 0)).toBe(0.8 * WHITE);
  });
});

describe('pickPhoto', () => {
  test('asks for no permission for the library', async () => {
    await pickImage(createImage(800, 600).jpeg());

    expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
  });

  test('returns a photo from the camera', async () => {
    launchCameraAsync.mockResolvedValue(await createCameraResult());

    expect(await photoPicker.pickPhoto('camera')).toMatchObject({ status: 'picked' });
  });

  test('reports a refused camera permission', async () => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await photoPicker.pickPhoto('camera')).toEqual({ status: 'permission-denied' });
  });

  test("reports a refusal of the storage permission that Android 9's camera needs", async () => {
    launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

    expect(await photoPicker.pickPhoto('camera')).toEqual({ status: 'permission-denied' });
  });

  test('reports that the user cancelled', async () => {
    expect(await photoPicker.pickPhoto('library')).toEqual({ status: 'cancelled' });
  });

  test('reports a corrupt file as unreadable', async () => {
    launchImageLibraryAsync.mockResolvedValue(createPickerResult(Buffer.from('x'), 'image/jpeg'));

    expect(await photoPicker.pickPhoto('library')).toEqual({ status: 'unreadable' });
  });
});

describe('recoverPhoto', () => {
  test('returns the pending photo once', async () => {
    getPendingResultAsync.mockResolvedValueOnce(await createCameraResult());

    expect(await photoPicker.recoverPhoto()).toMatchObject({ status: 'picked' });
    expect(await photoPicker.recoverPhoto()).toEqual({ status: 'cancelled' });
  });

  test('reports a pending error as unreadable', async () => {
    getPendingResultAsync.mockResolvedValue({ code: 'ERR_FAILED_TO_READ_FILE', message: '' });

    expect(await photoPicker.recoverPhoto()).toEqual({ status: 'unreadable' });
  });
});

test('the library is asked for a compatible format instead of HEIC', async () => {
  await photoPicker.pickPhoto('library');

  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ preferredAssetRepresentationMode: 'compatible' }),
  );
});
