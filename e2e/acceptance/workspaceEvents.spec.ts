import { guestApi } from '../support/api';
import { clickButton } from '../support/controls';
import { addStaffMember, createOpenEvent } from '../support/events';
import { expect, test } from '../support/fixtures';
import { createUser, generateEmail, getSeedUser, storeSession } from '../support/users';
import { VIEWPORTS } from '../support/viewports';
import {
  addCategoryInWorkspace,
  createEventInWorkspace,
  openEventPage,
  openSidebarPage,
  openWorkspace,
  selectMenuItem,
  signInToWorkspace,
  submitDialog,
  uploadBwfFiles,
} from '../support/workspace';

test.use({ viewport: VIEWPORTS.laptop });

test('a new organiser creates an event with categories and publishes it', async ({ page }) => {
  await signInToWorkspace(page, generateEmail(), 'Robin Hale');
  const eventId = await createEventInWorkspace(page, 'Fellside Open');

  await openSidebarPage(page, 'Settings');
  await page.getByLabel('List in the app').uncheck();
  await clickButton(page, 'Save changes');
  await expect(page.getByText('Changes saved')).toBeVisible();

  await openSidebarPage(page, 'Categories');
  await clickButton(page, 'Add the usual five');
  await page.getByLabel('Level or age group').fill('A');
  await submitDialog(page, 'Add 5 categories');
  await addCategoryInWorkspace(page, { name: 'Club Cup', discipline: 'team', format: 'groups' });
  await clickButton(page, 'Move Club Cup up');
  await clickButton(page, 'Delete WD A');
  await submitDialog(page, 'Delete category');

  await openSidebarPage(page, 'Overview');
  await clickButton(page, 'Publish and open entries');
  await submitDialog(page, 'Publish and open entries');
  await expect(page.getByRole('region', { name: 'Next step' })).toContainText('Gather your entries');

  const event = await guestApi.get(`/events/${eventId}`);
  expect(event).toMatchObject({ status: 'registration_open', timeZone: 'Europe/London', isPublic: false });
  expect(event.categories.map(({ name }) => name)).toEqual(['MS A', 'WS A', 'MD A', 'Club Cup', 'XD A']);
});

test('a 3v3 category has its own game target, and a team category its own rubbers', async ({ page }) => {
  const tournament = await createOpenEvent({ category: { name: 'Club Cup', discipline: 'team' } });
  await openEventPage(page, tournament, 'categories');

  await clickButton(page, 'Edit Club Cup');
  await clickButton(page, 'Remove rubber 1');
  await selectMenuItem(page, 'Add a rubber', 'Mixed doubles');
  await submitDialog(page, 'Save category');

  await clickButton(page, 'Add category');
  await page.getByLabel('Discipline').selectOption('3v3');
  await page.getByLabel('Game target').fill('40');
  await clickButton(page, 'Save category');
  await expect(page.getByText('The cap can’t be below the points needed to win')).toBeVisible();
  await page.getByLabel('Point cap').fill('45');
  await submitDialog(page, 'Save category');

  expect((await guestApi.get(`/events/${tournament.event.id}`)).categories).toMatchObject([
    { rubbers: ['WS', 'MD', 'WD', 'XD', 'XD'] },
    { name: '3v3', scoring: { gameTarget: 40, pointCap: 45, bestOf: 3 } },
  ]);
});

test('settings keep unsaved edits on request, and store the closing time in the event’s time zone', async ({
  page,
}) => {
  const tournament = await createOpenEvent({ event: { timeZone: 'Asia/Seoul' } });
  await openEventPage(page, tournament, 'settings');

  await page.getByLabel('Entries close').fill('2090-03-01T18:00');
  await page.getByRole('link', { name: 'Overview' }).click();
  await submitDialog(page, 'Keep editing');
  await clickButton(page, 'Save changes');
  await expect(page.getByText('Changes saved')).toBeVisible();

  const event = await guestApi.get(`/events/${tournament.event.id}`);
  expect(new Date(event.registrationClosesAt)).toEqual(new Date('2090-03-01T09:00Z'));
});

test('an event is duplicated as a draft, which can be deleted', async ({ page }) => {
  await openEventPage(page, await createOpenEvent(), 'settings');

  await clickButton(page, 'Duplicate tournament');
  await page.getByLabel('New name').fill('Lakeside Rematch');
  await page.getByRole('dialog').getByLabel('First day').fill('2090-03-01');
  await submitDialog(page, 'Create draft');
  await expect(page.getByRole('region', { name: 'Entries by category' })).toContainText('MS A');

  await openSidebarPage(page, 'Settings');
  await clickButton(page, 'Delete draft');
  await submitDialog(page, 'Delete for good');

  await expect(page.getByRole('main').getByRole('link')).toHaveText([/Lakeside Open/]);
});

test('a scorer gets no page with entries or personal details', async ({ page, openSecondPage }) => {
  const [tournament, scorer] = await Promise.all([createOpenEvent(), createUser('Sam Reed')]);
  await openEventPage(page, tournament, 'settings?tab=staff');
  await page.getByLabel('Email address').fill(scorer.email);
  await clickButton(page, 'Add to staff');
  await expect(page.getByRole('region', { name: 'Who has access' })).toContainText(scorer.email);

  const scorerPage = await openSecondPage();
  await openEventPage(scorerPage, { ...tournament, organiser: scorer }, 'entries');

  await expect(scorerPage.getByRole('heading', { name: 'Match desk', level: 1 })).toBeVisible();
  await expect(scorerPage.getByRole('link', { name: /^(Overview|Entries|Settings)$/ })).toHaveCount(0);
  await expect(scorer.api.get(`/organiser/events/${tournament.event.id}/entries`)).rejects.toThrow(/returned 403/);
});

test('the owner changes a staff member’s role, and then removes them', async ({ page }) => {
  const tournament = await createOpenEvent();
  const member = await addStaffMember(tournament, 'scorer');
  await openEventPage(page, tournament, 'settings?tab=staff');
  const staffList = page.getByRole('region', { name: 'Who has access' });

  await selectMenuItem(page, `Actions for ${member.email}`, 'Make co-organiser');
  await expect(staffList).toContainText('Co-organiser');
  await selectMenuItem(page, `Actions for ${member.email}`, 'Remove');
  await submitDialog(page, 'Remove');

  await expect(staffList).not.toContainText(member.email);
  expect((await member.api.get('/organiser/events')).items).toEqual([]);
});

test('a co-organiser leaves the staff from Settings', async ({ page }) => {
  const tournament = await createOpenEvent();
  await openEventPage(page, { ...tournament, organiser: await addStaffMember(tournament, 'organiser') }, 'settings');

  await clickButton(page, 'Leave the staff');
  await submitDialog(page, 'Leave');

  await expect(page.getByText('Run your first tournament')).toBeVisible();
});

test('a scorer leaves the staff from the match desk', async ({ page }) => {
  const tournament = await createOpenEvent();
  await openEventPage(page, { ...tournament, organiser: await addStaffMember(tournament, 'scorer') }, 'match-desk');

  await selectMenuItem(page, 'Staff options', 'Leave the staff');
  await submitDialog(page, 'Leave');

  await expect(page.getByText('Run your first tournament')).toBeVisible();
});

test('a platform admin uploads BWF files and sees which one was skipped', async ({ page }) => {
  await openWorkspace(page, getSeedUser('olivia'));
  await openSidebarPage(page, 'BWF upload');

  await uploadBwfFiles(page);

  const job = page.getByRole('article').first();
  await job.getByText('1 skipped file').click();
  await expect(job).toContainText(/Finished.*truncated\.json/);
});

test('Organise in the app opens the workspace signed in, and says where to export', async ({ page }) => {
  const { organiser } = await createOpenEvent();
  await page.setViewportSize(VIEWPORTS.phone);
  await storeSession(page, organiser);

  await page.goto('/organise');
  const workspace = page.getByTitle('Organiser workspace').contentFrame();
  await workspace.getByRole('link', { name: 'Lakeside Open' }).click();
  await workspace.getByRole('link', { name: 'Add entries' }).click();
  await workspace.getByRole('button', { name: 'Export' }).click();
  await workspace.getByRole('menuitem', { name: 'Entries as CSV' }).click();

  await expect(workspace.getByRole('dialog', { name: 'Exporting needs a browser' })).toBeVisible();
});
