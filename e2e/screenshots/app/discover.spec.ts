import { API_URL } from '../../support/addresses';
import { test } from '../../support/fixtures';
import { createUser, getSeedUser, storeSession } from '../../support/users';

const clickButton = (page, name) => page.getByRole('button', { name }).first().click();

test('feed', async ({ page, context, captureScreen }) => {
  await storeSession(page, getSeedUser('mina'));
  await page.goto('/');
  await captureScreen('discover');

  await context.setOffline(true);
  await captureScreen('discover-offline');

  await context.setOffline(false);
  await clickButton(page, /, live/);
  await captureScreen('discover-match');
});

test('guest and live list', async ({ page, captureScreen }) => {
  await page.goto('/');
  await captureScreen('discover-guest');

  await clickButton(page, /^All \d+ live now/);
  await captureScreen('live');
});

test('feed loading and error', async ({ page, captureScreen }) => {
  const isFeedRequest = (url) => url.origin === API_URL && ['/feed', '/matches/live'].includes(url.pathname);
  await storeSession(page, getSeedUser('mina'));
  await page.route(isFeedRequest, () => undefined);
  await page.goto('/');
  await captureScreen('discover-loading', { isLoading: true });

  await page.route(isFeedRequest, (route) => route.abort());
  await page.reload();
  await captureScreen('discover-error');
});

test('a new user', async ({ page, captureScreen }) => {
  await storeSession(page, await createUser('Casey North'));
  await page.goto('/me/following');
  await captureScreen('following-empty');

  await page.goto('/notifications');
  await captureScreen('notifications-empty');

  await page.goto('/');
  await captureScreen('discover-empty');
});

test('search', async ({ page, captureScreen }) => {
  await page.goto('/search');
  await captureScreen('search');

  await page.getByRole('searchbox').fill('riverside');
  await captureScreen('search-results');

  await page.getByRole('searchbox').fill('Atlantis');
  await captureScreen('search-empty');
});

test('following', async ({ page, captureScreen }) => {
  await storeSession(page, getSeedUser('mina'));
  await page.goto('/me/following');
  await captureScreen('following-players');

  await page.getByRole('tab', { name: 'Tournaments' }).click();
  await captureScreen('following-tournaments');
});

test('notifications', async ({ page, captureScreen }) => {
  await page.goto('/notifications');
  await captureScreen('notifications-guest');

  await storeSession(page, getSeedUser('mina'));
  await page.reload();
  await captureScreen('notifications');
});
