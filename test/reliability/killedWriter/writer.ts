// Saves until it is killed. Prints the id of each save after the save resolves.
import fs from 'node:fs';
import { markInvoiceSent } from '../../../src/services/commands/invoices/invoiceStatus';
import { recordPayment } from '../../../src/services/commands/invoices/payments';
import { saveInvoice } from '../../../src/services/commands/invoices/saveInvoice';
import { saveTransaction } from '../../../src/services/commands/transactions/saveTransaction';
import { openServices } from '../../../src/services/services';
import { createNodeDevice, TODAY } from '../../standIns/nodeDevice';
import { PICKED_FILE } from '../support/sandbox';

const [directory, businessId, contactId, itemId] = process.argv.slice(2);

function printLine(text: string) {
  fs.writeSync(1, `${text}\n`);
}

async function saveSale(services) {
  const sale = await saveTransaction(services, {
    businessId,
    type: 'income',
    amount: '10',
    date: TODAY,
    notes: 'Market stall',
    soldItems: [{ itemId, quantity: 1 }],
    attachments: [PICKED_FILE],
  });
  printLine(sale.id);
}

async function savePaidInvoice(services) {
  const invoice = await saveInvoice(services, {
    businessId,
    contactId,
    issueDate: TODAY,
    dueDate: TODAY,
    lines: [{ description: 'Mug', quantity: '1', unitPrice: '10', itemId }],
  });
  printLine(invoice.id);
  await markInvoiceSent(services, invoice);
  const payment = await recordPayment(services, {
    invoiceId: invoice.id,
    date: TODAY,
    fee: '1',
  });
  printLine(payment.transactionId);
}

async function runWriter() {
  printLine('started');
  const services = await openServices(createNodeDevice(directory));
  for (;;) {
    await saveSale(services);
    await savePaidInvoice(services);
  }
}

runWriter();
