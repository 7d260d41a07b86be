import { API_URL, WORKSPACE_URL } from '../../support/addresses';
import { clickButton } from '../../support/controls';
import { findSeedTournament } from '../../support/events';
import { test } from '../../support/fixtures';
import { consumeSignInCode } from '../../support/mailbox';
import { createUser, generateEmail, getSeedUser, storeSession } from '../../support/users';
import {
  createEventInWorkspace,
  openEventPage,
  openWorkspace,
  submitDialog,
  uploadBwfFiles,
} from '../../support/workspace';

test('sign-in', async ({ page, captureScreen }) => {
  const email = generateEmail();
  await page.goto(`${WORKSPACE_URL}/`);
  await captureScreen('sign-in');

  await page.getByLabel('Email address').fill(email);
  await clickButton(page, 'Send code');
  await page.getByLabel('Sign-in code').fill('12');
  await clickButton(page, 'Sign in');
  await captureScreen('sign-in-wrong-code');

  await page.getByLabel('Sign-in code').fill(await consumeSignInCode(email));
  await clickButton(page, 'Sign in');
  await page.getByLabel('Your name').waitFor();
  await captureScreen('sign-in-name');
});

test('first tournament', async ({ page, captureScreen }) => {
  await openWorkspace(page, await createUser('Robin Hale'));
  await captureScreen('home-empty');

  await clickButton(page, 'Get started');
  await clickButton(page, 'Create tournament');
  await captureScreen('home-new-tournament');
  await submitDialog(page, 'Cancel');

  await createEventInWorkspace(page, 'Fellside and District Championships 2090');
  await captureScreen('overview-draft');

  await page.getByRole('link', { name: 'Add categories' }).click();
  await captureScreen('categories-empty');

  await clickButton(page, 'Add the usual five');
  await captureScreen('categories-usual-five');
});

test('home', async ({ page, context, captureScreen }) => {
  await storeSession(page, getSeedUser('olivia'));
  await page.route(`${API_URL}/organiser/events*`, () => undefined);
  await page.goto(`${WORKSPACE_URL}/`);
  await captureScreen('home-loading', { isLoading: true });

  await page.route(`${API_URL}/organiser/events*`, (route) => route.abort());
  await page.reload();
  await captureScreen('home-error');

  await page.unrouteAll();
  await clickButton(page, 'Retry');
  await captureScreen('home');

  await context.setOffline(true);
  await captureScreen('home-offline');
});

test('overview', async ({ page, captureScreen }) => {
  await openEventPage(page, await findSeedTournament(), 'overview');
  await captureScreen('overview');

  await clickButton(page, 'Finish tournament');
  await captureScreen('overview-status-confirmation');
});

test('categories', async ({ page, captureScreen }) => {
  await openEventPage(page, await findSeedTournament(), 'categories');
  await captureScreen('categories');

  await clickButton(page, 'Add category');
  await page.getByLabel('Discipline').selectOption('team');
  await page.getByLabel('Scoring').selectOption('Custom');
  await captureScreen('categories-team-form');
});

test('settings', async ({ page, captureScreen }) => {
  await openEventPage(page, await findSeedTournament(), 'settings');
  await clickButton(page, 'Duplicate tournament');
  await captureScreen('settings-duplicate');
  await submitDialog(page, 'Cancel');

  await page.getByLabel('Tournament name').fill('Riverside Open');
  await captureScreen('settings');

  await page.getByRole('radio', { name: 'Staff' }).click();
  await captureScreen('settings-discard');

  await submitDialog(page, 'Discard');
  await captureScreen('settings-staff');

  await page.getByRole('radio', { name: 'Audit log' }).click();
  await captureScreen('settings-audit-log');
});

test('BWF upload', async ({ page, captureScreen }) => {
  await openWorkspace(page, getSeedUser('olivia'), 'bwf-upload');
  await captureScreen('bwf-upload');

  await uploadBwfFiles(page);
  await page.getByRole('article').first().getByText('1 skipped file').click();
  await captureScreen('bwf-upload-finished');
});
