import { defineConfig } from '@playwright/test';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 180_000,
  // Longer than the worker's 2 s and the app's 10 s polling intervals together.
  expect: { timeout: 25_000 },
  use: { actionTimeout: 25_000, screenshot: 'only-on-failure' },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: '*.screenshots.ts', timeout: 400_000 },
  ],
});
