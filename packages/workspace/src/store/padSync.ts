/** Sends the stored pads' logs: one request at a time for each match, always with its latest log. */
import { ApiError, hasErrorStatus } from '@featherline/shared';

import { fetchUmpirePad, saveRallyLog } from '@/queries/umpirePad';
import {
  acknowledgeSave,
  adoptSnapshot,
  applyConflict,
  buildSaveRequest,
  isSavePending,
  type PadState,
} from '@/rules/padState';

import { loadPadStore, type PadTransition, updatePad } from './umpirePads';

export const RETRY_INTERVAL_MS = 3000;

const CONFLICT_CODES = ['scored_on_another_device', 'stale_version', 'result_entered'];
// The same request succeeds after a new sign-in, or once the rate limit has passed.
const RETRYABLE_STATUSES = [401, 429];

const inFlightMatchIds = new Set<string>();

/** Applies an umpire's action, stores the result and sends it. */
export function dispatchPadAction(matchId: string, transition: PadTransition): void {
  updatePad(matchId, transition);
  void syncPad(matchId);
}

/** Resends every stored pad's unsent changes until the returned function is called. */
export function startPadSync(): () => void {
  const syncAllPads = () => Object.keys(loadPadStore().pads).forEach((matchId) => void syncPad(matchId));
  const controller = new AbortController();
  const retryTimer = setInterval(syncAllPads, RETRY_INTERVAL_MS);
  window.addEventListener('online', syncAllPads, { signal: controller.signal });
  window.addEventListener('storage', () => loadPadStore(), { signal: controller.signal });
  syncAllPads();

  return () => {
    clearInterval(retryTimer);
    controller.abort();
  };
}

export async function discardUnsentChanges(matchId: string): Promise<void> {
  const snapshot = await fetchUmpirePad(matchId);
  updatePad(matchId, (pad, deviceId) => adoptSnapshot(pad, snapshot, deviceId));
}

async function syncPad(matchId: string): Promise<void> {
  const { pads, deviceId } = loadPadStore();
  const pad = pads[matchId];
  if (!pad || !isSavePending(pad) || pad.saveError?.isRetryable === false || inFlightMatchIds.has(matchId)) return;

  inFlightMatchIds.add(matchId);
  try {
    const isAccepted = await sendPad(pad, deviceId);
    if (!isAccepted) await loadConflict(matchId);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return recordSaveError(matchId, error);
  } finally {
    inFlightMatchIds.delete(matchId);
  }
  return syncPad(matchId);
}

/** Returns false if the server holds a score that `sentPad` has not seen. */
async function sendPad(sentPad: PadState, deviceId: string): Promise<boolean> {
  const matchId = sentPad.match.id;
  try {
    const { sequenceNumber, version } = await saveRallyLog(matchId, buildSaveRequest(sentPad, deviceId));
    // The server ignores a number below its own, which a pad sends if a browser crash lost its latest writes.
    if (sequenceNumber > (loadPadStore().pads[matchId]?.sequenceNumber ?? 0)) return false;
    updatePad(matchId, (pad) => acknowledgeSave(pad, sentPad, version));
    return true;
  } catch (error) {
    if (hasErrorStatus(error, 409) && CONFLICT_CODES.includes(error.code)) return false;
    throw error;
  }
}

async function loadConflict(matchId: string): Promise<void> {
  const snapshot = await fetchUmpirePad(matchId);
  updatePad(matchId, (pad, deviceId) => applyConflict(pad, snapshot, deviceId));
}

function recordSaveError(matchId: string, { message, status, isTransient }: ApiError): void {
  const saveError = { message, isRetryable: isTransient || RETRYABLE_STATUSES.includes(status) };
  updatePad(matchId, (pad) => (isSavePending(pad) ? { ...pad, saveError } : pad));
}
