import { toKeywords } from '../cells/textCell';
import { isMajority } from '../counting';
import type { AccountKind } from '../types';
import { PROCESSOR_ID, REPAYMENT_RECEIVED } from '../vocabulary/cellWords';
import * as words from '../vocabulary/headerWords';
import type { ColumnReader } from './columnReader';
import type { ParsedRow } from './parseRows';

/** Enough rows to include a monthly repayment, and few enough to scan without yielding. */
export const WORDING_SAMPLE_SIZE = 2000;

export function detectAccountKind(
  parsedRows: ParsedRow[],
  columns: ColumnReader,
): AccountKind {
  const { header, titleRows } = columns.source;
  const sampleRows = parsedRows.slice(0, WORDING_SAMPLE_SIZE);
  const hasHeader = (pattern: RegExp) =>
    header.some(name => pattern.test(toKeywords(name)));

  const isProcessor =
    (hasHeader(words.FEE_HEADER) &&
      (hasHeader(words.GROSS_HEADER) || hasHeader(words.NET_HEADER))) ||
    isMajority(sampleRows, row =>
      PROCESSOR_ID.test(columns.getCell(row.tableRow, 'bankId')),
    );
  if (isProcessor) {
    return 'processor';
  }
  const isCard =
    sampleRows.some(row => REPAYMENT_RECEIVED.test(row.keywords)) ||
    titleRows.some(row =>
      words.CARD_TITLE.test(toKeywords(row.cells.join(' '))),
    ) ||
    // A bank account names the debit card too, but has a balance.
    (hasHeader(words.CARD_HEADER) && !hasHeader(words.BALANCE_HEADER));
  return isCard ? 'card' : 'bank';
}
