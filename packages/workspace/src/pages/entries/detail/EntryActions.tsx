import type { ManagedEntryResponse } from '@featherline/shared';
import { Button, Group } from '@mantine/core';
import { useState } from 'react';

import { PromoteReserveDialog } from '@/components/drawChanges/PromoteReserveDialog';
import { ReplacePlayerDialog } from '@/components/drawChanges/ReplacePlayerDialog';
import { WithdrawEntryDialog } from '@/components/drawChanges/WithdrawEntryDialog';
import { formatEntryName, isEntryActive } from '@/components/entries/entryLabels';
import { useManagedEvent } from '@/hooks/useManagedEvent';

import { ReviewButtons } from '../review/ReviewButtons';
import { EditEntryDialog } from './EditEntryDialog';
import { MoveEntryDialog } from './MoveEntryDialog';

export function EntryActions({ entry }: { entry: ManagedEntryResponse }) {
  const { categories } = useManagedEvent();
  const category = categories.find(({ id }) => id === entry.categoryId);
  const [openLabel, setOpenLabel] = useState<string | null>(null);
  const closeDialog = () => setOpenLabel(null);
  const { id: entryId, isInPublishedDraw } = entry;
  const players = entry.members.map(({ player }) => player);

  const actions = [
    {
      label: 'Edit',
      isAvailable: !isInPublishedDraw || entry.teamName !== null,
      dialog: <EditEntryDialog entry={entry} onClose={closeDialog} />,
    },
    {
      label: 'Move',
      isAvailable: !isInPublishedDraw && categories.length > 1,
      dialog: <MoveEntryDialog entry={entry} onClose={closeDialog} />,
    },
    {
      label: 'Replace a player',
      isAvailable: isInPublishedDraw && players.length > 1,
      dialog: <ReplacePlayerDialog entryId={entryId} players={players} onClose={closeDialog} />,
    },
    {
      label: 'Bring into the draw',
      isAvailable: category?.hasPublishedDraw && !isInPublishedDraw && entry.status !== 'pending_partner',
      dialog: category && <PromoteReserveDialog category={category} initialReserveId={entryId} onClose={closeDialog} />,
    },
    {
      label: 'Withdraw',
      isAvailable: true,
      dialog: <WithdrawEntryDialog entryId={entryId} entryName={formatEntryName(entry)} onClose={closeDialog} />,
    },
  ];

  return (
    <Group gap={8} grow preventGrowOverflow={false}>
      {actions
        .filter(({ isAvailable }) => isAvailable && isEntryActive(entry))
        .map(({ label }) => (
          <Button key={label} variant="light" px="xs" onClick={() => setOpenLabel(label)}>
            {label}
          </Button>
        ))}
      <ReviewButtons entries={[entry]} />
      {actions.find(({ label }) => label === openLabel)?.dialog}
    </Group>
  );
}
