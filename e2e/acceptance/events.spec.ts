import { API_URL } from '../support/addresses';
import { createDrawnEvent, findEvent, saveResult } from '../support/events';
import { expect, test } from '../support/fixtures';
import { VIEWPORTS } from '../support/viewports';

test('check 11: a BWF event shows the coverage banner and no Register button', async ({ page }) => {
  await page.goto(`/events/${(await findEvent('Northern Lights Open')).id}`);

  await expect(page.getByText('BWF coverage is limited to imported data.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Register' })).toHaveCount(0);
});

test.describe('on a tablet in dark mode', () => {
  test.use({ viewport: VIEWPORTS.tablet, colorScheme: 'dark' });

  test('check 12: the event list and detail are side by side in dark colours', async ({ page }) => {
    await page.goto('/events');
    const searchResponse = page.waitForResponse(/\/events\?.*query=Riverside/);
    await page.getByRole('searchbox').fill('Riverside Winter');
    await searchResponse;
    const listRow = page.getByRole('button', { name: /^Riverside Winter Open/ });

    await listRow.click();

    const rowBox = await listRow.boundingBox();
    const detailBox = await page.getByRole('heading', { name: 'Riverside Winter Open' }).boundingBox();
    expect(detailBox.x).toBeGreaterThan(rowBox.x + rowBox.width);
    await expect(listRow).toHaveCSS('background-color', 'rgb(13, 61, 56)');
    await expect(page.getByRole('heading', { name: 'Events' })).toHaveCSS('color', 'rgb(248, 250, 252)');
  });
});

test('Match Detail follows the score without a reload', async ({ page }) => {
  const tournament = await createDrawnEvent(['Ann Lowe', 'Bea Marr']);
  const [match] = tournament.matches;
  await page.goto(`/matches/${match.id}`);
  await page.getByText('Upcoming').waitFor();

  await saveResult(tournament, match.id, { status: 'live', games: [{ a: 14, b: 16 }] });

  await expect(page.getByText('14–16')).toBeVisible();
});

test('the cached event list is shown after a restart without the server', async ({ page }) => {
  await page.goto('/events');
  await page.waitForFunction(() => localStorage.REACT_QUERY_OFFLINE_CACHE?.includes('Riverside Winter Open'));

  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.reload();

  await expect(page.getByText('Riverside Winter Open')).toBeVisible();
});

test('Back from a deep link leads to the tabs', async ({ page }) => {
  await page.goto(`/events/${(await findEvent('Autumn Classic')).id}`);

  await page.getByRole('button', { name: 'Go back' }).click();

  await expect(page.getByRole('tab', { name: 'Events' })).toBeVisible();
});

test('a long result list mounts only the rows near the screen', async ({ page }) => {
  await page.goto(`/events/${(await findEvent('Northern Lights Open')).id}?tab=results`);
  const resultRows = page.getByRole('button', { name: / beat / });

  await resultRows.first().waitFor();

  expect(await resultRows.count()).toBeLessThan(30);
});
