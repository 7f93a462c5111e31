import { createLine, createTestBooks } from '../../../test/support/testBooks';
import {
  getProjectSummary,
  listProjectSummaries,
} from '../storage/repositories/reports/projectSummaries';
import { deleteProject, saveMilestone } from './projects';

let books;
let projectId;

function getSummary(id = projectId) {
  return getProjectSummary(books.db, id);
}

beforeEach(async () => {
  books = await createTestBooks();
  projectId = (await books.addProject({ budget: '1000' })).id;
});

describe('project figures', () => {
  test('count cost of goods in the actual cost', async () => {
    const item = await books.addItem({ quantity: 10, unitCost: '8' });
    await books.addIncome('500', {
      projectId,
      soldItems: [{ itemId: item.id, quantity: 5 }],
    });
    await books.addExpense('120', { projectId });
    expect(await getSummary()).toMatchObject({
      income: 500_00,
      actualCost: 160_00,
      profit: 340_00,
    });
  });

  test('exclude pending, unlinked and outside-profit transactions', async () => {
    await books.addIncome('200', { projectId, status: 'pending' });
    await books.addIncome('300');
    await books.addExpense('400', {
      projectId,
      categoryId: await books.getCategoryId('Transfer out'),
    });
    expect(await getSummary()).toMatchObject({
      income: 0,
      actualCost: 0,
      profit: 0,
    });
  });

  test('rank projects by their profit', async () => {
    const brochure = await books.addProject({ name: 'Brochure' });
    await books.addIncome('9', { projectId });
    await books.addIncome('50', { projectId: brochure.id });
    expect(
      await listProjectSummaries(books.db, [books.businessId]),
    ).toMatchObject([
      { name: 'Brochure', profit: 50_00 },
      { name: 'Website', profit: 9_00 },
    ]);
  });
});

test('the next milestone is the earliest dated one that is not done', async () => {
  for (const milestone of [
    { title: 'Undated' },
    { title: 'Launch', dueDate: '2026-09-01' },
    { title: 'Design', dueDate: '2026-08-01' },
    { title: 'Brief', dueDate: '2026-07-01', isDone: true },
  ]) {
    await saveMilestone(books.services, { projectId, ...milestone });
  }
  expect(await getSummary()).toMatchObject({
    nextMilestoneTitle: 'Design',
    nextMilestoneDate: '2026-08-01',
  });
});

test('a deadline before the start date is refused', async () => {
  await expect(
    books.addProject({ startDate: '2026-07-02', deadline: '2026-07-01' }),
  ).rejects.toThrow('projects.errors.deadlineBeforeStart');
});

describe('deleting a project in use', () => {
  let invoice;

  beforeEach(async () => {
    await books.addExpense('120', { projectId });
    invoice = await books.sendInvoice([createLine('1', '100')], { projectId });
  });

  test('reassigns its transactions and invoices', async () => {
    const { id: replacementId } = await books.addProject({ name: 'Brochure' });
    await deleteProject(books.services, { id: projectId, replacementId });
    await books.payInvoice(invoice.id);
    expect(await getSummary(replacementId)).toMatchObject({
      income: 100_00,
      actualCost: 120_00,
    });
  });

  test('keeps unassigned transactions in the business figures', async () => {
    await deleteProject(books.services, { id: projectId });
    expect(await books.getFigures()).toMatchObject({ expenses: 120_00 });
  });
});
