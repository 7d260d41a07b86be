import {
  api,
  fetchClient,
  type ScheduleBoardResponse,
  type ScheduleJobResponse,
  type ScheduleSettingsRequest,
  useSocketEvent,
} from '@featherline/shared';
import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { addInlineError, AWAIT_REFETCH } from './mutationOptions';

const JOB_POLL_INTERVAL_MS = 500;

export type CapacityBasis = 'entries' | 'max_entries';

export interface ScheduleSetup {
  settings: ScheduleSettingsRequest;
  categories: { id: string; matchMinutes: number }[];
}

function buildBoardOptions(eventId: string) {
  return api.queryOptions('get', '/organiser/events/{eventId}/schedule', { params: { path: { eventId } } });
}

export function useScheduleBoardQuery(eventId: string) {
  const boardQuery = useQuery(buildBoardOptions(eventId));

  // The board shows no scores, so only a change of status needs a refetch.
  useSocketEvent('match:update', ({ matchId, status }) => {
    if (boardQuery.data?.matches.some((match) => match.id === matchId && match.status !== status)) {
      void boardQuery.refetch();
    }
  });
  return boardQuery;
}

/** Mutations that share a scope run in order, so Publish and auto-schedule include every earlier move. */
function buildScopedOptions(eventId: string) {
  return { scope: { id: `schedule/${eventId}` }, meta: { skipInvalidation: true } };
}

/** For the writes that respond with the whole board. */
function useBoardMutationOptions(eventId: string) {
  const queryClient = useQueryClient();
  const { queryKey } = buildBoardOptions(eventId);
  const refetchBoard = () => void queryClient.invalidateQueries({ queryKey });

  return {
    ...buildScopedOptions(eventId),
    onSuccess(board: ScheduleBoardResponse) {
      queryClient.setQueryData(queryKey, board);
      // A request that is still in flight may predate this write.
      if (queryClient.isFetching({ queryKey })) refetchBoard();
    },
    onError: refetchBoard,
  };
}

export function useChangeDraftMutation(eventId: string) {
  return api.useMutation('patch', '/organiser/events/{eventId}/schedule/draft', useBoardMutationOptions(eventId));
}

export function useDiscardDraftMutation(eventId: string) {
  return api.useMutation('delete', '/organiser/events/{eventId}/schedule/draft', useBoardMutationOptions(eventId));
}

export function usePublishScheduleMutation(eventId: string) {
  return api.useMutation('post', '/organiser/events/{eventId}/schedule/publish', useBoardMutationOptions(eventId));
}

export function useApplyScheduleJobMutation(eventId: string) {
  return api.useMutation('post', '/organiser/schedule-jobs/{jobId}/apply', useBoardMutationOptions(eventId));
}

export function useStartScheduleJobMutation(eventId: string) {
  return api.useMutation('post', '/organiser/events/{eventId}/schedule/jobs', buildScopedOptions(eventId));
}

export function isJobPending(job: ScheduleJobResponse | undefined): boolean {
  return job?.status === 'queued' || job?.status === 'running';
}

/** Polls until the job ends or a request fails. */
export function useScheduleJobQuery(jobId: string) {
  return api.useQuery(
    'get',
    '/organiser/schedule-jobs/{jobId}',
    { params: { path: { jobId } } },
    { refetchInterval: ({ state }) => isJobPending(state.data) && !state.error && JOB_POLL_INTERVAL_MS },
  );
}

export function useSchedulePreviewQuery(jobId: string) {
  return api.useQuery('get', '/organiser/schedule-jobs/{jobId}/preview', { params: { path: { jobId } } });
}

export function useScheduleSettingsQuery(eventId: string) {
  return api.useQuery('get', '/organiser/events/{eventId}/schedule/settings', { params: { path: { eventId } } });
}

export function useCapacityQuery(eventId: string, basis: CapacityBasis) {
  const params = { path: { eventId }, query: { basis } };
  const options = { placeholderData: keepPreviousData };
  return api.useQuery('get', '/organiser/events/{eventId}/schedule/capacity', { params }, options);
}

export function useSaveScheduleSetupMutation(eventId: string) {
  return useMutation({
    ...addInlineError(AWAIT_REFETCH),
    async mutationFn({ settings, categories }: ScheduleSetup) {
      const params = { path: { eventId } };
      await fetchClient.PUT('/organiser/events/{eventId}/schedule/settings', { params, body: settings });
      for (const { id: categoryId, matchMinutes } of categories) {
        const request = { params: { path: { categoryId } }, body: { matchMinutes } };
        await fetchClient.PATCH('/organiser/categories/{categoryId}', request);
      }
    },
  });
}
