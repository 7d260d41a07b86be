import { API_URL } from '../support/addresses';
import { guestApi } from '../support/api';
import { clickButton, getButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { attachPhoto, choosePlayers, createSession, enterGame, GUEST_NAMES } from '../support/sessions';
import { completeSignIn, createUser, generateEmail, storeSession } from '../support/users';

let host;

test.beforeEach(async () => {
  host = await createUser('Ana Holt');
});

// Every upcoming session is public, and would appear in the screenshots of the list.
test.afterEach(async () => {
  const { items: sessions } = await host.api.get('/me/sessions');
  for (const { id } of sessions.filter(({ status }) => status !== 'done'))
    await host.api.post(`/sessions/${id}/cancel`);
});

async function openHostedSession(page, fields) {
  const session = await createSession(host, fields);
  await storeSession(page, host);
  await page.goto(`/sessions/${session.id}`);
  return session;
}

test('check 4: a session match rejects 21–20 and accepts 22–20', async ({ page }) => {
  const session = await openHostedSession(page, { startOffsetHours: -1, guestNames: ['Bea Lowe'] });
  await clickButton(page, 'Add match');
  await choosePlayers(page, ['Ana Holt', 'Bea Lowe']);

  await enterGame(page, 1, 21, 20);
  await clickButton(page, 'Save match');
  await expect(page.getByRole('group', { name: 'Game 1' }).getByRole('alert')).toContainText('Invalid score 21–20');
  expect((await guestApi.get(`/sessions/${session.id}/matches`)).items).toEqual([]);

  await enterGame(page, 1, 22, 20);
  await clickButton(page, 'Save match');
  await expect(getButton(page, 'MS: Ana Holt against Bea Lowe, live, 22–20')).toBeVisible();

  await clickButton(page, 'Finish as one game');
  await expect(getButton(page, 'MS: Ana Holt beat Bea Lowe, 22–20')).toBeVisible();
});

test('check 5: the fourth player fills a session of four, and a fifth sees Join disabled', async ({
  page,
  openSecondPage,
}) => {
  const names = ['Bo Tran', 'Cy Moss', 'Di Frost', 'Ed Vance'];
  const [second, third, fourth, fifth] = await Promise.all(names.map((name) => createUser(name)));
  const sessionPath = `/sessions/${(await createSession(host, { capacity: 4 })).id}`;
  await Promise.all([second, third].map((user) => user.api.put(`${sessionPath}/attendance`)));

  await storeSession(page, fourth);
  await page.goto(sessionPath);
  await clickButton(page, 'Join');
  await expect(page.getByText('4 of 4 going')).toBeVisible();
  await expect(page.getByText('Full', { exact: true })).toBeVisible();

  const fifthPage = await openSecondPage();
  await storeSession(fifthPage, fifth);
  await fifthPage.goto(sessionPath);
  await expect(getButton(fifthPage, 'Join')).toBeDisabled();

  await clickButton(fifthPage, 'Join waitlist');
  await expect(fifthPage.getByText('You’re 1st on the waitlist')).toBeVisible();
  await second.api.delete(`${sessionPath}/attendance`);
  await expect(fifthPage.getByText('Going', { exact: true })).toBeVisible();
});

test('a signed-out user who presses Join is in the session after signing in', async ({ page }) => {
  const session = await createSession(host);
  await page.goto(`/sessions/${session.id}`);

  await clickButton(page, 'Join');
  await completeSignIn(page, generateEmail(), 'Bo Tran');

  await expect(getButton(page, 'Leave')).toBeVisible();
});

test('a host swaps a player, starts the suggested match and types its score', async ({ page }) => {
  const fields = { startOffsetHours: -1, guestNames: GUEST_NAMES, scoring: { bestOf: 1 } };
  const session = await openHostedSession(page, fields);
  const { suggestion, queue } = await host.api.get(`/sessions/${session.id}/next-match`);
  const suggestedNames = [...suggestion.sideA, ...suggestion.sideB].map(({ name }) => name);
  const [outgoingName] = suggestedNames;

  await clickButton(page, `Swap ${outgoingName}`);
  await clickButton(page, queue.find(({ name }) => !suggestedNames.includes(name)).name);
  await clickButton(page, 'Start match');
  await expect(page.getByText('Waiting for 3 more players to be free')).toBeVisible();

  await clickButton(page, 'Enter score');
  await expect(page.getByRole('textbox').first()).toBeFocused();
  await page.keyboard.type('219');
  await clickButton(page, 'Save match');
  await expect(getButton(page, /beat .*, 21–9, Court 1$/)).toBeVisible();
  await expect(getButton(page, `Swap ${outgoingName}`)).toBeVisible();

  await clickButton(page, 'Summary');
  await expect(page.getByLabel(`${outgoingName}, 0 wins from 0 played`)).toBeVisible();
});

test('a session created with a map pin is repeated at the same local time after a clock change', async ({ page }) => {
  await storeSession(page, host);
  await page.goto('/sessions/new');

  await page.getByLabel('Title').fill('Tuesday club night');
  await page.getByLabel('Venue').fill('Mill Lane Hall');
  await page.getByLabel('Date').fill('2040-10-23');
  await page.getByLabel('Starts').fill('18:30');
  await clickButton(page, /^Add a map pin/);
  await page.getByRole('group', { name: 'Map' }).click();
  await clickButton(page, 'Use this pin');
  await clickButton(page, 'Create session');
  await clickButton(page, 'Manage session');
  await clickButton(page, /^Repeat next week/);

  await expect(page.getByText('Tuesday 30 October 2040')).toBeVisible();
  expect((await host.api.get('/me/sessions')).items).toMatchObject([
    { startAt: '2040-10-23T17:30:00Z', endAt: '2040-10-23T19:30:00Z', timeZone: 'Europe/London' },
    { startAt: '2040-10-30T18:30:00Z', lat: expect.closeTo(51.4545, 2) },
  ]);
});

test('a host edits a session and then cancels it', async ({ page }) => {
  await openHostedSession(page, {});

  await clickButton(page, 'Manage session');
  await clickButton(page, 'Edit session');
  await page.getByRole('textbox', { name: 'Venue' }).fill('Quay Street Gym');
  await clickButton(page, 'Save changes');
  await expect(page.getByText('Quay Street Gym', { exact: true })).toBeVisible();

  await clickButton(page, 'Manage session');
  await clickButton(page, 'Cancel session');
  await clickButton(page, 'Yes, cancel it');
  await expect(page.getByText('This session has been cancelled.')).toBeVisible();
});

test('a report keeps its draft when a photo fails to upload, and is posted after Retry', async ({ page }) => {
  await openHostedSession(page, { startOffsetHours: -3 });
  await page.getByRole('tab', { name: 'Reports' }).click();
  await clickButton(page, 'Write a report');
  await page.getByLabel('How did it go?').fill('Two courts, no rests.');

  await page.route(`${API_URL}/media`, (route) => route.abort(), { times: 1 });
  await attachPhoto(page);
  await clickButton(page, 'Retry photo 1');
  await clickButton(page, 'Post report');

  await expect(getButton(page, 'Open photo 1 of 1')).toBeVisible();
  await expect(page.getByText('Two courts, no rests.')).toBeVisible();
  await clickButton(page, 'Open photo 1 of 1');
  await expect(page.getByRole('dialog').locator('img')).not.toHaveJSProperty('naturalWidth', 0);
});
