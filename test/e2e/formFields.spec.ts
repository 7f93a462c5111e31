import { chooseFile, createImageFile, expect, test } from './support';
import { createFirstBusiness, openNewTransaction } from './support/books';
import { getButton, getTextbox } from './support/controls';
import { addItem } from './support/records';

test.beforeEach(({ page }) => createFirstBusiness(page));

test('an attachment that arrives late keeps the one added meanwhile', async ({
  page,
}) => {
  await openNewTransaction(page, 'Expense');
  await getButton(page, 'More details').click();
  const [lateChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Files').click(),
  ]);
  const earlyFile = await createImageFile(page, { name: 'early.png' });
  await chooseFile(page, earlyFile, () => getButton(page, 'Photos').click());
  await expect(getButton(page, 'Open early.png')).toBeVisible();

  await lateChooser.setFiles(await createImageFile(page, { name: 'late.png' }));
  await expect(getButton(page, /^Open .*\.png$/)).toHaveText([
    'early.png',
    'late.png',
  ]);
});

test('a saved unit price shows all the decimals of its currency', async ({
  page,
}) => {
  await addItem(page, { name: 'Mug', salePrice: '8.5', unitCost: '0.125' });
  await getButton(page, /^Mug/).click();
  await getButton(page, 'Edit item').click();
  await expect(getTextbox(page, 'Sale price')).toHaveValue('8.50');
  await expect(getTextbox(page, 'Unit cost')).toHaveValue('0.125');
});
