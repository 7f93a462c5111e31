import { useCallback, useEffect, useRef, useState } from 'react';
import type { ProgressListener } from '../services/concurrency/progress';

const PERCENT = 100;

class CancellationError extends Error {
  override readonly name = 'CancellationError';
}

/** Runs one long task at a time. Unmounting cancels it. */
export function useProgressTask() {
  /** The completed fraction, or null while no task runs. */
  const [progress, setProgress] = useState<number | null>(null);
  const statusRef = useRef<'idle' | 'running' | 'cancelled'>('idle');

  const cancelTask = useCallback(() => {
    if (statusRef.current === 'running') {
      statusRef.current = 'cancelled';
    }
  }, []);
  useEffect(() => cancelTask, [cancelTask]);

  /**
   * After a cancel, the next `onProgress` call throws, which stops `task`.
   * Resolves to null in that case, and when another task is still running.
   */
  const runTask = useCallback(
    async <Result>(task: (onProgress: ProgressListener) => Promise<Result>) => {
      if (statusRef.current !== 'idle') {
        return null;
      }
      statusRef.current = 'running';
      setProgress(0);
      try {
        return await task(fraction => {
          if (statusRef.current === 'cancelled') {
            throw new CancellationError();
          }
          // Whole percents limit a task to 100 renders.
          setProgress(Math.floor(fraction * PERCENT) / PERCENT);
        });
      } catch (error) {
        if (error instanceof CancellationError) {
          return null;
        }
        throw error;
      } finally {
        statusRef.current = 'idle';
        setProgress(null);
      }
    },
    [],
  );

  return { progress, runTask, cancelTask };
}
