import { sql } from 'kysely';
import { createFilledBooks } from '../../../test/support/backupFixtures';
import { createLine, createTestBooks } from '../../../test/support/testBooks';
import { i18n } from '../../i18n/i18n';
import { setPragmas } from './databases/connections';
import { listViolatedInvariants } from './invariants';

async function createBooks() {
  const books = await createFilledBooks();
  await books.creditInvoice(books.invoice.id, [createLine('1', '10')]);
  const otherBooks = await createTestBooks({ name: 'Shop' }, books.services);
  await otherBooks.addItem({ name: 'Vase' });
  return books;
}

test('books made by commands violate nothing', async () => {
  const { db } = await createBooks();
  expect(await listViolatedInvariants(db)).toEqual([]);
});

test.each([
  ['linksResolve', `DELETE FROM contacts`],
  [
    'linksStayInBusiness',
    `UPDATE invoiceLines SET itemId = (SELECT id FROM items WHERE name = 'Vase')`,
  ],
  ['currenciesAreKnown', `UPDATE invoices SET currency = 'ZZZ'`],
  ['decimalsAreValid', `UPDATE invoiceLines SET quantity = '1e3'`],
  ['decimalsAreValid', `UPDATE invoiceLines SET unitPrice = ''`],
  ['decimalsAreValid', `UPDATE items SET unitCost = '1.2.3'`],
  ['amountsAreExact', `UPDATE invoices SET discount = 9007199254740993`],
  ['datesAreValid', `UPDATE transactions SET createdAt = 'yesterday'`],
  ['datesAreValid', `UPDATE invoices SET dueDate = '0001-01-01'`],
  ['partiesAreComplete', `UPDATE invoices SET parties = '{}'`],
  [
    'partiesAreComplete',
    `UPDATE invoices SET parties = json_set(parties, '$.client.address', 5)`,
  ],
  ['baseAmountsMatch', `UPDATE transactions SET baseAmount = 1`],
  [
    'balancesMatchSettlements',
    `UPDATE invoices SET status = 'paid', balance = 0, baseBalance = 0 WHERE kind = 'invoice'`,
  ],
  ['paymentsMatchIncome', `UPDATE transactions SET amount = 1, baseAmount = 1`],
  [
    'creditNotesMatchSettlements',
    `UPDATE invoices SET status = 'void' WHERE kind = 'creditNote'`,
  ],
  ['stockMatchesMovements', `UPDATE items SET quantity = 99`],
  [
    'totalsMatchTransactions',
    `INSERT INTO projectTotals VALUES ('deleted', 1, 5, 0, 0, 5)`,
  ],
  ['totalsMatchTransactions', `UPDATE dailyTotals SET profit = 1`],
  ['totalsMatchTransactions', `UPDATE categoryTotals SET income = 1`],
  [
    'searchIndexMatchesTransactions',
    `INSERT INTO transactionSearch (transactionSearch) VALUES ('delete-all')`,
  ],
])('%s detects: %s', async (name, statement) => {
  const { db } = await createBooks();
  await setPragmas(db, ['foreign_keys = OFF']);

  await sql.raw(statement).execute(db);

  expect(await listViolatedInvariants(db)).toEqual([name]);
  expect(i18n.exists(`backup.invariants.${name}`)).toBe(true);
});

test.each([
  `'{}'`,
  `'["19"]'`,
  `json_set(taxParts, '$[0].baseTaxAmount', 1)`,
  `json_remove(taxParts, '$[0].taxPct')`,
])('taxPartsMatchAmounts detects: taxParts = %s', async expression => {
  const { db, sendInvoice } = await createTestBooks();
  await sendInvoice([createLine('1', '100')], { taxPct: '19' });

  await sql.raw(`UPDATE invoices SET taxParts = ${expression}`).execute(db);

  expect(await listViolatedInvariants(db)).toEqual(['taxPartsMatchAmounts']);
});
