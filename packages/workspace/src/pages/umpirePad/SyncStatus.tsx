import { formatCount, getErrorMessage, type Tone, tones } from '@featherline/shared';
import { Box, Button, Group } from '@mantine/core';
import { useNetwork, useWindowEvent } from '@mantine/hooks';
import { mdiCloudAlertOutline, mdiCloudCheckOutline, mdiCloudOffOutline, mdiCloudUploadOutline } from '@mdi/js';

import { Banner, Icon } from '@/components/ui';
import { clearSaveError, countUnsentRallies, hasUnsentChanges, type PadState } from '@/rules/padState';
import { discardUnsentChanges, dispatchPadAction } from '@/store/padSync';
import { getColor } from '@/theme/theme';
import { requestConfirmation, showToast } from '@/utils/feedback';

import classes from './UmpirePad.module.css';

function formatUnsentChanges(pad: PadState): string {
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

function describeSyncStatus(pad: PadState, isOnline: boolean): { label: string; icon: string; tone: Tone } {
  if (!hasUnsentChanges(pad)) {
    if (!isOnline) return { label: 'Offline. You can keep scoring', icon: mdiCloudOffOutline, tone: 'warning' };
    return { label: 'Score sent', icon: mdiCloudCheckOutline, tone: 'neutral' };
  }
  if (!pad.saveError && !pad.conflict) return { label: 'Sending…', icon: mdiCloudUploadOutline, tone: 'neutral' };

  const icon = pad.saveError?.isRetryable ? mdiCloudOffOutline : mdiCloudAlertOutline;
  return { label: `${formatUnsentChanges(pad)}, kept on this device`, icon, tone: 'warning' };
}

/** Has the same height in every state, so that a lost connection never moves the buttons under the umpire's thumb. */
export function SyncStatus({ pad }: { pad: PadState }) {
  const { label, icon, tone } = describeSyncStatus(pad, useNetwork().online);
  const { foreground, background } = tones[tone];

  // Closing the tab loses nothing, but the rallies would wait until a pad or the desk is opened again.
  useWindowEvent('beforeunload', (event) => {
    if (hasUnsentChanges(pad)) event.preventDefault();
  });

  const hasOwnScore = pad.games.length > 0 && !pad.conflict;
  if (!hasOwnScore && !hasUnsentChanges(pad)) return null;
  return (
    <div className={classes.syncStatus} style={{ color: getColor(foreground), background: getColor(background) }}>
      <Icon path={icon} size={16} />
      <span role={tone === 'warning' ? 'alert' : undefined}>{label}</span>
    </div>
  );
}

export function SaveRefusalBanner({ pad }: { pad: PadState }) {
  if (!pad.saveError || pad.saveError.isRetryable) return null;

  async function handleDiscard() {
    if (!(await confirmRallyDiscard(pad))) return;
    await discardUnsentChanges(pad.match.id).catch((error: unknown) => showToast(getErrorMessage(error), 'danger'));
  }

  const actions = (
    <Group gap="xs">
      <Button variant="default" onClick={() => dispatchPadAction(pad.match.id, clearSaveError)}>
        Try again
      </Button>
      <Button variant="default" onClick={handleDiscard}>
        Use the saved score
      </Button>
    </Group>
  );
  return (
    <Box px="sm" pt="sm">
      <Banner tone="danger" message={`Not saved. ${pad.saveError.message}`} action={actions} />
    </Box>
  );
}
