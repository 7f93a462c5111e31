import type { Invoice } from '../../../domain/invoices/invoice';
import { getBusiness } from '../../storage/repositories/businesses';
import { readParties } from '../../storage/repositories/invoices/invoiceParties';
import {
  listInvoiceLines,
  upsertInvoice,
} from '../../storage/repositories/invoices/invoices';
import type { CommandContext } from '../defineCommand';
import { planSale, storeSale } from '../stock/sales';
import { toSoldLines } from './documentSteps';
import { reconcileInvoice } from './reconcileInvoice';

/**
 * Makes a sent or corrected document binding. It copies both parties' details
 * and, for an invoice, takes the stock, captures its cost and sets the balance.
 */
export async function issueDocument(
  context: CommandContext,
  document: Invoice,
): Promise<Invoice> {
  const { db } = context;
  const business = await getBusiness(db, document.businessId);
  const issued = {
    ...document,
    parties: await readParties(db, business, document.contactId),
    logoFileId: business.logoFileId,
  };
  if (issued.kind === 'quote') {
    await upsertInvoice(db, issued);
    return issued;
  }

  const sale = await planSale(context, {
    owner: { column: 'invoiceId', id: issued.id },
    kind: 'sale',
    lines: toSoldLines(await listInvoiceLines(db, issued.id)),
    businessId: business.id,
    baseCurrency: business.baseCurrency,
    date: issued.issueDate,
  });
  await storeSale(context, sale);
  return reconcileInvoice(context, { ...issued, soldItemsCost: sale.cost });
}
