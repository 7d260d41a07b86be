import { API_URL } from '../../support/addresses';
import { guestApi } from '../../support/api';
import { test } from '../../support/fixtures';
import { createUser, getSeedUser, storeSession } from '../../support/users';

test('reporting and blocking a player', async ({ page, captureScreen }) => {
  await storeSession(page, getSeedUser('mina'));
  await page.goto(`/players/${getSeedUser('theo').playerId}`);
  await page.getByRole('button', { name: 'Profile options' }).click();
  await captureScreen('moderation-options');

  await page.getByRole('button', { name: 'Block Theo Marsh' }).click();
  await captureScreen('moderation-block');

  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Profile options', exact: true }).click();
  await page.getByRole('button', { name: 'Report profile' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();
  await captureScreen('moderation-report-invalid');

  await page.getByRole('radio', { name: 'Impersonation' }).click();
  await captureScreen('moderation-report');
});

test('the options of a session and of its post', async ({ page, captureScreen }) => {
  const { items } = await getSeedUser('mina').api.get('/me/sessions');
  await page.goto(`/sessions/${items.findLast((session) => session.status === 'done').id}`);
  await page.getByRole('tab', { name: 'Reports' }).click();
  await page.getByRole('button', { name: 'Post options' }).click();
  await captureScreen('moderation-post-options');

  await page.getByRole('button', { name: 'Close Post options' }).click();
  await page.getByRole('button', { name: 'Session options' }).click();
  await captureScreen('moderation-session-options');
});

test('blocked people', async ({ page, captureScreen }) => {
  await page.goto('/settings/blocked');
  await captureScreen('blocked-people-signed-out');

  const user = await createUser('Nora Finch');
  await storeSession(page, user);
  await page.route(`${API_URL}/me/blocks*`, () => undefined);
  await page.reload();
  await captureScreen('blocked-people-loading', { isLoading: true });

  await page.route(`${API_URL}/me/blocks*`, (route) => route.abort());
  await page.reload();
  await captureScreen('blocked-people-error');

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).click();
  await captureScreen('blocked-people-empty');

  for (const name of ['Featherstonehaugh', 'Ali Demir']) {
    const { items } = await guestApi.get(`/players?query=${name}`);
    await user.api.put(`/me/blocks/${items.find((player) => player.userId).id}`);
  }
  await page.reload();
  await page.getByText('Ali Demir').waitFor();
  await captureScreen('blocked-people');
});
