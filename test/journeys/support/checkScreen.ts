import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import path from 'node:path';

/** A valid hint on Android and iOS, which react-native-web passes to the DOM untranslated. */
const NATIVE_AUTOFILL_HINT = /^autocomplete-valid: .*autocomplete="birthdate-full"/;

async function saveScreenshot(page: Page, name: string, outputDirectory: string): Promise<void> {
  const isDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  const fileName = `${name}-${isDark ? 'dark' : 'light'}-${page.viewportSize()?.width}.png`;
  await page.screenshot({ path: path.join(outputDirectory, fileName), animations: 'disabled' });
}

async function listSevereViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).options({ resultTypes: ['violations'] }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`))
    .filter((violation) => !NATIVE_AUTOFILL_HINT.test(violation));
}

/** Runs in the page. Lists text that crosses the viewport's edge outside any horizontal scroller. */
function listHorizontalOverflow(): string[] {
  const { scrollWidth, clientWidth } = document.documentElement;
  if (scrollWidth > clientWidth) return [`The document is ${scrollWidth} px wide`];

  const overflowingTexts: string[] = [];
  for (const element of document.body.querySelectorAll('*')) {
    if (element.childElementCount > 0 || !element.textContent || element.closest('[aria-hidden="true"]'))
      continue;
    if (element.getBoundingClientRect().right <= clientWidth + 1) continue;
    let ancestor = element.parentElement;
    while (ancestor && !['auto', 'scroll'].includes(getComputedStyle(ancestor).overflowX)) {
      ancestor = ancestor.parentElement;
    }
    if (!ancestor) overflowingTexts.push(element.textContent);
  }
  return overflowingTexts;
}

/** Checks accessibility and layout. Saves a screenshot named after `name` if SCREENSHOT_DIR is set. */
export async function checkScreen(page: Page, name: string): Promise<void> {
  if (process.env.SCREENSHOT_DIR) await saveScreenshot(page, name, process.env.SCREENSHOT_DIR);
  expect.soft(await listSevereViolations(page), `axe violations on ${name}`).toEqual([]);
  expect.soft(await page.evaluate(listHorizontalOverflow), `horizontal overflow on ${name}`).toEqual([]);
}
