import { API_URL } from '../support/addresses';
import { guestApi } from '../support/api';
import { createOpenEvent } from '../support/events';
import { expect, test } from '../support/fixtures';
import { createSession } from '../support/sessions';
import {
  completeSignIn,
  createUser,
  generateEmail,
  generateName,
  getSeedUser,
  requestSession,
  storeSession,
} from '../support/users';
import { VIEWPORTS } from '../support/viewports';
import { openWorkspace } from '../support/workspace';

async function openModeration(page) {
  await openWorkspace(page, getSeedUser('olivia'), 'moderation');
}

test('a club reported in the app is removed by an admin in the workspace', async ({ page, openSecondPage }) => {
  const [reporter, founder] = await Promise.all([createUser('Nora Finch'), createUser('Ivo Marek')]);
  const club = await founder.api.post('/clubs', { name: generateName('Cheap Rackets'), city: 'Leeds' });
  await storeSession(page, reporter);

  await page.goto(`/clubs/${club.id}`);
  await page.getByRole('button', { name: 'Club options' }).click();
  await page.getByRole('button', { name: 'Report club' }).click();
  await page.getByRole('radio', { name: 'Spam or scam' }).click();
  await page.getByLabel('Note (optional)').fill('It only advertises a shop.');
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('A moderator will review it')).toBeVisible();

  const adminPage = await openSecondPage();
  await openModeration(adminPage);
  const flaggedClub = adminPage.getByRole('article', { name: club.name });
  await expect(flaggedClub).toContainText('It only advertises a shop.');
  await flaggedClub.getByRole('button', { name: 'Remove club' }).click();
  await adminPage.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();

  await expect(flaggedClub).toHaveCount(0);
  await expect(guestApi.get(`/clubs/${club.id}`)).rejects.toThrow(/returned 404/);
});

test('a guest who reports a post returns to the form after signing in', async ({ page }) => {
  const host = await createUser('Ivo Marek');
  const session = await createSession(host);
  await host.api.post(`/sessions/${session.id}/reports`, { text: 'Buy cheap rackets' });

  await page.goto(`/sessions/${session.id}`);
  await page.getByRole('tab', { name: 'Reports' }).click();
  await page.getByRole('button', { name: 'Post options' }).click();
  await page.getByRole('button', { name: 'Report post' }).click();
  await completeSignIn(page, generateEmail(), 'Nora Finch');
  await page.getByRole('radio', { name: 'Spam or scam' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();

  await expect(page.getByText('A moderator will review it')).toBeVisible();
});

for (const [device, pathPrefix] of Object.entries({ phone: '/sessions/', tablet: '/sessions?selected=' })) {
  test(`blocking a host closes their session on a ${device}`, async ({ page }) => {
    const [user, host] = await Promise.all([createUser('Nora Finch'), createUser('Ivo Marek')]);
    const session = await createSession(host, { title: generateName('Late social') });
    await page.setViewportSize(VIEWPORTS[device]);
    await storeSession(page, user);

    await page.goto(pathPrefix + session.id);
    await page.getByRole('button', { name: 'Session options' }).click();
    await page.getByRole('button', { name: 'Block Ivo Marek' }).click();
    await page.getByRole('button', { name: 'Block', exact: true }).click();

    await expect(page).not.toHaveURL(new RegExp(session.id));
    await expect(page.getByText(session.title)).toHaveCount(0);
    await expect(page.getByText('Couldn’t load this session')).toHaveCount(0);
  });
}

test('the privacy page leads to account deletion, which names the affected tournament', async ({ page }) => {
  const { organiser, event } = await createOpenEvent();
  await storeSession(page, organiser);

  await page.goto(`${API_URL}/privacy`);
  await page.getByRole('link', { name: 'Delete my account on the web' }).click();
  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByRole('region', { name: 'Tournaments you run' })).toContainText(event.name);
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByRole('button', { name: 'Delete permanently' })).toBeDisabled();
  await page.getByLabel('I understand that this can’t be undone').check();
  await page.getByRole('button', { name: 'Delete permanently' }).click();

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  expect(await guestApi.get(`/players/${organiser.playerId}`)).toMatchObject({ name: 'Anonymous player' });
});

test('an account without a name reaches deletion without giving one', async ({ page }) => {
  await openWorkspace(page, await requestSession(generateEmail()), 'account');

  await expect(page.getByRole('region', { name: 'Signed in as' })).toContainText('@example.com');
  await expect(page.getByRole('button', { name: 'Delete account' })).toBeVisible();
});

test('an admin assigns an owner to a tournament whose owner deleted their account', async ({ page }) => {
  const { organiser, event } = await createOpenEvent({ event: { name: generateName('Fellside Open') } });
  const successor = await createUser('Nora Finch');
  await organiser.api.delete('/me');

  await openModeration(page);
  await page.getByRole('article', { name: event.name }).getByRole('button', { name: 'Assign owner' }).click();
  await page.getByLabel('Email address').fill(successor.email);
  await page.getByRole('button', { name: 'Make owner' }).click();

  await expect(page.getByRole('article', { name: event.name })).toHaveCount(0);
  expect(await successor.api.get(`/organiser/events/${event.id}`)).toMatchObject({ role: 'owner' });
});
