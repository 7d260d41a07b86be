import type { Page } from '@playwright/test';

import {
  createTeamTournament,
  createTournament,
  getSlot,
  getUnplayedMatches,
  GROUPS_CATEGORY,
  PAIR_NAMES,
  PLAYER_NAMES,
  saveResult,
  selectLineups,
  selectSlotAction,
  submitScores,
} from '../../support/draws';
import { pressButton } from '../../support/entries';
import { addEntries, findEvent, publishDraws } from '../../support/events';
import { test } from '../../support/fixtures';
import { getSeedUser } from '../../support/users';
import { openEventPage } from '../../support/workspace';

async function openSeedEventPage(page: Page, eventName: string, pagePath: string) {
  await openEventPage(page, { organiser: getSeedUser('olivia'), event: await findEvent(eventName) }, pagePath);
}

test('published draws', async ({ page, captureScreen }) => {
  await openSeedEventPage(page, 'Riverside Winter Open', 'draws');
  await captureScreen('draws-bracket');
  await page.getByRole('radio', { name: 'WD B' }).click();
  await captureScreen('draws-groups');
  await page.getByRole('radio', { name: 'Club teams' }).click();
  await page
    .getByRole('button', { name: /^Club teams / })
    .first()
    .click();
  await captureScreen('draws-team-tie');
  await openSeedEventPage(page, 'Autumn Classic', 'draws');
  await captureScreen('draws-champion');
});

test('draft draws', async ({ page, captureScreen }) => {
  const tournament = await createTournament([]);
  await openEventPage(page, tournament, 'matches');
  await captureScreen('matches-empty');
  await openEventPage(page, tournament, 'draws');
  await captureScreen('draws-empty');

  await addEntries(tournament, PLAYER_NAMES.slice(-11));
  await pressButton(page, 'Seed Kai Mori');
  await pressButton(page, 'Seed Omar Hadi');
  await captureScreen('draws-seeding');
  await pressButton(page, 'Make the draw');
  await getSlot(page, 3).click();
  await captureScreen('draws-draft');
  await pressButton(page, 'Publish');
  await captureScreen('draws-publish');
  await page.keyboard.press('Escape');
  await addEntries(tournament, ['Zak Young']);
  await page.getByText('The entries or seeds have changed').waitFor();
  await captureScreen('draws-outdated');
});

test('group draws and changes after publication', async ({ page, captureScreen }) => {
  const tournament = await createTournament(PAIR_NAMES, GROUPS_CATEGORY);
  await openEventPage(page, tournament, 'draws');
  await page.getByRole('button', { name: 'Make the draw' }).scrollIntoViewIfNeeded();
  await captureScreen('draws-group-options');

  await publishDraws(tournament);
  await pressButton(page, 'Change draw');
  await captureScreen('draws-group-positions');
  for (const [actionName, screenName] of [
    ['Withdraw', 'draws-withdraw'],
    ['Bring in a reserve', 'draws-reserve'],
    ['Replace a player', 'draws-replace-player'],
  ]) {
    await selectSlotAction(page, PAIR_NAMES[0], actionName);
    await captureScreen(screenName);
    await pressButton(page, 'Cancel');
  }
});

test('line-ups', async ({ page, captureScreen }) => {
  const tournament = await createTeamTournament();
  await publishDraws(tournament);
  await openEventPage(page, tournament, 'draws');
  await getUnplayedMatches(page).click();
  await pressButton(page, 'Set line-ups');
  await selectLineups(page);
  await captureScreen('draws-lineups');
});

test('result dialog', async ({ page, captureScreen }) => {
  const tournament = await createTournament(PLAYER_NAMES.slice(-3));
  const [semiFinal, final] = (await publishDraws(tournament))[0].matches;
  await openEventPage(page, tournament, 'draws');
  await getUnplayedMatches(page).click();

  await submitScores(page, '15212021');
  await captureScreen('result-invalid');
  await page.getByRole('dialog').getByText('Retired').click();
  await captureScreen('result-retired');

  await saveResult(tournament, semiFinal.id);
  await saveResult(tournament, final.id, { status: 'live', games: [{ a: 8, b: 6 }] });
  await page.getByRole('dialog').getByText('Walkover').click();
  await page.getByRole('radio', { name: semiFinal.sideA[0].name }).check();
  await pressButton(page, 'Save');
  await captureScreen('result-stale');
  await pressButton(page, 'Save mine instead');
  await captureScreen('result-later-match');
});

test('matches', async ({ page, captureScreen }) => {
  await openSeedEventPage(page, 'Riverside Winter Open', 'matches');
  await page.getByLabel('Category').selectOption('MS B');
  await captureScreen('matches');
  await page.getByRole('button', { name: 'Set time and court' }).first().click();
  await captureScreen('matches-time-and-court');
  await pressButton(page, 'Cancel');
  await page.getByRole('searchbox').fill('Zebedee');
  await captureScreen('matches-no-results');
});

for (const pagePath of ['draws', 'matches']) {
  test(`${pagePath} while loading and after an error`, async ({ page, captureScreen }) => {
    let failRequests;
    const failure = new Promise((resolve) => (failRequests = resolve));
    await page.route(`**/${pagePath}?limit=*`, (route) => failure.then(() => route.abort()));
    await openSeedEventPage(page, 'Riverside Winter Open', pagePath);
    await page.getByRole('heading', { level: 1 }).waitFor();
    await captureScreen(`${pagePath}-loading`, { isLoading: true });
    failRequests();
    await captureScreen(`${pagePath}-error`);
  });
}
