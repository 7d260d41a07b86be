import type { EntryResponse } from '@featherline/shared';

import { ListRow, Tag } from '@/components/ui';
import type { DetailSelection } from '@/hooks/useDetailSelection';
import { useOwnPlayerId } from '@/queries/account';

import { formatEntrySummary, getEntryStatusLabel } from './entryLabels';

export function EntryRow({ entry, selectedId, onOpen }: DetailSelection & { entry: EntryResponse }) {
  const ownPlayerId = useOwnPlayerId();
  return (
    <ListRow
      title={entry.eventName}
      subtitle={formatEntrySummary(entry, ownPlayerId)}
      tag={<Tag {...getEntryStatusLabel(entry)} />}
      trailing={null}
      isHighlighted={entry.id === selectedId}
      onPress={() => onOpen(entry.id)}
    />
  );
}
