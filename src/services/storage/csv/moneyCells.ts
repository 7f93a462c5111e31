import { sql } from 'kysely';
import groupBy from 'lodash/groupBy';
import { CURRENCIES, type Currency } from '../../../domain/money/currencies';
import {
  type Cell,
  formatPlain,
  type SqlExpression,
  toExpression,
  type Value,
} from './cells';
import { BASE_CURRENCY } from './linkTables';

const COMMON_DECIMALS = 2;

const UNCOMMON_CURRENCIES = CURRENCIES.filter(
  ({ decimals }) => decimals !== COMMON_DECIMALS,
);

// SQLite prepares one string much faster than an IN list.
function isAmongCurrencies(currency: SqlExpression, currencies: Currency[]) {
  const codes = currencies.map(({ code }) => code).join(' ');
  return sql`instr(${sql.lit(codes)}, ${currency})`;
}

// SQLite evaluates this once a statement, and most amounts are in this currency.
const COMMON_BASE_CURRENCY = sql`(
  SELECT baseCurrency FROM businesses
  WHERE NOT ${isAmongCurrencies(sql.ref('baseCurrency'), UNCOMMON_CURRENCIES)}
)`;

function formatMinorUnits(
  amount: SqlExpression,
  decimals: number,
  isNegated: SqlExpression,
) {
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

/**
 * The SQL form of `toMajorText`: integer arithmetic, with every decimal of the currency.
 * The sign is reversed in the rows where `isNegated` is true.
 */
export function formatMoney(
  value: Value,
  currencyColumn: string,
  isNegated: SqlExpression = sql`FALSE`,
): Cell {
  const amount = toExpression(value);
  const currency = sql.ref(currencyColumn);
  const commonText = formatMinorUnits(amount, COMMON_DECIMALS, isNegated);
  const currenciesByDecimals = groupBy(UNCOMMON_CURRENCIES, 'decimals');
  const uncommonBranches = Object.entries(currenciesByDecimals).map(
    ([decimals, currencies]) => sql`
      WHEN ${isAmongCurrencies(currency, currencies)}
      THEN ${formatMinorUnits(amount, Number(decimals), isNegated)}`,
  );
  return formatPlain(sql`CASE
    WHEN ${currency} = ${COMMON_BASE_CURRENCY} THEN ${commonText}
    ${sql.join(uncommonBranches, sql` `)}
    ELSE ${commonText} END`);
}

export function formatBaseMoney(value: Value, isNegated?: SqlExpression): Cell {
  return formatMoney(value, BASE_CURRENCY, isNegated);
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
