import {
  api,
  ApiError,
  fetchClient,
  POLL_INTERVAL_MS,
  type SaveRallyLogRequest,
  type SaveRallyLogResponse,
  type UmpirePadResponse,
} from '@featherline/shared';

// A request that hangs on a hall's weak Wi-Fi holds back every later rally, so it is abandoned early and resent.
const SYNC_TIMEOUT_MS = 8000;

export function useUmpirePadQuery(matchId: string) {
  return api.useQuery(
    'get',
    '/organiser/matches/{matchId}/umpire-pad',
    { params: { path: { matchId } } },
    { refetchInterval: POLL_INTERVAL_MS },
  );
}

function buildSyncOptions(matchId: string) {
  return { params: { path: { matchId } }, signal: AbortSignal.timeout(SYNC_TIMEOUT_MS) };
}

/** A truncated body, or a captive portal's HTML with status 200, counts as a network failure. */
async function readBody<Data>(request: Promise<{ data?: Data }>): Promise<Data> {
  const { data } = await request.catch((error: unknown) => {
    throw error instanceof ApiError ? error : ApiError.fromNetworkFailure();
  });
  if (!data) throw ApiError.fromNetworkFailure();
  return data;
}

export function fetchUmpirePad(matchId: string): Promise<UmpirePadResponse> {
  return readBody(fetchClient.GET('/organiser/matches/{matchId}/umpire-pad', buildSyncOptions(matchId)));
}

export function saveRallyLog(matchId: string, body: SaveRallyLogRequest): Promise<SaveRallyLogResponse> {
  return readBody(fetchClient.PUT('/organiser/matches/{matchId}/rally-log', { ...buildSyncOptions(matchId), body }));
}
