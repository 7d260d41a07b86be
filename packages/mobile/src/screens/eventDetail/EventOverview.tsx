import {
  CATEGORY_FORMAT_LABELS,
  DISCIPLINES,
  type EventResponse,
  formatDateTime,
  formatForeignTimeZone,
  joinDetails,
} from '@featherline/shared';

import { CapacityTag } from '@/components/events/CapacityTag';
import { EligibilitySection } from '@/components/events/EligibilitySection';
import { canRegister } from '@/components/events/eventLabels';
import { EmptyState, ListRow, RowGroup, ScrollContent, Section } from '@/components/ui';

import { CoverageBanner } from './CoverageBanner';

interface EventOverviewProps {
  event: EventResponse;
  onRefresh: () => Promise<unknown>;
}

/** What the Schedule tab shows until the event has matches. */
export function EventOverview({ event, onRefresh }: EventOverviewProps) {
  const { registrationClosesAt, timeZone } = event;
  const isOpen = canRegister(event);

  return (
    <ScrollContent onRefresh={onRefresh}>
      <CoverageBanner event={event} />
      {!isOpen && (
        <EmptyState
          icon="calendar"
          title="No schedule yet"
          message={
            event.source === 'bwf'
              ? 'No matches have been imported for this tournament.'
              : 'Matches appear here once the draws are published.'
          }
        />
      )}
      {isOpen && registrationClosesAt !== null && (
        <RowGroup>
          <ListRow
            icon="clock"
            title="Entries close"
            value={joinDetails(
              formatDateTime(registrationClosesAt, timeZone),
              formatForeignTimeZone(timeZone, registrationClosesAt),
            )}
          />
        </RowGroup>
      )}
      {event.categories.length > 0 && (
        <Section title="Categories">
          <RowGroup>
            {event.categories.map((category) => (
              <ListRow
                key={category.id}
                title={category.name}
                subtitle={joinDetails(DISCIPLINES[category.discipline].label, CATEGORY_FORMAT_LABELS[category.format])}
                tag={isOpen && <CapacityTag category={category} />}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <EligibilitySection event={event} />
    </ScrollContent>
  );
}
