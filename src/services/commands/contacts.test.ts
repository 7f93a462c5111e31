import { createLine, createTestBooks } from '../../../test/support/testBooks';
import { getProject } from '../storage/repositories/projects';
import { getContactSummary } from '../storage/repositories/reports/contactSummaries';
import { deleteContact, saveContact } from './contacts';

let books;
let contactId;

beforeEach(async () => {
  books = await createTestBooks();
  contactId = books.client.id;
});

function getSummary(id = contactId) {
  return getContactSummary(books.db, id);
}

describe('the summary of a contact', () => {
  test('counts money received in the base currency, net of refunds', async () => {
    await books.addIncome('200', {
      contactId,
      currency: 'EUR',
      fxRateToBase: '1.1',
    });
    await books.addIncome('20', { contactId, isRefund: true });
    await books.addIncome('999');
    expect(await getSummary()).toMatchObject({ received: 200_00, paid: 0 });
  });

  test('counts restocks as money paid', async () => {
    await books.addExpense('30', { contactId });
    await books.restockItem((await books.addItem()).id, 10, '80', {
      contactId,
    });
    expect(await getSummary()).toMatchObject({ paid: 110_00 });
  });

  test('adds pending income to the unpaid part of sent invoices', async () => {
    await books.addIncome('200', { contactId, status: 'pending' });
    await books.addDraft([createLine('1', '999')]);
    const invoice = await books.sendInvoice([createLine('1', '1000')]);
    await books.payInvoice(invoice.id, { amount: '250' });
    expect(await getSummary()).toMatchObject({
      pendingIncome: 200_00,
      unpaidInvoices: 750_00,
      outstanding: 950_00,
    });
  });
});

describe('deleting a contact in use', () => {
  let invoice;
  let project;

  beforeEach(async () => {
    await books.addIncome('500', { contactId });
    invoice = await books.sendInvoice([createLine('1', '100')]);
    project = await books.addProject({ contactId });
  });

  test('moves its figures to the replacement', async () => {
    const replacement = await saveContact(books.services, {
      businessId: books.businessId,
      kind: 'client',
      name: 'Birch',
    });
    await deleteContact(books.services, {
      id: contactId,
      replacementId: replacement.id,
    });
    expect(await getSummary(replacement.id)).toMatchObject({
      received: 500_00,
      outstanding: 100_00,
    });
  });

  test('leaves its projects unassigned without a replacement', async () => {
    await deleteContact(books.services, { id: contactId });
    expect(await getProject(books.db, project.id)).toMatchObject({
      contactId: null,
    });
  });

  test('keeps its details on a sent invoice', async () => {
    await deleteContact(books.services, { id: contactId });
    expect((await books.getInvoice(invoice.id)).parties.client.name).toBe(
      'Acme',
    );
  });

  test('changes nothing when the replacement belongs to another business', async () => {
    const otherBooks = await createTestBooks({}, books.services);
    await expect(
      deleteContact(books.services, {
        id: contactId,
        replacementId: otherBooks.client.id,
      }),
    ).rejects.toThrow('common.errors.notFound');
    expect(await getSummary()).toMatchObject({ received: 500_00 });
  });
});
