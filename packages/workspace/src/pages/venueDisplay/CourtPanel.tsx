import {
  describeMatch,
  formatCalendarDate,
  formatEstimatedStart,
  formatSideName,
  formatTime,
  getCalendarDate,
  getMatchSide,
  getPoints,
  hasWonGame,
  isGameInPlay,
  joinDetails,
  type MatchResponse,
  type Side,
  SIDES,
  type UpcomingMatch,
  type VenueCourtResponse,
} from '@featherline/shared';
import { Box } from '@mantine/core';

import { FittedText, LiveTag, Tag } from '@/components/ui';

import classes from './CourtPanel.module.css';

interface CourtPanelProps {
  court: VenueCourtResponse;
  /** The number of next matches to reserve room for. Without it the panel is as tall as its content. */
  nextMatchCount: number | undefined;
}

export function CourtPanel({ court, nextMatchCount }: CourtPanelProps) {
  const { name, state, match, nextMatches } = court;

  return (
    <section aria-label={name} className={classes.panel} data-state={state}>
      <div className={classes.current}>
        <div className={classes.heading}>
          <h2>{name}</h2>
          {state === 'live' && <LiveTag />}
          {state === 'called' && <Tag label="Go to court now" tone="brand" />}
        </div>
        {match ? (
          <div role="img" aria-label={describeMatch(match)} className={classes.match}>
            <p className={classes.caption}>{joinDetails(match.categoryName, match.round)}</p>
            {SIDES.map((side) => (
              <SideLine key={side} match={match} side={side} />
            ))}
          </div>
        ) : (
          <p className={classes.free}>Free</p>
        )}
      </div>

      <Box className={classes.nextMatches} style={{ '--next-match-count': nextMatchCount }}>
        {nextMatches.slice(0, nextMatchCount).map((nextMatch) => (
          <NextMatch key={nextMatch.match.id} nextMatch={nextMatch} />
        ))}
        {nextMatches.length === 0 && Boolean(nextMatchCount) && (
          <p className={classes.noMatches}>No next match scheduled</p>
        )}
      </Box>
    </section>
  );
}

function SideLine({ match, side }: { match: MatchResponse; side: Side }) {
  const { players } = getMatchSide(match, side);

  return (
    <div className={classes.side}>
      <div className={classes.players} data-count={players.length}>
        {players.map((player) => (
          <FittedText key={player.id} text={player.name} />
        ))}
      </div>
      {match.games.map((game, gameIndex) => (
        <span
          key={gameIndex}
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

/** "About 10:20", or the scheduled time without an estimate. Another day's start is "Sun 9:00". */
function formatExpectedStart({ match: { scheduledAt, timeZone }, estimate }: UpcomingMatch): string | null {
  const startAt = estimate?.estimatedStartAt ?? scheduledAt;
  if (!startAt) return null;

  const startDate = getCalendarDate(startAt, timeZone);
  if (startDate !== getCalendarDate(Date.now(), timeZone)) {
    return `${formatCalendarDate(startDate, 'EEE')} ${formatTime(startAt, timeZone)}`;
  }
  return estimate ? formatEstimatedStart(estimate, timeZone) : formatTime(startAt, timeZone);
}

function NextMatch({ nextMatch }: { nextMatch: UpcomingMatch }) {
  const { match } = nextMatch;
  const opponentName = formatSideName(getMatchSide(match, 'B'));

  return (
    <div className={classes.nextMatch}>
      <p className={classes.nextHeading}>
        <strong>{formatExpectedStart(nextMatch)}</strong> {joinDetails(match.categoryName, match.round)}
      </p>
      <FittedText text={formatSideName(getMatchSide(match, 'A'))} />
      <FittedText text={`v ${opponentName}`}>
        <span className={classes.versus}>v</span> {opponentName}
      </FittedText>
    </div>
  );
}
