import { clickLastButton } from '../../support/controls';
import { test } from '../../support/fixtures';
import { getSeedUser, storeSession } from '../../support/users';

test.beforeEach(async ({ page }) => {
  await storeSession(page, getSeedUser('mina'));
  await page.goto('/clubs');
});

test('finding and joining a club', async ({ page, captureScreen }) => {
  await captureScreen('clubs');

  await page.getByRole('searchbox').fill('Atlantis');
  await captureScreen('clubs-empty');

  await page.getByRole('searchbox').fill('Harbour');
  await clickLastButton(page, /^Harbour Shuttlers/);
  await captureScreen('club-ranking');

  await clickLastButton(page, 'Apply to join');
  await captureScreen('club-apply');
});

test('running a club', async ({ page, captureScreen }) => {
  await clickLastButton(page, /^Riverside Smash/);
  await clickLastButton(page, /^Applications/);
  await captureScreen('club-applications');

  await clickLastButton(page, 'Go back');
  await clickLastButton(page, 'Edit club');
  await captureScreen('club-edit');

  await clickLastButton(page, 'Close');
  await page.getByRole('tab', { name: 'Members' }).click();
  await captureScreen('club-members');

  await clickLastButton(page, /^Theo Marsh/);
  await captureScreen('club-member-actions');

  await clickLastButton(page, 'Remove from club');
  await captureScreen('club-remove-member');
});
