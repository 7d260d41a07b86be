import { API_URL } from '../../support/addresses';
import { test } from '../../support/fixtures';
import { getSeedUser } from '../../support/users';
import { openWorkspace } from '../../support/workspace';

test('the account page and its two confirmations', async ({ page, captureScreen }) => {
  await openWorkspace(page, getSeedUser('mina'), 'account');
  await captureScreen('account');

  await page.getByRole('button', { name: 'Delete account' }).click();
  await captureScreen('account-deletion-preview');

  await page.getByRole('button', { name: 'Continue' }).click();
  await captureScreen('account-deletion-final');
});

test('the privacy page', async ({ page, captureScreen }) => {
  await page.goto(`${API_URL}/privacy`);
  await captureScreen('privacy');

  await page.getByRole('link', { name: 'Delete my account on the web' }).scrollIntoViewIfNeeded();
  await captureScreen('privacy-deletion');
});
