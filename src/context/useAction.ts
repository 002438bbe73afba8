import {useRef, useState} from 'react';
import {showToast} from './toast';

const DEFAULT_FAILURE_MESSAGE = 'That didn’t save. Please try again.';

export interface Action<Parameters extends unknown[]> {
  /** Never rejects, and does nothing while an earlier run is in progress. */
  run: (...parameters: Parameters) => Promise<void>;
  isRunning: boolean;
}

/** Wraps what a tap starts. A failure shows `onFailure` as a toast, or is passed to it. */
export function useAction<Parameters extends unknown[]>(
  task: (...parameters: Parameters) => Promise<unknown>,
  onFailure: string | ((error: unknown) => void) = DEFAULT_FAILURE_MESSAGE,
): Action<Parameters> {
  const [isRunning, setIsRunning] = useState(false);
  // State updates too late to stop a second tap in the same frame.
  const isRunningRef = useRef(false);

  async function run(...parameters: Parameters): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await task(...parameters);
    } catch (error) {
      if (typeof onFailure === 'string') showToast({message: onFailure, tone: 'error'});
      else onFailure(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return {run, isRunning};
}
