import type { RecurrenceFields } from '../../domain/recurrences/recurrence';

export interface RecurrenceTables {
  /** `template` is JSON. */
  recurrences: RecurrenceFields & { template: string };
}
