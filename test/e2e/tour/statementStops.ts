import { createFirstBusiness } from '../support/books';
import { getTextbox } from '../support/controls';
import { chooseStatement, createStatementFile } from '../support/statements';
import {
  closeSheet,
  createStop,
  pressBack,
  pressButton,
  waitForText,
} from './tour';

const PDF_FILE = createStatementFile(['%PDF-1.7'], 'statement.pdf');

// The ambiguous dates and the second currency each add a step to the import.
const CSV_FILE = createStatementFile([
  'Date,Payee,Amount,Currency',
  '03/04/2026,Corner Cafe,-4.80,USD',
  '04/04/2026,Hotel Bellevue,-200.00,EUR',
  '05/04/2026,Acme Ltd,1250.00,USD',
]);

export const statementStops = [
  createStop(
    'StatementReview: unreadable file',
    createFirstBusiness,
    page => chooseStatement(page, PDF_FILE),
    waitForText('This file cannot be imported'),
  ),
  createStop(
    'StatementReview: question',
    pressBack,
    page => chooseStatement(page, CSV_FILE),
    waitForText('Day first'),
  ),
  createStop(
    'StatementReview: rates',
    pressButton('Day first'),
    waitForText('One row is in EUR'),
  ),
  createStop(
    'StatementReview',
    page => getTextbox(page, 'Exchange rate').fill('1.1'),
    pressButton('Continue'),
    waitForText('Import 3 rows'),
  ),
  createStop('StatementReview: row sheet', pressButton(/^Corner Cafe/)),
  createStop(
    'StatementReview: columns',
    closeSheet,
    pressButton('Correct columns'),
  ),
  createStop(
    'StatementReview: result',
    pressBack,
    pressButton('Import 3 rows'),
    waitForText('Import finished'),
  ),
  createStop('StatementImports', pressButton('Done')),
  createStop('StatementImports: undo sheet', pressButton(/^Undo/)),
];
