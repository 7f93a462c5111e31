import { getNextAction, listInvoiceActions } from './invoiceActions';

const PAYMENT = { id: 'payment', kind: 'payment', amount: 100 };

function createSubject(kind, status, fields = {}) {
  const balance = kind === 'invoice' && status === 'sent' ? 100 : 0;
  const invoice = { kind, status, total: 100, balance };
  return { invoice, settlements: [], children: [], ...fields };
}

test.each([
  ['invoice', 'draft', 'send'],
  ['invoice', 'sent', 'markPaid'],
  ['invoice', 'paid', 'share'],
  ['invoice', 'void', 'share'],
  ['quote', 'draft', 'send'],
  ['quote', 'sent', 'convert'],
  ['quote', 'accepted', 'convert'],
  ['quote', 'declined', 'duplicate'],
  ['creditNote', 'issued', 'share'],
])(
  'the next action of the kind %s in the status %s is %s',
  (kind, status, expected) => {
    const subject = createSubject(kind, status);
    expect(getNextAction(subject)).toBe(expected);
    expect(listInvoiceActions(subject)).toContain(expected);
  },
);

test('a sent invoice cannot be deleted', () => {
  expect(listInvoiceActions(createSubject('invoice', 'sent'))).not.toContain(
    'delete',
  );
});

test('an invoice with a payment cannot be voided', () => {
  const settlements = [{ ...PAYMENT, amount: 40 }];
  expect(
    listInvoiceActions(createSubject('invoice', 'sent', { settlements })),
  ).not.toContain('void');
});

test('a refunded invoice cannot return to sent', () => {
  const settlements = [
    PAYMENT,
    { id: 'credit', kind: 'creditNote', amount: 10 },
  ];
  expect(
    listInvoiceActions(createSubject('invoice', 'paid', { settlements })),
  ).not.toContain('returnToSent');
});

test.each([
  ['draft', 'openInvoice'],
  ['void', 'convert'],
])(
  'the next action of a quote whose invoice is %s is %s',
  (status, expected) => {
    const children = [{ kind: 'invoice', status }];
    expect(
      getNextAction(createSubject('quote', 'accepted', { children })),
    ).toBe(expected);
  },
);
