import { ChipSelect, Page, SplitLayout } from '@/components/ui';
import { useManagedEvent } from '@/hooks/useManagedEvent';
import { useSearchParameter } from '@/hooks/useSearchParameter';

import { AuditLogTab } from './AuditLogTab';
import { EventActions } from './EventActions';
import { EventDetailsForm } from './EventDetailsForm';
import { StaffTab } from './StaffTab';

const DETAILS_TAB = { value: 'details', label: 'Details', Content: DetailsTab };
const STAFF_TAB = { value: 'staff', label: 'Staff', Content: StaffTab };
const AUDIT_LOG_TAB = { value: 'log', label: 'Audit log', Content: AuditLogTab };

export function SettingsPage() {
  const event = useManagedEvent();
  const [tabValue, setTabValue] = useSearchParameter('tab');
  const tabs = event.role === 'owner' ? [DETAILS_TAB, STAFF_TAB, AUDIT_LOG_TAB] : [DETAILS_TAB, AUDIT_LOG_TAB];
  const { value, Content } = tabs.find((tab) => tab.value === tabValue) ?? DETAILS_TAB;

  return (
    <Page title="Settings" caption={event.name}>
      <ChipSelect label="Section" options={tabs} value={value} onChange={setTabValue} />
      <Content />
    </Page>
  );
}

function DetailsTab() {
  return (
    <SplitLayout aside={<EventActions />}>
      <EventDetailsForm />
    </SplitLayout>
  );
}
