import { chooseInvoiceAction } from '../support/invoices';
import { openSampleBooks } from './openSampleBooks';
import {
  closeSheet,
  createStop,
  pressBack,
  pressButton,
  pressRadio,
  pressTab,
} from './tour';

function pressMenuAction(name: string) {
  return page => chooseInvoiceAction(page, name);
}

export const invoiceStops = [
  createStop('Invoices', openSampleBooks, pressTab('Invoices')),
  createStop('InvoiceDetail', pressButton(/^Juniper Books.*overdue/)),
  createStop('InvoiceDetail: action menu', pressButton('More actions')),
  createStop(
    'InvoiceDetail: payment sheet',
    pressButton('Record a part payment'),
    pressButton('Add a bank fee'),
  ),
  createStop(
    'InvoiceDetail: write-off sheet',
    closeSheet,
    pressMenuAction('Write off'),
  ),
  createStop(
    'InvoiceEditor: credit note',
    closeSheet,
    pressMenuAction('Issue a credit note'),
  ),
  createStop('RecurrenceEditor: invoice', pressBack, pressMenuAction('Repeat')),
  createStop(
    'InvoiceDetail: draft',
    pressBack,
    pressBack,
    pressButton(/INV-.*Draft/),
  ),
  createStop('DocumentPreview', pressButton('Preview'), page =>
    page.getByRole('img', { name: /^Page 1 of/ }).waitFor(),
  ),
  createStop('InvoiceEditor', pressBack, pressMenuAction('Edit draft')),
  createStop(
    'InvoiceDetail: quote',
    pressBack,
    pressBack,
    pressRadio('Quotes'),
    pressButton(/-0001 · /),
  ),
];
