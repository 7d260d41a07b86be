import type { MatchResponse } from '@featherline/shared';

import { TieDialog } from '@/components/ties/TieDialog';
import { acceptsScores } from '@/rules/matchReadiness';

import { ResultDialog } from './ResultDialog';

/** Opens the tie for a team tie or a rubber that lacks a line-up, and the result for any other match. */
export function MatchDialog({ match, onClose }: { match: MatchResponse; onClose: () => void }) {
  if (!acceptsScores(match) && match.categoryId) {
    return <TieDialog categoryId={match.categoryId} tieId={match.tieId ?? match.id} onClose={onClose} />;
  }
  return <ResultDialog match={match} onClose={onClose} />;
}
