import min from 'lodash/min';
import { addDays, type IsoDate } from '../../../domain/dates/isoDate';
import type { StatementImport } from '../../../domain/statementImport';
import { toKeywords } from '../reading/cells/textCell';
import { isMajority } from '../reading/counting';
import { WORDING_SAMPLE_SIZE } from '../reading/rows/accountKind';
import type { StatementRow } from '../reading/types';
import { PROCESSOR_ID, PROCESSOR_NAME } from '../reading/vocabulary/cellWords';

/** The time that a sale takes to reach the bank with daily payouts. */
const DEFAULT_PAYOUT_DAYS = 7;

/** The same with monthly payouts. */
export const MAX_PAYOUT_DAYS = 35;

const ID_PATTERNS = { stripe: PROCESSOR_ID, paypal: /^[0-9A-Z]{17}$/ };

function findProcessorName(keywords: string): string | null {
  return PROCESSOR_NAME.exec(keywords)?.[1] ?? null;
}

/** Null when neither the ids nor the file name say whose file it is. */
export function detectProcessor(
  fileName: string,
  rows: StatementRow[],
): string | null {
  const sampleRows = rows.slice(0, WORDING_SAMPLE_SIZE);
  const entry = Object.entries(ID_PATTERNS).find(([, pattern]) =>
    isMajority(sampleRows, row => pattern.test(row.bankId ?? '')),
  );
  return entry?.[0] ?? findProcessorName(toKeywords(fileName));
}

/** Those of a bank's `payouts` that pay out the sales in one processor's file. */
export function listCoveredPayouts<
  Payout extends { date: IsoDate; keywords: string },
>(
  payouts: Payout[],
  {
    processor,
    firstDate,
    lastDate,
  }: Pick<StatementImport, 'processor' | 'firstDate' | 'lastDate'>,
): Payout[] {
  const defaultDate = addDays(lastDate, DEFAULT_PAYOUT_DAYS);
  const latestDate = addDays(lastDate, MAX_PAYOUT_DAYS);
  const ownPayouts = payouts.filter(
    ({ date, keywords }) =>
      date >= firstDate &&
      date <= latestDate &&
      (processor === null ||
        (findProcessorName(keywords) ?? processor) === processor),
  );
  const nextPayoutDate = min(
    ownPayouts.map(({ date }) => date).filter(date => date > lastDate),
  );
  return ownPayouts.filter(
    ({ date }) => date <= defaultDate || date === nextPayoutDate,
  );
}
