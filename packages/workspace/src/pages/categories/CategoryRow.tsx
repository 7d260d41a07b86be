import {
  CATEGORY_FORMAT_LABELS,
  type CategoryResponse,
  DISCIPLINES,
  formatScoring,
  joinDetails,
} from '@featherline/shared';
import { Anchor, Group } from '@mantine/core';
import { mdiArrowDown, mdiArrowUp, mdiPencilOutline, mdiTrashCanOutline } from '@mdi/js';
import { Link } from 'react-router';

import { CategoryTag, IconButton, RowText } from '@/components/ui';
import { useDeleteCategoryMutation } from '@/queries/categories';
import { requestConfirmation } from '@/utils/feedback';

interface CategoryRowProps {
  category: CategoryResponse;
  onEdit: () => void;
  onMoveUp?: () => void;
  onMoveDown?: () => void;
}

export function CategoryRow({ category, onEdit, onMoveUp, onMoveDown }: CategoryRowProps) {
  const deleteCategory = useDeleteCategoryMutation();
  const { id: categoryId, name, discipline } = category;

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${name}?`,
      message: 'Its rejected and withdrawn entries go with it. This can’t be undone.',
      confirmLabel: 'Delete category',
      isDestructive: true,
    });
    if (isConfirmed) deleteCategory.mutate({ params: { path: { categoryId } } });
  }

  return (
    <Group role="group" aria-label={name} gap={4}>
      <Group flex="1 1 22rem" gap={6}>
        <Group w={{ base: '100%', sm: 96 }}>
          <CategoryTag name={name} discipline={discipline} />
        </Group>
        <RowText
          title={joinDetails(DISCIPLINES[discipline].label, CATEGORY_FORMAT_LABELS[category.format])}
          detail={joinDetails(
            category.rubbers.join(', '),
            formatScoring(category.scoring),
            `${category.matchMinutes} min a match`,
          )}
        />
      </Group>
      <Group gap={0} w={{ base: '100%', md: 300 }} wrap="nowrap">
        <Anchor component={Link} to={`../entries?category=${categoryId}`} size="sm" fw={600} mr="auto">
          {category.entryCount} of {category.maxEntries} entries
        </Anchor>
        <IconButton label={`Move ${name} up`} icon={mdiArrowUp} disabled={!onMoveUp} onClick={onMoveUp} />
        <IconButton label={`Move ${name} down`} icon={mdiArrowDown} disabled={!onMoveDown} onClick={onMoveDown} />
        <IconButton label={`Edit ${name}`} icon={mdiPencilOutline} onClick={onEdit} />
        <IconButton
          label={`Delete ${name}`}
          icon={mdiTrashCanOutline}
          loading={deleteCategory.isPending}
          onClick={confirmDeletion}
        />
      </Group>
    </Group>
  );
}
