import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    globalSetup: 'test/support/buildServer.ts',
    testTimeout: 120_000,
    hookTimeout: 120_000,
    // Each file has a server with its own pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
    // Files share no database and mock no module, so each worker imports the server only once.
    isolate: false,
  },
});
