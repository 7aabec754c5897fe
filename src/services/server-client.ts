import axios, { isAxiosError } from 'axios';

const REQUEST_TIMEOUT_MS = 15_000;

export interface ServerRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  query?: Record<string, string | number>;
  body?: unknown;
  /** Sent as the bearer header. */
  token?: string;
  signal?: AbortSignal;
}

/** A failed request. `status` is null when no response arrived, and `code` is the server's error code. */
export class ServerError extends Error {
  constructor(
    readonly status: number | null,
    readonly code: string | null = null,
  ) {
    super(status === null ? 'The server did not respond.' : `The server responded with status ${status}.`);
  }
}

export const isUnauthorizedError = (error: unknown): boolean =>
  error instanceof ServerError && error.status === 401;

/** Whether the server refused the request itself, so that sending it again cannot succeed. */
export const isRejectionError = (error: unknown): boolean =>
  error instanceof ServerError &&
  error.status !== null &&
  error.status < 500 &&
  ![401, 408, 429].includes(error.status);

export interface ServerClient {
  /** The server's address, without a trailing slash. It also serves the web companion. */
  url: string;
  /** Resolves to the JSON body, which the caller validates, or rejects with a ServerError. */
  send: (request: ServerRequest) => Promise<unknown>;
}

export const createServerClient = (serverUrl: string, timeoutMs = REQUEST_TIMEOUT_MS): ServerClient => {
  const url = serverUrl.replace(/\/+$/, '');
  const http = axios.create({ baseURL: url, timeout: timeoutMs });
  return {
    url,
    send: async ({ method, path, query, body, token, signal }) => {
      // Without a body, axios must not send its default form content type.
      const headers = {
        Authorization: token && `Bearer ${token}`,
        'Content-Type': body ? 'application/json' : false,
      };
      try {
        return (await http.request({ method, url: path, params: query, data: body, headers, signal })).data;
      } catch (error) {
        if (!isAxiosError<{ code?: string } | null>(error)) throw error;
        // A body that is cut short has a response with a successful status.
        const refusal = error.response && error.response.status >= 400 ? error.response : null;
        throw new ServerError(refusal?.status ?? null, refusal?.data?.code);
      }
    },
  };
};
