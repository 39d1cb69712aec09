import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { expect } from 'vitest';
import { test } from '../support/vitest/fixture';

const SCRIPT_PATH = '/_expo/static/js/index-0123.js';

const FILES = {
  '/index.html': '<!doctype html>',
  '/sw.js': '',
  '/assets/font-0123.ttf': '',
  [SCRIPT_PATH]: 'startApp()',
  [`${SCRIPT_PATH}.br`]: brotliCompressSync('startApp()'),
};

const testWithApp = test.extend<{ appUrl: string }>({
  appUrl: async ({ system }, provideFixture) => {
    const webDirectory = await mkdtemp(path.join(tmpdir(), 'snackbox-web-'));
    for (const [urlPath, content] of Object.entries(FILES)) {
      const file = path.join(webDirectory, urlPath);
      await mkdir(path.dirname(file), { recursive: true });
      await writeFile(file, content);
    }
    await system.server.restart({ webDirectory });
    await provideFixture(system.server.url);
    await rm(webDirectory, { recursive: true });
  },
});

testWithApp.for([
  { urlPath: '/', expected: 'no-cache' },
  { urlPath: '/sw.js', expected: 'no-cache' },
  { urlPath: '/assets/font-0123.ttf', expected: 'public, max-age=31536000, immutable' },
  { urlPath: SCRIPT_PATH, expected: 'public, max-age=31536000, immutable' },
])('$urlPath is cached as $expected', async ({ urlPath, expected }, { appUrl }) => {
  const response = await fetch(appUrl + urlPath);

  expect(response.status).toBe(200);
  expect(response.headers.get('cache-control')).toBe(expected);
});

testWithApp('a precompressed file is served to a browser that accepts it', async ({ appUrl }) => {
  const response = await fetch(appUrl + SCRIPT_PATH, { headers: { 'accept-encoding': 'br' } });

  expect(response.headers.get('content-encoding')).toBe('br');
  expect(await response.text()).toBe('startApp()');
});

testWithApp('the content security policy works over plain HTTP', async ({ appUrl }) => {
  const response = await fetch(appUrl);

  const policy = response.headers.get('content-security-policy');
  expect(policy).toContain("default-src 'self'");
  expect(policy).not.toContain('upgrade-insecure-requests');
});
