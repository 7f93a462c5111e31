import sum from 'lodash/sum';
import {
  createProgressCounter,
  type ProgressListener,
} from '../../concurrency/progress';
import type { Database } from '../schema';
import { countRows } from './sourceTables';

/** For a task that visits every row of `tableNames`. `addProgress` takes a number of visited rows. */
export async function createRowProgress(
  db: Database,
  tableNames: string[],
  onProgress?: ProgressListener,
) {
  const rowCounts = await countRows(db, tableNames);
  const totalRowCount = sum(Object.values(rowCounts));
  return {
    rowCounts,
    addProgress: createProgressCounter(totalRowCount, onProgress),
  };
}
