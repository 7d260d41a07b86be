import type { CategoryResponse } from '@featherline/shared';
import { Button } from '@mantine/core';
import { mdiPlaylistPlus, mdiPlus, mdiShapeOutline } from '@mdi/js';
import { useState } from 'react';

import { EmptyState, Icon, Page, RowList } from '@/components/ui';
import { useManagedEvent } from '@/hooks/useManagedEvent';
import { useReorderCategoriesMutation } from '@/queries/categories';

import { CategoryDialog } from './CategoryDialog';
import { CategoryRow } from './CategoryRow';
import { StandardCategoriesDialog } from './StandardCategoriesDialog';

type OpenDialog = { kind: 'standard' } | { kind: 'single'; category?: CategoryResponse };

export function CategoriesPage() {
  const event = useManagedEvent();
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const reorderCategories = useReorderCategoriesMutation();

  const pendingOrder = reorderCategories.isPending ? reorderCategories.variables.body.categoryIds : [];
  const categories = event.categories.toSorted(
    (first, second) => pendingOrder.indexOf(first.id) - pendingOrder.indexOf(second.id),
  );

  function moveCategory(categoryId: string, targetIndex: number) {
    const otherIds = categories.map(({ id }) => id).filter((id) => id !== categoryId);
    reorderCategories.mutate({
      params: { path: { eventId: event.id } },
      body: { categoryIds: otherIds.toSpliced(targetIndex, 0, categoryId) },
    });
  }

  const isEmpty = categories.length === 0;
  const standardButton = (
    <Button
      variant={isEmpty ? 'filled' : 'light'}
      leftSection={<Icon path={mdiPlaylistPlus} />}
      onClick={() => setDialog({ kind: 'standard' })}
    >
      Add the usual five
    </Button>
  );
  const actions = (
    <>
      {!isEmpty && standardButton}
      <Button
        variant={isEmpty ? 'light' : 'filled'}
        leftSection={<Icon path={mdiPlus} />}
        onClick={() => setDialog({ kind: 'single' })}
      >
        Add category
      </Button>
    </>
  );

  return (
    <Page title="Categories" caption={event.name} actions={actions}>
      {isEmpty ? (
        <EmptyState
          icon={mdiShapeOutline}
          title="No categories yet"
          message="Most tournaments play men’s and women’s singles and doubles, and mixed doubles."
          action={standardButton}
        />
      ) : (
        <RowList>
          {categories.map((category, index) => (
            <CategoryRow
              key={category.id}
              category={category}
              onEdit={() => setDialog({ kind: 'single', category })}
              onMoveUp={index > 0 ? () => moveCategory(category.id, index - 1) : undefined}
              onMoveDown={index < categories.length - 1 ? () => moveCategory(category.id, index + 1) : undefined}
            />
          ))}
        </RowList>
      )}
      {dialog?.kind === 'standard' && <StandardCategoriesDialog onClose={() => setDialog(null)} />}
      {dialog?.kind === 'single' && <CategoryDialog category={dialog.category} onClose={() => setDialog(null)} />}
    </Page>
  );
}
