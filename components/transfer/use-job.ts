import {useEffect, useRef, useState} from 'react';
import type {Job} from '../../models/import/job';
import {runJob} from '../../services/import-service';

export interface JobRunner {
  /** From 0 to 1, or null while nothing runs. */
  progress: number | null;
  /** Null when the job is cancelled. */
  run<Result>(job: Job<Result> | Promise<Job<Result>>): Promise<Result | null>;
  cancel(): void;
}

/** Runs one job at a time, and stops it when the screen is left. */
export function useJob(): JobRunner {
  const [progress, setProgress] = useState<number | null>(null);
  const running = useRef<AbortController | null>(null);
  useEffect(() => () => running.current?.abort(), []);

  function cancel(): void {
    running.current?.abort();
    setProgress(null);
  }

  async function run<Result>(
    job: Job<Result> | Promise<Job<Result>>,
  ): Promise<Result | null> {
    cancel();
    running.current = new AbortController();
    const {signal} = running.current;
    setProgress(0);
    try {
      return await runJob(await job, {signal, onProgress: setProgress});
    } finally {
      if (!signal.aborted) {
        setProgress(null);
      }
    }
  }

  return {progress, run, cancel};
}
