import type { EventListQuery } from '@featherline/shared';
import { create } from 'zustand';

type EventFilters = Pick<EventListQuery, 'source' | 'status' | 'dateFrom' | 'dateTo'>;

export const useEventFilters = create<EventFilters>(() => ({}));

export function updateEventFilters(changes: EventFilters): void {
  useEventFilters.setState(changes);
}

export function resetEventFilters(): void {
  useEventFilters.setState({}, true);
}

export function countEventFilters({ source, status, dateFrom }: EventFilters): number {
  return [source, status, dateFrom].filter(Boolean).length;
}
