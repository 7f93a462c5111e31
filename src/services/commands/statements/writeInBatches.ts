import chunk from 'lodash/chunk';
import type { ProgressListener } from '../../concurrency/progress';

const BATCH_SIZE = 500;

/** While SQLite's thread writes a batch, the screen can draw progress and take a cancel. */
export async function writeInBatches<Row>(
  rows: Row[],
  writeBatch: (batch: Row[]) => Promise<void>,
  onProgress?: ProgressListener,
) {
  const batches = chunk(rows, BATCH_SIZE);
  for (const [index, batch] of batches.entries()) {
    await writeBatch(batch);
    onProgress?.((index + 1) / batches.length);
  }
}
