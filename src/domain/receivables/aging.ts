import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import type { Contact } from '../contact';
import { addDays, type IsoDate } from '../dates/isoDate';
import { getOverdueCutoff } from '../dates/overdue';
import { type MinorUnits, sumRecordAmounts } from '../money/money';
import type { PaymentTiming, PaymentTimings } from './paymentTiming';
import {
  AGE_BUCKETS,
  type AgeBucket,
  RECEIVABLE_KINDS,
  type ReceivableCriteria,
} from './receivable';

/** The base amount of one client's receivables of one kind and age. */
type AgingRow = Required<ReceivableCriteria> & { amount: MinorUnits };

export interface ClientBalance {
  /** Null, like `name`, for the receivables that have no client. */
  contactId: string | null;
  name: string | null;
  total: MinorUnits;
  overdue: MinorUnits;
  timing: PaymentTiming | undefined;
}

/** The latest due date of each overdue bucket, oldest bucket first. */
export function listBucketCutoffs(today: IsoDate): [AgeBucket, IsoDate][] {
  const cutoff = getOverdueCutoff(today);
  return [
    ['over90', addDays(cutoff, -90)],
    ['upTo90', addDays(cutoff, -60)],
    ['upTo60', addDays(cutoff, -30)],
    ['upTo30', cutoff],
  ];
}

export function summarizeAging(rows: AgingRow[]) {
  const total = sumRecordAmounts(rows);
  return {
    total,
    kinds: RECEIVABLE_KINDS.map(kind => ({
      kind,
      amount: sumRecordAmounts(rows.filter(row => row.kind === kind)),
    })),
    buckets: AGE_BUCKETS.map(bucket => {
      const amount = sumRecordAmounts(
        rows.filter(row => row.bucket === bucket),
      );
      return { bucket, amount, ratio: total === 0 ? 0 : amount / total };
    }),
  };
}

export type Aging = ReturnType<typeof summarizeAging>;

/** Everyone who owes money or has paid an invoice, largest balance first. */
export function listClientBalances(
  rows: AgingRow[],
  contacts: Pick<Contact, 'id' | 'name'>[],
  timings: PaymentTimings,
): ClientBalance[] {
  const rowsByContact = groupBy(rows, row => String(row.contactId));
  const balances = [...contacts, { id: null, name: null }].map(
    ({ id, name }) => {
      const clientRows = rowsByContact[String(id)] ?? [];
      return {
        contactId: id,
        name,
        total: sumRecordAmounts(clientRows),
        overdue: sumRecordAmounts(
          clientRows.filter(row => row.bucket !== 'notDue'),
        ),
        timing: timings.get(id),
      };
    },
  );
  return sortBy(
    balances.filter(({ total, timing }) => total > 0 || timing),
    balance => -balance.total,
  );
}
