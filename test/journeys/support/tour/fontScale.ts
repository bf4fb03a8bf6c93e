import type { Page } from '@playwright/test';

interface ReactFiber {
  type: unknown;
  return: ReactFiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/** Runs in the page. Scales each text element as it is added to the document. */
function observeTextElements(fontScale: number): void {
  const scaledElements = new WeakSet<Element>();

  // react-native-web keeps the scaling props out of the DOM, so they are read from the components.
  function getElementScale(element: Element): number {
    const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
    let fiber = (fiberEntry?.[1] as ReactFiber | undefined)?.return;
    for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return fontScale;
  }

  new MutationObserver(() => {
    const newElements = [...document.querySelectorAll<HTMLElement>('[dir], span, input, textarea')].filter(
      (element) => !scaledElements.has(element),
    );
    // All sizes are read before any is written, since a nested text inherits its size.
    const measurements = newElements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight, scale: getElementScale(element) };
    });
    for (const { element, fontSize, lineHeight, scale } of measurements) {
      scaledElements.add(element);
      element.style.fontSize = `calc(${fontSize} * ${scale})`;
      if (lineHeight !== 'normal') element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
    }
  }).observe(document, { childList: true, subtree: true });
}

/** Emulates a phone's text size setting, which react-native-web lacks. Call it before the app opens. */
export async function emulateFontScale(page: Page, fontScale: number): Promise<void> {
  await page.addInitScript(observeTextElements, fontScale);
  // react-native-web's Dimensions reports a constant fontScale.
  await page.route('**/_expo/static/js/web/index-*.js', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replace(/fontScale: ?1,/g, `fontScale:${fontScale},`);
    await route.fulfill({ body, contentType: 'text/javascript; charset=utf-8' });
  });
}
