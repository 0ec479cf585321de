import { defineConfig } from '@playwright/test';
import which from 'which';

export default defineConfig({
  fullyParallel: true,
  timeout: 90_000,
  reporter: 'list',
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 15_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'test/screenshots', testMatch: '*.scenes.ts', timeout: 240_000 },
  ],
});
