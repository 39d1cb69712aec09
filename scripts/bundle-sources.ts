import { readFile } from 'node:fs/promises';
import { listFiles } from './list-files';

const UNSHIPPED_PATH_PATTERN = /^(dev|test)\//;

/** Returns the modules of an Expo export, relative to the repository, from its source maps. */
export async function listExportSources(exportDirectory: string): Promise<string[]> {
  const sources: string[] = [];
  for (const mapFile of await listFiles(exportDirectory, /\.map$/)) {
    const sourceMap = JSON.parse(await readFile(mapFile, 'utf8')) as { sources: string[] };
    sources.push(...sourceMap.sources.map((source) => source.replace(/^\//, '')));
  }
  return sources;
}

/** Returns the modules of an unminified esbuild bundle, where each follows a `// path` comment. */
export function listEsbuildSources(bundleCode: string): string[] {
  return bundleCode.match(/(?<=^\/\/ )\S+$/gm) ?? [];
}

/** Returns those of a bundle's `sources` that are in dev/ or test/. */
export function findUnshippedSources(sources: readonly string[]): string[] {
  // Every bundle has core. Without this check, missing maps or a new path format would pass.
  if (!sources.some((source) => source.startsWith('core/src/'))) {
    throw new Error(`None of the bundle's ${sources.length} sources is in core/src/`);
  }
  return sources.filter((source) => UNSHIPPED_PATH_PATTERN.test(source));
}
