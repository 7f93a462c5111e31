import { z } from 'zod';
import { isDecimalText } from './money/decimal';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

export const DASHBOARD_CARD_KEYS = [
  'todayProfit',
  'profitAndLoss',
  'incomeVersusExpenses',
  'overdueInvoices',
  'lowStock',
  'topProjects',
  'topCategories',
] as const;

export type DashboardCardKey = (typeof DASHBOARD_CARD_KEYS)[number];

const timeSchema = z.iso.time({ precision: -1 });

const taxRateSchema = z.string().refine(isDecimalText);

const dashboardCardSchema = z.object({
  key: z.enum(DASHBOARD_CARD_KEYS),
  isVisible: z.boolean(),
});

/** A missing or invalid setting takes its default and leaves the others intact. */
export const settingsSchema = z.object({
  appearance: z.enum(APPEARANCES).catch('system'),
  /** The business that new records go to. */
  activeBusinessId: z.string().nullable().catch(null),
  isShowingAllBusinesses: z.boolean().catch(false),
  dailyReminderTime: timeSchema.nullable().catch(null),
  weeklyCheckIn: z
    .object({ weekday: z.int().min(1).max(7), time: timeSchema })
    .nullable()
    .catch(null),
  invoiceReminderDays: z.array(z.int().min(1)).catch([1, 7, 14]),
  /** In display order. */
  dashboardCards: z
    .array(dashboardCardSchema)
    .length(DASHBOARD_CARD_KEYS.length)
    .refine(cards =>
      DASHBOARD_CARD_KEYS.every(key => cards.some(card => card.key === key)),
    )
    .catch(DASHBOARD_CARD_KEYS.map(key => ({ key, isVisible: true }))),
  isAnalyticsEnabled: z.boolean().catch(true),
  lastBackupAt: z.iso.datetime().nullable().catch(null),
  /** The time of the oldest change that no backup holds. */
  firstChangeSinceBackupAt: z.iso.datetime().nullable().catch(null),
  /** The last rate used, keyed by `getRatePairKey`. */
  exchangeRates: z.record(z.string(), z.string()).catch({}),
  /** The tax rates of each business's latest transactions, newest first. */
  recentTaxRates: z.record(z.string(), z.array(taxRateSchema)).catch({}),
  /** The last tax rate used with each category and item. */
  lastTaxRates: z.record(z.string(), taxRateSchema).catch({}),
});

export type Settings = z.output<typeof settingsSchema>;

export function getRatePairKey(currency: string, baseCurrency: string) {
  return `${currency}/${baseCurrency}`;
}
