import {
  formatBaseMoney,
  formatBoolean,
  formatMoney,
  formatPlain,
  formatText,
} from './cells';
import { createLinkColumns, type CsvTable } from './csvTable';

export const RECURRENCES_CSV: CsvTable = {
  fileName: 'recurring_schedules.csv',
  table: 'recurrences',
  joins: {
    businesses: 'recurrences.businessId',
    categories: 'recurrences.categoryId',
    contacts: 'recurrences.contactId',
    projects: 'recurrences.projectId',
  },
  columns: {
    id: formatPlain('recurrences.id'),
    ...createLinkColumns('business', 'businesses'),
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
    base_currency: formatPlain('businesses.baseCurrency'),
    ...createLinkColumns('category', 'categories'),
    ...createLinkColumns('contact', 'contacts'),
    ...createLinkColumns('project', 'projects'),
    payment_terms_days: formatPlain('recurrences.paymentTermsDays'),
    notes: formatText('recurrences.notes'),
    details: formatText('recurrences.template'),
  },
};
