import { API_URL } from '../../support/addresses';
import { guestApi } from '../../support/api';
import { clickLastButton, selectTab } from '../../support/controls';
import { test } from '../../support/fixtures';
import { attachPhoto, choosePlayers, createSession, enterGame, GUEST_NAMES } from '../../support/sessions';
import { createUser, getSeedUser, storeSession } from '../../support/users';

const LONG_NAME = 'Maximiliane Featherstonehaugh-Villanueva';

const selectView = (page, name) => page.getByRole('radio', { name }).click();

async function openSessionsTab(page) {
  await storeSession(page, getSeedUser('mina'));
  await page.goto('/sessions');
}

test('session lists', async ({ page, context, captureScreen }) => {
  await openSessionsTab(page);
  await captureScreen('sessions-by-date');

  await clickLastButton(page, 'Show closest first');
  await page.getByText('Closest first', { exact: true }).waitFor();
  await captureScreen('sessions-by-distance');

  await selectView(page, 'Map');
  await captureScreen('sessions-map');

  await selectView(page, 'Mine');
  await captureScreen('sessions-mine');

  await selectView(page, 'Nearby');
  await context.setOffline(true);
  await captureScreen('sessions-offline');

  await clickLastButton(page, /After-work doubles/);
  await captureScreen('session-offline');

  await context.setOffline(false);
  await selectTab(page, 'Matches');
  await captureScreen('session-hosting');
});

test('session list states', async ({ page, captureScreen }) => {
  await page.route(`${API_URL}/sessions*`, () => undefined);
  await page.goto('/sessions');
  await captureScreen('sessions-loading', { isLoading: true });

  await page.route(`${API_URL}/sessions*`, (route) => route.abort());
  await page.reload();
  await captureScreen('sessions-error');

  await page.route(`${API_URL}/sessions*`, (route) => route.fulfill({ json: { items: [], nextCursor: null } }));
  await clickLastButton(page, 'Retry');
  await captureScreen('sessions-empty');

  await selectView(page, 'Mine');
  await captureScreen('sessions-signed-out');
});

test('full session', async ({ page, captureScreen }) => {
  const { items: sessions } = await guestApi.get('/sessions?limit=200');
  await page.goto(`/sessions/${sessions.find(({ title }) => title === 'Thursday club night').id}`);
  await captureScreen('session-about');

  await selectTab(page, 'Players');
  await captureScreen('session-players');

  await selectTab(page, 'Matches');
  await captureScreen('session-no-matches');

  await selectTab(page, 'Reports');
  await captureScreen('session-no-reports');
});

test('session form', async ({ page, captureScreen }) => {
  await openSessionsTab(page);
  await clickLastButton(page, 'Create session');
  await captureScreen('session-new');

  await page.getByRole('textbox', { name: 'Venue' }).fill('Mill Lane Hall');
  await clickLastButton(page, /^Add a map pin/);
  await page.getByRole('group', { name: 'Map' }).click();
  await captureScreen('session-new-pin');

  await clickLastButton(page, 'Use this pin');
  await page.getByRole('checkbox', { name: 'Custom' }).click();
  await page.getByText('Wins outright').scrollIntoViewIfNeeded();
  await captureScreen('session-new-scoring');

  await clickLastButton(page, 'Create session');
  await captureScreen('session-new-invalid');
});

test('session in progress', async ({ page, captureScreen }) => {
  const host = await createUser('Ana Holt');
  const guestNames = [...GUEST_NAMES, LONG_NAME, 'Fay Osei', 'Gus Lind', 'Hal Ito'];
  const session = await createSession(host, { startOffsetHours: -1, capacity: 12, guestNames, scoring: { bestOf: 1 } });
  const [firstId, secondId] = session.attendees.map(({ playerId }) => playerId);
  const result = { discipline: 'WS', sideA: [firstId], sideB: [secondId], games: [{ a: 22, b: 20 }], court: 'Court 1' };
  await host.api.post(`/sessions/${session.id}/matches`, result);
  await storeSession(page, host);
  await page.goto(`/sessions/${session.id}`);
  await captureScreen('session-next-up');

  const swapLabel = await page
    .getByRole('button', { name: /^Swap / })
    .first()
    .getAttribute('aria-label');
  await clickLastButton(page, swapLabel);
  await captureScreen('session-swap');

  await clickLastButton(page, /^Sit out/);
  await page.getByRole('button', { name: swapLabel, exact: true }).waitFor({ state: 'detached' });
  await clickLastButton(page, 'Start match');
  await page.getByRole('button', { name: 'Enter score' }).scrollIntoViewIfNeeded();
  await captureScreen('session-on-court');

  await clickLastButton(page, 'Add match');
  await choosePlayers(page, ['Ana Holt', 'Bea Lowe', 'Cal Reed']);
  await captureScreen('session-match-players');

  await choosePlayers(page, [LONG_NAME]);
  await page.getByRole('checkbox', { name: 'Best of 3 to 21' }).click();
  await enterGame(page, 1, 21, 20);
  await clickLastButton(page, 'Save match');
  await page.getByText('Invalid score').scrollIntoViewIfNeeded();
  await captureScreen('session-match-invalid');

  await page.goto(`/sessions/${session.id}`);
  await selectTab(page, 'Players');
  await captureScreen('session-host-players');

  for (const [buttonName, screenName] of [
    ['Manage session', 'session-host-menu'],
    ['Add a guest', 'session-add-guest'],
    [/^Bea Lowe/, 'session-player-actions'],
  ]) {
    await clickLastButton(page, buttonName);
    await captureScreen(screenName);
    await clickLastButton(page, /^Close /);
  }

  await clickLastButton(page, 'Manage session');
  await clickLastButton(page, 'Edit session');
  await captureScreen('session-edit');
  await clickLastButton(page, 'Close');

  // Cancelling also keeps this session out of the other screenshots' lists.
  await host.api.post(`/sessions/${session.id}/cancel`);
  await selectTab(page, 'Matches');
  await page.getByText('Not finished').waitFor();
  await captureScreen('session-cancelled');
});

test('past session', async ({ page, captureScreen }) => {
  const mina = getSeedUser('mina');
  const { items: sessions } = await mina.api.get('/me/sessions');
  await storeSession(page, mina);
  await page.goto(`/sessions/${sessions.at(-1).id}`);
  await captureScreen('session-played');

  await page
    .getByRole('button', { name: / beat / })
    .first()
    .click();
  await captureScreen('session-match-actions');

  await clickLastButton(page, /^Close /);
  await clickLastButton(page, 'Summary');
  await captureScreen('session-summary');

  await clickLastButton(page, 'Go back');
  await selectTab(page, 'Reports');
  await captureScreen('session-reports');

  await clickLastButton(page, 'Open photo 2 of 3');
  await captureScreen('session-photo');

  await clickLastButton(page, 'Close photos');
  await clickLastButton(page, 'Write a report');
  await page.getByLabel('How did it go?').fill('Three courts busy all evening.');
  const uploadOutcomes = [
    ['Photo 1, uploaded', (route) => route.fulfill({ status: 201, json: { url: '/media/photo.jpg' } })],
    ['Photo 2, upload failed', (route) => route.abort()],
    ['Photo 3, uploading', () => undefined],
  ];
  for (const [name, handleUpload] of uploadOutcomes) {
    await page.route(`${API_URL}/media`, handleUpload);
    await attachPhoto(page);
    await page.getByRole('img', { name }).waitFor();
  }
  await captureScreen('session-report-composer');
});
