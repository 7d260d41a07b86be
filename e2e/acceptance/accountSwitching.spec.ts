import { API_URL } from '../support/addresses';
import { clickButton } from '../support/controls';
import { createEntrant, createEntry } from '../support/entries';
import { expect, test } from '../support/fixtures';
import { completeSignIn, createUser, generateEmail, storeSession } from '../support/users';
import { VIEWPORTS } from '../support/viewports';

test.describe('after a 401 in the profile editor', () => {
  async function saveWithRevokedToken(page, user) {
    await storeSession(page, user);
    await page.goto('/settings/profile');
    await page.getByLabel('Phone number').fill('07700 900456');
    await page.route(`${API_URL}/me`, async (route) => {
      if (route.request().method() === 'PATCH') await user.api.post('/auth/sign-out');
      await route.continue();
    });
    await clickButton(page, 'Save');
    await page.getByLabel('Email address').waitFor();
    await page.unrouteAll({ behavior: 'wait' });
  }

  test('the same user gets the typed text back', async ({ page }) => {
    const user = await createEntrant('Tess Quinn');
    await saveWithRevokedToken(page, user);

    await completeSignIn(page, user.email);

    await expect(page.getByRole('textbox', { name: 'Phone number' })).toHaveValue('07700 900456');
  });

  test('another user gets their own profile', async ({ page }) => {
    const [user, otherUser] = await Promise.all([createEntrant('Tess Quinn'), createUser('Ugo Bellini')]);
    await saveWithRevokedToken(page, user);

    await completeSignIn(page, otherUser.email);

    await expect(page.getByRole('textbox', { name: 'Phone number' })).toHaveValue('');
  });
});

test('the next user of a tablet sees none of the entries of the one who signed out', async ({ page }) => {
  const user = await createEntrant('Tess Quinn');
  await createEntry(user, []);
  await page.setViewportSize(VIEWPORTS.tablet);
  await storeSession(page, user);
  await page.goto('/me');
  await clickButton(page, /^Lakeside Open/);
  await clickButton(page, 'Settings');
  await clickButton(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await page.getByText('Your badminton, in one place').filter({ visible: true }).waitFor();

  await clickButton(page, 'Sign in');
  await completeSignIn(page, generateEmail(), 'Ugo Bellini');

  await expect(page.getByText('No entries yet')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Your entries' })).toBeVisible();
});
