import path from 'node:path';

import { expect, type Page, test as baseTest } from '@playwright/test';

const SCREENSHOT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const LAYOUT_SETTLE_MS = 400;

/** The browser has no font scale, so this multiplies the size of the text on the page, icons and avatars aside. */
function scaleText(page: Page, textScale: number) {
  return page.evaluate((scale) => {
    const elements = [...document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] span, input, textarea')];
    const sizedElements = elements
      .filter(
        (element) => !element.dataset.isScaled && !element.closest('[aria-hidden="true"], [role="tab"][aria-label]'),
      )
      .map((element) => ({ element, fontSize: parseFloat(getComputedStyle(element).fontSize) }));

    for (const { element, fontSize } of sizedElements) {
      element.dataset.isScaled = 'true';
      Object.assign(element.style, {
        fontSize: `${fontSize * (fontSize >= 20 ? Math.min(scale, 1.6) : scale)}px`,
        lineHeight: '1.3',
      });
    }
  }, textScale);
}

export const test = baseTest.extend({
  textScale: [1, { option: true }],

  /** Any uncaught exception on the page fails the test. */
  page: async ({ page }, provide) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    await provide(page);
    expect(pageErrors).toEqual([]);
  },

  /** Opens a page with its own storage, for a second person or device. */
  openSecondPage: async ({ browser }, provide) => {
    const contexts = [];
    await provide(async (options = {}) => {
      contexts.push(await browser.newContext(options));
      return contexts.at(-1).newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  /** Saves `screenshots/<variant>/<name>.png`, once nothing is loading unless `isLoading` is set. */
  captureScreen: async ({ page, textScale }, provide, testInfo) => {
    if (textScale !== 1) {
      await page.addInitScript((scale) => localStorage.setItem('featherline.preview-font-scale', scale), textScale);
    }
    await provide(async (name: string, { isLoading = false } = {}) => {
      await page.locator('#root > *, body > main').filter({ visible: true }).first().waitFor();
      await page.waitForTimeout(LAYOUT_SETTLE_MS);
      if (!isLoading) await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
      await page.evaluate(() => document.fonts.ready);
      if (textScale !== 1) await scaleText(page, textScale);
      await page.waitForTimeout(LAYOUT_SETTLE_MS);

      const variant = testInfo.project.name.replace('screenshots-', '');
      await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, variant, `${name}.png`) });
    });
  },
});

export { expect };
