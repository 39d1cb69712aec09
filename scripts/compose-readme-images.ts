// Joins the captures of test/browser/screenshots.ts into the images that the README shows.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const CAPTURE_DIRECTORY = path.join(import.meta.dirname, '../.cache/screenshots');
const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../docs/images');

const CAPTURE_HEIGHT_PX = 1000;
const GAP_PX = 24;

const CAPTURES_BY_IMAGE = {
  child: ['phone-light/picker', 'phone-light/builder', 'phone-light/done', 'phone-light/today'],
  parent: [
    'phone-light/common-foods',
    'phone-light/allergen-check',
    'phone-dark-de/snacks',
    'phone-dark-de/packed-box',
  ],
};

function readCapture(name: string): Promise<Buffer> {
  return sharp(path.join(CAPTURE_DIRECTORY, `${name}.png`))
    .resize({ height: CAPTURE_HEIGHT_PX })
    .ensureAlpha()
    .toBuffer();
}

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
for (const [imageName, captureNames] of Object.entries(CAPTURES_BY_IMAGE)) {
  const captures = await Promise.all(captureNames.map(readCapture));
  const join = { across: captures.length, shim: GAP_PX, background: 'transparent' };
  await sharp(captures, { join })
    .webp({ quality: 90 })
    .toFile(path.join(OUTPUT_DIRECTORY, `${imageName}.webp`));
}
