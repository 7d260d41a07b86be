import type { ManagedEntryResponse } from '@featherline/shared';
import { Button, Group } from '@mantine/core';
import { type ComponentType, useState } from 'react';

import { isEntryActive } from '@/components/entries/entryLabels';

import { EditEntryDialog } from '../forms/EditEntryDialog';
import { MoveEntryDialog } from '../forms/MoveEntryDialog';
import { ReviewButtons } from '../review/ReviewButtons';

interface EntryAction {
  label: string;
  isAvailable: boolean;
  Dialog: ComponentType<{ entry: ManagedEntryResponse; onClose: () => void }>;
}

export function EntryActions({ entry }: { entry: ManagedEntryResponse }) {
  const [openAction, setOpenAction] = useState<EntryAction | null>(null);
  const { isInPublishedDraw } = entry;

  const actions: EntryAction[] = [
    { label: 'Edit', isAvailable: !isInPublishedDraw || entry.teamName !== null, Dialog: EditEntryDialog },
    { label: 'Move', isAvailable: !isInPublishedDraw, Dialog: MoveEntryDialog },
  ];

  return (
    <Group gap={8} grow preventGrowOverflow={false}>
      {actions
        .filter((action) => action.isAvailable && isEntryActive(entry))
        .map((action) => (
          <Button key={action.label} variant="light" onClick={() => setOpenAction(action)}>
            {action.label}
          </Button>
        ))}
      <ReviewButtons entries={[entry]} />
      {openAction && <openAction.Dialog entry={entry} onClose={() => setOpenAction(null)} />}
    </Group>
  );
}
