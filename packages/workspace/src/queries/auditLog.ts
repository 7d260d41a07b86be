import { api, CURSOR_PAGINATION, type paths } from '@featherline/shared';

export type AuditLogFilters = paths['/organiser/events/{eventId}/audit-log']['get']['parameters']['query'];

export function useAuditLogQuery(eventId: string, query: AuditLogFilters) {
  return api.useInfiniteQuery(
    'get',
    '/organiser/events/{eventId}/audit-log',
    { params: { path: { eventId }, query } },
    CURSOR_PAGINATION,
  );
}
