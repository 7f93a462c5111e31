import compact from 'lodash/compact';
import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import sortedIndexBy from 'lodash/sortedIndexBy';
import sortedLastIndexBy from 'lodash/sortedLastIndexBy';
import uniqBy from 'lodash/uniqBy';
import type { DateRange, IsoDate } from '../../../domain/dates/isoDate';
import type { StatementImport } from '../../../domain/statementImport';
import {
  countRowsInRange,
  type EarlierRow,
  listRowsByAmount,
} from '../../storage/repositories/imports/importedRows';
import { listTransactionOwners } from '../../storage/repositories/imports/matchCandidates';
import {
  hasSameDistinctiveId,
  listDuplicateRules,
  MAX_POSTING_DAYS,
} from './duplicateRules';
import { findPairs } from './findPairs';
import { hasSharedName } from './payeeWords';
import { queryInBatches } from './queryInBatches';
import type { ImportedFile, PlannedRow, PlanningContext } from './types';

type Pair = [PlannedRow, EarlierRow];

// Two files of one account agree on most rows of the days that both cover.
const SAME_ACCOUNT = { minPairCount: 3, minShare: 0.5 };
const OTHER_ACCOUNT = { minRowCount: 8, maxShare: 0.25 };

/** A processor's sale is not the bank's row, and Sumleaf's CSV is matched like typed entries. */
function canRepeatRows(file: ImportedFile, earlier: StatementImport): boolean {
  if (file.format === 'sumleaf') {
    return true;
  }
  return (
    earlier.format !== 'sumleaf' &&
    (file.columnSignature === earlier.columnSignature ||
      (file.accountKind === 'processor') ===
        (earlier.accountKind === 'processor'))
  );
}

function hasSameIdentifier([row, earlier]: Pair): boolean {
  return (
    hasSameDistinctiveId(row, earlier) ||
    (earlier.accountId !== null && earlier.accountId === row.source.accountId)
  );
}

function hasSimilarText([row, earlier]: Pair): boolean {
  return row.keywords === earlier.keywords || hasSharedName(row, earlier);
}

/** The rows within the days of `earlier`. `rows` must be oldest first. */
function countCoveredRows(
  rows: { date: IsoDate }[],
  earlier: StatementImport,
): number {
  return (
    sortedLastIndexBy(rows, { date: earlier.lastDate }, 'date') -
    sortedIndexBy(rows, { date: earlier.firstDate }, 'date')
  );
}

/** Drops coincidences between two accounts, such as the same monthly fee on both. */
async function dropFalsePositives(
  { db, rows, range }: PlanningContext,
  earlier: StatementImport,
  pairs: Pair[],
) {
  const isSameAccount = (rowCount: number) =>
    pairs.length >=
    Math.max(SAME_ACCOUNT.minPairCount, rowCount * SAME_ACCOUNT.minShare);
  const ownCount = countCoveredRows(rows, earlier);
  if (isSameAccount(ownCount)) {
    return pairs;
  }
  // Either file may hold only a part of the account's rows.
  const overlapCount = Math.min(
    ownCount,
    await countRowsInRange(db, earlier.id, range),
  );
  if (isSameAccount(overlapCount)) {
    return pairs;
  }
  const isOtherAccount =
    overlapCount >= OTHER_ACCOUNT.minRowCount &&
    pairs.length <= overlapCount * OTHER_ACCOUNT.maxShare;
  return pairs.filter(
    pair =>
      hasSameIdentifier(pair) || (!isOtherAccount && hasSimilarText(pair)),
  );
}

/**
 * Equal rows with different ids on the file's first or last day are separate
 * payments from a day that two downloads split. Elsewhere the bank renumbered them.
 */
function dropSplitDayPairs(pairs: Pair[], range: DateRange): Pair[] {
  const hasDifferentIds = ([{ source }, { bankId }]: Pair) =>
    source.bankId !== null && bankId !== null && source.bankId !== bankId;
  const conflicts = pairs.filter(hasDifferentIds);
  const isSplitDay = [range.from, range.to].some(date =>
    conflicts.every(([row]) => row.date === date),
  );
  return isSplitDay ? pairs.filter(pair => !hasDifferentIds(pair)) : pairs;
}

/** Sumleaf's CSV holds transaction ids. A file with none of this business's is a deliberate copy. */
async function markExportedRows({ db, file, rows }: PlanningContext) {
  const owners = await queryInBatches(
    compact(rows.map(row => row.source.bankId)),
    ids => listTransactionOwners(db, ids),
  );
  if (owners.some(owner => owner.businessId === file.businessId)) {
    const existingIds = new Set<string | null>(owners.map(owner => owner.id));
    for (const row of rows) {
      if (existingIds.has(row.source.bankId)) {
        row.outcome = 'duplicate';
      }
    }
  }
}

/** Each row of an earlier import accounts for at most one row of this file. */
export async function markDuplicates(context: PlanningContext) {
  const { db, file, range } = context;
  if (file.format === 'sumleaf') {
    await markExportedRows(context);
  }
  const rows = context.rows.filter(row => row.outcome === 'new');
  const imports = context.earlierImports.filter(earlier =>
    canRepeatRows(file, earlier),
  );
  const importIds = imports.map(({ id }) => id);
  const sameColumnIds = new Set(
    imports
      .filter(earlier => earlier.columnSignature === file.columnSignature)
      .map(({ id }) => id),
  );

  const earlierRows = await queryInBatches(rows, batch =>
    listRowsByAmount(
      db,
      importIds,
      batch.map(({ source }) => [source.amount, source.date]),
      MAX_POSTING_DAYS,
    ),
  );
  // Every rule needs equal amounts, so the other rows need no keys.
  const earlierAmounts = new Set(earlierRows.map(row => row.statedAmount));
  const allPairs = await findPairs(
    rows.filter(row => earlierAmounts.has(row.source.amount)),
    // A row that was deleted and then added again must pair with the live transaction.
    partition(
      uniqBy(earlierRows, earlier => earlier.sequence),
      earlier => earlier.transactionId !== null,
    ).flat(),
    listDuplicateRules(context, earlier => sameColumnIds.has(earlier.importId)),
  );
  const pairsByImport = groupBy(
    [...allPairs],
    ([, earlier]) => earlier.importId,
  );

  for (const earlierImport of imports) {
    const foundPairs = pairsByImport[earlierImport.id];
    if (!foundPairs) {
      continue;
    }
    const pairs = sameColumnIds.has(earlierImport.id)
      ? dropSplitDayPairs(foundPairs, range)
      : foundPairs;
    for (const [row, earlier] of await dropFalsePositives(
      context,
      earlierImport,
      pairs,
    )) {
      row.outcome = earlier.transactionId === null ? 'deleted' : 'duplicate';
    }
  }
}
