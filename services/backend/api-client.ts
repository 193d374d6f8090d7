import type {z} from 'zod';
import type {Grant} from '../../models/api';
import {isApiError} from './api-error';
import {renewGrant} from './auth-api';
import {type JsonRequest, sendJson} from './http';

interface CallOptions {
  timeoutMs?: number;
}

/** Calls as the signed-in diver. Each checks the answer, and rejects with an `ApiError`. */
export interface ApiClient {
  get<Answer>(
    path: string,
    schema: z.ZodType<Answer>,
    options?: CallOptions,
  ): Promise<Answer>;
  post<Answer>(
    path: string,
    body: object,
    schema: z.ZodType<Answer>,
    options?: CallOptions,
  ): Promise<Answer>;
  delete<Answer>(path: string, schema: z.ZodType<Answer>): Promise<Answer>;
  /** For what is not JSON. `call` runs a second time if it throws `unauthorized`. */
  authorized<Result>(
    path: string,
    call: (target: {url: string; accessToken: string}) => Promise<Result>,
  ): Promise<Result>;
}

export interface ApiClientOptions {
  apiUrl: string;
  grant: Grant;
  /** Ends every call, running or later. */
  signal: AbortSignal;
  saveGrant(grant: Grant): Promise<void>;
  /** The server itself refused the refresh token. */
  onExpired(): void;
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const {apiUrl, signal, saveGrant, onExpired} = options;
  let {grant} = options;
  let refreshing: Promise<void> | null = null;

  async function refresh(): Promise<void> {
    try {
      const renewed = await renewGrant(apiUrl, grant, signal);
      // Saved before use: the server honours the old token only until then.
      await saveGrant(renewed);
      grant = renewed;
    } catch (error) {
      if (isApiError(error, 'invalid_refresh_token')) {
        onExpired();
      }
      throw error;
    } finally {
      refreshing = null;
    }
  }

  const authorized: ApiClient['authorized'] = async (path, call) => {
    const url = apiUrl + path;
    const used = grant;
    try {
      return await call({url, accessToken: used.accessToken});
    } catch (error) {
      if (!isApiError(error, 'unauthorized')) {
        throw error;
      }
    }
    if (grant === used) {
      await (refreshing ??= refresh());
    }
    return call({url, accessToken: grant.accessToken});
  };

  function send<Answer>(
    path: string,
    request: Omit<JsonRequest<Answer>, 'url'>,
  ): Promise<Answer> {
    return authorized(path, target =>
      sendJson({...request, ...target, signal}),
    );
  }

  return {
    get: (path, schema, extra) => send(path, {method: 'GET', schema, ...extra}),
    post: (path, body, schema, extra) =>
      send(path, {method: 'POST', body, schema, ...extra}),
    delete: (path, schema) => send(path, {method: 'DELETE', schema}),
    authorized,
  };
}
