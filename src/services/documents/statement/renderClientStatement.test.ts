import { extractBodyText } from '../../../../test/support/htmlText';
import {
  createLine,
  createTestBooks,
} from '../../../../test/support/testBooks';
import { renderClientStatement } from './renderClientStatement';

async function renderText({ services, client }, startDate = null) {
  const request = { kind: 'statement', contactId: client.id, startDate };
  return extractBodyText((await renderClientStatement(services, request)).html);
}

test('the balances of two currencies are printed apart', async () => {
  const books = await createTestBooks();
  await books.sendInvoice([createLine('1', '100')]);
  await books.sendInvoice([createLine('1', '50')], {
    currency: 'EUR',
    fxRateToBase: '1.1',
  });
  expect(await renderText(books)).toMatch(
    /Account in EUR.*Balance due €50\.00 Account in USD.*Balance due \$100\.00/,
  );
});

test('an earlier invoice is printed as the opening balance', async () => {
  const books = await createTestBooks();
  await books.sendInvoice([createLine('1', '100')], {
    issueDate: '2026-01-01',
  });
  expect(await renderText(books, '2026-03-15')).toContain(
    'Opening balance $100.00 Balance due $100.00',
  );
});

test('the private notes of pending income are not printed', async () => {
  const books = await createTestBooks();
  await books.addIncome('30', {
    status: 'pending',
    contactId: books.client.id,
    notes: 'Slow payer',
  });
  const text = await renderText(books);
  expect(text).toContain('Sale $30.00');
  expect(text).not.toContain('Slow payer');
});
