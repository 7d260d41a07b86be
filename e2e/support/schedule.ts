import { expect, type Locator, type Page } from '@playwright/test';

import { clickButton } from './controls';
import { addEntries, createOpenEvent, publishDraws } from './events';
import { submitDialog } from './workspace';

// London is on UTC in January, and no playing hour of next year has passed.
const EVENT_DATE = `${new Date().getFullYear() + 1}-01-15`;

const FIRST_NAMES = ['Adam', 'Ben', 'Carl', 'Dev', 'Emil', 'Finn', 'Gus', 'Hugo'];
const LAST_NAMES = ['Keller', 'Osei', 'Novak', 'Shah', 'Berg', 'Walsh', 'Marsh', 'Costa', 'Sato'];

/** Creates a one-day event of next year with `entryCount` singles entries, at most 72, and no draw. */
export async function createFutureEvent(entryCount: number, categoryFields = {}) {
  const tournament = await createOpenEvent({
    event: { startDate: EVENT_DATE, endDate: EVENT_DATE },
    category: { maxEntries: 64, ...categoryFields },
  });
  const buildName = (_, index) => `${FIRST_NAMES[index % FIRST_NAMES.length]} ${LAST_NAMES[index % LAST_NAMES.length]}`;
  await addEntries(tournament, Array.from({ length: entryCount }, buildName));
  return tournament;
}

/** Also publishes the draw. `matches` are by round, then position, and have no times. */
export async function createDrawnFutureEvent(entryCount: number, categoryFields = {}) {
  const tournament = await createFutureEvent(entryCount, categoryFields);
  const [{ matches }] = await publishDraws(tournament);
  return { ...tournament, matches };
}

/** Publishes two semi-finals at 9:00 on Court 1 and Court 2, and the final at 10:00 on Court 1. */
export async function createScheduledEvent() {
  const tournament = await createDrawnFutureEvent(4);
  for (const { id, roundNumber, position } of tournament.matches) {
    const scheduledAt = `${EVENT_DATE}T${roundNumber === 1 ? '09' : '10'}:00:00Z`;
    await tournament.organiser.api.put(`/organiser/matches/${id}/schedule`, {
      scheduledAt,
      court: `Court ${position}`,
    });
  }
  return tournament;
}

export function savePlayEndTime({ organiser, event }, endTime: string) {
  return organiser.api.put(`/organiser/events/${event.id}/schedule/settings`, {
    courtNames: ['Court 1', 'Court 2'],
    restMinutes: 30,
    days: [{ date: EVENT_DATE, startTime: '09:00', endTime }],
  });
}

export function getBoardCell(page: Page, name: string | RegExp) {
  return page.getByRole('application', { name: 'Courts by time' }).getByRole('button', { name });
}

/** Drags `source` over `target` and leaves the mouse button down. */
export async function dragOver(source: Locator, target: Locator) {
  const { mouse } = source.page();
  await source.hover();
  await mouse.down();
  const { x, y, width, height } = await target.boundingBox();
  await mouse.move(x + width / 2, y + height / 2, { steps: 5 });
  await source.page().locator('[data-drop-target]').waitFor();
}

/** Starts auto-schedule from the Schedule page. */
export async function startAutoSchedule(page: Page) {
  await clickButton(page, 'Auto-schedule');
  await submitDialog(page, 'Make a schedule');
}

export async function publishSchedule(page: Page) {
  await page.getByRole('button', { name: /^Publish/ }).click();
  await submitDialog(page, 'Publish');
  await expect(page.getByText('Schedule published')).toBeVisible();
}
