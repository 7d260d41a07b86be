import { type EntryDetailResponse, formatDateRange, joinDetails, useRoom } from '@featherline/shared';
import { router } from 'expo-router';

import { EntryFormSummary } from '@/components/entries/EntryFormSummary';
import { formatCategoryTitle } from '@/components/entries/entryLabels';
import { EntryStatusCard } from '@/components/entries/EntryStatusCard';
import { DateTile, ListRow, NavigationBar, RowGroup, Screen, ScrollContent, Section } from '@/components/ui';
import { useWriteGuard } from '@/hooks/useWriteGuard';
import { refetchPersonalData } from '@/queries/personalArea';

import { EntryExitActions } from './EntryExitActions';
import { EntryLoader } from './EntryLoader';
import { EntryPlayers } from './EntryPlayers';
import { ReceivedInvite } from './ReceivedInvite';

export function EntryDetailScreen({ entryId }: { entryId: string }) {
  const header = <NavigationBar title="Entry" />;
  return (
    <EntryLoader entryId={entryId} header={header}>
      {(entry) => (
        <Screen header={header}>
          <EntryContent entry={entry} />
        </Screen>
      )}
    </EntryLoader>
  );
}

function EntryContent({ entry }: { entry: EntryDetailResponse }) {
  const { guardWrite } = useWriteGuard();
  useRoom(`event:${entry.eventId}`);

  const editAction = {
    label: 'Edit',
    accessibilityLabel: 'Edit my details',
    onPress: () => guardWrite(() => router.push(`/entries/${entry.id}/edit`)),
  };

  // Only a member has `formData`; any other viewer is an invitee.
  return (
    <ScrollContent onRefresh={refetchPersonalData}>
      <EventLinks entry={entry} />
      {entry.formData ? <EntryStatusCard entry={entry} /> : <ReceivedInvite entry={entry} />}
      <EntryPlayers entry={entry} />
      {entry.formData && (
        <Section title="My details" action={entry.canEdit ? editAction : undefined}>
          <EntryFormSummary formData={entry.formData} />
        </Section>
      )}
      <EntryExitActions entry={entry} />
    </ScrollContent>
  );
}

function EventLinks({ entry }: { entry: EntryDetailResponse }) {
  const eventPath = `/events/${entry.eventId}`;
  return (
    <RowGroup>
      <ListRow
        title={entry.eventName}
        subtitle={joinDetails(
          formatCategoryTitle(entry.categoryName, entry.discipline),
          formatDateRange(entry.eventStartDate, entry.eventEndDate),
        )}
        leading={<DateTile calendarDate={entry.eventStartDate} tone="primary" />}
        onPress={() => router.push(eventPath)}
      />
      {entry.isDrawPublished && (
        <ListRow icon="bracket" title="Draws" onPress={() => router.push(`${eventPath}?tab=draws`)} />
      )}
    </RowGroup>
  );
}
