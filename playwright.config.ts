import { defineConfig } from '@playwright/test';

import { BROWSER_OPTIONS, PHONE_OPTIONS, PREVIEW_URL } from './e2e/support/browser';
import type { PhoneOptions } from './e2e/support/screenshots';

const SCREENSHOT_VARIANTS = {
  '320': { viewport: { width: 320, height: 694 } },
  '360': { viewport: { width: 360, height: 780 } },
  '390': { deviceScaleFactor: 2, checksContrast: true },
  '430': { viewport: { width: 430, height: 932 } },
  'large-text': { fontScale: 2 },
};

export default defineConfig<PhoneOptions>({
  testDir: 'e2e',
  reporter: 'list',
  forbidOnly: true,
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    ...PHONE_OPTIONS,
    launchOptions: BROWSER_OPTIONS,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: 'npm run preview --workspace dev',
    url: PREVIEW_URL,
    reuseExistingServer: Boolean(process.env.PREVIEW_URL),
    timeout: 600_000,
  },
  projects: [
    { name: 'acceptance', testMatch: '*.test.ts' },
    {
      name: 'benchmark',
      testDir: 'bench',
      testMatch: '*.bench.ts',
      timeout: 1_800_000,
    },
    ...Object.entries(SCREENSHOT_VARIANTS).map(([name, options]) => ({
      name: `screenshots-${name}`,
      testMatch: '*.capture.ts',
      timeout: 600_000,
      use: { ...options, contextOptions: { reducedMotion: 'reduce' as const } },
    })),
  ],
});
