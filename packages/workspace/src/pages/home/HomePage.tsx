import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiPlus } from '@mdi/js';

import { Icon, Page, PagedList } from '@/components/ui';
import { useManagedEventsQuery } from '@/queries/events';

import { EventRow } from './EventRow';
import { NewEventDialog } from './NewEventDialog';
import { WelcomeCard } from './WelcomeCard';

export function HomePage() {
  const eventsQuery = useManagedEventsQuery();
  const [isDialogOpen, dialog] = useDisclosure();

  const createButton = (
    <Button leftSection={<Icon path={mdiPlus} />} onClick={dialog.open}>
      New tournament
    </Button>
  );

  return (
    <Page title="Tournaments" caption="Organiser workspace" actions={createButton}>
      <PagedList
        query={eventsQuery}
        errorTitle="Couldn’t load your tournaments"
        emptyState={<WelcomeCard onCreate={dialog.open} />}
        renderItem={(event) => <EventRow key={event.id} event={event} />}
      />

      {isDialogOpen && <NewEventDialog onClose={dialog.close} />}
    </Page>
  );
}
