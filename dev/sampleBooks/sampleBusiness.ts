import type { BusinessInput } from '../../src/domain/business';
import { addDays, type IsoDate } from '../../src/domain/dates/isoDate';
import type { InvoiceInput } from '../../src/domain/invoices/invoiceInput';
import type { TransactionInput } from '../../src/domain/transactions/transactionInput';
import { saveBusiness } from '../../src/services/commands/businesses';
import { saveContact } from '../../src/services/commands/contacts';
import type { CommandContext } from '../../src/services/commands/defineCommand';
import { markInvoiceSent } from '../../src/services/commands/invoices/invoiceStatus';
import { recordPayment } from '../../src/services/commands/invoices/payments';
import { saveInvoice } from '../../src/services/commands/invoices/saveInvoice';
import { saveTransaction } from '../../src/services/commands/transactions/saveTransaction';
import { listCategories } from '../../src/services/storage/repositories/categories';

export interface Simulation {
  businessId: string;
  /** Records one day's activity. `context.today` is that day. */
  recordDay(context: CommandContext, daysAgo: number): Promise<void>;
}

type SampleTransaction = Partial<TransactionInput> & {
  amount: string;
  vendor?: string;
};
type SampleInvoice = Pick<InvoiceInput, 'contactId' | 'lines'> &
  Partial<InvoiceInput>;

/** Creates a business, with shortcuts to the commands that fill its books. */
export async function createSampleBusiness(
  setupContext: CommandContext,
  input: BusinessInput,
) {
  const business = await saveBusiness(setupContext, input);
  const businessId = business.id;
  const categories = await listCategories(setupContext.db, [businessId]);
  const vendorIds = new Map<string, string>();
  const expectedPayments: {
    date: IsoDate;
    invoiceId: string;
    fxRateToBase: string;
  }[] = [];

  async function ensureVendor(context: CommandContext, name: string) {
    const id =
      vendorIds.get(name) ??
      (await saveContact(context, { businessId, kind: 'vendor', name })).id;
    vendorIds.set(name, id);
    return id;
  }

  async function addTransaction(
    context: CommandContext,
    categoryName: string,
    { vendor, ...fields }: SampleTransaction,
  ) {
    const category = categories.find(({ name }) => name === categoryName)!;
    return saveTransaction(context, {
      businessId,
      type: category.type,
      categoryId: category.id,
      isDeductible: category.isDeductibleByDefault,
      contactId: vendor && (await ensureVendor(context, vendor)),
      date: context.today,
      ...fields,
    });
  }

  function addDraft(context: CommandContext, fields: SampleInvoice) {
    const issueDate = context.today;
    const dueDate = addDays(issueDate, business.paymentTermsDays);
    return saveInvoice(context, { businessId, issueDate, dueDate, ...fields });
  }

  /** Without `daysToPay` the invoice stays unpaid. */
  async function sendInvoice(
    context: CommandContext,
    fields: SampleInvoice,
    daysToPay?: number,
  ) {
    const invoice = await markInvoiceSent(
      context,
      await addDraft(context, fields),
    );
    if (daysToPay) {
      const { id: invoiceId, fxRateToBase } = invoice;
      expectedPayments.push({
        date: addDays(context.today, daysToPay),
        invoiceId,
        fxRateToBase,
      });
    }
    return invoice;
  }

  async function recordDuePayments(
    context: CommandContext,
    categoryName: string,
  ) {
    const categoryId = categories.find(({ name }) => name === categoryName)?.id;
    for (const payment of expectedPayments.filter(
      ({ date }) => date === context.today,
    )) {
      await recordPayment(context, { ...payment, categoryId });
    }
  }

  return {
    businessId,
    ensureVendor,
    addTransaction,
    addDraft,
    sendInvoice,
    recordDuePayments,
  };
}
