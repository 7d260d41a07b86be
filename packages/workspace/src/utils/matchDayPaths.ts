import type { MatchResponse } from '@featherline/shared';

export function getMatchDeskPath({ eventId }: MatchResponse): string {
  return `/events/${eventId}/match-desk`;
}

export function getUmpirePadPath({ id }: MatchResponse): string {
  return `/umpire/${id}`;
}

export function getVenueDisplayPath(eventId: string): string {
  return `/display/${eventId}`;
}
