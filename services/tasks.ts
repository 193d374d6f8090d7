import {createQueue} from '../models/queue';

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
