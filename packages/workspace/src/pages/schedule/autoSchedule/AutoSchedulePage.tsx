import { hasErrorStatus, type ScheduleBoardResponse, type ScheduleJobResponse } from '@featherline/shared';
import { Button, Progress } from '@mantine/core';
import { mdiAlertCircleOutline, mdiAutoFix, mdiHistory } from '@mdi/js';
import { Link, useNavigate, useSearchParams } from 'react-router';

import { EmptyState, Page, QueryState } from '@/components/ui';
import { useManagedEvent } from '@/hooks/useManagedEvent';
import { useRouteParameter } from '@/hooks/useRouteParameter';
import {
  isJobPending,
  useApplyScheduleJobMutation,
  useScheduleBoardQuery,
  useScheduleJobQuery,
} from '@/queries/schedule';
import { pushUndoStep } from '@/store/scheduleHistory';
import { showToast } from '@/utils/feedback';

import { buildUndoStep } from '../draft/draftChanges';
import { SchedulePreview } from './SchedulePreview';
import { buildRerunRequest, useAutoSchedule } from './useAutoSchedule';

const BOARD_PATH = '../schedule';

/** One auto-schedule job: its progress, and then its preview. */
export function AutoSchedulePage() {
  const event = useManagedEvent();
  const jobId = useRouteParameter('jobId');
  const [searchParameters] = useSearchParams();
  const jobQuery = useScheduleJobQuery(jobId);
  const { startJob, isStarting } = useAutoSchedule({ replace: true });

  // Polling stops at an error, so the last progress report must give way to it.
  const job = jobQuery.error ? undefined : jobQuery.data;

  function renderRerunButton(label: string) {
    return (
      <Button variant="light" loading={isStarting} onClick={() => startJob(buildRerunRequest(searchParameters))}>
        {label}
      </Button>
    );
  }

  function renderJob(currentJob: ScheduleJobResponse) {
    if (currentJob.result) return <SchedulePreview jobId={jobId} result={currentJob.result} />;
    if (isJobPending(currentJob)) return <JobProgress job={currentJob} />;
    return (
      <EmptyState
        icon={mdiAlertCircleOutline}
        tone="danger"
        title="Auto-schedule didn’t finish"
        message="Nothing has changed. Try again in a moment, or place the matches on the board yourself."
        action={renderRerunButton('Try again')}
      />
    );
  }

  const actions = (
    <>
      <Button component={Link} to={BOARD_PATH} replace variant="light">
        Cancel
      </Button>
      {job?.result && renderRerunButton('Try another')}
      {job?.result && <ApplyButton jobId={jobId} isDisabled={job.result.movedCount === 0} />}
    </>
  );

  return (
    <Page title="Proposed schedule" caption={event.name} actions={actions}>
      {hasErrorStatus(jobQuery.error, 404) ? (
        <EmptyState
          icon={mdiHistory}
          tone="warning"
          title="This proposal is out of date"
          message="The courts or hours have changed, or Auto-schedule has been run again."
          action={renderRerunButton('Make a new one')}
        />
      ) : (
        <QueryState
          query={{ ...jobQuery, data: job }}
          skeleton={<JobProgress />}
          errorTitle="Couldn’t check on Auto-schedule"
        >
          {renderJob}
        </QueryState>
      )}
    </Page>
  );
}

function JobProgress({ job }: { job?: ScheduleJobResponse }) {
  return (
    <EmptyState
      icon={mdiAutoFix}
      title={job?.status === 'running' ? `Finding the best order: ${job.progressPercent}%` : 'Getting started'}
      message="This takes a few seconds. Nothing changes until you apply the result."
      action={
        <Progress
          aria-label="Auto-schedule progress"
          value={job?.progressPercent ?? 0}
          w={280}
          transitionDuration={250}
        />
      }
    />
  );
}

function ApplyButton({ jobId, isDisabled }: { jobId: string; isDisabled: boolean }) {
  const eventId = useManagedEvent().id;
  const navigate = useNavigate();
  const previousBoard = useScheduleBoardQuery(eventId).data;
  const applyJob = useApplyScheduleJobMutation(eventId);

  function handleApplied(board: ScheduleBoardResponse) {
    if (previousBoard) pushUndoStep(eventId, buildUndoStep(previousBoard, board));
    showToast('Applied. Players see it once you publish.');
    void navigate(BOARD_PATH, { replace: true });
  }

  return (
    <Button
      disabled={isDisabled}
      loading={applyJob.isPending}
      onClick={() => applyJob.mutate({ params: { path: { jobId } } }, { onSuccess: handleApplied })}
    >
      Apply
    </Button>
  );
}
