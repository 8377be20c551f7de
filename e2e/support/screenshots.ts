import { expect, type Page, test } from '@playwright/test';

import { listLowContrastTexts } from './contrast';

export interface PhoneOptions {
  /** The system text size; 2 is 200%. */
  fontScale: number;
  /** Whether each screenshot also checks the contrast of its texts. */
  checksContrast: boolean;
}

const PREVIEW_ONLY_STYLE =
  '[data-testid="control-panel-handle"] { display: none } * { outline: none }';
/** Long enough for the screen, and the canvas of a chart, to be drawn. */
const RENDER_DELAY_MS = 300;

/** Saves `screenshots/<variant>-<scheme>/<name>.png` in both color schemes. */
export async function saveScreenshots(page: Page, name: string): Promise<void> {
  const { project } = test.info();
  const { checksContrast } = project.use as Partial<PhoneOptions>;
  const isDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);

  // Starting with the current scheme saves one render of the whole app.
  for (const colorScheme of isDark ? (['dark', 'light'] as const) : (['light', 'dark'] as const)) {
    const path = `${project.name.replace('-', '/')}-${colorScheme}/${name}.png`;
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(RENDER_DELAY_MS);
    await page.screenshot({ path, style: PREVIEW_ONLY_STYLE });
    if (checksContrast) expect.soft(await listLowContrastTexts(page), path).toEqual([]);
  }
}
