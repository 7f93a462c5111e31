import type { IsoDate } from '../../../domain/dates/isoDate';
import { createId } from '../../../domain/ids';
import type { RestockInput } from '../../../domain/stock/item';
import { NO_TAX } from '../../../domain/transactions/includedTax';
import {
  toTransactionInput,
  type TransactionDetails,
} from '../../../domain/transactions/transactionDetails';

export type RestockValues = Required<RestockInput>;

export interface RestockEditorParams {
  businessId: string;
  /** The transaction of an existing restock. */
  id?: string;
  itemId?: string;
  /** What was typed in the expense form before switching. */
  typedValues?: Partial<RestockValues>;
}

export function createBlankRestock(
  itemId: string | null,
  currency: string,
  today: IsoDate,
): RestockValues {
  return {
    id: createId(),
    itemId,
    quantity: null,
    amount: null,
    ...NO_TAX,
    currency,
    fxRateToBase: null,
    date: today,
    contactId: null,
    notes: null,
    attachments: [],
  };
}

export function toRestockValues(details: TransactionDetails): RestockValues {
  return {
    ...toTransactionInput(details),
    itemId: details.transaction.itemId,
    quantity: details.movements[0]?.quantity ?? null,
  };
}
