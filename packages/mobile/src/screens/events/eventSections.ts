import type { EventSummary } from '@featherline/shared';

import { getEventSectionTitle } from '@/components/events/eventLabels';
import { updateEventFilters } from '@/store/eventFilters';
import { groupIntoSections, type ListSection } from '@/utils/sections';

const UPCOMING_STATUS = 'registration_closed';
const ABRIDGED_EVENT_COUNT = 3;

/** `isAbridged` shortens "Coming up", where a season's calendar would push the latest results out of reach. */
export function buildEventSections(
  events: EventSummary[],
  { isAbridged }: { isAbridged: boolean },
): ListSection<EventSummary>[] {
  return groupIntoSections(events, getEventSectionTitle).map((section) => {
    if (!isAbridged || section.items[ABRIDGED_EVENT_COUNT]?.status !== UPCOMING_STATUS) return section;
    return {
      ...section,
      items: section.items.slice(0, ABRIDGED_EVENT_COUNT),
      action: { label: 'See all', onPress: () => updateEventFilters({ status: UPCOMING_STATUS }) },
    };
  });
}
