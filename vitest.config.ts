import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: [
            '{contracts,server,console}/src/**/*.test.ts',
            'dev/**/*.test.ts',
            'test/api/**/*.test.ts',
          ],
          globalSetup: 'test/support/templateDatabase.ts',
          testTimeout: 120_000,
          hookTimeout: 120_000,
        },
      },
      {
        // Tests of built artifacts. They run bundlers, so files run one at a time.
        test: {
          name: 'release',
          include: ['test/release/**/*.test.ts'],
          fileParallelism: false,
          testTimeout: 900_000,
          hookTimeout: 900_000,
        },
      },
      {
        test: {
          name: 'drills',
          include: ['test/drills/**/*.test.ts'],
          fileParallelism: false,
          testTimeout: 600_000,
          hookTimeout: 600_000,
        },
      },
    ],
  },
});
