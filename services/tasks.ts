export type Queue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs tasks in order, `width` at a time. A failure reaches only its own caller. */
export function createQueue(width: number = 1): Queue {
  const waiting: Array<() => void> = [];
  let running = 0;
  return async task => {
    if (running < width) {
      running += 1;
    } else {
      await new Promise<void>(resolve => waiting.push(resolve));
    }
    try {
      return await task();
    } finally {
      const next = waiting.shift();
      if (next) {
        next();
      } else {
        running -= 1;
      }
    }
  };
}

/**
 * Never runs `task` twice at once. Calls during a run share one further run,
 * so each caller waits for a run that began after it asked.
 */
export function oneAtATime<Result>(
  task: () => Promise<Result>,
): () => Promise<Result> {
  const enqueue = createQueue();
  let upcoming: Promise<Result> | null = null;
  return () =>
    (upcoming ??= Promise.resolve().then(() =>
      enqueue(() => {
        upcoming = null;
        return task();
      }),
    ));
}
