import type { EventSummary } from '@featherline/shared';

import { getEventSectionTitle } from '@/components/events/eventLabels';
import { updateEventFilters } from '@/store/eventFilters';
import { groupIntoSections, type ListSection } from '@/utils/sections';

const UPCOMING_STATUS = 'registration_closed';
const MAX_UPCOMING_COUNT = 3;

/** `isTruncated` limits "Coming up" to `MAX_UPCOMING_COUNT` rows, so that finished events stay near the top. */
export function buildEventSections(
  events: EventSummary[],
  { isTruncated }: { isTruncated: boolean },
): ListSection<EventSummary>[] {
  return groupIntoSections(events, getEventSectionTitle).map((section) => {
    if (!isTruncated || section.items[MAX_UPCOMING_COUNT]?.status !== UPCOMING_STATUS) return section;
    return {
      ...section,
      items: section.items.slice(0, MAX_UPCOMING_COUNT),
      action: { label: 'See all', onPress: () => updateEventFilters({ status: UPCOMING_STATUS }) },
    };
  });
}
