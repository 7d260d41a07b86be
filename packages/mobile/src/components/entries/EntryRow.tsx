import type { EntryResponse } from '@featherline/shared';

import { ListRow, Tag } from '@/components/ui';
import { useProfileQuery } from '@/queries/account';

import { formatEntrySummary, getEntryStatusLabel } from './entryLabels';

export interface EntrySelection {
  selectedId: string | undefined;
  openDetail: (entryId: string) => void;
}

export function EntryRow({ entry, selectedId, openDetail }: EntrySelection & { entry: EntryResponse }) {
  const ownPlayerId = useProfileQuery().data?.playerId;
  return (
    <ListRow
      title={entry.eventName}
      subtitle={formatEntrySummary(entry, ownPlayerId)}
      tag={<Tag {...getEntryStatusLabel(entry)} />}
      trailing={null}
      isHighlighted={entry.id === selectedId}
      onPress={() => openDetail(entry.id)}
    />
  );
}
