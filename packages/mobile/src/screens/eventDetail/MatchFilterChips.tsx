import type { EventResponse } from '@featherline/shared';
import { useState } from 'react';

import { Chip, OptionSheet } from '@/components/ui';
import { useOwnPlayerId } from '@/queries/account';

import type { MatchFilters } from './matchFilters';

interface MatchFilterChipsProps {
  event: EventResponse;
  filters: MatchFilters;
  onChange: (filters: MatchFilters) => void;
}

export function MatchFilterChips({ event, filters, onChange }: MatchFilterChipsProps) {
  const ownPlayerId = useOwnPlayerId();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const category = event.categories.find(({ id }) => id === filters.categoryId);

  return (
    <>
      {!!ownPlayerId && event.source === 'platform' && (
        <Chip
          label="Mine"
          isSelected={filters.playerId !== undefined}
          onPress={() => onChange({ ...filters, playerId: filters.playerId ? undefined : ownPlayerId })}
        />
      )}
      {event.categories.length > 1 && (
        <Chip
          hasDropdown
          label={category?.name ?? 'Category'}
          isSelected={!!category}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <OptionSheet
        title="Category"
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        options={[
          { value: undefined, label: 'All categories' },
          ...event.categories.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={filters.categoryId}
        onChange={(categoryId) => onChange({ ...filters, categoryId })}
      />
    </>
  );
}
