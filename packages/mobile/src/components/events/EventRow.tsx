import {
  type EventStatus,
  type EventSummary,
  formatCount,
  formatDateRange,
  joinDetails,
  type Tone,
} from '@featherline/shared';
import { memo } from 'react';

import { Column, DateTile, Icon, LiveTag, Row, RowContainer, Tag, Text } from '@/components/ui';

import { getClosingLabel } from './eventLabels';

const DATE_TONES: Partial<Record<EventStatus, Tone>> = { in_progress: 'danger', registration_open: 'primary' };

interface EventRowProps {
  event: EventSummary;
  isSelected?: boolean;
  isEntered?: boolean;
  hasChevron?: boolean;
  onOpen: (eventId: string) => void;
}

export const EventRow = memo(function EventRow({
  event,
  isSelected,
  isEntered,
  hasChevron = true,
  onOpen,
}: EventRowProps) {
  return (
    <RowContainer isHighlighted={isSelected} onPress={() => onOpen(event.id)}>
      <Row gap="md">
        <Column aria-hidden>
          <DateTile calendarDate={event.startDate} tone={DATE_TONES[event.status]} />
        </Column>
        <Column fill style={{ gap: 3 }}>
          <Text variant="row" weight="700">
            {event.name}
          </Text>
          <Text variant="caption" color="textMuted">
            {joinDetails(event.city ?? event.venue, formatDateRange(event.startDate, event.endDate))}
          </Text>
          <EventTags event={event} isEntered={isEntered} />
        </Column>
        {hasChevron && <Icon name="forward" />}
      </Row>
    </RowContainer>
  );
});

function EventTags({ event, isEntered }: Pick<EventRowProps, 'event' | 'isEntered'>) {
  const closingLabel = getClosingLabel(event);
  const isLive = event.liveMatchCount > 0;

  return (
    <Row wrap gap="xs">
      {isLive && <LiveTag />}
      {isLive && <Tag label={`${formatCount(event.liveMatchCount, 'court')} in play`} />}
      {isEntered && <Tag label="Entered" tone="primary" />}
      {closingLabel && <Tag {...closingLabel} />}
      {event.source === 'bwf' && <Tag label="BWF" tone="info" />}
      {!!event.level && <Tag label={event.level} />}
      {event.source === 'platform' && !isLive && (
        <Tag label={formatCount(event.categoryCount, 'category', 'categories')} />
      )}
    </Row>
  );
}
