import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'unit', include: ['{core,server,dev,scripts}/**/*.test.ts'] } },
      { test: { name: 'system', include: ['test/system/**/*.test.ts'], testTimeout: 30_000 } },
    ],
  },
});
