import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '..');
const EXPO_CLI_FILE = createRequire(import.meta.url).resolve('expo/bin/cli');

/** The Hermes compiler for Linux is published for x64 only. */
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

export interface ExpoExportOptions {
  /** The workspace whose entry point is bundled. */
  readonly project: 'app' | 'web' | 'dev' | 'bench';
  readonly platform: 'ios' | 'android' | 'web';
  /** Its previous contents are deleted. */
  readonly outputDirectory: string;
}

/** Runs `expo export` with source maps. Rejects with the command's error output if it fails. */
export async function exportExpoProject({
  project,
  platform,
  outputDirectory,
}: ExpoExportOptions): Promise<void> {
  const flags = ['--platform', platform, '--output-dir', path.resolve(outputDirectory)];
  if (!HAS_HERMES_COMPILER) flags.push('--no-bytecode');

  await promisify(execFile)(
    process.execPath,
    [EXPO_CLI_FILE, 'export', ...flags, '--source-maps'],
    {
      cwd: path.join(ROOT_DIRECTORY, project),
      // Test runners set NODE_ENV to "test", which the export would otherwise inherit.
      env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
}
