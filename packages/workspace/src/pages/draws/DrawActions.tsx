import type { CategoryResponse } from '@featherline/shared';
import { Button } from '@mantine/core';
import { mdiEyeOffOutline, mdiPencilOutline, mdiShuffleVariant, mdiTrashCanOutline } from '@mdi/js';

import { ActionMenu, Icon, Tag } from '@/components/ui';
import { useManagedEvent } from '@/hooks/useManagedEvent';
import { useDeleteDrawsMutation, usePublishDrawsMutation, useUnpublishDrawsMutation } from '@/queries/draws';
import { useSetEventStatusMutation } from '@/queries/events';
import { requestConfirmation } from '@/utils/feedback';

interface DraftActionsProps {
  category: CategoryResponse;
  isOutdated: boolean;
  onRegenerate: () => void;
}

export function DraftActions({ category, isOutdated, onRegenerate }: DraftActionsProps) {
  const deleteDraws = useDeleteDrawsMutation();

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: `Delete the ${category.name} draft?`,
      message: 'Its positions and match times are lost. Entries and seeds stay.',
      confirmLabel: 'Delete draft',
      isDestructive: true,
    });
    if (isConfirmed) deleteDraws.mutate({ params: { path: { categoryId: category.id } } });
  }

  return (
    <>
      <Tag label="Draft" tone="warning" />
      <Button
        variant={isOutdated ? 'filled' : 'light'}
        leftSection={<Icon path={mdiShuffleVariant} />}
        onClick={onRegenerate}
      >
        Make again
      </Button>
      {!isOutdated && <PublishButton category={category} />}
      <ActionMenu
        label="More draw actions"
        actions={[{ label: 'Delete draft', icon: mdiTrashCanOutline, isDestructive: true, onClick: confirmDeletion }]}
      />
    </>
  );
}

function PublishButton({ category }: { category: CategoryResponse }) {
  const event = useManagedEvent();
  const setEventStatus = useSetEventStatusMutation();
  const publishDraws = usePublishDrawsMutation(category);
  const mustCloseRegistration = event.status === 'draft' || event.status === 'registration_open';

  function submitPublishRequest() {
    publishDraws.mutate({ params: { path: { categoryId: category.id } } });
  }

  async function confirmPublication() {
    const isConfirmed = await requestConfirmation({
      title: `Publish the ${category.name} draw?`,
      message: [
        mustCloseRegistration && 'Entries must close first, in every category.',
        event.status === 'draft' && 'That also makes the tournament visible.',
        'The draw appears in the app, and its players are notified.',
      ]
        .filter(Boolean)
        .join(' '),
      confirmLabel: mustCloseRegistration ? 'Close entries and publish' : 'Publish draw',
    });
    if (!isConfirmed) return;
    if (!mustCloseRegistration) return submitPublishRequest();

    setEventStatus.mutate(
      { params: { path: { eventId: event.id } }, body: { status: 'registration_closed' } },
      { onSuccess: submitPublishRequest },
    );
  }

  return (
    <Button loading={setEventStatus.isPending || publishDraws.isPending} onClick={confirmPublication}>
      Publish
    </Button>
  );
}

interface PublishedActionsProps {
  category: CategoryResponse;
  isEditing: boolean;
  onToggleEditing: () => void;
}

export function PublishedActions({ category, isEditing, onToggleEditing }: PublishedActionsProps) {
  const unpublishDraws = useUnpublishDrawsMutation(category);

  async function confirmUnpublication() {
    const isConfirmed = await requestConfirmation({
      title: `Unpublish the ${category.name} draw?`,
      message: 'It becomes a draft again, and players no longer see it or its matches.',
      confirmLabel: 'Unpublish',
      isDestructive: true,
    });
    if (isConfirmed) unpublishDraws.mutate({ params: { path: { categoryId: category.id } } });
  }

  return (
    <>
      <Tag label="Published" tone="success" />
      <Button
        variant={isEditing ? 'filled' : 'light'}
        leftSection={!isEditing && <Icon path={mdiPencilOutline} />}
        onClick={onToggleEditing}
      >
        {isEditing ? 'Done' : 'Change draw'}
      </Button>
      <ActionMenu
        label="More draw actions"
        actions={[{ label: 'Unpublish', icon: mdiEyeOffOutline, isDestructive: true, onClick: confirmUnpublication }]}
      />
    </>
  );
}
