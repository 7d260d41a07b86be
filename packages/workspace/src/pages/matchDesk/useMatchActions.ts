import { getErrorMessage, hasErrorStatus } from '@featherline/shared';
import { mdiQrcode, mdiScoreboardOutline } from '@mdi/js';

import type { MenuAction } from '@/components/ui';
import { useCallMatchMutation, useStartMatchMutation, useUndoCallMutation } from '@/queries/matchDesk';
import { requestConfirmation, showToast } from '@/utils/feedback';

import type { DeskMatchProps } from './deskControls';

export function useMatchActions({ match, controls }: DeskMatchProps) {
  const callMutation = useCallMatchMutation();
  const startMutation = useStartMatchMutation();
  const undoMutation = useUndoCallMutation();
  const { version } = match;
  const path = { matchId: match.id };

  function callToCourt(court: string, ignoreRest = false) {
    // A called match leaves the queue, and `mutate` would skip its callbacks once the row has unmounted.
    callMutation.mutateAsync({ params: { path }, body: { version, court, ignoreRest } }).then(
      () => showToast(`Called to ${court}`),
      (error: unknown) => handleCallError(error, court),
    );
  }

  async function handleCallError(error: unknown, court: string) {
    const message = getErrorMessage(error);
    if (!hasErrorStatus(error, 409) || error.code !== 'player_resting') return showToast(message, 'danger');

    const title = 'Call before the rest is over?';
    if (await requestConfirmation({ title, message, confirmLabel: 'Call anyway' })) callToCourt(court, true);
  }

  const dialogActions: MenuAction[] = [
    { label: 'Enter result', icon: mdiScoreboardOutline, onClick: () => controls.openDialog('result', match) },
    { label: 'Umpire pad', icon: mdiQrcode, onClick: () => controls.openDialog('padLink', match) },
  ];

  return {
    isPending: callMutation.isPending || startMutation.isPending || undoMutation.isPending,
    dialogActions,
    callToCourt,
    startMatch: () => startMutation.mutate({ params: { path }, body: { version } }),
    undoCall: () => undoMutation.mutate({ params: { path, query: { version } } }),
  };
}
