import { expect, test } from '../support/fixtures';
import { createUser, storeSession } from '../support/users';

test('check 9: an approved application puts the club on the profile, and a second one is blocked', async ({
  page,
  openSecondPage,
}) => {
  const [applicant, admin] = await Promise.all([createUser('Nora Finch'), createUser('Ivo Marek')]);
  const club = await admin.api.post('/clubs', { name: 'Lakeside Lifters', city: 'Keswick' });
  await storeSession(page, applicant);

  await page.goto(`/clubs/${club.id}`);
  await page.getByRole('button', { name: 'Apply to join' }).click();
  await page.getByLabel('Message (optional)').fill('I play on Tuesdays.');
  await page.getByRole('button', { name: 'Send application' }).click();

  await expect(page.getByText('Application pending')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Apply to join' })).toHaveCount(0);
  await expect(applicant.api.post(`/clubs/${club.id}/applications`)).rejects.toThrow(/409.*Application pending/);

  const adminPage = await openSecondPage();
  await storeSession(adminPage, admin);
  await adminPage.goto(`/clubs/${club.id}`);
  await adminPage.getByRole('button', { name: 'Applications (1)' }).click();
  await expect(adminPage.getByText('I play on Tuesdays.')).toBeVisible();
  await adminPage.getByRole('button', { name: 'Approve Nora Finch' }).click();

  await expect(page.getByText('You’re a member of this club')).toBeVisible();
  await page.getByRole('button', { name: 'Go back' }).click();
  await page.getByRole('tab', { name: /^Me\b/ }).click();
  await expect(page.getByText('Lakeside Lifters')).toBeVisible();
});

test('a new club opens with its creator as admin', async ({ page }) => {
  await storeSession(page, await createUser('Ivo Marek'));

  await page.goto('/clubs/new');
  await page.getByLabel('Club name').fill('Night Owls');
  await page.getByLabel('City').fill('York');
  await page.getByRole('button', { name: 'Create club' }).click();

  await expect(page.getByRole('button', { name: 'Edit club' })).toBeVisible();
});

test('closing a changed form asks before discarding it', async ({ page }) => {
  await page.goto('/clubs/new');
  await page.getByLabel('Club name').fill('Night Owls');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await expect(page.getByLabel('Club name')).toHaveValue('Night Owls');
});
