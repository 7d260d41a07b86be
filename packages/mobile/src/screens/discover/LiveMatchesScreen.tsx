import { MatchListSkeleton } from '@/components/matches/MatchListSkeleton';
import { MatchRow } from '@/components/matches/MatchRow';
import { Button, CardList, EmptyState, NavigationBar, QueryState, Screen } from '@/components/ui';
import { useLiveMatches } from '@/queries/discover';
import { openTab } from '@/utils/navigation';
import { groupIntoSections } from '@/utils/sections';

import { type MatchListProps, MatchPanes } from './MatchPanes';

export function LiveMatchesScreen() {
  return <MatchPanes renderList={(listProps) => <LiveMatchList {...listProps} />} />;
}

function LiveMatchList({ onOpen }: MatchListProps) {
  const { query, matches } = useLiveMatches();

  return (
    <Screen header={<NavigationBar title="Live now" />}>
      <QueryState query={query} skeleton={<MatchListSkeleton />} errorTitle="Couldn’t load live matches">
        {() => (
          <CardList
            query={query}
            sections={groupIntoSections(matches, (match) => match.eventName ?? '')}
            renderItem={(match) => <MatchRow match={match} onOpen={onOpen} />}
            emptyState={
              <EmptyState
                icon="scoreboard"
                title="Nobody is on court"
                message="Matches appear here as soon as they start."
                action={<Button label="Browse tournaments" onPress={() => openTab('/events')} />}
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
