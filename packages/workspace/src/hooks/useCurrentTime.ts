import { useInterval } from '@mantine/hooks';
import { useState } from 'react';

/** Returns the time in epoch milliseconds, and renders again every `intervalMs`. */
export function useCurrentTime(intervalMs: number): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useInterval(() => setNowMs(Date.now()), intervalMs, { autoInvoke: true });
  return nowMs;
}
