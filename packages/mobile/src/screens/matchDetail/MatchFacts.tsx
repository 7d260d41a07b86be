import {
  formatDateTime,
  formatEstimatedStart,
  formatForeignTimeZone,
  formatScoring,
  formatWeekdayDate,
  getMatchInstant,
  joinDetails,
  type MatchResponse,
} from '@featherline/shared';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { router } from 'expo-router';

import { ListRow, RowGroup } from '@/components/ui';
import { useEstimatesQuery } from '@/queries/matchDay';
import { getMatchComparison } from '@/screens/headToHead/comparison';
import { openMatch } from '@/utils/navigation';

import { HeadToHeadRow } from './HeadToHeadRow';

export function MatchFacts({ match }: { match: MatchResponse }) {
  const { court, startedAt, finishedAt, tieId, eventName, sessionTitle } = match;
  const durationMinutes = startedAt && finishedAt ? differenceInMinutes(finishedAt, startedAt) : 0;
  const isUpcoming = match.status === 'scheduled';
  const estimates = useEstimatesQuery(isUpcoming ? match.eventId : null).data?.estimates;
  const estimate = estimates?.find(({ matchId }) => matchId === match.id);
  const comparison = getMatchComparison(match);

  return (
    <RowGroup>
      {court && <ListRow icon="location" title="Court" value={court} />}
      <ListRow icon="clock" title={startedAt ? 'Started' : 'Time'} value={formatMatchTime(match)} />
      {estimate && <ListRow icon="waiting" title="Expected" value={formatEstimatedStart(estimate, match.timeZone)} />}
      {durationMinutes > 0 && <ListRow icon="waiting" title="Duration" value={`${durationMinutes} min`} />}
      <ListRow icon="scoreboard" title="Scoring" value={formatScoring(match.scoring)} />
      {/* The key refetches the tally when this match's result changes. */}
      {comparison && <HeadToHeadRow key={match.winner} comparison={comparison} />}
      {!!tieId && <ListRow icon="group" title="Team tie" onPress={() => openMatch(tieId)} />}
      {eventName && <ListRow icon="trophy" title={eventName} onPress={() => router.push(`/events/${match.eventId}`)} />}
      {sessionTitle && (
        <ListRow icon="shuttle" title={sessionTitle} onPress={() => router.push(`/sessions/${match.sessionId}`)} />
      )}
    </RowGroup>
  );
}

function formatMatchTime(match: MatchResponse): string {
  const instant = getMatchInstant(match);
  if (instant)
    return joinDetails(formatDateTime(instant, match.timeZone), formatForeignTimeZone(match.timeZone, instant));
  if (match.scheduledDate) return formatWeekdayDate(match.scheduledDate);
  return match.status === 'scheduled' ? 'To be confirmed' : 'Not recorded';
}
