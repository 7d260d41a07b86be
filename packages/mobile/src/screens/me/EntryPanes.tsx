import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { EntrySelection } from '@/components/entries/EntryRow';
import { SplitPanes } from '@/components/ui';
import { useDetailSelection } from '@/hooks/useDetailSelection';
import { EntryDetailScreen } from '@/screens/entryDetail/EntryDetailScreen';
import { useIsSignedIn } from '@/store/auth';

function clearSelection(): void {
  router.setParams({ selected: undefined });
}

/** A screen that lists entries, with the selected entry beside it on a tablet. */
export function EntryPanes({ renderList }: { renderList: (selection: EntrySelection) => ReactNode }) {
  const isSignedIn = useIsSignedIn();
  const selection = useDetailSelection('/entries');
  const { selectedId } = selection;

  return (
    <SplitPanes
      list={renderList(selection)}
      detail={
        isSignedIn && selectedId && <EntryDetailScreen key={selectedId} entryId={selectedId} onLeft={clearSelection} />
      }
      placeholder={{
        icon: 'document',
        title: 'Your entries',
        message: 'Choose one to see its status, line-up and details.',
      }}
    />
  );
}
