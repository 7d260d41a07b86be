import { createTournament, getUnplayedMatches, PLAYER_NAMES, saveResult, submitScores } from '../support/draws';
import { pressButton } from '../support/entries';
import { publishDraws } from '../support/events';
import { expect, test } from '../support/fixtures';
import { createUser } from '../support/users';
import { VIEWPORTS } from '../support/viewports';
import { openEventPage } from '../support/workspace';

test.use({ viewport: VIEWPORTS.laptop });

async function createPublishedTournament(entryNames: string[], category = {}) {
  const tournament = await createTournament(entryNames, category);
  const [{ matches }] = await publishDraws(tournament);
  return { ...tournament, matches };
}

test('an impossible 3v3 score is refused on its game, by the game target of the category', async ({ page }) => {
  const trioNames = [PLAYER_NAMES.slice(0, 3).join(' / '), PLAYER_NAMES.slice(3, 6).join(' / ')];
  const category = { name: '3v3', discipline: '3v3', scoring: { gameTarget: 15, pointCap: 21, bestOf: 3 } };
  await openEventPage(page, await createPublishedTournament(trioNames, category), 'draws');
  await getUnplayedMatches(page).click();

  await submitScores(page, '15-2 21-9');

  await expect(page.getByRole('group', { name: 'Game 2' }).getByRole('alert')).toContainText(
    '21–9. A game is won at 15',
  );
});

test('a stale result shows the current score, and can replace it', async ({ page }) => {
  const tournament = await createPublishedTournament(PLAYER_NAMES.slice(0, 2));
  await openEventPage(page, tournament, 'draws');
  await getUnplayedMatches(page).click();
  await saveResult(tournament, tournament.matches[0].id);

  await submitScores(page, '215216');
  await expect(page.getByRole('dialog').getByText('17', { exact: true })).toBeVisible();
  await pressButton(page, 'Save mine instead');

  await expect(page.getByRole('button', { name: /21–5, 21–6$/ })).toBeVisible();
});

test('a winner can change only after the later match is cleared', async ({ page }) => {
  const tournament = await createPublishedTournament(PLAYER_NAMES.slice(0, 3));
  const [semiFinal, final] = tournament.matches;
  await saveResult(tournament, semiFinal.id);
  await saveResult(tournament, final.id);
  await openEventPage(page, tournament, 'draws');
  await pressButton(page, /Semi-final:/);

  await submitScores(page, '521621');
  await pressButton(page, 'Open that match');
  await pressButton(page, 'Clear');
  await pressButton(page, 'Clear result');
  await page
    .getByRole('dialog')
    .getByText(/^Semi-final/)
    .waitFor();
  await pressButton(page, 'Save');

  await expect(getUnplayedMatches(page)).toContainText(semiFinal.sideB[0].name);
});

test('a scorer finds a match by name and enters a double walkover, but cannot schedule', async ({ page }) => {
  const { organiser, event, matches } = await createPublishedTournament(PLAYER_NAMES.slice(0, 4));
  const scorer = await createUser('Sam Reed');
  await organiser.api.post(`/organiser/events/${event.id}/staff`, { email: scorer.email, role: 'scorer' });
  await openEventPage(page, { organiser: scorer, event }, 'matches');

  await page.getByRole('searchbox').fill(matches[1].sideA[0].name);
  await page.keyboard.press('Enter');
  await page.getByRole('dialog').getByText('Walkover').click();
  await page.getByRole('radio', { name: 'Neither played' }).check();
  await pressButton(page, 'Save');

  await expect(page.getByRole('article')).toContainText('Double walkover');
  await page.getByRole('searchbox').clear();
  await expect(page.getByRole('article')).toHaveCount(3);
  await expect(page.getByRole('button', { name: 'Set time and court' })).toHaveCount(0);
});
