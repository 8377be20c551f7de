import type { Page } from '@playwright/test';

import { type Color, getContrast, MIN_CONTRAST } from '@testing/contrastRatio';

const HIDDEN_TEXT_STYLE = '* { -webkit-text-fill-color: transparent }';

interface TextSample {
  text: string;
  color: Color;
  /** The pixels behind the start, the middle and the end of the text's first line. */
  backgrounds: Color[];
}

/** Returns each visible text whose contrast with the pixels behind it is below 4.5:1. */
export async function listLowContrastTexts(page: Page): Promise<string[]> {
  const screenshot = await page.screenshot({ scale: 'css', style: HIDDEN_TEXT_STYLE });
  const samples = await page.evaluate(sampleTexts, screenshot.toString('base64'));
  return samples
    .map(({ text, color, backgrounds }) => {
      // The median ignores a hairline or a dot that passes behind one sample.
      const contrasts = backgrounds.map((background) => getContrast(color, background));
      return { text, contrast: contrasts.sort((a, b) => a - b)[1] ?? 0 };
    })
    .filter(({ contrast }) => contrast < MIN_CONTRAST)
    .map(({ text, contrast }) => `${contrast.toFixed(2)}:1 ${text}`);
}

/** Runs in the page. Icons, disabled controls and covered texts are left out. */
async function sampleTexts(backgroundPng: string): Promise<TextSample[]> {
  const response = await fetch(`data:image/png;base64,${backgroundPng}`);
  const image = await createImageBitmap(await response.blob());
  const canvas = new OffscreenCanvas(image.width, image.height).getContext('2d', {
    willReadFrequently: true,
  });
  if (!canvas) throw new Error('OffscreenCanvas has no 2d context');
  canvas.drawImage(image, 0, 0);

  const samples: TextSample[] = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const text = node.textContent ?? '';
    const element = node.parentElement;
    if (
      !element ||
      !/[\p{L}\p{N}]/u.test(text) ||
      element.closest('[aria-disabled="true"], [data-testid="control-panel-handle"]')
    )
      continue;
    const range = document.createRange();
    range.selectNode(node);
    const line = range.getClientRects()[0];
    if (!line || !element.checkVisibility({ opacityProperty: true })) continue;
    const y = line.top + line.height / 2;
    if (document.elementFromPoint(line.left + line.width / 2, y) !== element) continue;

    const color = getComputedStyle(element).color.match(/\d+/g)?.map(Number) as Color;
    const backgrounds = [0.1, 0.5, 0.9].map(
      (position) =>
        Array.from(canvas.getImageData(line.left + position * line.width, y, 1, 1).data) as Color,
    );
    samples.push({ text, color, backgrounds });
  }
  return samples;
}
