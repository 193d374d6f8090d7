export interface Tally {
  value: number;
  count: number;
}

/** Equal bands from the lowest value to the highest, empty ones included. Each is named by its lower end. */
export function histogram(
  tallies: readonly Tally[],
  bandWidth: number,
): Tally[] {
  const counts = new Map<number, number>();
  for (const {value, count} of tallies) {
    const band = Math.floor(value / bandWidth);
    counts.set(band, (counts.get(band) ?? 0) + count);
  }
  const lowest = Math.min(...counts.keys());
  const length =
    counts.size === 0 ? 0 : Math.max(...counts.keys()) - lowest + 1;
  return Array.from({length}, (_, index) => ({
    value: (lowest + index) * bandWidth,
    count: counts.get(lowest + index) ?? 0,
  }));
}
