import { compact, filter, mapValues, remove, times } from 'lodash';
import { importStatement } from '../../../src/services/commands/statements/importStatement';
import { undoImport } from '../../../src/services/commands/statements/undoImport';
import { planImport } from '../../../src/services/statements/planning/planImport';
import { revisePlan } from '../../../src/services/statements/planning/revisePlan';
import { getCategory } from '../../../src/services/storage/repositories/categories';
import { findById, type Model } from '../model/books';
import { getBalance } from '../model/documents';
import { DECIMALS, toMajor } from '../model/money';
import {
  applyImportedRow,
  canUndoImportedRow,
  undoImportedRow,
} from '../model/statementImports';
import { createStatement } from '../support/statements';
import { pickCurrency, pickDecimal, pickRecord } from './inputs';
import type { Operations } from './operation';

function pickNewRow(model: Model, random, businessId: string) {
  const currency = pickCurrency(random);
  const type = random.pickItem(['income', 'expense']);
  const categories = filter(model.categories, { businessId, type }).filter(
    ({ isFixed }) => !isFixed,
  );
  return {
    type,
    currency,
    amount: pickDecimal(random, 500, DECIMALS[currency]),
    fee: random.pickBoolean(0.3)
      ? pickDecimal(random, 3, DECIMALS[currency])
      : null,
    categoryId: random.pickItem(categories)?.id ?? null,
  };
}

function pickPaymentRow(model: Model, random, businessId: string) {
  const invoice = random.pickItem(
    filter(model.documents, { businessId }).filter(getBalance),
  );
  return (
    invoice && {
      invoiceId: invoice.id,
      currency: invoice.currency,
      amount: toMajor(
        random.pickInteger(1, getBalance(invoice)),
        invoice.currency,
      ).toFixed(),
    }
  );
}

function pickReceiptRow(model: Model, random, businessId: string) {
  const income = random.pickItem(
    filter(model.transactions, { businessId, isPending: true }),
  );
  return (
    income && {
      incomeId: income.id,
      currency: income.currency,
      amount: income.amount,
    }
  );
}

function toStatement({ rows, date }) {
  const signedRows = rows.map(row => ({
    ...row,
    amount: row.type === 'expense' ? `-${row.amount}` : row.amount,
  }));
  return createStatement('bank', date, signedRows);
}

/** The owner decides every row, so the model does not depend on the matching heuristics. */
async function buildPlan(services, input) {
  const request = {
    ...input,
    fileName: 'statement.csv',
    statement: toStatement(input),
  };
  let plan = await planImport(services, request);
  for (const [index, row] of input.rows.entries()) {
    const matchId = row.invoiceId ?? row.incomeId;
    const category =
      row.categoryId && (await getCategory(services.db, row.categoryId));
    const revision = matchId
      ? { outcome: 'matched', match: findById(plan.candidates, matchId) }
      : { outcome: 'new', classification: { category, isRefund: false } };
    plan = revisePlan(plan, plan.rows[index], revision);
  }
  return plan;
}

export const statementImportOperations: Operations = {
  importStatement: {
    weight: 3,
    createInput(model, random) {
      const businessId = pickRecord(random, model.businesses.toReversed()).id;
      return {
        businessId,
        date: model.today,
        rates: mapValues(DECIMALS, () => pickDecimal(random, 3, 6)),
        rows: compact([
          ...times(random.pickInteger(1, 3), () =>
            pickNewRow(model, random, businessId),
          ),
          pickPaymentRow(model, random, businessId),
          pickReceiptRow(model, random, businessId),
        ]),
      };
    },
    runCommand: async (services, input) =>
      importStatement(services, { plan: await buildPlan(services, input) }),
    readGeneratedIds: ({ db }, { id }) =>
      db
        .selectFrom('importedRows')
        .leftJoin('transactions as fee', 'fee.parentId', 'transactionId')
        .select(['importId', 'transactionId', 'fee.id as feeId'])
        .where('importId', '=', id)
        .orderBy('importedRows.sequence')
        .execute(),
    updateModel(model, { businessId, date, rates, rows }, generatedIds) {
      const effects = rows.map((row, index) =>
        applyImportedRow(
          model,
          { ...row, businessId, date, fxRateToBase: rates[row.currency] },
          generatedIds[index],
        ),
      );
      model.imports.push({ id: generatedIds[0].importId, businessId, effects });
    },
  },

  undoImport: {
    weight: 2,
    createInput: (model, random) => ({
      id: pickRecord(random, model.imports).id,
      isKeepingEdited: false,
    }),
    isAllowed: (model, { id }) =>
      findById(model.imports, id).effects.every(canUndoImportedRow),
    runCommand: undoImport,
    updateModel(model, { id }) {
      const [{ effects }] = remove(model.imports, { id });
      for (const effect of effects) {
        undoImportedRow(model, effect);
      }
    },
  },
};
