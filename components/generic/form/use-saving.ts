import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {CancellationError} from '../../../models/job';

export type SavePhase = 'editing' | 'saving' | 'failed' | 'saved';

/** Runs a form's save once, however often its button is hit, and calls `onSaved` after it. */
export function useSaving(
  onSaved: () => void,
): [SavePhase, (save: () => Promise<void>) => Promise<void>] {
  const [phase, setPhase] = useState<SavePhase>('editing');
  const hasStarted = useRef(false);

  // Leaving waits for this render, in which the form no longer guards its work.
  const leave = useEffectEvent(onSaved);
  useEffect(() => {
    if (phase === 'saved') {
      leave();
    }
  }, [phase]);

  async function run(save: () => Promise<void>): Promise<void> {
    if (hasStarted.current) {
      return;
    }
    hasStarted.current = true;
    setPhase('saving');
    try {
      await save();
      setPhase('saved');
    } catch (error) {
      hasStarted.current = false;
      setPhase(error instanceof CancellationError ? 'editing' : 'failed');
    }
  }

  return [phase, run];
}
