import { Text } from '@mantine/core';
import type { ReactNode } from 'react';

import { useCurrentTime } from '@/hooks/useCurrentTime';
import { getInterval } from '@/rules/intervals';
import type { PadState } from '@/rules/padState';

import classes from './UmpirePad.module.css';

const TICK_INTERVAL_MS = 250;
// The umpire calls "20 seconds" to bring the players back on court.
const WARNING_SECONDS = 20;

function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function IntervalCard({ pad, endsAt, children }: { pad: PadState; endsAt: number; children?: ReactNode }) {
  const remainingSeconds = Math.max(Math.ceil((endsAt - useCurrentTime(TICK_INTERVAL_MS)) / 1000), 0);

  return (
    <div className={classes.interval} data-ending={remainingSeconds <= WARNING_SECONDS || undefined}>
      <div role="status">
        <Text fw={700} lh={1.2}>
          {remainingSeconds > 0 ? 'Interval' : 'Interval over'}
        </Text>
        {getInterval(pad.games, pad.match.scoring)?.hasChangeOfEnds && (
          <Text fz="xl" fw={800} lh={1.2}>
            Change ends
          </Text>
        )}
      </div>
      <span role="timer" className={classes.countdown}>
        {formatCountdown(remainingSeconds)}
      </span>
      {children}
    </div>
  );
}
