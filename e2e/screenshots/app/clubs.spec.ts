import { test } from '../../support/fixtures';
import { getSeedUser, storeSession } from '../../support/users';

const clickButton = (page, name) => page.getByRole('button', { name }).last().click();

test.beforeEach(async ({ page }) => {
  await storeSession(page, getSeedUser('mina'));
  await page.goto('/clubs');
});

test('finding and joining a club', async ({ page, captureScreen }) => {
  await captureScreen('clubs');

  await page.getByRole('searchbox').fill('Atlantis');
  await captureScreen('clubs-empty');

  await page.getByRole('searchbox').fill('Harbour');
  await clickButton(page, /^Harbour Shuttlers/);
  await captureScreen('club-ranking');

  await clickButton(page, 'Apply to join');
  await captureScreen('club-apply');
});

test('running a club', async ({ page, captureScreen }) => {
  await clickButton(page, /^Riverside Smash/);
  await clickButton(page, /^Applications/);
  await captureScreen('club-applications');

  await clickButton(page, 'Go back');
  await clickButton(page, 'Edit club');
  await captureScreen('club-edit');

  await clickButton(page, 'Close');
  await page.getByRole('tab', { name: 'Members' }).click();
  await captureScreen('club-members');

  await clickButton(page, /^Theo Marsh/);
  await captureScreen('club-member-actions');

  await clickButton(page, 'Remove from club');
  await captureScreen('club-remove-member');
});
