import { API_URL } from '../../support/addresses';
import { guestApi } from '../../support/api';
import { selectTab } from '../../support/controls';
import { findEvent } from '../../support/events';
import { test } from '../../support/fixtures';
import { getSeedUser, storeSession } from '../../support/users';

async function openEvent(page, name) {
  await page.goto('/events');
  await page.getByRole('button', { name }).click();
}

const selectChip = (page, name) => page.getByRole('checkbox', { name, exact: true }).click();

test('event list', async ({ page, context, captureScreen }) => {
  await page.goto('/events');
  await captureScreen('events');

  await page.getByRole('button', { name: 'Filters' }).click();
  await selectChip(page, 'Next 30 days');
  await captureScreen('events-filters');

  await page.getByRole('button', { name: 'Show tournaments' }).click();
  await page.getByRole('searchbox').fill('Atlantis');
  await captureScreen('events-empty');

  await page.getByRole('button', { name: 'Clear filters' }).click();
  await context.setOffline(true);
  await captureScreen('events-offline');
});

test('event list loading and error', async ({ page, captureScreen }) => {
  await page.route(`${API_URL}/events*`, () => undefined);
  await page.goto('/events');
  await captureScreen('events-loading', { isLoading: true });

  await page.route(`${API_URL}/events*`, (route) => route.abort());
  await page.reload();
  await captureScreen('events-error');
});

test('event in play', async ({ page, captureScreen }) => {
  await storeSession(page, getSeedUser('mina'));
  await openEvent(page, 'Riverside Winter Open');
  await captureScreen('event-schedule');

  await selectTab(page, 'Draws');
  await captureScreen('event-bracket');

  await selectChip(page, 'WD B');
  await selectChip(page, 'Group A');
  await captureScreen('event-group');

  await selectTab(page, 'Results');
  await captureScreen('event-results');

  await selectTab(page, 'Team ties');
  await captureScreen('event-team-ties');
});

test('event open for entries', async ({ page, captureScreen }) => {
  await openEvent(page, 'Northern Doubles Cup');
  await captureScreen('event-open');

  await selectTab(page, 'Draws');
  await captureScreen('event-no-draws');
});

test('BWF event', async ({ page, captureScreen }) => {
  await openEvent(page, 'Northern Lights Open');
  await captureScreen('event-bwf-schedule');

  await selectTab(page, 'Draws');
  await selectChip(page, 'WS');
  await page.getByRole('radio', { name: 'QF' }).click();
  await captureScreen('event-bwf-bracket');
});

for (const status of ['live', 'finished', 'scheduled']) {
  test(`${status} match`, async ({ page, captureScreen }) => {
    const event = await findEvent('Riverside Winter Open');
    const { items: matches } = await guestApi.get(`/events/${event.id}/matches?limit=200`);

    await page.goto(`/matches/${matches.find((match) => match.status === status).id}`);
    await captureScreen(`match-${status}`);
  });
}

test('unknown link', async ({ page, captureScreen }) => {
  await page.goto('/nowhere');
  await captureScreen('not-found');
});
