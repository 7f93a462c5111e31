import { type MinorUnits, prorateAmount } from '../money/money';
import {
  negateTaxParts,
  scaleTaxParts,
  subtractTaxParts,
  type TaxPart,
} from '../money/taxParts';
import type { Invoice } from './invoice';
import type { Settlement, SettlementKind } from './settlement';

/** Part of an invoice: money and tax in its currency, cost in the base currency. */
export interface Share {
  amount: MinorUnits;
  tax: MinorUnits;
  cost: MinorUnits;
  /** The split of `amount` and `tax` by rate. */
  taxParts: TaxPart[];
}

/** Only a credit note states its own `tax` and `cost`. */
type SettlementStep = Share & { kind: SettlementKind };

const ZERO_SHARE: Share = { amount: 0, tax: 0, cost: 0, taxParts: [] };

export function isZeroShare({ amount, tax, cost }: Share): boolean {
  return amount === 0 && tax === 0 && cost === 0;
}

function subtractShare(whole: Share, part: Share): Share {
  return {
    amount: whole.amount - part.amount,
    tax: whole.tax - part.tax,
    cost: whole.cost - part.cost,
    taxParts: subtractTaxParts(whole.taxParts, part.taxParts),
  };
}

/**
 * Splits the `unsettled` part of an invoice into what `step` books and what
 * remains. The step that clears the balance takes the whole remainder, so the
 * booked shares add up exactly. A negative booked amount is a refund.
 */
function applySettlement(
  unsettled: Share,
  step: SettlementStep,
): { booked: Share; remaining: Share } {
  switch (step.kind) {
    case 'payment': {
      if (step.amount === unsettled.amount) {
        return { booked: unsettled, remaining: ZERO_SHARE };
      }
      const prorateValue = (value: MinorUnits) =>
        prorateAmount(value, step.amount, unsettled.amount);
      const booked = {
        amount: step.amount,
        tax: prorateValue(unsettled.tax),
        cost: prorateValue(unsettled.cost),
        taxParts: scaleTaxParts(unsettled.taxParts, prorateValue),
      };
      return { booked, remaining: subtractShare(unsettled, booked) };
    }
    case 'creditNote': {
      const remainder = subtractShare(unsettled, step);
      return remainder.amount > 0
        ? { booked: ZERO_SHARE, remaining: remainder }
        : { booked: remainder, remaining: ZERO_SHARE };
    }
    case 'writeOff':
      return {
        booked: { ...ZERO_SHARE, cost: unsettled.cost },
        remaining: ZERO_SHARE,
      };
  }
}

type PricedDocument = Pick<
  Invoice,
  'id' | 'total' | 'taxTotal' | 'taxParts' | 'soldItemsCost'
>;

function toShare({
  total,
  taxTotal,
  taxParts,
  soldItemsCost,
}: PricedDocument): Share {
  return {
    amount: total,
    tax: taxTotal,
    cost: Math.abs(soldItemsCost),
    taxParts: taxParts ?? [{ taxPct: '0', amount: total, taxAmount: 0 }],
  };
}

/** What each of `settlements` books, in order, and the balance after the last. */
export function replaySettlements<
  Step extends Pick<Settlement, 'kind' | 'amount' | 'creditNoteId'>,
>(invoice: PricedDocument, settlements: Step[], creditNotes: PricedDocument[]) {
  let unsettled = toShare(invoice);
  const bookings = settlements.map(settlement => {
    const { kind, amount, creditNoteId } = settlement;
    const creditNote = creditNotes.find(({ id }) => id === creditNoteId);
    const stated = creditNote ? toShare(creditNote) : ZERO_SHARE;
    const { booked, remaining } = applySettlement(unsettled, {
      ...stated,
      kind,
      amount,
    });
    unsettled = remaining;
    return { settlement, share: booked };
  });
  return { bookings, balance: unsettled.amount };
}

/** The amounts of the transaction that books `share`. */
export function toTransactionAmounts({ amount, tax, cost, taxParts }: Share) {
  const isRefund = amount < 0;
  return {
    isRefund,
    amount: Math.abs(amount),
    taxAmount: isRefund ? 0 - tax : tax,
    taxPct: null,
    taxParts: isRefund ? negateTaxParts(taxParts) : taxParts,
    soldItemsCost: cost,
  };
}
