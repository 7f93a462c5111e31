import { sql } from 'kysely';
import groupBy from 'lodash/groupBy';
import { CURRENCIES, getCurrency } from '../../../domain/money/currencies';
import {
  type Cell,
  formatPlain,
  type SqlExpression,
  toExpression,
  type Value,
} from './cells';
import { BASE_CURRENCY } from './linkTables';

const COMMON_DECIMALS = 2;

const UNCOMMON_CURRENCIES_BY_DECIMALS = groupBy(
  CURRENCIES.filter(({ decimals }) => decimals !== COMMON_DECIMALS),
  'decimals',
);

const NEVER = sql`FALSE`;

/** The SQL form of `toMajorText`. The sign is reversed in the rows where `isNegated` is true. */
function formatMinorUnits(value: Value, decimals: number, isNegated = NEVER) {
  const amount = toExpression(value);
  if (decimals === 0) {
    return sql`iif(${isNegated}, -${amount}, ${amount})`;
  }
  const scale = sql.lit(10 ** decimals);
  const positive = sql.lit(`%d.%0${decimals}d`);
  const negative = sql.lit(`-%d.%0${decimals}d`);
  return sql`CASE
    WHEN ${amount} = 0 THEN ${sql.lit((0).toFixed(decimals))}
    WHEN ${amount} > 0
      THEN format(iif(${isNegated}, ${negative}, ${positive}), ${amount} / ${scale}, ${amount} % ${scale})
    WHEN ${amount} < 0
      THEN format(iif(${isNegated}, ${positive}, ${negative}), -${amount} / ${scale}, -${amount} % ${scale})
    END`;
}

/** For a column whose amounts are all in `currency`. */
export function formatMoneyIn(
  currency: string,
  value: Value,
  isNegated?: SqlExpression,
): Cell {
  const { decimals } = getCurrency(currency);
  return formatPlain(formatMinorUnits(value, decimals, isNegated));
}

interface MoneyOptions {
  isNegated?: SqlExpression;
  /** The currency of most rows, which is tested first. */
  usualCurrency?: string;
}

/** Prints every decimal of each row's own currency. */
export function formatMoney(
  value: Value,
  currencyColumn: string,
  { isNegated, usualCurrency }: MoneyOptions = {},
): Cell {
  const currency = sql.ref(currencyColumn);
  const formatWith = (decimals: number) =>
    formatMinorUnits(value, decimals, isNegated);
  const branches = Object.entries(UNCOMMON_CURRENCIES_BY_DECIMALS).map(
    ([decimals, currencies]) => {
      // SQLite prepares one string much faster than an IN list.
      const codes = sql.lit(currencies.map(({ code }) => code).join(' '));
      return sql`WHEN instr(${codes}, ${currency}) THEN ${formatWith(Number(decimals))}`;
    },
  );
  if (usualCurrency) {
    const usualText = formatWith(getCurrency(usualCurrency).decimals);
    branches.unshift(
      sql`WHEN ${currency} = ${sql.lit(usualCurrency)} THEN ${usualText}`,
    );
  }
  return formatPlain(
    sql`CASE ${sql.join(branches, sql` `)} ELSE ${formatWith(COMMON_DECIMALS)} END`,
  );
}

export function formatBaseMoney(value: Value): Cell {
  return formatMoney(value, BASE_CURRENCY);
}

/** Prints `19%: 19.00 of 119.00 / 7%: 7.00 of 107.00`. A row without parts costs one null test. */
export function formatTaxParts(table: 'transactions' | 'invoices'): Cell {
  const parts = sql.ref(`${table}.taxParts`);
  const amounts = ['taxAmount', 'amount'].flatMap(
    member =>
      formatMoney(sql`(part.value ->> ${sql.lit(member)})`, `${table}.currency`)
        .values,
  );
  return formatPlain(sql`CASE WHEN ${parts} NOT NULL THEN (
    SELECT group_concat(format('%s%%: %s of %s', part.value ->> 'taxPct', ${sql.join(amounts)}), ' / ')
    FROM json_each(${parts}) AS part
  ) END`);
}
