import path from 'node:path';

import { expect, type Page } from '@playwright/test';

export const PHOTO_PATH = path.resolve(__dirname, '../../packages/mobile/assets/icon.png');

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Of several matches, presses the last: the one in the detail pane, sheet or dialog. */
export function pressButton(page: Page, name: string | RegExp) {
  return getButton(page, name).last().click();
}

export function selectTab(page: Page, name: string | RegExp) {
  return page.getByRole('tab', { name }).click();
}

/** The screens beneath the top one stay mounted, so this skips their text. */
export function getVisibleText(page: Page, text: string) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function waitForScreen(page: Page) {
  await page.locator('#root > *').filter({ visible: true }).first().waitFor();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
}
