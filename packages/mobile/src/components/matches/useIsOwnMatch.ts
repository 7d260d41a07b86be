import { includesPlayer, type MatchResponse } from '@featherline/shared';

import { useProfileQuery } from '@/queries/account';

export function useIsOwnMatch(match: MatchResponse): boolean {
  return includesPlayer(match, useProfileQuery().data?.playerId);
}
