import { test } from '@playwright/test';
import jsQR from 'jsqr';
import { printPdf } from '../../../dev/server/printPdf.mts';
import { saveContact } from '../../../src/services/commands/contacts';
import { PAGE_MARGIN_POINTS } from '../../../src/services/device/pdfPrinter';
import { renderDocument } from '../../../src/services/documents/renderDocument';
import { openServices } from '../../../src/services/services';
import { createNodeDevice } from '../../standIns/nodeDevice';
import { createTestBusiness } from '../../support/testBusiness';
import { renderPdfPage } from './pdf';

async function storeSentInvoice(
  services,
  { business, clientName = 'Acme', lines, paidAmount },
) {
  const books = await createTestBusiness(services, business);
  await saveContact(services, { ...books.client, name: clientName });
  const { id } = await books.sendInvoice(
    lines.map(line => ({ quantity: '1', ...line })),
  );
  if (paidAmount) {
    await books.payInvoice(id, { amount: paidAmount });
  }
  return id;
}

/** Creates an invoice through the commands and prints it in Chromium. */
export async function printInvoicePdf({ kind = 'invoice', ...fields }) {
  const services = await openServices(
    createNodeDevice(test.info().outputPath()),
  );
  try {
    const id = await storeSentInvoice(services, fields);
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
