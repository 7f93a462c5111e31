import chunk from 'lodash/chunk';
import { addDays, type DateRange } from '../../../domain/dates/isoDate';
import type { PlannedRow } from './types';

const BATCH_SIZE = 5000;

/** Splits a lookup, so that no result is large enough to stall the screen. */
export async function queryInBatches<Item, Result>(
  items: Item[],
  queryBatch: (batch: Item[]) => Promise<Result[]>,
): Promise<Result[]> {
  const results: Result[][] = [];
  for (const batch of chunk(items, BATCH_SIZE)) {
    results.push(await queryBatch(batch));
  }
  return results.flat();
}

/** `rows` must be oldest first, and not empty. */
export function getPaddedRange(
  rows: PlannedRow[],
  paddingDays: number,
): DateRange {
  const [firstRow] = rows;
  const lastRow = rows.at(-1);
  if (!firstRow || !lastRow) {
    throw new RangeError('rows must not be empty.');
  }
  return {
    from: addDays(firstRow.date, -paddingDays),
    to: addDays(lastRow.date, paddingDays),
  };
}
