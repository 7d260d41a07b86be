import { Button, EmptyState } from '@/components/ui';
import { openTab } from '@/utils/navigation';

export function NoEntries() {
  return (
    <EmptyState
      icon="trophy"
      title="No entries yet"
      message="Enter a tournament, and follow your entry here."
      action={<Button label="Find a tournament" onPress={() => openTab('/events')} />}
    />
  );
}
