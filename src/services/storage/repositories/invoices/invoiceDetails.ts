import type { Invoice } from '../../../../domain/invoices/invoice';
import type { InvoiceDetails } from '../../../../domain/invoices/invoiceDetails';
import type { Database } from '../../schema';
import { getContact } from '../contacts';
import { getProject } from '../projects';
import { listOwnedTransactions } from '../transactions/transactions';
import {
  getInvoice,
  listChildDocuments,
  listInvoiceEvents,
  listInvoiceLines,
} from './invoices';
import { listSettlements } from './settlements';

async function findClientName(db: Database, { parties, contactId }: Invoice) {
  if (parties) {
    return parties.client.name;
  }
  return contactId ? (await getContact(db, contactId)).name : null;
}

export async function getInvoiceDetails(
  db: Database,
  id: string,
): Promise<InvoiceDetails> {
  const invoice = await getInvoice(db, id);
  const { parentId, projectId } = invoice;
  return {
    invoice,
    lines: await listInvoiceLines(db, id),
    events: await listInvoiceEvents(db, id),
    settlements: await listSettlements(db, id),
    transactions: await listOwnedTransactions(db, 'invoiceId', invoice),
    parent: parentId ? await getInvoice(db, parentId) : null,
    children: await listChildDocuments(db, id),
    clientName: await findClientName(db, invoice),
    projectName: projectId ? (await getProject(db, projectId)).name : null,
  };
}
