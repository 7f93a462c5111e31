import uniqBy from 'lodash/uniqBy';
import type { DecimalText } from '../../../domain/money/decimal';
import type {
  AccountKind,
  ImportedRow,
  RowHint,
} from '../../../domain/statementImport';
import {
  type AmountSearch,
  type EarlierRow,
  listRowsByAmount,
} from '../../storage/repositories/imports/importedRows';
import { ACCOUNT_WORD, PROCESSOR_NAME } from '../reading/vocabulary/cellWords';
import { findPairs, type PairingRule } from './findPairs';
import { queryInBatches } from './queryInBatches';
import type { PlannedRow, PlanningContext } from './types';

const MAX_TRANSFER_DAYS = 5;

/** An account funds those after it. The funded side's statement has the clearer wording. */
const FUNDING_ORDER: AccountKind[] = ['bank', 'card', 'processor'];

/** The part that the file's account has in a transfer. */
type TransferSide = 'funding' | 'funded';

type Side = Pick<ImportedRow, 'hint' | 'keywords' | 'statedAmount'>;

export function isTransferHint(hint: RowHint | null): boolean {
  return hint !== null && hint !== 'refund';
}

function negateAmount(amount: DecimalText): DecimalText {
  return amount.startsWith('-') ? amount.slice(1) : `-${amount}`;
}

function hasHintOnBothSides(funding: Side, funded: Side): boolean {
  return isTransferHint(funding.hint) && isTransferHint(funded.hint);
}

/** Whole amounts coincide too often to be the only evidence on the funding side. */
function hasHintOnFundedSide(funding: Side, funded: Side): boolean {
  return (
    isTransferHint(funded.hint) &&
    (funding.statedAmount.includes('.') || ACCOUNT_WORD.test(funding.keywords))
  );
}

/** A purchase through a processor also appears on the account that it was charged to. */
function isPassedThrough(funding: Side, funded: Side): boolean {
  return (
    PROCESSOR_NAME.test(funding.keywords) &&
    !isTransferHint(funded.hint) &&
    (funded.statedAmount.startsWith('-') || funded.hint === 'refund')
  );
}

export function listOtherSideImports(
  { file, earlierImports }: PlanningContext,
  side: TransferSide,
) {
  const position = FUNDING_ORDER.indexOf(file.accountKind);
  const kinds =
    side === 'funding'
      ? FUNDING_ORDER.slice(position + 1)
      : FUNDING_ORDER.slice(0, position);
  return earlierImports.filter(
    ({ accountKind, format }) =>
      kinds.includes(accountKind) && format !== 'sumleaf',
  );
}

/** Pairs rows with the other side of their transfer in an earlier import. */
export async function findCounterparts(
  context: PlanningContext,
  side: TransferSide,
): Promise<Map<PlannedRow, EarlierRow>> {
  const { db, file, rows } = context;
  const imports = listOtherSideImports(context, side);
  if (imports.length === 0) {
    return new Map();
  }
  const earlierRows = await queryInBatches(rows, batch =>
    listRowsByAmount(
      db,
      imports.map(({ id }) => id),
      batch.flatMap(({ source: { amount, date } }): AmountSearch[] => [
        [amount, date],
        [negateAmount(amount), date],
      ]),
      MAX_TRANSFER_DAYS,
    ),
  );

  const hasProcessorSide = ({ importId }: EarlierRow) =>
    [file, imports.find(({ id }) => id === importId)].some(
      account => account?.accountKind === 'processor',
    );

  function defineRule(
    isTransfer: (funding: Side, funded: Side) => boolean,
  ): PairingRule<EarlierRow> {
    return {
      daysBefore: MAX_TRANSFER_DAYS,
      daysAfter: MAX_TRANSFER_DAYS,
      getRowKey: ({ source }) => source.amount,
      getCandidateKey: ({ statedAmount }) => negateAmount(statedAmount),
      isCompatible: ({ source, keywords }, earlier) => {
        const own = {
          hint: source.hint,
          keywords,
          statedAmount: source.amount,
        };
        return side === 'funding'
          ? isTransfer(own, earlier)
          : isTransfer(earlier, own);
      },
    };
  }

  return findPairs(
    rows,
    uniqBy(earlierRows, earlier => earlier.sequence),
    [
      defineRule(hasHintOnBothSides),
      defineRule(hasHintOnFundedSide),
      {
        ...defineRule(isPassedThrough),
        getCandidateKey: earlier =>
          hasProcessorSide(earlier) ? earlier.statedAmount : null,
      },
    ],
  );
}
