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
