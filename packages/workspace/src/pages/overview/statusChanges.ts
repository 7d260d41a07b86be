import type { EventStatus } from '@featherline/shared';

export interface StatusChange {
  status: EventStatus;
  label: string;
  confirmationMessage: string;
}

export const OPEN_ENTRIES: StatusChange = {
  status: 'registration_open',
  label: 'Publish and open entries',
  confirmationMessage: 'Players will be able to see the tournament and enter it in the app.',
};

export const CLOSE_ENTRIES: StatusChange = {
  status: 'registration_closed',
  label: 'Close entries',
  confirmationMessage: 'Players will no longer be able to enter. You can still add entries yourself.',
};

export const START_EVENT: StatusChange = {
  status: 'in_progress',
  label: 'Start tournament',
  confirmationMessage: 'The app will show the tournament as on now.',
};

export const FINISH_EVENT: StatusChange = {
  status: 'finished',
  label: 'Finish tournament',
  confirmationMessage: 'The app will show the tournament as finished. Its draws and results stay visible.',
};

export const STATUS_CHANGES: Record<EventStatus, { forward?: StatusChange; backward?: StatusChange }> = {
  draft: { forward: OPEN_ENTRIES },
  registration_open: {
    forward: CLOSE_ENTRIES,
    backward: {
      status: 'draft',
      label: 'Back to draft',
      confirmationMessage: 'Only staff will see the tournament. Its entries are kept.',
    },
  },
  registration_closed: {
    forward: START_EVENT,
    backward: {
      status: 'registration_open',
      label: 'Reopen entries',
      confirmationMessage: 'Players will be able to enter again. A closing time that has passed is removed.',
    },
  },
  in_progress: {
    forward: FINISH_EVENT,
    backward: {
      status: 'registration_closed',
      label: 'Undo start',
      confirmationMessage: 'The app will show the tournament as not started. Its results are kept.',
    },
  },
  finished: { backward: { ...START_EVENT, label: 'Resume tournament' } },
};
