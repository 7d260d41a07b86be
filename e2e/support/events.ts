import { guestApi } from './api';
import { createUser, getSeedUser } from './users';

const TIME_ZONE = 'Europe/London';

/** Returns today as `YYYY-MM-DD` in `TIME_ZONE`. */
export function getCurrentDate() {
  return new Date().toLocaleDateString('en-CA', { timeZone: TIME_ZONE });
}

export async function findEvent(name: string) {
  const { items } = await guestApi.get(`/events?query=${encodeURIComponent(name)}`);
  if (items.length === 0) throw new Error(`No listed event matches name "${name}"`);
  return guestApi.get(`/events/${items[0].id}`);
}

/** Returns an event of the seed with its organiser, in the shape that `createOpenEvent` returns. */
export async function findSeedTournament(name = 'Riverside Winter Open') {
  return { organiser: getSeedUser('olivia'), event: await findEvent(name) };
}

/** Creates an organiser and their event of today, open for entries, with one category. It is unlisted by default. */
export async function createOpenEvent({ event: eventFields = {}, category: categoryFields = {} } = {}) {
  const organiser = await createUser('Robin Hale');
  const today = getCurrentDate();

  const draftEvent = await organiser.api.post('/organiser/events', {
    name: 'Lakeside Open',
    venue: 'Lakeside Hall',
    startDate: today,
    endDate: today,
    timeZone: TIME_ZONE,
    eligibilityText: 'Open to all club players.',
    isPublic: false,
    ...eventFields,
  });
  const category = await addCategory({ organiser, event: draftEvent }, categoryFields);
  const event = await organiser.api.patch(`/organiser/events/${draftEvent.id}`, { status: 'registration_open' });
  return { organiser, event, category };
}

export function addCategory({ organiser, event }, fields = {}) {
  const defaults = { name: 'MS A', discipline: 'MS', maxEntries: 16, format: 'knockout' };
  return organiser.api.post(`/organiser/events/${event.id}/categories`, { ...defaults, ...fields });
}

/** A pair is written "Ann / Bea", and a team "Owls: Ann / Bea / Cy". */
export function parseEntryName(entryName: string) {
  const [playerNames, teamName] = entryName.split(': ').reverse();
  return { teamName, players: playerNames.split(' / ').map((name) => ({ name })) };
}

export async function addEntries({ organiser, category }, entryNames: string[]) {
  for (const entryName of entryNames) {
    await organiser.api.post(`/organiser/categories/${category.id}/entries`, parseEntryName(entryName));
  }
}

export async function listEventEntries({ organiser, event }) {
  return (await organiser.api.get(`/organiser/events/${event.id}/entries`)).items;
}

/** Creates the user Sam Reed with `role` in the event. */
export async function addStaffMember({ organiser, event }, role: 'organiser' | 'scorer') {
  const user = await createUser('Sam Reed');
  await organiser.api.post(`/organiser/events/${event.id}/staff`, { email: user.email, role });
  return user;
}

/** Starts the event, then generates and publishes the category's draws, and returns them. */
export async function publishDraws({ organiser, event, category }) {
  await organiser.api.patch(`/organiser/events/${event.id}`, { status: 'registration_closed' });
  await organiser.api.post(`/organiser/categories/${category.id}/draws`);
  await organiser.api.post(`/organiser/categories/${category.id}/draws/publish`);
  await organiser.api.patch(`/organiser/events/${event.id}`, { status: 'in_progress' });
  return (await guestApi.get(`/categories/${category.id}/draws`)).items;
}

export async function createEventWithEntries(entryNames: string[], category = {}) {
  const tournament = await createOpenEvent({ category });
  await addEntries(tournament, entryNames);
  return tournament;
}

/** Creates an event in play with one drawn category, and returns it with the category's `matches`. */
export async function createDrawnEvent(entryNames: string[], category = {}) {
  const tournament = await createEventWithEntries(entryNames, category);
  const draws = await publishDraws(tournament);
  return { ...tournament, matches: draws.flatMap((draw) => draw.matches) };
}

/** Saves a result or a running score at the match's current version. By default side A wins 21–12, 21–17. */
export async function saveResult({ organiser }, matchId: string, result = {}) {
  const { version } = await organiser.api.get(`/matches/${matchId}`);
  const games = [
    { a: 21, b: 12 },
    { a: 21, b: 17 },
  ];
  await organiser.api.put(`/organiser/matches/${matchId}/result`, { version, status: 'finished', games, ...result });
}
