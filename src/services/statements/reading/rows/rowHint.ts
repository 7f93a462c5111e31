import type { AccountKind, RowHint } from '../types';
import * as words from '../vocabulary/cellWords';
import type { ParsedRow } from './parseRows';

function isCardRepayment(
  keywords: string,
  isMoneyIn: boolean,
  accountKind: AccountKind,
) {
  if (!isMoneyIn) {
    return accountKind === 'bank' && words.REPAYMENT_SENT.test(keywords);
  }
  return (
    words.REPAYMENT_RECEIVED.test(keywords) ||
    (accountKind === 'card' && words.PAYMENT_WORD.test(keywords))
  );
}

function isPayout(
  keywords: string,
  isMoneyIn: boolean,
  accountKind: AccountKind,
) {
  if (accountKind === 'processor') {
    return words.PAYOUT_SENT.test(keywords);
  }
  return (
    accountKind === 'bank' && isMoneyIn && words.PAYOUT_RECEIVED.test(keywords)
  );
}

/** What the row's own wording says about it being neither a sale nor a cost. */
export function detectRowHint(
  { keywords, amountRole }: ParsedRow,
  isMoneyIn: boolean,
  accountKind: AccountKind,
): RowHint | null {
  if (amountRole === 'refundedAmount' || words.REFUND_WORD.test(keywords)) {
    return 'refund';
  }
  if (isCardRepayment(keywords, isMoneyIn, accountKind)) {
    return 'cardRepayment';
  }
  if (isPayout(keywords, isMoneyIn, accountKind)) {
    return 'payout';
  }
  return words.OWN_TRANSFER_WORD.test(keywords) ? 'transfer' : null;
}
