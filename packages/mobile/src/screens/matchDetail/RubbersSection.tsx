import { MatchListSkeleton } from '@/components/matches/MatchListSkeleton';
import { MatchRow } from '@/components/matches/MatchRow';
import { ListRow, QueryState, RowGroup, Section } from '@/components/ui';
import { useRubbersQuery } from '@/queries/matches';

export function RubbersSection({ tieId }: { tieId: string }) {
  const rubbersQuery = useRubbersQuery(tieId);
  return (
    <Section title="Rubbers">
      <QueryState
        isInline
        query={rubbersQuery}
        skeleton={<MatchListSkeleton rowCount={3} />}
        errorTitle="Couldn’t load the rubbers"
      >
        {({ items }) => (
          <RowGroup>
            {items.length === 0 && <ListRow title="No line-ups yet" titleColor="textMuted" />}
            {items.map((rubber) => (
              <MatchRow key={rubber.id} match={rubber} />
            ))}
          </RowGroup>
        )}
      </QueryState>
    </Section>
  );
}
