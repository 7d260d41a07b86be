import type { CategoryResponse } from '@featherline/shared';
import { Button } from '@mantine/core';
import { mdiTournament } from '@mdi/js';
import { Link } from 'react-router';

import { ChipSelect, EmptyState, Page, QueryState } from '@/components/ui';
import { useManagedEvent } from '@/hooks/useManagedEvent';
import { useSearchParameter, useUpdateSearchParameters } from '@/hooks/useSearchParameter';
import { useManagedDrawsQuery } from '@/queries/draws';
import { buildCategoryOptions } from '@/utils/forms';

import { DraftActions, PublishedActions } from './DrawActions';
import { DrawSkeleton } from './DrawSkeleton';
import { DrawStages } from './DrawStages';
import { DrawSetup } from './setup/DrawSetup';

export function DrawsPage() {
  const event = useManagedEvent();
  const [categoryId] = useSearchParameter('category');
  const category = event.categories.find(({ id }) => id === categoryId) ?? event.categories[0];
  if (category) return <CategoryDrawsPage category={category} />;

  return (
    <Page title="Draws" caption={event.name}>
      <EmptyState
        icon={mdiTournament}
        title="No categories yet"
        message="Each category gets its own draw."
        action={
          <Button component={Link} to="../categories">
            Add a category
          </Button>
        }
      />
    </Page>
  );
}

function CategoryDrawsPage({ category }: { category: CategoryResponse }) {
  const event = useManagedEvent();
  const drawsQuery = useManagedDrawsQuery(category);
  const updateSearchParameters = useUpdateSearchParameters();
  const [mode, setMode] = useSearchParameter('mode');

  const { items: draws = [], isPublished = false, isOutdated = false } = drawsQuery.data ?? {};
  const isSettingUp = draws.length === 0 || (mode === 'setup' && !isPublished);
  const isEditing = !isPublished || mode === 'edit';

  function closeSetup() {
    setMode(null);
    window.scrollTo({ top: 0 });
  }

  const actions = isPublished ? (
    <PublishedActions
      category={category}
      isEditing={isEditing}
      onToggleEditing={() => setMode(isEditing ? null : 'edit')}
    />
  ) : (
    <DraftActions category={category} isOutdated={isOutdated} onRegenerate={() => setMode('setup')} />
  );

  return (
    <Page title="Draws" caption={event.name} actions={!isSettingUp && actions}>
      <ChipSelect
        label="Category"
        options={buildCategoryOptions(event.categories)}
        value={category.id}
        onChange={(id) => updateSearchParameters({ category: id, mode: null })}
      />
      <QueryState key={category.id} query={drawsQuery} skeleton={<DrawSkeleton />} errorTitle="Couldn’t load the draw">
        {(drawPage) =>
          isSettingUp ? (
            <DrawSetup category={category} drawPage={drawPage} onClose={closeSetup} />
          ) : (
            <DrawStages category={category} drawPage={drawPage} isEditing={isEditing} />
          )
        }
      </QueryState>
    </Page>
  );
}
