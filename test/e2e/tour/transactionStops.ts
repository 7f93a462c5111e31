import { getTextbox } from '../support/controls';
import { openSampleBooks } from './openSampleBooks';
import {
  closeSheet,
  createStop,
  pressBack,
  pressButton,
  pressDialogButton,
  pressMoreRow,
  pressRadio,
  pressTab,
  waitForText,
} from './tour';

function searchTransactions(text: string) {
  return page => getTextbox(page, 'Search transactions').fill(text);
}

export const transactionStops = [
  createStop('Transactions', openSampleBooks, pressTab('Transactions')),
  createStop('Transactions: filters', pressButton('Filters')),
  createStop(
    'TransactionEditor',
    closeSheet,
    pressButton('Add transaction'),
    page => getTextbox(page, 'Amount').fill('18.50+6'),
  ),
  createStop(
    'TransactionEditor: category picker',
    pressButton('All categories'),
  ),
  createStop(
    'TransactionEditor: income',
    closeSheet,
    pressRadio('Income'),
    pressButton('More details'),
  ),
  createStop('TransactionEditor: discard dialog', pressBack),
  createStop(
    'TransactionEditor: pending income',
    pressDialogButton('Discard'),
    searchTransactions('Lettering'),
    pressButton(/Lettering workshop/),
  ),
  createStop('TransactionEditor: receipt sheet', pressButton('Mark received')),
  createStop(
    'TransactionEditor: delete dialog',
    closeSheet,
    pressButton('Delete'),
  ),
  createStop(
    'TransactionEditor: invoice payment',
    pressDialogButton('Cancel'),
    pressBack,
    searchTransactions('Harbor'),
    pressButton(/^Harbor.*INV-/),
  ),
  createStop(
    'Transactions: no matches',
    pressBack,
    searchTransactions('zebra'),
    waitForText('No matching transactions'),
  ),
  createStop('Recurrences', pressMoreRow('Recurring')),
  createStop('RecurrenceEditor', pressButton(/Monthly/)),
  createStop('RecurrenceEditor: delete dialog', pressButton('Delete')),
];
