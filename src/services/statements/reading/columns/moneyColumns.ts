import sortBy from 'lodash/sortBy';
import { parseHeaderCurrency } from '../cells/currencyCell';
import type { Sign } from '../cells/flagCell';
import * as words from '../vocabulary/headerWords';
import {
  type ColumnProfile,
  filterByHeader,
  isMostlyFilled,
  rejectByHeader,
} from './columnProfile';
import {
  countBalanceMatches,
  detectMoneyByContent,
  findComplement,
  type RoleColumns,
} from './moneyByContent';

/** Null when `header` names neither direction, or both as `Debit/Credit` does. */
export function getHeaderSign(header: string): Sign | null {
  const isMoneyIn = words.MONEY_IN_HEADER.test(header);
  if (isMoneyIn === words.MONEY_OUT_HEADER.test(header)) {
    return null;
  }
  return isMoneyIn ? 1 : -1;
}

function findAmountColumn(columns: ColumnProfile[]): ColumnProfile | undefined {
  const namedColumns = filterByHeader(
    columns.filter(
      column =>
        column.kind === 'number' && getHeaderSign(column.header) === null,
    ),
    words.COLLECTED_HEADER,
    words.GROSS_HEADER,
    /^amount$/,
    words.AMOUNT_HEADER,
    words.TOTAL_HEADER,
    words.NET_HEADER,
  );
  // The figure in the account's own currency is the one that moved the balance.
  return sortBy(
    namedColumns,
    column => words.FOREIGN_HEADER.test(column.header),
    column => !words.CONVERTED_HEADER.test(column.header),
    column => !isMostlyFilled(column),
    column => parseHeaderCurrency(column.header) === null,
  )[0];
}

function detectMoneyByHeader(columns: ColumnProfile[]): RoleColumns | null {
  const amount = findAmountColumn(columns);
  const ownCurrencyFirst = sortBy(columns, column =>
    words.FOREIGN_HEADER.test(column.header),
  );
  const moneyIn = ownCurrencyFirst.find(
    column => getHeaderSign(column.header) === 1,
  );
  const moneyOut = ownCurrencyFirst.find(
    column => getHeaderSign(column.header) === -1,
  );
  const namedColumn = moneyIn ?? moneyOut;
  if (!namedColumn) {
    return amount ? { amount } : null;
  }
  const otherColumns = columns.filter(column => column !== namedColumn);
  const complement =
    filterByHeader(otherColumns, words.PAYMENTS_HEADER)[0] ??
    (namedColumn.kind === 'number'
      ? findComplement(namedColumn, otherColumns)
      : undefined);
  const pair = {
    moneyIn: moneyIn ?? complement,
    moneyOut: moneyOut ?? complement,
  };
  const hasAmounts = Object.values(pair).some(
    column => column?.kind === 'number',
  );
  if (amount && !(pair.moneyIn && pair.moneyOut && hasAmounts)) {
    return { amount };
  }
  return hasAmounts ? pair : null;
}

/** A fee that the amount already includes would otherwise be counted twice. */
async function isFeeIncluded(
  money: RoleColumns,
  fee: ColumnProfile,
): Promise<boolean> {
  return (
    words.NET_HEADER.test(money.amount?.header ?? '') ||
    (await countBalanceMatches(money)) >
      (await countBalanceMatches({ ...money, fee }))
  );
}

export async function detectMoneyColumns(
  columns: ColumnProfile[],
): Promise<RoleColumns> {
  const numberColumns = rejectByHeader(
    columns.filter(
      column => column.kind === 'number' || column.kind === 'empty',
    ),
    words.OTHER_NUMBER_HEADER,
  );
  const filledFirst = sortBy(numberColumns, column => column.kind === 'empty');
  const [balance] = filterByHeader(filledFirst, words.BALANCE_HEADER);
  const [fee] = filterByHeader(filledFirst, words.FEE_HEADER);
  const candidates = rejectByHeader(
    numberColumns,
    words.BALANCE_HEADER,
    words.FEE_HEADER,
    words.REFUNDED_HEADER,
  );
  const money: RoleColumns = {
    balance,
    ...(detectMoneyByHeader(candidates) ??
      (await detectMoneyByContent(candidates, balance))),
  };
  if (!money.amount && !money.moneyIn && !money.moneyOut) {
    // In a freelancer's own sheet, the fee is the amount.
    return { balance, amount: fee };
  }
  return {
    ...money,
    fee: fee && !(await isFeeIncluded(money, fee)) ? fee : undefined,
    refundedAmount: findAssociatedColumn(
      filterByHeader(numberColumns, words.REFUNDED_HEADER),
      money,
    ),
  };
}

/** Of columns that exist once for each currency, the one that goes with the amount. */
export function findAssociatedColumn(
  candidates: ColumnProfile[],
  money: RoleColumns,
): ColumnProfile | undefined {
  const { header = '', index = 0 } =
    money.amount ?? money.moneyOut ?? money.moneyIn ?? {};
  const isConverted = words.CONVERTED_HEADER.test(header);
  return sortBy(
    candidates,
    column => words.CONVERTED_HEADER.test(column.header) !== isConverted,
    column => Math.abs(column.index - index),
    column => column.index < index,
  )[0];
}
