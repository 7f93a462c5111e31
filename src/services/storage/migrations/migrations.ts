import type { Database } from '../schema';
import { businessStatements } from './initial/businesses';
import { derivedTableStatements } from './initial/derivedTables';
import { importStatements } from './initial/imports';
import { invoiceStatements } from './initial/invoices';
import { recurrenceStatements } from './initial/recurrences';
import { replacementStatements } from './initial/replacements';
import { stockStatements } from './initial/stock';
import { transactionStatements } from './initial/transactions';
import { categoryTotalsStatements } from './version2/categoryTotals';
import { storeInvoiceTaxRates } from './version2/invoiceTaxRates';
import { stockLossStatements } from './version2/stockLosses';
import { taxRateStatements } from './version2/taxRates';
import { averageUnitCostsAgain } from './version2/unitCosts';

/** A SQL statement, or a function where exact decimal arithmetic is needed. */
type MigrationStep = string | ((transaction: Database) => Promise<void>);

/** The steps that raise the schema version by one. */
export type Migration = readonly MigrationStep[];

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
  [
    ...categoryTotalsStatements,
    ...taxRateStatements,
    storeInvoiceTaxRates,
    ...stockLossStatements,
    averageUnitCostsAgain,
  ],
];
