import {
  getMatchSide,
  getOpponent,
  getPoints,
  hasWonGame,
  isGameInPlay,
  type MatchResponse,
  type Side,
} from '@featherline/shared';
import { useWindowDimensions } from 'react-native';

import { Column, Icon, Row } from '@/components/ui';

import { GamePoints } from './GamePoints';
import { SideAvatars } from './SideAvatars';
import { SideName } from './SideName';

// With less room for the name, as at a large font scale, the points move to a line of their own.
const MIN_NAME_WIDTH = 84;

interface SideScoreLineProps {
  match: MatchResponse;
  side: Side;
  /** One short name a line, each opening its player, as in a bracket. */
  hasPlayerLinks?: boolean;
}

/** One side of a match: avatars, names, the winner's tick and the points of each game. */
export function SideScoreLine({ match, side, hasPlayerLinks }: SideScoreLineProps) {
  const { fontScale } = useWindowDimensions();
  const matchSide = getMatchSide(match, side);
  const isWinner = match.winner === side;

  return (
    <Row wrap justify="flex-end" style={{ gap: 6 }}>
      <SideAvatars side={matchSide} />
      <Column fill style={{ minWidth: MIN_NAME_WIDTH * Math.min(fontScale, 2) }}>
        <SideName
          side={matchSide}
          isWinner={isWinner}
          isLoser={match.winner === getOpponent(side)}
          hasPlayerLinks={hasPlayerLinks}
        />
      </Column>
      <Row style={{ gap: 1 }}>
        {isWinner && (
          <Column style={{ marginRight: 5 }}>
            <Icon name="check" size={14} color="primary" />
          </Column>
        )}
        {match.games.map((game, gameIndex) => (
          <GamePoints
            key={`${match.id}-${gameIndex}`}
            points={getPoints(game, side)}
            isWon={hasWonGame(match, gameIndex, side)}
            isInPlay={isGameInPlay(match, gameIndex)}
          />
        ))}
      </Row>
    </Row>
  );
}
