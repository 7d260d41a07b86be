import { WORKSPACE_URL } from '../support/addresses';
import { clickButton } from '../support/controls';
import { submitScores } from '../support/draws';
import { addStaffMember, createDrawnEvent, saveResult } from '../support/events';
import { expect, test } from '../support/fixtures';
import { openMatchDesk, updateScheduleSettings } from '../support/matchDay';
import { TEAM_CATEGORY, TEAM_ENTRY_NAMES } from '../support/sampleData';
import { createEventWithLiveCourts } from '../support/venueDisplay';
import { VIEWPORTS } from '../support/viewports';
import { openWorkspace, selectMenuItem } from '../support/workspace';

const ENTRY_NAMES = ['Ann Lowe', 'Bea Marr', 'Cleo Nash'];
const WON_GAME = { a: 21, b: 15 };

test('a scorer lands on the match desk', async ({ page }) => {
  const { event, organiser } = await createDrawnEvent(ENTRY_NAMES);
  const scorer = await addStaffMember({ organiser, event }, 'scorer');
  await openWorkspace(page, scorer, `events/${event.id}`);

  await expect(page.getByRole('button', { name: 'Call to Court 1' })).toBeVisible();
});

test('the venue display follows a call, a start and a result at the desk', async ({ page, openSecondPage }) => {
  const tournament = await createDrawnEvent(ENTRY_NAMES);
  const [match] = tournament.matches;
  const displayPage = await openSecondPage({ viewport: VIEWPORTS.hallScreen });
  await displayPage.goto(`${WORKSPACE_URL}/display/${tournament.event.id}`);
  const displayedCourt = displayPage.getByRole('region', { name: 'Court 1' });
  await expect(displayedCourt).toContainText('Free');
  const { court } = await openMatchDesk(page, tournament);

  await clickButton(court, 'Call to Court 1');
  await expect(displayedCourt).toContainText('Go to court now');
  await expect(displayedCourt).toContainText(match.sideA[0].name);

  await clickButton(court, 'Start');
  await expect(displayedCourt).toContainText('LIVE');

  await clickButton(court, 'Result');
  await submitScores(page, '21152118');
  await expect(displayedCourt).toContainText('Free');
  expect((await tournament.organiser.api.get(`/matches/${match.id}`)).games).toEqual([WON_GAME, { a: 21, b: 18 }]);
});

test('a called player’s other matches wait until the call is undone', async ({ page }) => {
  const { court, queue } = await openMatchDesk(page, await createDrawnEvent(ENTRY_NAMES, { format: 'groups' }));

  await clickButton(court, 'Call to Court 1');
  await queue.getByRole('radio', { name: 'Waiting for players · 2' }).check();
  await expect(queue.getByText('is called to Court 1')).toHaveCount(2);

  await selectMenuItem(court, 'More actions', 'Undo call');
  await expect(queue.getByText('Ready · 3')).toBeVisible();
});

test('calling a resting player needs a confirmation', async ({ page }) => {
  const tournament = await createDrawnEvent(ENTRY_NAMES);
  const [semiFinal] = tournament.matches;
  await updateScheduleSettings(tournament, { restMinutes: 30 });
  await saveResult(tournament, semiFinal.id, { status: 'finished', games: [WON_GAME, WON_GAME] });
  const { court, queue } = await openMatchDesk(page, tournament);

  await queue.getByRole('radio', { name: 'Waiting for players · 1' }).check();
  await expect(queue).toContainText(`${semiFinal.sideA[0].name} is resting until`);
  await selectMenuItem(queue, 'Call', 'Court 1');
  await clickButton(page, 'Call anyway');

  await expect(court).toContainText('Called');
});

test('the desk sends the unsent rallies of a pad that was closed', async ({ page }) => {
  const { court } = await openMatchDesk(page, await createDrawnEvent(ENTRY_NAMES.slice(0, 2)));
  await clickButton(court, 'Call to Court 1');
  await clickButton(court, 'Umpire pad');
  await page.getByRole('link', { name: 'Open on this device' }).click();
  await page.route('**/rally-log', (route) => route.abort());
  await clickButton(page, 'Start match');
  await clickButton(page, 'Point to Ann Lowe');

  await page.getByRole('link', { name: 'Match desk' }).click();
  await expect(page.getByText('This device has an unsent score')).toBeVisible();
  await page.unrouteAll();

  await expect(court).toContainText('Ann Lowe1');
});

test('a rubber is ready once its line-up is set from the queue', async ({ page }) => {
  const tournament = await createDrawnEvent(TEAM_ENTRY_NAMES.slice(0, 2), { ...TEAM_CATEGORY, rubbers: ['MS'] });
  const { court, queue } = await openMatchDesk(page, tournament);

  await queue.getByRole('radio', { name: 'Waiting for players · 1' }).check();
  await clickButton(queue, 'Line-up needed');
  await clickButton(page, 'Set line-ups');
  const playerSelects = page.getByRole('dialog').getByRole('combobox');
  await playerSelects.first().selectOption({ index: 1 });
  await playerSelects.last().selectOption({ index: 1 });
  await page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();

  await expect(court).toContainText('Call to Court 1');
});

test('the venue display fits 24 live courts on a hall screen', async ({ page }) => {
  const { event } = await createEventWithLiveCourts(24);
  await page.setViewportSize(VIEWPORTS.hallScreen);

  await page.goto(`${WORKSPACE_URL}/display/${event.id}`);

  await expect(page.getByRole('region', { name: 'Court 24' })).toBeInViewport({ ratio: 1 });
  const overflowCount = await page
    .locator('html, section')
    .evaluateAll((elements) => elements.filter((element) => element.scrollHeight > element.clientHeight).length);
  expect(overflowCount).toBe(0);
});
