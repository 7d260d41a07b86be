import { flattenPages } from '@featherline/shared';
import { router } from 'expo-router';

import { MatchListSkeleton } from '@/components/matches/MatchListSkeleton';
import { MatchRow } from '@/components/matches/MatchRow';
import { CardList, Column, EmptyState, IconDisc, ListRow, QueryState, RowGroup } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { refetchDiscover, useRecentResultsQuery } from '@/queries/discover';

import { LiveStrip } from './LiveStrip';
import type { MatchListProps } from './MatchPanes';

export function GuestFeed({ onOpen }: MatchListProps) {
  const resultsQuery = useRecentResultsQuery();

  return (
    <CardList
      query={{ ...resultsQuery, refetch: refetchDiscover }}
      header={
        <Column gap="lg" style={{ paddingBottom: spacing.xs }}>
          <LiveStrip onOpen={onOpen} />
          <RowGroup>
            <ListRow
              leading={<IconDisc icon="star" />}
              title="Follow players"
              subtitle="Get their scores in your own feed."
              onPress={() => router.push('/search')}
            />
          </RowGroup>
        </Column>
      }
      sections={[{ title: 'Recent results', items: flattenPages(resultsQuery.data) }]}
      renderItem={(match) => <MatchRow showsParent match={match} onOpen={onOpen} />}
      emptyState={
        <QueryState
          isInline
          query={resultsQuery}
          skeleton={<MatchListSkeleton />}
          errorTitle="Couldn’t load recent results"
        >
          {() => (
            <EmptyState icon="scoreboard" title="No results yet" message="Scores appear here as matches finish." />
          )}
        </QueryState>
      }
    />
  );
}
