import { createTestBooks } from '../../../../../test/support/testBooks';
import { listItemChoices } from './items';

test('listItemChoices omits archived items', async () => {
  const books = await createTestBooks();
  await books.addItem({ name: 'Mug' });
  await books.addItem({ name: 'Vase', isArchived: true });

  const choices = await listItemChoices(books.services.db, books.businessId);

  expect(choices.map(choice => choice.name)).toEqual(['Mug']);
});
