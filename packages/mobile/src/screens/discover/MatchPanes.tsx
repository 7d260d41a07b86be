import type { ReactNode } from 'react';

import { SplitPanes } from '@/components/ui';
import { useDetailSelection } from '@/hooks/useDetailSelection';
import { MatchDetailScreen } from '@/screens/matchDetail/MatchDetailScreen';

export interface MatchListProps {
  onOpen: (matchId: string) => void;
}

export function MatchPanes({ renderList }: { renderList: (props: MatchListProps) => ReactNode }) {
  const { selectedId, onOpen } = useDetailSelection('/matches');
  return (
    <SplitPanes
      list={renderList({ onOpen: onOpen })}
      detail={selectedId && <MatchDetailScreen key={selectedId} matchId={selectedId} />}
      placeholder={{ icon: 'scoreboard', title: 'Choose a match', message: 'Its score and line-ups will show here.' }}
    />
  );
}
