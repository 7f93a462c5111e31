import compact from 'lodash/compact';
import type { Category } from '../../../domain/category';
import { toMinorUnits } from '../../../domain/money/money';
import type {
  ImportedRow,
  StatementImport,
} from '../../../domain/statementImport';
import { foldText } from '../../../domain/text';
import type { TransactionFields } from '../../../domain/transactions/buildTransaction';
import { readTaxParts } from '../../../domain/transactions/includedTax';
import type { Treatment } from '../../../domain/transactions/transaction';
import { MAX_NOTES_LENGTH } from '../../../domain/validation';
import { getRowType } from '../../statements/planning/classification';
import { isPendingRow } from '../../statements/planning/transactionMatches';
import type { PlannedRow } from '../../statements/planning/types';
import { PAYOUT_RECEIVED } from '../../statements/reading/vocabulary/cellWords';
import { toCategoryFields } from '../transactions/storeTransaction';

/** The payee is the first line, which lists show as the title and search finds. */
function buildNotes({
  source: { payee, notes },
  contact,
}: PlannedRow): string | null {
  const isPayeeRedundant =
    payee === notes ||
    (contact !== null && foldText(contact.name) === foldText(payee));
  const lines = compact([!isPayeeRedundant && payee, notes]);
  return lines.join('\n').slice(0, MAX_NOTES_LENGTH) || null;
}

/** For a row without a category. The tax on a restock counts, unlike that on a transfer. */
function getStatedTreatment({ source: { sumleaf } }: PlannedRow): Treatment {
  if (!sumleaf?.isOutsideProfit) {
    return 'standard';
  }
  return sumleaf.isRestock ? 'restock' : 'outsideProfit';
}

export function toTransactionFields(
  row: PlannedRow,
  businessId: string,
): TransactionFields {
  const { date, currency, fxRateToBase, category, isRefund } = row;
  const { sumleaf } = row.source;
  const type = getRowType(row);
  const isSale = type === 'income' && !isRefund;
  const isDeductible = sumleaf?.isDeductible ?? category?.isDeductibleByDefault;
  return {
    businessId,
    type,
    isRefund,
    date,
    currency,
    fxRateToBase,
    amount: Math.abs(row.amount),
    taxAmount: sumleaf?.taxAmount
      ? toMinorUnits(sumleaf.taxAmount, currency)
      : 0,
    taxPct: sumleaf?.taxPct ?? null,
    taxParts: sumleaf?.taxParts
      ? readTaxParts(sumleaf.taxParts, currency)
      : null,
    categoryId: category?.id ?? null,
    treatment: category?.treatment ?? getStatedTreatment(row),
    contactId: row.contact?.id ?? null,
    projectId: row.project?.id ?? null,
    status: isSale && isPendingRow(row) ? 'pending' : null,
    dueDate: isSale ? (sumleaf?.dueDate ?? null) : null,
    isDeductible: type === 'expense' && isDeductible === true,
    notes: buildNotes(row),
  };
}

/** A returned fee is a refund in the same category. */
export function toFeeFields(
  row: PlannedRow,
  parentId: string,
  feeCategory: Category,
): TransactionFields {
  const { date, currency, fxRateToBase, fee } = row;
  return {
    ...toCategoryFields(feeCategory),
    businessId: feeCategory.businessId,
    type: 'expense',
    isRefund: fee < 0,
    amount: Math.abs(fee),
    isDeductible: feeCategory.isDeductibleByDefault,
    date,
    currency,
    fxRateToBase,
    parentId,
  };
}

export type RowEffect = Pick<
  ImportedRow,
  'effect' | 'previousRate' | 'previousCurrency'
> & {
  transactionId: string;
  /** True when the transaction accounts for the row's fee already. */
  isFeeBooked: boolean;
};

export function toImportedRow(
  row: PlannedRow,
  { id, accountKind, createdAt }: StatementImport,
  { effect, transactionId, previousRate, previousCurrency }: RowEffect,
  feeTransactionId: string | null,
): ImportedRow {
  const { source, date, payeeKey, keywords } = row;
  // A matched transaction was categorized by the owner, which teaches this payee too.
  const isCategorized = row.isCategorizedByOwner || effect === 'linked';
  return {
    importId: id,
    effect,
    transactionId,
    feeTransactionId,
    date,
    statedAmount: source.amount,
    statedCurrency: source.currency,
    isMoneyIn: row.amount > 0,
    accountId: source.accountId,
    bankId: source.bankId,
    hint: source.hint,
    isViaProcessor:
      accountKind !== 'processor' && PAYOUT_RECEIVED.test(keywords),
    payeeKey,
    keywords,
    categorizedAt: isCategorized ? createdAt : null,
    previousRate,
    previousCurrency,
  };
}
