import type { Page } from '@playwright/test';

import { PREVIEW_URL } from '../support/addresses';
import { clickButton } from '../support/controls';
import {
  closeEntriesAndPublish,
  completeNextMatch,
  getSlot,
  playMatches,
  readSlotName,
  selectLineups,
  submitScores,
} from '../support/draws';
import { createOpenEvent } from '../support/events';
import { expect, test } from '../support/fixtures';
import {
  GROUPS_CATEGORY,
  PAIR_NAMES,
  PLAYER_NAMES,
  TEAM_CATEGORY,
  TEAM_ENTRY_NAMES,
  TEAM_NAMES,
} from '../support/sampleData';
import { generateEmail } from '../support/users';
import { VIEWPORTS } from '../support/viewports';
import {
  addCategoryInWorkspace,
  addEntriesInWorkspace,
  createEventInWorkspace,
  openEventPage,
  openSidebarPage,
  signInToWorkspace,
  submitDialog,
} from '../support/workspace';

test.use({ viewport: VIEWPORTS.laptop });

async function openSpectatorDraws(openSecondPage, eventId: string): Promise<Page> {
  const spectator = await openSecondPage({ viewport: VIEWPORTS.tabletPortrait });
  await spectator.goto(`${PREVIEW_URL}/events/${eventId}`);
  await spectator.getByRole('tab', { name: 'Draws' }).click();
  return spectator;
}

/** Creates an event that is open for entries, with one singles category, and returns the event's id. */
async function prepareEventInWorkspace(page: Page, playerNames: string[]) {
  const eventId = await createEventInWorkspace(page, 'Harbour Open');
  await openSidebarPage(page, 'Categories');
  await addCategoryInWorkspace(page, { name: 'MS A', discipline: 'MS' });

  await openSidebarPage(page, 'Overview');
  await page.getByRole('button', { name: 'Publish and open entries' }).first().click();
  await submitDialog(page, 'Publish and open entries');

  await openSidebarPage(page, 'Entries');
  await addEntriesInWorkspace(page, playerNames);
  return eventId;
}

async function submitForfeit(page: Page, outcome: 'Walkover' | 'Retired', sideNames: string[]) {
  const dialog = page.getByRole('dialog');
  await dialog.getByRole('textbox').first().pressSequentially('117');
  await dialog.getByText(outcome, { exact: true }).click();
  await dialog.getByRole('radio', { name: sideNames.toSorted()[1] }).check();
  await clickButton(page, 'Save');
}

test('an organiser takes 11 entries from creation to a champion while a spectator follows', async ({
  page,
  openSecondPage,
}) => {
  test.slow();
  const [championName, runnerUpName] = PLAYER_NAMES;
  await signInToWorkspace(page, generateEmail(), 'Robin Hale');
  const eventId = await prepareEventInWorkspace(page, PLAYER_NAMES.slice(0, 11));
  const spectator = await openSpectatorDraws(openSecondPage, eventId);
  await expect(spectator.getByText('No draws yet')).toBeVisible();

  await test.step('seed, generate, swap and publish', async () => {
    await openSidebarPage(page, 'Draws');
    await clickButton(page, `Seed ${championName}`);
    await clickButton(page, `Seed ${runnerUpName}`);
    await clickButton(page, 'Make the draw');
    await expect(getSlot(page, 1)).toContainText(championName);
    await expect(getSlot(page, 16)).toContainText(runnerUpName);

    const movedName = await readSlotName(page, 3);
    await getSlot(page, 3).dragTo(getSlot(page, 5), { steps: 8 });
    await expect(getSlot(page, 5)).toContainText(movedName);
    await closeEntriesAndPublish(page);
    await expect(spectator.getByLabel(`Quarter-final: ${championName} against`)).toBeVisible();
  });

  await test.step('set a time and court', async () => {
    await openSidebarPage(page, 'Matches');
    await page.getByRole('button', { name: 'Set time and court' }).first().click();
    await page.getByLabel('Start time').fill('10:30');
    await page.getByRole('combobox', { name: 'Court' }).fill('Court 2');
    await page.keyboard.press('Enter');
    await expect(spectator.getByText('10:30 · Court 2')).toBeVisible();
  });

  await test.step('enter a walkover and a retirement', async () => {
    await openSidebarPage(page, 'Draws');
    await expect(page.getByText('10:30 · Court 2')).toBeVisible();
    await completeNextMatch(page, (sideNames) => submitForfeit(page, 'Walkover', sideNames));
    await expect(spectator.getByLabel('by walkover')).toBeVisible();
    await completeNextMatch(page, (sideNames) => submitForfeit(page, 'Retired', sideNames));
    await expect(spectator.getByLabel(/who retired, (11–7|7–11)/)).toBeVisible();
  });

  await test.step('enter the final for the wrong side, then correct it', async () => {
    await playMatches(page, 7);
    await completeNextMatch(page, () => submitScores(page, '18-21 19-21'));
    await expect(spectator.getByLabel(`Final: ${runnerUpName} beat ${championName}`)).toBeVisible();
    await clickButton(page, / Final: /);
    await submitScores(page, '21-18 21-19');
  });

  await expect(page.getByRole('region', { name: 'Champion' })).toContainText(championName);
  await expect(spectator.getByLabel(`Final: ${championName} beat ${runnerUpName}, 21–18, 21–19`)).toBeVisible();
});

test('a doubles category goes through groups and a knockout to its winners', async ({ page, openSecondPage }) => {
  const tournament = await createOpenEvent({ category: GROUPS_CATEGORY });
  await openEventPage(page, tournament, 'entries');
  await addEntriesInWorkspace(page, PAIR_NAMES.slice(0, 6));
  await openSidebarPage(page, 'Draws');

  await page.getByLabel('Number of groups').fill('2');
  await page.getByLabel('Play a third-place match').check();
  await clickButton(page, 'Make the draw');
  await closeEntriesAndPublish(page);
  await playMatches(page, 6);
  await expect(page.getByRole('row', { name: 'Qualified' })).toHaveCount(4);
  await page.getByText('Knockout', { exact: true }).click();
  await playMatches(page, 4);

  await expect(page.getByRole('region', { name: 'Champion' })).toContainText(PAIR_NAMES[0]);
  const spectator = await openSpectatorDraws(openSecondPage, tournament.event.id);
  await expect(spectator.getByLabel(`MD A Final: ${PAIR_NAMES[0].replace('/', 'and')} beat`)).toBeVisible();
  await spectator.getByText('Group B', { exact: true }).click();
  await expect(spectator.getByLabel(/^Won and lost/)).toHaveText(['2–0', '1–1', '0–2']);
});

test('a team category goes through line-ups and rubbers to its winner', async ({ page, openSecondPage }) => {
  const tournament = await createOpenEvent({ category: TEAM_CATEGORY });
  await openEventPage(page, tournament, 'entries');
  await addEntriesInWorkspace(page, TEAM_ENTRY_NAMES);
  await openSidebarPage(page, 'Draws');
  await clickButton(page, 'Make the draw');
  await closeEntriesAndPublish(page);

  async function playTie() {
    const tieDialog = page.getByRole('dialog', { name: 'Team tie' });
    await clickButton(page, 'Set line-ups');
    await selectLineups(page);
    await clickButton(page, 'Save line-ups');
    await playMatches(page, 2, tieDialog);
    await expect(tieDialog.getByText('Not played')).toBeVisible();
    await clickButton(page, 'Close');
  }
  await completeNextMatch(page, playTie);
  await completeNextMatch(page, playTie);

  await expect(page.getByRole('region', { name: 'Champion' })).toContainText(TEAM_NAMES[0]);
  const spectator = await openSpectatorDraws(openSecondPage, tournament.event.id);
  await spectator.getByRole('tab', { name: 'Team ties' }).click();
  await expect(spectator.getByLabel(/Club teams Final: Ashby Aces beat .+, 2–0/)).toBeVisible();
  await expect(spectator.getByLabel(/Final.*: Adam Keller and Ben Osei beat .+, 21–15, 21–9/)).toBeVisible();
});
