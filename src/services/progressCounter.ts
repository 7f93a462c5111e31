import type { ProgressListener } from './statements/reading/types';

/** Returns a function that adds completed units and reports their share of `totalUnits`. */
export function createProgressCounter(
  totalUnits: number,
  onProgress?: ProgressListener,
) {
  let completedUnits = 0;
  return (units: number) => {
    completedUnits += units;
    onProgress?.(completedUnits < totalUnits ? completedUnits / totalUnits : 1);
  };
}
