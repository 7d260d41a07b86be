import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { createDrawnFutureEvent, createScheduledEvent } from '../support/schedule';
import { VIEWPORTS } from '../support/viewports';
import { openEventPage } from '../support/workspace';

test.use({ viewport: VIEWPORTS.laptop, colorScheme: 'dark' });

async function expectPdfPageCount(page: Page, expectedCount: number) {
  for (const format of ['A4', 'Letter']) {
    const pdf = await page.pdf({ format });
    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g), format).toHaveLength(expectedCount);
  }
}

test('a bracket of 32 prints as two sections and the final rounds, one page each', async ({ page }) => {
  await openEventPage(page, await createDrawnFutureEvent(32), 'print');
  await expect(page.getByText('Final rounds · Part 3 of 3')).toBeVisible();

  await expectPdfPageCount(page, 3);
});

test('score sheets print two to a page', async ({ page }) => {
  await openEventPage(page, await createDrawnFutureEvent(8), 'print?document=score-sheets');
  await expect(page.getByRole('article')).toHaveCount(4);

  await expectPdfPageCount(page, 2);
});

test('the order of play of one court prints dark on white, without the shell', async ({ page }) => {
  await openEventPage(page, await createScheduledEvent(), 'print?document=order-of-play');
  await page.getByRole('combobox', { name: 'Court' }).selectOption('Court 1');

  await page.emulateMedia({ media: 'print' });

  await expect(page.locator('tbody tr')).toHaveText([/^9:00Court 1MS A Semi-final/, /^10:00Court 1MS A Final/]);
  await expect(page.getByRole('heading')).toHaveCSS('color', 'rgb(30, 41, 59)');
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgba(0, 0, 0, 0)');
  await expect(page.getByRole('navigation')).toBeHidden();
});

test('the poster is one page, and its address opens the venue display without sign-in', async ({
  page,
  openSecondPage,
}) => {
  await openEventPage(page, await createScheduledEvent(), 'print?document=poster');
  const displayUrl = await page.getByRole('document', { name: 'Preview' }).getByRole('link').textContent();
  await expectPdfPageCount(page, 1);

  const guestPage = await openSecondPage();
  await guestPage.goto(displayUrl);

  await expect(guestPage.getByRole('heading', { name: 'Lakeside Open' })).toBeVisible();
});
