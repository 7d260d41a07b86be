import type { Page } from '@playwright/test';

import { createOpenEvent } from './events';
import { createUser, type TestUser } from './users';

export const DOUBLES_CATEGORY = { name: 'XD A', discipline: 'XD' };
export const TEAM_CATEGORY = { name: 'Club teams', discipline: 'team' };

/** Creates a user whose profile fills in the whole entry form. */
export function createEntrant(name: string) {
  return createUser(name, { gender: 'f', birthYear: 1994, phone: '07700 900123' });
}

/** Submits an entry in a new event. An invitee is a user or an email address. */
export async function createEntry(submitter: TestUser, invitees: (TestUser | string)[], categoryFields = {}) {
  const tournament = await createOpenEvent({ category: categoryFields });
  const { displayName: name, gender, birthYear, phone } = submitter;

  const entry = await submitter.api.post(`/categories/${tournament.category.id}/entries`, {
    formData: { name, gender, birthYear, phone },
    invitees: invitees.map((invitee) =>
      typeof invitee === 'string' ? { email: invitee } : { playerId: invitee.playerId },
    ),
    teamName: 'Lakeside Larks',
  });
  return { ...tournament, entry };
}

export async function answerInvite(invitee: TestUser, answer: 'accept' | 'decline') {
  const { items: invites } = await invitee.api.get('/me/invites');
  await invitee.api.post(`/invites/${invites[0].id}/${answer}`);
}

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** The screens beneath the top one stay mounted, so this skips their text. */
export function getVisibleText(page: Page, text: string) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}
