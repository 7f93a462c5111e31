import groupBy from 'lodash/groupBy';
import memoize from 'lodash/memoize';
import type { IsoDate } from '../../../domain/dates/isoDate';
import { readExchangeRate } from '../../../domain/money/amountInput';
import { isCurrencyCode } from '../../../domain/money/currencies';
import { Decimal, type DecimalText } from '../../../domain/money/decimal';
import { toMinorUnits } from '../../../domain/money/money';
import { getLatestAllowedDate } from '../../../domain/transactions/transactionInput';
import type { ProgressListener } from '../../concurrency/progress';
import { visitInSlices } from '../../concurrency/timeSlicing';
import { toKeywords } from '../reading/cells/textCell';
import { toExcerptText } from '../reading/rows/rowExcerpt';
import type { SkipReason, StatementRow } from '../reading/types';
import { toPayeeKey } from './payeeWords';
import { findStatedRate, getRowCurrency } from './rates';
import type { ImportRequest, PlannedRow } from './types';

function convertAmounts(
  row: StatementRow,
  { settings = {}, rates = {} }: ImportRequest,
  baseCurrency: string,
) {
  const statedCurrency = getRowCurrency(row, settings, baseCurrency);
  const rate = readExchangeRate(
    findStatedRate(row, baseCurrency) ?? rates[statedCurrency] ?? null,
    statedCurrency,
    baseCurrency,
  );
  // The books cannot hold a withdrawn currency, so its rows are stored converted.
  const isWithdrawn = !isCurrencyCode(statedCurrency);
  const currency = isWithdrawn ? baseCurrency : statedCurrency;
  const convertValue = (value: DecimalText) =>
    toMinorUnits(isWithdrawn ? Decimal(value).times(rate) : value, currency);
  return {
    amount: convertValue(row.amount),
    fee: row.fee === null ? 0 : convertValue(row.fee),
    currency,
    fxRateToBase: isWithdrawn ? '1' : rate,
  };
}

function findSkipReason(
  row: StatementRow,
  amount: number,
  latestDate: IsoDate,
): SkipReason | null {
  if (amount === 0) {
    return 'zeroAmount';
  }
  if (row.date > latestDate) {
    return 'dateTooFar';
  }
  const taxAmount = row.sumleaf?.taxAmount;
  return taxAmount && Decimal(row.amount).abs().lt(taxAmount)
    ? 'taxAboveAmount'
    : null;
}

/** Linear in the row count. A newest-first file is reversed to keep each day's order. */
function sortOldestFirst(rows: StatementRow[]): StatementRow[] {
  const isNewestFirst = (rows[0]?.date ?? '') > (rows.at(-1)?.date ?? '');
  const rowsByDate = groupBy(
    isNewestFirst ? [...rows].reverse() : rows,
    row => row.date,
  );
  return Object.keys(rowsByDate)
    .sort()
    .flatMap(date => rowsByDate[date] ?? []);
}

/** Every usable row starts as new and uncategorized. */
export async function prepareRows(
  request: ImportRequest,
  baseCurrency: string,
  today: IsoDate,
  onProgress: ProgressListener,
) {
  const rows: PlannedRow[] = [];
  const skippedRows = [...request.statement.skippedRows];
  const latestDate = getLatestAllowedDate(today);
  const getPayeeKey = memoize(toPayeeKey);

  function prepareRow(source: StatementRow) {
    const { line, date, payee, notes } = source;
    const { amount, fee, currency, fxRateToBase } = convertAmounts(
      source,
      request,
      baseCurrency,
    );
    const reason = findSkipReason(source, amount, latestDate);
    if (reason) {
      const text = toExcerptText(`${date} ${source.amount} ${payee || notes}`);
      skippedRows.push({ line, text, reason });
      return;
    }
    rows.push({
      index: rows.length,
      source,
      date,
      amount,
      fee,
      currency,
      fxRateToBase,
      keywords: toKeywords(`${payee} ${notes}`),
      payeeKey: getPayeeKey(payee) || getPayeeKey(notes),
      contact: null,
      project: null,
      category: null,
      isRefund: false,
      isCategorizedByOwner: false,
      outcome: 'new',
      match: null,
    });
  }

  await visitInSlices(
    sortOldestFirst(request.statement.rows),
    prepareRow,
    onProgress,
  );
  return { rows, skippedRows };
}
