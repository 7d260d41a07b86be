import { guestApi } from '../support/api';
import { createDrawnEvent, saveResult } from '../support/events';
import { expect, test } from '../support/fixtures';
import { blockOrganiserApi, openUmpirePad, startUmpiring } from '../support/matchDay';

const SINGLES_ENTRIES = ['Ann Lowe', 'Bea Marr'];
const SHORT_SCORING = { gameTarget: 3, pointCap: 5, bestOf: 3 };

const fetchMatch = (pad) => guestApi.get(`/matches/${pad.match.id}`);

/** Side A wins a game of `SHORT_SCORING` 3–0, through its interval at 2. */
async function winShortGame(pad) {
  await pad.scoreRallies('AA');
  await pad.clickButton('Resume play');
  await pad.scoreRallies('A');
}

test('three rallies scored offline from 10–8 reach the spectator as 13–8', async ({
  page,
  context,
  openSecondPage,
}) => {
  const pad = await startUmpiring(page, await createDrawnEvent(SINGLES_ENTRIES), `${'AB'.repeat(8)}AA`);
  const spectatorPage = await openSecondPage();
  await spectatorPage.goto(`/matches/${pad.match.id}`);
  await expect(spectatorPage.getByText('10–8', { exact: true })).toBeVisible();

  await context.setOffline(true);
  await pad.scoreRallies('A');
  await pad.clickButton('Resume play');
  await pad.scoreRallies('AA');
  await expect(page.getByText('3 unsent rallies')).toBeVisible();
  await expect(spectatorPage.getByText('10–8', { exact: true })).toBeVisible();
  await context.setOffline(false);

  await expect(spectatorPage.getByText('13–8', { exact: true })).toBeVisible();
  await pad.waitUntilSent();
});

test('unsent rallies survive a reload while the API is unreachable', async ({ page }) => {
  const pad = await startUmpiring(page, await createDrawnEvent(SINGLES_ENTRIES), 'AB');
  await blockOrganiserApi(page);
  await pad.scoreRallies('AA');

  await page.reload();
  await pad.scoreRallies('A');
  await expect(page.getByText('3 unsent rallies')).toBeVisible();
  await page.unrouteAll();

  await pad.waitUntilSent();
  expect((await fetchMatch(pad)).games).toEqual([{ a: 4, b: 1 }]);
});

test('a rally whose response is lost counts once', async ({ page }) => {
  const pad = await startUmpiring(page, await createDrawnEvent(SINGLES_ENTRIES));
  await page.route('**/rally-log', async (route) => {
    await route.fetch();
    await route.abort();
  });

  await pad.scoreRallies('A');
  await expect(page.getByText('1 unsent rally')).toBeVisible();
  await page.unrouteAll({ behavior: 'wait' });

  await pad.waitUntilSent();
  expect((await fetchMatch(pad)).games).toEqual([{ a: 1, b: 0 }]);
});

test('a second device follows the score and takes over, which stops the first', async ({ page, openSecondPage }) => {
  const tournament = await createDrawnEvent(SINGLES_ENTRIES);
  const firstPad = await startUmpiring(page, tournament, 'ABA');
  const secondPage = await openSecondPage();
  const secondPad = await openUmpirePad(secondPage, tournament);
  const currentScore = secondPage.getByRole('region', { name: 'Current score' });
  await expect(currentScore).toHaveText(/2.*1$/);
  await firstPad.scoreRallies('A');
  await expect(currentScore).toHaveText(/3.*1$/);

  await secondPad.clickButton('Take over scoring');
  await secondPad.scoreRallies('B');

  await expect(page.getByRole('heading', { name: 'Another device is scoring this match' })).toBeVisible();
  await expect(page.getByRole('region', { name: 'Current score' })).toHaveText(/3.*2$/);
});

test.describe('when the desk changes the score over unsent rallies', () => {
  async function createConflict(page) {
    const tournament = await createDrawnEvent(SINGLES_ENTRIES);
    const pad = await startUmpiring(page, tournament, 'A');
    await blockOrganiserApi(page);
    await pad.scoreRallies('AA');
    await saveResult(tournament, pad.match.id, { status: 'live', games: [{ a: 7, b: 4 }] });
    await page.unrouteAll();
    return pad;
  }

  test('the umpire can keep the pad’s score', async ({ page }) => {
    const pad = await createConflict(page);

    await pad.clickButton('Use this pad’s score');

    await pad.waitUntilSent();
    expect((await fetchMatch(pad)).games).toEqual([{ a: 3, b: 0 }]);
  });

  test('the umpire can discard the rallies and continue from the desk’s score', async ({ page }) => {
    const pad = await createConflict(page);

    await pad.clickButton('Use the saved score');
    await page
      .getByRole('dialog', { name: 'Discard 2 unsent rallies?' })
      .getByRole('button', { name: 'Discard' })
      .click();
    await pad.clickButton('Continue');
    await pad.scoreRallies('B');

    await pad.waitUntilSent();
    expect((await fetchMatch(pad)).games).toEqual([{ a: 7, b: 5 }]);
  });
});

test('the winning rally finishes the match, and undo reopens it', async ({ page }) => {
  const pad = await startUmpiring(page, await createDrawnEvent(SINGLES_ENTRIES, { scoring: SHORT_SCORING }));
  await winShortGame(pad);
  await pad.clickButton('Start game 2');
  await winShortGame(pad);
  await pad.waitUntilSent();
  expect(await fetchMatch(pad)).toMatchObject({ status: 'finished', winner: 'A' });

  await pad.clickButton('Undo rally');

  await expect(pad.getPointButton('A')).toContainText('Match point');
  await pad.waitUntilSent();
  expect(await fetchMatch(pad)).toMatchObject({ status: 'live', winner: null });
});

test('an undo is refused once the winner’s next match has started', async ({ page }) => {
  const scoring = { ...SHORT_SCORING, bestOf: 1 };
  const tournament = await createDrawnEvent([...SINGLES_ENTRIES, 'Cleo Nash'], { scoring });
  const pad = await startUmpiring(page, tournament);
  await winShortGame(pad);
  await pad.waitUntilSent();
  await saveResult(tournament, tournament.matches[1].id, { status: 'live', games: [{ a: 1, b: 0 }] });

  await pad.clickButton('Undo rally');
  await expect(page.getByText('Not saved.')).toBeVisible();
  await pad.clickButton('Use the saved score');
  await pad.clickButton('Discard');

  await expect(page.getByText('The match desk has the result.')).toBeVisible();
});

test('the doubles service follows from the chosen server and receiver', async ({ page }) => {
  const tournament = await createDrawnEvent(['Ann Lowe / Amy Holt', 'Bea Marr / Bo Quinn'], { discipline: 'WD' });
  const pad = await openUmpirePad(page, tournament);
  const { sideA, sideB } = pad.match;
  const selectOption = (groupName, name) =>
    page.getByRole('radiogroup', { name: groupName }).getByRole('radio', { name }).click();

  await selectOption('Serving side', sideB[0].name);
  await selectOption('Server', sideB[1].name);
  await selectOption('Receiver', sideA[1].name);
  await pad.clickButton('Start match');
  await pad.scoreRallies('BA');

  await expect(page.getByText(`${sideA[0].name} to serve from the left to ${sideB[1].name}`)).toBeVisible();
  await pad.waitUntilSent();
  expect((await guestApi.get(`/matches/${pad.match.id}/rally-log`)).serverId).toBe(sideA[0].id);
});

for (const [status, rallyWinners, expectedGames] of [
  ['retired', 'AAB', [{ a: 2, b: 1 }]],
  ['walkover', '', []],
]) {
  test(`the pad ends a match as ${status}`, async ({ page }) => {
    const pad = await startUmpiring(page, await createDrawnEvent(SINGLES_ENTRIES), rallyWinners);

    await pad.selectMenuItem('Retirement or walkover');
    await page.getByRole('radio', { name: pad.match.sideA[0].name }).click();
    await pad.clickButton('End the match');

    await expect(page.getByRole('heading', { name: 'This match has a result' })).toBeVisible();
    expect(await fetchMatch(pad)).toMatchObject({ status, winner: 'B', games: expectedGames });
  });
}
