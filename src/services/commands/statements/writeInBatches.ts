import chunk from 'lodash/chunk';
import type { ProgressListener } from '../../concurrency/progress';
import { yieldToEventLoop } from '../../concurrency/timeSlicing';

const BATCH_SIZE = 500;

/** Yields between batches, so that the screen can draw progress and take a cancel. */
export async function writeInBatches<Row>(
  rows: Row[],
  writeBatch: (batch: Row[]) => Promise<void>,
  onProgress?: ProgressListener,
) {
  const batches = chunk(rows, BATCH_SIZE);
  for (const [index, batch] of batches.entries()) {
    await writeBatch(batch);
    await yieldToEventLoop();
    onProgress?.((index + 1) / batches.length);
  }
}
