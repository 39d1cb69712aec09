// Converts the SVG files in app/assets to Iconify icon data, the format of the Noto icons,
// so that one component renders both.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const APP_DIRECTORY = path.join(import.meta.dirname, '../app');
const FOODS_DIRECTORY = path.join(APP_DIRECTORY, 'assets/foods');
const OUTPUT_FILE = path.join(APP_DIRECTORY, 'src/pictures/drawings.generated.ts');

function readSvgBody(fileName: string): string {
  const svg = readFileSync(path.join(FOODS_DIRECTORY, fileName), 'utf8');
  const body = /<svg[^>]* viewBox="0 0 128 128"[^>]*>(.*)<\/svg>/s.exec(svg)?.[1];
  if (!body) throw new Error(`${fileName} must be an <svg> with viewBox="0 0 128 128"`);
  return body.replace(/>\s+</g, '><').trim();
}

const entries = readdirSync(FOODS_DIRECTORY)
  .filter((fileName) => fileName.endsWith('.svg'))
  .map((fileName) => [path.basename(fileName, '.svg'), { body: readSvgBody(fileName) }]);

writeFileSync(
  OUTPUT_FILE,
  `export const DRAWINGS = ${JSON.stringify(Object.fromEntries(entries), null, 2)};\n`,
);
