/** Long work that pauses between slices to report the share done, from 0 to 1. */
export type Job<Result> = Generator<number, Result, void>;

const ITEMS_PER_SLICE = 200;

/** Visits every item, reporting progress from `from` to `to`. */
export function* inSlices<Item>(
  items: readonly Item[],
  [from, to]: readonly [number, number],
  visit: (item: Item) => void,
): Job<void> {
  for (let start = 0; start < items.length; start += ITEMS_PER_SLICE) {
    yield from + ((to - from) * start) / items.length;
    items.slice(start, start + ITEMS_PER_SLICE).forEach(item => visit(item));
  }
}

/** Runs a job without pausing. */
export function finish<Result>(job: Job<Result>): Result {
  let step = job.next();
  while (!step.done) {
    step = job.next();
  }
  return step.value;
}
