import AxeBuilder from '@axe-core/playwright';

import { guestApi } from '../support/api';
import { clickButton, clickLastButton, selectTab } from '../support/controls';
import { findEvent } from '../support/events';
import { expect, test } from '../support/fixtures';
import { getSeedUser, storeSession } from '../support/users';
import { VIEWPORTS } from '../support/viewports';

const FAILING_IMPACTS = ['serious', 'critical'];

// react-native-web writes React Native's `birthdate-year` to the DOM without translating it to HTML's `bday-year`.
const LIBRARY_VIOLATION_PREFIX = 'autocomplete-valid: <input autocomplete="birthdate-year"';

async function listViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`))
    .filter((violation) => !violation.startsWith(LIBRARY_VIOLATION_PREFIX));
}

/** Waits for `expectedText`, then checks the screen in both colour schemes. */
async function expectAccessibleScreen(page, expectedText) {
  await page.getByText(expectedText).filter({ visible: true }).first().waitFor();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);

  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestIdleCallback(resolve))));
    expect.soft(await listViolations(page), `${colorScheme} screen with "${expectedText}"`).toEqual([]);
  }
}

test('Discover, search and sign-in as a guest', async ({ page }) => {
  await page.goto('/');
  await expectAccessibleScreen(page, 'Recent results');

  await clickButton(page, 'Search');
  await expectAccessibleScreen(page, 'Popular');

  await clickLastButton(page, /^Follow /);
  await expectAccessibleScreen(page, 'Email address');
});

test('a bracket beside the event list on a tablet', async ({ page }) => {
  await page.setViewportSize(VIEWPORTS.tablet);
  await page.goto(`/events?selected=${(await findEvent('Northern Lights Open')).id}`);
  await selectTab(page, 'Draws');
  await expectAccessibleScreen(page, 'QF');

  await clickButton(page, 'Filters');
  await expectAccessibleScreen(page, 'Show tournaments');
});

test.describe('signed in', () => {
  test.beforeEach(({ page }) => storeSession(page, getSeedUser('mina')));

  test('the feed and the inbox', async ({ page }) => {
    await page.goto('/');
    await expectAccessibleScreen(page, 'Following');

    await clickButton(page, /^Notifications/);
    await expectAccessibleScreen(page, 'Notifications');
  });

  test('a schedule, a group table and a match', async ({ page }) => {
    await page.goto(`/events/${(await findEvent('Riverside Winter Open')).id}`);
    await expectAccessibleScreen(page, 'Category');

    await selectTab(page, 'Draws');
    for (const name of ['WD B', 'Group A']) await page.getByRole('checkbox', { name }).click();
    await expectAccessibleScreen(page, 'W–L');

    await page
      .getByRole('button', { name: / beat / })
      .first()
      .click();
    await expectAccessibleScreen(page, 'Scoring');
  });

  test('the registration steps', async ({ page }) => {
    await page.goto(`/events/${(await findEvent('Northern Doubles Cup')).id}/register`);
    await page.getByRole('radio', { name: 'WD A' }).click();
    await expectAccessibleScreen(page, 'Choose a category');

    await clickButton(page, 'Continue');
    await expectAccessibleScreen(page, 'Full name');

    await clickButton(page, 'Continue');
    await expectAccessibleScreen(page, 'Recent partners');
  });

  test('career stats and head-to-head', async ({ page }) => {
    await page.goto(`/players/${getSeedUser('theo').playerId}?tab=stats`);
    await expectAccessibleScreen(page, 'By discipline');

    await clickButton(page, 'Head-to-head');
    await expectAccessibleScreen(page, 'Change');
  });

  test('the session list and form', async ({ page }) => {
    await page.goto('/sessions');
    await expectAccessibleScreen(page, 'Show closest first');

    await clickButton(page, 'Create session');
    await expectAccessibleScreen(page, 'New session');
  });

  test('a session’s matches and reports', async ({ page }) => {
    const { items: sessions } = await getSeedUser('mina').api.get('/me/sessions');
    await page.goto(`/sessions/${sessions.at(-1).id}`);
    await expectAccessibleScreen(page, 'Summary');

    await selectTab(page, 'Reports');
    await expectAccessibleScreen(page, 'Write a report');
  });

  test('a club’s ranking beside the club list on a tablet', async ({ page }) => {
    const { items: clubs } = await guestApi.get('/clubs');
    await page.setViewportSize(VIEWPORTS.tablet);
    await page.goto(`/clubs?selected=${clubs[0].id}`);
    await expectAccessibleScreen(page, 'Wins in');
  });

  test('Me and Settings', async ({ page }) => {
    await page.goto('/me');
    await expectAccessibleScreen(page, 'invited you');

    await clickButton(page, 'Settings');
    await expectAccessibleScreen(page, 'Appearance');
  });
});
