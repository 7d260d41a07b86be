import { createOpenEvent } from './events';
import { createUser, type TestUser } from './users';

/** Creates a user whose profile fills in the whole entry form. */
export function createEntrant(name: string, gender = 'f') {
  return createUser(name, { gender, birthYear: 1994, phone: '07700 900123' });
}

/** Submits an entry as the app does. An invitee is a user or an email address. */
export function submitEntry(submitter: TestUser, category, invitees: (TestUser | string)[] = []) {
  const { displayName: name, gender, birthYear, phone } = submitter;
  return submitter.api.post(`/categories/${category.id}/entries`, {
    formData: { name, gender, birthYear, phone },
    invitees: invitees.map((invitee) =>
      typeof invitee === 'string' ? { email: invitee } : { playerId: invitee.playerId },
    ),
    teamName: 'Lakeside Larks',
  });
}

/** Submits an entry in a new event. */
export async function createEntry(submitter: TestUser, invitees: (TestUser | string)[], categoryFields = {}) {
  const tournament = await createOpenEvent({ category: categoryFields });
  return { ...tournament, entry: await submitEntry(submitter, tournament.category, invitees) };
}

export async function listOwnEntries(user: TestUser) {
  return (await user.api.get('/me/entries')).items;
}

export async function answerInvite(invitee: TestUser, answer: 'accept' | 'decline') {
  const { items: invites } = await invitee.api.get('/me/invites');
  await invitee.api.post(`/invites/${invites[0].id}/${answer}`);
}
