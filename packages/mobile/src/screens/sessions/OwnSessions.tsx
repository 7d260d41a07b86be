import { Button, EmptyState } from '@/components/ui';
import type { DetailSelection } from '@/hooks/useDetailSelection';
import { useOwnSessionsQuery } from '@/queries/sessions';

import { SessionList } from './SessionList';

export function OwnSessions({ onBrowse, ...props }: DetailSelection & { onBrowse: () => void }) {
  return (
    <SessionList
      {...props}
      query={useOwnSessionsQuery()}
      emptyState={
        <EmptyState
          icon="calendar"
          title="No sessions yet"
          message="Sessions you join or host will show here, past ones too."
          action={<Button label="Find a session" onPress={onBrowse} />}
        />
      }
    />
  );
}
