import { guestApi } from './api';
import { createUser } from './users';

export async function findEvent(name: string) {
  const { items } = await guestApi.get(`/events?query=${encodeURIComponent(name)}`);
  if (items.length === 0) throw new Error(`No listed event matches name "${name}"`);
  return guestApi.get(`/events/${items[0].id}`);
}

/** Creates an organiser and their event of today, open for entries, with one category. It is unlisted by default. */
export async function createOpenEvent({ event: eventFields = {}, category: categoryFields = {} } = {}) {
  const organiser = await createUser('Robin Hale');
  const today = new Date().toLocaleDateString('en-CA', { timeZone: 'Europe/London' });

  const { id: eventId } = await organiser.api.post('/organiser/events', {
    name: 'Lakeside Open',
    venue: 'Lakeside Hall',
    startDate: today,
    endDate: today,
    timeZone: 'Europe/London',
    eligibilityText: 'Open to all club players.',
    isPublic: false,
    ...eventFields,
  });
  const category = await organiser.api.post(`/organiser/events/${eventId}/categories`, {
    name: 'MS A',
    discipline: 'MS',
    maxEntries: 16,
    format: 'knockout',
    ...categoryFields,
  });
  const event = await organiser.api.patch(`/organiser/events/${eventId}`, { status: 'registration_open' });
  return { organiser, event, category };
}

/** Each item of `entryNames` is one entry; a pair is written "Ann / Bea". */
export async function addEntries({ organiser, category }, entryNames: string[]) {
  for (const entryName of entryNames) {
    const players = entryName.split(' / ').map((name) => ({ name }));
    await organiser.api.post(`/organiser/categories/${category.id}/entries`, { players });
  }
}

/** Starts the event, then generates and publishes the category's draws, and returns them. */
export async function publishDraws({ organiser, event, category }) {
  await organiser.api.patch(`/organiser/events/${event.id}`, { status: 'registration_closed' });
  await organiser.api.post(`/organiser/categories/${category.id}/draws`);
  await organiser.api.post(`/organiser/categories/${category.id}/draws/publish`);
  await organiser.api.patch(`/organiser/events/${event.id}`, { status: 'in_progress' });
  return (await guestApi.get(`/categories/${category.id}/draws`)).items;
}
