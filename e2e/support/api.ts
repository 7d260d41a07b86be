import { API_URL } from './addresses';

/** A JSON client for arranging test data. It throws on any error status. */
export function createApiClient(token?: string) {
  async function sendRequest(method: string, path: string, body?: object) {
    const response = await fetch(API_URL + path, {
      method,
      headers: { 'Content-Type': 'application/json', ...(token && { Authorization: `Bearer ${token}` }) },
      body: body && JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
    return response.status === 204 ? undefined : response.json();
  }

  return {
    get: (path: string) => sendRequest('GET', path),
    post: (path: string, body = {}) => sendRequest('POST', path, body),
    put: (path: string, body = {}) => sendRequest('PUT', path, body),
    patch: (path: string, body: object) => sendRequest('PATCH', path, body),
    delete: (path: string) => sendRequest('DELETE', path),
  };
}

export const guestApi = createApiClient();
