import { formatCount } from '@featherline/shared';

import { countUnsentRallies, type PadState } from '@/rules/padState';
import { requestConfirmation } from '@/utils/feedback';

export function formatUnsentChanges(pad: PadState): string {
  const rallyCount = countUnsentRallies(pad);
  return rallyCount > 0 ? formatCount(rallyCount, 'unsent rally', 'unsent rallies') : '1 unsent change';
}

export function confirmRallyDiscard(pad: PadState): Promise<boolean> {
  return requestConfirmation({
    title: `Discard ${formatUnsentChanges(pad)}?`,
    message: 'This pad’s score will be replaced by the saved one. You can’t undo this.',
    confirmLabel: 'Discard',
    isDestructive: true,
  });
}
