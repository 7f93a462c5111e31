import { test } from '@playwright/test';
import jsQR from 'jsqr';
import { printPdf } from '../../../dev/server/printPdf.mts';
import { saveBusiness } from '../../../src/services/commands/businesses';
import { saveContact } from '../../../src/services/commands/contacts';
import { markInvoiceSent } from '../../../src/services/commands/invoices/invoiceStatus';
import { recordPayment } from '../../../src/services/commands/invoices/payments';
import { saveInvoice } from '../../../src/services/commands/invoices/saveInvoice';
import { PAGE_MARGIN_POINTS } from '../../../src/services/device/pdfPrinter';
import { renderDocument } from '../../../src/services/documents/renderDocument';
import { openServices } from '../../../src/services/services';
import { createNodeDevice, TODAY } from '../../standIns/nodeDevice';
import { renderPdfPage } from './pdf';

async function addSentInvoice(
  services,
  { business, clientName = 'Acme', lines, paidAmount },
) {
  const { id: businessId } = await saveBusiness(services, {
    name: 'Studio',
    baseCurrency: 'USD',
    ...business,
  });
  const client = await saveContact(services, {
    businessId,
    kind: 'client',
    name: clientName,
  });
  const { id } = await saveInvoice(services, {
    businessId,
    contactId: client.id,
    issueDate: TODAY,
    dueDate: TODAY,
    lines: lines.map(line => ({ quantity: '1', ...line })),
  });
  await markInvoiceSent(services, { id });
  if (paidAmount) {
    await recordPayment(services, {
      invoiceId: id,
      amount: paidAmount,
      date: TODAY,
    });
  }
  return id;
}

/** Creates an invoice through the commands and prints it in Chromium. */
export async function printInvoicePdf({ kind = 'invoice', ...fields }) {
  const services = await openServices(
    createNodeDevice(test.info().outputPath()),
  );
  try {
    const id = await addSentInvoice(services, fields);
    const { html } = await renderDocument(services, { kind, id });
    return await printPdf({
      html,
      paperSize: 'A4',
      marginPoints: PAGE_MARGIN_POINTS,
    });
  } finally {
    await services.db.destroy();
  }
}

export async function decodeQrCode(pdf: Buffer) {
  const { pixels, width, height } = await renderPdfPage(pdf);
  return jsQR(new Uint8ClampedArray(pixels), width, height)?.data;
}
