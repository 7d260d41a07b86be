import type { Page } from '@playwright/test';

import { PHOTO_PATH } from './sampleData';
import type { TestUser } from './users';

const HOUR_MS = 60 * 60 * 1000;

export const GUEST_NAMES = ['Bea Lowe', 'Cal Reed', 'Dev Shah', 'Eli Ward'];

/** Creates a two-hour session that starts `startOffsetHours` from now, and returns it with its guests added. */
export async function createSession(host: TestUser, { startOffsetHours = 48, guestNames = [], ...fields } = {}) {
  const startTime = Date.now() + startOffsetHours * HOUR_MS;
  let session = await host.api.post('/sessions', {
    title: 'Friday social',
    venue: 'Mill Lane Hall',
    startAt: new Date(startTime),
    endAt: new Date(startTime + 2 * HOUR_MS),
    capacity: 8,
    courtCount: 2,
    ...fields,
  });
  for (const name of guestNames) session = await host.api.post(`/sessions/${session.id}/guests`, { name });
  return session;
}

export async function attachPhoto(page: Page) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add photos' }).click();
  await (await fileChooser).setFiles(PHOTO_PATH);
}

export async function choosePlayers(page: Page, names: string[]) {
  for (const name of names) await page.getByRole('checkbox', { name }).click();
}

export async function enterGame(page: Page, gameNumber: number, pointsA: number, pointsB: number) {
  const inputs = page.getByRole('group', { name: `Game ${gameNumber}` }).getByRole('textbox');
  await inputs.first().fill(String(pointsA));
  await inputs.last().fill(String(pointsB));
}
