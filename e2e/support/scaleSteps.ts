import { expect } from '@playwright/test';

import type { MeasurementFields } from '@dev/scale/frameEncoder';

import type { Phone } from './Phone';

/** Wakes the scale and waits until the app is connected to it. */
export async function connectScale({ page }: Phone): Promise<void> {
  await page.evaluate(() => preview.platform.bluetooth.wakeScale());
  const getStatus = (): Promise<string> =>
    page.evaluate(async () => (await preview.getServices()).scale.getState().status);
  await expect.poll(getStatus, { timeout: 40_000 }).toBe('connected');
}

/** Wakes the scale and sends one stable frame, without the 7 s of a whole weigh-in. */
export async function sendStableFrame(phone: Phone, fields: MeasurementFields): Promise<void> {
  await connectScale(phone);
  await phone.page.evaluate((frame) => preview.platform.bluetooth.sendFrame(frame), fields);
}
