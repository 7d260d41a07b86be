import { joinDetails } from '@featherline/shared';
import { router } from 'expo-router';

import { EntryStatusCard } from '@/components/entries/EntryStatusCard';
import { Button, EmptyState, ListRow, NavigationBar, RowGroup, Screen, ScrollContent } from '@/components/ui';
import { EntryLoader } from '@/screens/entryDetail/EntryLoader';
import { navigateBack } from '@/utils/navigation';

interface EntryConfirmationProps {
  entryId: string;
  /** Omitted when the event has no other category for the user. */
  onEnterAnother?: () => void;
}

export function EntryConfirmation({ entryId, onEnterAnother }: EntryConfirmationProps) {
  const header = <NavigationBar backIcon="close" />;
  return (
    <EntryLoader entryId={entryId} header={header}>
      {(entry) => (
        <Screen header={header} footer={<Button fill label="Done" onPress={navigateBack} />}>
          <ScrollContent>
            <EmptyState
              icon="check"
              tone="success"
              title="Entry submitted"
              message={joinDetails(entry.eventName, entry.categoryName, entry.teamName)}
            />
            <EntryStatusCard entry={entry} />
            <RowGroup>
              <ListRow icon="document" title="View entry" onPress={() => router.replace(`/entries/${entry.id}`)} />
              {onEnterAnother && <ListRow icon="add" title="Enter another category" onPress={onEnterAnother} />}
            </RowGroup>
          </ScrollContent>
        </Screen>
      )}
    </EntryLoader>
  );
}
