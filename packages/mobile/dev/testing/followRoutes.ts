import { http, HttpResponse } from 'msw';

import { API_URL, memoryServer } from './memoryServer';

/** Serves the follow routes from a stored set of ids. After `pauseWrites`, no write completes until `resumeWrites`. */
export function serveFollows({ playerIds = [], eventIds = [] } = {}) {
  const followedIds = { player: new Set(playerIds), event: new Set(eventIds) };
  const writeMethods = [];
  let pausePromise;
  let resolvePause;

  memoryServer.use(
    http.get(`${API_URL}/me/follows`, () =>
      HttpResponse.json({ playerIds: [...followedIds.player], eventIds: [...followedIds.event] }),
    ),
    http.all(`${API_URL}/me/follows/:targetType/:targetId`, async ({ request, params }) => {
      writeMethods.push(request.method);
      await pausePromise;
      followedIds[params.targetType][request.method === 'PUT' ? 'add' : 'delete'](params.targetId);
      return new HttpResponse(null, { status: 204 });
    }),
  );

  return {
    followedIds,
    writeMethods,
    pauseWrites: () => void (pausePromise = new Promise((resolve) => (resolvePause = resolve))),
    resumeWrites: () => resolvePause(),
  };
}
