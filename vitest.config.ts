import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // More would exceed PostgreSQL's default limit of 100 connections.
    maxWorkers: Math.min(3, availableParallelism()),
    projects: [
      {
        test: {
          name: 'unit',
          include: [
            '{contracts,server,console}/src/**/*.test.ts',
            'dev/**/*.test.ts',
            'test/api/**/*.test.ts',
          ],
          // Loading the server takes seconds, and each file has its own database in any case.
          isolate: false,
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
