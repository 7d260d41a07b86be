import { API_URL } from '../support/addresses';
import { clickButton, getVisibleText } from '../support/controls';
import { answerInvite, createEntrant, createEntry, listOwnEntries } from '../support/entries';
import { addEntries, createOpenEvent } from '../support/events';
import { expect, test } from '../support/fixtures';
import { DOUBLES_CATEGORY, TEAM_CATEGORY } from '../support/sampleData';
import { completeSignIn, createUser, generateEmail, generateName, storeSession } from '../support/users';

/** Opens the entry form of a new event as a new user with a complete profile. */
async function openEntryForm(page, category = {}) {
  const [tournament, user] = await Promise.all([createOpenEvent({ category }), createEntrant('Tess Quinn')]);
  await storeSession(page, user);
  await page.goto(`/events/${tournament.event.id}/register`);
  return { ...tournament, user };
}

async function inviteByEmail(page, email) {
  await clickButton(page, 'Invite someone by email');
  await page.getByLabel('Their email').fill(email);
  await clickButton(page, 'Add to entry');
  await expect(page.getByLabel('Their email')).toHaveCount(0);
}

test('check 1: a guest who taps Register signs in and lands on the entry form', async ({ page }) => {
  const { event } = await createOpenEvent();
  await page.goto(`/events/${event.id}`);

  await clickButton(page, 'Register');
  await completeSignIn(page, generateEmail(), 'Tess Quinn');

  await expect(page.getByLabel('Full name')).toHaveValue('Tess Quinn');
});

test('check 2: a doubles entry waits for the partner, then for review', async ({ page, openSecondPage }) => {
  const partner = await createEntrant(generateName('Ugo'));
  await openEntryForm(page, DOUBLES_CATEGORY);
  await clickButton(page, 'Continue');
  await page.getByRole('searchbox', { name: 'Search by name or club' }).fill(partner.displayName);
  await page.getByRole('radio', { name: partner.displayName }).click();
  await clickButton(page, 'Review entry');
  await clickButton(page, 'Submit entry');
  await clickButton(page, 'Done');

  await page.getByRole('tab', { name: /^Me/ }).click();
  await expect(getVisibleText(page, 'Waiting for partner')).toBeVisible();
  await expect(getVisibleText(page, `Waiting for ${partner.displayName} to accept`)).toBeVisible();

  const partnerPage = await openSecondPage();
  await storeSession(partnerPage, partner);
  await partnerPage.goto('/events');
  await partnerPage.getByRole('tab', { name: 'Me, 1 to do' }).click();
  await clickButton(partnerPage, 'Accept');

  await expect(getVisibleText(page, 'Pending review')).toBeVisible();
});

test('check 3: a full category shows "Category full" and takes no entry', async ({ page }) => {
  const tournament = await openEntryForm(page, { maxEntries: 2 });
  await addEntries(tournament, ['Ann Lowe', 'Bea Marr']);

  await page.goto(`/events/${tournament.event.id}`);
  await expect(getVisibleText(page, 'Category full')).toBeVisible();
  await clickButton(page, 'Register');

  await expect(page.getByRole('button', { name: 'Continue' })).toBeDisabled();
  await expect(getVisibleText(page, 'Category full')).toBeVisible();
  expect(await listOwnEntries(tournament.user)).toEqual([]);
});

test('a category that fills during the review refuses the entry', async ({ page }) => {
  const tournament = await openEntryForm(page, { maxEntries: 2 });
  await clickButton(page, 'Continue');
  await addEntries(tournament, ['Ann Lowe', 'Bea Marr']);

  await clickButton(page, 'Submit entry');

  await expect(page.getByRole('alert')).toContainText('Category full');
  expect(await listOwnEntries(tournament.user)).toEqual([]);
});

test('a retry after a lost response creates no second entry', async ({ page }) => {
  const { user } = await openEntryForm(page);
  await clickButton(page, 'Continue');
  await page.route(`${API_URL}/categories/*/entries`, (route) => route.fetch().then(() => route.abort()), { times: 1 });

  await clickButton(page, 'Submit entry');
  await clickButton(page, 'Retry');

  await expect(page.getByText('Entry submitted')).toBeVisible();
  expect(await listOwnEntries(user)).toHaveLength(1);
});

test('the draft survives a revoked token and the sign-in that follows', async ({ page }) => {
  const { user } = await openEntryForm(page);
  await page.getByLabel('Club (optional)').fill('Lakeside BC');
  await clickButton(page, 'Continue');
  await page.route(
    `${API_URL}/categories/*/entries`,
    (route) => user.api.post('/auth/sign-out').then(() => route.continue()),
    { times: 1 },
  );

  await clickButton(page, 'Submit entry');
  await completeSignIn(page, user.email);
  await clickButton(page, 'Submit entry');
  await clickButton(page, 'View entry');

  await expect(getVisibleText(page, 'Lakeside BC')).toBeVisible();
});

test('a team invite by email appears at the first sign-in of that address', async ({ page, openSecondPage }) => {
  const email = generateEmail();
  const { user } = await openEntryForm(page, TEAM_CATEGORY);
  await page.getByLabel('Team name').fill('Lakeside Larks');
  await clickButton(page, 'Continue');
  await inviteByEmail(page, email);
  await inviteByEmail(page, generateEmail());
  await clickButton(page, 'Review entry');
  await clickButton(page, 'Submit entry');
  await page.getByText('Entry submitted').waitFor();

  const inviteePage = await openSecondPage();
  await inviteePage.goto(`/entries/${(await listOwnEntries(user))[0].id}`);
  await clickButton(inviteePage, 'Sign in');
  await completeSignIn(inviteePage, email, 'Vera Holt');
  await clickButton(inviteePage, 'Accept');

  await clickButton(page, 'View entry');
  await expect(getVisibleText(page, 'Vera Holt')).toBeVisible();
});

test('a declined invite leads the submitter to pick another player', async ({ page }) => {
  const [user, partner] = await Promise.all([createEntrant('Tess Quinn'), createEntrant('Ugo Bellini')]);
  await createEntry(user, [partner], DOUBLES_CATEGORY);
  await answerInvite(partner, 'decline');
  const email = generateEmail();
  await storeSession(page, user);
  await page.goto('/me');

  await clickButton(page, /^Pick another player/);
  await inviteByEmail(page, email);
  await clickButton(page, 'Send invite');

  await expect(getVisibleText(page, `Waiting for ${email} to accept`)).toBeVisible();
});

test('the missing-fields to-do opens the form that resolves it', async ({ page }) => {
  const user = await createUser('Tess Quinn', { gender: 'f', birthYear: 1994 });
  await createEntry(user, []);
  await storeSession(page, user);
  await page.goto('/me');

  await clickButton(page, /^Add your phone number/);
  await page.getByRole('textbox', { name: 'Phone number' }).fill('07700 900456');
  await clickButton(page, 'Save');

  await expect(page.getByRole('tab', { name: 'Me', exact: true })).toBeVisible();
});

test('a rejection and its reason appear on the open entry', async ({ page }) => {
  const user = await createEntrant('Tess Quinn');
  const { organiser, entry } = await createEntry(user, []);
  await storeSession(page, user);
  await page.goto('/me');
  // The app joins the user's socket room once the profile has loaded.
  await getVisibleText(page, 'Tess Quinn').waitFor();
  await clickButton(page, /^Lakeside Open/);
  await page.getByRole('heading', { name: 'Pending review' }).waitFor();

  await organiser.api.post(`/organiser/entries/${entry.id}/reject`, { reason: 'For county players only.' });

  await expect(getVisibleText(page, 'For county players only.')).toBeVisible();
});
