import { expect } from 'vitest';
import { getResultCode } from '../support/api-results';
import { createImage, uploadPhoto } from '../support/photos';
import { test } from '../support/vitest/fixture';

const GPS_EXIF = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 31/1 0/1' } };
const GPS_XMP = '<x:xmpmeta><exif:GPSLatitude>52,31N</exif:GPSLatitude></x:xmpmeta>';

test('another member downloads the bytes that were uploaded', async ({ system }) => {
  const parent = await system.seedFamily();
  const secondParent = await system.addParent(parent);
  const jpeg = await createImage().toBuffer();

  const hash = await uploadPhoto(parent, jpeg);

  const { jpegBase64 } = await secondParent.callApi('downloadPhoto', { params: { hash } });
  expect(jpegBase64).toBe(jpeg.toString('base64'));
});

test('an EXIF block without location or rotation is accepted', async ({ system }) => {
  const image = createImage().withExif({ IFD0: { Orientation: '1' }, IFD2: { ColorSpace: '1' } });

  expect(await getResultCode(uploadPhoto(await system.seedFamily(), image))).toBe('ok');
});

test.for([
  { problem: 'is text', photo: Buffer.from('not a picture') },
  { problem: 'is a PNG', photo: createImage().png() },
  { problem: 'is truncated', photo: (await createImage(512, 512).toBuffer()).subarray(0, -300) },
  { problem: 'is not square', photo: createImage(64, 48) },
  { problem: 'has too many pixels', photo: createImage(2049, 2049) },
  { problem: 'has a rotation', photo: createImage().withMetadata({ orientation: 6 }) },
  { problem: 'has an EXIF location', photo: createImage().withExif(GPS_EXIF) },
  { problem: 'has an XMP location', photo: createImage().withXmp(GPS_XMP) },
])('a photo that $problem is refused', async ({ photo }, { system }) => {
  expect(await getResultCode(uploadPhoto(await system.seedFamily(), photo))).toBe('photo-invalid');
});

test('a photo that does not match its hash is refused', async ({ system }) => {
  const { callApi } = await system.seedFamily();
  const jpeg = await createImage().toBuffer();

  const upload = callApi('uploadPhoto', {
    params: { hash: 'a'.repeat(64) },
    body: { jpegBase64: jpeg.toString('base64') },
  });

  expect(await getResultCode(upload)).toBe('photo-invalid');
});

test.for([
  { byteCount: 199_999, expected: 'ok' },
  { byteCount: 200_000, expected: 'payload-too-large' },
])('a photo of $byteCount bytes gives $expected', async ({ byteCount, expected }, { system }) => {
  const paddedJpeg = Buffer.concat([await createImage().toBuffer()], byteCount);

  expect(await getResultCode(uploadPhoto(await system.seedFamily(), paddedJpeg))).toBe(expected);
});

test('at 2,000 photos only a repeated upload is accepted', async ({ system }) => {
  const parent = await system.seedFamily();
  await uploadPhoto(parent, createImage());
  await system.database.runQuery(`
    insert into photos (household_id, hash, jpeg)
    select id, lpad(index::text, 64, '0'), '' from households, generate_series(1, 1999) as index`);

  expect(await getResultCode(uploadPhoto(parent, createImage()))).toBe('ok');
  expect(await getResultCode(uploadPhoto(parent, createImage(32, 32)))).toBe('photo-limit-reached');
});
