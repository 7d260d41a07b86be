import { type EventStatus, type Source } from '@featherline/shared';
import { useState } from 'react';

import { getEventSectionTitle } from '@/components/events/eventLabels';
import {
  Button,
  Chip,
  ChipRow,
  Field,
  HeaderContent,
  IconButton,
  Row,
  SearchField,
  Sheet,
  TitleBar,
} from '@/components/ui';
import { countEventFilters, resetEventFilters, updateEventFilters, useEventFilters } from '@/store/eventFilters';

import { DateRangeFilter } from './DateRangeFilter';

const SOURCES: Source[] = ['platform', 'bwf'];
const STATUSES: EventStatus[] = ['in_progress', 'registration_open', 'registration_closed', 'finished'];

interface EventsHeaderProps {
  searchText: string;
  onSearchChange: (searchText: string) => void;
}

export function EventsHeader({ searchText, onSearchChange }: EventsHeaderProps) {
  const filterCount = useEventFilters(countEventFilters);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const sourceChips = SOURCES.map((source) => <SourceChip key={source} source={source} />);

  return (
    <>
      <TitleBar
        title="Events"
        actions={
          <IconButton
            icon="filter"
            accessibilityLabel={filterCount > 0 ? `Filters, ${filterCount} applied` : 'Filters'}
            badgeCount={filterCount}
            onPress={() => setIsSheetOpen(true)}
          />
        }
      />
      <HeaderContent>
        <SearchField placeholder="Search tournaments" value={searchText} onChange={onSearchChange} />
        <ChipRow>
          <Chip label="All" isSelected={filterCount === 0} onPress={resetEventFilters} />
          {sourceChips}
          <StatusChip status="registration_open" />
        </ChipRow>
      </HeaderContent>

      <Sheet title="Filters" isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <Field label="Source">
          <Row>{sourceChips}</Row>
        </Field>
        <Field label="Status">
          <Row wrap style={{ rowGap: 0 }}>
            {STATUSES.map((status) => (
              <StatusChip key={status} status={status} />
            ))}
          </Row>
        </Field>
        <DateRangeFilter />
        <Row wrap>
          <Button variant="secondary" label="Reset" onPress={resetEventFilters} />
          <Button label="Show tournaments" style={{ flexGrow: 1 }} onPress={() => setIsSheetOpen(false)} />
        </Row>
      </Sheet>
    </>
  );
}

function SourceChip({ source }: { source: Source }) {
  const isSelected = useEventFilters((filters) => filters.source === source);
  return (
    <Chip
      label={source === 'bwf' ? 'BWF' : 'Local'}
      isSelected={isSelected}
      onPress={() => updateEventFilters({ source: isSelected ? undefined : source })}
    />
  );
}

function StatusChip({ status }: { status: EventStatus }) {
  const isSelected = useEventFilters((filters) => filters.status === status);
  return (
    <Chip
      label={getEventSectionTitle({ status })}
      isSelected={isSelected}
      onPress={() => updateEventFilters({ status: isSelected ? undefined : status })}
    />
  );
}
