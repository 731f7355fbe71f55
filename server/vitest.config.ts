import { defineConfig } from 'vitest/config';

export default defineConfig({
  // Each file has a server with its own pool, and PostgreSQL allows 100 connections by default.
  test: {
    include: ['test/**/*.test.ts'],
    globalSetup: 'test/support/buildServer.ts',
    testTimeout: 120_000,
    hookTimeout: 120_000,
    maxWorkers: 3,
  },
});
