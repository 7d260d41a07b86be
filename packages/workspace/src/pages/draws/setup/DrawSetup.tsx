import { formatCount } from '@featherline/shared';
import { Button } from '@mantine/core';
import { mdiAccountMultipleOutline } from '@mdi/js';
import { Link } from 'react-router';

import { MIN_DRAW_ENTRY_COUNT } from '@/components/draws/slots';
import { isEntryActive } from '@/components/entries/entryLabels';
import { Banner, EmptyState, QueryState, RowListSkeleton, SplitLayout } from '@/components/ui';
import { useCategoryEntriesQuery } from '@/queries/draws';

import { DrawOptionsForm, type DrawOptionsFormProps } from './DrawOptionsForm';
import { Seeding } from './Seeding';

export function DrawSetup({ category, drawPage, onClose }: DrawOptionsFormProps) {
  const entriesQuery = useCategoryEntriesQuery(category);
  const pendingCount =
    entriesQuery.data?.filter((entry) => isEntryActive(entry) && entry.status !== 'approved').length ?? 0;
  const entriesLink = (
    <Button variant="light" component={Link} to={`../entries?category=${category.id}`}>
      Open entries
    </Button>
  );

  if (drawPage.approvedEntryCount < MIN_DRAW_ENTRY_COUNT) {
    return (
      <EmptyState
        icon={mdiAccountMultipleOutline}
        title="Not enough entries yet"
        message={`A draw needs at least ${MIN_DRAW_ENTRY_COUNT} approved entries. ${category.name} has ${drawPage.approvedEntryCount || 'none'}.`}
        action={entriesLink}
      />
    );
  }

  return (
    <SplitLayout aside={<DrawOptionsForm category={category} drawPage={drawPage} onClose={onClose} />}>
      {pendingCount > 0 && (
        <Banner
          tone="warning"
          message={`${formatCount(pendingCount, 'entry isn’t', 'entries aren’t')} approved yet, and won’t be in the draw.`}
          action={entriesLink}
        />
      )}
      <QueryState query={entriesQuery} skeleton={<RowListSkeleton />} errorTitle="Couldn’t load the entries">
        {(entries) => (
          <Seeding
            category={category}
            entries={entries.filter(({ status }) => status === 'approved')}
            suggestedSeedCount={drawPage.suggestedSeedCount}
          />
        )}
      </QueryState>
    </SplitLayout>
  );
}
