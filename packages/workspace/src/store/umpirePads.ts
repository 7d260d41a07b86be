import { randomId } from '@mantine/hooks';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { hasUnsentChanges, type PadState } from '@/rules/padState';

export const MAX_STORED_PAD_COUNT = 20;

interface UmpirePadStore {
  deviceId: string;
  /** By match id, in the order first opened. */
  pads: Record<string, PadState>;
}

export const useUmpirePadStore = create<UmpirePadStore>()(
  persist(() => ({ deviceId: randomId('pad-'), pads: {} }), { name: 'featherline.umpire-pads' }),
);

/** Reads localStorage again. Each scanned QR code opens another tab, and a suspended tab misses `storage` events. */
export function loadPadStore(): UmpirePadStore {
  void useUmpirePadStore.persist.rehydrate();
  return useUmpirePadStore.getState();
}

/** Stores `pad` and evicts the oldest pads, except those with unsent changes. */
export function storePad(pad: PadState): void {
  const entries = Object.entries({ ...loadPadStore().pads, [pad.match.id]: pad });
  const firstKeptIndex = entries.length - MAX_STORED_PAD_COUNT;
  const keptEntries = entries.filter(
    ([matchId, storedPad], index) => index >= firstKeptIndex || matchId === pad.match.id || hasUnsentChanges(storedPad),
  );
  useUmpirePadStore.setState({ pads: Object.fromEntries(keptEntries) });
}

export type PadTransition = (pad: PadState, deviceId: string) => PadState;

export function updatePad(matchId: string, transition: PadTransition): void {
  const { pads, deviceId } = loadPadStore();
  const pad = pads[matchId];
  if (pad) storePad(transition(pad, deviceId));
}
