import {
  addDays,
  addMonths,
  getDayOfMonth,
} from '../../src/domain/dates/isoDate';
import { saveContact } from '../../src/services/commands/contacts';
import type { CommandContext } from '../../src/services/commands/defineCommand';
import { recordPayment } from '../../src/services/commands/invoices/payments';
import {
  saveMilestone,
  saveProject,
} from '../../src/services/commands/projects';
import { saveTransactionRecurrence } from '../../src/services/commands/recurrences/saveRecurrence';
import type { Random } from './random';
import { createSampleBusiness, type Simulation } from './sampleBusiness';
import {
  CLIENTS,
  MILESTONES,
  MONTHLY_BILLS,
  NON_RECURRING_EXPENSES,
  PROJECTS,
  STUDIO,
} from './studioData';

const DAYS_BETWEEN_INVOICES = 9;
const DAYS_BETWEEN_PROJECT_COSTS = 25;
const DAYS_BETWEEN_ROYALTIES = 40;
const DAILY_EXPENSE_PROBABILITY = 0.25;

// In days before today.
const PRICE_INCREASE_AGE = 365;
const OVERDUE_INVOICE_AGE = 45;
const PART_PAID_INVOICE_AGE = 18;
const PENDING_INCOME_AGE = 6;

async function addClients(context: CommandContext, businessId: string) {
  const clients = [];
  for (const client of CLIENTS) {
    const email = `accounts@${client.name.toLowerCase().replace(' ', '')}.example`;
    const { id } = await saveContact(context, {
      ...client,
      businessId,
      email,
      kind: 'client',
    });
    clients.push({ ...client, id });
  }
  return clients;
}

async function addProjects(
  context: CommandContext,
  businessId: string,
  clients: { id: string }[],
) {
  const projects = [];
  for (const { clientIndex, startDay, endDay, ...fields } of PROJECTS) {
    const project = await saveProject(context, {
      ...fields,
      businessId,
      contactId: clients[clientIndex]?.id,
      startDate: addDays(context.today, startDay),
      deadline: addDays(context.today, endDay),
      status: endDay < 0 ? 'completed' : 'active',
    });
    for (const [index, title] of MILESTONES.entries()) {
      const day =
        startDay +
        Math.round(((endDay - startDay) * (index + 1)) / MILESTONES.length);
      const dueDate = addDays(context.today, day);
      await saveMilestone(context, {
        projectId: project.id,
        title,
        dueDate,
        isDone: day < 0,
      });
    }
    projects.push({ ...project, startDay, endDay });
  }
  return projects;
}

/** A freelance designer who bills by the hour, one client in euros. */
export async function createDesignStudio(
  setupContext: CommandContext,
  random: Random,
): Promise<Simulation> {
  const studio = await createSampleBusiness(setupContext, STUDIO);
  const clients = await addClients(setupContext, studio.businessId);
  const projects = await addProjects(setupContext, studio.businessId, clients);

  const listRunningProjects = (daysAgo: number) =>
    projects.filter(
      ({ startDay, endDay }) => -daysAgo >= startDay && -daysAgo <= endDay,
    );

  function buildInvoice(client: (typeof clients)[number], daysAgo: number) {
    const project = listRunningProjects(daysAgo).find(
      ({ contactId }) => contactId === client.id,
    );
    return {
      contactId: client.id,
      projectId: project?.id,
      currency: client.currency,
      fxRateToBase: `1.${random.pickInteger(10, 17)}`,
      lines: [
        {
          description: `${client.work}, hours`,
          quantity: String(random.pickInteger(9, 26)),
          unitPrice: daysAgo > PRICE_INCREASE_AGE ? '85' : '95',
        },
        {
          description: 'Revisions and final files',
          quantity: '1',
          unitPrice: '180',
        },
      ],
    };
  }

  async function sendNextInvoice(context: CommandContext, daysAgo: number) {
    const client = clients[(daysAgo / DAYS_BETWEEN_INVOICES) % clients.length]!;
    const content = buildInvoice(client, daysAgo);
    if (daysAgo === 0) {
      await studio.addDraft(context, content);
      await studio.sendInvoice(context, {
        ...buildInvoice(random.pickItem(clients), 0),
        kind: 'quote',
      });
    } else if (daysAgo === PART_PAID_INVOICE_AGE) {
      const { id: invoiceId } = await studio.sendInvoice(context, content);
      await recordPayment(context, {
        invoiceId,
        amount: '500',
        date: context.today,
      });
    } else {
      const daysToPay = client.daysToPay + random.pickInteger(-3, 3);
      await studio.sendInvoice(
        context,
        content,
        daysAgo === OVERDUE_INVOICE_AGE ? undefined : daysToPay,
      );
    }
  }

  async function addExpenses(context: CommandContext, daysAgo: number) {
    for (const { day, category, ...bill } of MONTHLY_BILLS) {
      if (day === getDayOfMonth(context.today)) {
        const { categoryId, contactId } = await studio.addTransaction(
          context,
          category,
          bill,
        );
        const nextDate = addMonths(context.today, 1);
        if (nextDate > setupContext.today) {
          await saveTransactionRecurrence(context, {
            ...bill,
            businessId: studio.businessId,
            type: 'expense',
            frequency: 'monthly',
            isDeductible: true,
            categoryId,
            contactId,
            nextDate,
          });
        }
      }
    }
    if (random.pickBoolean(DAILY_EXPENSE_PROBABILITY) || daysAgo === 0) {
      const { category, minimum, maximum, ...fields } = random.pickItem(
        NON_RECURRING_EXPENSES,
      );
      await studio.addTransaction(context, category, {
        ...fields,
        amount: random.pickAmount(minimum, maximum),
      });
    }
    for (const project of listRunningProjects(daysAgo)) {
      if ((daysAgo + project.startDay) % DAYS_BETWEEN_PROJECT_COSTS === 0) {
        await studio.addTransaction(context, 'Supplies', {
          amount: random.pickAmount(220, 420),
          projectId: project.id,
          vendor: 'Northlight Images',
          notes: `Photography for ${project.name}`,
        });
      }
    }
  }

  return {
    businessId: studio.businessId,
    async recordDay(context, daysAgo) {
      await addExpenses(context, daysAgo);
      await studio.recordDuePayments(context, 'Services');
      if (daysAgo % DAYS_BETWEEN_INVOICES === 0) {
        await sendNextInvoice(context, daysAgo);
      }
      if (daysAgo % DAYS_BETWEEN_ROYALTIES === 0) {
        await studio.addTransaction(context, 'Other income', {
          amount: random.pickAmount(180, 480),
          notes: 'Font licence royalties',
        });
      }
      if (daysAgo === PENDING_INCOME_AGE) {
        await studio.addTransaction(context, 'Services', {
          amount: '450',
          contactId: random.pickItem(clients).id,
          notes: 'Lettering workshop',
          status: 'pending',
          dueDate: addDays(context.today, 21),
        });
      }
    },
  };
}
