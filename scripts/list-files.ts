import { readdir } from 'node:fs/promises';
import path from 'node:path';

/** Returns the paths of the files at any depth of `directory` whose name matches `namePattern`. */
export async function listFiles(directory: string, namePattern: RegExp): Promise<string[]> {
  const entries = await readdir(directory, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile() && namePattern.test(entry.name))
    .map((entry) => path.join(entry.parentPath, entry.name));
}
