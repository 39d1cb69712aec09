import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { findUnshippedModules } from './bundle-sources';

async function checkSources(sources: string[]): Promise<string[]> {
  const rootDirectory = await mkdtemp(path.join(tmpdir(), 'snackbox-bundle-'));
  onTestFinished(() => rm(rootDirectory, { recursive: true }));
  const bundleDirectory = path.join(rootDirectory, 'dist/bundle');
  await mkdir(bundleDirectory, { recursive: true });
  await writeFile(path.join(bundleDirectory, 'main.js.map'), JSON.stringify({ sources }));
  return findUnshippedModules(bundleDirectory, rootDirectory);
}

test('finds a module from dev/ in a Metro source map', async () => {
  expect(await checkSources(['/core/src/json.ts', '/dev/lock.ts'])).toEqual(['dev/lock.ts']);
});

test('finds a module from test/ in an esbuild source map', async () => {
  const sources = ['../../core/src/json.ts', '../../test/clock.ts'];
  expect(await checkSources(sources)).toEqual(['test/clock.ts']);
});

test("ignores a dependency's own dev directory", async () => {
  expect(await checkSources(['/core/src/json.ts', '/node_modules/a/dev/b.js'])).toEqual([]);
});

test('rejects source maps whose paths it cannot resolve', async () => {
  await expect(checkSources(['/elsewhere/core/src/json.ts'])).rejects.toThrow('No source map');
});
