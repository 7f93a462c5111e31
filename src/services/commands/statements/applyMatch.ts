import {
  type DecimalText,
  MAX_DECIMALS,
  roundDecimal,
  toDecimalText,
} from '../../../domain/money/decimal';
import { toMajorText, toMajorUnits } from '../../../domain/money/money';
import type { MatchCandidate } from '../../../domain/statementImport';
import { getMatchedAmount } from '../../statements/planning/matchEvidence';
import type { PlannedRow } from '../../statements/planning/types';
import { getTransaction } from '../../storage/repositories/transactions/transactions';
import type { CommandContext } from '../defineCommand';
import { recordPayment } from '../invoices/payments';
import { markIncomeReceived } from '../transactions/markIncomeReceived';
import type { RowEffect } from './buildRecords';

/** When the bank converted the money, its rate follows from what arrived. */
function getPaymentRate(row: PlannedRow, match: MatchCandidate): DecimalText {
  if (row.currency === match.currency) {
    return row.fxRateToBase;
  }
  const rate = toMajorUnits(row.amount, row.currency).div(
    toMajorUnits(match.amount, match.currency),
  );
  return toDecimalText(roundDecimal(rate, MAX_DECIMALS.exchangeRate));
}

async function payInvoice(
  context: CommandContext,
  row: PlannedRow,
  invoice: MatchCandidate,
): Promise<RowEffect> {
  const { id: invoiceId, currency } = invoice;
  const isFeeBooked =
    row.currency === currency && row.fee > 0 && row.fee <= row.amount;
  const { transactionId } = await recordPayment(context, {
    invoiceId,
    date: row.date,
    amount: toMajorText(getMatchedAmount(row, invoice), currency),
    fee: isFeeBooked ? toMajorText(row.fee, currency) : null,
    fxRateToBase: getPaymentRate(row, invoice),
  });
  if (transactionId === null) {
    throw new Error(
      'recordPayment returned no transactionId for a positive amount.',
    );
  }
  return {
    effect: 'paidInvoice',
    transactionId,
    isFeeBooked,
    previousRate: null,
    previousCurrency: null,
  };
}

async function receiveIncome(
  context: CommandContext,
  row: PlannedRow,
  income: MatchCandidate,
): Promise<RowEffect> {
  const { id, fxRateToBase, currency } = await getTransaction(
    context.db,
    income.id,
  );
  await markIncomeReceived(context, {
    id,
    date: row.date,
    fxRateToBase: getPaymentRate(row, income),
  });
  return {
    effect: 'receivedIncome',
    transactionId: id,
    isFeeBooked: false,
    previousRate: fxRateToBase,
    previousCurrency: currency,
  };
}

export async function applyMatch(
  context: CommandContext,
  row: PlannedRow,
  match: MatchCandidate,
): Promise<RowEffect> {
  switch (match.kind) {
    case 'invoice':
      return payInvoice(context, row, match);
    case 'pendingIncome':
      return receiveIncome(context, row, match);
    default:
      return {
        effect: 'linked',
        transactionId: match.id,
        isFeeBooked: match.fee !== 0 || match.amount === row.amount - row.fee,
        previousRate: null,
        previousCurrency: null,
      };
  }
}
