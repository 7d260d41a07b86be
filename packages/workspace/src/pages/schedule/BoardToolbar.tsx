import { formatCount, type ScheduleBoardResponse } from '@featherline/shared';
import { Button } from '@mantine/core';
import { mdiRestore, mdiTune } from '@mdi/js';
import { useNavigate } from 'react-router';

import { ActionMenu, Icon } from '@/components/ui';
import { useIsPhone } from '@/hooks/useIsPhone';
import { useManagedEvent } from '@/hooks/useManagedEvent';
import { useDiscardDraftMutation } from '@/queries/schedule';
import { pushUndoStep } from '@/store/scheduleHistory';
import { requestConfirmation } from '@/utils/feedback';

import { buildUndoStep } from './draft/draftChanges';

export function BoardToolbar({ board }: { board: ScheduleBoardResponse }) {
  const eventId = useManagedEvent().id;
  const isPhone = useIsPhone();
  const navigate = useNavigate();
  const discardDraft = useDiscardDraftMutation(eventId);
  const changeCount = board.summary.unpublishedChangeCount;

  async function confirmDiscardDraft() {
    const isConfirmed = await requestConfirmation({
      title: `Discard ${formatCount(changeCount, 'unpublished change')}?`,
      message: 'The board goes back to the schedule that players see.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    discardDraft.mutate(
      { params: { path: { eventId } } },
      { onSuccess: (publishedBoard) => pushUndoStep(eventId, buildUndoStep(board, publishedBoard)) },
    );
  }

  const actions = [
    ...(changeCount > 0 ? [{ label: 'Discard changes', icon: mdiRestore, onClick: confirmDiscardDraft }] : []),
    { label: 'Courts and hours', icon: mdiTune, onClick: () => navigate('setup') },
  ];

  if (isPhone) return <ActionMenu label="Schedule options" actions={actions} />;
  return actions.map(({ label, icon, onClick }) => (
    <Button key={label} variant="subtle" px="xs" flex="none" leftSection={<Icon path={icon} />} onClick={onClick}>
      {label}
    </Button>
  ));
}
