import { findEvent } from '../../support/events';
import { test } from '../../support/fixtures';
import { consumeSignInCode } from '../../support/mailbox';
import { generateEmail, getSeedUser, storeSession } from '../../support/users';

test('sign-in', async ({ page, captureScreen }) => {
  const email = generateEmail();
  await page.goto(`/events/${(await findEvent('Northern Doubles Cup')).id}`);
  await page.getByRole('button', { name: 'Register' }).click();
  await captureScreen('sign-in-email');

  await page.getByLabel('Email address').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  const code = await consumeSignInCode(email);
  await page.getByLabel('Sign-in code').fill(code === '482913' ? '482914' : '482913');
  await captureScreen('sign-in-wrong-code');

  await page.getByLabel('Sign-in code').fill(code);
  await captureScreen('sign-in-name');
});

test('organise', async ({ page, captureScreen }) => {
  await storeSession(page, getSeedUser('olivia'));
  await page.goto('/organise');
  await page.frameLocator('iframe').getByText('Riverside Winter Open').waitFor();
  await captureScreen('organise');
});
