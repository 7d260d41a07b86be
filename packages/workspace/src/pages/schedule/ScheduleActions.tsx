import { type BoardSummary, formatCount, type ScheduleBoardResponse } from '@featherline/shared';
import { Button, Stack } from '@mantine/core';
import { useDisclosure, useHotkeys } from '@mantine/hooks';
import { mdiAutoFix, mdiUndo } from '@mdi/js';

import { Banner, Icon, Tag } from '@/components/ui';
import { useIsPhone } from '@/hooks/useIsPhone';
import { useManagedEvent } from '@/hooks/useManagedEvent';
import { usePublishScheduleMutation } from '@/queries/schedule';
import { clearUndoStack } from '@/store/scheduleHistory';
import { requestConfirmation, showToast } from '@/utils/feedback';

import { AutoScheduleDialog } from './autoSchedule/AutoScheduleDialog';

interface ScheduleActionsProps {
  board: ScheduleBoardResponse;
  canUndo: boolean;
  onUndo: () => void;
}

export function ScheduleActions({ board, canUndo, onUndo }: ScheduleActionsProps) {
  const event = useManagedEvent();
  const isPhone = useIsPhone();
  const [isDialogOpen, dialog] = useDisclosure();
  const publishSchedule = usePublishScheduleMutation(event.id);
  const changeCount = board.summary.unpublishedChangeCount;
  useHotkeys([['mod+Z', onUndo]]);

  async function confirmPublish() {
    const draftCategoryNames = event.categories
      .filter(({ id, hasPublishedDraw }) => !hasPublishedDraw && board.matches.some((match) => match.categoryId === id))
      .map((category) => category.name);
    const isConfirmed = await requestConfirmation({
      title: `Publish ${formatCount(changeCount, 'change')}?`,
      message: <PublishNotes summary={board.summary} draftCategoryNames={draftCategoryNames} />,
      confirmLabel: 'Publish',
    });
    if (isConfirmed)
      publishSchedule.mutate({ params: { path: { eventId: event.id } } }, { onSuccess: handlePublished });
  }

  function handlePublished() {
    clearUndoStack(event.id);
    showToast('Schedule published');
  }

  return (
    <>
      {changeCount > 0 && !isPhone && <Tag label={formatCount(changeCount, 'unpublished change')} tone="warning" />}
      <Button
        variant="light"
        px="sm"
        leftSection={!isPhone && <Icon path={mdiUndo} />}
        disabled={!canUndo}
        onClick={onUndo}
      >
        Undo
      </Button>
      <Button variant="light" px="sm" leftSection={<Icon path={mdiAutoFix} />} onClick={dialog.open}>
        Auto-schedule
      </Button>
      <Button px="sm" disabled={changeCount === 0} loading={publishSchedule.isPending} onClick={confirmPublish}>
        {changeCount > 0 && isPhone ? `Publish (${changeCount})` : 'Publish'}
      </Button>
      {isDialogOpen && <AutoScheduleDialog board={board} onClose={dialog.close} />}
    </>
  );
}

function PublishNotes({ summary, draftCategoryNames }: { summary: BoardSummary; draftCategoryNames: string[] }) {
  const unscheduledCount = summary.matchCount - summary.scheduledCount;
  const warnings = [
    summary.conflictCount > 0 &&
      `${formatCount(summary.conflictCount, 'warning still needs', 'warnings still need')} attention.`,
    unscheduledCount > 0 && `${formatCount(unscheduledCount, 'match has', 'matches have')} no time yet.`,
    draftCategoryNames.length > 0 &&
      `Times in ${draftCategoryNames.join(', ')} stay hidden until you publish the draw.`,
  ];

  return (
    <Stack gap="sm">
      The new times appear in the app, and each player whose matches change is notified.
      <Banner tone="warning" message={warnings.filter(Boolean).join(' ')} />
    </Stack>
  );
}
