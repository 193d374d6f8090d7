export type Queue = <Result>(job: () => Promise<Result>) => Promise<Result>;

/** Each job starts when the one before has ended, however that went. */
export function oneAtATime(): Queue {
  let last: Promise<unknown> = Promise.resolve();
  return job => {
    const result = last.then(job);
    last = result.catch(() => {});
    return result;
  };
}
