import { api } from '@featherline/shared';

export function useManagedEventQuery(eventId: string) {
  return api.useQuery('get', '/organiser/events/{eventId}', { params: { path: { eventId } } });
}
