import {
  formatCount,
  formatDateTime,
  formatDelay,
  formatEstimatedStart,
  formatSideName,
  getCalendarDate,
  getMatchSide,
  joinDetails,
  type UpcomingMatch,
  useRoom,
  useSocketEvent,
} from '@featherline/shared';

import { HeroCard, RetryRow, Row, ScalePressable, Tag, Text } from '@/components/ui';
import { useOwnPlayerId } from '@/queries/account';
import { useNextMatchQuery } from '@/queries/matchDay';
import { openMatch } from '@/utils/navigation';

/** Shows the time and court of the user's next match, and renders nothing without one. */
export function NextMatchCard({ onOpen = openMatch }: { onOpen?: (matchId: string) => void }) {
  const nextMatchQuery = useNextMatchQuery();
  const nextMatch = nextMatchQuery.data?.nextMatch;
  const eventId = nextMatch?.match.eventId;

  useRoom(eventId && `event:${eventId}`);
  useSocketEvent('notification:new', () => nextMatchQuery.refetch());
  useSocketEvent('event:update', (update) => update.eventId === eventId && nextMatchQuery.refetch());

  if (nextMatchQuery.isLoadingError) {
    return <RetryRow title="Couldn’t load your next match" onRetry={nextMatchQuery.refetch} />;
  }
  return nextMatch && <NextMatchHero nextMatch={nextMatch} onPress={() => onOpen(nextMatch.match.id)} />;
}

function NextMatchHero({ nextMatch, onPress }: { nextMatch: UpcomingMatch; onPress: () => void }) {
  const { match, estimate, calledAt } = nextMatch;
  const ownPlayerId = useOwnPlayerId();
  const opponent = getMatchSide(match, match.sideA.some(({ id }) => id === ownPlayerId) ? 'B' : 'A');
  const isWaiting = match.status === 'scheduled' && !calledAt;

  return (
    <ScalePressable onPress={onPress}>
      <HeroCard>
        <Row>
          <Tag tone="brand" label="YOUR NEXT MATCH" />
        </Row>
        <Text variant="heading" weight="800" color="onBrand" style={{ fontSize: 24, lineHeight: 30 }}>
          {joinDetails(formatStart(nextMatch), match.court)}
        </Text>
        <Text color="onBrand">
          {joinDetails(match.categoryName, match.round)}
          {opponent.entryId !== null && ` v ${formatSideName(opponent)}`}
        </Text>
        {isWaiting && estimate && (
          <Text variant="label" weight="400" color="onBrand">
            <Text variant="label" weight="700" color="onBrand">
              {estimate.matchesAheadCount === 0
                ? 'You’re on next'
                : `${formatCount(estimate.matchesAheadCount, 'match', 'matches')} ahead of you`}
            </Text>
            {` · ${formatDelay(estimate)}`}
          </Text>
        )}
      </HeroCard>
    </ScalePressable>
  );
}

function formatStart({ match: { status, scheduledAt, timeZone }, estimate, calledAt }: UpcomingMatch): string {
  if (status === 'live') return 'Playing now';
  if (calledAt) return 'You’ve been called';
  if (estimate && getCalendarDate(estimate.estimatedStartAt, timeZone) === getCalendarDate(Date.now(), timeZone)) {
    return formatEstimatedStart(estimate, timeZone);
  }
  return scheduledAt ? formatDateTime(scheduledAt, timeZone) : 'Time to be confirmed';
}
