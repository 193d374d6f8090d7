/** A long computation that yields its progress, from 0 to 1, between chunks. */
export type Job<Result> = Generator<number, Result, void>;

/**
 * Awaited between chunks with `progress` from 0 to 1. It rejects with a
 * `CancellationError` to abort the caller.
 */
export type Checkpoint = (progress: number) => Promise<void>;

export const NOOP_CHECKPOINT: Checkpoint = () => Promise.resolve();

export class CancellationError extends Error {}

/** Timers fire once per frame on a phone, so yielding after every chunk would be slow. */
const MAX_BLOCKING_MS = 50;
const CHUNK_SIZE = 200;

/** Calls `callback` for every item, and yields progress from `from` to `to`. */
export function* forEachInChunks<Item>(
  items: readonly Item[],
  [from, to]: readonly [number, number],
  callback: (item: Item) => void,
): Job<void> {
  for (let start = 0; start < items.length; start += CHUNK_SIZE) {
    yield from + ((to - from) * start) / items.length;
    items.slice(start, start + CHUNK_SIZE).forEach(item => callback(item));
  }
}

export function runJobSync<Result>(job: Job<Result>): Result {
  let step = job.next();
  while (!step.done) {
    step = job.next();
  }
  return step.value;
}

export async function runJob<Result>(
  job: Job<Result>,
  checkpoint: Checkpoint,
): Promise<Result> {
  let step = job.next();
  while (!step.done) {
    await checkpoint(step.value);
    step = job.next();
  }
  return step.value;
}

export async function mapInChunks<Item, Result>(
  items: readonly Item[],
  checkpoint: Checkpoint,
  mapItem: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  const job = forEachInChunks(items, [0, 1], item => {
    results.push(mapItem(item, results.length));
  });
  await runJob(job, checkpoint);
  return results;
}

/** Maps a subtask's progress, from 0 to 1, onto the range `from` to `to` of `checkpoint`. */
export function scaleProgress(
  checkpoint: Checkpoint,
  from: number,
  to: number,
): Checkpoint {
  return progress => checkpoint(from * (1 - progress) + to * progress);
}

/** Reports progress and yields to the event loop every `MAX_BLOCKING_MS`, and at progress 1. */
export function createCheckpoint(
  signal: AbortSignal,
  onProgress: (progress: number) => void,
  now: () => number,
): Checkpoint {
  let lastYieldTime = now();
  return async progress => {
    const isYieldDue =
      progress === 1 || now() - lastYieldTime >= MAX_BLOCKING_MS;
    if (isYieldDue && !signal.aborted) {
      onProgress(progress);
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      lastYieldTime = now();
    }
    if (signal.aborted) {
      throw new CancellationError();
    }
  };
}
