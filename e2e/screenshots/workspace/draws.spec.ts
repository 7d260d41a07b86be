import { clickButton } from '../../support/controls';
import { getSlot, getUnplayedMatches, selectLineups, selectSlotAction, submitScores } from '../../support/draws';
import {
  addEntries,
  createDrawnEvent,
  createEventWithEntries,
  findSeedTournament,
  publishDraws,
  saveResult,
} from '../../support/events';
import { test } from '../../support/fixtures';
import { GROUPS_CATEGORY, PAIR_NAMES, PLAYER_NAMES, TEAM_CATEGORY, TEAM_ENTRY_NAMES } from '../../support/sampleData';
import { openEventPage } from '../../support/workspace';

test('published draws', async ({ page, captureScreen }) => {
  await openEventPage(page, await findSeedTournament(), 'draws');
  await captureScreen('draws-bracket');
  await page.getByRole('radio', { name: 'WD B' }).click();
  await captureScreen('draws-groups');
  await page.getByRole('radio', { name: 'Club teams' }).click();
  await page
    .getByRole('button', { name: /^Club teams / })
    .first()
    .click();
  await captureScreen('draws-team-tie');
  await openEventPage(page, await findSeedTournament('Autumn Classic'), 'draws');
  await captureScreen('draws-champion');
});

test('draft draws', async ({ page, captureScreen }) => {
  const tournament = await createEventWithEntries([]);
  await openEventPage(page, tournament, 'matches');
  await captureScreen('matches-empty');
  await openEventPage(page, tournament, 'draws');
  await captureScreen('draws-empty');

  await addEntries(tournament, PLAYER_NAMES.slice(-11));
  await clickButton(page, 'Seed Kai Mori');
  await clickButton(page, 'Seed Omar Hadi');
  await captureScreen('draws-seeding');
  await clickButton(page, 'Make the draw');
  await getSlot(page, 3).click();
  await captureScreen('draws-draft');
  await clickButton(page, 'Publish');
  await captureScreen('draws-publish');
  await page.keyboard.press('Escape');
  await addEntries(tournament, ['Zak Young']);
  await page.getByText('The entries or seeds have changed').waitFor();
  await captureScreen('draws-outdated');
});

test('group draws and changes after publication', async ({ page, captureScreen }) => {
  const tournament = await createEventWithEntries(PAIR_NAMES, GROUPS_CATEGORY);
  await openEventPage(page, tournament, 'draws');
  await page.getByRole('button', { name: 'Make the draw' }).scrollIntoViewIfNeeded();
  await captureScreen('draws-group-options');

  await publishDraws(tournament);
  await clickButton(page, 'Change draw');
  await captureScreen('draws-group-positions');
  for (const [actionName, screenName] of [
    ['Withdraw', 'draws-withdraw'],
    ['Bring in a reserve', 'draws-reserve'],
    ['Replace a player', 'draws-replace-player'],
  ]) {
    await selectSlotAction(page, PAIR_NAMES[0], actionName);
    await captureScreen(screenName);
    await clickButton(page, 'Cancel');
  }
});

test('line-ups', async ({ page, captureScreen }) => {
  const tournament = await createDrawnEvent(TEAM_ENTRY_NAMES, TEAM_CATEGORY);
  await openEventPage(page, tournament, 'draws');
  await getUnplayedMatches(page).click();
  await clickButton(page, 'Set line-ups');
  await selectLineups(page);
  await captureScreen('draws-lineups');
});

test('result dialog', async ({ page, captureScreen }) => {
  const tournament = await createDrawnEvent(PLAYER_NAMES.slice(-3));
  const [semiFinal, final] = tournament.matches;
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
  await clickButton(page, 'Save');
  await captureScreen('result-stale');
  await clickButton(page, 'Save mine instead');
  await captureScreen('result-later-match');
});

test('matches', async ({ page, captureScreen }) => {
  await openEventPage(page, await findSeedTournament(), 'matches');
  await page.getByLabel('Category').selectOption('MS B');
  await captureScreen('matches');
  await page.getByRole('button', { name: 'Set time and court' }).first().click();
  await captureScreen('matches-time-and-court');
  await clickButton(page, 'Cancel');
  await page.getByRole('searchbox').fill('Zebedee');
  await captureScreen('matches-no-results');
});

for (const pagePath of ['draws', 'matches']) {
  test(`${pagePath} while loading and after an error`, async ({ page, captureScreen }) => {
    let failRequests;
    const failure = new Promise((resolve) => (failRequests = resolve));
    await page.route(`**/${pagePath}?limit=*`, (route) => failure.then(() => route.abort()));
    await openEventPage(page, await findSeedTournament(), pagePath);
    await page.getByRole('heading', { level: 1 }).waitFor();
    await captureScreen(`${pagePath}-loading`, { isLoading: true });
    failRequests();
    await captureScreen(`${pagePath}-error`);
  });
}
