import { expect, test } from './support';
import {
  addTransaction,
  createFirstBusiness,
  getTransactionRows,
} from './support/books';
import {
  getGroup,
  getButton,
  getHeading,
  openFromMore,
  saveForm,
} from './support/controls';
import { addSentInvoice, markPaid } from './support/invoices';

test.beforeEach(({ page }) => createFirstBusiness(page));

test('an invoice is expected as late as its client usually pays', async ({
  page,
}) => {
  await addSentInvoice(page, {
    issueDate: '2026-05-22',
    dueDate: '2026-06-05',
  });
  await markPaid(page);
  await addSentInvoice(page, { isExistingClient: true, dueDate: '2026-06-29' });
  await openFromMore(page, 'Next 90 days');
  await getButton(page, /Jul 9 · INV-0002 Usually 10 days late/).click();

  await expect(getHeading(page, 'INV-0002')).toBeVisible();
});

test('the chart adds up pending income and a recurring expense', async ({
  page,
}) => {
  await addTransaction(page, 'Expense', '40', { category: 'Software' });
  await getTransactionRows(page).click();
  await getButton(page, 'Repeat').click();
  await expect(getHeading(page, 'Recurring expense')).toBeVisible();
  await saveForm(page);
  await addTransaction(page, 'Income', '250', { dueDate: '2026-06-20' });
  await openFromMore(page, 'Next 90 days');

  await expect(getGroup(page, 'Net +$170.00')).toBeVisible();
  await expect(
    page.getByRole('img', { name: /^Expected by week/ }),
  ).toHaveAccessibleName(
    /Jul 13 – Jul 19, 2026: Money out \$40\.00, Running net \$210\.00/,
  );
});
