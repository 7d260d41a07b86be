import type { ReactNode } from 'react';

import { SplitPanes } from '@/components/ui';
import { type DetailSelection, useDetailSelection } from '@/hooks/useDetailSelection';
import { EntryDetailScreen } from '@/screens/entryDetail/EntryDetailScreen';
import { useIsSignedIn } from '@/store/auth';

/** A screen that lists entries, with the selected entry beside it on a tablet. */
export function EntryPanes({ renderList }: { renderList: (selection: DetailSelection) => ReactNode }) {
  const isSignedIn = useIsSignedIn();
  const selection = useDetailSelection('/entries');
  const { selectedId } = selection;

  return (
    <SplitPanes
      list={renderList(selection)}
      detail={isSignedIn && selectedId && <EntryDetailScreen key={selectedId} entryId={selectedId} />}
      placeholder={{
        icon: 'document',
        title: 'Your entries',
        message: 'Choose one to see its status, line-up and details.',
      }}
    />
  );
}
