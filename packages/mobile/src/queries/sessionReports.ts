import { api, CURSOR_PAGINATION } from '@featherline/shared';

import { buildSessionRequest } from './sessions';

export function useSessionReportsQuery(sessionId: string) {
  const request = buildSessionRequest(sessionId);
  return api.useInfiniteQuery('get', '/sessions/{sessionId}/reports', request, CURSOR_PAGINATION);
}

export function useCreateSessionReportMutation() {
  return api.useMutation('post', '/sessions/{sessionId}/reports', { meta: { hasInlineError: true } });
}

export function useDeleteSessionReportMutation() {
  return api.useMutation('delete', '/session-reports/{reportId}');
}
