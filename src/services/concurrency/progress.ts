/** Receives the completed fraction, from 0 to 1. Throwing from it aborts the call. */
export type ProgressListener = (fraction: number) => void;

/** Maps one step's progress onto the range `start` to `end` of the whole task. */
export function scaleProgress(
  onProgress: ProgressListener | undefined,
  start: number,
  end: number,
): ProgressListener {
  return fraction => onProgress?.(start + fraction * (end - start));
}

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
