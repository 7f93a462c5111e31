import { filter, keyBy, mapValues, pick, sumBy } from 'lodash';
import type { Model } from './books';
import { shiftDays } from './calendar';
import { getBalance, getStatus } from './documents';
import {
  calculateFigures,
  calculateListTotal,
  calculateTaxByRate,
  listPostings,
} from './figures';
import { toBase } from './money';
import { getTotals } from './pricing';
import { getQuantity } from './stock';

export const COUNTERS = ['nextInvoiceNo', 'nextQuoteNo', 'nextCreditNoteNo'];

/** Narrower than the generated dates, so that a posting on the wrong day shows. */
export function getRecentRange(today: string) {
  return { from: shiftDays(today, -10), to: today };
}

export function mapById(records, summarizeRecord) {
  return mapValues(keyBy(records, 'id'), record => summarizeRecord(record));
}

function summarizeDocument(model: Model, document) {
  const status = getStatus(document);
  const lateStatus = document.kind === 'quote' ? 'expired' : 'overdue';
  return {
    number: document.number,
    status:
      status === 'sent' && document.dueDate < model.today ? lateStatus : status,
    total: getTotals(document).amount,
    balance: getBalance(document),
  };
}

function summarizeItem(model: Model, item) {
  const quantity = getQuantity(model, item);
  return {
    quantity,
    unitCost: Number(item.unitCost),
    isLowStock:
      item.kind === 'physical' &&
      !item.isArchived &&
      quantity <= item.lowStockThreshold,
  };
}

function summarizeProject(postings) {
  const { income, expenses, costOfGoods } = calculateFigures(postings);
  const actualCost = expenses + costOfGoods;
  return { income, actualCost, profit: income - actualCost };
}

function summarizeBusiness(model: Model, business, postings) {
  const selectOwned = records => filter(records, { businessId: business.id });
  const { from, to } = getRecentRange(model.today);
  const figures = calculateFigures(postings);
  const { pendingIncome } = figures;
  const unpaidInvoices = sumBy(selectOwned(model.documents), document =>
    toBase(model, document, getBalance(document)),
  );
  return {
    ...pick(business, 'baseCurrency', ...COUNTERS),
    transactionCount: postings.length,
    figures,
    listTotal: calculateListTotal(postings),
    taxByRate: calculateTaxByRate(postings),
    recentFigures: calculateFigures(
      postings.filter(({ date }) => date >= from && date <= to),
    ),
    outstanding: {
      pendingIncome,
      unpaidInvoices,
      total: pendingIncome + unpaidInvoices,
    },
    documents: mapById(selectOwned(model.documents), document =>
      summarizeDocument(model, document),
    ),
    items: mapById(selectOwned(model.items), item =>
      summarizeItem(model, item),
    ),
    projects: mapById(selectOwned(model.projects), ({ id }) =>
      summarizeProject(filter(postings, { projectId: id })),
    ),
  };
}

/** The values that the app must show, by business id. */
export function summarizeModel(model: Model) {
  const postings = listPostings(model);
  const summary = mapById(model.businesses, business =>
    summarizeBusiness(
      model,
      business,
      filter(postings, { businessId: business.id }),
    ),
  );
  // JSON turns -0 into 0.
  return JSON.parse(JSON.stringify(summary));
}
