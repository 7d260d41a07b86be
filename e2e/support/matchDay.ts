import { expect, type Page } from '@playwright/test';

import { clickButton } from './controls';
import { openEventPage, openWorkspace, selectMenuItem } from './workspace';

export async function updateScheduleSettings({ organiser, event }, changes: object) {
  const path = `/organiser/events/${event.id}/schedule/settings`;
  const { courtNames, restMinutes } = await organiser.api.get(path);
  const days = [{ date: event.startDate, startTime: '00:00', endTime: '00:00' }];
  await organiser.api.put(path, { courtNames, restMinutes, days, ...changes });
}

/** Opens the match desk as the event's organiser, and returns the first court's card and the queue. */
export async function openMatchDesk(page: Page, tournament) {
  await openEventPage(page, tournament, 'match-desk');
  return { court: page.getByRole('article', { name: 'Court 1' }), queue: page.getByRole('region', { name: 'Queue' }) };
}

/** Opens the umpire pad of the event's first match as its organiser, and returns the pad's page object. */
export async function openUmpirePad(page: Page, { organiser, matches: [match] }) {
  await openWorkspace(page, organiser, `umpire/${match.id}`);

  const getPointButton = (side: string) =>
    page.getByRole('button', { name: `Point to ${match[`side${side}`][0].name}` });

  return {
    match,
    clickButton: (name: string) => clickButton(page, name),
    getPointButton,
    waitUntilSent: () => expect(page.getByText('Score sent')).toBeVisible(),

    /** `rallyWinners` has one letter for each rally, such as "AAB". */
    async scoreRallies(rallyWinners: string) {
      for (const side of rallyWinners) await getPointButton(side).click();
    },

    selectMenuItem: (name: string) => selectMenuItem(page, 'More actions', name),
  };
}

/** Opens the pad, starts the match with side A serving, and sends the rallies of `rallyWinners`. */
export async function startUmpiring(page: Page, tournament, rallyWinners = '') {
  const pad = await openUmpirePad(page, tournament);
  await pad.clickButton('Start match');
  await pad.scoreRallies(rallyWinners);
  await pad.waitUntilSent();
  return pad;
}

/** Makes the organiser's API unreachable for `page`, while the workspace itself still loads. */
export function blockOrganiserApi(page: Page) {
  return page.route('**/organiser/**', (route) => route.abort());
}
