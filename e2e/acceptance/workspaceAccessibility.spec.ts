import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { API_URL, WORKSPACE_URL } from '../support/addresses';
import { clickButton, getButton } from '../support/controls';
import { closeEntriesAndPublish, getUnplayedMatches, selectSlotAction, submitScores } from '../support/draws';
import { createDrawnEvent, createEventWithEntries, createOpenEvent, findSeedTournament } from '../support/events';
import { expect, test } from '../support/fixtures';
import { openUmpirePad } from '../support/matchDay';
import { DOUBLES_CATEGORY, PAIR_NAMES, PLAYER_NAMES, TEAM_CATEGORY, TEAM_ENTRY_NAMES } from '../support/sampleData';
import { createScheduledEvent, getBoardCell, startAutoSchedule } from '../support/schedule';
import { getSeedUser } from '../support/users';
import { VIEWPORTS } from '../support/viewports';
import { openEventPage, openSidebarPage, openWorkspace, submitDialog, uploadEntryList } from '../support/workspace';

const VARIANTS = [
  { colorScheme: 'dark', viewport: VIEWPORTS.smallPhone },
  { colorScheme: 'light', viewport: VIEWPORTS.laptop },
] as const;

test.use({ viewport: VIEWPORTS.laptop });

/** axe would measure the contrast of a colour in the middle of its transition. */
async function waitForTransitions(page: Page) {
  await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))));
  await expect
    .poll(() => page.evaluate(() => document.getAnimations().some((animation) => animation instanceof CSSTransition)))
    .toBe(false);
}

async function listSeriousViolations(page: Page) {
  // These pages have no frames, and legacy mode saves opening a blank page for each analysis.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

/** Waits for `loadedText`, then runs axe and checks that the page does not scroll sideways, in each of `VARIANTS`. */
async function expectAccessible(page: Page, loadedText: string) {
  await page.getByText(loadedText).filter({ visible: true }).first().waitFor();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);

  for (const { colorScheme, viewport } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await waitForTransitions(page);

    const description = `"${loadedText}" in ${colorScheme}`;
    expect.soft(await listSeriousViolations(page), description).toEqual([]);
    expect.soft(await page.evaluate(() => document.documentElement.scrollWidth), description).toBe(viewport.width);
  }
}

test('the public pages are accessible', async ({ page }) => {
  const { event } = await findSeedTournament();
  const loadedTextsByUrl = {
    [`${WORKSPACE_URL}/`]: 'Send code',
    [`${WORKSPACE_URL}/unknown`]: 'Page not found',
    [`${WORKSPACE_URL}/display/${event.id}`]: 'Court 1',
    [`${API_URL}/share/events/${event.id}`]: event.name,
    [`${API_URL}/privacy`]: 'Your privacy',
  };

  for (const [url, loadedText] of Object.entries(loadedTextsByUrl)) {
    await page.goto(url);
    await expectAccessible(page, loadedText);
  }
});

test('the pages outside an event are accessible', async ({ page }) => {
  await openWorkspace(page, getSeedUser('olivia'), 'bwf-upload');
  await expectAccessible(page, 'New import');
  await openSidebarPage(page, 'Moderation');
  await expectAccessible(page, 'Reported content');
  await openSidebarPage(page, 'Account');
  await expectAccessible(page, 'Signed in as');
  await openSidebarPage(page, 'Tournaments');
  await expectAccessible(page, 'Riverside Winter Open');
  await clickButton(page, 'New tournament');
  await clickButton(page, 'Create tournament');
  await expectAccessible(page, 'Enter the venue');
});

test('the overview, settings and categories are accessible', async ({ page }) => {
  await openEventPage(page, await createDrawnEvent(PLAYER_NAMES.slice(0, 2)), 'overview');
  await expectAccessible(page, 'Next step');
  await openSidebarPage(page, 'Settings');
  await expectAccessible(page, 'Run it again');
  await page.getByRole('radio', { name: 'Staff' }).click();
  await expectAccessible(page, 'Who has access');
  await page.getByRole('radio', { name: 'Audit log' }).click();
  await expectAccessible(page, 'published the draw');
  await openSidebarPage(page, 'Categories');
  await expectAccessible(page, '2 of 16 entries');
  await clickButton(page, 'Add category');
  await page.getByLabel('Discipline').selectOption('team');
  await expectAccessible(page, 'Add a rubber');
});

test('the entries and their import are accessible', async ({ page }) => {
  await openEventPage(page, await createOpenEvent(), 'entries/import');
  await uploadEntryList(page, ['Category,Name', 'MS A,Ivo Lang', 'Veterans,Kit Moss']);
  await expectAccessible(page, 'Ready to import');
  await clickButton(page, 'Import 1 entry');
  await page.getByLabel('Select all').check();
  await clickButton(page, 'Dismiss');
  await expectAccessible(page, '1 selected');
  await page.getByRole('link', { name: 'Ivo Lang' }).click();
  await expectAccessible(page, 'History');
  await submitDialog(page, 'Close');
  await clickButton(page, 'Add entries');
  await clickButton(page, 'Add club and details');
  await expectAccessible(page, 'Entry fee paid');
});

test('the draws and their dialogs are accessible', async ({ page }) => {
  await openEventPage(page, await createEventWithEntries(PLAYER_NAMES.slice(0, 3)), 'draws');
  await expectAccessible(page, 'Unseeded (3)');
  await clickButton(page, 'Make the draw');
  await expectAccessible(page, 'To swap two positions');
  await closeEntriesAndPublish(page);
  await getUnplayedMatches(page).click();
  await submitScores(page, '2120');
  await expectAccessible(page, 'Invalid score');
  await clickButton(page, 'Cancel');
  await submitDialog(page, 'Discard');
  await clickButton(page, 'Change draw');
  await selectSlotAction(page, PLAYER_NAMES[0], 'Withdraw');
  await expectAccessible(page, 'What will change');
});

test('a group of teams, its tie and its line-ups are accessible', async ({ page }) => {
  await openEventPage(page, await createDrawnEvent(TEAM_ENTRY_NAMES, { ...TEAM_CATEGORY, format: 'groups' }), 'draws');
  await expectAccessible(page, 'W–L');
  await getUnplayedMatches(page).first().click();
  await expectAccessible(page, 'Set line-ups');
  await clickButton(page, 'Set line-ups');
  await expectAccessible(page, 'Save line-ups');
});

test('the schedule is accessible', async ({ page }) => {
  await openEventPage(page, await createScheduledEvent(), 'schedule/setup');
  await expectAccessible(page, 'to spare');
  await openSidebarPage(page, 'Schedule');
  await getBoardCell(page, 'MS A Final').click();
  await expectAccessible(page, 'Move to…');
  await startAutoSchedule(page);
  await expectAccessible(page, 'Every match fits');
});

test('the printed documents are accessible', async ({ page }) => {
  await openEventPage(page, await createScheduledEvent(), 'print');
  await expectAccessible(page, 'Main draw');
  for (const [name, loadedText] of [
    ['Order of play', '3 matches'],
    ['Score sheets', 'Score on a phone'],
    ['Poster', 'When am I on?'],
  ]) {
    await page.getByRole('radio', { name }).click();
    await expectAccessible(page, loadedText);
  }
});

test('the match day pages are accessible', async ({ page }) => {
  const tournament = await createDrawnEvent(PAIR_NAMES.slice(-4), DOUBLES_CATEGORY);
  const pad = await openUmpirePad(page, tournament);
  await expectAccessible(page, 'After the toss');
  await pad.clickButton('Start match');
  await expectAccessible(page, 'Score sent');
  await page.getByRole('link', { name: 'Match desk' }).click();
  await expectAccessible(page, 'Ready · 1');
  await openSidebarPage(page, 'Matches');
  await expectAccessible(page, 'To play · 1');
  await getButton(page, 'Set time and court').first().click();
  await expectAccessible(page, 'Start time');
});
