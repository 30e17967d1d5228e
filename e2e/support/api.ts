import { API_URL } from '../stack/settings';

export type HttpMethod = 'DELETE' | 'GET' | 'PATCH' | 'POST' | 'PUT';

type RequestOptions = { account?: { token: string }; body?: object };

/** Calls the server and returns the response's body. Throws unless the status is 2xx. */
export async function callApi<Body = void>(
  method: HttpMethod,
  path: string,
  { account, body }: RequestOptions = {},
): Promise<Body> {
  const response = await fetch(`${API_URL}${path}`, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(account && { Authorization: `Bearer ${account.token}` }),
    },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  return text ? JSON.parse(text) : (undefined as Body);
}

/** Runs a periodic task of server/config/celery.py now, and waits for it. */
export async function runTask(taskName: string): Promise<void> {
  await callApi('POST', `/e2e/tasks/${taskName}`);
}
