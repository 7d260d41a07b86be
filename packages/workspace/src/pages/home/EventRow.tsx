import {
  EVENT_STATUSES,
  formatCalendarDate,
  formatDateRange,
  joinDetails,
  type ManagedEventSummary,
  tones,
} from '@featherline/shared';
import { Flex, Group, Stack, Text } from '@mantine/core';
import { mdiChevronRight } from '@mdi/js';
import { Link } from 'react-router';

import { STAFF_ROLES } from '@/components/events/staffRoles';
import { Icon, RowText, Tag } from '@/components/ui';
import { getColor } from '@/theme/theme';

export function EventRow({ event }: { event: ManagedEventSummary }) {
  const { foreground, background } =
    tones[event.status === 'draft' || event.status === 'finished' ? 'neutral' : 'brand'];
  const detail = joinDetails(formatDateRange(event.startDate, event.endDate), event.venue);

  return (
    <Link to={`/events/${event.id}`}>
      <Group wrap="nowrap" gap="sm">
        <Stack
          aria-hidden
          gap={0}
          miw={52}
          py={6}
          ta="center"
          bdrs="md"
          bg={getColor(background)}
          c={getColor(foreground)}
        >
          <Text fz={11} fw={700} tt="uppercase">
            {formatCalendarDate(event.startDate, 'MMM')}
          </Text>
          <Text fz={20} fw={800} lh={1.15}>
            {formatCalendarDate(event.startDate, 'd')}
          </Text>
        </Stack>
        <Flex flex={1} gap={6} direction={{ base: 'column', sm: 'row' }} align={{ sm: 'center' }}>
          <RowText title={event.name} detail={detail} />
          <Group gap={6}>
            <Tag {...EVENT_STATUSES[event.status]} />
            <Tag label={STAFF_ROLES[event.role].label} />
          </Group>
        </Flex>
        <Icon path={mdiChevronRight} size={20} color="textMuted" />
      </Group>
    </Link>
  );
}
