import {
  createTaskMonitor,
  type TaskMonitor,
  type TaskProgress,
} from '@hitherto/domain/backup/taskMonitor';
import {useEffect, useRef, useState} from 'react';

export interface Transfer {
  /** Null while no task runs. */
  progress: TaskProgress | null;
  /** Resolves to null if the task was cancelled. */
  run: <Result>(task: (monitor: TaskMonitor) => Promise<Result>) => Promise<Result | null>;
  cancel: () => void;
}

/** Runs a long task with progress. Unmounting cancels it. */
export function useTransfer(): Transfer {
  const [progress, setProgress] = useState<TaskProgress | null>(null);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function run<Result>(
    task: (monitor: TaskMonitor) => Promise<Result>,
  ): Promise<Result | null> {
    controllerRef.current = new AbortController();
    const {signal} = controllerRef.current;
    setProgress({stage: 'preparing', fraction: 0});
    try {
      return await task(createTaskMonitor({signal, onProgress: setProgress}));
    } catch (error) {
      if (signal.aborted) return null;
      throw error;
    } finally {
      setProgress(null);
    }
  }

  return {progress, run, cancel: () => controllerRef.current?.abort()};
}
