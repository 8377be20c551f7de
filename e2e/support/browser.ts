import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import which from 'which';

/** Set `PREVIEW_URL` to test a running preview instead of a fresh production build. */
export const PREVIEW_URL = process.env.PREVIEW_URL ?? 'http://localhost:8090';

export const BROWSER_OPTIONS: LaunchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  // Skia draws the charts with WebGL, which needs the software renderer without a GPU.
  args: ['--enable-unsafe-swiftshader', '--disable-gpu-compositing', '--disable-quic'],
};

export const PHONE_OPTIONS = {
  baseURL: PREVIEW_URL,
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'America/New_York',
} satisfies BrowserContextOptions;
