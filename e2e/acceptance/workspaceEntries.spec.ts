import { readFileSync } from 'node:fs';

import { clickButton } from '../support/controls';
import { answerInvite, createEntrant, listOwnEntries, submitEntry } from '../support/entries';
import {
  addCategory,
  addEntries,
  createDrawnEvent,
  createEventWithEntries,
  createOpenEvent,
  listEventEntries,
  publishDraws,
} from '../support/events';
import { expect, test } from '../support/fixtures';
import { DOUBLES_CATEGORY, PAIR_NAMES } from '../support/sampleData';
import { generateName } from '../support/users';
import { VIEWPORTS } from '../support/viewports';
import {
  addEntriesInWorkspace,
  downloadExport,
  getEntryLinks,
  openEventPage,
  selectMenuItem,
  submitDialog,
  uploadEntryList,
} from '../support/workspace';

test.use({ viewport: VIEWPORTS.laptop });

async function registerPlayer(category, name, gender = 'm') {
  const user = await createEntrant(name, gender);
  await submitEntry(user, category);
  return user;
}

test('an organiser reviews details, rejects with a reason and approves in bulk', async ({ page }) => {
  const tournament = await createOpenEvent();
  const [ivo, , wren] = await Promise.all([
    registerPlayer(tournament.category, 'Ivo Lang'),
    registerPlayer(tournament.category, 'Kit Moss'),
    registerPlayer(tournament.category, 'Wren Abel', 'f'),
  ]);
  await openEventPage(page, tournament, 'overview');

  await page.getByRole('link', { name: '3 entries to review' }).click();
  await page.getByRole('link', { name: 'Wren Abel' }).click();
  const drawer = page.getByRole('dialog', { name: 'Wren Abel' });
  await expect(drawer).toContainText(/Gender mismatch.*Female.*1994.*07700 900123/);
  await clickButton(drawer, 'Reject');
  await page.getByLabel('Reason').fill('Please enter WS A.');
  await submitDialog(page, 'Reject 1 entry');
  await expect(drawer).toContainText('Robin Hale rejected Wren Abel');
  await page.keyboard.press('Escape');

  await expect(getEntryLinks(page)).toHaveCount(2);
  await page.getByLabel('Select all').check();
  await clickButton(page.getByRole('group', { name: '2 selected' }), 'Approve');
  await expect(page.getByText('2 entries approved')).toBeVisible();

  expect(await listOwnEntries(ivo)).toMatchObject([{ status: 'approved' }]);
  expect(await listOwnEntries(wren)).toMatchObject([{ status: 'rejected', statusReason: 'Please enter WS A.' }]);
});

test('entries typed by hand can be marked as paid, and filters survive a reload', async ({ page }) => {
  await openEventPage(page, await createOpenEvent({ category: { name: 'MD A', discipline: 'MD' } }), 'entries');
  await addEntriesInWorkspace(page, ['Ivo Lang / Kit Moss', 'Abe Lang / Cal Ford', 'Dov Hart / Eli Shaw']);

  await page.getByLabel('Paid: Ivo Lang').check();
  await expect(page.getByText('3 entries · 1 paid')).toBeVisible();
  await page.getByLabel('Filter by payment').selectOption('Unpaid');
  await page.getByRole('searchbox').fill('lang');
  await expect(getEntryLinks(page)).toHaveText(['Abe Lang / Cal Ford']);

  await page.reload();
  await expect(getEntryLinks(page)).toHaveText(['Abe Lang / Cal Ford']);
});

test('a name that is already entered can be added as a different person', async ({ page }) => {
  const tournament = await createOpenEvent();
  await addEntries(tournament, ['Ivo Lang']);
  await openEventPage(page, tournament, 'entries');

  await clickButton(page, 'Add entries');
  await page.getByLabel('Player 1').fill('Ivo Lang');
  await page.keyboard.press('Enter');
  await page.getByLabel('Club').focus();
  await page.getByLabel('A different person').check();
  await clickButton(page, 'Add entry');

  await expect(getEntryLinks(page)).toHaveText(['Ivo Lang', 'Ivo Lang']);
  await expect(page.getByLabel('Player 1')).toBeFocused();
});

test('an entry is moved, seeded and corrected from its details', async ({ page }) => {
  const tournament = await createOpenEvent();
  await addCategory(tournament, { name: 'MS B' });
  await addEntries(tournament, ['Ivo Lnag']);
  await openEventPage(page, tournament, 'entries');
  await getEntryLinks(page).click();

  await clickButton(page, 'Move');
  await page.getByLabel('New category').selectOption('MS B');
  await page.keyboard.press('Escape');
  await submitDialog(page, 'Keep editing');
  await submitDialog(page, 'Move entry');
  await clickButton(page, 'Edit');
  await page.getByLabel('Seed').fill('2');
  await submitDialog(page, 'Save entry');
  await clickButton(page, 'Correct the details of Ivo Lnag');
  await page.getByLabel('Name', { exact: true }).fill('Ivo Lang');
  await submitDialog(page, 'Save details');

  expect(await listEventEntries(tournament)).toMatchObject([
    { categoryName: 'MS B', seed: 2, members: [{ player: { name: 'Ivo Lang' } }] },
  ]);
});

test('after publication, a new entry is a reserve that can take a withdrawn entry’s position', async ({ page }) => {
  const tournament = await createOpenEvent();
  await addEntries(tournament, ['Ivo Lang', 'Kit Moss', 'Abe Ford', 'Dov Hart']);
  await publishDraws(tournament);
  await openEventPage(page, tournament, 'entries');
  await addEntriesInWorkspace(page, ['Eli Shaw']);

  await page.getByRole('link', { name: 'Kit Moss' }).click();
  await clickButton(page, 'Withdraw');
  await clickButton(page.getByRole('dialog', { name: 'Withdraw Kit Moss?' }), 'Withdraw');
  await expect(page.getByText('Robin Hale withdrew Kit Moss')).toBeVisible();
  await clickButton(page, 'Close');

  await expect(page.getByRole('row', { name: 'Eli Shaw' })).toContainText('Reserve');
  await page.getByRole('link', { name: 'Eli Shaw' }).click();
  await clickButton(page, 'Bring into the draw');
  const slotSelect = page.getByLabel('In place of');
  await slotSelect.selectOption(await slotSelect.getByRole('option', { name: 'Kit Moss' }).textContent());
  await submitDialog(page, 'Preview change');
  await submitDialog(page, 'Bring in');

  await expect(page.getByText('Robin Hale brought in Eli Shaw from the reserves')).toBeVisible();
});

test('an import stores nothing until its corrected preview is confirmed', async ({ page }) => {
  const tournament = await createOpenEvent();
  await openEventPage(page, tournament, 'entries/import');

  await uploadEntryList(
    page,
    ['Category;Name;Verein;Birth year', 'Herren;Jürgen Böll;BC Nord;1990', 'Herren;Kit Moss;BC Süd;soon'],
    'latin1',
  );
  await expect(page.getByLabel('Text encoding')).toHaveValue('cp1252');
  await page.getByLabel('Category for Herren').selectOption('MS A');
  await page.getByLabel('Meaning of Verein').selectOption('Club');
  await expect(page.getByRole('group', { name: 'Row 2' })).toContainText(/BC Nord.*Ready/);
  await expect(page.getByRole('group', { name: 'Row 3' })).toContainText(/Problem.*birth year/i);
  expect(await listEventEntries(tournament)).toEqual([]);

  await clickButton(page, 'Import 1 entry');

  await expect(page.getByRole('row', { name: 'Jürgen Böll' })).toContainText('BC Nord');
});

test('an import waits for the answer to a question about namesakes', async ({ page }) => {
  const tournament = await createOpenEvent();
  await addCategory(tournament, { name: 'MS B' });
  await openEventPage(page, tournament, 'entries/import');

  await uploadEntryList(page, ['Category,Name,Club', 'MS A,Ivo Lang,North', 'MS A,Ivo Lang,South', 'MS B,Ivo Lang,']);
  await expect(page.getByRole('button', { name: 'Import 2 entries' })).toBeDisabled();
  await page.getByRole('radio', { name: 'Ivo Lang · South' }).check();
  await clickButton(page, 'Import 3 entries');

  await expect(page.getByRole('row', { name: 'MS B' })).toContainText('South');
});

test('a long list is shown in pages and exported whole', async ({ page }) => {
  const names = Array.from({ length: 101 }, (_, index) => `Entrant ${100 + index}`);
  await openEventPage(page, await createOpenEvent({ category: { maxEntries: 128 } }), 'entries/import');
  await uploadEntryList(page, ['Category,Name', ...names.map((name) => `MS A,${name}`)]);
  await clickButton(page, 'Import 101 entries');

  await page.getByLabel('Order').selectOption('By name');
  await expect(getEntryLinks(page)).toHaveText(names.slice(0, 100));
  await clickButton(page, 'Next');
  await expect(getEntryLinks(page)).toHaveText(['Entrant 200']);

  const download = await downloadExport(page, 'Entries as CSV');
  expect(download.suggestedFilename()).toBe('lakeside-open-entries.csv');
  expect(readFileSync(await download.path(), 'utf8').match(/Entrant \d+/g)).toHaveLength(101);
});

test('entries marked as paid in bulk keep the mark through an XLSX export and import', async ({ page }) => {
  await openEventPage(page, await createEventWithEntries(['Ivo Lang', 'Kit Moss']), 'entries');
  await page.getByLabel('Select all').check();
  await selectMenuItem(page, 'More actions', 'Mark as paid');
  await expect(page.getByText('2 entries · 2 paid')).toBeVisible();

  const workbook = await downloadExport(page, 'Entries as Excel');
  const workbookPath = test.info().outputPath(workbook.suggestedFilename());
  await workbook.saveAs(workbookPath);
  await openEventPage(page, await createOpenEvent(), 'entries/import');
  await page.getByLabel('Choose a file').setInputFiles(workbookPath);
  await clickButton(page, 'Import 2 entries');

  await expect(page.getByText('2 entries · 2 paid')).toBeVisible();
});

test('a replacement who has an account joins the entry on accepting the invite', async ({ page }) => {
  const [tournament, replacement] = await Promise.all([
    createDrawnEvent(PAIR_NAMES.slice(0, 2), DOUBLES_CATEGORY),
    createEntrant(generateName('Zara')),
  ]);
  await openEventPage(page, tournament, 'entries');
  await page.getByRole('link', { name: 'Adam Keller / Ivan Sato' }).click();

  await clickButton(page, 'Replace a player');
  await page.getByRole('radio', { name: 'Ivan Sato' }).check();
  await page.getByLabel('New player').fill(replacement.displayName);
  await page.getByRole('option', { name: replacement.displayName }).click();
  await submitDialog(page, 'Preview change');
  await expect(page.getByText('nothing changes until they accept')).toBeVisible();
  await submitDialog(page, 'Replace');
  await expect(page.getByRole('region', { name: 'Invites' })).toContainText(replacement.displayName);

  await answerInvite(replacement, 'accept');
  await expect(
    page.getByRole('dialog', { name: `Adam Keller / ${replacement.displayName}`, exact: true }),
  ).toBeVisible();
});
