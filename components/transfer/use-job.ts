import {useEffect, useRef, useState} from 'react';
import {
  CancellationError,
  type Checkpoint,
  createCheckpoint,
} from '../../models/job';

export interface JobRunner {
  /** From 0 to 1, or null while nothing runs. */
  progress: number | null;
  /** Null when the job is cancelled. */
  run<Result>(
    task: (checkpoint: Checkpoint) => Promise<Result>,
  ): Promise<Result | null>;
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
    task: (checkpoint: Checkpoint) => Promise<Result>,
  ): Promise<Result | null> {
    cancel();
    running.current = new AbortController();
    const {signal} = running.current;
    setProgress(0);
    try {
      const result = await task(
        createCheckpoint(signal, setProgress, Date.now),
      );
      return signal.aborted ? null : result;
    } catch (error) {
      if (error instanceof CancellationError) {
        return null;
      }
      throw error;
    } finally {
      if (!signal.aborted) {
        setProgress(null);
      }
    }
  }

  return {progress, run, cancel};
}
