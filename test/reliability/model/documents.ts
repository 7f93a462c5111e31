import { filter, remove, some, sumBy } from 'lodash';
import { findById, findSystemCategory, type Model } from './books';
import { Exact, roundToInteger } from './money';
import { getTotals } from './pricing';
import { getSoldCost, setSoldLines } from './stock';
import { addTaxByRate, negateTaxByRate, scaleTaxByRate } from './taxRates';
import { removeTransaction } from './transactions';

const NUMBERING = {
  invoice: ['invoicePrefix', 'nextInvoiceNo'],
  quote: ['quotePrefix', 'nextQuoteNo'],
  creditNote: ['creditNotePrefix', 'nextCreditNoteNo'],
};

const EMPTY_SHARE = { amount: 0, tax: 0, cost: 0, taxByRate: {} };

export function addDocument(model: Model, fields) {
  const business = findById(model.businesses, fields.businessId);
  const [prefix, counter] = NUMBERING[fields.kind];
  const document = {
    ...structuredClone(fields),
    number: business[prefix] + String(business[counter]).padStart(4, '0'),
    status: fields.kind === 'creditNote' ? 'issued' : 'draft',
    settlements: [],
  };
  business[counter] += 1;
  model.documents.push(document);
  return document;
}

export function voidDocument(model: Model, document) {
  document.status = 'void';
  setSoldLines(model, document.id, []);
}

export function sumSettled(invoice, kind?: string): number {
  return sumBy(filter(invoice.settlements, kind ? { kind } : {}), 'amount');
}

export function getBalance(document): number {
  const isOwed = document.kind === 'invoice' && document.status === 'sent';
  return isOwed
    ? Math.max(0, getTotals(document).amount - sumSettled(document))
    : 0;
}

/** The model stores `sent` until the end, and derives the settled statuses. */
export function getStatus(document): string {
  if (document.settlements.length === 0 || getBalance(document) > 0) {
    return document.status;
  }
  if (some(document.settlements, { kind: 'writeOff' })) {
    return 'writtenOff';
  }
  const credited = sumSettled(document, 'creditNote');
  return credited > 0 && credited === getTotals(document).amount
    ? 'credited'
    : 'paid';
}

export function isUnpaidInvoice(document): boolean {
  return document.kind === 'invoice' && getStatus(document) === 'sent';
}

/** The part of the `open` amount, tax and cost that `settlement` removes. */
function getSettledShare(model: Model, settlement, open) {
  if (settlement.kind === 'creditNote') {
    const { creditNote } = settlement;
    return { ...getTotals(creditNote), cost: -getSoldCost(model, creditNote) };
  }
  if (settlement.amount === open.amount) {
    return open;
  }
  const prorateAmount = value =>
    roundToInteger(Exact(value).times(settlement.amount).div(open.amount));
  return {
    amount: settlement.amount,
    tax: prorateAmount(open.tax),
    cost: prorateAmount(open.cost),
    taxByRate: scaleTaxByRate(open.taxByRate, prorateAmount),
  };
}

/** What each settlement adds to income, tax collected and cost of goods. */
export function listBookedShares(model: Model, invoice) {
  let open = { ...getTotals(invoice), cost: getSoldCost(model, invoice) };
  return invoice.settlements.map(settlement => {
    const settled = getSettledShare(model, settlement, open);
    const remainder = {
      amount: open.amount - settled.amount,
      tax: open.tax - settled.tax,
      cost: open.cost - settled.cost,
      taxByRate: addTaxByRate([
        open.taxByRate,
        negateTaxByRate(settled.taxByRate),
      ]),
    };
    const isClosing = remainder.amount <= 0;
    open = isClosing ? EMPTY_SHARE : remainder;
    const sharesByKind = {
      payment: settled,
      writeOff: { ...EMPTY_SHARE, cost: settled.cost },
      creditNote: isClosing ? remainder : EMPTY_SHARE,
    };
    return { settlement, ...sharesByKind[settlement.kind] };
  });
}

/** A settlement has a transaction while it books something, in the last payment's category. */
export function updateSettlementTransactions(model: Model, invoice) {
  const lastPayment = invoice.settlements.findLast(
    ({ kind, transaction }) => kind === 'payment' && transaction,
  );
  const category =
    lastPayment?.transaction.category ??
    findSystemCategory(model, invoice, 'sales');
  for (const { settlement, amount, tax, cost } of listBookedShares(
    model,
    invoice,
  )) {
    if (amount === 0 && tax === 0 && cost === 0) {
      settlement.transaction = null;
    } else {
      const { fxRateToBase } = settlement.creditNote ?? invoice;
      settlement.transaction ??= { category, fxRateToBase };
    }
  }
}

export function addSettlement(model: Model, invoice, settlement) {
  invoice.settlements.push(settlement);
  updateSettlementTransactions(model, invoice);
  return settlement;
}

/** A refund or a write-off fixes the settlements before it. */
export function canRemoveSettlement(invoice, settlement): boolean {
  const isFixed =
    sumSettled(invoice) > getTotals(invoice).amount ||
    some(invoice.settlements, { kind: 'writeOff' });
  return !isFixed || settlement === invoice.settlements.at(-1);
}

export function removeSettlement(model: Model, invoice, settlement) {
  remove(invoice.settlements, other => other === settlement);
  const fee = model.transactions.find(({ payment }) => payment === settlement);
  if (fee) {
    removeTransaction(model, fee.id);
  }
  if (settlement.creditNote) {
    voidDocument(model, settlement.creditNote);
  }
  updateSettlementTransactions(model, invoice);
}
