import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{core,server,dev,scripts}/**/*.test.ts'],
          // A property test can exceed the default 5 s on a busy machine.
          testTimeout: 30_000,
        },
      },
      {
        test: {
          name: 'system',
          include: ['test/system/**/*.test.ts'],
          globalSetup: 'test/support/vitest/global-setup.ts',
          // On a busy machine, starting three server processes can take a minute.
          testTimeout: 120_000,
          hookTimeout: 120_000,
          expect: { poll: { interval: 10, timeout: 20_000 } },
          // Each test holds up to 14 of PostgreSQL's default 100 connections.
          maxWorkers: 4,
          sequence: { groupOrder: 1 },
        },
      },
      {
        test: {
          name: 'simulation',
          include: ['test/simulation/**/*.test.ts'],
          testTimeout: 300_000,
          hookTimeout: 300_000,
        },
      },
    ],
  },
});
