import { chooseInvoiceAction } from '../support/invoices';
import { openSampleBooks } from './openSampleBooks';
import {
  closeSheet,
  createScreenCase,
  pressBack,
  pressButton,
  pressRadio,
  pressTab,
} from './screenCase';

function pressMenuAction(name: string) {
  return page => chooseInvoiceAction(page, name);
}

export const invoiceCases = [
  createScreenCase('Invoices', openSampleBooks, pressTab('Invoices')),
  createScreenCase('InvoiceDetail', pressButton(/^Juniper Books.*overdue/)),
  createScreenCase('InvoiceDetail: action menu', pressButton('More actions')),
  createScreenCase(
    'InvoiceDetail: payment sheet',
    pressButton('Record a part payment'),
    pressButton('Add a bank fee'),
  ),
  createScreenCase(
    'InvoiceDetail: write-off sheet',
    closeSheet,
    pressMenuAction('Write off'),
  ),
  createScreenCase(
    'InvoiceEditor: credit note',
    closeSheet,
    pressMenuAction('Issue a credit note'),
  ),
  createScreenCase(
    'RecurrenceEditor: invoice',
    pressBack,
    pressMenuAction('Repeat'),
  ),
  createScreenCase(
    'InvoiceDetail: draft',
    pressBack,
    pressBack,
    pressButton(/INV-.*Draft/),
  ),
  createScreenCase('DocumentPreview', pressButton('Preview'), page =>
    page.getByRole('img', { name: /^Page 1 of/ }).waitFor(),
  ),
  createScreenCase('InvoiceEditor', pressBack, pressMenuAction('Edit draft')),
  createScreenCase(
    'InvoiceDetail: quote',
    pressBack,
    pressBack,
    pressRadio('Quotes'),
    pressButton(/-0001 · /),
  ),
];
