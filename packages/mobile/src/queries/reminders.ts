import { api, useSocketEvent } from '@featherline/shared';

import { buildMatchReminders, buildSessionReminders } from '@/utils/reminders';

// Of each kind. iOS keeps at most 64 scheduled notifications for an app.
const MAX_REMINDER_COUNT = 30;

export function useMatchRemindersQuery() {
  return api.useQuery(
    'get',
    '/me/matches',
    { params: { query: { period: 'upcoming', limit: MAX_REMINDER_COUNT } } },
    { select: ({ items }) => buildMatchReminders(items), meta: { skipPersistence: true } },
  );
}

export function useSessionRemindersQuery() {
  const query = api.useQuery(
    'get',
    '/me/sessions',
    { params: { query: { limit: MAX_REMINDER_COUNT } } },
    { select: ({ items }) => buildSessionReminders(items), meta: { skipPersistence: true } },
  );
  useSocketEvent('notification:new', ({ kind }) => kind.startsWith('session_') && query.refetch());
  return query;
}
