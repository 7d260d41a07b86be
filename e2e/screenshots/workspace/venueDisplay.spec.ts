import { WORKSPACE_URL } from '../../support/addresses';
import { findEvent } from '../../support/events';
import { test } from '../../support/fixtures';
import { createEventWithLiveCourts } from '../../support/venueDisplay';
import { VIEWPORTS } from '../../support/viewports';

const openDisplay = (page, event) => page.goto(`${WORKSPACE_URL}/display/${event.id}`);

test.beforeEach(async ({ page, viewport }) => {
  if (viewport.width === VIEWPORTS.laptop.width) await page.setViewportSize(VIEWPORTS.hallScreen);
});

test('venue display', async ({ page, context, captureScreen }) => {
  await openDisplay(page, await findEvent('Riverside Winter Open'));
  await captureScreen('display');

  await context.setOffline(true);
  await captureScreen('display-offline');
});

for (const courtCount of [2, 12, 24]) {
  test(`venue display of ${courtCount} courts`, async ({ page, captureScreen }) => {
    const { event, organiser } = await createEventWithLiveCourts(courtCount);
    const { match } = (await organiser.api.get(`/events/${event.id}/venue-display`)).courts[1];
    const { version } = await organiser.api.delete(`/organiser/matches/${match.id}/result?version=${match.version}`);
    await organiser.api.post(`/organiser/matches/${match.id}/call`, { version });

    await openDisplay(page, event);
    await captureScreen(`display-${courtCount}-courts`);
  });
}

test('venue display loading and error', async ({ page, captureScreen }) => {
  await page.route('**/venue-display', () => undefined);
  await openDisplay(page, await findEvent('Riverside Winter Open'));
  await captureScreen('display-loading', { isLoading: true });

  await page.route('**/venue-display', (route) => route.abort());
  await page.reload();
  await captureScreen('display-error');
});
