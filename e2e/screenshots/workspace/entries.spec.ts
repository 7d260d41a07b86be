import { clickButton } from '../../support/controls';
import { createOpenEvent, findSeedTournament } from '../../support/events';
import { test } from '../../support/fixtures';
import { addEntriesInWorkspace, openEventPage, submitDialog, uploadEntryList } from '../../support/workspace';

test('entries', async ({ page, captureScreen }) => {
  await openEventPage(page, await findSeedTournament('Northern Doubles Cup'), 'overview');
  await captureScreen('overview-open');

  await openEventPage(page, await findSeedTournament('Northern Doubles Cup'), 'entries');
  await captureScreen('entries');

  await page.getByRole('checkbox', { name: 'Select' }).nth(1).click();
  await page
    .getByRole('checkbox', { name: 'Select' })
    .nth(3)
    .click({ modifiers: ['Shift'] });
  await captureScreen('entries-selection');

  await clickButton(page, 'Reject');
  await captureScreen('entries-reject');
  await submitDialog(page, 'Cancel');

  await page.getByRole('searchbox').fill('Atlantis');
  await page.getByText('No entries match').waitFor();
  await captureScreen('entries-no-matches');

  await clickButton(page, 'Clear filters');
  await clickButton(page, 'Add entries');
  await page.getByLabel('Player 1').fill('Ma');
  await page.getByRole('listbox').waitFor();
  await captureScreen('entries-add');
});

test('entry details', async ({ page, captureScreen }) => {
  await openEventPage(page, await findSeedTournament('Northern Doubles Cup'), 'entries?status=pending_partner');
  await page.locator('a[href*="entry="]').first().click();
  await captureScreen('entry-details');

  for (const name of ['Edit', 'Move', 'Correct']) {
    await page.getByRole('button', { name }).click();
    await captureScreen(`entry-${name.toLowerCase()}`);
    await submitDialog(page, 'Cancel');
  }
});

test('team entries', async ({ page, captureScreen }) => {
  await openEventPage(page, await createOpenEvent({ category: { name: 'Club Cup', discipline: 'team' } }), 'entries');
  await captureScreen('entries-empty');

  await addEntriesInWorkspace(page, ['Night Owls: Ivo Lang / Maximiliana Featherstonehaugh-Cholmondeley / Kit Moss']);
  await page.getByRole('link', { name: 'Night Owls' }).click();
  await captureScreen('entry-team');
});

test('import', async ({ page, captureScreen }) => {
  const tournament = await createOpenEvent({ category: { name: 'XD A', discipline: 'XD' } });
  await openEventPage(page, tournament, 'entries/import');
  await captureScreen('import');

  await uploadEntryList(page, []);
  await captureScreen('import-error');

  await page.reload();
  await uploadEntryList(page, [
    'Category,Name,Club,Partner,Seed,Shirt size',
    'XD A,Ivo Lang,Northgate,Noor Aziz,1,M',
    'XD A,Ivo Lang,Southbank,Zoë Marsh,2,L',
    'XD A,Ivo Lang,,Wren Abel,,S',
    'XD A,Kit Moss,Northgate,,,M',
    'Mixed 40+,Abe Ford,Southbank,Bea Hart,,L',
  ]);
  await captureScreen('import-preview');
});
