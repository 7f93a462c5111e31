import { UserError } from '../../../domain/errors';
import { BYTES_PER_MEGABYTE } from '../../../domain/fileSize';

export const MAX_STATEMENT_BYTES = 20 * BYTES_PER_MEGABYTE;
export const MAX_ROW_COUNT = 100_000;
export const MAX_COLUMN_COUNT = 500;
export const MAX_TITLE_ROW_COUNT = 100;

export function assertRowCount(rowCount: number) {
  if (rowCount > MAX_ROW_COUNT) {
    throw new UserError('statementReading.errors.tooManyRows', {
      maxRowCount: MAX_ROW_COUNT,
    });
  }
}
