import type { Page } from '@playwright/test';

import { clickButton } from '../../support/controls';
import { findSeedTournament } from '../../support/events';
import { test } from '../../support/fixtures';
import {
  createDrawnFutureEvent,
  createFutureEvent,
  createScheduledEvent,
  getBoardCell,
  savePlayEndTime,
  startAutoSchedule,
} from '../../support/schedule';
import { openEventPage } from '../../support/workspace';

/** A laptop shows both panes, and has no switch. */
async function showPane(page: Page, name: string | RegExp) {
  const option = page.getByRole('radiogroup', { name: 'View' }).getByText(name);
  if (await option.isVisible()) await option.click();
}

test('schedule board', async ({ page, captureScreen }) => {
  await openEventPage(page, await findSeedTournament(), 'schedule');
  await page.getByRole('application').waitFor();
  await captureScreen('schedule');

  await clickButton(page, 'Auto-schedule');
  await captureScreen('schedule-auto-options');

  await page.getByRole('link', { name: 'Change' }).click();
  await page.getByText('Will it fit?').waitFor();
  await captureScreen('schedule-setup');
});

test('editing the schedule', async ({ page, captureScreen }) => {
  await openEventPage(page, await createScheduledEvent(), 'schedule');
  await getBoardCell(page, 'MS A Final').click();
  await captureScreen('schedule-selected');

  await clickButton(page, 'Move to…');
  await page.getByLabel('Start time').fill('09:00');
  await captureScreen('schedule-move');

  await page.getByLabel('Start time').fill('09:15');
  await clickButton(page, 'Move');
  await getBoardCell(page, 'Needs attention').waitFor();
  await showPane(page, /^To do/);
  await captureScreen('schedule-conflicts');

  await page.getByRole('button', { name: /^Publish/ }).click();
  await captureScreen('schedule-publish');
});

test('schedule before any draw', async ({ page, captureScreen }) => {
  const tournament = await createFutureEvent(24);
  await savePlayEndTime(tournament, '14:30');
  await openEventPage(page, tournament, 'schedule');
  await page.getByText('What would help').waitFor();
  await captureScreen('schedule-no-draw');
});

test('auto-schedule previews', async ({ page, captureScreen }) => {
  const tournament = await createDrawnFutureEvent(16);
  await openEventPage(page, tournament, 'schedule');
  await page.getByText('Start with Auto-schedule').waitFor();
  await captureScreen('schedule-empty');

  await startAutoSchedule(page);
  await page.getByText('Every match fits').waitFor();
  await captureScreen('schedule-preview');

  await savePlayEndTime(tournament, '12:30');
  await page.reload();
  await page.getByText('This proposal is out of date').waitFor();
  await captureScreen('schedule-preview-outdated');

  await clickButton(page, 'Make a new one');
  await page.getByText('What would help').waitFor();
  await captureScreen('schedule-preview-overflow');
});

test('auto-schedule progress and failure', async ({ page, captureScreen }) => {
  const job = { status: 'running', progressPercent: 60, result: null };
  await page.route('**/organiser/schedule-jobs/*', (route) => route.fulfill({ json: job }));
  await openEventPage(page, await createDrawnFutureEvent(4), 'schedule');
  await startAutoSchedule(page);
  await captureScreen('schedule-auto-progress');

  job.status = 'failed';
  await page.getByText('Auto-schedule didn’t finish').waitFor();
  await captureScreen('schedule-auto-failed');
});

test('schedule loading and error', async ({ page, captureScreen }) => {
  let failRequests;
  const requestFailure = new Promise((resolve) => (failRequests = resolve));
  await page.route('**/organiser/events/*/schedule', (route) => requestFailure.then(() => route.abort()));
  await openEventPage(page, await createFutureEvent(0), 'schedule');
  await page.getByRole('heading', { name: 'Schedule' }).waitFor();
  await captureScreen('schedule-loading', { isLoading: true });

  failRequests();
  await page.getByText('Couldn’t load the schedule').waitFor();
  await captureScreen('schedule-error');
});
