// Builds the browser app into dist/web: the Expo export, its service worker and compressed copies.
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';
import { exportExpoProject } from './expo-export';
import { listFiles } from './list-files';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../dist/web');
const COMPRESSIBLE_FILE_PATTERN = /\.(css|html|ico|js|json|svg|ttf|webmanifest)$/;
const MAX_PRECACHED_FILE_BYTES = 8 * 1024 * 1024;

/** Returns the number of precached files. */
async function generateServiceWorker(): Promise<number> {
  const { count, warnings } = await generateSW({
    swDest: path.join(OUTPUT_DIRECTORY, 'sw.js'),
    globDirectory: OUTPUT_DIRECTORY,
    globPatterns: ['**/*'],
    globIgnores: ['**/*.map', 'metadata.json'],
    maximumFileSizeToCacheInBytes: MAX_PRECACHED_FILE_BYTES,
    // A file with a content hash in its name can be copied from the HTTP cache.
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
    // A link with a query string must open offline too.
    ignoreURLParametersMatching: [/.*/],
    // Serves lazy chunks offline on the first visit. An update waits until the page activates it.
    clientsClaim: true,
    skipWaiting: false,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  // Workbox only warns when it omits a file, but the app would then fail offline.
  if (warnings.length > 0) throw new Error(`generateSW reported: ${warnings.join('\n')}`);
  return count;
}

async function writeCompressedCopies(file: string): Promise<void> {
  const content = await readFile(file);
  const brotliContent = await promisify(brotliCompress)(content);
  const gzipContent = await promisify(gzip)(content, { level: constants.Z_BEST_COMPRESSION });
  await writeFile(`${file}.br`, brotliContent);
  await writeFile(`${file}.gz`, gzipContent);
}

await exportExpoProject({ project: 'web', platform: 'web', outputDirectory: OUTPUT_DIRECTORY });
const precachedFileCount = await generateServiceWorker();
const compressibleFiles = await listFiles(OUTPUT_DIRECTORY, COMPRESSIBLE_FILE_PATTERN);
await Promise.all(compressibleFiles.map(writeCompressedCopies));
console.log(`Built the browser app into dist/web (${precachedFileCount} files precached)`);
