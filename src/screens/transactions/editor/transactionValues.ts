import type { Business } from '../../../domain/business';
import { type Category, isAssignableCategory } from '../../../domain/category';
import type { IsoDate } from '../../../domain/dates/isoDate';
import { createId } from '../../../domain/ids';
import { NO_TAX } from '../../../domain/transactions/includedTax';
import type { TransactionType } from '../../../domain/transactions/transaction';
import type { TransactionInput } from '../../../domain/transactions/transactionInput';

export type TransactionValues = Required<TransactionInput>;

export interface TransactionEditorParams {
  /** The transaction to edit or, with `isDuplicate`, to copy. */
  id?: string;
  isDuplicate?: boolean;
  /** Makes the copy a refund of the original. */
  isRefund?: boolean;
  type?: TransactionType;
  businessId?: string;
  contactId?: string | null;
  projectId?: string;
}

/** The last category used, unless that one would silently keep the entry out of profit. */
export function getDefaultCategoryValues(
  recentCategories: Category[],
  target: Pick<Category, 'businessId' | 'type'>,
) {
  const category = recentCategories.find(
    candidate =>
      isAssignableCategory(candidate, target) &&
      candidate.treatment === 'standard',
  );
  return {
    categoryId: category?.id ?? null,
    isDeductible: category?.isDeductibleByDefault ?? false,
  };
}

/** The id exists before the first save, so that saving twice cannot add two rows. */
export function createBlankTransaction(
  { type = 'expense', contactId, projectId }: TransactionEditorParams,
  business: Business,
  recentCategories: Category[],
  today: IsoDate,
): TransactionValues {
  const businessId = business.id;
  return {
    ...getDefaultCategoryValues(recentCategories, { businessId, type }),
    id: createId(),
    businessId,
    type,
    isRefund: false,
    amount: null,
    ...NO_TAX,
    currency: business.baseCurrency,
    fxRateToBase: null,
    date: today,
    contactId: contactId ?? null,
    projectId: projectId ?? null,
    status: 'received',
    dueDate: null,
    notes: null,
    attachments: [],
    soldItems: [],
  };
}

export function createDuplicateTransaction(
  original: TransactionValues,
  today: IsoDate,
): TransactionValues {
  return {
    ...original,
    id: createId(),
    date: today,
    dueDate: null,
    attachments: [],
  };
}

/** For "Save and add another": keeps the fields that consecutive transactions usually share. */
export function createNextTransaction(
  saved: TransactionValues,
): TransactionValues {
  return {
    ...createDuplicateTransaction(saved, saved.date),
    isRefund: false,
    amount: null,
    ...NO_TAX,
    contactId: null,
    notes: null,
    soldItems: [],
  };
}
