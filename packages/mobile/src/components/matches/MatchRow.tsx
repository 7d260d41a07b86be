import {
  describeMatch,
  DISCIPLINES,
  formatMatchDateOrTime,
  joinDetails,
  type MatchResponse,
  SIDES,
} from '@featherline/shared';
import { memo } from 'react';

import { Column, Row, RowContainer, Tag, Text } from '@/components/ui';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { openMatch } from '@/utils/navigation';

import { MatchStatusTag } from './MatchStatusTag';
import { SideScoreLine } from './SideScoreLine';
import { useIsOwnMatch } from './useIsOwnMatch';

interface MatchRowProps {
  match: MatchResponse;
  /** Names the event or session, for lists that mix several. */
  showsParent?: boolean;
  /** Replaces the time or date at the end of the heading. */
  timeLabel?: string | null;
  onOpen?: (matchId: string) => void;
}

/** Memoised: the cache keeps an unchanged match's identity, so a score update renders one row. */
export const MatchRow = memo(function MatchRow({ match, showsParent, timeLabel, onOpen = openMatch }: MatchRowProps) {
  const isNarrow = useIsNarrowLayout();
  const isOwnMatch = useIsOwnMatch(match);
  const heading = showsParent
    ? joinDetails(match.eventName ?? match.sessionTitle, match.round)
    : joinDetails(match.round, match.court);
  const headingText = heading !== '' && (
    <Text variant="caption" color="textMuted">
      {heading}
    </Text>
  );
  const shownTime = timeLabel === undefined ? formatMatchDateOrTime(match) : timeLabel;

  return (
    <RowContainer
      aria-label={describeMatch(match)}
      isHighlighted={isOwnMatch}
      onPress={() => onOpen(match.id)}
      style={{ flexGrow: 1, justifyContent: 'space-between', gap: 6 }}
    >
      <Row wrap style={{ rowGap: 2 }}>
        <CategoryTag match={match} />
        <Column fill style={!isNarrow && { minWidth: '30%' }}>
          {!isNarrow && headingText}
        </Column>
        <MatchStatusTag match={match} />
        {!!shownTime && match.status !== 'live' && (
          <TimeLabel label={shownTime} isEmphasized={isOwnMatch && match.status === 'scheduled'} />
        )}
      </Row>
      {isNarrow && headingText}
      {SIDES.map((side) => (
        <SideScoreLine key={side} match={match} side={side} />
      ))}
    </RowContainer>
  );
});

function CategoryTag({ match }: { match: MatchResponse }) {
  const label = match.tieId ? match.discipline : (match.categoryName ?? match.discipline);
  return <Tag label={label} tone={DISCIPLINES[match.discipline].tone} />;
}

function TimeLabel({ label, isEmphasized }: { label: string; isEmphasized: boolean }) {
  if (isEmphasized) return <Tag label={label} tone="primary" />;
  return (
    <Text variant="caption" color="textMuted">
      {label}
    </Text>
  );
}
