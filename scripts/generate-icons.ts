// Renders every icon and the splash image from app/assets/logo.svg. The results are committed.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '..');
const LOGO_FILE = path.join(ROOT_DIRECTORY, 'app/assets/logo.svg');
const BACKGROUND_COLOR = '#FBF6EE';

interface Icon {
  readonly file: string;
  readonly sizePx: number;
  /** The logo's share of the width. Smaller where the system masks the image with a circle. */
  readonly logoScale: number;
  readonly isOpaque: boolean;
}

const ICONS: readonly Icon[] = [
  { file: 'app/assets/icons/icon.png', sizePx: 1024, logoScale: 0.78, isOpaque: true },
  { file: 'app/assets/icons/icon-dark.png', sizePx: 1024, logoScale: 0.78, isOpaque: false },
  { file: 'app/assets/icons/adaptive-icon.png', sizePx: 1024, logoScale: 0.5, isOpaque: false },
  { file: 'app/assets/icons/splash.png', sizePx: 1024, logoScale: 0.78, isOpaque: false },
  { file: 'web/public/icons/icon-192.png', sizePx: 192, logoScale: 1, isOpaque: false },
  { file: 'web/public/icons/icon-512.png', sizePx: 512, logoScale: 1, isOpaque: false },
  { file: 'web/public/icons/maskable-512.png', sizePx: 512, logoScale: 0.66, isOpaque: true },
  { file: 'web/public/icons/apple-touch-icon.png', sizePx: 180, logoScale: 0.78, isOpaque: true },
];

async function renderIcon({ file, sizePx, logoScale, isOpaque }: Icon): Promise<void> {
  const marginPx = Math.round((sizePx * (1 - logoScale)) / 2);
  const background = isOpaque ? BACKGROUND_COLOR : 'transparent';
  const image = sharp(LOGO_FILE)
    .resize(sizePx - 2 * marginPx)
    .extend({ top: marginPx, right: marginPx, bottom: marginPx, left: marginPx, background });
  if (isOpaque) image.flatten({ background });

  const outputFile = path.join(ROOT_DIRECTORY, file);
  await mkdir(path.dirname(outputFile), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(outputFile);
}

await Promise.all(ICONS.map(renderIcon));
