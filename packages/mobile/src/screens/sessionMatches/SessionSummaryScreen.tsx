import { flattenPages, isMatchComplete } from '@featherline/shared';
import { useLocalSearchParams } from 'expo-router';

import { WinCountRow } from '@/components/players/WinCountRow';
import { CardList, ListSkeleton, NavigationBar, QueryState, Row, Screen, StatTile } from '@/components/ui';
import { useSessionMatchesQuery, useSessionSummaryQuery } from '@/queries/sessionMatches';
import { useSessionUpdates } from '@/queries/sessions';

export function SessionSummaryScreen() {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  const summaryQuery = useSessionSummaryQuery(sessionId);
  useSessionUpdates(sessionId);

  return (
    <Screen header={<NavigationBar title="Session summary" />}>
      <QueryState query={summaryQuery} skeleton={<ListSkeleton rowCount={6} />} errorTitle="Couldn’t load the summary">
        {(data) => (
          <CardList
            query={summaryQuery}
            header={<SessionTotals sessionId={sessionId} />}
            sections={[{ title: 'Most wins', items: flattenPages(data).map((row) => ({ ...row, id: row.player.id })) }]}
            renderItem={(row) => <WinCountRow record={row} />}
          />
        )}
      </QueryState>
    </Screen>
  );
}

function SessionTotals({ sessionId }: { sessionId: string }) {
  const matches = useSessionMatchesQuery(sessionId).data?.filter(isMatchComplete);
  if (!matches) return null;

  const pointCount = matches.flatMap(({ games }) => games).reduce((sum, { a, b }) => sum + a + b, 0);
  return (
    <Row wrap align="stretch">
      <StatTile value={matches.length} label={matches.length === 1 ? 'Match finished' : 'Matches finished'} />
      <StatTile value={pointCount} label="Points played" />
    </Row>
  );
}
