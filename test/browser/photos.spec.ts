import { randomBytes } from 'node:crypto';
import { expect } from '@playwright/test';
import { PHOTO_BYTE_LIMIT } from '@snackbox/core/limits';
import { getPictureKey } from '@snackbox/core/records/snack';
import sharp, { type Color, type Sharp } from 'sharp';
import { createImage } from '../support/photos';
import { test as baseTest } from './support/fixtures';
import { addPhotoSnack, choosePhoto } from './support/parent-actions';

interface PhotoFixtures {
  /** Adds a snack with `image` in the app, and returns the photo that reaches the server. */
  submitPhoto: (image: Sharp) => Promise<Buffer>;
}

const test = baseTest.extend<PhotoFixtures>({
  submitPhoto: async ({ system, otherDevice, openParentArea }, provideFixture) => {
    await provideFixture(async (image) => {
      const { data, info } = await image.toBuffer({ resolveWithObject: true });
      await addPhotoSnack(await openParentArea('Snacks'), 'Flapjack', data, `image/${info.format}`);

      await expect.poll(() => system.database.countRows('photos')).toBe(1);
      await expect(() => otherDevice.getSnack('Flapjack')).toPass();
      const hash = getPictureKey(otherDevice.getSnack('Flapjack').picture);
      const photo = await otherDevice.parent.callApi('downloadPhoto', { params: { hash } });
      return Buffer.from(photo.jpegBase64, 'base64');
    });
  },
});

/** Returns a landscape image whose left half is black. */
function createSplitImage(rightColor: Color): Sharp {
  const leftHalf = sharp({ create: { width: 400, height: 600, channels: 4, background: 'black' } });
  return leftHalf.extend({ right: 400, background: rightColor });
}

/** Returns the shade of each quadrant, row by row. */
async function listQuadrantShades(photo: Buffer): Promise<string[]> {
  const pixels = await sharp(photo).resize(2, 2).greyscale().raw().toBuffer();
  return [...pixels].map((brightness) => (brightness < 128 ? 'black' : 'white'));
}

test('a photo taken sideways ends upright', async ({ submitPhoto }) => {
  // EXIF orientation 6 means a quarter turn clockwise, which moves the left half to the top.
  const photo = await submitPhoto(
    createSplitImage('white').jpeg().withMetadata({ orientation: 6 }),
  );

  expect(await listQuadrantShades(photo)).toEqual(['black', 'black', 'white', 'white']);
});

test('a photo loses its location', async ({ submitPhoto }) => {
  const gpsTags = { GPSLatitudeRef: 'N', GPSLatitude: '52/1 31/1 0/1' };

  const photo = await submitPhoto(createImage().withExif({ IFD3: gpsTags }));

  expect(await sharp(photo).metadata()).not.toHaveProperty('exif');
});

test('a transparent background turns white', async ({ submitPhoto }) => {
  const photo = await submitPhoto(createSplitImage('transparent').png());

  expect(await listQuadrantShades(photo)).toEqual(['black', 'white', 'black', 'white']);
});

test('a noisy 27-megapixel photo ends square and under the size limit', async ({ submitPhoto }) => {
  // Enlarged noise keeps its detail when the app shrinks it, which makes it hard to compress.
  const raw = { width: 640, height: 480, channels: 3 } as const;
  const noise = sharp(randomBytes(raw.width * raw.height * raw.channels), { raw });

  const photo = await submitPhoto(noise.resize(6000, 4500, { kernel: 'nearest' }).jpeg());

  expect(await sharp(photo).metadata()).toMatchObject({ width: 512, height: 512 });
  expect(photo.length).toBeLessThan(PHOTO_BYTE_LIMIT);
});

test('a corrupt file is explained, and the form keeps its input', async ({ openParentArea }) => {
  const app = await openParentArea('Snacks');
  await app.pressButton('Add snack');
  await app.getField('Name').fill('Flapjack');

  await choosePhoto(app, Buffer.from('not a JPEG'));

  await expect(app.page.getByRole('alert')).toContainText("That file isn't a picture");
  await expect(app.getField('Name')).toHaveValue('Flapjack');
});
