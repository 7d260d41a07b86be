import { API_URL } from '../../support/addresses';
import { guestApi } from '../../support/api';
import { selectTab } from '../../support/controls';
import { test } from '../../support/fixtures';
import { findPlayer } from '../../support/players';
import { createUser, getSeedUser, storeSession } from '../../support/users';

test('player', async ({ page, captureScreen }) => {
  await page.route(`${API_URL}/players/*/career-stats`, (route) => route.abort());
  await page.goto(`/players/${getSeedUser('mina').playerId}`);
  await captureScreen('player-matches');

  await selectTab(page, 'Career stats');
  await captureScreen('player-stats-error');

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).click();
  await captureScreen('player-stats');
});

test('player loading', async ({ page, captureScreen }) => {
  await page.route(`${API_URL}/players/**`, () => undefined);
  await page.goto(`/players/${getSeedUser('mina').playerId}`);
  await captureScreen('player-loading', { isLoading: true });
});

test('BWF player', async ({ page, captureScreen }) => {
  await storeSession(page, getSeedUser('mina'));
  await page.goto(`/players/${(await findPlayer('OK Ha Rin')).id}`);
  await captureScreen('player-bwf');

  await selectTab(page, 'Biography');
  await captureScreen('player-biography');
});

test('own page with a long name and no matches', async ({ page, captureScreen }) => {
  const user = await createUser('Alexandria Featherstonehaugh-Cholmondely');
  await storeSession(page, user);
  await page.goto(`/players/${user.playerId}`);
  await captureScreen('player-empty');

  await selectTab(page, 'Career stats');
  await captureScreen('player-stats-empty');
});

test('head-to-head', async ({ page, captureScreen }) => {
  const mina = getSeedUser('mina');
  const { items: matches } = await guestApi.get(`/players/${mina.playerId}/matches`);
  await storeSession(page, mina);
  await page.goto(`/matches/${matches.find((match) => match.discipline === 'XD' && match.eventId && match.winner).id}`);
  await page.getByRole('button', { name: 'Head-to-head' }).click();
  await captureScreen('head-to-head');

  await page.getByRole('radio', { name: '3v3' }).click();
  await captureScreen('head-to-head-incomplete');

  await page.getByRole('button', { name: 'first side' }).click();
  await captureScreen('head-to-head-picker');

  await page.goto('/head-to-head');
  await captureScreen('head-to-head-blank');

  await page.goto(`/head-to-head?sideA=${mina.playerId}&sideB=${(await findPlayer('OK Ha Rin')).id}`);
  await captureScreen('head-to-head-empty');
});
