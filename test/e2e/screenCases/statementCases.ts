import { createFirstBusiness } from '../support/books';
import { getTextbox } from '../support/controls';
import { chooseStatement, createStatementFile } from '../support/statements';
import {
  closeSheet,
  createScreenCase,
  pressBack,
  pressButton,
  waitForText,
} from './screenCase';

const PDF_FILE = createStatementFile(['%PDF-1.7'], 'statement.pdf');

// The ambiguous dates and the second currency each add a step to the import.
const CSV_FILE = createStatementFile([
  'Date,Payee,Amount,Currency',
  '03/04/2026,Corner Cafe,-4.80,USD',
  '04/04/2026,Hotel Bellevue,-200.00,EUR',
  '05/04/2026,Acme Ltd,1250.00,USD',
]);

export const statementCases = [
  createScreenCase(
    'StatementReview: unreadable file',
    createFirstBusiness,
    page => chooseStatement(page, PDF_FILE),
    waitForText('This file cannot be imported'),
  ),
  createScreenCase(
    'StatementReview: question',
    pressBack,
    page => chooseStatement(page, CSV_FILE),
    waitForText('Day first'),
  ),
  createScreenCase(
    'StatementReview: rates',
    pressButton('Day first'),
    waitForText('One row is in EUR'),
  ),
  createScreenCase(
    'StatementReview',
    page => getTextbox(page, 'Exchange rate').fill('1.1'),
    pressButton('Continue'),
    waitForText('Import 3 rows'),
  ),
  createScreenCase('StatementReview: row sheet', pressButton(/^Corner Cafe/)),
  createScreenCase(
    'StatementReview: columns',
    closeSheet,
    pressButton('Correct columns'),
  ),
  createScreenCase(
    'StatementReview: result',
    pressBack,
    pressButton('Import 3 rows'),
    waitForText('Import finished'),
  ),
  createScreenCase('StatementImports', pressButton('Done')),
  createScreenCase('StatementImports: undo sheet', pressButton(/^Undo/)),
];
