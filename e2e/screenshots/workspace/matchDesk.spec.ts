import { createDrawnEvent, createOpenEvent, findSeedTournament } from '../../support/events';
import { test } from '../../support/fixtures';
import { openMatchDesk } from '../../support/matchDay';

test('match desk', async ({ page, captureScreen }) => {
  await openMatchDesk(page, await findSeedTournament());
  await captureScreen('desk');

  await page.getByRole('radio', { name: 'Waiting for players' }).check();
  await captureScreen('desk-waiting');

  await page.getByRole('button', { name: 'Result' }).first().click();
  await captureScreen('desk-result');

  await page.keyboard.press('Escape');
  await page.getByRole('button', { name: 'Umpire pad' }).first().click();
  await captureScreen('desk-pad-link');
});

test('match desk after a call', async ({ page, context, captureScreen }) => {
  const entryNames = ['Ann Lowe', 'Bea Marr', 'Cleo Nash', 'Alexandria Featherstonehaugh-Cholmondley'];
  await openMatchDesk(page, await createDrawnEvent(entryNames, { name: 'WS A', discipline: 'WS' }));
  await page.getByRole('button', { name: 'Call to Court 1' }).click();
  await page.getByRole('button', { name: 'Start' }).click();
  await page.getByRole('button', { name: 'Call to Court 2' }).click();
  await page.getByRole('article', { name: 'Court 2' }).getByRole('button', { name: 'More actions' }).click();
  await captureScreen('desk-called');

  await page.keyboard.press('Escape');
  await context.setOffline(true);
  await captureScreen('desk-offline');
});

test('match desk before any draw', async ({ page, captureScreen }) => {
  await openMatchDesk(page, await createOpenEvent());
  await captureScreen('desk-empty');
});

test('match desk loading and error', async ({ page, captureScreen }) => {
  await page.route('**/organiser/**/match-desk', () => undefined);
  await openMatchDesk(page, await findSeedTournament());
  await captureScreen('desk-loading', { isLoading: true });

  await page.route('**/organiser/**/match-desk', (route) => route.abort());
  await page.reload();
  await captureScreen('desk-error');
});
