import memoize from 'lodash/memoize';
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

function detectWordingHint(
  keywords: string,
  isMoneyIn: boolean,
  accountKind: AccountKind,
): RowHint | null {
  if (words.REFUND_WORD.test(keywords)) {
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

/** Returns a lookup of what a row's wording says about it being neither a sale nor a cost. */
export function createHintDetector(accountKind: AccountKind) {
  const detectMoneyInHint = memoize((keywords: string) =>
    detectWordingHint(keywords, true, accountKind),
  );
  const detectMoneyOutHint = memoize((keywords: string) =>
    detectWordingHint(keywords, false, accountKind),
  );

  return (row: ParsedRow, isMoneyIn: boolean): RowHint | null => {
    if (row.amountRole === 'refundedAmount') {
      return 'refund';
    }
    // Without its dates and references, a payee's wording repeats and is matched once.
    const keywords = row.keywords.replace(/\d+/g, '0');
    return isMoneyIn
      ? detectMoneyInHint(keywords)
      : detectMoneyOutHint(keywords);
  };
}
