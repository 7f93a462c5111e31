import sumBy from 'lodash/sumBy';
import { UserError } from '../../../domain/errors';
import { createId } from '../../../domain/ids';
import { getCreditableAmount } from '../../../domain/invoices/creditNote';
import type { Invoice, InvoiceLine } from '../../../domain/invoices/invoice';
import {
  creditNoteInputSchema,
  type DocumentContent,
} from '../../../domain/invoices/invoiceInput';
import { priceDocument } from '../../../domain/invoices/pricing';
import { assertValidSettlementDate } from '../../../domain/invoices/settlement';
import { getLineTaxRate } from '../../../domain/invoices/totals';
import { assertDateWithinOneYear } from '../../../domain/transactions/transactionInput';
import { getBusiness } from '../../storage/repositories/businesses';
import {
  findInvoice,
  listInvoiceLines,
  replaceInvoiceLines,
  upsertInvoice,
} from '../../storage/repositories/invoices/invoices';
import { listSettlements } from '../../storage/repositories/invoices/settlements';
import { listInvoiceMovements } from '../../storage/repositories/stock/stockMovements';
import { type CommandContext, defineCommand } from '../defineCommand';
import { planSale, type SoldLine, storeSale } from '../stock/sales';
import {
  assertItemsInBusiness,
  DRAFT_FIELDS,
  getDocumentInStatus,
  recordEvent,
  takeDocumentNumber,
  toSoldLines,
} from './documentSteps';
import { addSettlement } from './payments';

/** Goods come back at the cost they were sold with, and no more than were sold. */
async function resolveReturnedLines(
  { db }: CommandContext,
  invoiceId: string,
  lines: InvoiceLine[],
): Promise<SoldLine[]> {
  const movements = await listInvoiceMovements(db, invoiceId);
  const returnedLines = toSoldLines(lines);
  return returnedLines.map(line => {
    const isSameItem = ({ itemId }: SoldLine) => itemId === line.itemId;
    const changes = [...movements, ...returnedLines].filter(isSameItem);
    if (sumBy(changes, change => change.quantity) > 0) {
      throw new UserError('invoices.errors.returnAboveSold');
    }
    const sale = movements.find(isSameItem);
    return {
      ...line,
      unitCost: sale?.unitCost,
      isCounted: sale?.stockChange !== 0,
    };
  });
}

async function assertCreditableAmount(
  { db }: CommandContext,
  invoice: Invoice,
  amount: number,
) {
  const settlements = await listSettlements(db, invoice.id);
  if (amount === 0 || amount > getCreditableAmount(invoice, settlements)) {
    throw new UserError('invoices.errors.creditOutOfRange');
  }
}

/** A credit at another rate would reverse tax that the invoice never charged. */
async function assertInvoiceTaxRates(
  { db }: CommandContext,
  invoice: Invoice,
  credit: DocumentContent,
) {
  const invoiceLines = await listInvoiceLines(db, invoice.id);
  const rates = invoiceLines.map(line => getLineTaxRate(line, invoice));
  if (
    credit.lines.some(line => !rates.includes(getLineTaxRate(line, credit)))
  ) {
    throw new UserError('invoices.errors.creditTaxRate');
  }
}

/** Lowers the invoice's balance. Whatever exceeds the balance is refunded. */
export const issueCreditNote = defineCommand(
  creditNoteInputSchema,
  async (context, { id = createId(), ...input }) => {
    const { db } = context;
    const { invoiceId, issueDate: date, lines } = input;
    assertDateWithinOneYear(date, context.today, 'issueDate');
    if (await findInvoice(db, id)) {
      throw new UserError('invoices.errors.invalidStatus');
    }
    const invoice = await getDocumentInStatus(context, invoiceId, {
      invoice: ['sent', 'paid'],
    });
    assertValidSettlementDate(
      { kind: 'creditNote', date },
      invoice,
      'issueDate',
    );
    const business = await getBusiness(db, invoice.businessId);
    await assertItemsInBusiness(context, business.id, lines);
    const pricing = priceDocument(
      input,
      invoice.currency,
      business.baseCurrency,
    );
    await assertInvoiceTaxRates(context, invoice, input);
    await assertCreditableAmount(context, invoice, pricing.total);

    const stockReturn = await planSale(context, {
      owner: { column: 'invoiceId', id },
      kind: 'return',
      lines: input.isStockReturned
        ? await resolveReturnedLines(context, invoiceId, lines)
        : [],
      businessId: business.id,
      baseCurrency: business.baseCurrency,
      date,
    });
    const creditNote: Invoice = {
      ...invoice,
      ...DRAFT_FIELDS,
      ...pricing,
      id,
      kind: 'creditNote',
      status: 'issued',
      number: await takeDocumentNumber(context, business, 'creditNote'),
      parentId: invoiceId,
      parties: invoice.parties,
      logoFileId: invoice.logoFileId,
      soldItemsCost: stockReturn.cost,
      issueDate: date,
      dueDate: date,
      notes: input.notes,
      createdAt: context.now,
    };
    await upsertInvoice(db, creditNote);
    await replaceInvoiceLines(db, id, lines);
    await storeSale(context, stockReturn);
    await recordEvent(context, id, 'created');
    await addSettlement(context, invoice, {
      kind: 'creditNote',
      creditNoteId: id,
      amount: creditNote.total,
      date,
    });
    return creditNote;
  },
);
