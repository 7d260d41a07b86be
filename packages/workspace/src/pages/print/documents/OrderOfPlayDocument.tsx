import {
  formatGames,
  formatSideName,
  formatTime,
  formatWeekdayDate,
  getMatchSide,
  isMatchComplete,
  joinDetails,
  type MatchResponse,
  SIDES,
} from '@featherline/shared';

import { formatMatchCount, formatRound } from '@/components/matches/matchLabels';
import { QueryState } from '@/components/ui';
import { useManagedEvent } from '@/hooks/useManagedEvent';
import { useEventMatchesQuery } from '@/queries/matches';

import { PrintPreview } from '../PrintPreview';
import { Sheet } from '../Sheet';
import { listDistinctValues, useMatchFilters } from '../useFilters';
import classes from './OrderOfPlayDocument.module.css';

export function OrderOfPlayDocument() {
  const matchesQuery = useEventMatchesQuery(useManagedEvent().id);

  return (
    <QueryState query={matchesQuery} errorTitle="Couldn’t load the order of play">
      {(matches) => (
        <OrderOfPlay matches={matches.filter((match) => match.scheduledAt && match.status !== 'walkover')} />
      )}
    </QueryState>
  );
}

function OrderOfPlay({ matches }: { matches: MatchResponse[] }) {
  const { selects, description, filteredMatches } = useMatchFilters(matches);

  const sheets = listDistinctValues(filteredMatches.map((match) => match.date)).map((date) => {
    const dayMatches = filteredMatches.filter((match) => match.date === date);
    const detail = joinDetails(formatWeekdayDate(date), description, formatMatchCount(dayMatches.length));
    return (
      <Sheet key={date} title="Order of play" detail={detail}>
        <table className={classes.table}>
          <thead>
            <tr>
              <th>{formatWeekdayDate(date)}</th>
              <th>Court</th>
              <th>Match</th>
              <th colSpan={2}>Players</th>
              <th>Result</th>
            </tr>
          </thead>
          <tbody>
            {dayMatches.map((match, index) => (
              <MatchRow
                key={match.id}
                match={match}
                isFirstAtTime={match.scheduledAt !== dayMatches[index - 1]?.scheduledAt}
              />
            ))}
          </tbody>
        </table>
      </Sheet>
    );
  });

  const emptyMessage = matches.length > 0 ? 'No match fits these filters.' : 'Publish a draw and its schedule first.';
  return <PrintPreview filters={selects} emptyMessage={emptyMessage} sheets={sheets} />;
}

function MatchRow({ match, isFirstAtTime }: { match: MatchResponse; isFirstAtTime: boolean }) {
  return (
    <tr data-first-at-time={isFirstAtTime}>
      <td className={classes.time}>{match.scheduledAt && formatTime(match.scheduledAt, match.timeZone)}</td>
      <td className={classes.court}>{match.court}</td>
      <td className={classes.round}>
        <strong>{match.categoryName}</strong> {formatRound(match)}
      </td>
      {SIDES.map((side) => (
        <td key={side} className={classes.side} data-winner={match.winner === side}>
          {formatSideName(getMatchSide(match, side))}
        </td>
      ))}
      <td>
        {isMatchComplete(match) && joinDetails(formatGames(match.games), match.status === 'retired' && 'Retired')}
      </td>
    </tr>
  );
}
