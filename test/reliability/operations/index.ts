import { backupOperations } from './backups';
import { businessOperations } from './businesses';
import { categoryOperations } from './categories';
import { creditNoteOperations } from './creditNotes';
import { deviceOperations } from './device';
import { invoiceOperations } from './invoices';
import { itemOperations } from './items';
import type { Operations } from './operation';
import { paymentOperations } from './payments';
import { quoteOperations } from './quotes';
import { recordOperations } from './records';
import { recurrenceOperations } from './recurrences';
import { restockOperations } from './restocks';
import { settlementOperations } from './settlements';
import { statementImportOperations } from './statementImports';
import { transactionOperations } from './transactions';

export const OPERATIONS: Operations = {
  ...businessOperations,
  ...categoryOperations,
  ...recordOperations,
  ...transactionOperations,
  ...itemOperations,
  ...restockOperations,
  ...invoiceOperations,
  ...quoteOperations,
  ...paymentOperations,
  ...creditNoteOperations,
  ...settlementOperations,
  ...recurrenceOperations,
  ...statementImportOperations,
  ...backupOperations,
  ...deviceOperations,
};
