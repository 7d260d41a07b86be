import { test } from '../../support/fixtures';
import { getSeedUser, storeSession } from '../../support/users';

const pressButton = (page, name) => page.getByRole('button', { name }).last().click();

test.beforeEach(async ({ page }) => {
  await storeSession(page, getSeedUser('mina'));
  await page.goto('/clubs');
});

test('finding and joining a club', async ({ page, captureScreen }) => {
  await captureScreen('clubs');

  await page.getByRole('searchbox').fill('Atlantis');
  await captureScreen('clubs-empty');

  await page.getByRole('searchbox').fill('Harbour');
  await pressButton(page, /^Harbour Shuttlers/);
  await captureScreen('club-ranking');

  await pressButton(page, 'Apply to join');
  await captureScreen('club-apply');
});

test('running a club', async ({ page, captureScreen }) => {
  await pressButton(page, /^Riverside Smash/);
  await pressButton(page, /^Applications/);
  await captureScreen('club-applications');

  await pressButton(page, 'Go back');
  await pressButton(page, 'Edit club');
  await captureScreen('club-edit');

  await pressButton(page, 'Close');
  await page.getByRole('tab', { name: 'Members' }).click();
  await captureScreen('club-members');

  await pressButton(page, /^Theo Marsh/);
  await captureScreen('club-member-actions');

  await pressButton(page, 'Remove from club');
  await captureScreen('club-remove-member');
});
