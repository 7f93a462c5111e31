import type { ScreenRegistry } from '../screenRegistry';

export type RecurrenceRoutes = {
  Recurrences: undefined;
  /** Edits `id`, or starts a schedule that repeats a transaction or an invoice. */
  RecurrenceEditor: { id?: string; transactionId?: string; invoiceId?: string };
};

export const recurrenceScreens: ScreenRegistry<RecurrenceRoutes> = {};
