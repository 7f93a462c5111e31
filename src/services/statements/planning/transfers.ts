import compact from 'lodash/compact';
import uniqBy from 'lodash/uniqBy';
import { Decimal, toDecimalText } from '../../../domain/money/decimal';
import type { RowHint } from '../../../domain/statementImport';
import {
  type EarlierRow,
  listPayoutRows,
  listRowsByAmount,
} from '../../storage/repositories/importedRows';
import { listConvertibleIds } from '../../storage/repositories/importedTransfers';
import { ACCOUNT_WORD } from '../reading/vocabulary/cellWords';
import { findPairs, type PairingRule } from './findPairs';
import { listCoveredPayouts, MAX_PAYOUT_DAYS } from './payouts';
import { getPaddedRange, queryInBatches } from './queryInBatches';
import type { PlannedRow, PlanningContext } from './types';

const MAX_TRANSFER_DAYS = 5;

export interface Transfers {
  rows: Set<PlannedRow>;
  /** Transactions of earlier imports that count in profit and should not. */
  earlierIds: string[];
}

function isTransferHint(hint: RowHint | null): boolean {
  return hint !== null && hint !== 'refund';
}

function getOppositeAmount({ source }: PlannedRow): string {
  return toDecimalText(Decimal(source.amount).neg());
}

/** Whole amounts coincide too often to be the only evidence. */
function canBeBankSide(keywords: string, statedAmount: string): boolean {
  return statedAmount.includes('.') || ACCOUNT_WORD.test(keywords);
}

function listOtherSideIds({ file, earlierImports }: PlanningContext): string[] {
  const isBank = file.accountKind === 'bank';
  return earlierImports
    .filter(
      ({ accountKind, format }) =>
        (accountKind === 'bank') !== isBank && format !== 'sumleaf',
    )
    .map(({ id }) => id);
}

/** Pairs the two sides of a transfer between a bank and a card or a processor. */
async function findCounterparts(context: PlanningContext) {
  const importIds = listOtherSideIds(context);
  const isBank = context.file.accountKind === 'bank';
  const rows =
    importIds.length === 0
      ? []
      : context.rows.filter(row => isBank || isTransferHint(row.source.hint));
  const earlierRows = await queryInBatches(rows, batch =>
    listRowsByAmount(
      context.db,
      importIds,
      getPaddedRange(batch, MAX_TRANSFER_DAYS),
      batch.map(getOppositeAmount),
    ),
  );

  const oppositeAmount: PairingRule<EarlierRow> = {
    daysBefore: MAX_TRANSFER_DAYS,
    daysAfter: MAX_TRANSFER_DAYS,
    getRowKey: getOppositeAmount,
    getCandidateKey: ({ hint, statedAmount }) =>
      !isBank || isTransferHint(hint) ? statedAmount : null,
  };
  return findPairs(
    rows,
    uniqBy(earlierRows, earlier => earlier.sequence),
    [
      {
        ...oppositeAmount,
        isCompatible: (row, earlier) =>
          isTransferHint(row.source.hint) && isTransferHint(earlier.hint),
      },
      {
        ...oppositeAmount,
        isCompatible: (row, earlier) =>
          canBeBankSide(
            (isBank ? row : earlier).keywords,
            earlier.statedAmount,
          ),
      },
    ],
  );
}

/** A payout is income unless its sales are in the books. */
async function findBankTransfers(context: PlanningContext): Promise<Transfers> {
  const { rows, earlierImports } = context;
  const payouts = rows.filter(row => row.source.hint === 'payout');
  const coveredPayouts = earlierImports
    .filter(
      ({ accountKind, isUndone }) => accountKind === 'processor' && !isUndone,
    )
    .flatMap(earlier => listCoveredPayouts(payouts, earlier));
  const wordedRows = rows.filter(
    ({ source }) => isTransferHint(source.hint) && source.hint !== 'payout',
  );
  const counterparts = await findCounterparts(context);
  return {
    rows: new Set([...wordedRows, ...coveredPayouts, ...counterparts.keys()]),
    earlierIds: [],
  };
}

async function listEarlierPayouts(
  context: PlanningContext,
): Promise<EarlierRow[]> {
  const { db, file, range, rows } = context;
  const hasNewSales = rows.some(
    row => row.outcome === 'new' && row.amount > 0 && row.source.hint === null,
  );
  if (file.accountKind !== 'processor' || !hasNewSales) {
    return [];
  }
  const payouts = await listPayoutRows(
    db,
    listOtherSideIds(context),
    getPaddedRange(rows, MAX_PAYOUT_DAYS),
  );
  return listCoveredPayouts(payouts, {
    processor: file.processor,
    firstDate: range.from,
    lastDate: range.to,
  });
}

/** When the bank's file came first, its side of these transfers still counts in profit. */
async function findCardOrProcessorTransfers(
  context: PlanningContext,
): Promise<Transfers> {
  const counterparts = [...(await findCounterparts(context))]
    .filter(
      ([row, earlier]) =>
        row.outcome === 'new' && earlier.categorizedAt === null,
    )
    .map(([, earlier]) => earlier);
  const transactionIds = [
    ...counterparts,
    ...(await listEarlierPayouts(context)),
  ]
    .filter(earlier => earlier.effect === 'added')
    .map(earlier => earlier.transactionId);
  return {
    rows: new Set(context.rows.filter(row => isTransferHint(row.source.hint))),
    earlierIds: await listConvertibleIds(context.db, compact(transactionIds)),
  };
}

export function findTransfers(context: PlanningContext): Promise<Transfers> {
  return context.file.accountKind === 'bank'
    ? findBankTransfers(context)
    : findCardOrProcessorTransfers(context);
}
