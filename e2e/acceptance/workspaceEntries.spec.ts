import { readFileSync } from 'node:fs';

import { addEntries, createOpenEvent, publishDraws } from '../support/events';
import { expect, test } from '../support/fixtures';
import { createUser } from '../support/users';
import { VIEWPORTS } from '../support/viewports';
import { addEntriesInWorkspace, clickButton, openEventPage, submitDialog, uploadEntryList } from '../support/workspace';

test.use({ viewport: VIEWPORTS.laptop });

const getEntryLinks = (page) => page.getByRole('table', { name: 'Entries' }).getByRole('link');
const getOwnEntry = async (user) => (await user.api.get('/me/entries')).items[0];

async function listEntries({ organiser, event }) {
  return (await organiser.api.get(`/organiser/events/${event.id}/entries`)).items;
}

function addSecondCategory({ organiser, event }) {
  const category = { name: 'MS B', discipline: 'MS', maxEntries: 8, format: 'knockout' };
  return organiser.api.post(`/organiser/events/${event.id}/categories`, category);
}

async function registerPlayer(category, name, gender = 'm') {
  const user = await createUser(name);
  await user.api.post(`/categories/${category.id}/entries`, {
    formData: { name, gender, birthYear: 1994, phone: '07700 900123' },
    invitees: [],
  });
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

  expect(await getOwnEntry(ivo)).toMatchObject({ status: 'approved' });
  expect(await getOwnEntry(wren)).toMatchObject({ status: 'rejected', statusReason: 'Please enter WS A.' });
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
  await addSecondCategory(tournament);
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

  expect(await listEntries(tournament)).toMatchObject([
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
  expect(await listEntries(tournament)).toEqual([]);

  await clickButton(page, 'Import 1 entry');

  await expect(page.getByRole('row', { name: 'Jürgen Böll' })).toContainText('BC Nord');
});

test('an import waits for the answer to a question about namesakes', async ({ page }) => {
  const tournament = await createOpenEvent();
  await addSecondCategory(tournament);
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

  const downloadPromise = page.waitForEvent('download');
  await clickButton(page, 'Export');
  await page.getByRole('menuitem', { name: 'Entries as CSV' }).click();
  const download = await downloadPromise;
  expect(download.suggestedFilename()).toBe('lakeside-open-entries.csv');
  expect(readFileSync(await download.path(), 'utf8').match(/Entrant \d+/g)).toHaveLength(101);
});
