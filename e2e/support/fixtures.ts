import { test as baseTest, expect, type Page } from '@playwright/test';

import { simulateFontScale } from './largeText';
import { Phone } from './Phone';
import type { PhoneOptions } from './screenshots';

interface PhoneFixtures {
  phone: Phone;
  /** A second phone with its own storage. */
  otherPhone: Phone;
}

/** Runs the test with a phone, and fails it if the app threw an uncaught error. */
async function providePhone(
  page: Page,
  fontScale: number,
  runTest: (phone: Phone) => Promise<void>,
): Promise<void> {
  const uncaughtErrors: Error[] = [];
  page.on('pageerror', (error) => uncaughtErrors.push(error));
  // Under Metro, saving a source file must not reload the app in the middle of a test.
  await page.routeWebSocket(/\/(hot|message)/, () => undefined);
  if (fontScale !== 1) await page.addInitScript(simulateFontScale, fontScale);
  await runTest(new Phone(page));
  expect(uncaughtErrors).toEqual([]);
}

export const test = baseTest.extend<PhoneFixtures & PhoneOptions>({
  checksContrast: [false, { option: true }],
  fontScale: [1, { option: true }],
  phone: ({ fontScale, page }, runTest) => providePhone(page, fontScale, runTest),
  async otherPhone({ browser, fontScale }, runTest) {
    const context = await browser.newContext();
    await providePhone(await context.newPage(), fontScale, runTest);
    await context.close();
  },
});

export { expect };
