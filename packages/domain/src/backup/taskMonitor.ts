export type TaskStage =
  'preparing' | 'writing' | 'reading' | 'checking' | 'copyingMedia' | 'saving' | 'indexing';

export interface TaskProgress {
  stage: TaskStage;
  /** Of the stage, from 0 to 1. */
  fraction: number;
}

export interface TaskMonitor {
  startStage(stage: TaskStage, totalUnitCount: number): void;
  /** Counts finished work. Rejects once the task is cancelled. */
  advance(unitCount?: number): Promise<void>;
}

interface TaskMonitorOptions {
  signal?: AbortSignal;
  onProgress?: (progress: TaskProgress) => void;
}

const YIELD_INTERVAL_MS = 100;

export function createTaskMonitor({signal, onProgress}: TaskMonitorOptions = {}): TaskMonitor {
  let current = {stage: 'preparing' as TaskStage, totalUnitCount: 0, doneUnitCount: 0};
  let yieldedAt = performance.now();

  return {
    startStage(stage, totalUnitCount) {
      current = {stage, totalUnitCount, doneUnitCount: 0};
      onProgress?.({stage, fraction: 0});
    },
    async advance(unitCount = 1) {
      current.doneUnitCount += unitCount;
      if (performance.now() - yieldedAt >= YIELD_INTERVAL_MS) {
        const {stage, doneUnitCount, totalUnitCount} = current;
        onProgress?.({stage, fraction: Math.min(1, doneUnitCount / (totalUnitCount || 1))});
        // File access is synchronous, so without a macrotask nothing renders and no tap arrives.
        await new Promise((resolve) => setTimeout(resolve, 0));
        yieldedAt = performance.now();
      }
      if (signal?.aborted) throw new Error('signal was aborted');
    },
  };
}
