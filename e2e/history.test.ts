import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';

const YEAR = new Date().getFullYear() - 1;

async function openHistory(phone: Phone): Promise<void> {
  await phone.createHousehold();
  await phone.setOnline(false);
  // Measurement would render each of the readings.
  await phone.openTab('Account');
  await phone.page.evaluate(async (year) => {
    for (let day = -90; day < 365; day += 4) {
      await preview.addReading('Sam', {
        weightKg: 80,
        takenAt: new Date(year, 0, day, 7).getTime(),
      });
    }
  }, YEAR);
  await phone.openTab('History');
}

async function goToMarch(phone: Phone): Promise<void> {
  await phone.tapButton(/^Go to a month/);
  await phone.selectOption(String(YEAR));
  await phone.tapButton(new RegExp(`^March ${YEAR}`));
}

async function scrollUntilInView(phone: Phone, month: string, deltaY: number): Promise<void> {
  await phone.page.mouse.move(200, 400);
  await expect(async () => {
    await phone.page.mouse.wheel(0, deltaY);
    await expect(phone.getButton(`Go to a month: ${month}`).last()).toBeInViewport({
      timeout: 200,
    });
  }).toPass({ intervals: [0] });
}

/** Returns the name of the day in the row that is nearest to the middle of the screen. */
function getMiddleRowDay(phone: Phone): Promise<string> {
  return phone.page.getByTestId('history-row').evaluateAll((rows) => {
    const getDistance = (row) => Math.abs(row.getBoundingClientRect().top - innerHeight / 2);
    const [middleRow] = rows.sort((first, second) => getDistance(first) - getDistance(second));
    return middleRow.firstElementChild.getAttribute('aria-label');
  });
}

test('History reaches a month in three taps and scrolls both ways from it', async ({ phone }) => {
  await openHistory(phone);

  await goToMarch(phone);

  await expect.poll(() => getMiddleRowDay(phone)).toContain('Mar');
  await scrollUntilInView(phone, `November ${YEAR}`, -600);
  await scrollUntilInView(phone, `October ${YEAR - 1}`, 600);
});

test('History keeps its scroll position during ten minutes on another tab', async ({
  phone,
  page,
}) => {
  await page.clock.install();
  await openHistory(phone);
  await scrollUntilInView(phone, `August ${YEAR}`, 600);
  const day = await getMiddleRowDay(phone);

  await phone.openTab('Account');
  await page.clock.fastForward('10:00');
  await phone.openTab('History');
  await page.evaluate(() => preview.waitForDatabase());

  expect(await getMiddleRowDay(phone)).toBe(day);
});

test('History keeps its scroll position behind Reading detail', async ({ phone, page }) => {
  await openHistory(phone);
  await goToMarch(phone);
  await scrollUntilInView(phone, `August ${YEAR}`, -600);
  const row = page.getByRole('img', { name: await getMiddleRowDay(phone), exact: true });

  await row.click();
  await phone.tapButton('Back');
  await page.evaluate(() => preview.waitForDatabase());

  await expect(row).toBeInViewport();
});
