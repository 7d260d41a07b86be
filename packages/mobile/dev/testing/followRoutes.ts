import { http, HttpResponse } from 'msw';

import { API_URL, memoryServer } from './memoryServer';

/** Serves the follow routes from a stored set of ids. After `holdWrites`, no write completes until `releaseWrites`. */
export function serveFollows({ playerIds = [], eventIds = [] } = {}) {
  const followedIds = { player: new Set(playerIds), event: new Set(eventIds) };
  const writeMethods = [];
  let writeGate;
  let openWriteGate;

  memoryServer.use(
    http.get(`${API_URL}/me/follows`, () =>
      HttpResponse.json({ playerIds: [...followedIds.player], eventIds: [...followedIds.event] }),
    ),
    http.all(`${API_URL}/me/follows/:targetType/:targetId`, async ({ request, params }) => {
      writeMethods.push(request.method);
      await writeGate;
      followedIds[params.targetType][request.method === 'PUT' ? 'add' : 'delete'](params.targetId);
      return new HttpResponse(null, { status: 204 });
    }),
  );

  return {
    followedIds,
    writeMethods,
    holdWrites: () => void (writeGate = new Promise((resolve) => (openWriteGate = resolve))),
    releaseWrites: () => openWriteGate(),
  };
}
