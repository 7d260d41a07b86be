import type { PlayerSummary } from '@featherline/shared';

import { useBlockPlayerMutation, useUnblockPlayerMutation } from '@/queries/moderation';
import { requestConfirmation } from '@/store/confirmation';
import { showToast } from '@/store/toast';

export const BLOCK_EXPLANATION =
  'People you block can’t invite you or join your sessions, and their sessions and reports are hidden from you.';

export function useBlockActions(onBlocked?: () => void) {
  const blockMutation = useBlockPlayerMutation();
  const unblockMutation = useUnblockPlayerMutation();

  async function confirmAndBlock({ id: playerId, name }: PlayerSummary): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Block ${name}?`,
      message: `${BLOCK_EXPLANATION} Any open invites from them are declined.`,
      confirmLabel: 'Block',
      isDestructive: true,
    });
    if (!isConfirmed) return;

    function handleBlocked(): void {
      showToast(`${name} is blocked`);
      onBlocked?.();
    }
    blockMutation.mutate({ params: { path: { playerId } } }, { onSuccess: handleBlocked });
  }

  function unblockPlayer({ id: playerId, name }: PlayerSummary): void {
    unblockMutation.mutate({ params: { path: { playerId } } }, { onSuccess: () => showToast(`${name} is unblocked`) });
  }

  return { confirmAndBlock, unblockPlayer, isUnblocking: unblockMutation.isPending };
}
