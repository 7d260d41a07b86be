import { clickButton, getVisibleText } from '../support/controls';
import { createEntrant, createEntry } from '../support/entries';
import { addEntries, publishDraws, saveResult } from '../support/events';
import { expect, test } from '../support/fixtures';
import { PHOTO_PATH } from '../support/sampleData';
import { completeSignIn, storeSession } from '../support/users';

/** Returns the event in whose final `user` has beaten Bea Marr 21–15, 21–15. */
async function createWonEvent(user) {
  const tournament = await createEntry(user, []);
  await tournament.organiser.api.post(`/organiser/entries/${tournament.entry.id}/approve`);
  await addEntries(tournament, ['Bea Marr']);
  const [match] = (await publishDraws(tournament))[0].matches;

  const game = match.sideA[0].id === user.playerId ? { a: 21, b: 15 } : { a: 15, b: 21 };
  await saveResult(tournament, match.id, { games: [game, game] });
  return tournament.event;
}

test('check 10: a deleted account leaves anonymous results and signs in to a fresh profile', async ({ page }) => {
  const user = await createEntrant('Tess Quinn');
  const event = await createWonEvent(user);
  await storeSession(page, user);
  await page.goto('/me');

  await clickButton(page, 'Settings');
  await clickButton(page, 'Delete account');
  await clickButton(page, 'Yes, delete my account');
  await clickButton(page, 'Delete for good');
  await page.getByText('Your badminton, in one place').waitFor();

  await clickButton(page, 'Sign in');
  await completeSignIn(page, user.email, 'Tess Newman');
  await expect(getVisibleText(page, 'No entries yet')).toBeVisible();

  await page.goto(`/events/${event.id}?tab=results`);
  await expect(page.getByRole('button', { name: 'Anonymous player beat Bea Marr, 21–15, 21–15' })).toBeVisible();
});

test('a saved photo is shown on Me as a thumbnail', async ({ page }) => {
  await storeSession(page, await createEntrant('Tess Quinn'));
  await page.goto('/me');
  await clickButton(page, 'Settings');
  await clickButton(page, /^Edit profile/);

  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), clickButton(page, 'Choose photo')]);
  await fileChooser.setFiles(PHOTO_PATH);
  await page.getByRole('button', { name: 'Change photo' }).waitFor();
  await clickButton(page, 'Save');
  await clickButton(page, 'Go back');

  await expect(page.getByRole('button', { name: /^Tess Quinn/ }).locator('img')).toHaveAttribute(
    'src',
    /\.thumb\.jpg$/,
  );
});

test('signing out revokes the token and shows Me as a guest', async ({ page }) => {
  const user = await createEntrant('Tess Quinn');
  await storeSession(page, user);
  await page.goto('/settings');

  await clickButton(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByText('Your badminton, in one place')).toBeVisible();
  await expect(user.api.get('/me')).rejects.toThrow('401');
});
