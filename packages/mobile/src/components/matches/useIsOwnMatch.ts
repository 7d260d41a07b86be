import { includesPlayer, type MatchResponse } from '@featherline/shared';

import { useOwnPlayerId } from '@/queries/account';

export function useIsOwnMatch(match: MatchResponse): boolean {
  return includesPlayer(match, useOwnPlayerId());
}
