import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    exclude: ['test/cluster/**'],
    globalSetup: 'test/support/globalSetup.ts',
    // Each file has its own app and database, so the files of one worker can share loaded modules.
    isolate: false,
    // A worker opens up to 20 PostgreSQL connections, and the default maximum is 100.
    maxWorkers: 2,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { interval: 10, timeout: 10_000 } },
  },
});
