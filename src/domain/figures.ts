import compact from 'lodash/compact';
import type { MinorUnits } from './money/money';

/**
 * Each figure is a generated column of the `transactions` table, which is its
 * only definition. docs/figures.md explains them.
 */
export const FIGURE_NAMES = [
  'income',
  'expenses',
  'costOfGoods',
  'profit',
  'pendingIncome',
  'deductibleExpenses',
  'taxCollected',
  'taxOnPurchases',
  'taxRemitted',
  'taxOwed',
  'profitExcludingTax',
] as const;

export type FigureName = (typeof FIGURE_NAMES)[number];

/** In the base currency. */
export type Figures = Record<FigureName, MinorUnits>;

const OUTGOING_FIGURES: FigureName[] = [
  'expenses',
  'costOfGoods',
  'deductibleExpenses',
  'taxOnPurchases',
  'taxRemitted',
];

/** True when a positive value of the figure means money out. */
export function isOutgoingFigure(name: FigureName): boolean {
  return OUTGOING_FIGURES.includes(name);
}

/** Tax figures stay hidden until tax is recorded. */
export function hasRecordedTax(figures: Figures): boolean {
  return (
    figures.taxCollected !== 0 ||
    figures.taxOnPurchases !== 0 ||
    figures.taxRemitted !== 0
  );
}

/** The rows of a profit and loss statement. Those of unused features are left out. */
export function listProfitAndLossNames(figures: Figures): FigureName[] {
  return compact([
    'income',
    figures.costOfGoods !== 0 && 'costOfGoods',
    'expenses',
    'profit',
    hasRecordedTax(figures) && 'profitExcludingTax',
  ]);
}
