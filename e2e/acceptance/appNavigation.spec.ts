import { selectTab } from '../support/controls';
import { findEvent } from '../support/events';
import { expect, test } from '../support/fixtures';
import { VIEWPORTS } from '../support/viewports';

test('a name in a bracket opens its player, and Events stays selected in the sidebar', async ({ page }) => {
  await page.setViewportSize(VIEWPORTS.tablet);
  await page.goto(`/events?selected=${(await findEvent('Northern Lights Open')).id}`);
  await selectTab(page, 'Draws');

  await page.getByRole('link').first().click();

  await expect(page).toHaveURL(/\/players\//);
  await expect(page.getByRole('tab', { name: 'Events', selected: true })).toBeVisible();
});

test('a press on the score of a bracket card opens the match', async ({ page }) => {
  await page.goto(`/events/${(await findEvent('Northern Lights Open')).id}?tab=draws`);

  await page.getByRole('group').getByText('21', { exact: true }).first().click();

  await expect(page).toHaveURL(/\/matches\//);
});

test('a link to the draw of the last category scrolls its chip into view', async ({ page }) => {
  const event = await findEvent('Riverside Winter Open');
  const category = event.categories.at(-1);

  await page.goto(`/events/${event.id}?tab=draws&categoryId=${category.id}`);

  await expect(page.getByRole('checkbox', { name: category.name })).toBeInViewport({ ratio: 1 });
});
