import { API_URL } from '../../support/addresses';
import { clickButton } from '../../support/controls';
import { answerInvite, createEntrant, createEntry } from '../../support/entries';
import { test } from '../../support/fixtures';
import { DOUBLES_CATEGORY, TEAM_CATEGORY } from '../../support/sampleData';
import { generateEmail, getSeedUser, requestSession, storeSession } from '../../support/users';

async function openMe(page, user) {
  await storeSession(page, user);
  await page.goto('/me');
}

test('Me', async ({ page, context, captureScreen }) => {
  await openMe(page, getSeedUser('mina'));
  await captureScreen('me');

  await clickButton(page, /^Add your phone number/);
  await captureScreen('entry-edit');

  await clickButton(page, 'Close');
  await clickButton(page, 'My matches');
  await captureScreen('me-matches');

  await clickButton(page, 'Go back');
  await context.setOffline(true);
  await captureScreen('me-offline');

  await context.setOffline(false);
  await clickButton(page, /^Lena Vogt invited you/);
  await captureScreen('entry-invited');
});

test('all entries', async ({ page, captureScreen }) => {
  await openMe(page, getSeedUser('mina'));
  await clickButton(page, /^All \d+ entries/);
  await captureScreen('me-entries');

  await clickButton(page, /XD A with Theo Marsh Waiting for partner/);
  await captureScreen('entry-waiting');
});

test('Me as a guest and as a new user', async ({ page, captureScreen }) => {
  await page.goto('/me');
  await captureScreen('me-signed-out');

  await openMe(page, await requestSession(generateEmail()));
  await captureScreen('me-empty');
});

test('Me loading and error', async ({ page, captureScreen }) => {
  const personalRoutes = new RegExp(`^${API_URL}/me`);
  await page.route(personalRoutes, () => undefined);
  await openMe(page, getSeedUser('mina'));
  await captureScreen('me-loading', { isLoading: true });

  await page.route(personalRoutes, (route) => route.abort());
  await page.reload();
  await captureScreen('me-error');
});

test('declined invite and rejected entry', async ({ page, captureScreen }) => {
  const [user, partner] = await Promise.all(['Tess Quinn', 'Ugo Bellini'].map((name) => createEntrant(name)));
  const { organiser, entry } = await createEntry(user, [partner], DOUBLES_CATEGORY);
  await answerInvite(partner, 'decline');
  await openMe(page, user);
  await clickButton(page, /^Lakeside Open/);
  await captureScreen('entry-declined');

  await clickButton(page, 'Pick another player');
  await captureScreen('entry-pick-player');

  await organiser.api.post(`/organiser/entries/${entry.id}/reject`, { reason: 'A grade is for county players.' });
  await clickButton(page, 'Close');
  await page.getByRole('heading', { name: 'Rejected' }).waitFor();
  await captureScreen('entry-rejected');
});

test('team entry', async ({ page, captureScreen }) => {
  const names = ['Tess Quinn', 'Ugo Bellini', 'Maximiliana Featherstonehaugh-Oyelaran II'];
  const [user, ...teammates] = await Promise.all(names.map((name) => createEntrant(name)));
  await createEntry(user, [...teammates, 'vera.holt@example.com'], TEAM_CATEGORY);
  for (const teammate of teammates) await answerInvite(teammate, 'accept');

  await openMe(page, user);
  await clickButton(page, /^Lakeside Open/);
  await captureScreen('entry-team');

  await clickButton(page, 'Withdraw entry');
  await captureScreen('entry-withdraw');
});
