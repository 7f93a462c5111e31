import { getRoutesAfterSending } from './routesAfterSending';

const list = { name: 'Invoices' };
const editor = { name: 'InvoiceEditor' };
const preview = { name: 'DocumentPreview' };
const detail = { name: 'InvoiceDetail', params: { id: 'sent' } };
const otherDetail = { name: 'InvoiceDetail', params: { id: 'other' } };

test.each([
  ['a new invoice', [list, editor, preview], [list, detail]],
  ['a saved draft', [list, detail, preview], [list, detail]],
  ['an edited draft', [list, detail, editor, preview], [list, detail]],
  ['a duplicate', [otherDetail, editor, preview], [otherDetail, detail]],
])(
  'sending %s from its preview ends on its own screen',
  (_, routes, expected) => {
    expect(getRoutesAfterSending(routes, 'sent')).toEqual(expected);
  },
);
