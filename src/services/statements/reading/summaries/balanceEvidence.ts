import compact from 'lodash/compact';
import { hasEqualMagnitude, isClose } from '../columns/runningBalance';
import type { Figure } from './figure';

// The totals between a closing balance and the last transaction have no balance.
const MAX_NEIGHBOR_DISTANCE = 4;

function findNeighbor({ index }: Figure, figures: Figure[], step: 1 | -1) {
  for (let distance = 1; distance <= MAX_NEIGHBOR_DISTANCE; distance += 1) {
    const other = figures[index + step * distance];
    if (other && hasBalance(other)) {
      return other;
    }
  }
  return null;
}

/** The nearest row with a balance on each side. Either may be the earlier one. */
function listNeighbors(figure: Figure, figures: Figure[]): Figure[] {
  return compact([
    findNeighbor(figure, figures, -1),
    findNeighbor(figure, figures, 1),
  ]);
}

export function hasBalance({ balance }: Figure): boolean {
  return !Number.isNaN(balance);
}

function isOwnBalance({ amount, balance }: Figure): boolean {
  return hasEqualMagnitude(amount, balance);
}

function isBalanceMoved(figure: Figure, figures: Figure[]): boolean {
  return listNeighbors(figure, figures).some(other =>
    hasEqualMagnitude(figure.balance - other.balance, figure.amount),
  );
}

/** True when the row is a step of the running balance, which proves a transaction. */
export function isInRunningBalance(figure: Figure, figures: Figure[]): boolean {
  // An opening balance that is spent at once, or a closing one padded with a zero, only seems to move it.
  if (
    figure.row.hasBalanceLabel &&
    (isOwnBalance(figure) || figure.balance === 0)
  ) {
    return false;
  }
  const neighbors = listNeighbors(figure, figures);
  // The oldest row has no balance before it, but the next row continues from its own.
  const isOldestStep =
    !figure.row.hasBalanceLabel &&
    !isOwnBalance(figure) &&
    neighbors.length === 1 &&
    neighbors.every(other =>
      hasEqualMagnitude(other.balance - figure.balance, other.amount),
    );
  return isOldestStep || isBalanceMoved(figure, figures);
}

/** True when the balance moves on the rows around `figure` but not on it. */
export function isBalanceUnchanged(figure: Figure, figures: Figure[]): boolean {
  const neighbors = listNeighbors(figure, figures);
  return (
    neighbors.some(other => isClose(figure.balance, other.balance)) &&
    neighbors.every(other => isBalanceMoved(other, figures))
  );
}

/** True when the row's amount is the balance that a neighbor shows. */
export function isNeighborBalance(figure: Figure, figures: Figure[]): boolean {
  if (hasBalance(figure) && !isOwnBalance(figure)) {
    return false;
  }
  const statedBalance = hasBalance(figure) ? figure.balance : figure.amount;
  return listNeighbors(figure, figures).some(other =>
    isClose(statedBalance, other.balance),
  );
}

/** True when the running balance starts from the row's amount, as it also does from a first deposit. */
export function isStartingBalance(figure: Figure, figures: Figure[]): boolean {
  return hasBalance(figure)
    ? isOwnBalance(figure)
    : listNeighbors(figure, figures).some(other =>
        hasEqualMagnitude(other.balance - figure.amount, other.amount),
      );
}
