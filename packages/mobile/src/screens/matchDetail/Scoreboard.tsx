import {
  countGamesWon,
  formatGames,
  getMatchSide,
  isGameInPlay,
  type MatchResponse,
  type RallyLogResponse,
  type Side,
  SIDES,
} from '@featherline/shared';

import { MatchStatusTag } from '@/components/matches/MatchStatusTag';
import { SideScoreLine } from '@/components/matches/SideScoreLine';
import { Column, Row, RowContainer, RowGroup, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';

import { LineUp } from './LineUp';

export function Scoreboard({ match, rallyLog }: { match: MatchResponse; rallyLog: RallyLogResponse | undefined }) {
  const isStacked = useIsNarrowLayout();
  const Layout = isStacked ? Column : Row;

  function renderLineUp(side: Side) {
    const isServing = match.status === 'live' && rallyLog?.servingSide === side;
    return (
      <LineUp side={getMatchSide(match, side)} isServing={isServing} serverId={rallyLog?.serverId} fill={!isStacked} />
    );
  }

  return (
    <RowGroup>
      <Layout
        gap="sm"
        align={isStacked ? 'center' : 'flex-start'}
        style={{ paddingVertical: spacing.xl, paddingHorizontal: spacing.sm }}
      >
        {renderLineUp('A')}
        <ScoreSummary match={match} />
        {renderLineUp('B')}
      </Layout>
      {match.status !== 'scheduled' && (
        <RowContainer style={{ gap: spacing.sm }}>
          {SIDES.map((side) => (
            <SideScoreLine key={side} match={match} side={side} />
          ))}
        </RowContainer>
      )}
    </RowGroup>
  );
}

function ScoreSummary({ match }: { match: MatchResponse }) {
  return (
    <Column align="center" gap="xs" style={{ paddingTop: spacing.sm }}>
      <Text variant="display" isNumeric aria-live="polite" color={match.games.length > 0 ? 'text' : 'textMuted'}>
        {formatScoreSummary(match)}
      </Text>
      <MatchStatusTag match={match} isAlwaysShown />
      {isGameInPlay(match, match.games.length - 1) && match.discipline !== 'team' && (
        <Text variant="caption" color="textMuted">
          Game {match.games.length}
        </Text>
      )}
    </Column>
  );
}

/** The points of the game in play or a tie's rubbers; otherwise the games won. */
function formatScoreSummary(match: MatchResponse): string {
  const { games, scoring } = match;
  if (games.length === 0) return 'v';
  if (match.discipline === 'team' || isGameInPlay(match, games.length - 1)) return formatGames(games.slice(-1));
  return SIDES.map((side) => countGamesWon(games, side, scoring)).join('–');
}
