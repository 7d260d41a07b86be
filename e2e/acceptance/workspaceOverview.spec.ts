import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { clickButton } from '../support/controls';
import { submitScores } from '../support/draws';
import { createEntrant, submitEntry } from '../support/entries';
import {
  addCategory,
  addEntries,
  createDrawnEvent,
  createEventWithEntries,
  createOpenEvent,
  findSeedTournament,
  listEventEntries,
} from '../support/events';
import { expect, test } from '../support/fixtures';
import { DOUBLES_CATEGORY, PLAYER_NAMES, TEAM_ENTRY_NAMES } from '../support/sampleData';
import { createFutureEvent, publishSchedule, startAutoSchedule } from '../support/schedule';
import { generateEmail } from '../support/users';
import { VIEWPORTS } from '../support/viewports';
import {
  addEntriesInWorkspace,
  downloadExport,
  getEntryLinks,
  openEventPage,
  openSidebarPage,
  selectMenuItem,
  submitDialog,
} from '../support/workspace';

test.use({ viewport: VIEWPORTS.laptop });

async function changeStatus(page: Page, actionName: string) {
  await clickButton(page, actionName);
  await submitDialog(page, actionName);
}

async function followOverviewLink(page: Page, name: string) {
  await openSidebarPage(page, 'Overview');
  await page.getByRole('main').getByRole('link', { name }).click();
}

test('the next steps lead a knockout and a 3v3 group from their entries to exported results', async ({ page }) => {
  test.slow();
  const tournament = await createFutureEvent(2);
  const category = await addCategory(tournament, { name: 'Triples', discipline: '3v3', format: 'groups' });
  await openEventPage(page, tournament, `entries?category=${category.id}`);
  await addEntriesInWorkspace(page, TEAM_ENTRY_NAMES.slice(1));
  await openSidebarPage(page, 'Overview');
  await changeStatus(page, 'Close entries');

  for (const name of ['MS A', 'Triples']) {
    await followOverviewLink(page, 'Make draws');
    await expect(page.getByRole('radio', { name })).toBeChecked();
    await clickButton(page, 'Make the draw');
    await clickButton(page, 'Publish');
    await submitDialog(page, 'Publish draw');
    await openSidebarPage(page, 'Overview');
    await expect(page.getByRole('link', { name })).toContainText('draw published');
  }

  await followOverviewLink(page, 'Schedule matches');
  await startAutoSchedule(page);
  await clickButton(page, 'Apply');
  await publishSchedule(page);
  await openSidebarPage(page, 'Overview');
  await page.getByText('Everything is ready').waitFor();
  await changeStatus(page, 'Start tournament');

  await followOverviewLink(page, 'Open match desk');
  for (const readyCount of [2, 1]) {
    await page.getByText(`Ready · ${readyCount}`).waitFor();
    await selectMenuItem(
      page.getByRole('region', { name: 'Queue' }).getByRole('article').first(),
      'More actions',
      'Enter result',
    );
    await submitScores(page, '2115219');
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
  await openSidebarPage(page, 'Overview');
  await page.getByText('Every match has been played').waitFor();
  await changeStatus(page, 'Finish tournament');

  const csvFile = await downloadExport(page, 'Results as CSV');
  expect(readFileSync(await csvFile.path(), 'utf8')).toMatch(/MS A.*Triples/s);
  const workbook = await downloadExport(page, 'Results as Excel');
  expect(workbook.suggestedFilename()).toBe('lakeside-open-results.xlsx');
});

test('the status moves back from finished to draft', async ({ page }) => {
  await openEventPage(page, await createOpenEvent(), 'overview');

  for (const [actionName, expectedStatus] of [
    ['Close entries', 'Entries closed'],
    ['Start tournament', 'On now'],
    ['Finish tournament', 'Finished'],
    ['Resume tournament', 'On now'],
    ['Undo start', 'Entries closed'],
    ['Reopen entries', 'Open for entries'],
    ['Back to draft', 'Draft'],
  ]) {
    await changeStatus(page, actionName);
    await expect(page.locator('[aria-current="step"]')).toContainText(expectedStatus);
  }
});

test('finishing early warns of the matches without a result', async ({ page }) => {
  await openEventPage(page, await createDrawnEvent(PLAYER_NAMES.slice(0, 3)), 'overview');

  await clickButton(page, 'Finish tournament');

  await expect(page.getByRole('dialog')).toContainText('2 matches have no result yet');
});

test('each attention item about entries opens the entries that it counts', async ({ page }) => {
  const [submitter, entrant] = await Promise.all([createEntrant('Tess Quinn'), createEntrant('Wren Abel')]);
  const tournament = await createEventWithEntries(['Ivo Lang', 'Kit Moss']);
  const [paidEntry, rejectedEntry] = await listEventEntries(tournament);
  await tournament.organiser.api.patch(`/organiser/entries/${paidEntry.id}`, { isPaid: true });
  await tournament.organiser.api.post(`/organiser/entries/${rejectedEntry.id}/reject`);
  await submitEntry(submitter, await addCategory(tournament, DOUBLES_CATEGORY), [generateEmail()]);
  await submitEntry(entrant, tournament.category);
  await openEventPage(page, tournament, 'overview');

  for (const [linkName, expectedNames] of Object.entries({
    '1 entry to review': ['Wren Abel'],
    '1 entry waiting for a partner': ['Tess Quinn'],
    '1 entry with a gender mismatch': ['Wren Abel'],
    '2 entries unpaid': ['Wren Abel', 'Tess Quinn'],
  })) {
    await followOverviewLink(page, linkName);
    await expect(getEntryLinks(page)).toHaveText(expectedNames);
  }
});

test('each attention item about a draw opens the page that resolves it', async ({ page }) => {
  const tournament = await createDrawnEvent(PLAYER_NAMES.slice(0, 2));
  const category = await addCategory(tournament, { name: 'MS B' });
  await addEntries({ ...tournament, category }, ['Ivo Lang']);
  await openEventPage(page, tournament, 'overview');

  await followOverviewLink(page, '1 match without a time');
  await expect(page.getByRole('region', { name: 'Not scheduled' })).toContainText(PLAYER_NAMES[0]);

  await followOverviewLink(page, 'MS B has too few entries');
  await addEntriesInWorkspace(page, ['Kit Moss']);
  await tournament.organiser.api.post(`/organiser/categories/${category.id}/draws`);
  await addEntries({ ...tournament, category }, ['Abe Ford']);

  await followOverviewLink(page, '1 entry not in the MS B draw');
  await selectMenuItem(page, 'More draw actions', 'Delete draft');
  await submitDialog(page, 'Delete draft');
  await expect(page.getByRole('heading', { name: 'Unseeded (3)' })).toBeVisible();
});

test('a page’s code is requested only when the page is opened', async ({ page }) => {
  const pageChunkNames = [];
  page.on('request', (request) => pageChunkNames.push(...(request.url().match(/\w+Page(?=-.+\.js$)/) ?? [])));

  await openEventPage(page, await findSeedTournament(), 'overview');
  await page.getByText('Next step').waitFor();
  expect(pageChunkNames).toEqual(['OverviewPage']);

  await openSidebarPage(page, 'Categories');
  expect(pageChunkNames).toEqual(['OverviewPage', 'CategoriesPage']);
});
