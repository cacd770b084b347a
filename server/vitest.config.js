import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.js'],
    globalSetup: 'test/support/globalSetup.js',
    maxWorkers: 2,
    testTimeout: 30_000,
    hookTimeout: 60_000,
    // Each test file has its own database and app, so files can share loaded modules.
    isolate: false,
    // A zone far from UTC exposes a calendar day that is converted through Date.
    env: { TZ: 'Pacific/Auckland' },
  },
});
