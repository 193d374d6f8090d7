import {createHmac} from 'node:crypto';

/** A keyed hash, so that a stolen database gives away no code or token. */
export function digest(
  secret: string,
  purpose: 'code' | 'token' | 'successor' | 'rate',
  value: string,
): string {
  return createHmac('sha256', secret)
    .update(`${purpose}:${value}`)
    .digest('base64url');
}
