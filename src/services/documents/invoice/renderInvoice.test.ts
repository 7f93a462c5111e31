import { extractBodyText } from '../../../../test/support/htmlText';
import {
  createLine,
  createTestBooks,
} from '../../../../test/support/testBooks';
import { saveBusiness } from '../../commands/businesses';
import { saveContact } from '../../commands/contacts';
import { voidInvoice } from '../../commands/invoices/invoiceStatus';
import { renderInvoice } from './renderInvoice';

const LINES = [createLine('1', '100')];

let books;

beforeEach(async () => {
  books = await createTestBooks({ paymentLink: 'https://pay.example/studio' });
});

function renderRecord({ id }, kind = 'invoice') {
  return renderInvoice(books.services, { kind, id });
}

async function renderText(invoice, kind?) {
  return extractBodyText((await renderRecord(invoice, kind)).html);
}

function editBusiness(changes) {
  const { id, name, baseCurrency } = books.business;
  return saveBusiness(books.services, { id, name, baseCurrency, ...changes });
}

async function setLogo(base64) {
  const path = `cache/${base64}.png`;
  await books.services.files.write(path, base64, 'base64');
  const logo = { path, name: 'logo.png', mimeType: 'image/png', sizeBytes: 3 };
  await editBusiness({ logo });
}

function creditInvoice({ id }, amount) {
  return books.creditInvoice(id, [createLine('1', amount)]);
}

describe('totals', () => {
  test('each tax rate has a row with its discounted net amount', async () => {
    const lines = [...LINES, createLine('1', '100', { taxPct: '7' })];
    const draft = await books.addDraft(lines, { taxPct: '19', discount: '20' });
    expect(await renderText(draft)).toContain(
      'Subtotal $200.00 Discount -$20.00 Tax 19% on $90.00 $17.10 Tax 7% on $90.00 $6.30 Total $203.40',
    );
  });

  test('included tax follows the total', async () => {
    const draft = await books.addDraft([createLine('1', '15')], {
      taxPct: '19',
      isTaxIncluded: true,
    });
    expect(await renderText(draft)).toContain(
      'Total $15.00 Includes Tax 19% on $12.61 $2.39',
    );
  });

  test('a rounding row makes the printed lines add up', async () => {
    const draft = await books.addDraft(
      Array(3).fill(createLine('0.5', '33.33')),
    );
    expect(await renderText(draft)).toContain(
      'Subtotal $50.01 Rounding -$0.01 Total $50.00',
    );
  });

  test('a credit after payment shows its refund', async () => {
    const invoice = await books.sendInvoice(LINES);
    await books.payInvoice(invoice.id);
    await creditInvoice(invoice, '30');
    expect(await renderText(invoice)).toContain(
      'Total $100.00 Paid on Jun 15, 2026 -$100.00 Credit note CN-0001 -$30.00 Refunded $30.00 Balance due $0.00',
    );
  });
});

describe('parties', () => {
  test('the business supplies its title, tax label and footer', async () => {
    await editBusiness({
      invoiceTitle: 'Tax invoice',
      taxLabel: 'VAT',
      invoiceFooter: 'Registered in Wales',
    });
    const draft = await books.addDraft(LINES, { taxPct: '20' });
    expect(await renderText(draft)).toMatch(
      /Tax invoice INV-0001.*VAT 20%.*Registered in Wales$/,
    );
  });

  test('editing the client changes a draft but not a sent invoice', async () => {
    const sent = await books.sendInvoice(LINES);
    const draft = await books.addDraft(LINES);
    await saveContact(books.services, { ...books.client, name: 'Zenith' });
    expect(await renderText(sent)).toContain('Bill to Acme');
    expect(await renderText(draft)).toContain('Bill to Zenith');
  });

  test('replacing the logo changes a draft but not a sent invoice', async () => {
    await setLogo('AAAA');
    const sent = await books.sendInvoice(LINES);
    const draft = await books.addDraft(LINES);
    await setLogo('BBBB');
    expect((await renderRecord(sent)).html).toContain('base64,AAAA');
    expect((await renderRecord(draft)).html).toContain('base64,BBBB');
  });

  test('the business name replaces a logo whose file is missing', async () => {
    await setLogo('AAAA');
    const invoice = await books.sendInvoice(LINES);
    await books.services.files.remove('data/files');
    expect(await renderText(invoice)).toMatch(/^Studio Invoice/);
  });
});

describe('kinds and statuses', () => {
  test('a draft asks for its total', async () => {
    expect(await renderText(await books.addDraft(LINES))).toMatch(
      /Amount due \(USD\) \$100\.00.*How to pay/,
    );
  });

  test.each([
    ['Paid', invoice => books.payInvoice(invoice.id)],
    ['Void', invoice => voidInvoice(books.services, invoice)],
  ])(
    'an invoice stamped %s asks for no payment',
    async (stamp, closeInvoice) => {
      const invoice = await books.sendInvoice(LINES);
      await closeInvoice(invoice);
      const text = await renderText(invoice);
      expect(text).toContain(`INV-0001 ${stamp}`);
      expect(text).not.toMatch(/Amount due|How to pay/);
    },
  );

  test('a quote has an expiry date and asks for no payment', async () => {
    const text = await renderText(
      await books.addDraft(LINES, { kind: 'quote' }),
    );
    expect(text).toMatch(/Quote QUO-0001.*Valid until Jun 29, 2026/);
    expect(text).not.toMatch(/Amount due|How to pay/);
  });

  test('a credit note names its invoice', async () => {
    const creditNote = await creditInvoice(
      await books.sendInvoice(LINES),
      '30',
    );
    expect(await renderText(creditNote)).toMatch(
      /Credit note CN-0001.*applies to invoice INV-0001 of Jun 15, 2026/,
    );
  });

  test('a reminder states the overdue balance', async () => {
    const invoice = await books.sendInvoice(LINES);
    await books.payInvoice(invoice.id, { amount: '40' });
    books.services.clock.setTime('2026-07-02T10:00');
    expect(await renderText(invoice, 'reminder')).toMatch(
      /Reminder Invoice INV-0001.*\$60\.00 is 3 days overdue/,
    );
  });
});

test('the cover message is addressed to the client', async () => {
  await saveContact(books.services, {
    ...books.client,
    email: 'ap@acme.example',
  });
  expect(await renderRecord(await books.addDraft(LINES))).toMatchObject({
    recipientEmail: 'ap@acme.example',
    subject: 'Invoice INV-0001 from Studio',
    message: expect.stringMatching(/^Hello Acme,.*\$100\.00 is due by Jun 29/s),
  });
});

test('a reminder goes to an address that was corrected after sending', async () => {
  const invoice = await books.sendInvoice(LINES);
  await saveContact(books.services, {
    ...books.client,
    email: 'new@acme.example',
  });
  const reminder = await renderRecord(invoice, 'reminder');
  expect(reminder.recipientEmail).toBe('new@acme.example');
});

test('a reminder does not go to a contact that the invoice does not name', async () => {
  const invoice = await books.sendInvoice(LINES);
  await saveContact(books.services, {
    ...books.client,
    name: 'Zenith',
    email: 'ap@zenith.example',
  });
  const reminder = await renderRecord(invoice, 'reminder');
  expect(reminder.recipientEmail).toBeUndefined();
});
