import { expect, test } from '@playwright/test';
import { decodeQrCode, printInvoicePdf } from './support/invoicePdf';
import {
  countPdfPages,
  countPixels,
  extractPdfText,
  renderPdfPage,
} from './support/pdf';

const LINES = [{ description: 'Design', unitPrice: '100' }];

function createLabels(count: number) {
  return Array.from({ length: count }, (_, index) => `Task ${index + 1}.`);
}

async function printDescription(description: string, fields = {}) {
  const lines = [{ description, unitPrice: '1' }];
  return extractPdfText(await printInvoicePdf({ lines, ...fields }));
}

test('one line fits on one page', async () => {
  expect(await countPdfPages(await printInvoicePdf({ lines: LINES }))).toBe(1);
});

test('the summary is printed on the brand color', async () => {
  const brandColor = '#7C3AED';
  const pdf = await printInvoicePdf({ lines: LINES, business: { brandColor } });
  expect(countPixels(await renderPdfPage(pdf), brandColor)).toBeGreaterThan(
    40_000,
  );
});

test('60 lines appear once each, followed by one total', async () => {
  const labels = createLabels(60);
  const lines = labels.map(description => ({ description, unitPrice: '10' }));
  const text = await extractPdfText(await printInvoicePdf({ lines }));
  expect(text.match(/Task \d+\.|Total \S+/g)).toEqual([
    ...labels,
    'Total $600.00',
  ]);
});

test('each page carries the invoice number and its page number', async () => {
  const text = await printDescription(createLabels(60).join('\n'));
  expect(text.match(/Invoice · INV-0001|\d \/ \d/g).sort()).toEqual([
    '1 / 2',
    '2 / 2',
    'Invoice · INV-0001',
    'Invoice · INV-0001',
  ]);
});

test('CSS syntax in a title prints as text in the page margin', async () => {
  const invoiceTitle = `Bill';}\\</style>`;
  const text = await printDescription('Design', { business: { invoiceTitle } });
  expect(text).toContain(`${invoiceTitle} · INV-0001`);
});

test('a 90-line description continues across pages', async () => {
  const labels = createLabels(90);
  const text = await printDescription(labels.join('\n'));
  expect(text.match(/Task \d+\./g)).toEqual(labels);
});

test('a 200-character word wraps without losing characters', async () => {
  const fragments = (await printDescription('z'.repeat(200))).match(/z+/g);
  expect(fragments.length).toBeGreaterThan(1);
  expect(fragments.join('')).toHaveLength(200);
});

test('markup characters print as text', async () => {
  const text = await printDescription('Cable <2 m <b>red</b>', {
    clientName: 'Oak & "Elm"',
  });
  expect(text).toContain('Oak & "Elm"');
  expect(text).toContain('Cable <2 m <b>red</b>');
});

test('the QR code of a euro reminder is a SEPA transfer of the balance', async () => {
  const iban = 'DE89370400440532013000';
  const pdf = await printInvoicePdf({
    kind: 'reminder',
    business: { name: 'Töpferei', baseCurrency: 'EUR', iban },
    lines: LINES,
    paidAmount: '40',
  });
  expect(await decodeQrCode(pdf)).toBe(
    `BCD\n002\n1\nSCT\n\nTöpferei\n${iban}\nEUR60.00\n\n\nINV-0001`,
  );
});

test('the QR code of a rupee invoice is a UPI request', async () => {
  const business = { baseCurrency: 'INR', upiId: 'studio@bank' };
  const pdf = await printInvoicePdf({ business, lines: LINES });
  expect(await decodeQrCode(pdf)).toBe(
    'upi://pay?pa=studio@bank&pn=Studio&am=100.00&cu=INR&tn=INV-0001',
  );
});

test('the QR code of a dollar invoice is the payment link', async () => {
  const paymentLink = 'https://pay.example/studio?a=1&b=2';
  const pdf = await printInvoicePdf({
    business: { paymentLink },
    lines: LINES,
  });
  expect(await decodeQrCode(pdf)).toBe(paymentLink);
});
