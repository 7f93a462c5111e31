import { type RawBuilder, sql } from 'kysely';
import { ALL_TIME } from '../../../domain/dates/isoDate';
import { CURRENCIES } from '../../../domain/money/currencies';
import type { Tables } from '../schema';
import { defineInvariant } from './defineInvariant';

type ColumnsByTable = { [Table in keyof Tables]?: (keyof Tables[Table])[] };
type Column = RawBuilder<unknown>;

/** An invariant that each listed column is null or satisfies `isValid`. */
function defineColumnInvariant(
  isValid: (column: Column) => RawBuilder<unknown>,
  columnsByTable: ColumnsByTable,
) {
  const queries = Object.entries(columnsByTable).map(([table, columns]) => {
    const conditions = columns.map(column => isValid(sql.ref(column)));
    return sql`SELECT 1 FROM ${sql.table(table)}
      WHERE NOT (${sql.join(conditions, sql` AND `)})`;
  });
  return defineInvariant(...queries);
}

function isKnownCurrency(column: Column) {
  return sql`${column} IN (${sql.join(CURRENCIES.map(({ code }) => sql.lit(code)))})`;
}

/** An optional minus, then digits with at most one dot between them. */
export function isDecimal(column: Column) {
  return sql`(${column} GLOB '[0-9]*' OR ${column} GLOB '-[0-9]*')
    AND ${column} GLOB '*[0-9]'
    AND ${column} NOT GLOB '?*[^0-9.]*'
    AND ${column} NOT GLOB '*.*.*'`;
}

function isSafeInteger(column: Column) {
  return sql`${column} BETWEEN ${Number.MIN_SAFE_INTEGER} AND ${Number.MAX_SAFE_INTEGER}`;
}

/** A calendar day or an instant, in the years that the app handles. */
function isDateOrInstant(column: Column) {
  return sql`date(${column}) IS substr(${column}, 1, 10)
    AND substr(${column}, 1, 10) BETWEEN ${ALL_TIME.from} AND ${ALL_TIME.to}`;
}

/** Values that pass the schema's constraints, but that a screen could not display. */
export const VALUE_INVARIANTS = {
  currenciesAreKnown: defineColumnInvariant(isKnownCurrency, {
    businesses: ['baseCurrency'],
    invoices: ['currency'],
    recurrences: ['currency'],
    transactions: ['currency'],
  }),

  decimalsAreValid: defineColumnInvariant(isDecimal, {
    invoiceLines: ['quantity', 'unitPrice', 'taxPct'],
    invoices: ['fxRateToBase', 'taxPct'],
    items: ['unitCost', 'salePrice'],
    recurrences: ['fxRateToBase'],
    stockMovements: ['unitCost'],
    transactions: ['fxRateToBase', 'taxPct'],
  }),

  amountsAreExact: defineColumnInvariant(isSafeInteger, {
    invoices: [
      'discount',
      'total',
      'taxTotal',
      'baseTotal',
      'baseTaxTotal',
      'baseBalance',
      'soldItemsCost',
    ],
    projects: ['budget'],
    recurrences: ['amount', 'baseAmount'],
    settlements: ['amount'],
    stockMovements: ['quantity'],
    transactions: [
      'amount',
      'baseAmount',
      'taxAmount',
      'baseTaxAmount',
      'soldItemsCost',
    ],
  }),

  datesAreValid: defineColumnInvariant(isDateOrInstant, {
    businesses: ['createdAt'],
    invoiceEvents: ['occurredAt'],
    invoices: ['issueDate', 'dueDate', 'sentAt', 'lastReminderAt', 'createdAt'],
    recurrences: ['startDate'],
    settlements: ['date', 'createdAt'],
    statementImports: ['createdAt'],
    transactions: ['date', 'createdAt', 'updatedAt'],
  }),

  templatesAreComplete: defineInvariant(
    sql`SELECT 1 FROM recurrences WHERE
      json_type(template, iif(kind = 'invoice', '$.lines', '$.soldItems')) IS NOT 'array'`,
    sql`SELECT 1 FROM recurrences, json_tree(template) field
      WHERE field.key IN ('quantity', 'unitPrice', 'taxPct', 'taxAmount', 'discount')
        AND NOT (${isDecimal(sql.ref('field.atom'))})`,
  ),

  partiesAreComplete: defineInvariant(
    sql`SELECT 1 FROM invoices WHERE parties NOT NULL AND (
      json_type(parties, '$.seller.name') = 'text'
      AND json_type(parties, '$.client.name') = 'text'
      AND parties ->> '$.seller.brandColor' GLOB '#??????'
      AND parties ->> '$.seller.brandColor' NOT GLOB '#*[^0-9A-Fa-f]*'
    ) IS NOT TRUE`,
    sql`SELECT 1 FROM invoices, json_tree(parties) detail
      WHERE detail.path <> '$' AND detail.type NOT IN ('text', 'null')`,
  ),
};
