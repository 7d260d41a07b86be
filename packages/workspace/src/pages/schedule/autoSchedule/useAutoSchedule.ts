import type { ScheduleJobRequest } from '@featherline/shared';
import { type NavigateOptions, useNavigate } from 'react-router';

import { useManagedEvent } from '@/hooks/useManagedEvent';
import { useStartScheduleJobMutation } from '@/queries/schedule';

/** Returns the request in a job page's URL with the next seed, which gives a different schedule. */
export function buildRerunRequest(searchParameters: URLSearchParams): ScheduleJobRequest {
  return { earliestStartAt: searchParameters.get('from'), seed: Number(searchParameters.get('seed')) + 1 };
}

/** Starts a job and opens its page. Without `earliestStartAt`, a job schedules from now onward. */
export function useAutoSchedule(navigateOptions?: NavigateOptions) {
  const eventId = useManagedEvent().id;
  const navigate = useNavigate();
  const startMutation = useStartScheduleJobMutation(eventId);

  function startJob({ earliestStartAt, seed = 0 }: ScheduleJobRequest) {
    const search = new URLSearchParams({ seed: String(seed), ...(earliestStartAt && { from: earliestStartAt }) });
    startMutation.mutate(
      { params: { path: { eventId } }, body: { earliestStartAt, seed } },
      { onSuccess: (job) => navigate(`/events/${eventId}/schedule/jobs/${job.id}?${search}`, navigateOptions) },
    );
  }

  return { startJob, isStarting: startMutation.isPending };
}
