import axios from 'axios';
import type {z} from 'zod';
import {readAnswer, throwUnreachable} from './api-error';

const DEFAULT_TIMEOUT_MS = 20_000;

export interface JsonRequest<Answer> {
  method: 'GET' | 'POST' | 'DELETE';
  url: string;
  body?: object;
  schema: z.ZodType<Answer>;
  accessToken?: string;
  timeoutMs?: number;
  signal?: AbortSignal;
}

/** One JSON exchange with the API. Rejects with an `ApiError` and nothing else. */
export async function sendJson<Answer>({
  method,
  url,
  body,
  schema,
  accessToken,
  timeoutMs = DEFAULT_TIMEOUT_MS,
  signal,
}: JsonRequest<Answer>): Promise<Answer> {
  const {status, data} = await axios
    .request<string>({
      method,
      url,
      data: body,
      headers: accessToken ? {Authorization: `Bearer ${accessToken}`} : {},
      timeout: timeoutMs,
      signal,
      maxRedirects: 0,
      responseType: 'text',
      validateStatus: null,
    })
    .catch(throwUnreachable);
  return readAnswer(status, data, schema);
}
