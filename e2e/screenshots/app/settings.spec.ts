import { API_URL } from '../../support/addresses';
import { pressButton } from '../../support/entries';
import { test } from '../../support/fixtures';
import { getSeedUser, storeSession } from '../../support/users';

test('settings', async ({ page, captureScreen }) => {
  await storeSession(page, getSeedUser('mina'));
  await page.goto('/settings');
  await captureScreen('settings');

  await pressButton(page, /^Edit profile/);
  await captureScreen('settings-profile');

  await page.route(`${API_URL}/media`, (route) => route.abort());
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, 'Choose photo')]);
  await fileChooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('photo') });
  await page.getByText('Upload failed').waitFor();
  await captureScreen('settings-upload-failed');

  await pressButton(page, 'Close');
  await pressButton(page, 'Delete account');
  await captureScreen('settings-delete-account');

  await pressButton(page, 'Yes, delete my account');
  await captureScreen('settings-delete-confirmation');
});
