import type { ContactSummary } from '../../../domain/contact';
import type { IsoDate } from '../../../domain/dates/isoDate';
import { assertExact, sumAmounts } from '../../../domain/money/money';
import type { Database } from '../schema';
import { getContact } from './contacts';
import { listInvoiceTotals } from './invoicePages';
import { listFilterTotals } from './transactionTotals';

export async function getContactSummary(
  db: Database,
  id: string,
  today: IsoDate,
): Promise<ContactSummary> {
  const contact = await getContact(db, id);
  const filter = { businessIds: [contact.businessId], contactId: id };
  // One business has one base currency, so each list has at most one total.
  const [income] = await listFilterTotals(
    db,
    { ...filter, type: 'income' },
    today,
  );
  const [expenses] = await listFilterTotals(
    db,
    { ...filter, type: 'expense' },
    today,
  );
  const [invoices] = await listInvoiceTotals(db, filter, today);
  const pendingIncome = income?.pendingIncome ?? 0;
  const unpaidInvoices = invoices?.unpaid ?? 0;

  return {
    ...contact,
    received: income?.amount ?? 0,
    paid: assertExact(-(expenses?.amount ?? 0)),
    pendingIncome,
    unpaidInvoices,
    outstanding: sumAmounts([pendingIncome, unpaidInvoices]),
  };
}
