// Exports the phone bundles, and fails if they or the build in dist/ hold dev or test code.
import { existsSync } from 'node:fs';
import { stat } from 'node:fs/promises';
import path from 'node:path';
import { findUnshippedSources, listBundleSources } from './bundle-sources';
import { exportExpoProject } from './expo-export';
import { listFiles } from './list-files';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '..');
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist/server');
const WEB_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist/web');
const BYTES_PER_MEGABYTE = 1_000_000;

/** Prints the bundle's size and returns the output directory. */
async function exportPhoneBundle(platform: 'ios' | 'android'): Promise<string> {
  const outputDirectory = path.join(ROOT_DIRECTORY, '.cache/bundles', platform);
  await exportExpoProject({ project: 'app', platform, outputDirectory });
  for (const file of await listFiles(outputDirectory, /\.(hbc|js)$/)) {
    const megabytes = (await stat(file)).size / BYTES_PER_MEGABYTE;
    console.log(`${platform}: ${path.basename(file)} is ${megabytes.toFixed(2)} MB`);
  }
  return outputDirectory;
}

function checkSources(bundleName: string, sources: readonly string[]): void {
  const unshippedSources = findUnshippedSources(sources);
  if (unshippedSources.length === 0) {
    console.log(`${bundleName}: no module from dev/ or test/`);
  } else {
    console.error(`${bundleName}: must not contain ${unshippedSources.join(', ')}`);
    process.exitCode = 1;
  }
}

if (!existsSync(SERVER_DIRECTORY) || !existsSync(WEB_DIRECTORY)) {
  console.error('dist/server or dist/web is missing. Run "npm run build" first.');
  process.exit(1);
}

checkSources('server', await listBundleSources(SERVER_DIRECTORY));
checkSources('web', await listBundleSources(WEB_DIRECTORY));
for (const platform of ['ios', 'android'] as const) {
  const exportDirectory = await exportPhoneBundle(platform);
  checkSources(platform, await listBundleSources(exportDirectory));
}
