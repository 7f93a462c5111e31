import { createTestBooks, TODAY } from '../../../../test/support/testBooks';
import { groupByBaseCurrency } from '../../../domain/business';
import { getPeriod } from '../../../domain/dates/period';
import { saveCategory } from '../../commands/categories';
import { renderReport } from './renderReport';

let studio;
let shop;

beforeEach(async () => {
  studio = await createTestBooks();
  shop = await createTestBooks({ name: '<b>Corner shop' }, studio.services);
  await studio.addIncome('500');
  await shop.addIncome('731');
});

async function renderHtml(...includedBooks) {
  const groups = groupByBaseCurrency(
    includedBooks.map(({ business }) => business),
  );
  const request = {
    groups,
    period: getPeriod('month', TODAY),
    yearStart: '01-01',
    today: TODAY,
  };
  return (await renderReport(studio.services, request)).html;
}

test("one business's report reveals nothing of another", async () => {
  const html = await renderHtml(studio);
  expect(html).toContain('$500.00');
  expect(html).not.toMatch(/Corner shop|\$731/);
});

test('a report on all businesses compares them', async () => {
  expect(await renderHtml(studio, shop)).toMatch(
    /Business comparison[^]*\$731\.00[^]*\$500\.00/,
  );
});

test('names stay text in tables and charts', async () => {
  const { services, businessId } = studio;
  const category = await saveCategory(services, {
    businessId,
    type: 'expense',
    name: '<b>Paint',
  });
  await studio.addExpense('5', { categoryId: category.id });
  const html = await renderHtml(studio, shop);
  expect(html).toContain('&lt;b&gt;Paint');
  expect(html).not.toContain('<b>');
});

test('tax is listed by rate, with the amount before tax', async () => {
  await studio.addIncome('119', { taxPct: '19' });
  await studio.addIncome('214', { taxPct: '7' });
  expect(await renderHtml(studio)).toMatch(
    /by payment date[^]*19%[^]*\$100\.00[^]*\$19\.00[^]*7%[^]*\$200\.00[^]*\$14\.00[^]*\$33\.00[^]*at each rate, by invoice date/,
  );
});

test('tax without a rate adds no table of rates', async () => {
  await studio.addIncome('119', { taxAmount: '19' });
  expect(await renderHtml(studio)).not.toContain('at each rate');
});
