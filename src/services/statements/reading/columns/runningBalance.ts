import type { DecimalMark } from '../../../../domain/money/parseNumber';
import { visitInSlices } from '../../../concurrency/timeSlicing';
import {
  type AmountCell,
  parseAmountCell,
  toSignedNumber,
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

export function isClose(first: number, second: number): boolean {
  return Math.abs(first - second) < TOLERANCE;
}

export function hasEqualMagnitude(first: number, second: number): boolean {
  return isClose(Math.abs(first), Math.abs(second));
}

/** `NaN` when `cell` holds no amount. */
export function parseBalance(cell: string, decimalMark: DecimalMark): number {
  const balance = parseAmountCell(cell);
  return balance
    ? toSignedNumber(balance, decimalMark) * (getFlagSign(balance.flag) ?? 1)
    : NaN;
}

function toNumericStep(
  { amount, fee, balanceCell }: BalanceStep,
  decimalMark: DecimalMark,
): NumericStep {
  return {
    magnitude: amount ? Math.abs(toSignedNumber(amount, decimalMark)) : 0,
    fee: fee ? Math.abs(toSignedNumber(fee, decimalMark)) : 0,
    balance: parseBalance(balanceCell, decimalMark),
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
  return SIGNS.find(sign => isClose(change, sign * step.magnitude)) ?? null;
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
