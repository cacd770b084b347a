const { defineConfig } = require('@playwright/test');
const { CONTEXT_OPTIONS, getLaunchOptions } = require('./e2e/support/browserOptions');

module.exports = defineConfig({
  globalSetup: './e2e/support/globalSetup.mjs',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...CONTEXT_OPTIONS,
    actionTimeout: 15_000,
    launchOptions: getLaunchOptions(),
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'e2e' },
    {
      name: 'screenshots',
      testDir: 'scripts/screenshots',
      testMatch: '*.screenshots.js',
      timeout: 300_000,
    },
    {
      name: 'benchmarks',
      testDir: 'scripts/benchmarks',
      testMatch: '*.benchmark.js',
      timeout: 900_000,
    },
  ],
});
