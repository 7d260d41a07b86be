import { describeMatch, isMatchComplete, type MatchResponse } from '@featherline/shared';
import { UnstyledButton } from '@mantine/core';

import { hasBothSides } from '@/rules/matchReadiness';

import classes from './MatchCard.module.css';
import { formatTimeAndCourt } from './matchLabels';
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
