import { importStatement } from '../../../src/services/commands/statements/importStatement';
import { planImport } from '../../../src/services/statements/planning/planImport';
import { TODAY } from '../../standIns/nodeDevice';
import { createStatement } from '../support/statements';

async function importRows({ services, businessId }, accountKind: string, rows) {
  const statement = createStatement(accountKind, TODAY, rows);
  const plan = await planImport(services, {
    businessId,
    fileName: `${accountKind}.csv`,
    statement,
  });
  await importStatement(services, { plan });
}

/** Expenses 700. The card's file turns the bank's 1,234 into a transfer. */
export async function addStatementImports(books) {
  await importRows(books, 'bank', [
    { amount: '-1234', payee: 'Card services' },
  ]);
  await importRows(books, 'card', [
    { amount: '1234', payee: 'Payment received', hint: 'cardRepayment' },
    { amount: '-700', payee: 'Kiln hire', categoryName: 'Firing' },
  ]);
}
