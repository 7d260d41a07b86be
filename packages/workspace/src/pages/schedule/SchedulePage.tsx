import { Button } from '@mantine/core';
import { Link } from 'react-router';

import { Banner, Page, QueryState } from '@/components/ui';
import { useManagedEvent } from '@/hooks/useManagedEvent';
import { useScheduleBoardQuery } from '@/queries/schedule';

import { BoardSkeleton } from './board/BoardSkeleton';
import { ScheduleEditor } from './ScheduleEditor';
import { ScheduleSetup } from './setup/ScheduleSetup';

export function SchedulePage() {
  const event = useManagedEvent();
  const boardQuery = useScheduleBoardQuery(event.id);
  if (boardQuery.data?.matches.length) return <ScheduleEditor savedBoard={boardQuery.data} />;

  const drawsButton = (
    <Button component={Link} to="../draws" variant="light">
      Go to Draws
    </Button>
  );
  return (
    <Page title="Schedule" caption={event.name}>
      <QueryState query={boardQuery} skeleton={<BoardSkeleton />} errorTitle="Couldn’t load the schedule">
        {() => (
          <>
            <Banner
              message="Set your courts and hours now. The matches appear once there is a draw."
              action={drawsButton}
            />
            <ScheduleSetup />
          </>
        )}
      </QueryState>
    </Page>
  );
}
