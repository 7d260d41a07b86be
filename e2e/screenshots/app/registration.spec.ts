import { API_URL } from '../../support/addresses';
import { clickButton } from '../../support/controls';
import { createEntrant } from '../../support/entries';
import { createOpenEvent, findEvent } from '../../support/events';
import { test } from '../../support/fixtures';
import { TEAM_CATEGORY } from '../../support/sampleData';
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

  await clickButton(page, 'Continue');
  await captureScreen('register-details');

  await clickButton(page, 'Continue');
  await page.getByRole('radio', { name: 'Theo Marsh' }).click();
  await captureScreen('register-partner');

  await clickButton(page, 'Invite someone by email');
  await captureScreen('register-email-invite');

  await clickButton(page, 'Close Invite by email');
  await clickButton(page, 'Review entry');
  await captureScreen('register-review');

  await clickButton(page, 'Submit entry');
  await captureScreen('register-failed');
});

test('team registration', async ({ page, captureScreen }) => {
  const { event, organiser } = await createOpenEvent({ category: TEAM_CATEGORY });
  await openRegistration(page, organiser, event);
  await page.getByLabel('Birth year').fill('95');
  await clickButton(page, 'Continue');
  await captureScreen('register-invalid');
});

test('submitted entry', async ({ page, captureScreen }) => {
  await openRegistration(page, await createEntrant('Tess Quinn'), (await createOpenEvent()).event);
  await clickButton(page, 'Continue');
  await clickButton(page, 'Submit entry');
  await page.getByText('Entry submitted').waitFor();
  await captureScreen('register-submitted');
});

test('closed registration', async ({ page, captureScreen }) => {
  await openRegistration(page, getSeedUser('mina'), await findEvent('Autumn Classic'));
  await captureScreen('register-closed');
});
