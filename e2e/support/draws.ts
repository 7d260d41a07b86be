import { expect, type Locator, type Page } from '@playwright/test';

import { clickButton } from './controls';
import { selectMenuItem } from './workspace';

export function getUnplayedMatches(scope: Page | Locator) {
  return scope.getByRole('button', { name: / against (?!.*, (live|not played))/ });
}

/** Types `keys` into the open result dialog, which has focused its first score, and presses Enter. */
export async function submitScores(page: Page, keys: string) {
  await expect(page.getByRole('textbox', { name: /^Game 1/ }).first()).toBeFocused();
  await page.keyboard.type(keys);
  await page.keyboard.press('Enter');
}

/** Opens the first unplayed match in `scope`, calls `enterResult` with its sides' names, and waits for its card to update. */
export async function completeNextMatch(scope: Page | Locator, enterResult: (sideNames: string[]) => Promise<void>) {
  const name = await getUnplayedMatches(scope).first().getAttribute('aria-label');
  const card = scope.getByRole('button', { name, exact: true });
  const sideNames = /: (.+) against ([^,]+)/.exec(name).slice(1);

  await card.click();
  await enterResult(sideNames);
  await expect(card.page().getByRole('dialog', { name: 'Enter result' })).toHaveCount(0);
  await expect(card).toHaveCount(0);
}

/** Enters `matchCount` results. The side that is first alphabetically wins 21–15, 21–9. */
export async function playMatches(page: Page, matchCount: number, scope: Page | Locator = page) {
  for (let matchIndex = 0; matchIndex < matchCount; matchIndex++) {
    await completeNextMatch(scope, ([nameA, nameB]) => submitScores(page, nameA < nameB ? '2115219' : '1521921'));
  }
}

/** Selects the first players of each roster in the open line-ups dialog. */
export async function selectLineups(page: Page) {
  const selects = page.getByRole('dialog', { name: 'Line-ups' }).getByRole('combobox');
  await selects.first().waitFor();
  for (const select of await selects.all()) {
    const playerNumber = Number((await select.getAttribute('aria-label')).at(-1));
    await select.selectOption({ index: playerNumber });
  }
}

export function getSlot(page: Page, position: number) {
  return page.getByRole('button', { name: `Position ${position}:` });
}

export async function readSlotName(page: Page, position: number) {
  return (await getSlot(page, position).getAttribute('aria-label')).split(': ')[1];
}

export function selectSlotAction(page: Page, entryName: string, actionName: string) {
  return selectMenuItem(page, `Change ${entryName}`, actionName);
}

export async function closeEntriesAndPublish(page: Page) {
  await clickButton(page, 'Publish');
  await clickButton(page, 'Close entries and publish');
  await expect(page.getByText('Published', { exact: true })).toBeVisible();
}
