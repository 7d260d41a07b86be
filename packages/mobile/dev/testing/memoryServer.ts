/** An in-memory server with the API's routes. It returns what a test gives it and has no business rules. */

import type { paths } from '@featherline/shared';
import { http as untypedHttp, HttpResponse } from 'msw';
import { setupServer } from 'msw/native';
import { createOpenApiHttp, type PathsFor, type ResponseBodyFor } from 'openapi-msw';

export const API_URL = 'http://localhost';

const http = createOpenApiHttp<paths>({ baseUrl: API_URL });

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';
type Handler<RouteMethod extends Method> = (typeof http)[RouteMethod];

export const memoryServer = setupServer(
  untypedHttp.all('*', () => HttpResponse.json({ code: 'not_found', message: 'Not served' }, { status: 404 })),
);

/** Answers a route with `body`. Returns the requests that it receives, as `{ path, query, body }`. */
export function serveRoute<RouteMethod extends Method, Path extends PathsFor<Handler<RouteMethod>>>(
  method: RouteMethod,
  path: Path,
  body?: ResponseBodyFor<Handler<RouteMethod>, Path>,
) {
  return addHandler(method, path, () => (body ? HttpResponse.json(body) : new HttpResponse(null, { status: 204 })));
}

/** Answers a route with an error; status 0 is a network failure. */
export function failRoute<RouteMethod extends Method>(
  method: RouteMethod,
  path: PathsFor<Handler<RouteMethod>>,
  status = 500,
  error = {},
) {
  const body = { code: 'error', message: 'Something went wrong', ...error };
  return addHandler(method, path, () => (status === 0 ? HttpResponse.error() : HttpResponse.json(body, { status })));
}

function addHandler(method, path, buildResponse) {
  const requests = [];
  memoryServer.use(
    http[method](path, async ({ request }) => {
      const { pathname, searchParams } = new URL(request.url);
      const body = request.headers.get('Content-Type') === 'application/json' ? await request.json() : undefined;
      requests.push({ path: pathname, query: Object.fromEntries(searchParams), body });
      return buildResponse();
    }),
  );
  return requests;
}
