import { createMutex } from '../mutex';

/** Runs `task` one call at a time. Calls that arrive during a run share one further run. */
export function coalesceCalls(task: () => Promise<void>): () => Promise<void> {
  const mutex = createMutex();
  let queuedRun: Promise<void> | null = null;
  return () => {
    queuedRun ??= mutex.runExclusive(() => {
      queuedRun = null;
      return task();
    });
    return queuedRun;
  };
}
