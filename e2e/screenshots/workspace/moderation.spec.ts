import { API_URL, WORKSPACE_URL } from '../../support/addresses';
import { test } from '../../support/fixtures';
import { getSeedUser, storeSession } from '../../support/users';

const ADMIN_ROUTES = `${API_URL}/admin/*`;

test.beforeEach(({ page }) => storeSession(page, getSeedUser('olivia')));

test('reviewing reported content', async ({ page, captureScreen }) => {
  await page.goto(`${WORKSPACE_URL}/moderation`);
  await page.getByRole('article').first().waitFor();
  await captureScreen('moderation');

  await page.getByRole('button', { name: 'Remove club' }).first().click();
  await captureScreen('moderation-remove');

  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Assign owner' }).first().click();
  await page.getByRole('button', { name: 'Make owner' }).click();
  await captureScreen('moderation-assign-owner');
});

test('empty, loading and error states of moderation', async ({ page, captureScreen }) => {
  await page.route(ADMIN_ROUTES, (route) => route.fulfill({ json: { items: [], nextCursor: null } }));
  await page.goto(`${WORKSPACE_URL}/moderation`);
  await captureScreen('moderation-empty');

  await page.route(ADMIN_ROUTES, () => undefined);
  await page.reload();
  await captureScreen('moderation-loading', { isLoading: true });

  await page.route(ADMIN_ROUTES, (route) => route.abort());
  await page.reload();
  await captureScreen('moderation-error');
});
