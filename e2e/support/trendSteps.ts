import type { Locator } from '@playwright/test';

import type { Phone } from './Phone';

interface PastWeighIn {
  daysAgo: number;
  /** The local hour; by default 7. */
  hour?: number;
  weightKg: number;
}

/** Adds scale readings for the member called `name`, at times in the phone's time zone. */
export async function addPastReadings(
  phone: Phone,
  name: string,
  weighIns: PastWeighIn[],
): Promise<void> {
  await phone.page.evaluate(
    async (input) => {
      for (const { daysAgo, hour = 7, weightKg } of input.weighIns) {
        const date = new Date(preview.platform.clock.getTime());
        date.setDate(date.getDate() - daysAgo);
        await preview.addReading(input.name, { takenAt: date.setHours(hour, 0, 0, 0), weightKg });
      }
    },
    { name, weighIns },
  );
}

/** Creates the sample household with Sam's eight years, offline so that nothing uploads. */
export async function createOfflineHousehold(phone: Phone): Promise<void> {
  await phone.createAccount();
  await phone.getField('Name').waitFor();
  await phone.setOnline(false);
  await phone.page.evaluate(() => preview.addSampleHousehold());
}

/** The plot. Its accessible name is the chart's text summary. */
export function getChart(phone: Phone): Locator {
  return phone.page.getByTestId('trend-summary');
}

/** Drags from the middle of the plot to `position`, from 0 to 1, and keeps the pointer down. */
export async function dragAcrossChart(phone: Phone, position: number): Promise<void> {
  const box = await getChart(phone).boundingBox();
  if (!box) throw new Error('The element with testID=trend-summary is not visible');
  const y = box.y + box.height / 2;
  await phone.page.mouse.move(box.x + box.width / 2, y);
  await phone.page.mouse.down();
  await phone.page.mouse.move(box.x + box.width * position, y, { steps: 8 });
}
