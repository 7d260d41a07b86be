import createFetchClient from 'openapi-fetch';
import createQueryHooks from 'openapi-react-query';

import { ApiError } from './ApiError';
import type { paths } from './schema.generated';

const REQUEST_TIMEOUT_MS = 30_000;
const UPLOAD_TIMEOUT_MS = 120_000;

interface ApiConfiguration {
  baseUrl: string;
  getToken: () => string | null;
  /** Called when the server refuses the current token, or the lack of one. */
  onUnauthorized: () => void;
  /** `operation` is the method and path template, such as `GET /events/{eventId}`; it holds no ids. */
  onRequestFailed?: (error: ApiError, operation: string) => void;
}

let configuration: ApiConfiguration;

/** Call once at start-up, before the first request. */
export function configureApi(apiConfiguration: ApiConfiguration): void {
  configuration = apiConfiguration;
}

/** Resolves a server path, such as a photo's `/media/…`, against the API's address. */
export function resolveApiUrl(path: string): string {
  return configuration.baseUrl + path;
}

class ApiRequest extends Request {
  constructor(path: RequestInfo | URL, init?: RequestInit) {
    super(resolveApiUrl(String(path)), init);
  }
}

/** React Native's fetch has no timeout of its own, and its `AbortSignal` lacks `any`. */
async function fetchWithTimeout(request: Request): Promise<Response> {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const isUpload = request.method === 'POST' && request.headers.get('Content-Type') !== 'application/json';
  const timer = setTimeout(abortRequest, isUpload ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS);
  request.signal.addEventListener('abort', abortRequest);

  try {
    return await fetch(request, { signal: controller.signal });
  } finally {
    clearTimeout(timer);
  }
}

function getAuthorizationHeader(): string | null {
  const token = configuration.getToken();
  return token && `Bearer ${token}`;
}

export const fetchClient = createFetchClient<paths>({ Request: ApiRequest, fetch: fetchWithTimeout });

fetchClient.use({
  onRequest({ request }) {
    const authorization = getAuthorizationHeader();
    if (authorization) request.headers.set('Authorization', authorization);
  },

  async onResponse({ request, response, schemaPath }) {
    if (response.ok) return;

    const error = await ApiError.fromResponse(response);
    // A late answer to a request from before sign-in or sign-out says nothing about the current token.
    const usedCurrentToken = request.headers.get('Authorization') === getAuthorizationHeader();
    if (error.status === 401 && usedCurrentToken) configuration.onUnauthorized();
    configuration.onRequestFailed?.(error, `${request.method} ${schemaPath}`);
    throw error;
  },

  onError({ request, schemaPath }) {
    const error = ApiError.fromNetworkFailure();
    if (!request.signal.aborted) configuration.onRequestFailed?.(error, `${request.method} ${schemaPath}`);
    return error;
  },
});

/** TanStack Query hooks for every route, typed from the OpenAPI file. */
export const api = createQueryHooks(fetchClient);
