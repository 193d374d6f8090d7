import {z} from 'zod';
import {codeSentSchema, type Grant, grantSchema} from '../../models/api';
import type {Language} from '../../models/language';
import {sendJson} from './http';

/** Signing out works offline too, so it does not wait long for the server. */
const REVOKE_TIMEOUT_MS = 4_000;

export async function sendCode(
  apiUrl: string,
  body: {email: string; language: Language},
): Promise<void> {
  await sendJson({
    method: 'POST',
    url: `${apiUrl}/auth/code`,
    body,
    schema: codeSentSchema,
  });
}

export function redeemCode(
  apiUrl: string,
  body: {email: string; code: string},
): Promise<Grant> {
  return sendJson({
    method: 'POST',
    url: `${apiUrl}/auth/verify`,
    body,
    schema: grantSchema,
  });
}

export function renewGrant(
  apiUrl: string,
  {refreshToken}: Grant,
  signal: AbortSignal,
): Promise<Grant> {
  return sendJson({
    method: 'POST',
    url: `${apiUrl}/auth/refresh`,
    body: {refreshToken},
    schema: grantSchema,
    signal,
  });
}

export async function revokeGrant(
  apiUrl: string,
  {refreshToken}: Grant,
): Promise<void> {
  await sendJson({
    method: 'POST',
    url: `${apiUrl}/auth/logout`,
    body: {refreshToken},
    schema: z.unknown(),
    timeoutMs: REVOKE_TIMEOUT_MS,
  });
}
