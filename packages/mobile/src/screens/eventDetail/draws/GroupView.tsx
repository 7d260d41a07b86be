import { MatchRow } from '@/components/matches/MatchRow';
import { CardList } from '@/components/ui';

import { GroupTable } from './GroupTable';
import type { DrawViewProps } from './types';

export function GroupView({ draw, query, header }: DrawViewProps) {
  return (
    <CardList
      query={query}
      header={
        <>
          {header}
          <GroupTable draw={draw} />
        </>
      }
      sections={[{ title: 'Matches', items: draw.matches }]}
      renderItem={(match) => <MatchRow match={match} />}
    />
  );
}
