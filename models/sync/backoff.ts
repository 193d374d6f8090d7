export const RETRY_DELAY_MS = {first: 5_000, longest: 15 * 60_000};

/** How long to wait after this many failures in a row. */
export function backoffMs(failures: number): number {
  return Math.min(
    RETRY_DELAY_MS.first * 2 ** (failures - 1),
    RETRY_DELAY_MS.longest,
  );
}
