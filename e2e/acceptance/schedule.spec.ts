import { clickButton } from '../support/controls';
import { saveResult } from '../support/events';
import { expect, test } from '../support/fixtures';
import {
  createDrawnFutureEvent,
  createFutureEvent,
  createScheduledEvent,
  dragOver,
  getBoardCell,
  publishSchedule,
  savePlayEndTime,
  startAutoSchedule,
} from '../support/schedule';
import { VIEWPORTS } from '../support/viewports';
import { openEventPage, submitDialog } from '../support/workspace';

const FINAL = 'MS A Final';

test.use({ viewport: VIEWPORTS.laptop });

test('before any draw, the set-up says whether the entries fit and by how much', async ({ page }) => {
  await openEventPage(page, await createFutureEvent(4), 'schedule');
  await expect(page.getByText(/^Yes, with .* to spare$/)).toBeVisible();

  await page.getByLabel('Number of courts').selectOption('2');
  await page.getByLabel('MS A').fill('40');
  await page.getByLabel('Minimum rest').fill('40');
  await page.getByLabel('Play ends').fill('08:00');
  await clickButton(page, 'Save changes');
  await expect(page.getByText('Play must end after it starts')).toBeVisible();

  await page.getByLabel('Play ends').fill('10:00');
  await clickButton(page, 'Save changes');
  await expect(page.getByText('No: 1 h 40 min short')).toBeVisible();
});

test('a schedule is previewed, applied, adjusted by drag and published to the app', async ({ page }) => {
  const tournament = await createDrawnFutureEvent(4);
  await openEventPage(page, tournament, 'schedule');

  await startAutoSchedule(page);
  await expect(page.getByText('Every match fits')).toBeVisible();
  await expect(getBoardCell(page, FINAL)).toHaveAccessibleName(/9:50/);
  await clickButton(page, 'Apply');
  await expect(page.getByText('3 unpublished changes')).toBeVisible();

  await dragOver(getBoardCell(page, FINAL), getBoardCell(page, 'Free, 11:00, Court 3'));
  await page.mouse.up();
  await expect(page.getByText('11:30', { exact: true }).and(page.getByRole('paragraph'))).toBeVisible();
  await publishSchedule(page);

  await page.goto(`/matches/${tournament.matches.at(-1).id}`);
  await expect(page.getByText(/11:00/).first()).toBeVisible();
  await expect(page.getByText(/Court 3/).first()).toBeVisible();
});

test('a move by keyboard causes a conflict, and Ctrl-Z undoes it', async ({ page }) => {
  await openEventPage(page, await createScheduledEvent(), 'schedule');
  await getBoardCell(page, FINAL).focus();

  for (const key of ['Enter', 'ArrowUp', 'ArrowRight', 'Enter']) await page.keyboard.press(key);
  await expect(getBoardCell(page, /Final.*9:30, Court 2/)).toBeFocused();
  await expect(page.getByRole('heading', { name: 'Starts too early' })).toBeVisible();

  await page.keyboard.press('Control+z');
  await expect(getBoardCell(page, FINAL)).toHaveAccessibleName(/10:00, Court 1$/);
  await expect(page.getByText('No clashes or short rests.')).toBeVisible();
});

test('a conflict names its player, and the suggested move resolves it', async ({ page }) => {
  const tournament = await createDrawnFutureEvent(3, { format: 'groups' });
  await openEventPage(page, tournament, 'schedule');
  const unscheduledMatch = page
    .getByRole('region', { name: 'Not scheduled' })
    .getByRole('button', { name: 'Adam Keller' });

  await unscheduledMatch.first().click();
  await getBoardCell(page, 'Free, 9:00, Court 1').click();
  await dragOver(unscheduledMatch, getBoardCell(page, 'Free, 9:30, Court 2'));
  await page.mouse.up();

  await expect(page.getByText('Adam Keller finishes MS A at 9:30 and starts MS A at 9:30.')).toBeVisible();
  await page.getByRole('button', { name: 'Move to 10:00, Court 1' }).press('Enter');
  await expect(getBoardCell(page, '10:00, Court 1')).toHaveAccessibleName(/Adam Keller.*Changed$/);
});

test('the preview says by how much the matches do not fit', async ({ page }) => {
  const tournament = await createDrawnFutureEvent(4);
  await savePlayEndTime(tournament, '10:10');
  await openEventPage(page, tournament, 'schedule');

  await startAutoSchedule(page);

  await expect(page.getByText('1 match doesn’t fit: you’re 20 min short')).toBeVisible();
  await expect(page.getByText('Add 20 min to the last day')).toBeVisible();
});

test('discarded changes come back with Undo', async ({ page }) => {
  await openEventPage(page, await createScheduledEvent(), 'schedule');
  await getBoardCell(page, FINAL).click();
  await clickButton(page, 'Unschedule');

  await clickButton(page, 'Discard changes');
  await submitDialog(page, 'Discard');
  await expect(getBoardCell(page, FINAL)).toBeVisible();

  await clickButton(page, 'Undo');
  await expect(page.getByRole('region', { name: 'Not scheduled' }).getByRole('button', { name: FINAL })).toBeVisible();
});

test('a match that starts is locked on the board without a reload', async ({ page }) => {
  const tournament = await createScheduledEvent();
  await openEventPage(page, tournament, 'schedule');
  await getBoardCell(page, ' 9:00, Court 1').click();

  await saveResult(tournament, tournament.matches[0].id, { status: 'live', games: [{ a: 1, b: 0 }] });

  await expect(page.getByRole('region', { name: 'Selected match' })).toContainText('Live · It can no longer be moved');
});

test.describe('on a phone', () => {
  test.use({ viewport: VIEWPORTS.phone, hasTouch: true });

  test('a match that is moved to an exact time and pinned stays there in auto-schedule', async ({ page }) => {
    await openEventPage(page, await createScheduledEvent(), 'schedule');
    await getBoardCell(page, FINAL).tap();
    await page.getByRole('button', { name: 'Pin', exact: true }).tap();
    await page.getByRole('button', { name: 'Move to…' }).tap();
    await page.getByLabel('Start time').fill('13:05');
    await page.getByRole('combobox', { name: 'Court' }).selectOption('Court 4');
    await submitDialog(page, 'Move');
    await expect(getBoardCell(page, FINAL)).toBeInViewport();

    await startAutoSchedule(page);
    await page.getByText('Every match fits').waitFor();
    await page.getByText('Board', { exact: true }).tap();

    await expect(getBoardCell(page, FINAL)).toHaveAccessibleName(/13:05, Court 4, Pinned/);
  });
});
