import { Button } from '@mantine/core';
import { mdiArrowLeft } from '@mdi/js';
import { Link } from 'react-router';

import { Icon, Page } from '@/components/ui';
import { useManagedEvent } from '@/hooks/useManagedEvent';

import { ScheduleSetup } from './ScheduleSetup';

export function ScheduleSetupPage() {
  const event = useManagedEvent();

  const backButton = (
    <Button component={Link} to="../schedule" variant="light" leftSection={<Icon path={mdiArrowLeft} />}>
      Back to the schedule
    </Button>
  );
  return (
    <Page title="Courts and hours" caption={event.name} actions={backButton}>
      <ScheduleSetup />
    </Page>
  );
}
