import { api, POLL_INTERVAL_MS } from '@featherline/shared';

/** Polled as well as refetched on `event:update`, because estimates move without any write. */
export function useVenueDisplayQuery(eventId: string) {
  return api.useQuery(
    'get',
    '/events/{eventId}/venue-display',
    { params: { path: { eventId } } },
    { refetchInterval: POLL_INTERVAL_MS },
  );
}
