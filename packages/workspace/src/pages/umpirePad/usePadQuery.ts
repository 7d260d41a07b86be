import { hasErrorStatus, useRoom } from '@featherline/shared';
import { useEffect } from 'react';

import { useUmpirePadQuery } from '@/queries/umpirePad';
import { applySnapshot, getKnownVersion, hasUnsentChanges, isSavePending, type PadState } from '@/rules/padState';
import { startPadSync } from '@/store/padSync';
import { loadPadStore, storePad, useUmpirePadStore } from '@/store/umpirePads';

/** While a save is pending, a higher `matchVersion` is usually the pad's own write, announced before its response. */
function hasUnseenWrite(pad: PadState, matchVersion: number): boolean {
  return !isSavePending(pad) && matchVersion > getKnownVersion(pad);
}

/** The stored pad, kept in step with the server, in the shape that `QueryState` takes. */
export function usePadQuery(matchId: string) {
  const pad = useUmpirePadStore((state) => state.pads[matchId]);
  const { data: snapshot, error, isPaused, refetch } = useUmpirePadQuery(matchId);
  useRoom(`match:${matchId}`);
  useEffect(() => startPadSync(), []);

  useEffect(() => {
    if (!snapshot) return;
    const { pads, deviceId } = loadPadStore();
    storePad(applySnapshot(pads[matchId], snapshot, deviceId));
  }, [matchId, snapshot]);

  // `match:update` patches the snapshot's match but not its log.
  const unseenVersion = pad && snapshot && hasUnseenWrite(pad, snapshot.match.version) ? snapshot.match.version : null;
  useEffect(() => {
    if (unseenVersion !== null) void refetch();
  }, [unseenVersion, refetch]);

  const isAccessDenied = hasErrorStatus(error, 403) || hasErrorStatus(error, 404);
  return { data: pad && isAccessDenied && !hasUnsentChanges(pad) ? undefined : pad, error, isPaused, refetch };
}
