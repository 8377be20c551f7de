import { defineConfig } from '@playwright/test';

import { BROWSER_OPTIONS, PHONE_OPTIONS, PREVIEW_URL } from './e2e/support/browser';

const SCREENSHOT_SIZES = [
  { width: 320, height: 694 },
  { width: 390, height: 844 },
  { width: 430, height: 932 },
];

export default defineConfig({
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
      use: { contextOptions: { reducedMotion: 'reduce' } },
    },
    ...SCREENSHOT_SIZES.flatMap((viewport) =>
      (['light', 'dark'] as const).map((colorScheme) => ({
        name: `screenshots-${viewport.width}-${colorScheme}`,
        testMatch: '*.capture.ts',
        timeout: 300_000,
        use: {
          viewport,
          colorScheme,
          deviceScaleFactor: 2,
          contextOptions: { reducedMotion: 'reduce' as const },
        },
      })),
    ),
  ],
});
