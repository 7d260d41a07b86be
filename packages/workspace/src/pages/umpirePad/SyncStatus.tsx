import { type Tone, tones } from '@featherline/shared';
import { useNetwork, useWindowEvent } from '@mantine/hooks';
import { mdiCloudAlertOutline, mdiCloudCheckOutline, mdiCloudOffOutline, mdiCloudUploadOutline } from '@mdi/js';

import { Icon } from '@/components/ui';
import { hasUnsentChanges, type PadState } from '@/rules/padState';
import { getColor } from '@/theme/theme';

import classes from './UmpirePad.module.css';
import { formatUnsentChanges } from './unsentChanges';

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
