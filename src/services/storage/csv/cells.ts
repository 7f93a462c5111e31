import { type RawBuilder, sql } from 'kysely';
import groupBy from 'lodash/groupBy';
import { CURRENCIES, type Currency } from '../../../domain/money/currencies';

type SqlExpression = RawBuilder<unknown>;

/** One cell's part of the SQL `format` call that builds a line. A null value prints nothing. */
export interface Cell {
  pattern: string;
  values: SqlExpression[];
}

/** A column reference, such as `contacts.name`, or an expression without parameters. */
type Value = string | SqlExpression;

const COMMON_DECIMALS = 2;

const UNCOMMON_CURRENCIES = CURRENCIES.filter(
  ({ decimals }) => decimals !== COMMON_DECIMALS,
);

// A spreadsheet runs a cell that starts with one of these characters as a formula.
const FORMULA_GLOB = sql.lit('[-=+@\t\r]*');

function toExpression(value: Value) {
  return typeof value === 'string' ? sql.ref(value) : value;
}

/** For ids, dates, numbers and fixed words, which need no quoting. */
export function formatPlain(value: Value): Cell {
  return { pattern: '%s', values: [toExpression(value)] };
}

/** For the owner's text. `%w` doubles each quotation mark. */
export function formatText(value: Value): Cell {
  const text = toExpression(value);
  // Every formula character sorts before "A", so most text skips the GLOB.
  const guardedText = sql`CASE
    WHEN ${text} >= 'A' THEN ${text}
    WHEN ${text} ISNULL THEN ''
    WHEN ${text} GLOB ${FORMULA_GLOB} THEN '''' || ${text}
    ELSE ${text} END`;
  return { pattern: '"%w"', values: [guardedText] };
}

export function formatBoolean(value: Value): Cell {
  return formatPlain(sql`iif(${toExpression(value)}, 'true', 'false')`);
}

function formatMinorUnits(amount: SqlExpression, decimals: number) {
  if (decimals === 0) {
    return amount;
  }
  const scale = sql.lit(10 ** decimals);
  const pattern = `%d.%0${decimals}d`;
  return sql`CASE
    WHEN ${amount} = 0 THEN ${sql.lit((0).toFixed(decimals))}
    WHEN ${amount} > 0 THEN format(${sql.lit(pattern)}, ${amount} / ${scale}, ${amount} % ${scale})
    WHEN ${amount} < 0
      THEN format(${sql.lit(`-${pattern}`)}, -${amount} / ${scale}, -${amount} % ${scale})
    END`;
}

function joinCodes(currencies: Currency[]) {
  return sql.join(currencies.map(({ code }) => sql.lit(code)));
}

// SQLite evaluates this once a statement, and most amounts are in this currency.
const COMMON_BASE_CURRENCY = sql`(
  SELECT baseCurrency FROM businesses WHERE baseCurrency NOT IN (${joinCodes(UNCOMMON_CURRENCIES)})
)`;

/** The SQL form of `toMajorText`: integer arithmetic, with every decimal of the currency. */
export function formatMoney(value: Value, currencyColumn: string): Cell {
  const amount = toExpression(value);
  const currency = sql.ref(currencyColumn);
  const commonText = formatMinorUnits(amount, COMMON_DECIMALS);
  const uncommonBranches = Object.entries(
    groupBy(UNCOMMON_CURRENCIES, 'decimals'),
  ).map(
    ([
      decimals,
      currencies,
    ]) => sql`WHEN ${currency} IN (${joinCodes(currencies)})
      THEN ${formatMinorUnits(amount, Number(decimals))}`,
  );
  return formatPlain(sql`CASE
    WHEN ${currency} = ${COMMON_BASE_CURRENCY} THEN ${commonText}
    ${sql.join(uncommonBranches, sql` `)}
    ELSE ${commonText} END`);
}

/** Needs a join with `businesses`. */
export function formatBaseMoney(value: Value): Cell {
  return formatMoney(value, 'businesses.baseCurrency');
}
