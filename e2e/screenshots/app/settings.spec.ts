import { API_URL } from '../../support/addresses';
import { clickButton } from '../../support/controls';
import { test } from '../../support/fixtures';
import { getSeedUser, storeSession } from '../../support/users';

test('settings', async ({ page, captureScreen }) => {
  await storeSession(page, getSeedUser('mina'));
  await page.goto('/settings');
  await captureScreen('settings');

  await clickButton(page, /^Edit profile/);
  await captureScreen('settings-profile');

  await page.route(`${API_URL}/media`, (route) => route.abort());
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), clickButton(page, 'Choose photo')]);
  await fileChooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('photo') });
  await page.getByText('Upload failed').waitFor();
  await captureScreen('settings-upload-failed');

  await clickButton(page, 'Close');
  await clickButton(page, 'Delete account');
  await captureScreen('settings-delete-account');

  await clickButton(page, 'Yes, delete my account');
  await captureScreen('settings-delete-confirmation');
});
