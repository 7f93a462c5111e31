import { useState } from 'react';
import type { Invoice } from '../../../domain/invoices/invoice';
import { useFormatters } from '../../../state/services';

/** The balance at mount, so that a closing sheet does not flash the settled one. */
export function useInitialBalanceText({ balance, currency }: Invoice): string {
  const { formatMoney } = useFormatters();
  const [balanceText] = useState(formatMoney(balance, currency));
  return balanceText;
}
