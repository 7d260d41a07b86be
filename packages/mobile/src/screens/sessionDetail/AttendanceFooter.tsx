import { formatOrdinal, type SessionResponse } from '@featherline/shared';

import type { SessionProps } from '@/components/sessions/types';
import { useSetSittingOut } from '@/components/sessions/useSetSittingOut';
import { Column, Row, Text, WriteButton } from '@/components/ui';
import { useProfileQuery } from '@/queries/account';

import { useAttendanceActions } from './useAttendanceActions';

/** What anyone but the host can do about their place in a session that has not ended. */
export function AttendanceFooter({ session, phase }: SessionProps) {
  const { joinProps, waitlistProps, leaveProps } = useAttendanceActions({ session, phase });
  const notice = getNotice({ session, phase }, useProfileQuery().data?.id);
  const { myAttendance } = session;
  const hasStarted = phase !== 'upcoming';
  const isFull = session.status === 'full';
  const isJoinable = !isFull && !hasStarted;

  return (
    <Column fill gap="sm">
      {!!notice && (
        <Text variant="caption" color="textMuted" align="center" maxFontSizeMultiplier={1.5}>
          {notice}
        </Text>
      )}
      <Row align="stretch">
        {myAttendance === 'none' && (
          <WriteButton
            fill
            variant={isJoinable ? 'primary' : 'secondary'}
            label="Join"
            isDisabled={!isJoinable}
            {...joinProps}
          />
        )}
        {myAttendance === 'none' && isFull && !hasStarted && (
          <WriteButton fill label="Join waitlist" {...waitlistProps} />
        )}
        {myAttendance === 'waitlisted' && (
          <WriteButton fill variant="secondary" label="Leave waitlist" {...leaveProps} />
        )}
        {myAttendance === 'attending' && hasStarted && <SitOutButton session={session} />}
        {myAttendance === 'attending' && <WriteButton fill variant="secondary" label="Leave" {...leaveProps} />}
      </Row>
    </Column>
  );
}

function SitOutButton({ session }: { session: SessionResponse }) {
  const ownUserId = useProfileQuery().data?.id;
  const setSittingOut = useSetSittingOut(session.id);
  const attendee = session.attendees.find(({ userId }) => userId === ownUserId);
  if (!attendee) return null;

  return (
    <WriteButton
      fill
      variant={attendee.isSittingOut ? 'primary' : 'secondary'}
      label={attendee.isSittingOut ? 'I’m back' : 'Sit out'}
      onPress={() => setSittingOut(attendee.playerId, !attendee.isSittingOut)}
    />
  );
}

function getNotice({ session, phase }: SessionProps, ownUserId: string | undefined): string | null {
  if (session.myAttendance === 'attending') return null;
  if (phase !== 'upcoming') return 'Already started. The host can add you as a guest.';

  const waitlistIndex = session.waitlist.findIndex(({ userId }) => userId === ownUserId);
  if (waitlistIndex >= 0) return `You’re ${formatOrdinal(waitlistIndex + 1)} on the waitlist`;
  return session.status === 'full' ? 'Session full' : null;
}
