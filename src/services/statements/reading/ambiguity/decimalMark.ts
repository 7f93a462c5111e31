import {
  getCurrency,
  isCurrencyCode,
} from '../../../../domain/money/currencies';
import type { DecimalMark } from '../../../../domain/money/parseNumber';
import { visitInSlices } from '../../../concurrency/timeSlicing';
import {
  getOtherMark,
  getProvenDecimalMark,
  hasAmbiguousMark,
  parseAmountCell,
} from '../cells/amountCell';
import type { ParsedRow } from '../rows/parseRows';
import type { StatementFormat } from '../types';
import type { QuestionLog } from './questionLog';

const DECIMAL_POINT_FORMATS: StatementFormat[] = ['sumleaf', 'ofx', 'camt'];

function isGroupedByCurrency({ amount, currency }: ParsedRow): boolean {
  const hasNoDecimals =
    currency !== null &&
    isCurrencyCode(currency) &&
    getCurrency(currency).decimals === 0;
  return hasNoDecimals || /[$£¥\\]-?\d+,/.test(amount.text);
}

/** Asks only when an amount such as 1.234 occurs and no other figure shows the mark. */
export async function resolveDecimalMark(
  rows: ParsedRow[],
  format: StatementFormat,
  questionLog: QuestionLog,
): Promise<DecimalMark> {
  const provenMarks = new Set<DecimalMark | null>();
  const ambiguousRows: ParsedRow[] = [];
  await visitInSlices(rows, row => {
    provenMarks.add(getProvenDecimalMark(row.amount));
    provenMarks.add(getProvenDecimalMark(row.fee));
    if (!provenMarks.has('.') && !provenMarks.has(',')) {
      provenMarks.add(getProvenDecimalMark(parseAmountCell(row.balanceCell)));
    }
    if (hasAmbiguousMark(row.amount)) {
      ambiguousRows.push(row);
    }
  });

  if (provenMarks.has(',') !== provenMarks.has('.')) {
    return provenMarks.has(',') ? ',' : '.';
  }
  const example = ambiguousRows[0]?.amount;
  if (!example) {
    return '.';
  }
  const mark = example.digits.includes(',') ? ',' : '.';
  if (mark === '.' && DECIMAL_POINT_FORMATS.includes(format)) {
    return mark;
  }
  if (ambiguousRows.every(isGroupedByCurrency)) {
    return getOtherMark(mark);
  }
  return questionLog.askQuestion({
    // An answer about dots must not be applied to commas in a later file.
    id: mark === '.' ? 'decimalMark:dot' : 'decimalMark:comma',
    kind: 'decimalMark',
    params: { example: example.text },
    field: 'decimalMark',
    sampleRows: ambiguousRows,
    options: [
      { answer: 'thousands', value: getOtherMark(mark) },
      { answer: 'decimals', value: mark },
    ],
  });
}
