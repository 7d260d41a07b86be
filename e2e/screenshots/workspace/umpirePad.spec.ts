import { createDrawnEvent, saveResult } from '../../support/events';
import { test } from '../../support/fixtures';
import { blockOrganiserApi, openUmpirePad, startUmpiring } from '../../support/matchDay';
import { DOUBLES_CATEGORY } from '../../support/sampleData';
import { VIEWPORTS } from '../../support/viewports';

const SINGLES_ENTRIES = ['Ann Lowe', 'Bea Marr', 'Cleo Nash'];
const DOUBLES_ENTRIES = ['Ann Lowe / Omar Holt', 'Bea Marr / Luca Quinn'];
const DOUBLES_SCORING = { gameTarget: 15, pointCap: 21, bestOf: 3 };

const createDoublesEvent = () => createDrawnEvent(DOUBLES_ENTRIES, { ...DOUBLES_CATEGORY, scoring: DOUBLES_SCORING });

// The pad is made for a phone, so the laptop's variant shows it on a phone in landscape.
test.beforeEach(async ({ page, viewport }) => {
  if (viewport.width === VIEWPORTS.laptop.width) await page.setViewportSize(VIEWPORTS.landscapePhone);
});

test('umpire pad through a match', async ({ page, context, captureScreen }) => {
  const pad = await openUmpirePad(page, await createDoublesEvent());
  await captureScreen('pad-toss');

  await pad.clickButton('Start match');
  await pad.scoreRallies('ABABBAABAAA');
  await captureScreen('pad-scoring');

  await pad.scoreRallies('A');
  await captureScreen('pad-interval');

  await pad.clickButton('Resume play');
  await context.setOffline(true);
  await pad.scoreRallies('A'.repeat(6));
  await captureScreen('pad-game-point-offline');

  await context.setOffline(false);
  await pad.scoreRallies('A');
  await captureScreen('pad-between-games');

  await pad.clickButton('Start game 2');
  await pad.scoreRallies(`BB${'A'.repeat(8)}`);
  await pad.clickButton('Resume play');
  await pad.scoreRallies('A'.repeat(7));
  await captureScreen('pad-finished');
});

test('umpire pad after a change at the desk', async ({ page, captureScreen }) => {
  const tournament = await createDoublesEvent();
  const pad = await startUmpiring(page, tournament, 'AB');
  await blockOrganiserApi(page);
  await pad.scoreRallies('AAA');
  await saveResult(tournament, pad.match.id, { status: 'live', games: [{ a: 3, b: 2 }] });
  await page.unrouteAll();
  await page.getByText('Which score is right?').waitFor();
  await captureScreen('pad-conflict');

  await pad.clickButton('Use the saved score');
  await pad.clickButton('Discard');
  await captureScreen('pad-continue');

  await pad.selectMenuItem('Retirement or walkover');
  await page.getByRole('dialog').getByRole('radio').first().click();
  await captureScreen('pad-retirement');

  await pad.clickButton('End the match');
  await captureScreen('pad-retired');
});

test('umpire pad on a second device, in 3v3', async ({ page, openSecondPage, captureScreen }) => {
  const entryNames = [
    'Ann Lowe / Omar Holt / Alexandria Featherstonehaugh-Cholmondley',
    'Bea Marr / Luca Quinn / Jo Tan',
  ];
  const tournament = await createDrawnEvent(entryNames, { name: 'Triples', discipline: '3v3' });
  await startUmpiring(await openSecondPage(), tournament, 'ABA');
  const pad = await openUmpirePad(page, tournament);
  await captureScreen('pad-takeover');

  await pad.clickButton('Take over scoring');
  await captureScreen('pad-3v3');
});

test('umpire pad in a deciding singles game, on a small phone', async ({ page, captureScreen }) => {
  const { width, height } = VIEWPORTS.smallPhone;
  const isLandscape = page.viewportSize().width === VIEWPORTS.landscapePhone.width;
  await page.setViewportSize(isLandscape ? { width: height, height: width } : { width, height });
  const scoring = { gameTarget: 3, pointCap: 5, bestOf: 1 };
  const tournament = await createDrawnEvent(SINGLES_ENTRIES, { scoring });
  const pad = await startUmpiring(page, tournament, 'ABA');
  await captureScreen('pad-change-ends');

  await pad.clickButton('Resume play');
  await captureScreen('pad-match-point');

  await pad.scoreRallies('A');
  await pad.waitUntilSent();
  await saveResult(tournament, tournament.matches[1].id, { status: 'live', games: [{ a: 1, b: 0 }] });
  await pad.clickButton('Undo rally');
  await page.getByText('Not saved.').waitFor();
  await captureScreen('pad-refused');
});

test('umpire pad loading, error and unknown players', async ({ page, captureScreen }) => {
  const { organiser, matches } = await createDrawnEvent(SINGLES_ENTRIES);
  await page.route('**/umpire-pad', () => undefined);
  await openUmpirePad(page, { organiser, matches: matches.slice(-1) });
  await captureScreen('pad-loading', { isLoading: true });

  await blockOrganiserApi(page);
  await page.reload();
  await captureScreen('pad-error');

  await page.unrouteAll();
  await page.reload();
  await captureScreen('pad-unknown-players');
});
