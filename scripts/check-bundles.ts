// Exports the phone bundles, then fails if they or the build in dist/ hold dev or test code.
import { existsSync } from 'node:fs';
import { stat } from 'node:fs/promises';
import path from 'node:path';
import { findUnshippedModules } from './bundle-sources';
import { exportExpoProject } from './expo-export';
import { listFiles } from './list-files';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '..');
const BUILD_DIRECTORIES = ['dist/server', 'dist/web'];
const BYTES_PER_MEGABYTE = 1_000_000;

/** Returns the output directory. */
async function exportPhoneBundle(platform: 'ios' | 'android'): Promise<string> {
  const outputDirectory = path.join(ROOT_DIRECTORY, '.cache/bundles', platform);
  await exportExpoProject({ project: 'app', platform, outputDirectory });
  for (const file of await listFiles(outputDirectory, /\.(hbc|js)$/)) {
    const megabytes = (await stat(file)).size / BYTES_PER_MEGABYTE;
    console.log(`${platform}: ${path.basename(file)} is ${megabytes.toFixed(2)} MB`);
  }
  return outputDirectory;
}

async function checkBundle(label: string, bundleDirectory: string): Promise<void> {
  const modules = await findUnshippedModules(bundleDirectory, ROOT_DIRECTORY);
  if (modules.length === 0) {
    console.log(`${label}: no module from dev/ or test/`);
  } else {
    console.error(`${label}: must not contain ${modules.join(', ')}`);
    process.exitCode = 1;
  }
}

for (const directory of BUILD_DIRECTORIES) {
  const bundleDirectory = path.join(ROOT_DIRECTORY, directory);
  if (!existsSync(bundleDirectory)) {
    console.error(`${directory} does not exist. Run "npm run build" first.`);
    process.exit(1);
  }
  await checkBundle(directory, bundleDirectory);
}

for (const platform of ['ios', 'android'] as const) {
  await checkBundle(platform, await exportPhoneBundle(platform));
}
