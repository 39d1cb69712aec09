import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { listFiles } from './list-files';

const UNSHIPPED_DIRECTORIES = ['dev/', 'test/'];

/** Returns the map's sources relative to `rootDirectory`, with forward slashes. */
async function readSources(mapFile: string, rootDirectory: string): Promise<string[]> {
  const { sources } = JSON.parse(await readFile(mapFile, 'utf8')) as { sources: string[] };
  return sources.map((source) => {
    // Metro's paths start with a slash at the workspace root. esbuild's are relative to the map.
    const baseDirectory = source.startsWith('/') ? rootDirectory : path.dirname(mapFile);
    return path.relative(rootDirectory, path.join(baseDirectory, source)).replaceAll(path.sep, '/');
  });
}

/** Returns the modules from dev/ and test/ that the source maps in `bundleDirectory` name. */
export async function findUnshippedModules(
  bundleDirectory: string,
  rootDirectory: string,
): Promise<string[]> {
  const mapFiles = await listFiles(bundleDirectory, /\.map$/);
  const sourceLists = await Promise.all(mapFiles.map((file) => readSources(file, rootDirectory)));
  const sources = sourceLists.flat();

  // Every bundle has core. Without this check, missing maps or a new path format would pass.
  if (!sources.some((source) => source.startsWith('core/src/'))) {
    throw new Error(`No source map in ${bundleDirectory} names a module in core/src/`);
  }
  return sources.filter((source) =>
    UNSHIPPED_DIRECTORIES.some((directory) => source.startsWith(directory)),
  );
}
