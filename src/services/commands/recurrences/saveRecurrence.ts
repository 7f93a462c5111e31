import pick from 'lodash/pick';
import { createId } from '../../../domain/ids';
import { priceDocument } from '../../../domain/invoices/pricing';
import type {
  InvoiceRecurrence,
  RecurrenceFields,
  TransactionRecurrence,
} from '../../../domain/recurrences/recurrence';
import {
  assertValidSchedule,
  invoiceRecurrenceInputSchema,
  resolveSchedule,
  type ScheduleInput,
  transactionRecurrenceInputSchema,
} from '../../../domain/recurrences/recurrenceInput';
import { buildTransaction } from '../../../domain/transactions/buildTransaction';
import { toIncludedTax } from '../../../domain/transactions/includedTax';
import { readAmountAndTax } from '../../../domain/transactions/transactionInput';
import { getBusiness } from '../../storage/repositories/businesses';
import {
  findRecurrence,
  upsertRecurrence,
} from '../../storage/repositories/recurrences';
import { getAssignableCategory } from '../categories';
import { type CommandContext, defineCommand } from '../defineCommand';

const COPIED_FIELDS = [
  'businessId',
  'contactId',
  'projectId',
  'notes',
] as const;

type CommonInput = ScheduleInput &
  Pick<RecurrenceFields, (typeof COPIED_FIELDS)[number]> & { id?: string };

async function buildCommonFields(
  { db, today }: CommandContext,
  { id = createId(), ...input }: CommonInput,
) {
  const existing = await findRecurrence(db, id);
  const schedule = resolveSchedule(input, existing);
  assertValidSchedule(schedule, today, existing === undefined);
  return {
    ...pick(input, COPIED_FIELDS),
    ...schedule,
    id,
    lastDate: existing?.lastDate ?? null,
    lastRecordId: existing?.lastRecordId ?? null,
    unannouncedCount: existing?.unannouncedCount ?? 0,
  };
}

export const saveTransactionRecurrence = defineCommand(
  transactionRecurrenceInputSchema,
  async (context, input) => {
    const { baseCurrency } = await getBusiness(context.db, input.businessId);
    const category = await getAssignableCategory(
      context,
      input.categoryId,
      input,
    );
    const currency = input.currency ?? baseCurrency;
    // Building one occurrence rejects now what would otherwise fail on its date.
    const occurrence = buildTransaction(
      {
        ...pick(input, 'businessId', 'type', 'fxRateToBase'),
        ...readAmountAndTax(input, currency),
        currency,
        date: input.nextDate,
      },
      baseCurrency,
      context.now,
    );
    const isIncome = input.type === 'income';
    const recurrence: TransactionRecurrence = {
      ...(await buildCommonFields(context, input)),
      ...pick(occurrence, 'amount', 'currency', 'fxRateToBase', 'baseAmount'),
      kind: input.type,
      isRefund: input.isRefund,
      categoryId: category.id,
      paymentTermsDays: isIncome ? input.paymentTermsDays : null,
      template: {
        ...toIncludedTax(occurrence),
        isDeductible: input.isDeductible,
        soldItems: isIncome ? input.soldItems : [],
      },
    };
    await upsertRecurrence(context.db, recurrence);
    return recurrence;
  },
);

export const saveInvoiceRecurrence = defineCommand(
  invoiceRecurrenceInputSchema,
  async (context, input) => {
    const { baseCurrency } = await getBusiness(context.db, input.businessId);
    const occurrence = priceDocument(
      { ...input, issueDate: input.nextDate },
      input.currency ?? baseCurrency,
      baseCurrency,
    );
    const recurrence: InvoiceRecurrence = {
      ...(await buildCommonFields(context, input)),
      ...pick(occurrence, 'currency', 'fxRateToBase'),
      kind: 'invoice',
      isRefund: false,
      amount: occurrence.total,
      baseAmount: occurrence.baseTotal,
      categoryId: null,
      paymentTermsDays: input.paymentTermsDays,
      template: pick(input, 'lines', 'taxPct', 'isTaxIncluded', 'discount'),
    };
    await upsertRecurrence(context.db, recurrence);
    return recurrence;
  },
);
