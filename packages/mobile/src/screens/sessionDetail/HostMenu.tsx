import { formatDateTime, type SessionResponse } from '@featherline/shared';
import { router } from 'expo-router';
import { useState } from 'react';

import { isActivePhase } from '@/components/sessions/sessionPhase';
import type { SessionProps } from '@/components/sessions/types';
import { IconButton, ListRow, RowGroup, Sheet } from '@/components/ui';
import { useWriteGuard } from '@/hooks/useWriteGuard';
import { buildSessionRequest, useCancelSessionMutation, useRepeatSessionMutation } from '@/queries/sessions';
import { requestConfirmation } from '@/store/confirmation';
import { showToast } from '@/store/toast';
import { deviceTimeZone } from '@/utils/deviceTimeZone';
import { playSuccessHaptic } from '@/utils/haptics';

export function HostMenu({ session, phase }: SessionProps) {
  const [isOpen, setIsOpen] = useState(false);
  const { guardWrite } = useWriteGuard();
  const repeatSession = useRepeatSessionMutation();
  const cancelSession = useCancelSessionMutation();
  const request = buildSessionRequest(session.id);
  const isActive = isActivePhase(phase);

  function runAction(action: () => void): void {
    setIsOpen(false);
    guardWrite(action);
  }

  function repeatNextWeek(): void {
    repeatSession.mutate({ ...request, body: { timeZone: deviceTimeZone } }, { onSuccess: openRepeatedSession });
  }

  async function confirmAndCancel(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Cancel ${session.title}?`,
      message: 'We’ll tell everyone who has joined, by email too. This can’t be undone.',
      confirmLabel: 'Yes, cancel it',
      cancelLabel: 'Keep session',
      isDestructive: true,
    });
    if (isConfirmed) cancelSession.mutate(request);
  }

  return (
    <>
      <IconButton icon="more" accessibilityLabel="Manage session" onPress={() => setIsOpen(true)} />
      <Sheet title="Manage session" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <RowGroup>
          {isActive && (
            <ListRow
              icon="edit"
              title="Edit session"
              onPress={() => runAction(() => router.push(`/sessions/${session.id}/edit`))}
            />
          )}
          <ListRow
            icon="repeat"
            title="Repeat next week"
            subtitle="Same time and venue, open for sign-ups"
            onPress={() => runAction(repeatNextWeek)}
          />
          {isActive && (
            <ListRow
              icon="cancel"
              title="Cancel session"
              titleColor="danger"
              onPress={() => runAction(confirmAndCancel)}
            />
          )}
        </RowGroup>
      </Sheet>
    </>
  );
}

function openRepeatedSession({ id, startAt, timeZone }: SessionResponse): void {
  playSuccessHaptic();
  showToast(`Created for ${formatDateTime(startAt, timeZone)}`);
  router.push(`/sessions/${id}`);
}
