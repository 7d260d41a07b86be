import { type EventResponse, flattenPages, type TeamTieResponse } from '@featherline/shared';
import { View } from 'react-native';

import { MatchListSkeleton } from '@/components/matches/MatchListSkeleton';
import { MatchRow } from '@/components/matches/MatchRow';
import { CardList, EmptyState, QueryState } from '@/components/ui';
import { createStyles } from '@/constants/theme';
import { useTeamTiesQuery } from '@/queries/events';

import { CoverageBanner } from './CoverageBanner';

export function TeamTiesTab({ event }: { event: EventResponse }) {
  const tiesQuery = useTeamTiesQuery(event.id);
  const hasTeamCategory = event.categories.some((category) => category.discipline === 'team');

  return (
    <QueryState query={tiesQuery} skeleton={<MatchListSkeleton />} errorTitle="Couldn’t load the team ties">
      {(data) => (
        <CardList
          hasSeparateCards
          query={tiesQuery}
          header={<CoverageBanner event={event} />}
          sections={[{ items: flattenPages(data) }]}
          renderItem={(teamTie) => <TeamTie teamTie={teamTie} />}
          emptyState={
            <EmptyState
              icon="group"
              title="No team ties"
              message={
                hasTeamCategory
                  ? 'Ties appear here once the draw is published.'
                  : 'This tournament has no team category.'
              }
            />
          }
        />
      )}
    </QueryState>
  );
}

function TeamTie({ teamTie }: { teamTie: TeamTieResponse }) {
  const styles = useStyles();
  const rubbersWithLineUps = teamTie.rubbers.filter((rubber) => rubber.sideA.length + rubber.sideB.length > 0);

  return (
    <>
      <MatchRow match={teamTie.tie} />
      {rubbersWithLineUps.map((rubber) => (
        <View key={rubber.id} style={styles.rubber}>
          <MatchRow match={rubber} timeLabel={null} />
        </View>
      ))}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  rubber: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.background },
}));
