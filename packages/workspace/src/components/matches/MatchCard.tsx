import { describeMatch, formatDateTime, isMatchComplete, joinDetails, type MatchResponse } from '@featherline/shared';
import { UnstyledButton } from '@mantine/core';

import classes from './MatchCard.module.css';
import { MatchSides, MatchStatusTag } from './MatchSummary';

interface MatchCardProps {
  match: MatchResponse;
  caption?: string;
  /** Makes the card a button once both sides are known. */
  onSelect?: (match: MatchResponse) => void;
}

/** A match within its draw, where the category needs no repeating. */
export function MatchCard({ match, caption, onSelect }: MatchCardProps) {
  const details = isMatchComplete(match) ? '' : formatTimeAndCourt(match);
  const content = (
    <>
      {caption && <div className={classes.caption}>{caption}</div>}
      <MatchSides match={match} />
      <div className={classes.footer}>
        {details !== '' && <span>{details}</span>}
        <MatchStatusTag match={match} />
      </div>
    </>
  );

  if (!onSelect || !hasBothSides(match)) return <div className={classes.card}>{content}</div>;
  return (
    <UnstyledButton className={classes.card} aria-label={describeMatch(match)} onClick={() => onSelect(match)}>
      {content}
    </UnstyledButton>
  );
}

export function hasBothSides(match: MatchResponse): boolean {
  return match.entryAId !== null && match.entryBId !== null;
}

/** "Sat 9 Jan, 9:30 · Court 2", or an empty string when neither is set. */
export function formatTimeAndCourt({ scheduledAt, timeZone, court }: MatchResponse): string {
  return joinDetails(scheduledAt && formatDateTime(scheduledAt, timeZone), court);
}
