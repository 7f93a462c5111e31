import sumBy from 'lodash/sumBy';
import type { MinorUnits } from '../../domain/money/money';

export interface DoughnutSlice {
  label: string;
  /** Positive. */
  amount: MinorUnits;
  /** A hex value. */
  color: string;
}

/** Adds where each slice starts and ends, in clockwise turns from the top. */
export function layOutSlices(slices: DoughnutSlice[]) {
  const total = sumBy(slices, 'amount');
  return slices.map((slice, index) => {
    const amountBefore = sumBy(slices.slice(0, index), 'amount');
    return {
      ...slice,
      start: amountBefore / total,
      end: (amountBefore + slice.amount) / total,
    };
  });
}

/** `x` and `y` are measured from the center, with `y` growing downwards. */
export function findSliceIndex(
  slices: DoughnutSlice[],
  x: number,
  y: number,
): number {
  const turn = (Math.atan2(x, -y) / (2 * Math.PI) + 1) % 1;
  return layOutSlices(slices).findIndex(({ end }) => turn <= end);
}
