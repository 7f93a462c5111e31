import { businessStatements } from './initial/businesses';
import { derivedTableStatements } from './initial/derivedTables';
import { importStatements } from './initial/imports';
import { invoiceStatements } from './initial/invoices';
import { recurrenceStatements } from './initial/recurrences';
import { replacementStatements } from './initial/replacements';
import { stockStatements } from './initial/stock';
import { transactionStatements } from './initial/transactions';
import { taxRateStatements } from './version2/taxRates';

/** The SQL statements that raise the schema version by one. */
export type Migration = readonly string[];

/** Append only: a released migration never changes. */
export const MIGRATIONS: readonly Migration[] = [
  [
    ...businessStatements,
    ...stockStatements,
    ...invoiceStatements,
    ...transactionStatements,
    ...derivedTableStatements,
    ...recurrenceStatements,
    ...importStatements,
    ...replacementStatements,
  ],
  [...taxRateStatements],
];
