import type { DecimalMark } from '../../../../domain/money/parseNumber';
import { visitInSlices } from '../../../concurrency/timeSlicing';
import {
  type AmountCell,
  parseAmountCell,
  toSignedDecimal,
} from '../cells/amountCell';
import { getFlagSign, type Sign } from '../cells/flagCell';
import { countMatches } from '../counting';

interface BalanceStep {
  amount: AmountCell | null;
  fee?: AmountCell | null;
  balanceCell: string;
}

// Floating point is enough here: the values are compared and never stored.
interface NumericStep {
  magnitude: number;
  fee: number;
  balance: number;
}

const TOLERANCE = 0.0005;
const SIGNS: Sign[] = [1, -1];

function toNumericStep(
  { amount, fee, balanceCell }: BalanceStep,
  decimalMark: DecimalMark,
): NumericStep {
  const balance = parseAmountCell(balanceCell);
  const toNumber = (cell: AmountCell) =>
    toSignedDecimal(cell, decimalMark).toNumber();
  return {
    magnitude: amount ? Math.abs(toNumber(amount)) : 0,
    fee: fee ? Math.abs(toNumber(fee)) : 0,
    balance: balance
      ? toNumber(balance) * (getFlagSign(balance.flag) ?? 1)
      : NaN,
  };
}

function getStepSign(
  step: NumericStep,
  previous: NumericStep | undefined,
): Sign | null {
  if (!previous || step.magnitude === 0) {
    return null;
  }
  const change = step.balance - previous.balance + step.fee;
  return (
    SIGNS.find(sign => Math.abs(change - sign * step.magnitude) < TOLERANCE) ??
    null
  );
}

/**
 * For each step, whether the balance rose (1) or fell (-1) by its amount, or
 * null if neither. Empty when `balance` is not a running balance of `amount`.
 */
export async function traceBalance(
  steps: BalanceStep[],
  decimalMark: DecimalMark,
): Promise<(Sign | null)[]> {
  const balanceCount = countMatches(steps, step => step.balanceCell !== '');
  if (balanceCount < 2) {
    return [];
  }
  const oldestFirst: (Sign | null)[] = [];
  const newestFirst: (Sign | null)[] = [];
  let stepAbove: NumericStep | undefined;
  await visitInSlices(steps, step => {
    const numericStep = toNumericStep(step, decimalMark);
    oldestFirst.push(getStepSign(numericStep, stepAbove));
    if (stepAbove) {
      newestFirst.push(getStepSign(stepAbove, numericStep));
    }
    stepAbove = numericStep;
  });
  newestFirst.push(null);

  const oldestFirstCount = countMatches(oldestFirst, Boolean);
  const newestFirstCount = countMatches(newestFirst, Boolean);
  // Equal amounts fit both row orders, with opposite signs.
  const isProven =
    oldestFirstCount !== newestFirstCount &&
    Math.max(oldestFirstCount, newestFirstCount) * 2 >= balanceCount - 1;
  if (!isProven) {
    return [];
  }
  return oldestFirstCount > newestFirstCount ? oldestFirst : newestFirst;
}
