import { API_URL } from '../../support/addresses';
import { createEntrant, pressButton, TEAM_CATEGORY } from '../../support/entries';
import { createOpenEvent, findEvent } from '../../support/events';
import { test } from '../../support/fixtures';
import { getSeedUser, storeSession } from '../../support/users';

async function openRegistration(page, user, event) {
  await storeSession(page, user);
  await page.goto(`/events/${event.id}/register`);
}

test('doubles registration', async ({ page, captureScreen }) => {
  await page.route(`${API_URL}/categories/*/entries`, (route) => route.abort());
  await openRegistration(page, getSeedUser('mina'), await findEvent('Northern Doubles Cup'));
  await page.getByRole('radio', { name: 'WD A' }).click();
  await captureScreen('register-category');

  await pressButton(page, 'Continue');
  await captureScreen('register-details');

  await pressButton(page, 'Continue');
  await page.getByRole('radio', { name: 'Theo Marsh' }).click();
  await captureScreen('register-partner');

  await pressButton(page, 'Invite someone by email');
  await captureScreen('register-email-invite');

  await pressButton(page, 'Close Invite by email');
  await pressButton(page, 'Review entry');
  await captureScreen('register-review');

  await pressButton(page, 'Submit entry');
  await captureScreen('register-failed');
});

test('team registration', async ({ page, captureScreen }) => {
  const { event, organiser } = await createOpenEvent({ category: TEAM_CATEGORY });
  await openRegistration(page, organiser, event);
  await page.getByLabel('Birth year').fill('95');
  await pressButton(page, 'Continue');
  await captureScreen('register-invalid');
});

test('submitted entry', async ({ page, captureScreen }) => {
  await openRegistration(page, await createEntrant('Tess Quinn'), (await createOpenEvent()).event);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Submit entry');
  await page.getByText('Entry submitted').waitFor();
  await captureScreen('register-submitted');
});

test('closed registration', async ({ page, captureScreen }) => {
  await openRegistration(page, getSeedUser('mina'), await findEvent('Autumn Classic'));
  await captureScreen('register-closed');
});
