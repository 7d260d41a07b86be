import type { AttendeeResponse } from '@featherline/shared';

import { isActivePhase } from '@/components/sessions/sessionPhase';
import type { SessionProps } from '@/components/sessions/types';
import { useSetSittingOut } from '@/components/sessions/useSetSittingOut';
import { ListRow, RowGroup, Sheet } from '@/components/ui';
import { useWriteGuard } from '@/hooks/useWriteGuard';
import { buildAttendeeRequest, useRemoveAttendeeMutation } from '@/queries/sessions';
import { requestConfirmation } from '@/store/confirmation';
import { openPlayer } from '@/utils/navigation';

interface AttendeeSheetProps extends SessionProps {
  attendee: AttendeeResponse;
  onClose: () => void;
}

/** What the host can do with an attendee, or with someone on the waitlist. */
export function AttendeeSheet({ session, phase, attendee, onClose }: AttendeeSheetProps) {
  const { player, isGuest, isSittingOut } = attendee;
  const { guardWrite } = useWriteGuard();
  const setSittingOut = useSetSittingOut(session.id);
  const removeAttendee = useRemoveAttendeeMutation();
  const isActive = isActivePhase(phase);

  function runAction(action: () => void): void {
    onClose();
    action();
  }

  async function confirmAndRemove(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Remove ${player.name}?`,
      message: `${isActive && !isGuest ? 'We’ll let them know. ' : ''}Any matches they’ve played will stay.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) removeAttendee.mutate(buildAttendeeRequest(session.id, player.id));
  }

  return (
    <Sheet title={player.name} isOpen onClose={onClose}>
      <RowGroup>
        {!isGuest && (
          <ListRow icon="person" title="View profile" onPress={() => runAction(() => openPlayer(player.id))} />
        )}
        {isActive && session.attendees.includes(attendee) && (
          <ListRow
            icon={isSittingOut ? 'shuttle' : 'pause'}
            title={isSittingOut ? 'Bring back in' : 'Sit out'}
            subtitle={isSittingOut ? 'Next up will include them again' : 'Next up will skip them for now'}
            onPress={() => runAction(() => setSittingOut(player.id, !isSittingOut))}
          />
        )}
        {attendee.userId !== session.hostId && (
          <ListRow
            icon="removePerson"
            title="Remove from session"
            titleColor="danger"
            onPress={() => runAction(() => guardWrite(confirmAndRemove))}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
