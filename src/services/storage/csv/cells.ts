import { type RawBuilder, sql } from 'kysely';
import groupBy from 'lodash/groupBy';
import { CURRENCIES } from '../../../domain/money/currencies';

/** A SQL expression for the text of one CSV cell. Null is an empty cell. */
export type Cell = RawBuilder<unknown>;

/** A column reference, such as `contacts.name`, or an expression. */
type Value = string | RawBuilder<unknown>;

const COMMON_DECIMALS = 2;

const UNCOMMON_CURRENCIES = groupBy(
  CURRENCIES.filter(({ decimals }) => decimals !== COMMON_DECIMALS),
  'decimals',
);

// A spreadsheet runs a cell that starts with one of these as a formula.
const FORMULA_CODE_POINTS = sql.join(
  Array.from('=+-@\t\r', character => sql.lit(character.charCodeAt(0))),
);

function toExpression(value: Value) {
  return typeof value === 'string' ? sql.ref(value) : value;
}

/** For ids, dates, numbers and fixed words, which need no quoting. */
export function formatPlain(value: Value): Cell {
  return toExpression(value);
}

/** For the owner's text. `%w` doubles each quotation mark. */
export function formatText(value: Value): Cell {
  const text = toExpression(value);
  return sql`CASE WHEN ${text} NOT NULL THEN format(
    iif(unicode(${text}) IN (${FORMULA_CODE_POINTS}), '"''%w"', '"%w"'), ${text}
  ) END`;
}

export function formatBoolean(value: Value): Cell {
  return sql`iif(${toExpression(value)}, 'true', 'false')`;
}

function formatMinorUnits(amount: Cell, decimals: number): Cell {
  if (decimals === 0) {
    return amount;
  }
  const scale = sql.lit(10 ** decimals);
  const pattern = `%d.%0${decimals}d`;
  return sql`CASE
    WHEN ${amount} = 0 THEN ${sql.lit((0).toFixed(decimals))}
    WHEN ${amount} > 0 THEN format(${sql.lit(pattern)}, ${amount} / ${scale}, ${amount} % ${scale})
    WHEN ${amount} < 0 THEN format(${sql.lit(`-${pattern}`)}, -${amount} / ${scale}, -${amount} % ${scale})
    END`;
}

/** The SQL form of `toMajorText`: integer arithmetic, with every decimal of the currency. */
export function formatMoney(value: Value, currencyColumn: string): Cell {
  const amount = sql`(${toExpression(value)})`;
  const branches = Object.entries(UNCOMMON_CURRENCIES).map(
    ([decimals, currencies]) => {
      const codes = sql.join(currencies.map(({ code }) => sql.lit(code)));
      return sql`WHEN ${sql.ref(currencyColumn)} IN (${codes})
      THEN ${formatMinorUnits(amount, Number(decimals))}`;
    },
  );
  return sql`CASE ${sql.join(branches, sql` `)}
    ELSE ${formatMinorUnits(amount, COMMON_DECIMALS)} END`;
}

/** Needs a join with `businesses`. */
export function formatBaseMoney(value: Value): Cell {
  return formatMoney(value, 'businesses.baseCurrency');
}
