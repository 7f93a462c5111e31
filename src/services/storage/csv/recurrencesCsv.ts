import { formatBoolean, formatPlain, formatText } from './cells';
import type { CsvTable } from './csvTable';
import { BASE_CURRENCY, createLinkColumns } from './linkTables';
import { formatBaseMoney, formatMoney } from './moneyCells';

export const RECURRENCES_CSV: CsvTable = {
  fileName: 'recurring_schedules.csv',
  table: 'recurrences',
  columns: {
    id: formatPlain('recurrences.id'),
    ...createLinkColumns('business', 'businesses', 'recurrences.businessId'),
    kind: formatPlain('recurrences.kind'),
    is_refund: formatBoolean('recurrences.isRefund'),
    frequency: formatPlain('recurrences.frequency'),
    start_date: formatPlain('recurrences.startDate'),
    next_date: formatPlain('recurrences.nextDate'),
    end_date: formatPlain('recurrences.endDate'),
    paused: formatBoolean('recurrences.isPaused'),
    amount: formatMoney('recurrences.amount', 'recurrences.currency'),
    currency: formatPlain('recurrences.currency'),
    exchange_rate: formatPlain('recurrences.fxRateToBase'),
    base_amount: formatBaseMoney('recurrences.baseAmount'),
    base_currency: formatPlain(BASE_CURRENCY),
    ...createLinkColumns('category', 'categories', 'recurrences.categoryId'),
    ...createLinkColumns('contact', 'contacts', 'recurrences.contactId'),
    ...createLinkColumns('project', 'projects', 'recurrences.projectId'),
    payment_terms_days: formatPlain('recurrences.paymentTermsDays'),
    notes: formatText('recurrences.notes'),
    details: formatText('recurrences.template'),
  },
};
