import {MINUTE_MS, SECOND_MS} from '../calendar';

export const RETRY_DELAY_MS = {first: 5 * SECOND_MS, longest: 15 * MINUTE_MS};

/** How long to wait after this many failures in a row. */
export function backoffMs(failures: number): number {
  return Math.min(
    RETRY_DELAY_MS.first * 2 ** (failures - 1),
    RETRY_DELAY_MS.longest,
  );
}
