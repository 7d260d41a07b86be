import {
  getMatchSide,
  getMatchStatusLabel,
  getOpponent,
  getPoints,
  hasWonGame,
  isGameInPlay,
  type MatchResponse,
  type Side,
  SIDES,
} from '@featherline/shared';
import { mdiCheck } from '@mdi/js';

import { CategoryTag, Icon, LiveTag, Tag } from '@/components/ui';

import classes from './MatchSummary.module.css';
import { SideLabel } from './SideLabel';

interface MatchProps {
  match: MatchResponse;
}

export function MatchSummary({ match }: MatchProps) {
  return (
    <div className={classes.summary}>
      <MatchHeading match={match} />
      <MatchSides match={match} />
    </div>
  );
}

function MatchHeading({ match }: MatchProps) {
  return (
    <div className={classes.heading}>
      <CategoryTag name={match.categoryName} discipline={match.discipline} />
      <span className={classes.round}>{match.round}</span>
      <MatchStatusTag match={match} />
    </div>
  );
}

/** Renders nothing for a scheduled or finished match, whose score already shows its status. */
export function MatchStatusTag({ match }: MatchProps) {
  const { status, winner, tieId } = match;
  if (status === 'scheduled' || status === 'finished') return null;
  if (status === 'live') return <LiveTag />;
  if (!winner && !tieId) return <Tag label="Double walkover" tone="warning" />;
  return <Tag {...getMatchStatusLabel(match)} />;
}

export function MatchSides({ match }: MatchProps) {
  return (
    <div className={classes.summary}>
      {SIDES.map((side) => (
        <SideScoreLine key={side} match={match} side={side} />
      ))}
    </div>
  );
}

function SideScoreLine({ match, side }: MatchProps & { side: Side }) {
  const isWinner = match.winner === side;
  // A rubber carries its team's seed, which is not its players'.
  const matchSide = { ...getMatchSide(match, side), ...(match.tieId !== null && { seed: null }) };

  return (
    <div className={classes.line}>
      <SideLabel side={matchSide} isWinner={isWinner} isMuted={match.winner === getOpponent(side)} />
      {isWinner && <Icon path={mdiCheck} size={15} color="primary" />}
      {match.games.map((game, gameIndex) => (
        // The key holds the points so that a changed score remounts, which replays its highlight.
        <span
          key={`${gameIndex}:${getPoints(game, side)}`}
          className={classes.points}
          data-won={hasWonGame(match, gameIndex, side)}
          data-live={isGameInPlay(match, gameIndex)}
        >
          {getPoints(game, side)}
        </span>
      ))}
    </div>
  );
}
