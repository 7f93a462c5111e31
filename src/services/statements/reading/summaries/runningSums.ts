import type { Sign } from '../cells/flagCell';
import { hasEqualMagnitude } from '../columns/runningBalance';
import type { Figure } from './figure';

export interface Sum {
  /** The sign of the amounts that it adds, or null for all of them. */
  sign: Sign | null;
  value: number;
  termCount: number;
  firstTerm?: Figure;
}

function createSums(): Sum[] {
  const signs = [null, 1, -1] as const;
  return signs.map(sign => ({ sign, value: 0, termCount: 0 }));
}

function addToSums(sums: Sum[], figure: Figure) {
  for (const sum of sums) {
    if (sum.sign === null || sum.sign === Math.sign(figure.amount)) {
      sum.value += figure.amount;
      sum.termCount += 1;
      sum.firstTerm ??= figure;
    }
  }
}

/** The sums that a summary row could state about the rows added so far. */
export class RunningSums {
  private readonly allRows = createSums();
  /** Totals leave out the first row when it is an opening balance. */
  private afterFirstRow: Sum[] = [];
  private section: Sum[] = [];
  private isSectionClosed = false;

  addFigure(figure: Figure) {
    if (this.isSectionClosed) {
      this.section = createSums();
      this.isSectionClosed = false;
    }
    addToSums(this.allRows, figure);
    addToSums(this.afterFirstRow, figure);
    addToSums(this.section, figure);
    if (this.afterFirstRow.length === 0) {
      this.afterFirstRow = createSums();
    }
  }

  /** The next figure starts a new subtotal. */
  closeSection() {
    this.isSectionClosed = true;
  }

  /** Returns copies, since the sums go on changing. */
  listByMagnitude(amount: number): Sum[] {
    return [...this.allRows, ...this.afterFirstRow, ...this.section]
      .filter(sum => hasEqualMagnitude(sum.value, amount))
      .map(sum => ({ ...sum }));
  }
}
