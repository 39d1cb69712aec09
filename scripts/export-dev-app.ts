// Exports the dev entry for the browser tests, which need its simulated device check.
import path from 'node:path';
import { exportExpoProject } from './expo-export';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../.cache/dev-app');

await exportExpoProject({ project: 'dev', platform: 'web', outputDirectory: OUTPUT_DIRECTORY });
console.log('Exported the dev entry into .cache/dev-app');
