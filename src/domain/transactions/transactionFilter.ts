import type { DateRange } from '../dates/isoDate';
import type { FigureName } from '../figures';
import type { IncomeStatus, TransactionType } from './transaction';

/** An undefined criterion matches everything; a null id matches unassigned rows. */
export interface TransactionCriteria {
  type?: TransactionType;
  search?: string;
  range?: DateRange;
  categoryId?: string | null;
  contactId?: string | null;
  projectId?: string;
  /** `pending` includes overdue income, which is also not yet received. */
  status?: IncomeStatus;
  isDeductible?: boolean;
  /** Keeps the rows that contribute to this figure, and lists their contributions. */
  figure?: FigureName;
}

export interface TransactionFilter extends TransactionCriteria {
  businessIds: string[];
}
