import { Mutex } from 'async-mutex';

/** Runs `task` one call at a time. Calls that arrive during a run share one further run. */
export function coalesceCalls(task: () => Promise<void>): () => Promise<void> {
  const mutex = new Mutex();
  let queuedRun: Promise<void> | null = null;
  return () => {
    queuedRun ??= mutex.runExclusive(() => {
      queuedRun = null;
      return task();
    });
    return queuedRun;
  };
}
