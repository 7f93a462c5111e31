import { expect, test } from './support';
import { createFirstBusiness, getTransactionRows } from './support/books';
import {
  answerDialog,
  chooseOption,
  getAlert,
  getButton,
  getDialog,
  getHeading,
  getRadio,
  getTextbox,
  getVisibleText,
  openFromMore,
  openTab,
  saveForm,
} from './support/controls';
import { addSentInvoice, getInvoiceRows } from './support/invoices';
import {
  chooseStatement,
  createStatementFile,
  finishImport,
} from './support/statements';

const BANK_FILE = createStatementFile([
  'Date,Payee,Amount',
  '2026-05-30,Corner Cafe,-2.80',
  '2026-06-01,Corner Cafe,-2.80',
  '2026-06-01,Corner Cafe,-2.80',
  '2026-06-15,ACME LTD,100.00',
]);

async function expectTransactions(page, expectedRows: RegExp[]) {
  await openTab(page, 'Transactions');
  await expect(getTransactionRows(page)).toHaveText(expectedRows);
}

test.beforeEach(({ page }) => createFirstBusiness(page));

test.describe('a statement with the payment of an invoice', () => {
  test.beforeEach(async ({ page }) => {
    await addSentInvoice(page);
    await chooseStatement(page, BANK_FILE);
  });

  test('is reviewed with its total and its match', async ({ page }) => {
    await expect(page.getByLabel('Money out $8.40')).toBeVisible();
    await expect(getButton(page, /^ACME LTD/)).toContainText('Pays INV-0001');
  });

  test('adds a transaction for each row', async ({ page }) => {
    await finishImport(page, 4);

    await expectTransactions(page, [/INV-0001/, /Cafe/, /Cafe/, /Cafe/]);
  });

  test('adds nothing a second time', async ({ page }) => {
    await finishImport(page, 4);
    await chooseStatement(page, BANK_FILE);

    await expect(getRadio(page, 'Already there 4')).toBeVisible();
    await getButton(page, 'Done').click();
    await expect(page.getByLabel('Undo')).toHaveCount(1);
  });

  test('pays the invoice until the import is undone', async ({ page }) => {
    await finishImport(page, 4);
    await openTab(page, 'Invoices');
    await expect(getInvoiceRows(page)).toContainText('Paid');

    await openFromMore(page, 'Import statement');
    await page.getByLabel('Undo').click();
    await answerDialog(page, 'Undo import');

    await expect(getHeading(page, 'Past imports')).toBeHidden();
    await expectTransactions(page, []);
    await openTab(page, 'Invoices');
    await expect(getInvoiceRows(page)).toContainText('Sent');
  });
});

test('asks how an ambiguous date is written, and remembers the answer', async ({
  page,
}) => {
  const header = 'Date,Payee,Amount';
  await chooseStatement(
    page,
    createStatementFile([header, '03/04/2026,Bakery,-4.00']),
  );
  await expect(
    getHeading(page, 'How is the date 03/04/2026 written?'),
  ).toBeVisible();
  await getButton(page, 'Day first').click();
  await expect(getButton(page, /^Bakery/)).toContainText('Apr 3');
  await finishImport(page, 1);

  await chooseStatement(
    page,
    createStatementFile([header, '02/05/2026,Garage,-9.00']),
  );
  await expect(getButton(page, /^Garage/)).toContainText('May 2');
});

test('asks whether a dated sum is a total, and leaves it out', async ({
  page,
}) => {
  await chooseStatement(
    page,
    createStatementFile([
      'Statement for May 2026',
      'Date,Payee,Amount',
      '02 May,Invoice 12,100.00',
      '09 May,Bakery,-4.00',
      '16 May,Garage,-9.50',
      '31 May,Spent this month,-13.50',
    ]),
  );
  await expect(
    getHeading(
      page,
      'Is “Spent this month” a balance or total, or a real entry?',
    ),
  ).toBeVisible();
  await getButton(page, 'Balance or total').click();
  await expect(page.getByLabel('Money out $13.50')).toBeVisible();
  await finishImport(page, 3);
});

test('applies a category to every row of a payee', async ({ page }) => {
  await chooseStatement(page, BANK_FILE);
  await getButton(page, /^Corner Cafe/)
    .first()
    .click();
  await chooseOption(page, 'Category', 'Meals');
  await answerDialog(page, 'Apply to all 3 rows of this payee');
  await finishImport(page, 4);
  await expectTransactions(page, [/Uncategorised/, /Meals/, /Meals/, /Meals/]);
});

test('asks before discarding the choices of a review', async ({ page }) => {
  await chooseStatement(page, BANK_FILE);
  await getButton(page, /^ACME LTD/).click();
  await getRadio(getDialog(page, 'Import this row as'), 'Leave out').click();
  await answerDialog(page, 'Apply');
  await getButton(page, 'Back').click();
  await answerDialog(page, 'Cancel');
  await expect(getButton(page, 'Import 3 rows')).toBeVisible();
});

test('lets a column be corrected by hand', async ({ page }) => {
  await chooseStatement(
    page,
    createStatementFile([
      'Date,Payee,Amount,Pot',
      '2026-06-01,Bakery,-4.00,Meals',
    ]),
  );
  await getButton(page, 'Correct columns').click();
  await chooseOption(page, 'Pot', 'Category');
  await getButton(page, 'Apply').click();
  await expect(getButton(page, /^Bakery/)).toContainText('Jun 1 · Meals');
});

test('needs a rate for rows in another currency', async ({ page }) => {
  await chooseStatement(
    page,
    createStatementFile([
      'Date,Payee,Amount,Currency',
      '2026-06-01,Hotel,-200.00,EUR',
    ]),
  );
  await getButton(page, 'Continue').click();
  await expect(getAlert(page, /rate/)).toBeVisible();
  await getTextbox(page, 'Exchange rate').fill('1.1');
  await getButton(page, 'Continue').click();
  await finishImport(page, 1);
  await expectTransactions(page, [/€200\.00.*\$220\.00/]);
});

test('undo asks about an entry that was edited since', async ({ page }) => {
  await chooseStatement(page, BANK_FILE);
  await finishImport(page, 4);
  await openTab(page, 'Transactions');
  await getButton(page, /^ACME LTD/).click();
  await getTextbox(page, 'Amount').fill('120');
  await saveForm(page);

  await openFromMore(page, 'Import statement');
  await page.getByLabel('Undo').click();
  await expect(
    getVisibleText(page, 'One of its entries has been edited since.'),
  ).toBeVisible();
  await answerDialog(page, 'Undo, but keep edited entries');
  await expectTransactions(page, [/\+\$120\.00/]);
});

test('says what to export in place of a PDF', async ({ page }) => {
  await chooseStatement(
    page,
    createStatementFile(['%PDF-1.7'], 'statement.pdf'),
  );
  await expect(
    getVisibleText(page, /Export it from your bank as CSV/),
  ).toBeVisible();
});
