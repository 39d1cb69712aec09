// Converts the SVG files in app/assets to Iconify icon data, the format of the Noto icons,
// so that one component renders both.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const ASSETS_DIRECTORY = path.join(import.meta.dirname, '../app/assets');
const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../app/src/pictures');

function readDrawing(assetPath: string): { body: string } {
  const svg = readFileSync(path.join(ASSETS_DIRECTORY, assetPath), 'utf8');
  const body = /<svg[^>]* viewBox="0 0 128 128"[^>]*>(.*)<\/svg>/s.exec(svg)?.[1];
  if (!body) throw new Error(`${assetPath} must be an <svg> with viewBox="0 0 128 128"`);
  return { body: body.replace(/>\s+</g, '><').trim() };
}

function writeModule(fileName: string, exportName: string, value: unknown): void {
  const source = `export const ${exportName} = ${JSON.stringify(value, null, 2)};\n`;
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), source);
}

const foodEntries = readdirSync(path.join(ASSETS_DIRECTORY, 'foods'))
  .filter((fileName) => fileName.endsWith('.svg'))
  .map((fileName) => [path.basename(fileName, '.svg'), readDrawing(`foods/${fileName}`)]);

writeModule('foods.generated.ts', 'DRAWN_FOODS', Object.fromEntries(foodEntries));
writeModule('logo.generated.ts', 'LOGO', readDrawing('logo.svg'));
