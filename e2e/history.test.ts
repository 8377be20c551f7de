import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';

const YEAR = new Date().getFullYear() - 1;

async function openHistory(phone: Phone): Promise<void> {
  await phone.createHousehold();
  await phone.setOnline(false);
  await phone.page.evaluate(async (year) => {
    for (let day = -90; day < 365; day += 2) {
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

/** Returns the name of the day in the row at the middle of the screen. */
function getMiddleRowDay(phone: Phone): Promise<string | undefined> {
  return phone.page.evaluate(() =>
    document
      .elementFromPoint(200, 400)
      ?.closest('[data-testid="history-row"]')
      ?.firstElementChild.getAttribute('aria-label'),
  );
}

test('History reaches a month in three taps and scrolls both ways from it', async ({ phone }) => {
  await openHistory(phone);

  await goToMarch(phone);

  await expect.poll(() => getMiddleRowDay(phone)).toContain('Mar');
  await scrollUntilInView(phone, `November ${YEAR}`, -600);
  await scrollUntilInView(phone, `October ${YEAR - 1}`, 600);
});

test('History keeps its scroll position while another tab is open', async ({ phone, page }) => {
  await openHistory(phone);
  await scrollUntilInView(phone, `August ${YEAR}`, 600);
  const header = phone.getButton(`Go to a month: August ${YEAR}`).first();
  const { y } = await header.boundingBox();

  await phone.openTab('Trend');
  await expect(page.getByTestId('history-list')).toBeHidden();
  await phone.openTab('History');

  await expect.poll(async () => (await header.boundingBox()).y).toBeCloseTo(y, 0);
});
