import { randomUUID } from 'node:crypto';

import { API_URL } from '../support/addresses';
import { addEntries, createOpenEvent, publishDraws, saveResult } from '../support/events';
import { expect, test } from '../support/fixtures';
import { createSession } from '../support/sessions';
import { completeSignIn, createUser, generateEmail, generateName, storeSession } from '../support/users';

const getButtonContaining = (page, name) => page.getByRole('button', { name });

/** Creates a session that the new users attend. A random surname lets a search find each of them. */
async function createSessionPlayers(firstNames: string[]) {
  const surname = randomUUID().slice(0, 6);
  const players = await Promise.all(firstNames.map((firstName) => createUser(`${firstName} ${surname}`)));
  const [host, ...attendees] = players;
  const session = await createSession(host, { startOffsetHours: 1, capacity: 4 });
  for (const attendee of attendees) await attendee.api.put(`/sessions/${session.id}/attendance`);

  function recordWin(winners, losers, losingPoints = 15) {
    const game = { a: 21, b: losingPoints };
    return host.api.post(`/sessions/${session.id}/matches`, {
      discipline: winners.length === 1 ? 'WS' : 'WD',
      sideA: winners.map(({ playerId }) => playerId),
      sideB: losers.map(({ playerId }) => playerId),
      games: [game, game],
    });
  }
  return { players, session, recordWin };
}

test('check 6: Follow leaves the match list unchanged, and new matches appear in Discover', async ({ page }) => {
  const { players, recordWin } = await createSessionPlayers(['Ann', 'Bea']);
  const [ann, bea] = players;
  await recordWin([ann], [bea], 15);
  await storeSession(page, await createUser('Fay Nolan'));
  await page.goto('/search');
  await page.getByRole('searchbox').fill(ann.displayName);
  await page.getByText(ann.displayName).click();
  const loadedRow = await getButtonContaining(page, '21–15, 21–15').elementHandle();
  const initialBox = await loadedRow.boundingBox();
  const matchListUrls = [];
  page.on(
    'request',
    (request) => request.url().includes(`${ann.playerId}/matches`) && matchListUrls.push(request.url()),
  );

  const followsResponse = page.waitForResponse(`${API_URL}/me/follows`);
  await getButtonContaining(page, `Follow ${ann.displayName}`).click();
  await followsResponse;

  await expect(getButtonContaining(page, `Following ${ann.displayName}`)).toBeVisible();
  expect(await loadedRow.boundingBox()).toEqual(initialBox);
  expect(matchListUrls).toEqual([]);

  await getButtonContaining(page, 'Go back').click();
  await page.getByRole('searchbox').waitFor();
  await getButtonContaining(page, 'Go back').click();
  await expect(getButtonContaining(page, '21–15, 21–15')).toBeVisible();
  await recordWin([ann], [bea], 9);
  await expect(getButtonContaining(page, '21–9, 21–9')).toBeVisible();
});

test('check 7: failed career stats show Retry in their tab only, and Retry loads them', async ({ page }) => {
  const { players, recordWin } = await createSessionPlayers(['Ann', 'Bea']);
  const [ann, bea] = players;
  await recordWin([ann], [bea]);
  await page.route(`${API_URL}/players/*/career-stats`, (route) => route.abort());
  await page.goto(`/players/${ann.playerId}?tab=stats`);
  await expect(page.getByText('Couldn’t load career stats')).toBeVisible();

  await page.getByRole('tab', { name: 'Matches' }).click();
  await expect(getButtonContaining(page, '21–15, 21–15')).toBeVisible();

  await page.getByRole('tab', { name: 'Career stats' }).click();
  await getButtonContaining(page, 'Retry').waitFor();
  await page.unrouteAll();
  await getButtonContaining(page, 'Retry').click();
  await expect(page.getByText('1 win · 0 losses')).toBeVisible();
});

test('check 8: two pairs with a win each have a 1–1 tally and both matches', async ({ page }) => {
  const { players, recordWin } = await createSessionPlayers(['Ann', 'Bea', 'Cat', 'Dee']);
  const [firstPair, secondPair] = [players.slice(0, 2), players.slice(2)];
  await recordWin(firstPair, secondPair);
  await recordWin(secondPair, firstPair);
  await page.goto('/head-to-head');

  await page.getByRole('radio', { name: 'Doubles' }).click();
  for (const [sideLabel, pair] of Object.entries({ 'first side': firstPair, 'second side': secondPair })) {
    await getButtonContaining(page, sideLabel).click();
    for (const { displayName } of pair) {
      await page.getByRole('searchbox').fill(displayName);
      await page.getByRole('checkbox', { name: displayName }).click();
    }
  }

  await expect(page.getByText('1–1', { exact: true })).toBeVisible();
  await expect(getButtonContaining(page, / beat /)).toHaveCount(2);

  await page.reload();
  await expect(page.getByText('1–1', { exact: true })).toBeVisible();
});

test('a guest who taps Follow signs in and then follows the player', async ({ page }) => {
  const { playerId } = await createUser('Gwen Adler');
  await page.goto(`/players/${playerId}`);

  await getButtonContaining(page, 'Follow Gwen Adler').click();
  const followResponse = page.waitForResponse((response) => response.request().method() === 'PUT');
  await completeSignIn(page, generateEmail(), 'Fay Nolan');
  await followResponse;

  await page.goto('/me/following');
  await expect(getButtonContaining(page, 'Following Gwen Adler')).toBeVisible();
});

test('search ignores case, accents and name order', async ({ page }) => {
  await page.goto('/search');

  await page.getByRole('searchbox').fill('lavigne ines');

  await expect(page.getByRole('heading', { name: 'Players' })).toBeVisible();
  await expect(page.getByText('Inès LAVIGNE')).toBeVisible();
});

test('a match enters Live now when it starts and leaves when it ends', async ({ page }) => {
  const tournament = await createOpenEvent({ event: { isPublic: true } });
  const playerName = generateName('Ann');
  await addEntries(tournament, [playerName, 'Bea Marr']);
  const [match] = (await publishDraws(tournament))[0].matches;

  await page.goto('/');
  const liveStrip = page.getByTestId('live-strip');
  await liveStrip.waitFor();

  const game = { a: 21, b: 12 };
  await saveResult(tournament, match.id, { status: 'live', games: [game] });
  await expect(liveStrip.getByText(playerName)).toHaveCount(1);

  await saveResult(tournament, match.id, { games: [game, game] });
  await expect(liveStrip.getByText(playerName)).toHaveCount(0);
});

test('a notification reaches the bell, and its row opens the subject', async ({ page }) => {
  const { players, session } = await createSessionPlayers(['Ann', 'Bea']);
  const [host, attendee] = players;
  await host.api.post(`/sessions/${session.id}/cancel`);
  await storeSession(page, attendee);
  await page.goto('/');

  await getButtonContaining(page, 'Notifications, 1 unread').click();
  await getButtonContaining(page, /^Unread/).click();

  await expect(page).toHaveURL(`/sessions/${session.id}`);
});
