import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import type { IsoDate } from '../dates/isoDate';
import { type MinorUnits, type Money, sumAmounts } from '../money/money';

/** In the order that entries of one day are listed: each follows what it settles. */
const ENTRY_KINDS = [
  'invoice',
  'sale',
  'payment',
  'salePayment',
  'creditNote',
  'refund',
  'writeOff',
] as const;

export type StatementEntryKind = (typeof ENTRY_KINDS)[number];

/** A positive `amount` raises what the client owes. */
export interface StatementEntry extends Money {
  kind: StatementEntryKind;
  /** The ID of a transaction for a sale and its payment, otherwise of a document. */
  recordId: string;
  number: string | null;
  date: IsoDate;
  /** Set only while the entry is unpaid. */
  dueDate: IsoDate | null;
}

export type StatementLine = StatementEntry & { balance: MinorUnits };

/** A client's account in one currency. */
export interface StatementAccount {
  currency: string;
  openingBalance: MinorUnits;
  lines: StatementLine[];
  balance: MinorUnits;
}

function buildAccount(
  currency: string,
  entries: StatementEntry[],
  startDate: IsoDate | null,
): StatementAccount {
  let balance = 0;
  const allLines = sortBy(entries, [
    entry => entry.date,
    entry => ENTRY_KINDS.indexOf(entry.kind),
    entry => entry.recordId,
  ]).map(entry => {
    balance = sumAmounts([balance, entry.amount]);
    return { ...entry, balance };
  });
  const [earlierLines, lines] = partition(
    allLines,
    line => startDate !== null && line.date < startDate,
  );
  const openingBalance = earlierLines.at(-1)?.balance ?? 0;
  return { currency, openingBalance, lines, balance };
}

/** Entries before `startDate` become the opening balance. Empty accounts are omitted. */
export function buildStatementAccounts(
  entries: StatementEntry[],
  startDate: IsoDate | null,
): StatementAccount[] {
  const accounts = Object.entries(groupBy(entries, 'currency')).map(
    ([currency, group]) => buildAccount(currency, group, startDate),
  );
  return sortBy(accounts, 'currency').filter(
    ({ lines, balance }) => lines.length > 0 || balance !== 0,
  );
}
