// Fails if a catalog lacks a message of the source, or a translation of one.
import { execSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { listFiles } from './list-files';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '..');
const CATALOG_DIRECTORIES = ['app/src/locales/catalogs', 'server/src/locales/catalogs'];

async function readCatalogs(): Promise<string> {
  const fileLists = CATALOG_DIRECTORIES.map((directory) =>
    listFiles(path.join(ROOT_DIRECTORY, directory), /\.po$/),
  );
  const files = (await Promise.all(fileLists)).flat();
  const contents = await Promise.all(files.map((file) => readFile(file, 'utf8')));
  return contents.join('');
}

const catalogsBefore = await readCatalogs();
execSync('lingui extract --clean', { cwd: ROOT_DIRECTORY });
if ((await readCatalogs()) !== catalogsBefore) {
  throw new Error('The .po files did not match the source and have been updated. Review them.');
}
execSync('lingui compile --typescript --strict', { cwd: ROOT_DIRECTORY, stdio: 'inherit' });
