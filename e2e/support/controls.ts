import type { Locator, Page } from '@playwright/test';

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

export function clickButton(scope: Page | Locator, name: string | RegExp) {
  return getButton(scope, name).click();
}

/** The app's screens beneath the top one stay mounted, so this skips their text. */
export function getVisibleText(page: Page, text: string) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

/** Of several matches, the last is the one in the detail pane, sheet or dialog. */
export function clickLastButton(page: Page, name: string | RegExp) {
  return getButton(page, name).last().click();
}

export function selectTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}
