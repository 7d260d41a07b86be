import { clickButton, getButton } from '../support/controls';
import { getUnplayedMatches, submitScores } from '../support/draws';
import { addStaffMember, createDrawnEvent, saveResult } from '../support/events';
import { expect, test } from '../support/fixtures';
import { PLAYER_NAMES } from '../support/sampleData';
import { VIEWPORTS } from '../support/viewports';
import { openEventPage, submitDialog } from '../support/workspace';

test.use({ viewport: VIEWPORTS.laptop });

test('an impossible 3v3 score is refused on its game, by the game target of the category', async ({ page }) => {
  const trioNames = [PLAYER_NAMES.slice(0, 3).join(' / '), PLAYER_NAMES.slice(3, 6).join(' / ')];
  const category = { name: '3v3', discipline: '3v3', scoring: { gameTarget: 15, pointCap: 21, bestOf: 3 } };
  await openEventPage(page, await createDrawnEvent(trioNames, category), 'draws');
  await getUnplayedMatches(page).click();

  await submitScores(page, '15-2 21-9');

  await expect(page.getByRole('group', { name: 'Game 2' }).getByRole('alert')).toContainText(
    '21–9. A game is won at 15',
  );
});

test('a stale result shows the current score, and can replace it', async ({ page }) => {
  const tournament = await createDrawnEvent(PLAYER_NAMES.slice(0, 2));
  await openEventPage(page, tournament, 'draws');
  await getUnplayedMatches(page).click();
  await saveResult(tournament, tournament.matches[0].id);

  await submitScores(page, '215216');
  await expect(page.getByRole('dialog').getByText('17', { exact: true })).toBeVisible();
  await clickButton(page, 'Save mine instead');

  await expect(page.getByRole('button', { name: /21–5, 21–6$/ })).toBeVisible();
});

test('"Keep theirs" loads the current result in place of a stale one', async ({ page }) => {
  const tournament = await createDrawnEvent(PLAYER_NAMES.slice(0, 2));
  await openEventPage(page, tournament, 'draws');
  await getUnplayedMatches(page).click();
  await saveResult(tournament, tournament.matches[0].id);
  await submitScores(page, '215216');

  await clickButton(page, 'Keep theirs');

  await expect(page.getByRole('textbox', { name: /^Game 2/ }).last()).toHaveValue('17');
  await submitDialog(page, 'Cancel');
  await expect(getButton(page, /21–12, 21–17$/)).toBeVisible();
});

test('a score in play makes the match live', async ({ page }) => {
  await openEventPage(page, await createDrawnEvent(PLAYER_NAMES.slice(0, 2)), 'draws');
  await getUnplayedMatches(page).click();

  await page.getByRole('dialog').getByText('In play').click();
  await page
    .getByRole('textbox', { name: /^Game 1/ })
    .first()
    .focus();
  await submitScores(page, '21-15 7-4');

  await expect(getButton(page, /live, 21–15, 7–4$/)).toBeVisible();
});

test('Escape closes a confirmation and leaves the dialog beneath it open', async ({ page }) => {
  const tournament = await createDrawnEvent(PLAYER_NAMES.slice(0, 2));
  await saveResult(tournament, tournament.matches[0].id);
  await openEventPage(page, tournament, 'matches');
  await clickButton(page, 'Correct');
  await clickButton(page, 'Clear');

  await getButton(page, 'Clear result').press('Escape');

  await expect(page.getByRole('dialog').getByRole('heading')).toHaveText(['Correct result']);
});

test('a winner can change only after the later match is cleared', async ({ page }) => {
  const tournament = await createDrawnEvent(PLAYER_NAMES.slice(0, 3));
  const [semiFinal, final] = tournament.matches;
  await saveResult(tournament, semiFinal.id);
  await saveResult(tournament, final.id);
  await openEventPage(page, tournament, 'draws');
  await clickButton(page, /Semi-final:/);

  await submitScores(page, '521621');
  await clickButton(page, 'Open that match');
  await clickButton(page, 'Clear');
  await clickButton(page, 'Clear result');
  await page
    .getByRole('dialog')
    .getByText(/^Semi-final/)
    .waitFor();
  await clickButton(page, 'Save');

  await expect(getUnplayedMatches(page)).toContainText(semiFinal.sideB[0].name);
});

test('a scorer finds a match by name and enters a double walkover, but cannot schedule', async ({ page }) => {
  const { organiser, event, matches } = await createDrawnEvent(PLAYER_NAMES.slice(0, 4));
  const scorer = await addStaffMember({ organiser, event }, 'scorer');
  await openEventPage(page, { organiser: scorer, event }, 'matches');

  await page.getByRole('searchbox').fill(matches[1].sideA[0].name);
  await page.keyboard.press('Enter');
  await page.getByRole('dialog').getByText('Walkover').click();
  await page.getByRole('radio', { name: 'Neither played' }).check();
  await clickButton(page, 'Save');

  await expect(page.getByRole('article')).toContainText('Double walkover');
  await page.getByRole('searchbox').clear();
  await expect(page.getByRole('article')).toHaveCount(3);
  await expect(page.getByRole('button', { name: 'Set time and court' })).toHaveCount(0);
});
