import type { PlayerSummary } from '@featherline/shared';
import { type ReactNode, useState } from 'react';

import { ListSkeleton, QueryState, RowGroup, Section } from '@/components/ui';
import { usePlayerSuggestionsQuery } from '@/queries/players';

/** `renderRow` returns a row with a `key`. */
export function PopularPlayers({ renderRow }: { renderRow: (player: PlayerSummary) => ReactNode }) {
  const { data, error, isPaused, refetch } = usePlayerSuggestionsQuery();
  // A refetch leaves out the players followed since, so the first response is kept while the list is mounted.
  const [players, setPlayers] = useState(data?.items);
  if (data && !players) setPlayers(data.items);
  if (players?.length === 0) return null;

  return (
    <Section title="Popular">
      <QueryState
        isInline
        query={{ data: players, error, isPaused, refetch }}
        skeleton={<ListSkeleton rowCount={3} />}
        errorTitle="Couldn’t load popular players"
      >
        {(loadedPlayers) => <RowGroup>{loadedPlayers.map(renderRow)}</RowGroup>}
      </QueryState>
    </Section>
  );
}
