import { clickButton } from '../support/controls';
import { getSlot, readSlotName, selectSlotAction } from '../support/draws';
import { createEntrant, createEntry } from '../support/entries';
import { addEntries, createDrawnEvent, publishDraws } from '../support/events';
import { expect, test } from '../support/fixtures';
import { PAIR_NAMES, PLAYER_NAMES } from '../support/sampleData';
import { VIEWPORTS } from '../support/viewports';
import { openEventPage, selectMenuItem } from '../support/workspace';

test.use({ viewport: VIEWPORTS.laptop });

test('an unpublished draw is outdated by a new entry until it is generated again', async ({ page }) => {
  const tournament = await createDrawnEvent(PLAYER_NAMES.slice(0, 3));
  await openEventPage(page, tournament, 'draws');
  await selectMenuItem(page, 'More draw actions', 'Unpublish');
  await clickButton(page, 'Unpublish');
  await page.getByText('Draft', { exact: true }).waitFor();

  await addEntries(tournament, ['Zak Young']);
  await expect(page.getByText('The entries or seeds have changed')).toBeVisible();
  await clickButton(page, 'Make again');
  await clickButton(page, 'Make the draw again');

  await expect(page.getByRole('button', { name: /^Position \d: Zak Young/ })).toBeVisible();
});

test('two positions of a published draw are swapped by keyboard, after a preview', async ({ page }) => {
  const tournament = await createDrawnEvent(PLAYER_NAMES.slice(0, 4));
  await openEventPage(page, tournament, 'draws');
  await clickButton(page, 'Change draw');
  const movedName = await readSlotName(page, 1);

  await getSlot(page, 1).press('Enter');
  await getSlot(page, 3).press('Enter');
  await expect(page.getByRole('dialog')).toContainText('2 matches change');
  await clickButton(page, 'Swap');

  await expect(getSlot(page, 3)).toContainText(movedName);
});

test('a withdrawal previews the walkover and the notified opponent', async ({ page }) => {
  const tournament = await createEntry(await createEntrant('Tess Quinn'), [], { name: 'WS A', discipline: 'WS' });
  await tournament.organiser.api.post(`/organiser/entries/${tournament.entry.id}/approve`);
  await addEntries(tournament, ['Uma Roy']);
  await publishDraws(tournament);
  await openEventPage(page, tournament, 'draws?mode=edit');

  await selectSlotAction(page, 'Uma Roy', 'Withdraw');
  await expect(page.getByRole('region', { name: 'What will change' })).toContainText('Walkover');
  await expect(page.getByRole('region', { name: 'Who is notified' })).toContainText('Tess Quinn');
  await clickButton(page, 'Withdraw');

  await expect(page.getByRole('region', { name: 'Champion' })).toContainText('Tess Quinn');
});

test('a new reserve takes the position of an entry', async ({ page }) => {
  const tournament = await createDrawnEvent(PLAYER_NAMES.slice(0, 4));
  await openEventPage(page, tournament, 'draws?mode=edit');

  await selectSlotAction(page, await readSlotName(page, 2), 'Bring in a reserve');
  await clickButton(page, 'Add a reserve');
  await page.getByLabel('Player 1').fill('Zak Young');
  await clickButton(page, 'Add reserve');
  await page.getByText('Added Zak Young').waitFor();
  await page.getByRole('dialog').getByRole('button', { name: 'Done' }).click();
  await page.getByRole('radio', { name: 'Zak Young' }).check();
  await clickButton(page, 'Preview change');
  await expect(page.getByRole('region', { name: 'What will change' })).toContainText('Zak Young');
  await clickButton(page, 'Bring in');

  await expect(getSlot(page, 2)).toContainText('Zak Young');
});

test('a partner is replaced in a published draw', async ({ page }) => {
  const tournament = await createDrawnEvent(PAIR_NAMES.slice(0, 2), { name: 'MD A', discipline: 'MD' });
  await openEventPage(page, tournament, 'draws?mode=edit');

  await selectSlotAction(page, 'Adam Keller / Ivan Sato', 'Replace a player');
  await page.getByRole('radio', { name: 'Ivan Sato' }).check();
  await page.getByLabel('New player').fill('Zak Young');
  await clickButton(page, 'Preview change');
  await expect(page.getByRole('region', { name: 'What will change' })).toContainText('Zak Young');
  await clickButton(page, 'Replace');

  await expect(page.getByRole('button', { name: /^Position \d: Adam Keller \/ Zak Young/ })).toBeVisible();
});
