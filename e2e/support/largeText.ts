/** The props that React keeps on a DOM element's fiber and on those of its ancestors. */
interface Fiber {
  memoizedProps?: { maxFontSizeMultiplier?: number; allowFontScaling?: boolean };
  return: Fiber | null;
}

/**
 * Runs in the page, before the app. A browser has no system text size, so this scales each text as
 * a phone would, up to its `maxFontSizeMultiplier`, which react-native-web does not put in the DOM.
 */
export function simulateFontScale(fontScale: number): void {
  globalThis.simulatedFontScale = fontScale;
  const scaledSizes = new WeakMap<HTMLElement, string>();

  function getMaxScale(element: HTMLElement): number {
    const [, firstFiber] =
      Object.entries(element).find(([key]) => key.startsWith('__reactFiber')) ?? [];
    for (let fiber: Fiber | null = firstFiber; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return fontScale;
  }

  function scaleTexts(): void {
    for (const element of Array.from(
      document.querySelectorAll<HTMLElement>('[style*="font-size"]'),
    )) {
      const { style } = element;
      if (scaledSizes.get(element) === style.fontSize) continue;
      const scale = Math.min(fontScale, getMaxScale(element));
      style.fontSize = `${parseFloat(style.fontSize) * scale}px`;
      if (style.lineHeight) style.lineHeight = `${parseFloat(style.lineHeight) * scale}px`;
      scaledSizes.set(element, style.fontSize);
    }
  }

  new MutationObserver(scaleTexts).observe(document, {
    childList: true,
    subtree: true,
    attributeFilter: ['style'],
  });
}
