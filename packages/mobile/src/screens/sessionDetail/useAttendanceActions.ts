import type { SessionResponse } from '@featherline/shared';

import type { SessionProps } from '@/components/sessions/types';
import { buildSessionRequest, useJoinSessionMutation, useLeaveSessionMutation } from '@/queries/sessions';
import { requestConfirmation } from '@/store/confirmation';
import { requestPushPermission } from '@/store/push';
import { showToast } from '@/store/toast';
import { playSuccessHaptic, playTapHaptic } from '@/utils/haptics';

/** Returns the `WriteButton` props of Join, Join waitlist and Leave. */
export function useAttendanceActions({ session, phase }: SessionProps) {
  const joinSession = useJoinSessionMutation('attendance');
  const joinWaitlist = useJoinSessionMutation('waitlist');
  const leaveSession = useLeaveSessionMutation();
  const request = buildSessionRequest(session.id);

  function buildJoinProps(mutation: typeof joinSession) {
    return {
      requiresName: true,
      isBusy: mutation.isPending,
      signInDescription: `joining ${session.title}`,
      onPress: () => mutation.mutate(request, { onSuccess: handleJoined }),
    };
  }

  async function confirmAndLeave(): Promise<void> {
    const message = getLeaveWarning({ session, phase });
    const isConfirmed =
      !message ||
      (await requestConfirmation({
        title: `Leave ${session.title}?`,
        message,
        confirmLabel: 'Yes, leave',
        cancelLabel: 'Stay',
        isDestructive: true,
      }));
    if (isConfirmed) leaveSession.mutate(request, { onSuccess: playTapHaptic });
  }

  return {
    joinProps: buildJoinProps(joinSession),
    waitlistProps: buildJoinProps(joinWaitlist),
    leaveProps: { isBusy: leaveSession.isPending, onPress: confirmAndLeave },
  };
}

function handleJoined({ myAttendance }: SessionResponse): void {
  playSuccessHaptic();
  showToast(myAttendance === 'waitlisted' ? 'We’ll tell you if a place opens up' : 'You’re in. See you on court!');
  requestPushPermission();
}

/** Returns null when the user could simply join again. */
function getLeaveWarning({ session, phase }: SessionProps): string | null {
  if (phase !== 'upcoming') return 'The session has started, so you won’t be able to join again.';
  if (session.myAttendance === 'waitlisted') return 'You’ll lose your place on the waitlist.';
  return session.status === 'full' ? 'The session is full, so your place may go to someone else.' : null;
}
