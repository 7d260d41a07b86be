import { formatSideName, getMatchSide, joinDetails, type MatchResponse, SIDES, useRoom } from '@featherline/shared';

import {
  Column,
  ListSkeleton,
  NavigationBar,
  QueryState,
  RetryRow,
  Screen,
  ScrollContent,
  ShareButton,
  Skeleton,
} from '@/components/ui';
import { radii } from '@/constants/theme';
import { useRallyLogQuery } from '@/queries/matchDay';
import { useMatchQuery } from '@/queries/matches';

import { LeadChart } from './LeadChart';
import { MatchFacts } from './MatchFacts';
import { RubbersSection } from './RubbersSection';
import { Scoreboard } from './Scoreboard';

export function MatchDetailScreen({ matchId }: { matchId: string }) {
  const matchQuery = useMatchQuery(matchId);
  const rallyLogQuery = useRallyLogQuery(matchId, matchQuery.data?.version);
  const rallyLog = rallyLogQuery.data;
  const eventId = matchQuery.data?.eventId;
  useRoom(`match:${matchId}`);
  // Changes to the sides, time or court arrive as `event:update`.
  useRoom(eventId && `event:${eventId}`);

  return (
    <Screen header={<MatchHeader match={matchQuery.data} />}>
      <QueryState query={matchQuery} skeleton={<MatchSkeleton />} errorTitle="Couldn’t load this match">
        {(match) => (
          <ScrollContent onRefresh={matchQuery.refetch}>
            <Scoreboard match={match} rallyLog={rallyLog} />
            {rallyLog && <LeadChart match={match} rallyLog={rallyLog} />}
            {rallyLogQuery.isLoadingError && (
              <RetryRow title="Couldn’t load the rallies" onRetry={rallyLogQuery.refetch} />
            )}
            {match.discipline === 'team' && <RubbersSection tieId={match.id} />}
            <MatchFacts match={match} />
          </ScrollContent>
        )}
      </QueryState>
    </Screen>
  );
}

function MatchHeader({ match }: { match: MatchResponse | undefined }) {
  if (!match) return <NavigationBar title="Match" />;

  const pairing = SIDES.map((side) => formatSideName(getMatchSide(match, side))).join(' v ');
  return (
    <NavigationBar
      title={joinDetails(match.categoryName ?? match.sessionTitle, match.round, match.tieId && match.discipline)}
      actions={<ShareButton path={`/matches/${match.id}`} title={pairing} />}
    />
  );
}

function MatchSkeleton() {
  return (
    <Column gap="lg">
      <Skeleton height={220} radius={radii.card} />
      <ListSkeleton rowCount={3} />
    </Column>
  );
}
