import { readFile } from 'node:fs/promises';
import { listFiles } from './list-files';

const UNSHIPPED_PATH_PATTERN = /^(dev|test)\//;

/** Metro writes the repository's root as `/`, and esbuild as `../../`. */
const ROOT_PREFIX_PATTERN = /^[./]+/;

/** Returns the modules of a build, relative to the repository, from its source maps. */
export async function listBundleSources(buildDirectory: string): Promise<string[]> {
  const sources: string[] = [];
  for (const mapFile of await listFiles(buildDirectory, /\.map$/)) {
    const sourceMap = JSON.parse(await readFile(mapFile, 'utf8')) as { sources: string[] };
    sources.push(...sourceMap.sources.map((source) => source.replace(ROOT_PREFIX_PATTERN, '')));
  }
  return sources;
}

/** Returns those of a bundle's `sources` that are in dev/ or test/. */
export function findUnshippedSources(sources: readonly string[]): string[] {
  // Every bundle has core. Without this check, missing maps or a new path format would pass.
  if (!sources.some((source) => source.startsWith('core/src/'))) {
    throw new Error(`None of the bundle's ${sources.length} sources is in core/src/`);
  }
  return sources.filter((source) => UNSHIPPED_PATH_PATTERN.test(source));
}
