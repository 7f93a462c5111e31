import { importStatement } from '../../src/services/commands/statements/importStatement';
import { undoImport } from '../../src/services/commands/statements/undoImport';
import { planImport } from '../../src/services/statements/planning/planImport';
import {
  listSettledRows,
  readFixture,
  readLines,
} from '../fixtures/statements/readFixture';
import { createTestBooks, TODAY } from './testBooks';

/** Each row is `date,payee,amount`. */
export function createBankFile(...rows: string[]) {
  return ['Date,Payee,Amount', ...rows];
}

/** Each row is `date,payee,amount,id,account`. */
export function createFileWithIds(...rows: string[]) {
  return ['Date,Payee,Amount,Transaction ID,Account Number', ...rows];
}

export function listOutcomes(plan) {
  return plan.rows.map(row => row.outcome);
}

export function listCategoryNames(plan) {
  return plan.rows.map(row => row.category?.name ?? null);
}

/** `createTestBooks`, with the steps of an import. A file is a list of lines or a fixture's name. */
export async function createStatementBooks(
  businessFields = {},
  openedServices?,
) {
  const books = await createTestBooks(businessFields, openedServices);
  const { services, businessId } = books;

  async function planFile(file: string[] | string, requestFields = {}) {
    // A file of a few positive rows would otherwise ask which way they go.
    const settings = { answers: { amountDirection: 'in' } };
    const statement = await (Array.isArray(file)
      ? readLines(file, settings)
      : readFixture(file));
    return planImport(services, {
      businessId,
      fileName: 'statement.csv',
      statement: { ...statement, rows: listSettledRows(statement) },
      ...requestFields,
    });
  }
  const importPlan = plan => importStatement(services, { plan });

  return {
    ...books,
    planFile,
    importPlan,
    importFile: async (file, requestFields = {}) =>
      importPlan(await planFile(file, requestFields)),
    undoImport: ({ id }, isKeepingEdited = false) =>
      undoImport(services, { id, isKeepingEdited }),
    /** Edits the newest transaction that `search` finds, an hour after the import. */
    async editImportedTransaction(search: string, changes) {
      services.clock.setTime(`${TODAY}T11:00`);
      const [{ id }] = await books.listTransactions({ search });
      return books.editTransaction(id, changes);
    },
  };
}
