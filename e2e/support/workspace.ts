import { expect, type Locator, type Page } from '@playwright/test';

import { WORKSPACE_URL } from './addresses';
import { clickButton } from './controls';
import { getCurrentDate, parseEntryName } from './events';
import { completeSignIn, storeSession, type TestUser } from './users';

/** Clicks the button `name` in the open dialog, and waits for that dialog to close. */
export async function submitDialog(page: Page, name: string) {
  const button = page.getByRole('dialog').getByRole('button', { name, exact: true });
  await button.click();
  await expect(button).toHaveCount(0);
}

/** Opens the menu of the button `menuName` in `scope`, and selects its item `itemName`. */
export async function selectMenuItem(scope: Page | Locator, menuName: string, itemName: string) {
  await clickButton(scope, menuName);
  const page = 'page' in scope ? scope.page() : scope;
  await page.getByRole('menuitem', { name: itemName }).click();
}

export async function openWorkspace(page: Page, user: TestUser, path = '') {
  await storeSession(page, user);
  await page.goto(`${WORKSPACE_URL}/${path}`);
}

/** Opens `path` of the event's workspace, signed in as its organiser. */
export function openEventPage(page: Page, { organiser, event }, path: string) {
  return openWorkspace(page, organiser, `events/${event.id}/${path}`);
}

/** Follows a link in the sidebar, which needs a laptop's viewport. */
export async function openSidebarPage(page: Page, name: string) {
  await page.getByRole('navigation').getByRole('link', { name, exact: true }).click();
  await expect(page.getByRole('heading', { name, level: 1 })).toBeVisible();
}

/** Signs a new account in to the workspace by email code. */
export async function signInToWorkspace(page: Page, email: string, displayName: string) {
  await page.goto(`${WORKSPACE_URL}/`);
  await completeSignIn(page, email);
  await clickButton(page, 'Sign in');
  await page.getByLabel('Your name').fill(displayName);
  await clickButton(page, 'Continue');
}

/** Creates an event of today from the home page, and returns its id. */
export async function createEventInWorkspace(page: Page, name: string) {
  await clickButton(page, 'New tournament');
  await page.getByLabel('First day').fill(getCurrentDate());
  await page.getByLabel('Tournament name').fill(name);
  await page.getByLabel('Venue').fill('Lakeside Hall');
  await submitDialog(page, 'Create tournament');
  return /events\/([^/]+)/.exec(page.url())[1];
}

/** Adds a category on the Categories page. `discipline` and `format` are the API's values. */
export async function addCategoryInWorkspace(page: Page, { name, discipline, format = 'knockout' }) {
  await clickButton(page, 'Add category');
  await page.getByLabel('Discipline').selectOption(discipline);
  await page.getByLabel('Name', { exact: true }).fill(name);
  await page.getByLabel('Format').selectOption(format);
  await submitDialog(page, 'Save category');
}

/** Types entries into the Entries page's first or filtered category. */
export async function addEntriesInWorkspace(page: Page, entryNames: string[]) {
  await clickButton(page, 'Add entries');
  for (const [entryIndex, entryName] of entryNames.entries()) {
    const { teamName, players } = parseEntryName(entryName);
    if (teamName) await page.getByLabel('Team name').fill(teamName);
    for (const [index, { name }] of players.entries()) {
      await page.getByLabel(`Player ${index + 1}`, { exact: true }).fill(name);
    }
    await page.keyboard.press('Enter');
    await expect(page.getByText(`(${entryIndex + 1} so far)`)).toBeVisible();
  }
  await submitDialog(page, 'Done');
}

export function getEntryLinks(page: Page) {
  return page.getByRole('table', { name: 'Entries' }).getByRole('link');
}

export async function downloadExport(page: Page, itemName: string) {
  const [download] = await Promise.all([page.waitForEvent('download'), selectMenuItem(page, 'Export', itemName)]);
  return download;
}

/** Chooses a CSV file with `lines` on the import page. */
export function uploadEntryList(page: Page, lines: string[], encoding: BufferEncoding = 'utf8') {
  const file = { name: 'entries.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\r\n'), encoding) };
  return page.getByLabel('Choose a file').setInputFiles(file);
}

/** Uploads an invented player's biography and a malformed file on the BWF upload page. */
export async function uploadBwfFiles(page: Page) {
  const biography = { results: { id: 9100001, name_display: 'Quill VANTERPOOL', nationality: 'NED', bio_model: null } };
  const contentsByName = { 'player.json': JSON.stringify(biography), 'truncated.json': '{"results": [' };

  await page.getByLabel('Choose files').setInputFiles(
    Object.entries(contentsByName).map(([name, content]) => ({
      name,
      mimeType: 'application/json',
      buffer: Buffer.from(content),
    })),
  );
  await clickButton(page, 'Import 2 files');
  await expect(page.getByRole('button', { name: 'Import', exact: true })).toBeVisible();
}
