import { useWriteGuard } from '@/hooks/useWriteGuard';
import { buildAttendeeRequest, useUpdateAttendeeMutation } from '@/queries/sessions';

/** Returns a function that takes a player out of the rotation, or puts them back. */
export function useSetSittingOut(sessionId: string) {
  const { guardWrite } = useWriteGuard();
  const updateAttendee = useUpdateAttendeeMutation();

  return function setSittingOut(playerId: string, isSittingOut: boolean): void {
    guardWrite(() => updateAttendee.mutate({ ...buildAttendeeRequest(sessionId, playerId), body: { isSittingOut } }));
  };
}
