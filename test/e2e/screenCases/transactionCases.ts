import { getTextbox } from '../support/controls';
import { openSampleBooks } from './openSampleBooks';
import {
  closeSheet,
  createScreenCase,
  pressBack,
  pressButton,
  pressDialogButton,
  pressMoreRow,
  pressRadio,
  pressTab,
  waitForText,
} from './screenCase';

function searchTransactions(text: string) {
  return page => getTextbox(page, 'Search transactions').fill(text);
}

export const transactionCases = [
  createScreenCase('Transactions', openSampleBooks, pressTab('Transactions')),
  createScreenCase('Transactions: filters', pressButton('Filters')),
  createScreenCase(
    'TransactionEditor',
    closeSheet,
    pressButton('Add transaction'),
    page => getTextbox(page, 'Amount').fill('18.50+6'),
  ),
  createScreenCase(
    'TransactionEditor: category picker',
    pressButton('All categories'),
  ),
  createScreenCase(
    'TransactionEditor: income',
    closeSheet,
    pressRadio('Income'),
    pressButton('More details'),
  ),
  createScreenCase('TransactionEditor: discard dialog', pressBack),
  createScreenCase(
    'TransactionEditor: pending income',
    pressDialogButton('Discard'),
    searchTransactions('Lettering'),
    pressButton(/Lettering workshop/),
  ),
  createScreenCase(
    'TransactionEditor: receipt sheet',
    pressButton('Mark received'),
  ),
  createScreenCase(
    'TransactionEditor: delete dialog',
    closeSheet,
    pressButton('Delete'),
  ),
  createScreenCase(
    'TransactionEditor: invoice payment',
    pressDialogButton('Cancel'),
    pressBack,
    searchTransactions('Harbor'),
    pressButton(/^Harbor.*INV-/),
  ),
  createScreenCase(
    'Transactions: no matches',
    pressBack,
    searchTransactions('zebra'),
    waitForText('No matching transactions'),
  ),
  createScreenCase('Recurrences', pressMoreRow('Recurring')),
  createScreenCase('RecurrenceEditor', pressButton(/Monthly/)),
  createScreenCase('RecurrenceEditor: delete dialog', pressButton('Delete')),
];
